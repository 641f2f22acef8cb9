import type { ApiKey } from '@visitor-sign/core/api-keys';
import type { PageQuery } from '@visitor-sign/core/common';
import { toIso } from '@visitor-sign/core/time';
import { fetchPage } from '../../db/paging.ts';
import { prepared } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';

export type ApiKeyRow = Omit<ApiKey, 'buildingIds' | 'createdAt' | 'lastUsedAt'> & {
  hash: string;
  buildingIds: string;
  createdAt: number;
  lastUsedAt: number | null;
};

declare module '../../db/tables.ts' {
  interface Tables {
    api_keys: ApiKeyRow;
  }
}

export const toApiKey = ({ hash: _hash, ...row }: ApiKeyRow): ApiKey => ({
  ...row,
  buildingIds: JSON.parse(row.buildingIds),
  createdAt: toIso(row.createdAt),
  lastUsedAt: row.lastUsedAt === null ? null : toIso(row.lastUsedAt),
});

export const findKeyAccess = prepared((sql, { hash }: { hash: string }) =>
  sql
    .selectFrom('api_keys')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .selectAll('api_keys')
    .select('configVersion')
    .where('hash', '=', hash),
);

export function pageApiKeys(sql: Sql, accountId: string, query: PageQuery) {
  const keys = sql.selectFrom('api_keys').selectAll().where('accountId', '=', accountId);
  return fetchPage(keys, { by: { id: 'string' }, direction: 'asc' }, query, toApiKey);
}

export async function insertApiKey(sql: Sql, row: ApiKeyRow): Promise<void> {
  await sql.insertInto('api_keys').values(row).execute();
}

export async function noteKeyUsed(sql: Sql, id: string, lastUsedAt: number): Promise<void> {
  await sql.updateTable('api_keys').set({ lastUsedAt }).where('id', '=', id).execute();
}

export function deleteApiKey(sql: Sql, accountId: string, id: string) {
  return sql
    .deleteFrom('api_keys')
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .returning('role')
    .executeTakeFirst();
}
