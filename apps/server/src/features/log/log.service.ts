import type { Page } from '@visitor-sign/core/common';
import type { VisitCount, VisitFilter, VisitQuery } from '@visitor-sign/core/log';
import { hasRole } from '@visitor-sign/core/users';
import type { Visit } from '@visitor-sign/core/visits';
import { type Context, perServer } from '../../context.ts';
import { fetchPage, readCursor } from '../../db/paging.ts';
import { addressOf } from '../../db/reader.ts';
import { startThread } from '../../jobs/thread.ts';
import { buildingLimit, requireBuilding, type StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { asSeenByHost, toVisit, visitFromRow } from '../visits/index.ts';
import { arrivalBefore, countMatching, matching } from './log.repository.ts';
import type { IndexApi } from './memory/index.worker.ts';
import { isAboutOpenVisits, reachOf, type Search } from './search.model.ts';

/** The request thread looks through this many visits itself, in about a millisecond. */
export const NEARBY = 1500;

/** The thread that holds the index. A small site needs it for analytics alone. */
export const indexOf = perServer((ctx) =>
  startThread<IndexApi>(new URL('./memory/index.worker.ts', import.meta.url), ctx.closing, {
    workerData: addressOf(ctx.settings),
    heapMb: 256,
  }),
);

export const zonesOf = (config: Configuration): Search['zones'] =>
  Object.fromEntries(config.ever(buildings).map(({ id, timezone }) => [id, timezone]));

export function searchOf(config: Configuration, caller: StaffCaller, filter: VisitFilter): Search {
  const { accountId } = caller;
  const zones = zonesOf(config);
  if (!hasRole(caller, 'reception')) {
    // A host is not told what reception has flagged.
    const open = { ...filter, needsReview: undefined, flagged: undefined };
    return { accountId, zones, buildingIds: [], ownUserId: caller.id, filter: open };
  }
  if (filter.buildingId) requireBuilding(caller, filter.buildingId);
  return { accountId, zones, buildingIds: buildingLimit(caller), filter };
}

export async function listVisits(ctx: Context, caller: StaffCaller, query: VisitQuery): Promise<Page<Visit>> {
  const { read } = ctx.db;
  const config = await configurationOf(ctx, caller);
  const search = searchOf(config, caller, query);
  const shown = (visit: Visit) => (search.ownUserId ? asSeenByHost(visit) : visit);
  const page = (found: ReturnType<typeof matching>) =>
    fetchPage(found.selectAll(), { by: { inAt: 'number', id: 'string' }, direction: 'desc' }, query, (row) =>
      shown(toVisit(config, visitFromRow(row))),
    );

  const reach = reachOf(query);
  if (query.cursor)
    reach.latest = Math.min(reach.latest, Number(readCursor(query.cursor, ['number', 'string'])[0]));
  // The database has an index for each of these, and who is inside must never wait for a thread.
  if (search.ownUserId || isAboutOpenVisits(query) || query.needsReview)
    return page(matching(read, search, reach));

  const edge = await arrivalBefore(read, caller.accountId, reach, NEARBY);
  const nearby = await page(matching(read, search, { ...reach, earliest: edge ?? reach.earliest }));
  if (edge === undefined || nearby.next) return nearby;

  // The cursor's own time takes one place, and one more tells whether a page follows.
  const times = await indexOf(ctx).call('arrivals', { search, latest: reach.latest, limit: query.limit + 2 });
  if (times.length === 0) return { items: [], next: null };
  return page(matching(read, search, reach).where('inAt', 'in', times));
}

export async function countVisits(
  ctx: Context,
  caller: StaffCaller,
  filter: VisitFilter,
): Promise<VisitCount> {
  const search = searchOf(await configurationOf(ctx, caller), caller, filter);
  const few = (await arrivalBefore(ctx.db.read, caller.accountId, reachOf(filter), NEARBY)) === undefined;
  return {
    count: await (few ? countMatching(ctx.db.read, search, NEARBY) : indexOf(ctx).call('count', search)),
  };
}
