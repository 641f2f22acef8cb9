import type { QueueStorage } from '@visitor-sign/core/queue';
import { type IDBPDatabase, openDB } from 'idb';
import { withStorage } from './storage-error';

/** Each unbroken run of these numbers. A request costs much the same for one key as for a range. */
function rangesOf(seqs: number[]): IDBKeyRange[] {
  const runs: { from: number; to: number }[] = [];
  for (const seq of seqs) {
    const last = runs.at(-1);
    if (last?.to === seq - 1) last.to = seq;
    else runs.push({ from: seq, to: seq });
  }
  return runs.map(({ from, to }) => IDBKeyRange.bound(from, to));
}

export function openQueueStorage(name: string): QueueStorage {
  let opening: Promise<IDBPDatabase> | undefined;

  const open = () =>
    openDB(`visitor-sign-${name}`, 1, {
      upgrade(database) {
        // The browser hands out these keys one transaction at a time, across tabs, and never twice.
        // Both stores grow only together, so a body gets its entry's key without waiting to be told it.
        database.createObjectStore('entries', { keyPath: 'seq', autoIncrement: true });
        database.createObjectStore('bodies', { autoIncrement: true });
      },
    });

  async function begin<Mode extends IDBTransactionMode>(mode: Mode) {
    const on = (database: IDBPDatabase) =>
      database.transaction(['entries', 'bodies'], mode, { durability: 'strict' });
    // The connection stays open so that Done need not wait for one, but a browser may close it unasked.
    let transaction = await opening?.then(on).catch(() => undefined);
    if (!transaction) {
      opening = open();
      transaction = on(await opening);
    }
    return {
      entries: transaction.objectStore('entries'),
      bodies: transaction.objectStore('bodies'),
      transaction,
    };
  }

  type Stores<Mode extends IDBTransactionMode> = Awaited<ReturnType<typeof begin<Mode>>>;

  const transact = <Mode extends IDBTransactionMode, T>(
    mode: Mode,
    work: (stores: Stores<Mode>) => Promise<T>,
  ) =>
    withStorage(async () => {
      const stores = await begin(mode);
      const [result] = await Promise.all([work(stores), stores.transaction.done]);
      return result;
    });

  return {
    append: (entry, body) =>
      transact('readwrite', async ({ entries, bodies, transaction }) => {
        const added = Promise.all([entries.add(entry), bodies.add(body)]);
        // The disk then works while the page draws.
        transaction.commit();
        return Number((await added)[0]);
      }),
    entriesAfter: (seq) =>
      transact('readonly', ({ entries }) => entries.getAll(IDBKeyRange.lowerBound(seq, true))),
    bodies: (seqs) =>
      transact('readonly', async ({ bodies }) => {
        const ranges = rangesOf(seqs);
        const [keys, texts] = await Promise.all([
          Promise.all(ranges.map((range) => bodies.getAllKeys(range))),
          Promise.all(ranges.map((range) => bodies.getAll(range))),
        ]);
        const inOrder: string[] = texts.flat();
        const found = new Map(keys.flat().map((seq, place) => [seq, inOrder[place]]));
        return seqs.map((seq) => found.get(seq) ?? null);
      }),
    update: (entry) =>
      transact('readwrite', async ({ entries }) => {
        if (await entries.count(entry.seq)) await entries.put(entry);
      }),
    remove: (seqs) =>
      transact('readwrite', async ({ entries, bodies }) => {
        await Promise.all(rangesOf(seqs).flatMap((range) => [entries.delete(range), bodies.delete(range)]));
      }),
  };
}

/** A page on plain HTTP has no `storage` to ask. */
export async function askToPersistStorage(): Promise<boolean> {
  return navigator.storage?.persist?.().catch(() => false) ?? false;
}
