import { fitSms, type NotificationChannel } from '@visitor-sign/core/notifications';
import type { Delivery } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import type { Message } from './message.model.ts';
import type { NotificationRow } from './notifications.repository.ts';

type Send = (ctx: Context, notification: NotificationRow, message: Message) => Promise<Delivery>;

const detailLines = ({ details }: Message) => details.map(({ label, value }) => `${label}: ${value}`);

export const channels: Record<NotificationChannel, Send> = {
  email: ({ messenger }, notification, message) =>
    messenger.sendEmail(
      notification.recipient,
      message.subject,
      [message.lead, '', ...detailLines(message), '', message.link, ''].join('\n'),
      notification,
    ),
  sms: ({ messenger }, notification, message) =>
    messenger.sendSms(
      notification.recipient,
      fitSms([message.lead, ...detailLines(message)].join('\n'), message.link),
      notification,
    ),
};
