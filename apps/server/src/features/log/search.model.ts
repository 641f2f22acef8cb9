import type { VisitFilter } from '@visitor-sign/core/log';
import { DAY } from '@visitor-sign/core/time';

/** A filter, with what the caller may see. It can be sent to a thread. */
export interface Search {
  accountId: string;
  /** Empty for every building. */
  buildingIds: readonly string[];
  /** Only the visits that this user hosts or made. */
  ownUserId?: string;
  /** Each building's time zone, by its id. */
  zones: Record<string, string>;
  filter: VisitFilter;
}

/** Bounds on `inAt`, both included, that lead an index to the right place. No zone is a day from UTC. */
export function reachOf({ from, to, at }: VisitFilter): { earliest: number; latest: number } {
  return {
    earliest: from ? Date.parse(from) - DAY : -Number.MAX_SAFE_INTEGER,
    latest: Math.min(to ? Date.parse(to) + 2 * DAY : Infinity, at ? Date.parse(at) : Number.MAX_SAFE_INTEGER),
  };
}

export const isAboutOpenVisits = ({ status }: VisitFilter): boolean =>
  status === 'onSite' || status === 'signedIn' || status === 'held';
