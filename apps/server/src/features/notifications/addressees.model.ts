import { CHAT_SERVICES } from '@visitor-sign/core/integrations';
import type { NotificationChannel } from '@visitor-sign/core/notifications';
import { buildings, type Configuration } from '../configuration/index.ts';
import { chatHookOf } from './settings.model.ts';

declare module '../users/users.repository.ts' {
  interface UserRow {
    /** When they first turned on notifications on a device. */
    pushSince?: number | null;
  }
}

export interface Addressee {
  channel: NotificationChannel;
  /** The address, or a name to show where the address is a secret. */
  recipient: string;
  userId: string | null;
  /** Tells people apart within a topic. */
  personKey?: string;
  /** Messages of one channel and lane wait for each other. It is the account unless one is given. */
  lane?: string;
  visitId?: string | null;
  payload?: object;
}

interface Reachable {
  id: string;
  email: string | null;
  phone: string | null;
  pushSince?: number | null;
}

/** Every way in which these users can be reached. */
export function addressesOf(users: Reachable[]): Addressee[] {
  return users.flatMap(({ id: userId, email, phone, pushSince }) => [
    ...(email ? [{ channel: 'email', recipient: email, userId } as const] : []),
    ...(phone ? [{ channel: 'sms', recipient: phone, userId } as const] : []),
    ...(pushSince ? [{ channel: 'push', recipient: email ?? phone ?? userId, userId } as const] : []),
  ]);
}

/** The Slack and Teams channels that hear about a building. */
export function chatAddressesOf(config: Configuration, buildingId: string | null): Addressee[] {
  return CHAT_SERVICES.flatMap((channel) => {
    const hook = chatHookOf(config, channel, buildingId);
    if (!hook) return [];
    const { id, name } = config.find(buildings, hook.buildingId) ?? config.account;
    return [{ channel, recipient: name, userId: null, lane: id }];
  });
}
