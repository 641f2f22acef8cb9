import type { Feature } from '../../context.ts';
import { publishPresence } from './cache.service.ts';
import { deviceRoutes } from './device.routes.ts';
import { kioskRoutes } from './kiosks.routes.ts';
import { composeKioskQuiet, quietKiosks } from './quiet.service.ts';

export { listKiosks } from './kiosks.repository.ts';

export const kiosksFeature: Feature = {
  routes: [...kioskRoutes, ...deviceRoutes],
  jobs: [quietKiosks],
  composers: { kioskQuiet: composeKioskQuiet },
  onVisit: publishPresence,
};
