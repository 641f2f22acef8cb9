import { DAY } from '@visitor-sign/core/time';
import type { VisitChannel, VisitKind } from '@visitor-sign/core/visits';
import { sql as raw } from 'kysely';
import type { Sql } from '../../../db/tables.ts';

declare module '../../../db/tables.ts' {
  interface Tables {
    /** A trigger raises `version` whenever a visit that began on that day is written. */
    visit_days: { accountId: string; utcDay: number; version: number };
  }
}

/** Latest first. */
export function listDayVersions(sql: Sql, accountId: string) {
  return sql
    .selectFrom('visit_days')
    .select(['utcDay', 'version'])
    .where('accountId', '=', accountId)
    .orderBy('utcDay', 'desc')
    .execute();
}

/** Latest first, and without aliases. */
export function listDay(sql: Sql, accountId: string, utcDay: number) {
  return sql
    .selectFrom('visits')
    .select(['inAt', 'outAt', 'day', 'search', 'hostUserId'])
    .select((eb) => {
      const flag = (when: ReturnType<typeof eb.and>) => eb.case().when(when).then('1').else('').end();
      return raw<string>`${raw.join(
        [
          eb.ref('buildingId'),
          eb.ref('entryPointId'),
          eb.fn.coalesce('expressButtonId', 'visitorTypeId', raw.lit('')),
          eb.ref('kind'),
          eb.ref('channel'),
          eb.ref('status'),
          flag(eb('needsReview', '=', 1)),
          flag(eb('flags', '!=', '[]')),
          flag(eb('signedOutBy', '=', 'auto')),
        ],
        raw` || ' ' || `,
      )}`.as('traits');
    })
    .where('accountId', '=', accountId)
    .where('inAt', '>=', utcDay * DAY)
    .where('inAt', '<', (utcDay + 1) * DAY)
    .where('aliasOf', 'is', null)
    .orderBy('inAt', 'desc')
    .execute();
}

export type DayRow = Awaited<ReturnType<typeof listDay>>[number];

/** What many visits have in common. The database joins it into one text, which is quicker to fetch. */
export function readTraits(joined: string) {
  const [buildingId = '', entryPointId, typeId = '', kind, channel, status, needsReview, flagged, automatic] =
    joined.split(' ');
  return {
    buildingId,
    entryPointId,
    typeId,
    kind: kind as VisitKind,
    channel: channel as VisitChannel,
    status,
    needsReview: needsReview === '1',
    flagged: flagged === '1',
    /** Whether someone saw them leave, so that the length of the stay is known. */
    timed: status === 'signedOut' && automatic !== '1',
  };
}

export type Traits = ReturnType<typeof readTraits>;
