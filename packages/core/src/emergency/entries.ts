import type { EmergencyFact } from './facts.schema.ts';
import type { ListedPerson, LogEntry } from './roll-call.schema.ts';

export type Stamp = Pick<LogEntry, 'serial' | 'at' | 'device' | 'byName'>;

/** A fact as the log keeps it. */
export function entryOf(fact: EmergencyFact, stamp: Stamp): LogEntry {
  const base = { id: fact.id, seq: fact.seq, ...stamp };
  switch (fact.kind) {
    case 'emergencyStart':
      return { ...base, kind: 'start', message: fact.message, drill: fact.drill, evacuate: fact.evacuate };
    case 'rollCallMark': {
      const { personId, state, replaces } = fact;
      return { ...base, kind: 'mark', personId, state, replaces, via: 'staff' };
    }
    case 'rollCallAdd':
      return { ...base, kind: 'add', name: fact.name };
    case 'emergencyEnd':
      return { ...base, kind: 'end', offline: fact.offline, seen: fact.seen, drill: fact.drill };
  }
}

export function personAdded(
  fact: { id: string; name: string; phone: string | null },
  at: number,
): ListedPerson {
  return { id: fact.id, kind: 'added', name: fact.name, phone: fact.phone ?? undefined, inAt: at };
}
