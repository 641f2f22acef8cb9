export { OnSiteScreen as default } from '@/features/visits';
