import type { Feature } from '../../context.ts';
import { diagnosticsRoutes } from './diagnostics.routes.ts';

export { recordRefusal, recordRefusedWrite } from './refusals.service.ts';

export const diagnosticsFeature: Feature = { routes: diagnosticsRoutes };
