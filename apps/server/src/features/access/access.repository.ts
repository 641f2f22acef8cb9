import type { Sql } from '../../db/tables.ts';

export interface AccountRow {
  id: string;
  name: string;
  /** The key of the hashes that tablets hold. */
  hashKey: string;
  /** Rises with every change of configuration, which tells each process that its cached copy is stale. */
  configVersion: number;
  createdAt: number;
}

declare module '../../db/tables.ts' {
  interface Tables {
    accounts: AccountRow;
  }
}

export function findUserAccess(sql: Sql, userId: string) {
  return sql
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.accountId')
    .select(['users.name', 'accountId', 'role', 'buildingIds', 'tokenVersion', 'configVersion'])
    .where('users.id', '=', userId)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
}

export function findKioskAccess(sql: Sql, kioskId: string) {
  return sql
    .selectFrom('kiosks')
    .innerJoin('accounts', 'accounts.id', 'kiosks.accountId')
    .select(['label', 'accountId', 'buildingId', 'entryPointId', 'revokedAt', 'configVersion'])
    .where('kiosks.id', '=', kioskId)
    .executeTakeFirst();
}
