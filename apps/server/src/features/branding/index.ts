import type { Feature } from '../../context.ts';
import { brandingRoutes } from './branding.routes.ts';

export const brandingFeature: Feature = { routes: brandingRoutes };
