import { type Form, triggeredRule } from '@visitor-sign/core/forms';
import type { Arrival } from '@visitor-sign/core/visits';
import type { Sql } from '../../db/tables.ts';
import { matchWatchlist } from '../watchlist/index.ts';
import { type StoredVisit, withFlag } from './visits.model.ts';

/** Someone held after they were let in is on site until staff say otherwise, so nothing signs them out. */
export function hold(visit: StoredVisit, { alreadyInside }: { alreadyInside: boolean }): StoredVisit {
  const held = { ...visit, held: true, subjectId: visit.subjectId ?? visit.id };
  return alreadyInside ? withFlag({ ...held, dueOutAt: null }, 'heldLate') : held;
}

export async function withWatchMatches(sql: Sql, visit: StoredVisit): Promise<StoredVisit> {
  const matches = await matchWatchlist(sql, visit.accountId, { name: visit.name ?? '', email: visit.email });
  if (matches.length === 0) return visit;
  const screening = matches.some(({ kind }) => kind === 'blocked') ? 'blocked' : (visit.screening ?? 'vip');
  return { ...visit, screening, watchEntryIds: matches.map(({ id }) => id) };
}

/** Checks the watchlist and the answers again, whatever the device decided. The stricter of the two stands. */
export async function screen(
  sql: Sql,
  arriving: StoredVisit,
  form: Form | undefined,
  told: Arrival['outcome'],
): Promise<StoredVisit> {
  const action = form && triggeredRule(form.fields, arriving.answers)?.rule.action;
  const visit = await withWatchMatches(sql, action ? { ...arriving, screening: 'answer' } : arriving);
  const blocked = visit.screening === 'blocked';
  const alreadyInside = visit.kioskId !== null && told === 'signedIn';
  if (told === 'denied' || (action === 'deny' && told === 'signedIn' && !blocked && !alreadyInside))
    return { ...visit, status: 'denied', outAt: visit.inAt };
  return blocked || action || told === 'held' ? hold(visit, { alreadyInside }) : visit;
}
