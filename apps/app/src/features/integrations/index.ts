export { IntegrationsScreen } from './integrations-screen';
export type { IntegrationSection } from './section';
