import type { PersonDetails } from '@visitor-sign/core/forms';
import { nameKeys } from '@visitor-sign/core/names';
import type { PersonQuery, Person as PersonRecord } from '@visitor-sign/core/people';
import { toIso } from '@visitor-sign/core/time';
import { sql as raw, type Selectable } from 'kysely';
import { matchesSearch } from '../../db/name-search.ts';
import { fetchPage } from '../../db/paging.ts';
import type { Sql, Tables } from '../../db/tables.ts';

const MAX_LOOKALIKES = 10;

/** Empty `buildingIds` stands for every building. */
export type Scope = { accountId: string; buildingIds: readonly string[] };

function toRecord(scope: Scope, row: Selectable<Tables['people']>): PersonRecord {
  const { id, accountId, name, email, phone, company, erasureAskedAt } = row;
  return {
    ...{ id, accountId, name, email, phone, company },
    remembered: row.remembered === 1,
    savedAnswers: scope.buildingIds.length === 0 ? JSON.parse(row.savedAnswers) : {},
    erasureAskedAt: erasureAskedAt === null ? null : toIso(erasureAskedAt),
    createdAt: toIso(row.createdAt),
  };
}

const people = (sql: Sql) => sql.selectFrom('people').selectAll();
const visitsOfEach = (sql: Sql) =>
  sql.selectFrom('visits').select('visits.id').where('subjectId', '=', raw.ref<string>('people.id'));

function within(sql: Sql, { accountId, buildingIds }: Scope) {
  const all = people(sql).where('accountId', '=', accountId);
  if (buildingIds.length === 0) return all;
  return all.where(({ exists }) => exists(visitsOfEach(sql).where('buildingId', 'in', buildingIds)));
}

/** A national number's leading zero is not in the stored one. */
const withoutTrunkZero = (typed: string) => typed.replace(/^\(?0+(?=[\d\s()-]+$)/, '');

export function pagePeople(sql: Sql, scope: Scope, query: PersonQuery) {
  const all = within(sql, scope);
  const found = query.q ? all.where(matchesSearch(withoutTrunkZero(query.q))) : all;
  return fetchPage(found, { by: { detailsAt: 'number', id: 'string' }, direction: 'desc' }, query, (row) =>
    toRecord(scope, row),
  );
}

export async function findRecord(sql: Sql, scope: Scope, id: string): Promise<PersonRecord | undefined> {
  const row = await within(sql, scope).where('id', '=', id).executeTakeFirst();
  return row && toRecord(scope, row);
}

export async function listLookalikes(sql: Sql, scope: Scope, person: PersonRecord): Promise<PersonRecord[]> {
  const others = within(sql, scope).where('id', '!=', person.id).limit(MAX_LOOKALIKES);
  // The search text begins with the name, and every order of a name's words is of one length.
  const starts = nameKeys(person.name).map((key) => `${key} `);
  const start = raw<string>`substr(search || ' ', 1, ${[...(starts[0] ?? '')].length})`;
  const rows = await others.where(start, 'in', starts).execute();
  for (const contact of ['email', 'phone'] as const)
    if (person[contact]) rows.push(...(await others.where(contact, '=', person[contact]).execute()));
  return [...new Map(rows.map((row) => [row.id, toRecord(scope, row)])).values()].slice(0, MAX_LOOKALIKES);
}

export async function listFormerDetails(sql: Sql, id: string): Promise<PersonDetails[]> {
  const row = await sql.selectFrom('people').select('formerly').where('id', '=', id).executeTakeFirst();
  return JSON.parse(row?.formerly ?? '[]');
}

export async function addFormerDetails(sql: Sql, id: string, replaced: PersonDetails[]): Promise<void> {
  const added = replaced.map(({ name, email, phone, company }) => ({ name, email, phone, company }));
  const formerly = JSON.stringify([...(await listFormerDetails(sql, id)), ...added]);
  await sql.updateTable('people').set({ formerly }).where('id', '=', id).execute();
}

export async function setErasureAsked(sql: Sql, id: string, erasureAskedAt: number | null): Promise<void> {
  await sql.updateTable('people').set({ erasureAskedAt }).where('id', '=', id).execute();
}

export const listAwaitingErasure = (sql: Sql) =>
  sql.selectFrom('people').select(['id', 'accountId']).where('erasureAskedAt', 'is not', null).execute();

/** People who were added in the console, and never came. */
export async function deleteUnseen(sql: Sql, accountId: string, before: number, limit: number) {
  const unseen = sql
    .selectFrom('people')
    .select('id')
    .where('accountId', '=', accountId)
    .where('detailsAt', '<', before)
    .where(({ not, exists }) => not(exists(visitsOfEach(sql))))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('visits')
            .select('visits.id')
            .whereRef('personId', '=', 'people.id')
            .whereRef('personId', '<>', 'subjectId'),
        ),
      ),
    )
    .limit(limit);
  return (await sql.deleteFrom('people').where('id', 'in', unseen).returning('id').execute()).length;
}
