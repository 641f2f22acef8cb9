import type { Feature } from '../../context.ts';
import { apiKeyRoutes } from './api-keys.routes.ts';
import { identifyKey } from './api-keys.service.ts';

export const apiKeysFeature: Feature = { routes: apiKeyRoutes, identifyKey };
