import type { DoorOut, SignOutSource, VisitEventKind } from '@visitor-sign/core/visits';
import type { Sql } from '../../db/tables.ts';
import type { StoredVisit } from './visits.model.ts';

export interface VisitEventRow {
  id: string;
  accountId: string;
  buildingId: string;
  /** The visit may not exist yet, if it is still in another tablet's queue. */
  visitId: string;
  kind: VisitEventKind;
  at: number;
  byName: string | null;
  source: SignOutSource | null;
  /** Set on a sign-out that counts: its visit is known, and reception has not overruled it. */
  subjectId: string | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    visit_events: VisitEventRow;
  }
}

/** False if an event with this id is already there. */
export async function insertEvent(sql: Sql, event: VisitEventRow): Promise<boolean> {
  const result = await sql
    .insertInto('visit_events')
    .values(event)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export function listEvents(sql: Sql, accountId: string, visitIds: string[]): Promise<VisitEventRow[]> {
  return sql
    .selectFrom('visit_events')
    .selectAll()
    .where('visitId', 'in', visitIds)
    .where('accountId', '=', accountId)
    .orderBy('at')
    .orderBy('id')
    .execute();
}

export async function listSignOuts(
  sql: Sql,
  subjectId: string,
  buildingId: string,
  since: number,
): Promise<DoorOut[]> {
  const rows = await sql
    .selectFrom('visit_events')
    .select(['visitId', 'at', 'source'])
    .where('subjectId', '=', subjectId)
    .where('at', '>=', since)
    .where('buildingId', '=', buildingId)
    .execute();
  return rows.map(({ visitId, at, source }) => ({ visitId, at, by: source ?? 'staff' }));
}

/** Makes the sign-outs that arrived before this sign-in count. True if there were any. */
export async function claimSignOuts(
  sql: Sql,
  { id, accountId, subjectId, inAt }: StoredVisit,
): Promise<boolean> {
  const result = await sql
    .updateTable('visit_events')
    .set((eb) => ({ subjectId, at: eb.case().when('at', '<', inAt).then(inAt).else(eb.ref('at')).end() }))
    .where('visitId', '=', id)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}

/** These sign-outs stay in the timeline, and no longer close anything. */
export async function overruleSignOuts(
  sql: Sql,
  visit: StoredVisit,
  stayIds: string[],
  until: number,
): Promise<void> {
  await sql
    .updateTable('visit_events')
    .set({ subjectId: null })
    .where('subjectId', '=', visit.subjectId)
    .where('buildingId', '=', visit.buildingId)
    .where((eb) =>
      eb.or([eb('visitId', 'in', stayIds), eb.and([eb('at', '>', visit.inAt), eb('at', '<=', until)])]),
    )
    .execute();
}
