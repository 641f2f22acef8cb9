import type { Feature } from '../../context.ts';
import { monitoringRoutes } from './monitoring.routes.ts';

export { observeRequests } from './requests.service.ts';

export const monitoringFeature: Feature = { routes: monitoringRoutes };
