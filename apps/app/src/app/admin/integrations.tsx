export { IntegrationsScreen as default } from '@/features/integrations';
