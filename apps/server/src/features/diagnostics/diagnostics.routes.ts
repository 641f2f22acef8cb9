import { pageOf, pageQuery } from '@visitor-sign/core/common';
import { failedMessage, refusal, serverInfo } from '@visitor-sign/core/diagnostics';
import manifest from '../../../package.json' with { type: 'json' };
import { listOf, route } from '../../http/route.ts';
import { pairedKiosk, staff } from '../access/index.ts';
import { pageNotifications, retryNotification } from '../notifications/index.ts';
import { pageRefusals } from './refusals.repository.ts';

const SHOWN_ON_A_TABLET = 20;

export const diagnosticsRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/refusals',
    summary: 'List the latest refused writes',
    access: staff('reception'),
    query: pageQuery,
    response: pageOf(refusal),
    handle: ({ ctx, caller, query }) => pageRefusals(ctx.db.read, caller.accountId, query),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/server',
    summary: "Read the server's version, database, clock and public address",
    access: staff('reception'),
    response: serverInfo,
    handle: async ({ ctx }) => ({
      version: manifest.version,
      database: ctx.db.engine,
      now: ctx.now(),
      publicUrl: ctx.settings.publicUrl ?? null,
    }),
  }),
  route({
    method: 'GET',
    path: '/device/failed-messages',
    summary: "List the latest failed messages of this kiosk's building, without whom they were for",
    access: pairedKiosk,
    response: listOf(failedMessage),
    async handle({ ctx, caller }) {
      const query = { status: 'failed', limit: SHOWN_ON_A_TABLET } as const;
      const { items } = await pageNotifications(ctx.db.read, caller.accountId, [caller.buildingId], query);
      return { items: items.map(({ id, channel, updatedAt }) => ({ id, channel, at: updatedAt })) };
    },
  }),
  route({
    method: 'POST',
    path: '/device/failed-messages/:id/retry',
    summary: "Send a failed message of this kiosk's building again",
    access: pairedKiosk,
    async handle({ ctx, caller, params }) {
      await retryNotification(ctx, caller, params.id);
    },
  }),
];
