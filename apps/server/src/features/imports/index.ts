import type { Feature } from '../../context.ts';
import { importRoutes } from './imports.routes.ts';
import { progressTopic } from './saving.service.ts';

export { changeInBulk, isBusy, type Saver } from './saving.service.ts';
export { showProfile } from './staff.model.ts';
export {
  contactColumns,
  insertUsers,
  listProfiles,
  PROFILE_COLUMNS,
  readInPages,
} from './staff.repository.ts';
export { saveUpdates } from './staff.service.ts';

export const importsFeature: Feature = { routes: importRoutes, topics: [progressTopic] };
