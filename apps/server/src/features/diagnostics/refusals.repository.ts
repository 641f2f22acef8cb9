import type { PageQuery } from '@visitor-sign/core/common';
import type { Refusal } from '@visitor-sign/core/diagnostics';
import { toIso } from '@visitor-sign/core/time';
import { fetchPage } from '../../db/paging.ts';
import type { Sql } from '../../db/tables.ts';

export type RefusalRow = Omit<Refusal, 'at'> & { accountId: string; at: number };

declare module '../../db/tables.ts' {
  interface Tables {
    refusals: RefusalRow;
  }
}

const KEPT_PER_ACCOUNT = 500;

export async function insertRefusal(sql: Sql, row: RefusalRow): Promise<void> {
  await sql.insertInto('refusals').values(row).execute();
  const newest = sql
    .selectFrom('refusals')
    .select('id')
    .where('accountId', '=', row.accountId)
    .orderBy('id', 'desc')
    .limit(KEPT_PER_ACCOUNT);
  await sql
    .deleteFrom('refusals')
    .where('accountId', '=', row.accountId)
    .where('id', 'not in', newest)
    .execute();
}

export function pageRefusals(sql: Sql, accountId: string, query: PageQuery) {
  const refusals = sql
    .selectFrom('refusals')
    .select(['id', 'at', 'actor', 'action', 'code', 'message'])
    .where('accountId', '=', accountId);
  return fetchPage(
    refusals,
    { by: { at: 'number', id: 'string' }, direction: 'desc' },
    query,
    (row): Refusal => ({ ...row, at: toIso(row.at) }),
  );
}
