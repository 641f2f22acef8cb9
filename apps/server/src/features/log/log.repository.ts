import { DAY, HOUR, MINUTE, offsetTable, zoneOffsets } from '@visitor-sign/core/time';
import { sql as raw } from 'kysely';
import { matchesSearch } from '../../db/name-search.ts';
import { bit, type Sql } from '../../db/tables.ts';
import { isAboutOpenVisits, reachOf, type Search } from './search.model.ts';

/** The hour of arrival on the building's clock. The databases share no function for time zones. */
function hourOfArrival({ zones, filter }: Search) {
  const { earliest, latest } = reachOf(filter);
  const byZone = Map.groupBy(Object.keys(zones), (id) => zones[id] ?? 'UTC');
  const cases = [...byZone].map(([zone, ids]) => {
    const changes = offsetTable(zoneOffsets(zone), earliest, Math.max(earliest, latest))
      .reverse()
      .map(({ from, minutes }) => raw`when "inAt" >= ${raw.lit(from)} then ${raw.lit(minutes * MINUTE)}`);
    return raw`when "buildingId" in (${raw.join(ids)}) then case ${raw.join(changes, raw` `)} end`;
  });
  const offset = cases.length > 0 ? raw`case ${raw.join(cases, raw` `)} end` : raw`0`;
  return raw<number>`("inAt" + ${offset}) % ${raw.lit(DAY)} / ${raw.lit(HOUR)}`;
}

function ownVisitIds(sql: Sql, userId: string) {
  const ids = sql.selectFrom('visits').select('id');
  return ids.where('hostUserId', '=', userId).unionAll(ids.where('subjectId', '=', userId));
}

/**
 * The visits that a search matches, with no columns chosen yet. `within` narrows the times of arrival.
 * `matcher.ts` says the same of the index, and a test holds the two together.
 */
export function matching(sql: Sql, search: Search, within = reachOf(search.filter)) {
  const { accountId, buildingIds, ownUserId, filter } = search;
  const { status, needsReview, flagged, q, from, to, at, hour, visitorTypeId } = filter;
  let found = sql.selectFrom('visits').where('aliasOf', 'is', null);
  if (ownUserId && !isAboutOpenVisits(filter)) {
    // Casting hides a column from the planner, which would otherwise walk the whole account to save a sort.
    found = found.where(raw`cast("accountId" as text)`, '=', accountId);
    found = found.where('id', 'in', ownVisitIds(sql, ownUserId));
  } else {
    found = found.where('accountId', '=', accountId);
    if (ownUserId) found = found.where((eb) => eb.or({ hostUserId: ownUserId, subjectId: ownUserId }));
  }
  found = found.where('inAt', '>=', within.earliest).where('inAt', '<=', within.latest);
  if (buildingIds.length > 0) found = found.where('buildingId', 'in', buildingIds);
  for (const column of ['buildingId', 'entryPointId', 'hostUserId', 'channel', 'kind'] as const) {
    const value = filter[column];
    if (value) found = found.where(column, '=', value);
  }
  if (visitorTypeId)
    found = found.where(
      (eb) => eb.fn.coalesce('expressButtonId', 'visitorTypeId'),
      'in',
      visitorTypeId.split(','),
    );
  if (isAboutOpenVisits(filter)) found = found.where('outAt', 'is', null);
  if (status && status !== 'onSite') found = found.where('status', '=', status);
  // A literal, so that the partial index applies.
  if (needsReview !== undefined) found = found.where('needsReview', '=', raw.lit(bit(needsReview)));
  if (flagged !== undefined) found = found.where('flags', flagged ? '!=' : '=', '[]');
  if (q) found = found.where(matchesSearch(q));
  if (from) found = found.where('day', '>=', from);
  if (to) found = found.where('day', '<=', to);
  if (at) found = found.where(raw<boolean>`coalesce("outAt" > ${Date.parse(at)}, true)`);
  if (hour !== undefined) found = found.where(hourOfArrival(search), '=', hour);
  return found;
}

/** When the visit arrived that lies this many places before the latest, whatever the filter. */
export async function arrivalBefore(
  sql: Sql,
  accountId: string,
  { earliest, latest }: { earliest: number; latest: number },
  places: number,
): Promise<number | undefined> {
  const row = await sql
    .selectFrom('visits')
    .select('inAt')
    .where('accountId', '=', accountId)
    .where('inAt', '>=', earliest)
    .where('inAt', '<=', latest)
    .orderBy('inAt', 'desc')
    .limit(1)
    .offset(places)
    .executeTakeFirst();
  return row?.inAt;
}

/** Stops counting at `most`. */
export async function countMatching(sql: Sql, search: Search, most: number): Promise<number> {
  const { count } = await sql
    .selectFrom(matching(sql, search).select('inAt').limit(most).as('found'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
