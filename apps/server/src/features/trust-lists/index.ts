import type { Feature } from '../../context.ts';
import { trustListRoutes } from './trust-lists.routes.ts';

export { trustKeysFor } from './trust-lists.service.ts';

export const trustListsFeature: Feature = { routes: trustListRoutes };
