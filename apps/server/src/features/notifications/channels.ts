import { MAX_ATTEMPTS } from '@visitor-sign/core/notifications';
import { PermanentFailure } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import type { Configuration } from '../configuration/index.ts';
import { type Capacity, type Channel, ONE_AT_A_TIME, type Outcome } from './channel.model.ts';
import type { Message } from './message.model.ts';
import type { NotificationRow } from './notifications.repository.ts';
import { senders } from './senders.ts';
import { connectionsFor } from './settings.model.ts';

type Send = (ctx: Context, config: Configuration, row: NotificationRow, message: Message) => Promise<Outcome>;

/** Has the message written by the composer of its kind, and sends it if it is still due. */
const composed =
  (send: Send): Channel['deliver'] =>
  async (ctx, config, row) => {
    const compose = ctx.features.find(({ composers }) => composers?.[row.kind])?.composers?.[row.kind];
    if (!compose) throw new PermanentFailure(`Nothing writes messages of the kind ${row.kind}`);
    const message = await compose(ctx, row);
    return message ? send(ctx, config, row, message) : { status: 'withdrawn' };
  };

const offerToDevices: Send = async (ctx, _config, row, { subject: title, lead: body }) => {
  const { id, accountId, userId, visitId } = row;
  if (!userId || (row.attempts >= MAX_ATTEMPTS && !row.persistent))
    throw new PermanentFailure('The app was not open on any of their devices');
  ctx.bus.publish(
    accountId,
    { to: 'user', userId },
    { type: 'push', id, to: userId, title, body, data: { visitId } },
  );
  return { status: 'offered' };
};

/** No recipient gets so many that two who hang would take them all. */
const shared = (slots: number): Capacity => ({ slots, perRecipient: Math.floor((slots - 1) / 2) });

export const channels = {
  email: { capacity: (ctx, config) => shared(connectionsFor(ctx, config)), deliver: composed(senders.email) },
  sms: { capacity: () => shared(19), deliver: composed(senders.sms) },
  push: { capacity: () => shared(24), deliver: composed(offerToDevices) },
  slack: { capacity: () => ONE_AT_A_TIME, deliver: composed(senders.slack) },
  teams: { capacity: () => ONE_AT_A_TIME, deliver: composed(senders.teams) },
} satisfies Record<string, Channel>;
