import type { Presence } from '../kiosks/index.ts';
import { isOnSite, MAY_STILL_BE_INSIDE } from '../visits/index.ts';

/** Enough to show a waiting visitor reception's answer, and to follow an alias. */
const REMEMBERED_ENDINGS = 100;

const mayBeInside = (one: Presence) => isOnSite(one) || one.autoOutAt !== undefined;

/** The server's word on who is inside, with these changes. Of those who have gone it keeps no name. */
export function withChanges(known: readonly Presence[], changes: readonly Presence[]): Presence[] {
  const byId = new Map(known.map((one) => [one.visitId, one]));
  for (const change of changes) {
    byId.delete(change.visitId);
    byId.set(change.visitId, mayBeInside(change) ? change : { ...change, name: null, contactHashes: [] });
  }
  const all = [...byId.values()];
  return [...all.filter((one) => !mayBeInside(one)).slice(-REMEMBERED_ENDINGS), ...all.filter(mayBeInside)];
}

/** `meanwhile` is what was heard while the snapshot was on its way, which may be newer than it. */
export function withSnapshot(
  known: readonly Presence[],
  snapshot: readonly Presence[],
  meanwhile: readonly Presence[],
): Presence[] {
  return withChanges(
    known.filter((one) => !mayBeInside(one)),
    [...snapshot, ...meanwhile],
  );
}

/** The changes that make a list forget those whose automatic sign-out is too old to be replaced. */
export function lapsed(known: readonly Presence[], now: number): Presence[] {
  return known
    .filter(({ autoOutAt }) => autoOutAt && Date.parse(autoOutAt) + MAY_STILL_BE_INSIDE <= now)
    .map(({ autoOutAt: _, ...rest }) => rest);
}
