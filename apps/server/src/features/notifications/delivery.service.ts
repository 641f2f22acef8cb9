import { MINUTE } from '@visitor-sign/core/time';
import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { type Configuration, configurationOf } from '../configuration/index.ts';
import { attempt, recordProgress } from './attempts.service.ts';
import { channelOf } from './channel.model.ts';
import { Lane } from './lane.model.ts';
import type { NotificationRow } from './notifications.repository.ts';
import { type LaneId, leaseMessages, listDueLanes, listHead, releaseLeases } from './queue.repository.ts';

/** Longer than an attempt takes when every step of it times out. */
const LEASE = 2 * MINUTE;

export type Wake = LaneId & { recipient?: string };

const stateOf = perServer(() => ({ lanes: new Map<string, Lane>(), started: false }));

function inBackground(ctx: Context, work: Promise<void>): void {
  ctx.messenger.stayOpenFor(work.catch((error) => ctx.log.error({ err: error }, 'Delivery failed')));
}

async function send(ctx: Context, config: Configuration, lane: Lane, row: NotificationRow): Promise<void> {
  lane.unrecorded.add(row.id);
  const finish = lane.begin(row.recipient);
  const { progress, pauseMs } = await attempt(ctx, config, row).finally(finish);
  if (pauseMs) lane.pausedUntil = ctx.now() + pauseMs;
  // Not after the outcome is stored, so that the next lease need not wait for that commit.
  wakeLane(ctx, row);
  await recordProgress(ctx, row, progress).finally(() => lane.unrecorded.delete(row.id));
}

async function startNext(ctx: Context, id: LaneId, lane: Lane): Promise<void> {
  const now = ctx.now();
  if (lane.isFull || lane.pausedUntil > now || ctx.messenger.closing.aborted) return;
  const head = await listHead(ctx.db.read, { ...id, now, slow: lane.slowRecipients() });
  if (!head[0]) return;
  const config = await configurationOf(ctx, head[0]);
  const ids = lane.pick(head, channelOf(ctx, id.channel).capacity(ctx, config)).map((row) => row.id);
  if (ids.length === 0) return;
  const leased = await ctx.db.write(({ sql }) => leaseMessages(sql, { ids, now, leasedUntil: now + LEASE }));
  leased.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  for (const row of leased) inBackground(ctx, send(ctx, config, lane, row));
}

/**
 * Starts as many of a lane's due messages as it has room for. No lane ever waits for another. A wake for a
 * recipient who has no room does nothing, since the end of one of their messages brings the next.
 */
export function wakeLane(ctx: Context, { channel, lane: laneId, recipient }: Wake): void {
  const { lanes, started } = stateOf(ctx);
  if (!started) return;
  const key = `${channel} ${laneId}`;
  const lane = lanes.get(key) ?? new Lane();
  lanes.set(key, lane);
  if (recipient !== undefined && !lane.hasRoomFor(recipient)) return;
  const run = lane.takeTurn(() => startNext(ctx, { channel, lane: laneId }, lane));
  if (run) inBackground(ctx, run);
}

/** Finds what no commit of this process has woken: retries, planned messages and other processes' leftovers. */
export const deliveryJob: Job = {
  name: 'deliver',
  everyMs: 1000,
  async run(ctx) {
    const state = stateOf(ctx);
    // On SQLite this is the only process, so a lease found at start-up was left by one that died.
    if (!state.started && ctx.db.engine === 'sqlite') await ctx.db.write(({ sql }) => releaseLeases(sql));
    state.started = true;
    for (const id of await listDueLanes(ctx.db.read, { now: ctx.now() })) wakeLane(ctx, id);
    return false;
  },
};
