import { sql as raw } from 'kysely';
import { searchText } from '../../db/name-search.ts';
import { prepared } from '../../db/prepared.ts';
import { type Bit, bit, type Sql } from '../../db/tables.ts';
import type { StoredVisit } from './visits.model.ts';

type JsonColumn = 'answers' | 'agreementVersions' | 'watchEntryIds' | 'flags';
type VisitRow = Omit<StoredVisit, JsonColumn | 'held' | 'needsReview' | 'hostReply'> &
  Record<'hostReply', string | null> &
  Record<JsonColumn | 'search', string> &
  Record<'held' | 'needsReview', Bit>;

declare module '../../db/tables.ts' {
  interface Tables {
    visits: VisitRow;
  }
}

export const fromRow = (row: VisitRow): StoredVisit => ({
  ...row,
  answers: JSON.parse(row.answers),
  agreementVersions: JSON.parse(row.agreementVersions),
  watchEntryIds: JSON.parse(row.watchEntryIds),
  flags: JSON.parse(row.flags),
  hostReply: row.hostReply ? JSON.parse(row.hostReply) : null,
  held: row.held === 1,
  needsReview: row.needsReview === 1,
});

const toRow = (visit: StoredVisit): VisitRow => ({
  ...visit,
  search: searchText(visit.name, visit.company),
  answers: JSON.stringify(visit.answers),
  agreementVersions: JSON.stringify(visit.agreementVersions),
  watchEntryIds: JSON.stringify(visit.watchEntryIds),
  flags: JSON.stringify(visit.flags),
  hostReply: visit.hostReply && JSON.stringify(visit.hostReply),
  held: bit(visit.held),
  needsReview: bit(visit.needsReview),
});

const visits = (sql: Sql) => sql.selectFrom('visits').selectAll();
const all = async (query: { execute(): Promise<VisitRow[]> }) => (await query.execute()).map(fromRow);

const selectById = prepared((sql, { id }: { id: string }) => visits(sql).where('id', '=', id));
const insert = prepared((sql, row: VisitRow) => sql.insertInto('visits').values(row));
const update = prepared((sql, { id, ...row }: VisitRow) =>
  sql.updateTable('visits').set(row).where('id', '=', id),
);

/** Whether a visit has this id, in any account, and whether an event names it. */
export const findTraces = prepared((sql, { id }: { id: string }) =>
  sql
    .selectFrom('visits')
    .select(raw.lit('visit').$castTo<'visit' | 'event'>().as('of'))
    .where('id', '=', id)
    .unionAll(
      sql
        .selectFrom('visit_events')
        .select(raw.lit('event' as const).as('of'))
        .where('visitId', '=', id),
    ),
);

/** In any account, since ids made by clients share one space. */
export async function findVisitAnywhere(sql: Sql, id: string): Promise<StoredVisit | undefined> {
  return (await selectById(sql, { id })).map(fromRow)[0];
}

export async function findVisit(sql: Sql, accountId: string, id: string): Promise<StoredVisit | undefined> {
  const visit = await findVisitAnywhere(sql, id);
  return visit?.accountId === accountId ? visit : undefined;
}

/** A subject's sign-ins in a building that are open, or ended at `since` or later. Denied ones do not count. */
export function listRecentOfSubject(sql: Sql, subjectId: string, buildingId: string, since: number) {
  const ofSubject = visits(sql).where('subjectId', '=', subjectId).where('buildingId', '=', buildingId);
  return all(
    ofSubject
      .where('outAt', 'is', null)
      .unionAll(ofSubject.where('outAt', '>=', since).where('status', '!=', 'denied')),
  );
}

export async function listAliases(sql: Sql, { id, subjectId }: StoredVisit): Promise<StoredVisit[]> {
  return subjectId ? all(visits(sql).where('subjectId', '=', subjectId).where('aliasOf', '=', id)) : [];
}

/** Aliases included. */
export function listOnSite(sql: Sql, accountId: string, buildingId: string): Promise<StoredVisit[]> {
  return all(
    visits(sql)
      .where('accountId', '=', accountId)
      .where('outAt', 'is', null)
      .where('buildingId', '=', buildingId),
  );
}

export function listAutoSignedOut(sql: Sql, buildingId: string, since: number): Promise<StoredVisit[]> {
  const recent = visits(sql).where('buildingId', '=', buildingId).where('outAt', '>', since);
  // A literal, so that the partial index applies.
  return all(recent.where('signedOutBy', '=', raw.lit('auto')).where('aliasOf', 'is', null));
}

export function listGroup(sql: Sql, accountId: string, groupId: string): Promise<StoredVisit[]> {
  return all(visits(sql).where('groupId', '=', groupId)).then((members) =>
    members.filter((member) => member.accountId === accountId).sort((a, b) => a.inAt - b.inAt),
  );
}

export function listOverdue(sql: Sql, now: number, limit: number, notIn: string[]): Promise<StoredVisit[]> {
  const due = visits(sql).where('closesAt', '<=', now).orderBy('closesAt').limit(limit);
  return all(notIn.length > 0 ? due.where('buildingId', 'not in', notIn) : due);
}

export async function insertVisit(sql: Sql, visit: StoredVisit): Promise<void> {
  await insert(sql, toRow(visit));
}

export async function updateVisit(sql: Sql, visit: StoredVisit): Promise<void> {
  await update(sql, toRow(visit));
}
