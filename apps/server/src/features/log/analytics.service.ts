import type { Analytics, AnalyticsQuery } from '@visitor-sign/core/analytics';
import { previousPeriod } from '@visitor-sign/core/log';
import { addDays } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { StaffCaller } from '../access/index.ts';
import { configurationOf, expressButtons, visitorTypes } from '../configuration/index.ts';
import { findUsersEver } from '../users/index.ts';
import { indexOf, searchOf } from './log.service.ts';
import type { Group } from './memory/tally.ts';

const sum = (groups: Group[], of: 'visits' | 'timed' | 'stayed') =>
  groups.reduce((total, group) => total + group[of], 0);

function averageStay(groups: Group[]): number | null {
  const timed = sum(groups, 'timed');
  return timed > 0 ? Math.round(sum(groups, 'stayed') / timed) : null;
}

/** Both periods' groups, gathered by a key, busiest first. */
function slices(current: Group[], previous: Group[], keyOf: (group: Group) => string) {
  const [now, before] = [Map.groupBy(current, keyOf), Map.groupBy(previous, keyOf)];
  return [...new Map([...previous, ...current].map((group) => [keyOf(group), group]))]
    .map(([key, sample]) => {
      const groups = now.get(key) ?? [];
      const counts = { visits: sum(groups, 'visits'), previous: sum(before.get(key) ?? [], 'visits') };
      return { key, sample, groups, counts };
    })
    .sort((a, b) => b.counts.visits - a.counts.visits || a.key.localeCompare(b.key));
}

export async function analyse(ctx: Context, caller: StaffCaller, query: AnalyticsQuery): Promise<Analytics> {
  const { from, to, buildingId } = query;
  const config = await configurationOf(ctx, caller);
  const { current, previous } = await indexOf(ctx).call('compare', {
    search: searchOf(config, caller, { buildingId }),
    period: { from, to },
    before: previousPeriod(query),
  });
  const hostIds = current.hosts.map(([id]) => id);
  const users = await findUsersEver(ctx.db.read, caller.accountId, hostIds);
  const hostsBefore = new Map(previous.hosts);
  const nameOf = ({ typeId }: Group) =>
    config.find(expressButtons, typeId)?.label ?? config.find(visitorTypes, typeId)?.name ?? null;

  return {
    from,
    to,
    visits: sum(current.groups, 'visits'),
    previous: sum(previous.groups, 'visits'),
    averageStay: averageStay(current.groups),
    previousAverageStay: averageStay(previous.groups),
    days: current.days.map((visits, n) => ({
      day: addDays(from, n),
      visits,
      previous: previous.days[n] ?? 0,
    })),
    hours: current.hours.map((visits, hour) => ({ hour, visits, previous: previous.hours[hour] ?? 0 })),
    types: slices(current.groups, previous.groups, (group) => `${group.kind} ${nameOf(group)}`).map(
      ({ sample, groups, counts }) => ({
        ...counts,
        name: nameOf(sample),
        kind: sample.kind,
        visitorTypeId: [...new Set([sample, ...groups].map(({ typeId }) => typeId))].sort().join() || null,
        averageStay: averageStay(groups),
      }),
    ),
    hosts: current.hosts.map(([hostUserId, visits]) => ({
      hostUserId,
      name: users.find(({ id }) => id === hostUserId)?.name ?? '',
      visits,
      previous: hostsBefore.get(hostUserId) ?? 0,
    })),
    channels: slices(current.groups, previous.groups, ({ channel }) => channel).map(({ sample, counts }) => ({
      ...counts,
      channel: sample.channel,
    })),
  };
}
