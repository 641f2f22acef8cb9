import type { Presence } from '@visitor-sign/core/kiosks';
import {
  type Clock,
  createQueue,
  type NewFact,
  type QueueEntry,
  type Sender,
  type SenderPorts,
  startSender,
} from '@visitor-sign/core/queue';
import { create } from 'zustand';
import { ApiError, type Client } from '@/api';
import { queueStorage } from '@/platform/queue-storage';

const SYNC_TIMEOUT_MS = 15_000;
/** A request full of photos gets the time that it needs on a link this slow. */
const SLOWEST_BYTES_PER_MS = 16;
/** Sending can wait until the visitor has seen Done. */
const SEND_DELAY_MS = 100;

/** The writes that the server does not have yet, oldest first. */
export const useQueue = create<{ entries: readonly QueueEntry[] }>(() => ({ entries: [] }));

const queue = createQueue(queueStorage, (entries) => useQueue.setState({ entries }));
let sender: Sender | undefined;

const clock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

export const loadQueue = queue.scan;
export const wakeSender = () => sender?.wake();

/** Resolves once the write is on the device's disk. It never waits for the network. */
export async function enqueue(fact: NewFact, buildingId: string, enters?: Presence | null): Promise<void> {
  await queue.add(fact, buildingId, enters);
  clock.after(SEND_DELAY_MS, wakeSender);
}

export async function retryParked(): Promise<void> {
  await queue.unparkAll();
  wakeSender();
}

/** Sends the queue through this client until the function that it gives is called. */
export function deliver(api: Client, ports: Omit<SenderPorts, 'send' | 'clock' | 'random'>): () => void {
  const send: SenderPorts['send'] = async (request) => {
    const ids = new Set(request.facts.map(({ id }) => id));
    const bytes = queue.entries().reduce((sum, entry) => sum + (ids.has(entry.id) ? entry.bytes : 0), 0);
    try {
      const timeoutMs = SYNC_TIMEOUT_MS + bytes / SLOWEST_BYTES_PER_MS;
      return { status: 200, body: await api.post('/device/sync', request, { timeoutMs }) };
    } catch (error) {
      if (error instanceof ApiError && error.status > 0) return error;
      throw error;
    }
  };
  sender = startSender(queue, { ...ports, send, clock, random: Math.random });
  return sender.stop;
}
