import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql as raw } from 'kysely';
import type { Sql } from '../../../db/tables.ts';
import { matching } from '../log.repository.ts';
import { reachOf, type Search } from '../search.model.ts';

/** Few enough that their text is not a large object, which V8 frees late. */
const BATCH = 200;

function listBatch(sql: Sql, search: Search, after?: { inAt: number; id: string }) {
  const reach = reachOf(search.filter);
  const found = matching(sql, search, { ...reach, latest: after?.inAt ?? reach.latest })
    .select(['id', 'name', 'company', 'email', 'phone', 'hostName', 'answers', 'flags', 'inAt', 'outAt'])
    .select(['buildingId', 'entryPointId', 'kind', 'channel', 'status', 'signedOutBy'])
    .select((eb) => eb.fn.coalesce('expressButtonId', 'visitorTypeId').as('typeId'))
    .orderBy('inAt', 'desc')
    .orderBy('id', 'desc')
    .limit(BATCH);
  return (after ? found.where(raw<boolean>`("inAt", id) < (${after.inAt}, ${after.id})`) : found).execute();
}

export type ExportRow = Awaited<ReturnType<typeof listBatch>>[number];

/** In the log's order. Each batch is a query of its own, so a slow reader holds nothing open. */
export async function* batchesOf(sql: Sql, search: Search): AsyncGenerator<ExportRow[]> {
  let rows = await listBatch(sql, search);
  while (rows.length === BATCH) {
    // PostgreSQL finds the next batch while this one is written out. The query takes a turn to be sent.
    const next = listBatch(sql, search, rows.at(-1));
    next.catch(() => {});
    await nextTurn();
    yield rows;
    rows = await next;
  }
  if (rows.length > 0) yield rows;
}
