import type { DoorCode } from '@visitor-sign/core/phone';
import type { Sql } from '../../db/tables.ts';

/** Whose kiosk or poster this is, unless it has been revoked. A poster's entry point is in the configuration. */
export function findSource(
  sql: Sql,
  { source, id }: Pick<DoorCode, 'source' | 'id'>,
): Promise<{ accountId: string; entryPointId?: string } | undefined> {
  if (source === 'poster')
    return sql.selectFrom('config_records').select('accountId').where('id', '=', id).executeTakeFirst();
  return sql
    .selectFrom('kiosks')
    .select(['accountId', 'entryPointId'])
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}
