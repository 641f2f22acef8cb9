import {
  type BuildingList,
  type HeldLists,
  type NewEmergencyFact,
  NO_LISTS,
  type RollCallChange,
} from '@visitor-sign/core/emergency';
import type { QueueEntry, Sender } from '@visitor-sign/core/queue';
import { create } from 'zustand';
import type { Client } from '@/api';
import { keepLists } from '@/features/device';
import { separateQueue } from '@/features/queue';
import { sendUnqueued } from '@/features/roll-call';
import { ROLL_CALLS } from '@/features/session';
import { cache } from '@/platform/cache';
import { randomId } from '@/platform/ids';

const DEVICE_ID = 'console/device-id';

interface Kept {
  held: HeldLists;
  /** Server time minus device time. */
  skew: number;
}

interface RollCalls extends Kept {
  /** False until there is a list, from the disk or the server. */
  loaded: boolean;
  offline: boolean;
  entries: readonly QueueEntry[];
}

const NOTHING: RollCalls = { held: NO_LISTS, skew: 0, loaded: false, offline: false, entries: [] };

/** The lists that a warden's console keeps, so that its roll call starts and runs with no server. */
export const useRollCalls = create<RollCalls>(() => NOTHING);

let link:
  | { add(fact: NewEmergencyFact): Promise<void>; hear(change: RollCallChange): void; wake(): void }
  | undefined;

export const hearRollCall = (change: RollCallChange) => link?.hear(change);
export const wakeRollCalls = () => link?.wake();
export const addFact = (fact: NewEmergencyFact) =>
  link?.add(fact) ?? Promise.reject(new Error('The roll call is not open'));

async function deviceId(): Promise<string> {
  const id = (await cache.get<string>(DEVICE_ID).catch(() => undefined)) ?? randomId();
  await cache.set(DEVICE_ID, id).catch(() => {});
  return id;
}

/** Each user has a queue of their own, which outlasts their session and is sent when they are back. */
export async function openRollCalls(api: Client, accountPath: string, userId: string, signal: AbortSignal) {
  useRollCalls.setState(NOTHING);
  const queue = separateQueue(
    `roll-call-${userId}`,
    (entries) => signal.aborted || useRollCalls.setState({ entries }),
  );
  const [kept, device] = await Promise.all([
    cache.get<Kept & { userId: string }>(ROLL_CALLS).catch(() => undefined),
    deviceId(),
    queue.scan().catch(() => []),
  ]);
  if (signal.aborted) return;
  if (kept?.userId === userId) useRollCalls.setState({ held: kept.held, skew: kept.skew, loaded: true });

  const lists = keepLists(
    {
      get: () => useRollCalls.getState().held,
      fetch: async () =>
        (await api.get<{ items: BuildingList[] }>(`${accountPath}/roll-calls`, { signal })).items,
      show: (held) =>
        useRollCalls.setState(({ loaded }) => ({ held, loaded: loaded || held.lists !== NO_LISTS.lists })),
      save: (held) =>
        cache.set(ROLL_CALLS, { held, skew: useRollCalls.getState().skew, userId }).catch(() => {}),
    },
    signal,
  );
  // One line serves all of the user's buildings, since each fact names its own.
  const line = userId;
  const path = `${accountPath}/roll-calls/sync?device=${device}`;
  const sender: Sender = queue.deliver(api, path, {
    buildingId: line,
    report: () => ({}),
    keep: (_, delivered) => lists.keep(delivered),
    onLink: (to) =>
      useRollCalls.setState(to.state === 'online' ? { offline: false, skew: to.skew } : { offline: true }),
  });
  link = {
    add: (fact) =>
      queue.add(fact, line).then(sender.wake, () => sendUnqueued(api, path, fact).then(lists.refresh)),
    hear: lists.hear,
    wake() {
      lists.refresh();
      sender.wake();
    },
  };
  lists.refresh();
  signal.addEventListener('abort', () => {
    link = undefined;
    sender.stop();
    useRollCalls.setState(NOTHING);
  });
}
