import type { Feature } from '../../context.ts';
import { agreementRoutes } from './agreements.routes.ts';

export const agreementsFeature: Feature = { routes: agreementRoutes };
