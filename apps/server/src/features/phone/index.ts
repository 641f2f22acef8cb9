import type { Feature } from '../../context.ts';
import { searchTopic } from './hosts.service.ts';
import { wakePass } from './pass.service.ts';
import { phoneRoutes } from './phone.routes.ts';
import { posterRoutes } from './posters.routes.ts';

export { doorKey, scannedPhone } from './door.service.ts';
export { refreshPasses } from './pass.service.ts';

export const phoneFeature: Feature = {
  routes: [...phoneRoutes, ...posterRoutes],
  onVisit: wakePass,
  topics: [searchTopic],
};
