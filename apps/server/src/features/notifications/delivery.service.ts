import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@visitor-sign/core/time';
import { hasDuty } from '../../cluster/duty.ts';
import { topic } from '../../cluster/topic.ts';
import { type Context, perServer } from '../../context.ts';
import { isOutage } from '../../db/outages.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { type Configuration, configurationOf } from '../configuration/index.ts';
import { attempt, recordProgress } from './attempts.service.ts';
import { channelOf } from './channel.model.ts';
import { Lane } from './lane.model.ts';
import type { NotificationRow } from './notifications.repository.ts';
import { RUSH_QUIET_MS } from './priority.model.ts';
import {
  type LaneId,
  leaseMessages,
  listDueLanes,
  listHead,
  type Progress,
  releaseLeases,
} from './queue.repository.ts';

/** Longer than an attempt takes when every step of it times out. */
const LEASE = 2 * MINUTE;
const RECORD_AGAIN_MS = 500;

export type Wake = LaneId & { recipient?: string };

const stateOf = perServer(() => ({ lanes: new Map<string, Lane>(), started: false }));

const keyOf = ({ channel, lane }: LaneId) => `${channel} ${lane}`;

function inBackground(ctx: Context, work: Promise<void>): void {
  ctx.messenger.stayOpenFor(work.catch((error) => ctx.log.error({ err: error }, 'Delivery failed')));
}

/** An outcome that was given up on would have its message sent again, so it is kept through an outage. */
async function record(ctx: Context, row: NotificationRow, progress: Progress): Promise<void> {
  for (;;) {
    try {
      return await recordProgress(ctx, row, progress);
    } catch (error) {
      if (!isOutage(error) || ctx.messenger.closing.aborted) throw error;
      await sleep(RECORD_AGAIN_MS);
    }
  }
}

async function send(ctx: Context, config: Configuration, lane: Lane, row: NotificationRow): Promise<void> {
  lane.unrecorded.add(row.id);
  const finish = lane.begin(row.recipient);
  const { progress, pauseMs } = await attempt(ctx, config, row).finally(finish);
  if (pauseMs) lane.pausedUntil = ctx.now() + pauseMs;
  // Not after the outcome is stored, so that the next lease need not wait for that commit.
  wakeLane(ctx, row);
  await record(ctx, row, progress).finally(() => lane.unrecorded.delete(row.id));
}

/** One process serves a lane, so its order, its connections and its pauses are kept. The first to need it has it. */
async function serves(ctx: Context, id: LaneId, lane: Lane): Promise<boolean> {
  const isOwn = await hasDuty(ctx, `lane ${keyOf(id)}`);
  if (!isOwn) laneTopic.tell(ctx, id);
  else if (!lane.isTidy) await ctx.db.write(({ sql }) => releaseLeases(sql, id));
  lane.isServed = isOwn;
  lane.isTidy = isOwn;
  return isOwn;
}

async function startNext(ctx: Context, id: LaneId, lane: Lane): Promise<void> {
  if (lane.isFull || lane.pausedUntil > ctx.now() || ctx.messenger.closing.aborted) return;
  if (!(await serves(ctx, id, lane))) return;
  const now = ctx.now();
  const head = await listHead(ctx.db.read, { ...id, now, slow: lane.slowRecipients() });
  if (!head[0]) return;
  if (lane.rush.holdsBack(head[0].priority, performance.now())) {
    clearTimeout(lane.lookAgain);
    lane.lookAgain = setTimeout(() => wakeLane(ctx, id), RUSH_QUIET_MS).unref();
    return;
  }
  const config = await configurationOf(ctx, head[0]);
  const ids = lane.pick(head, channelOf(ctx, id.channel).capacity(ctx, config)).map((row) => row.id);
  if (ids.length === 0) return;
  lane.rush.noteStarted(performance.now());
  // A commit whose answer is lost may still have been made.
  lane.isTidy = false;
  const leased = await ctx.db.write(({ sql }) => leaseMessages(sql, { ids, now, leasedUntil: now + LEASE }));
  lane.isTidy = true;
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
  const id = { channel, lane: laneId };
  const key = keyOf(id);
  const lane = lanes.get(key) ?? new Lane();
  lanes.set(key, lane);
  if (recipient !== undefined && !lane.hasRoomFor(recipient)) return;
  const run = lane.takeTurn(() => startNext(ctx, id, lane));
  if (run) inBackground(ctx, run);
}

/** Wakes the lane of a message that has just been committed. */
export function noteQueued(ctx: Context, wake: Wake): void {
  stateOf(ctx).lanes.get(keyOf(wake))?.rush.noteQueued(performance.now());
  wakeLane(ctx, wake);
}

/** Only the lane's server acts on it, and nobody passes it on. */
export const laneTopic = topic<LaneId>('lane', (ctx, id) => {
  if (stateOf(ctx).lanes.get(keyOf(id))?.isServed) wakeLane(ctx, id);
});

/** Finds what no commit of this process has woken: retries, planned messages and other processes' leftovers. */
export const deliveryJob: Job = {
  name: 'deliver',
  everyMs: 1000,
  everywhere: true,
  async run(ctx) {
    stateOf(ctx).started = true;
    for (const id of await listDueLanes(ctx.db.read, { now: ctx.now() })) wakeLane(ctx, id);
    return false;
  },
};
