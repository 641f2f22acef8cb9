import type { PageQuery } from '@visitor-sign/core/common';
import { nameKeys } from '@visitor-sign/core/names';
import { sql as raw } from 'kysely';
import { inChunks } from '../../db/chunks.ts';
import { fetchPage } from '../../db/paging.ts';
import type { Sql } from '../../db/tables.ts';
import type { StoredVisit } from './visits.model.ts';
import { fromRow } from './visits.repository.ts';

const visits = (sql: Sql) => sql.selectFrom('visits').selectAll();

/** A sign-in from a phone can be kept apart from the person's other stays, and then has a subject of its own. */
function ofPerson(sql: Sql, personId: string) {
  const ids = sql.selectFrom('visits').select('id');
  const apart = ids.where('personId', '=', personId).whereRef('personId', '<>', 'subjectId');
  return visits(sql).where('id', 'in', ids.where('subjectId', '=', personId).unionAll(apart));
}

/** Oldest first, aliases included. */
export async function listOfPerson(sql: Sql, personId: string): Promise<StoredVisit[]> {
  return (await ofPerson(sql, personId).orderBy('inAt').execute()).map(fromRow);
}

export function pageOfPerson<Item>(
  sql: Sql,
  personId: string,
  buildingIds: readonly string[],
  query: PageQuery,
  toItem: (visit: StoredVisit) => Item,
) {
  const found = ofPerson(sql, personId)
    .where('aliasOf', 'is', null)
    .$if(buildingIds.length > 0, (all) => all.where('buildingId', 'in', buildingIds));
  return fetchPage(found, { by: { inAt: 'number', id: 'string' }, direction: 'desc' }, query, (row) =>
    toItem(fromRow(row)),
  );
}

/** Whether any of the person's visits is left, and whether one has a signature. */
export async function remainsOf(sql: Sql, personId: string) {
  const any = ofPerson(sql, personId).clearSelect().select('id').limit(1);
  const visited = (await any.execute()).length > 0;
  return {
    visited,
    signed: visited && (await any.where('signatureFile', 'is not', null).execute()).length > 0,
  };
}

export async function listByIds(sql: Sql, ids: readonly string[]): Promise<StoredVisit[]> {
  return (await inChunks(ids, (some) => visits(sql).where('id', 'in', some).execute())).map(fromRow);
}

/** An express arrival has a name at most, and belongs to no person. */
export async function listExpressNamed(sql: Sql, accountId: string, names: string[]): Promise<StoredVisit[]> {
  // A literal, so that the partial index applies.
  const named = visits(sql).where('kind', '=', raw.lit('express')).where('name', 'is not', null);
  const rows = await inChunks(names.flatMap(nameKeys), (keys) => named.where('search', 'in', keys).execute());
  return rows.filter((row) => row.accountId === accountId).map(fromRow);
}

const namedBefore = (sql: Sql, accountId: string, before: number) =>
  sql
    .selectFrom('visits')
    .where('accountId', '=', accountId)
    .where('name', 'is not', null)
    .where('outAt', 'is not', null)
    .where('outAt', '<', before);

export function listNamedBefore(sql: Sql, accountId: string, before: number, skip: number, limit: number) {
  return namedBefore(sql, accountId, before)
    .select(['id', 'aliasOf', 'createdAt', 'outAt'])
    .orderBy('outAt')
    .offset(skip)
    .limit(limit)
    .execute();
}

export async function countNamedBefore(sql: Sql, accountId: string, before: number): Promise<number> {
  const { count } = await namedBefore(sql, accountId, before)
    .where('aliasOf', 'is', null)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** When, where, of what type and to which host all stay, so every count does. With no subject it cannot be reopened. */
export async function anonymise(sql: Sql, ids: string[]): Promise<void> {
  await inChunks(ids, async (some) => {
    await sql.updateTable('visit_events').set({ subjectId: null }).where('visitId', 'in', some).execute();
    return sql
      .updateTable('visits')
      .set({
        ...{ personId: null, employeeUserId: null, subjectId: null, groupId: null },
        ...{ name: null, search: '', email: null, phone: null, company: null, hostReply: null },
        ...{ answers: '{}', agreementVersions: '{}', photoFile: null, signatureFile: null },
        ...{ screening: null, watchEntryIds: '[]', needsReview: 0 },
      })
      .where('id', 'in', some)
      .execute();
  });
}

export async function moveSignOuts(sql: Sql, from: string, to: string): Promise<void> {
  await sql.updateTable('visit_events').set({ subjectId: to }).where('subjectId', '=', from).execute();
}
