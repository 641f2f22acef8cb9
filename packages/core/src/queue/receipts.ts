import type { Presence } from '../kiosks/index.ts';
import type { QueueEntry, SenderPorts } from './ports.ts';
import type { Queue } from './queue.ts';

/**
 * The writes that the server has taken, until they leave the queue. That costs a save of the device's whole
 * lists, so a backlog leaves in lots that double. After a crash a lot is sent again, and applied no second time.
 */
export function createReceipts(queue: Queue, ports: Pick<SenderPorts, 'keep'>) {
  let lot = { writes: new Map<number, QueueEntry>(), presence: [] as Presence[] };
  let cleared = 0;

  return {
    has: ({ seq }: QueueEntry) => lot.writes.has(seq),

    add(delivered: QueueEntry[], presence: Presence[]) {
      for (const entry of delivered) lot.writes.set(entry.seq, entry);
      lot.presence.push(...presence);
    },

    /** Takes them out of the queue, unless `more` follow at once and the lot is still small. */
    async clear(more: boolean): Promise<void> {
      if (more && lot.writes.size < cleared) return;
      const { presence, writes } = lot;
      lot = { writes: new Map(), presence: [] };
      cleared = more ? cleared + writes.size : 0;
      if (writes.size === 0) return;
      await ports.keep(presence, [...writes.values()]);
      await queue.remove([...writes.values()]);
    },
  };
}
