import { nameWords } from '@visitor-sign/core/names';
import { DAY } from '@visitor-sign/core/time';
import type { Search } from '../search.model.ts';
import { type AccountIndex, type Shard, STILL_INSIDE } from './account-index.ts';
import type { Traits } from './days.repository.ts';

export const dayNumber = (day: string): number => Date.parse(day) / DAY;

export function traitsTest({ buildingIds, filter }: Search): (traits: Traits) => boolean {
  const typeIds = filter.visitorTypeId?.split(',');
  const statuses = filter.status === 'onSite' ? ['signedIn', 'held'] : filter.status && [filter.status];
  const exact = (['buildingId', 'entryPointId', 'channel', 'kind', 'needsReview', 'flagged'] as const).filter(
    (name) => filter[name] !== undefined,
  );
  return (traits) =>
    (buildingIds.length === 0 || buildingIds.includes(traits.buildingId)) &&
    (typeIds?.includes(traits.typeId) ?? true) &&
    (statuses?.includes(traits.status ?? '') ?? true) &&
    exact.every((name) => traits[name] === filter[name]);
}

/** Keeps the rows whose name or company is marked, and answers how many they are. */
function keepMarked({ names, companies }: Shard, marks: Uint8Array, rows: Int32Array, count: number): number {
  let kept = 0;
  for (let index = 0; index < count; index++) {
    const row = rows[index] ?? 0;
    if (marks[names[row] ?? 0] || marks[companies[row] ?? 0]) rows[kept++] = row;
  }
  return kept;
}

/** Gives the rows of a shard that a search matches, in order. They hold until its next call. */
export function matcherOf(index: AccountIndex, search: Search): (shard: Shard) => Int32Array {
  const { from, to, hour, hostUserId, q } = search.filter;
  const [firstDay, lastDay] = [from ? dayNumber(from) : -Infinity, to ? dayNumber(to) : Infinity];
  const at = search.filter.at === undefined ? undefined : Date.parse(search.filter.at);
  const finders = [...new Set(nameWords(q ?? ''))].map((word) => index.lexicon.finder(word));
  const test = traitsTest(search);
  const allowed: boolean[] = [];
  let rows = new Int32Array(0);

  return (shard) => {
    const { utcDay, arrivals, stays, dayShifts, hours, traits, hosts } = shard;
    if (q && finders.length === 0) return rows.subarray(0, 0);
    if (rows.length < arrivals.length) rows = new Int32Array(arrivals.length);
    for (const one of index.traits.values.slice(allowed.length)) allowed.push(test(one));
    const host = hostUserId === undefined ? undefined : (index.hosts.places.get(hostUserId) ?? -1);
    const atAnEdge = utcDay <= firstDay || utcDay >= lastDay;

    let count = 0;
    for (let row = 0; row < arrivals.length; row++) {
      if (host !== undefined && hosts[row] !== host) continue;
      if (hour !== undefined && hours[row] !== hour) continue;
      if (atAnEdge) {
        const day = utcDay + (dayShifts[row] ?? 0);
        if (day < firstDay || day > lastDay) continue;
      }
      if (at !== undefined) {
        const passed = at - utcDay * DAY - (arrivals[row] ?? 0);
        const stay = stays[row] ?? 0;
        if (passed < 0 || (stay !== STILL_INSIDE && stay <= passed)) continue;
      }
      if (allowed[traits[row] ?? 0]) rows[count++] = row;
    }
    for (const find of finders) count = keepMarked(shard, find(), rows, count);
    return rows.subarray(0, count);
  };
}
