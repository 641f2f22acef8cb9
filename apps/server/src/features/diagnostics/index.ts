import type { Feature } from '../../context.ts';
import { diagnosticsRoutes } from './diagnostics.routes.ts';

export { resultOfFact } from './facts.service.ts';
export { recordRefusedWrite } from './refusals.service.ts';

export const diagnosticsFeature: Feature = { routes: diagnosticsRoutes };
