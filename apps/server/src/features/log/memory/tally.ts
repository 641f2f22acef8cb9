import type { Period } from '@visitor-sign/core/log';
import type { VisitChannel, VisitKind } from '@visitor-sign/core/visits';
import { reachOf, type Search } from '../search.model.ts';
import type { AccountIndex, Shard } from './account-index.ts';
import { dayNumber, traitsTest } from './matcher.ts';

const TOP_HOSTS = 10;

/** The visits of one type through one channel. */
export interface Group {
  typeId: string;
  kind: VisitKind;
  channel: VisitChannel;
  visits: number;
  /** The stays whose length is known: how many, and their sum. */
  timed: number;
  stayed: number;
}

export interface Tally {
  days: number[];
  hours: number[];
  groups: Group[];
  /** Busiest first. */
  hosts: [id: string, visits: number][];
}

type Counters = Record<'days' | 'hours' | 'hosts' | 'visits' | 'timed' | 'stayed', Float64Array>;

/** This runs for every visit of a year, which is why its sums are spelt out. */
function count(shard: Shard, firstDay: number, allowed: boolean[], sums: Counters): void {
  const { days, hours, hosts, visits, timed, stayed } = sums;
  const { dayShifts, traits, stays, hours: hourOf, hosts: hostOf } = shard;
  const start = shard.utcDay - firstDay;
  for (let row = 0; row < traits.length; row++) {
    const trait = traits[row] ?? 0;
    const day = start + (dayShifts[row] ?? 0);
    if (!allowed[trait] || day < 0 || day >= days.length) continue;
    const hour = hourOf[row] ?? 0;
    const host = hostOf[row] ?? 0;
    const stay = stays[row] ?? 0;
    days[day] = (days[day] ?? 0) + 1;
    hours[hour] = (hours[hour] ?? 0) + 1;
    hosts[host] = (hosts[host] ?? 0) + 1;
    visits[trait] = (visits[trait] ?? 0) + 1;
    // A delivery that stayed at the door has no stay.
    if (stay <= 0) continue;
    timed[trait] = (timed[trait] ?? 0) + 1;
    stayed[trait] = (stayed[trait] ?? 0) + stay;
  }
}

function groupsOf(index: AccountIndex, sums: Counters): Group[] {
  const groups = new Map<string, Group>();
  for (const [place, { typeId, kind, channel, timed }] of index.traits.values.entries()) {
    if (!sums.visits[place]) continue;
    const key = `${typeId} ${kind} ${channel}`;
    const group = groups.get(key) ?? { typeId, kind, channel, visits: 0, timed: 0, stayed: 0 };
    groups.set(key, group);
    group.visits += sums.visits[place];
    if (!timed) continue;
    group.timed += sums.timed[place] ?? 0;
    group.stayed += sums.stayed[place] ?? 0;
  }
  return [...groups.values()];
}

/** Counts a period's visits in the search's buildings. Of hosts it gives those named, or else the busiest. */
export async function tally(
  index: AccountIndex,
  search: Search,
  period: Period,
  hostIds?: string[],
): Promise<Tally> {
  const shards = await Array.fromAsync(index.shards(search, reachOf(period)));
  const firstDay = dayNumber(period.from);
  const allowed = index.traits.values.map(traitsTest(search));
  const sums: Counters = {
    days: new Float64Array(dayNumber(period.to) - firstDay + 1),
    hours: new Float64Array(24),
    hosts: new Float64Array(index.hosts.values.length),
    visits: new Float64Array(allowed.length),
    timed: new Float64Array(allowed.length),
    stayed: new Float64Array(allowed.length),
  };
  for (const shard of shards) count(shard, firstDay, allowed, sums);
  const hosts = (hostIds ?? index.hosts.values)
    .map((id): [string, number] => [id, sums.hosts[index.hosts.places.get(id) ?? -1] ?? 0])
    .filter(([id, visits]) => id !== '' && visits > 0)
    .sort(([idA, a], [idB, b]) => b - a || (idA < idB ? -1 : 1))
    .slice(0, TOP_HOSTS);
  return { days: [...sums.days], hours: [...sums.hours], groups: groupsOf(index, sums), hosts };
}
