import { pageOf } from '@visitor-sign/core/common';
import { messagingState } from '@visitor-sign/core/diagnostics';
import { notification, notificationQuery } from '@visitor-sign/core/notifications';
import { route } from '../../http/route.ts';
import { buildingLimit, staff } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { countUnsent, pageNotifications } from './notifications.repository.ts';
import { confirmPush, readNotification, retryNotification } from './notifications.service.ts';
import { channelSettings } from './settings.model.ts';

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
    method: 'GET',
    path: '/accounts/:accountId/notifications/:id',
    summary: 'Read one message',
    access: staff('reception'),
    response: notification,
    handle: ({ ctx, caller, params }) => readNotification(ctx, caller, params.id),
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
    async handle({ ctx, caller }) {
      const { smtp, twilio } = (await configurationOf(ctx, caller)).get(channelSettings);
      return {
        email: smtp || ctx.settings.smtpUrl ? ('smtp' as const) : ('outbox' as const),
        sms: twilio ? ('twilio' as const) : ('outbox' as const),
        ...(await countUnsent(ctx.db.read, caller.accountId, buildingLimit(caller), ctx.now())),
      };
    },
  }),
  route({
    method: 'POST',
    path: '/me/pushes/:id/receipt',
    summary: 'Confirm that a device has shown a push notification',
    access: staff('employee'),
    handle: ({ ctx, caller, params }) => confirmPush(ctx, caller, params.id),
  }),
];
