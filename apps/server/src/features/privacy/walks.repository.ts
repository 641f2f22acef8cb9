import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SelectQueryBuilder } from 'kysely';
import type { Sql, Tables } from '../../db/tables.ts';

const AT_ONCE = 500;

type Walked = 'visits' | 'people' | 'invitations';

/** Every account's rows, with a turn for requests between pages. Once `stop` is aborted it ends early. */
async function* walk<Row extends { id: string }>(
  rows: SelectQueryBuilder<Tables, Walked, Row>,
  stop: AbortSignal,
): AsyncGenerator<Row> {
  let after: string | undefined = '';
  while (after !== undefined && !stop.aborted) {
    const page: Row[] = await rows.where('id', '>', after).orderBy('id').limit(AT_ONCE).execute();
    yield* page;
    after = page[AT_ONCE - 1]?.id;
    await nextTurn();
  }
}

export const eachVisit = (sql: Sql, stop: AbortSignal) =>
  walk(sql.selectFrom('visits').select(['id', 'accountId', 'name', 'photoFile', 'signatureFile']), stop);

export const eachPerson = (sql: Sql, stop: AbortSignal) =>
  walk(sql.selectFrom('people').select(['id', 'accountId', 'name', 'email', 'phone', 'createdAt']), stop);

export const eachInvitation = (sql: Sql, stop: AbortSignal) =>
  walk(sql.selectFrom('invitations').select(['id', 'accountId', 'personName', 'personEmail']), stop);
