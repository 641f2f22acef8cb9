import { glob, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { type Context, perServer } from '../../context.ts';
import type { Scrubber } from '../../db/database.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { listPauses } from '../visits/index.ts';
import { anySignInSince, type Chore, deleteChores, listChores } from './privacy.repository.ts';

const FILES_AT_ONCE = 200;
/** Up to this size a rebuild is over too soon for anyone to notice. */
const SMALL_BYTES = 16 * 1024 * 1024;
const QUIET_FOR = 15 * MINUTE;
const LARGE_REBUILD_EVERY = 20 * HOUR;

const stateOf = perServer(() => ({ rebuiltAt: 0, turn: Promise.resolve() }));

const tickOff = (ctx: Context, chores: Chore[]) => ctx.db.write(({ sql }) => deleteChores(sql, chores));

export async function removeFiles(ctx: Context): Promise<void> {
  const cwd = ctx.settings.dataFolder;
  for (;;) {
    const chores = await listChores(ctx.db.read, 'file', FILES_AT_ONCE);
    if (chores.length === 0) return;
    for (const path of chores.flatMap((chore) => chore.path ?? []))
      for await (const file of path.includes('*') ? glob(path, { cwd }) : [path])
        await rm(join(cwd, file), { force: true });
    await tickOff(ctx, chores);
  }
}

/** Writes wait for a rebuild, so a large one is kept for when no door is in use. Only an emergency makes a pause. */
async function mayRebuild(ctx: Context, scrubber: Scrubber): Promise<boolean> {
  if ((await listPauses(ctx, ctx.db.read)).length > 0) return false;
  if (scrubber.bytes() <= SMALL_BYTES) return true;
  const rested = ctx.now() - stateOf(ctx).rebuiltAt >= LARGE_REBUILD_EVERY;
  return rested && !(await anySignInSince(ctx.db.read, ctx.now() - QUIET_FOR));
}

async function scrub(ctx: Context, mayWait: boolean): Promise<void> {
  const { scrubber, read } = ctx.db;
  const [log, rebuild] = [await listChores(read, 'log'), await listChores(read, 'rebuild')];
  if (log.length + rebuild.length === 0) return;
  if (!scrubber) return tickOff(ctx, [...log, ...rebuild]);
  const rebuilds =
    rebuild.length > 0 && (mayWait || scrubber.bytes() <= SMALL_BYTES) && (await mayRebuild(ctx, scrubber));
  if (rebuilds) {
    // Noted first, so that one which fails for want of disk space is not tried again every minute.
    stateOf(ctx).rebuiltAt = ctx.now();
    await scrubber.rebuild();
  }
  if ((rebuilds || log.length > 0) && (await scrubber.emptyLog()))
    await tickOff(ctx, rebuilds ? [...log, ...rebuild] : log);
}

/** Does what can be done now, and leaves the rest for the job. It never fails, since the erasure itself stands. */
export function doChores(ctx: Context, { mayWait = false } = {}): Promise<void> {
  const state = stateOf(ctx);
  state.turn = state.turn
    .then(() => removeFiles(ctx))
    .then(() => scrub(ctx, mayWait))
    .catch((error) => ctx.log.error({ err: error }, 'Erased data is not yet cleared from the disk'));
  return state.turn;
}

export const choresJob: Job = {
  name: 'clear-erased',
  everyMs: MINUTE,
  run: (ctx) => doChores(ctx, { mayWait: true }).then(() => false),
};
