import { backupState } from '@visitor-sign/core/diagnostics';
import type { Feature } from '../../context.ts';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { backupJob, backupStateOf } from './daily.service.ts';

export { backupStateOf };

export const backupsFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/accounts/:accountId/backups',
      summary: 'Tell when the server last made a daily backup, and whether one has failed',
      access: staff('owner'),
      response: backupState,
      handle: ({ ctx }) => backupStateOf(ctx),
    }),
  ],
  jobs: [backupJob],
};
