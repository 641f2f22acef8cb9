import {
  privacy,
  publicNotice,
  retentionCutoff,
  retentionPreview,
  retentionQuery,
} from '@visitor-sign/core/privacy';
import { notFound, parse } from '../../http/errors.ts';
import { anyone, changes, route } from '../../http/route.ts';
import { accountAdmin, listAccountIds, staff } from '../access/index.ts';
import { configurationOf, editConfiguration } from '../configuration/index.ts';
import { countNamedBefore } from '../visits/index.ts';
import { exportAccount } from './account-export.service.ts';
import { sendArchive } from './archives.ts';
import { retentionJob } from './retention.service.ts';
import { noticeOf, privacySettings } from './settings.model.ts';

const PRIVACY = '/accounts/:accountId/privacy';

export const privacyRoutes = [
  route({
    method: 'GET',
    path: PRIVACY,
    summary: 'Read the retention time and the privacy notice',
    access: staff('admin'),
    response: privacy,
    handle: async ({ ctx, caller }) => (await configurationOf(ctx, caller)).get(privacySettings),
  }),
  route({
    method: 'PATCH',
    path: PRIVACY,
    summary:
      'Change the retention time or the privacy notice. Visits that are then too old lose their names at once.',
    access: accountAdmin,
    body: changes,
    response: privacy,
    handle: ({ ctx, caller, body }) =>
      editConfiguration(ctx, caller.accountId, (editor) => {
        const before = editor.config.get(privacySettings);
        const retentionChosen = before.retentionChosen || 'retentionDays' in body;
        editor.tx.afterCommit(() => ctx.jobs.wake(retentionJob.name));
        return editor.set(privacySettings, parse(privacy, { ...before, ...body, retentionChosen }));
      }),
  }),
  route({
    method: 'GET',
    path: `${PRIVACY}/preview`,
    summary: 'Count the visits that a retention time would anonymise now',
    access: accountAdmin,
    query: retentionQuery,
    response: retentionPreview,
    handle: async ({ ctx, caller, query }) => ({
      visits: await countNamedBefore(ctx.db.read, caller.accountId, retentionCutoff(query.days, ctx.now())),
    }),
  }),
  route({
    method: 'GET',
    path: '/privacy-notices/:id',
    summary: "Read an account's privacy notice",
    access: anyone,
    response: publicNotice,
    async handle({ ctx, params }) {
      const known = (await listAccountIds(ctx.db.read)).includes(params.id);
      const notice = known && noticeOf(await configurationOf(ctx, { accountId: params.id }));
      if (!notice) throw notFound('privacy notice');
      return notice;
    },
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/export',
    summary: "Fetch all of the account's records and files, without secrets, as a .tar.gz file",
    access: staff('owner'),
    handle: async ({ ctx, caller, reply }) =>
      sendArchive(reply, 'account.tar.gz', exportAccount(ctx, await configurationOf(ctx, caller))),
  }),
];
