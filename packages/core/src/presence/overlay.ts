import type { Presence } from '../kiosks/index.ts';
import type { QueueEntry } from '../queue/index.ts';
import { isOnSite, type VisitStatus } from '../visits/index.ts';

export type Visits = ReadonlyMap<string, Presence>;

/** The visit itself, where the id is that of an alias. */
export function visitOf(visits: Visits, visitId: string): Presence | undefined {
  const named = visits.get(visitId);
  return named?.aliasOf ? visits.get(named.aliasOf) : named;
}

export const statusOf = (visits: Visits, visitId: string): VisitStatus | undefined =>
  visitOf(visits, visitId)?.status;

/** The server's list with the tablet's unsent writes laid over it. */
export function overlay(
  known: readonly Presence[],
  unsent: readonly Pick<QueueEntry, 'enters' | 'leaves'>[],
): Visits {
  const visits = new Map(known.map((one) => [one.visitId, one]));
  for (const { enters, leaves } of unsent) {
    if (enters && !visits.has(enters.visitId)) visits.set(enters.visitId, enters);
    const leaver = leaves && visitOf(visits, leaves);
    if (leaver && isOnSite(leaver)) visits.set(leaver.visitId, { ...leaver, status: 'signedOut' });
  }
  return visits;
}

/** The tablet applies the automatic sign-out too, since the server may be out of reach at midnight. */
export function peopleInside(visits: Visits, now: number): Presence[] {
  return [...visits.values()].filter(
    (one) => isOnSite(one) && (one.dueOutAt === null || Date.parse(one.dueOutAt) > now),
  );
}
