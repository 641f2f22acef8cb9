import type { ExpressionBuilder } from 'kysely';
import { prepared } from '../../db/prepared.ts';
import type { Sql, Tables } from '../../db/tables.ts';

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
    /** Tokens that were signed out before they expired. */
    ended_sessions: { id: string; expiresAt: number };
  }
}

/** As a join, SQLite would plan the query again on every call, at five times the cost. */
const configVersion = (eb: ExpressionBuilder<Tables, 'users' | 'kiosks'>) =>
  eb
    .selectFrom('accounts')
    .select('configVersion')
    .whereRef('accounts.id', '=', 'accountId')
    .$asScalar()
    .$notNull()
    .as('configVersion');

export const findUserAccess = prepared((sql, { id, sessionId }: { id: string; sessionId: string }) =>
  sql
    .selectFrom('users')
    .select(['name', 'accountId', 'role', 'buildingIds', 'tokenVersion', configVersion])
    .where('id', '=', id)
    .where('archivedAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('ended_sessions').select('ended_sessions.id').where('ended_sessions.id', '=', sessionId),
        ),
      ),
    ),
);

export const findKioskAccess = prepared((sql, { id }: { id: string }) =>
  sql
    .selectFrom('kiosks')
    .select(['label', 'accountId', 'buildingId', 'entryPointId', 'revokedAt', configVersion])
    .where('id', '=', id),
);

export async function listAccountIds(sql: Sql): Promise<string[]> {
  return (await sql.selectFrom('accounts').select('id').execute()).map(({ id }) => id);
}
