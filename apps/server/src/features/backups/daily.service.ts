import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type BackupState, isBackupDue, isBackupOverdue } from '@visitor-sign/core/diagnostics';
import { HOUR, MINUTE, toIso } from '@visitor-sign/core/time';
import { dailyName, keepLatest, listDaily, removeAbandoned } from '../../backup/folder.ts';
import { backUpInThread } from '../../backup/in-thread.ts';
import { type Context, perServer } from '../../context.ts';
import { addressOf } from '../../db/reader.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { anyEmergencySince, inUseSince } from './backups.repository.ts';
import { lastFailure, noteFailure } from './failure.service.ts';

/** Kiosks catch up first after a start. */
const AFTER_START = 5 * MINUTE;
const RETRY_AFTER = HOUR;
/** An emergency has the machine to itself, but one that nobody ends must not stop backups for good. */
const WAITS_FOR_EMERGENCY = 6 * HOUR;

const stateOf = perServer((ctx) => ({ notBefore: ctx.now() + AFTER_START }));

async function backUpIfDue(ctx: Context, now: number): Promise<void> {
  const { backupFolder, backupsKept } = ctx.settings;
  const [last] = await listDaily(backupFolder, now);
  if (!isBackupDue(last?.at, now, -new Date(now).getTimezoneOffset() * MINUTE)) return;
  if ((await inUseSince(ctx.db.read)) === undefined) return;
  if (await anyEmergencySince(ctx.db.read, now - WAITS_FOR_EMERGENCY)) return;
  await removeAbandoned(backupFolder);
  const file = join(backupFolder, dailyName(now));
  const bytes = await backUpInThread({ ...addressOf(ctx.settings), file, madeAt: now }, ctx.closing);
  await keepLatest(backupFolder, backupsKept, now);
  ctx.log.info({ bytes, ms: ctx.now() - now }, 'Backup made');
}

export const backupJob: Job = {
  name: 'back-up',
  everyMs: MINUTE,
  async run(ctx) {
    const [state, now] = [stateOf(ctx), ctx.now()];
    if (ctx.settings.backupsKept === 0 || now < state.notBefore) return false;
    await backUpIfDue(ctx, now).catch((error: NodeJS.ErrnoException) => {
      if (ctx.closing.aborted) return;
      state.notBefore = now + RETRY_AFTER;
      ctx.log.error({ err: error }, 'Backup failed');
      return noteFailure(ctx, error, now);
    });
    return false;
  },
};

/** Read from the folder itself, so that it holds across restarts and processes. */
export async function backupStateOf(ctx: Context): Promise<BackupState> {
  const { backupFolder, backupsKept: keeps } = ctx.settings;
  const now = ctx.now();
  // A folder that cannot be read shows as the failure of the next backup.
  const daily = await listDaily(backupFolder, now).catch(() => []);
  const [last] = daily;
  const failure = await lastFailure(ctx);
  return {
    keeps,
    stored: daily.length,
    last: last ? { at: toIso(last.at), bytes: (await stat(last.file)).size } : null,
    overdue: keeps > 0 && isBackupOverdue(last?.at ?? (await inUseSince(ctx.db.read)) ?? now, now),
    failure: failure && Date.parse(failure.at) > (last?.at ?? 0) ? failure : null,
  };
}
