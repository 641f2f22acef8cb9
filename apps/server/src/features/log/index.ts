import type { Feature } from '../../context.ts';
import { logRoutes } from './log.routes.ts';

export const logFeature: Feature = { routes: logRoutes };
