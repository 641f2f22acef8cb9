import type { Feature } from '../../context.ts';
import { logRoutes } from './log.routes.ts';
import { warmIndexJob } from './warming.service.ts';

export const logFeature: Feature = { routes: logRoutes, jobs: [warmIndexJob] };
