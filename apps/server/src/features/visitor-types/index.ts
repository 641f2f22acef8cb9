import type { Feature } from '../../context.ts';
import { visitorTypeRoutes } from './visitor-types.routes.ts';

export { archiveVisitorTypes } from './visitor-types.service.ts';

export const visitorTypesFeature: Feature = { routes: visitorTypeRoutes };
