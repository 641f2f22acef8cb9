import type { Sql } from '../../db/tables.ts';
import type { StoredVisit } from '../visits/index.ts';

const COLUMNS = [
  'id',
  'aliasOf',
  'subjectId',
  'employeeUserId',
  'expressButtonId',
  'kind',
  'status',
  'name',
  'company',
  'hostName',
  'email',
  'phone',
  'language',
  'photoFile',
  'inAt',
  'closesAt',
  'outAt',
  'signedOutBy',
] as const;

/** As much of a visit as a roll call needs. */
export type Stay = Pick<StoredVisit, (typeof COLUMNS)[number]> & { needsReview: boolean | number };

/** The building's visits that are open, or closed after `since`. */
export function listStays(sql: Sql, accountId: string, buildingId: string, since: number): Promise<Stay[]> {
  const visits = sql
    .selectFrom('visits')
    .select([...COLUMNS, 'needsReview'])
    .where('buildingId', '=', buildingId);
  return visits
    .where('accountId', '=', accountId)
    .where('outAt', 'is', null)
    .unionAll(visits.where('outAt', '>', since))
    .execute();
}

export function listPairedKiosks(sql: Sql, buildingId: string) {
  return sql
    .selectFrom('kiosks')
    .select(['id', 'label', 'lastSeenAt', 'pairedAt'])
    .where('buildingId', '=', buildingId)
    .where('revokedAt', 'is', null)
    .where('pairedAt', 'is not', null)
    .orderBy('id')
    .execute();
}
