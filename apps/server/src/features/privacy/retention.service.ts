import { setTimeout as sleep } from 'node:timers/promises';
import { retentionCutoff } from '@visitor-sign/core/privacy';
import { DAY, HOUR } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { listAccountIds } from '../access/index.ts';
import { audit, SYSTEM } from '../audit/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { type Erasure, EXPIRE_AT_ONCE } from '../people/index.ts';
import { listNamedBefore } from '../visits/index.ts';
import { doChores, removeFiles } from './chores.service.ts';
import { announce, eraseEverywhere, erasing } from './erasure.service.ts';
import { deleteErasedKeys, renewScrubChores } from './privacy.repository.ts';
import { privacySettings } from './settings.model.ts';
import { listNeeded, subjectOfVisits } from './subjects.service.ts';

/** Between two batches, so that sign-ins have the writer most of the time. */
const PAUSE_MS = 15;
/** Longer than any tablet stays offline with a sign-in in its queue. */
const KEYS_KEPT = 365 * DAY;

/** Gives how many records it changed, and how many visits it had to pass over. */
async function expireBatch(erasure: Erasure, before: number, skip: number) {
  const { ctx, tx, config } = erasure;
  const accountId = config.account.id;
  const due = await listNamedBefore(tx.sql, accountId, before, skip, EXPIRE_AT_ONCE);
  if (due.length === 0) {
    let changed = 0;
    for (const { personalData } of ctx.features)
      changed += (await personalData?.expire?.(erasure, before)) ?? 0;
    return { changed, passed: 0 };
  }
  const subject = subjectOfVisits(accountId, due);
  const needed = new Set((await listNeeded(ctx, tx.sql, subject)).map(({ id }) => id));
  const visits = due.filter(({ id }) => !needed.has(id));
  await eraseEverywhere(erasure, { ...subject, visits });
  return { changed: visits.length, passed: due.length - visits.length };
}

async function applyRetention(ctx: Context, accountId: string): Promise<void> {
  let [total, skip] = [0, 0];
  while (!ctx.closing.aborted) {
    // Read for each batch, so that choosing a longer time stops a run that is under way.
    const config = await configurationOf(ctx, { accountId });
    const { retentionDays } = config.get(privacySettings);
    if (retentionDays === null) break;
    const before = retentionCutoff(retentionDays, ctx.now());
    const { changed, passed } = await ctx.db.write(async (tx) => {
      const batch = await erasing({ ctx, tx, config }, (erasure) => expireBatch(erasure, before, skip));
      if (batch.changed > 0 && total === 0) await renewScrubChores(tx.sql);
      return batch;
    });
    if (changed + passed === 0) break;
    total += changed;
    skip += passed;
    await removeFiles(ctx);
    await sleep(PAUSE_MS);
  }
  if (total === 0) return;
  await ctx.db.write(async (tx) => {
    await renewScrubChores(tx.sql);
    await audit(ctx, tx, { accountId, actor: SYSTEM, action: 'people.retention', count: total });
  });
  announce(ctx, await configurationOf(ctx, { accountId }));
  if (!ctx.closing.aborted) await doChores(ctx);
}

export const retentionJob: Job = {
  name: 'retention',
  everyMs: HOUR,
  async run(ctx) {
    for (const accountId of await listAccountIds(ctx.db.read)) {
      await applyRetention(ctx, accountId);
      await ctx.db.write(({ sql }) => deleteErasedKeys(sql, accountId, ctx.now() - KEYS_KEPT));
    }
    return false;
  },
};
