import { isEmergencyFact, type NewEmergencyFact } from '../emergency/index.ts';
import type { FactInput } from '../kiosks/index.ts';
import type { NewFact, QueueEntry } from './ports.ts';

/** What of a fact must stay in memory, for a roll call to show it before it is sent. */
export function forRollCall(fact: NewFact): Pick<QueueEntry, 'contact' | 'emergency'> {
  if (isEmergencyFact(fact)) return { emergency: fact as NewEmergencyFact };
  if (fact.kind !== 'signIn') return {};
  const { person, hostUserId } = fact.arrival;
  return { contact: { phone: person?.phone ?? undefined, hostUserId: hostUserId ?? undefined } };
}

/** A start travels with its end, so that one that is already over alarms nobody however the queue is cut. */
export function withItsEnd(fact: FactInput, queued: readonly QueueEntry[]): FactInput {
  if (fact.kind !== 'emergencyStart') return fact;
  for (const { seq, emergency } of queued)
    if (seq > fact.seq && emergency?.kind === 'emergencyEnd' && emergency.buildingId === fact.buildingId)
      return { ...fact, end: { ...emergency, seq } };
  return fact;
}
