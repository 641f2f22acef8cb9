import type { Feature } from '../../context.ts';
import { backupRoutes } from './backups.routes.ts';
import { backupJob } from './daily.service.ts';

export { backupStateOf } from './daily.service.ts';

export const backupsFeature: Feature = { routes: backupRoutes, jobs: [backupJob] };
