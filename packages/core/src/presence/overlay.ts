import type { Presence } from '../kiosks/index.ts';
import { foldName } from '../names/index.ts';
import type { QueueEntry } from '../queue/index.ts';
import { isOnSite, MAY_STILL_BE_INSIDE, type VisitStatus } from '../visits/index.ts';

export type Visits = ReadonlyMap<string, Presence>;

/** The visit itself, where the id is that of an alias. */
export function visitOf(visits: Visits, visitId: string): Presence | undefined {
  const named = visits.get(visitId);
  return named?.aliasOf ? visits.get(named.aliasOf) : named;
}

export const statusOf = (visits: Visits, visitId: string): VisitStatus | undefined =>
  visitOf(visits, visitId)?.status;

type Unsent = readonly Pick<QueueEntry, 'enters' | 'leaves'>[];

/** The server's list with the tablet's unsent writes laid over it. */
export const overlay = (known: readonly Presence[], unsent: Unsent): Visits =>
  withWrites(
    known.map((one) => [one.visitId, one]),
    unsent,
  );

/** These visits after some more writes. */
export function withWrites(before: Iterable<[string, Presence]>, unsent: Unsent): Visits {
  const visits = new Map(before);
  for (const { enters, leaves } of unsent) {
    if (enters && !visits.has(enters.visitId)) visits.set(enters.visitId, enters);
    const leaver = leaves && visitOf(visits, leaves);
    if (leaver && (isOnSite(leaver) || leaver.autoOutAt))
      visits.set(leaver.visitId, { ...leaver, status: 'signedOut', autoOutAt: undefined });
  }
  return visits;
}

/** The tablet applies the automatic sign-out too, since the server may be out of reach at midnight. */
export const isInside = (one: Presence, now: number) =>
  isOnSite(one) && (one.dueOutAt === null || Date.parse(one.dueOutAt) > now);

export function peopleInside(visits: Visits, now: number): Presence[] {
  return [...visits.values()].filter((one) => isInside(one, now));
}

/** Those inside, and those signed out automatically so lately that they may be, unless they have come back. */
export function peopleWhoMayLeave(visits: Visits, now: number): Presence[] {
  const inside = peopleInside(visits, now);
  const overdue = [...visits.values()].filter((one) => {
    const outAt = Date.parse((isOnSite(one) ? one.dueOutAt : one.autoOutAt) ?? '');
    return (one.autoOutAt !== undefined || outAt <= now) && now < outAt + MAY_STILL_BE_INSIDE;
  });
  if (overdue.length === 0) return inside;
  const whoIs = ({ employeeUserId, name }: Presence) => employeeUserId ?? foldName(name ?? '');
  const back = new Set(inside.map(whoIs));
  return [...inside, ...overdue.filter((one) => !back.has(whoIs(one)))];
}
