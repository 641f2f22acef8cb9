import type { KioskConfig, Presence } from '@visitor-sign/core/kiosks';
import {
  entering,
  overlay,
  peopleInside,
  peopleWhoMayLeave,
  type Visits,
  withWrites,
} from '@visitor-sign/core/presence';
import type { QueueEntry } from '@visitor-sign/core/queue';
import type { ArrivalInput } from '@visitor-sign/core/visits';
import { enqueue, useQueue } from '@/features/queue';
import { randomId } from '@/platform/ids';
import { serverNow, useDevice } from './device-store';
import { asInvited } from './invited';

/** With thousands unsent this takes a frame, and a tap and the screen that it opens both ask for it. */
const latest = new WeakMap<Presence[], { entries: readonly QueueEntry[]; here: unknown; visits: Visits }>();

function visitsOf(known: Presence[], entries: readonly QueueEntry[]): Visits {
  const here = useDevice.getState().config?.building.id;
  const last = latest.get(known);
  if (last?.entries === entries && last.here === here) return last.visits;
  const ours = (writes: readonly QueueEntry[]) => writes.filter(({ buildingId }) => buildingId === here);
  const grown = last && last.here === here && last.entries.every((entry, place) => entry === entries[place]);
  const visits = grown
    ? withWrites(last.visits, ours(entries.slice(last.entries.length)))
    : overlay(known, ours(entries));
  latest.set(known, { entries, here, visits });
  return visits;
}

/** The building's visits as the tablet knows them: the server's word, and what it has yet to send. */
export const currentVisits = () => visitsOf(useDevice.getState().presence, useQueue.getState().entries);

export function useVisits(): Visits {
  const known = useDevice((device) => device.presence);
  const entries = useQueue((queue) => queue.entries);
  return visitsOf(known, entries);
}

export const insideNow = (visits = currentVisits()): Presence[] => peopleInside(visits, serverNow());

export const mayLeaveNow = (visits = currentVisits()): Presence[] => peopleWhoMayLeave(visits, serverNow());

/** A fact carries the tablet's own time, which the server corrects. */
const stamp = (id = randomId()) => ({ id, at: Date.now() });

export function recordSignIn(config: KioskConfig, arrival: ArrivalInput, id?: string): Promise<void> {
  const fact = { kind: 'signIn' as const, ...stamp(id), arrival };
  const { employeeUserId } = arrival;
  const employee = employeeUserId
    ? useDevice.getState().staff.find((one) => one.id === employeeUserId)
    : null;
  const enters = entering(config, { ...fact, at: serverNow() }, employee?.name);
  return enqueue(fact, config.building.id, enters && asInvited(enters, arrival.invitationId));
}

export const recordSignOut = (config: KioskConfig, visitId: string): Promise<void> =>
  enqueue({ kind: 'signOut', ...stamp(), visitId }, config.building.id);

export const recordGroupEnd = (config: KioskConfig, groupId: string): Promise<void> =>
  enqueue({ kind: 'groupEnd', ...stamp(), groupId }, config.building.id);
