import type { Feature } from '../../context.ts';
import { integrationRoutes } from './integrations.routes.ts';

export { accountAdmin } from './access.service.ts';
export { outcomeOfTest } from './testing.service.ts';

export const integrationsFeature: Feature = { routes: integrationRoutes };
