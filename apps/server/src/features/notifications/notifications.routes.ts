import { pageOf } from '@visitor-sign/core/common';
import { messagingState } from '@visitor-sign/core/diagnostics';
import { notification, notificationQuery } from '@visitor-sign/core/notifications';
import { route } from '../../http/route.ts';
import { buildingLimit, staff } from '../access/index.ts';
import { countUnsent, pageNotifications } from './notifications.repository.ts';
import { retryNotification } from './notifications.service.ts';

export const notificationRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/notifications',
    summary: 'List messages, newest first',
    access: staff('reception'),
    query: notificationQuery,
    response: pageOf(notification),
    handle: ({ ctx, caller, query }) =>
      pageNotifications(ctx.db.read, caller.accountId, buildingLimit(caller), query),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/notifications/:id/retry',
    summary: 'Send a failed message again',
    access: staff('reception'),
    response: notification,
    handle: ({ ctx, caller, params }) => retryNotification(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/messaging',
    summary: 'Tell where messages go, and how many have not arrived',
    access: staff('reception'),
    response: messagingState,
    handle: async ({ ctx, caller }) => ({
      email: ctx.settings.smtpUrl ? ('smtp' as const) : ('outbox' as const),
      sms: 'outbox' as const,
      ...(await countUnsent(ctx.db.read, caller.accountId, buildingLimit(caller))),
    }),
  }),
];
