import type { VisitStatus } from './visits.schema.ts';

/** A held person is inside too, and counts in a roll call. */
export const ON_SITE = ['signedIn', 'held'] as const satisfies VisitStatus[];

export function isOnSite(visit: { status: VisitStatus; aliasOf: string | null }): boolean {
  return visit.aliasOf === null && (visit.status === 'signedIn' || visit.status === 'held');
}
