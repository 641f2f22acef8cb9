import type { Language } from '@visitor-sign/core/common';
import type { Reach, Safety } from '@visitor-sign/core/emergency';
import type { Visit } from '@visitor-sign/core/visits';
import { inChunks } from '../../db/chunks.ts';
import { preparedInsert } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';

/** A copy of a visit as the roll call has it, so that nothing done to the visit removes the row. */
export interface PersonRow {
  emergencyId: string;
  id: string;
  /** What their personal link names. */
  token: string;
  aliasOf: string | null;
  subjectId: string | null;
  userId: string | null;
  email: string | null;
  phone: string | null;
  language: Language;
  /** A `ListedPerson`, as JSON. */
  person: string;
  /** Follows from the log. */
  state: Safety;
  reach: Reach | null;
  contactedAt: number | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    emergency_people: PersonRow;
  }
}

const everyone = (sql: Sql) => sql.selectFrom('emergency_people').selectAll('emergency_people');
const people = (sql: Sql, emergencyId: string) => everyone(sql).where('emergencyId', '=', emergencyId);

export const listPeople = (sql: Sql, emergencyId: string) => people(sql, emergencyId).execute();

export const findPerson = (sql: Sql, emergencyId: string, id: string) =>
  people(sql, emergencyId).where('id', '=', id).executeTakeFirst();

export const findByToken = (sql: Sql, token: string) =>
  everyone(sql).where('token', '=', token).executeTakeFirst();

export const listAliasRows = (sql: Sql, emergencyId: string, id: string) =>
  people(sql, emergencyId).where('aliasOf', '=', id).execute();

/** Whoever has this number in a running emergency. */
export function listByPhone(sql: Sql, phone: string, accountId: string | null): Promise<PersonRow[]> {
  const found = everyone(sql)
    .innerJoin('emergencies', 'emergencies.id', 'emergency_people.emergencyId')
    .where('phone', '=', phone)
    .where('status', '=', 'running');
  return (accountId ? found.where('accountId', '=', accountId) : found).execute();
}

export function listToContactAgain(sql: Sql, emergencyId: string, before: number): Promise<PersonRow[]> {
  return people(sql, emergencyId)
    .where('state', '=', 'missing')
    .where('reach', '!=', 'noContact')
    .where('contactedAt', '<=', before)
    .execute();
}

export function countStates(sql: Sql, emergencyId: string) {
  return sql
    .selectFrom('emergency_people')
    .select('state')
    .where('emergencyId', '=', emergencyId)
    .where('aliasOf', 'is', null)
    .execute();
}

export const insertPeople = preparedInsert('emergency_people');

export const updatePeople = (sql: Sql, emergencyId: string, ids: string[], changes: Partial<PersonRow>) =>
  inChunks(ids, (chunk) =>
    sql
      .updateTable('emergency_people')
      .set(changes)
      .where('emergencyId', '=', emergencyId)
      .where('id', 'in', chunk)
      .execute(),
  );

export const setSafetyStatus = (
  sql: Sql,
  accountId: string,
  ids: string[],
  safetyStatus: Visit['safetyStatus'],
) =>
  inChunks(ids, (chunk) =>
    sql
      .updateTable('visits')
      .set({ safetyStatus })
      .where('id', 'in', chunk)
      // Not a plain comparison, or SQLite would prefer the account's index to the ids.
      .where((eb) => eb(eb.fn.coalesce('accountId', 'id'), '=', accountId))
      .execute(),
  );

/** The statuses that each person's messages have come to. */
export function listOutcomes(sql: Sql, topic: string) {
  return sql
    .selectFrom('notifications')
    .select(['personKey', 'status'])
    .distinct()
    .where('topic', '=', topic)
    .where('status', '!=', 'withdrawn')
    .execute();
}

export function listNotReached(sql: Sql, emergencyId: string): Promise<PersonRow[]> {
  return people(sql, emergencyId).where('reach', 'in', ['waiting', 'failed']).execute();
}

export async function listPushUsers(sql: Sql, accountId: string): Promise<Set<string>> {
  const users = sql.selectFrom('users').select('id').where('accountId', '=', accountId);
  return new Set((await users.where('pushSince', 'is not', null).execute()).map(({ id }) => id));
}
