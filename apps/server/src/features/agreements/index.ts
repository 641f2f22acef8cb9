import type { Feature } from '../../context.ts';
import { agreementRoutes } from './agreements.routes.ts';

export { findVersion } from './agreements.repository.ts';

export const agreementsFeature: Feature = { routes: agreementRoutes };
