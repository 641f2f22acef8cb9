import { HOUR } from '../time/index.ts';
import type { SignOutSource } from './visits.schema.ts';

/** For this long after an automatic sign-out the person may still be inside, so a real sign-out replaces it. */
export const MAY_STILL_BE_INSIDE = 12 * HOUR;

export interface DoorIn {
  id: string;
  at: number;
  dueOutAt: number | null;
}

export interface DoorOut {
  /** The sign-in that the device or the desk named. */
  visitId: string;
  at: number;
  by: SignOutSource;
}

export interface Stay {
  /** The first is the visit, and the others are its aliases. */
  signInIds: [string, ...string[]];
  dueOutAt: number | null;
  out: { at: number; by: SignOutSource } | null;
}

type Step = { at: number; rank: string } & ({ signIn: DoorIn } | { signOut: DoorOut });

/**
 * A sign-out is never before the sign-in that it names. At one instant, earlier stays end first, then come
 * stays that begin and end at once, and then those that go on.
 */
function inDoorOrder(signIns: readonly DoorIn[], signOuts: readonly DoorOut[]): Step[] {
  const inAt = new Map(signIns.map(({ id, at }) => [id, at]));
  const endedAtOnce = new Set<string>();
  const steps = signOuts.map((signOut): Step => {
    const namedAt = inAt.get(signOut.visitId) ?? Number.NEGATIVE_INFINITY;
    if (signOut.at > namedAt) return { at: signOut.at, rank: `0 ${signOut.by}`, signOut };
    endedAtOnce.add(signOut.visitId);
    return { at: namedAt, rank: `1 ${signOut.visitId} ${signOut.by}`, signOut };
  });
  for (const signIn of signIns)
    steps.push({ at: signIn.at, rank: `${endedAtOnce.has(signIn.id) ? 1 : 2} ${signIn.id}`, signIn });
  return steps.sort((a, b) => a.at - b.at || (a.rank < b.rank ? -1 : 1));
}

/**
 * One person's stays in one building, from their sign-ins and sign-outs in door-time order. The order in
 * which the facts arrived does not matter. At most the last stay is open. A stay closes by itself only if
 * it was due by `autoUntil`.
 */
export function settleStays(
  signIns: readonly DoorIn[],
  signOuts: readonly DoorOut[],
  autoUntil: number,
): Stay[] {
  const stays: Stay[] = [];
  const openAt = (at: number): Stay | undefined => {
    const last = stays[stays.length - 1];
    if (!last || last.out) return undefined;
    if (last.dueOutAt === null || last.dueOutAt > Math.min(at, autoUntil)) return last;
    last.out = { at: last.dueOutAt, by: 'auto' };
    return undefined;
  };

  for (const step of inDoorOrder(signIns, signOuts)) {
    if ('signOut' in step) {
      const open = openAt(step.at - MAY_STILL_BE_INSIDE);
      if (open) open.out = { at: step.at, by: step.signOut.by };
      continue;
    }
    const { id, dueOutAt } = step.signIn;
    const open = openAt(step.at);
    if (open) {
      open.signInIds.push(id);
      open.dueOutAt = open.dueOutAt === null || dueOutAt === null ? null : Math.max(open.dueOutAt, dueOutAt);
    } else {
      stays.push({ signInIds: [id], dueOutAt, out: null });
    }
  }
  openAt(autoUntil);
  return stays;
}
