import type { Feature } from '../../context.ts';
import { directoryRoutes } from './directory.routes.ts';
import { syncJob } from './sync.service.ts';

export { describeDirectory, removeConnection } from './directory.service.ts';

export const directoryFeature: Feature = { routes: directoryRoutes, jobs: [syncJob] };
