import type { NotificationChannel } from '@visitor-sign/core/notifications';
import type { Delivery } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import type { Configuration } from '../configuration/index.ts';
import type { NotificationRow } from './notifications.repository.ts';

/** How many of a lane's messages may be on their way at once, in all and to one recipient. */
export interface Capacity {
  slots: number;
  perRecipient: number;
}

export const ONE_AT_A_TIME: Capacity = { slots: 1, perRecipient: 1 };

/** `offered` has gone to a user's devices, and counts as sent once one of them confirms it. */
export type Outcome = Delivery | { status: 'offered' } | { status: 'withdrawn' };

export interface Channel {
  capacity(ctx: Context, config: Configuration): Capacity;
  deliver(ctx: Context, config: Configuration, notification: NotificationRow): Promise<Outcome>;
}

declare module '../../context.ts' {
  interface Feature {
    channels?: Partial<Record<NotificationChannel, Channel>>;
  }
}

export function channelOf(ctx: Context, name: NotificationChannel): Channel {
  const channel = ctx.features.find(({ channels }) => channels?.[name])?.channels?.[name];
  if (!channel) throw new Error(`Nothing delivers messages by ${name}`);
  return channel;
}
