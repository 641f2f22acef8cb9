import type { FactOrigin, Presence } from '@visitor-sign/core/kiosks';
import {
  type Clock,
  createQueue,
  drain,
  type NewFact,
  type QueueEntry,
  type Sender,
  type SenderPorts,
  startSender,
} from '@visitor-sign/core/queue';
import { create } from 'zustand';
import { ApiError, type Client } from '@/api';
import { randomId } from '@/platform/ids';
import { openQueueStorage } from '@/platform/queue-storage';

const SYNC_TIMEOUT_MS = 15_000;
/** A request full of photos gets the time that it needs on a link this slow. */
const SLOWEST_BYTES_PER_MS = 16;
/** Sending can wait until the visitor has seen Done. */
const SEND_DELAY_MS = 100;

/** The writes that the server does not have yet, oldest first. */
export const useQueue = create<{ entries: readonly QueueEntry[] }>(() => ({ entries: [] }));

const queue = createQueue(openQueueStorage('queue'), (entries) => useQueue.setState({ entries }));
let sender: Sender | undefined;

const clock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

const run = randomId();
const uptime = () => ({ run, ms: Math.round(performance.now()) });
let whereabouts: () => Omit<FactOrigin, 'uptime'> | null = () => null;

/** Has every later write say at which kiosk it was made, and what was known of the clock. */
export function stampWritesWith(read: typeof whereabouts): void {
  whereabouts = read;
}

export const loadQueue = queue.scan;
export const wakeSender = () => sender?.wake();

/** Resolves once the write is on the device's disk. It never waits for the network. */
export async function enqueue(fact: NewFact, buildingId: string, enters?: Presence | null): Promise<void> {
  const known = whereabouts();
  await queue.add(known ? { ...fact, origin: { ...known, uptime: uptime() } } : fact, buildingId, enters);
  clock.after(SEND_DELAY_MS, wakeSender);
}

export async function retryParked(): Promise<void> {
  await queue.unparkAll();
  wakeSender();
}

function transport(api: Client, path: string, from = queue) {
  const send: SenderPorts['send'] = async (request) => {
    const ids = new Set(request.facts.map(({ id }) => id));
    const bytes = from.entries().reduce((sum, entry) => sum + (ids.has(entry.id) ? entry.bytes : 0), 0);
    try {
      const timeoutMs = SYNC_TIMEOUT_MS + bytes / SLOWEST_BYTES_PER_MS;
      return { status: 200, body: await api.post(path, request, { timeoutMs }) };
    } catch (error) {
      if (error instanceof ApiError && error.status > 0) return error;
      throw error;
    }
  };
  return { send, clock, uptime, random: Math.random };
}

type DeliveryPorts = Omit<SenderPorts, keyof ReturnType<typeof transport>>;

/** Sends the queue through this client until the function that it gives is called. */
export function deliver(api: Client, ports: DeliveryPorts): () => void {
  sender = startSender(queue, { ...ports, ...transport(api, '/device/sync') });
  return sender.stop;
}

/** Sends every building's writes to this path, once. Answers false if the server stopped answering. */
export async function handIn(api: Client, path: string): Promise<boolean> {
  const ports = { ...transport(api, path), report: () => ({}), keep: async () => {}, onLink() {} };
  await queue.unparkAll();
  for (const buildingId of new Set(queue.entries().map((entry) => entry.buildingId)))
    if (!(await drain(queue, { ...ports, buildingId }))) return false;
  return true;
}

/** A queue apart from the kiosk's, for writes that are sent under another credential. */
export function separateQueue(name: string, onChange: (entries: readonly QueueEntry[]) => void) {
  const own = createQueue(openQueueStorage(name), onChange);
  return {
    ...own,
    deliver: (api: Client, path: string, ports: DeliveryPorts) =>
      startSender(own, { ...ports, ...transport(api, path, own) }),
  };
}
