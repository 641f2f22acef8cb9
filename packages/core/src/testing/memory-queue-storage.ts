import type { QueueEntry, QueueStorage } from '../queue/index.ts';

/** A disk that outlives the queues made on it. */
export function memoryQueueStorage(): QueueStorage {
  const rows = new Map<number, { entry: QueueEntry; body: string }>();
  let last = 0;
  return {
    async append(entry, body) {
      last += 1;
      rows.set(last, { entry: { ...entry, seq: last }, body });
      return last;
    },
    entriesAfter: async (seq) => [...rows.values()].map((row) => row.entry).filter((one) => one.seq > seq),
    bodies: async (seqs) => seqs.map((seq) => rows.get(seq)?.body ?? null),
    async update(entry) {
      const row = rows.get(entry.seq);
      if (row) row.entry = entry;
    },
    async remove(seqs) {
      for (const seq of seqs) rows.delete(seq);
    },
  };
}
