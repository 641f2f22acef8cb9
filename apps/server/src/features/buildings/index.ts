import type { Feature } from '../../context.ts';
import { buildingRoutes, entryPointRoutes } from './buildings.routes.ts';

export const buildingsFeature: Feature = { routes: [...buildingRoutes, ...entryPointRoutes] };
