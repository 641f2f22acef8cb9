export { IntegrationsScreen } from './integrations-screen';
export type { IntegrationSection, PaneProps } from './section';
