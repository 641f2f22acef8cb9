import { backupState, restoreState } from '@visitor-sign/core/diagnostics';
import { restoreNoteOf } from '../../backup/restore-note.ts';
import { route } from '../../http/route.ts';
import { accountAdmin, staff } from '../access/index.ts';
import { reloadLists } from '../emergency/index.ts';
import { backupStateOf } from './daily.service.ts';

export const backupRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/backups',
    summary: 'Tell when the server last made a daily backup, and whether one has failed',
    access: staff('owner'),
    response: backupState,
    handle: ({ ctx }) => backupStateOf(ctx),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/restore-notice',
    summary: 'Tell whether the data was restored from a backup, until an admin has dealt with that',
    access: staff('reception'),
    response: restoreState,
    handle: async ({ ctx, caller }) => ({
      restored: await restoreNoteOf(ctx.settings.dataFolder, caller.accountId).read(),
    }),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/restore-notice',
    summary: 'Take the notice of a restore off every console and roll call',
    access: accountAdmin,
    async handle({ ctx, caller }) {
      const { accountId } = caller;
      await restoreNoteOf(ctx.settings.dataFolder, accountId).remove();
      ctx.bus.changed(accountId, 'restore-notice');
      await reloadLists(ctx, caller);
    },
  }),
];
