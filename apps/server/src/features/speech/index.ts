import type { Feature } from '../../context.ts';
import { speechRoutes } from './speech.routes.ts';

export { hasSpeechModel } from './speech.service.ts';

export const speechFeature: Feature = { routes: speechRoutes };
