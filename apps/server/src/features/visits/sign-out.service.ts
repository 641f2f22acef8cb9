import type { SignOutSource } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { configurationOf } from '../configuration/index.ts';
import { insertEvent } from './events.repository.ts';
import { listPauses, saveVisits, type VisitWrite } from './stays.service.ts';
import type { StoredVisit } from './visits.model.ts';
import { findVisit, listOverdue } from './visits.repository.ts';

export interface SignOut {
  /** Sending the same id again changes nothing. */
  id: string;
  visitId: string;
  buildingId: string;
  at: number;
  source: SignOutSource;
  byName: string | null;
}

/** Gives the visit, if it is known yet, and any other that the sign-out changed. */
export async function recordSignOut(write: VisitWrite, signOut: SignOut): Promise<StoredVisit[]> {
  const { sql } = write.tx;
  const accountId = write.config.account.id;
  const named = await findVisit(sql, accountId, signOut.visitId);
  if (named && named.buildingId !== signOut.buildingId) throw notFound('visit in this building');
  if (named?.status === 'denied') return [named];

  const at = Math.max(signOut.at, named?.inAt ?? 0);
  const added = await insertEvent(sql, {
    ...signOut,
    at,
    accountId,
    kind: 'signedOut',
    subjectId: named?.subjectId ?? null,
  });
  if (!named) return [];
  if (!added) return [named];
  const { visit, changed } = await saveVisits(write, [{ before: named, after: named }], { since: at });
  return [visit, ...changed.filter(({ id }) => id !== visit.id)];
}

const BATCH = 200;

async function closeOverdue(ctx: Context): Promise<boolean> {
  const paused = (await listPauses(ctx, ctx.db.read)).map(({ buildingId }) => buildingId);
  const overdue = await listOverdue(ctx.db.read, ctx.now(), BATCH, paused);
  await Promise.all(
    overdue.map(async ({ accountId, id }) => {
      const config = await configurationOf(ctx, { accountId });
      await ctx.db.write(async (tx) => {
        const visit = await findVisit(tx.sql, accountId, id);
        if (visit)
          await saveVisits({ ctx, tx, config }, [{ before: visit, after: visit }], { since: visit.inAt });
      });
    }),
  );
  return overdue.length === BATCH;
}

/** A visit closes at the time that it was due, however much later this runs. */
export const autoSignOut: Job = { name: 'auto-sign-out', everyMs: 10_000, run: closeOverdue };
