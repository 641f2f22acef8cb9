import type { Presence } from '../kiosks/index.ts';
import type { NewFact, QueueEntry, QueueStorage, Refusal } from './ports.ts';
import { forRollCall } from './roll-call.ts';

/** An upper bound, since Hermes may lack TextEncoder: no UTF-16 unit takes more than three bytes. */
const utf8Bytes = (text: string) => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

export type Queue = ReturnType<typeof createQueue>;

/** The device's unsent writes. Storage is the truth, and `onChange` gets a copy without the bodies. */
export function createQueue(storage: QueueStorage, onChange: (entries: readonly QueueEntry[]) => void) {
  let entries: readonly QueueEntry[] = [];
  let scanned = 0;
  const last = () => entries[entries.length - 1]?.seq ?? 0;

  function set(next: readonly QueueEntry[]) {
    entries = next;
    onChange(next);
  }

  function include(found: QueueEntry[]) {
    const [first] = found;
    if (!first) return;
    // A visitor waits for this, so the usual case does not go through the queue.
    if (first.seq > Math.max(scanned, last())) return set(entries.concat(found));
    const held = new Set(entries.map(({ seq }) => seq));
    const fresh = found.filter(({ seq }) => seq > scanned && !held.has(seq));
    if (fresh.length > 0) set([...entries, ...fresh].sort((a, b) => a.seq - b.seq));
  }

  function forget(gone: readonly QueueEntry[]) {
    const seqs = new Set(gone.map(({ seq }) => seq));
    if (seqs.size > 0) set(entries.filter(({ seq }) => !seqs.has(seq)));
  }

  async function mark(entry: QueueEntry, refusal: Refusal | null) {
    const marked = { ...entry, refusal };
    await storage.update(marked);
    set(entries.map((other) => (other.seq === entry.seq ? marked : other)));
  }

  return {
    entries: () => entries,

    /** Picks up what an earlier run or another browser tab wrote, and answers with a line that has no gaps. */
    async scan(): Promise<QueueEntry[]> {
      const lastOwn = last();
      const found = await storage.entriesAfter(scanned);
      include(found);
      scanned = Math.max(scanned, lastOwn, found[found.length - 1]?.seq ?? 0);
      return entries.filter(({ seq }) => seq <= scanned);
    },

    /** Resolves once the write is on disk, and rejects if it is not. */
    async add(fact: NewFact, buildingId: string, enters: Presence | null = null): Promise<void> {
      const body = JSON.stringify(fact);
      const { id, kind, at } = fact;
      const leaves = fact.kind === 'signOut' ? fact.visitId : null;
      const entry = {
        id,
        kind,
        at,
        buildingId,
        bytes: utf8Bytes(body),
        enters,
        leaves,
        refusal: null,
        ...forRollCall(fact),
      };
      include([{ ...entry, seq: await storage.append(entry, body) }]);
    },

    /** The facts of these entries, less any that another tab has delivered meanwhile. */
    async read(batch: readonly QueueEntry[]) {
      const bodies = await storage.bodies(batch.map(({ seq }) => seq));
      forget(batch.filter((_, index) => !bodies[index]));
      return batch.flatMap((entry, index) => {
        const body = bodies[index];
        return body ? [{ entry, fact: { ...(JSON.parse(body) as NewFact), seq: entry.seq } }] : [];
      });
    },

    async remove(delivered: readonly QueueEntry[]): Promise<void> {
      if (delivered.length === 0) return;
      await storage.remove(delivered.map(({ seq }) => seq));
      forget(delivered);
    },

    park: (entry: QueueEntry, refusal: Refusal) => mark(entry, refusal),

    /**
     * All at once, since a write is often refused only because an earlier one was. The oldest goes last, so
     * that after a crash it still shows why the rest must be tried again.
     */
    async unparkAll(): Promise<void> {
      for (const entry of [...entries].reverse()) if (entry.refusal) await mark(entry, null);
    },
  };
}
