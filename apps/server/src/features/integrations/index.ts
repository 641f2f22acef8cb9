import type { Feature } from '../../context.ts';
import { integrationRoutes } from './integrations.routes.ts';

export { outcomeOfTest } from './testing.service.ts';

export const integrationsFeature: Feature = { routes: integrationRoutes };
