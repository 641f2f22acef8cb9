import { foldName } from '../names/index.ts';
import { MINUTE } from '../time/index.ts';

const LOOKUPS_PER_MINUTE = 10;

/** The names tried lately on the sign-out screen: when each was begun, and the last one. */
export interface Lookups {
  times: readonly number[];
  last: string;
}

export const NO_LOOKUPS: Lookups = { times: [], last: '' };

/** Typing on or deleting is the same look-up. Null when a new one would be one too many. */
export function afterLookup({ times, last }: Lookups, query: string, now: number): Lookups | null {
  const folded = foldName(query);
  if (last.startsWith(folded)) return { times, last };
  if (last && folded.startsWith(last)) return { times, last: folded };
  const recent = times.filter((at) => Math.abs(now - at) < MINUTE);
  return recent.length < LOOKUPS_PER_MINUTE ? { times: [...recent, now], last: folded } : null;
}

/** A look-up that ends in a sign-out is not counted, so that a crowd can leave at once. */
export const afterSignOut = ({ times }: Lookups): Lookups => ({ times: times.slice(0, -1), last: '' });
