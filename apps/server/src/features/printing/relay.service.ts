import { setTimeout as sleep } from 'node:timers/promises';
import { failure, type Outcome, outcome, type PrintReport, type TakenJob } from '@visitor-sign/core/printing';
import type { Context } from '../../context.ts';
import { conflict, notFound } from '../../http/errors.ts';
import type { KioskCaller } from '../access/index.ts';
import { bytesOfJob, labelOfJob, printerOfJob } from './contents.service.ts';
import { drawPicture } from './drawing.service.ts';
import {
  findJob,
  insertJob,
  type JobRow,
  type JobStatus,
  listJobsOfVisit,
  moveJob,
} from './jobs.repository.ts';
import { announce, newJob, settleJob } from './jobs.service.ts';

const TAKEN_WITHIN_MS = 1500;
const DONE_WITHIN_MS = 30_000;
const LOOK_EVERY_MS = 40;

/** Watches the database and not memory, since the tablet may call another of the server's processes. */
async function afterStatus(ctx: Context, job: JobRow, status: JobStatus, patienceMs: number) {
  for (let waited = 0; waited < patienceMs; waited += LOOK_EVERY_MS) {
    await sleep(LOOK_EVERY_MS, undefined, { signal: ctx.closing });
    const current = await findJob(ctx.db.read, job.accountId, job.id);
    if (current?.status !== status) return current;
  }
  return undefined;
}

/** Has a native tablet at the job's entry point print it. Null if none takes it. */
export async function relayJob(ctx: Context, job: JobRow): Promise<Outcome | null> {
  await ctx.db.write(async (tx) =>
    announce(ctx, tx, await moveJob(tx.sql, job.id, ['sending'], { status: 'offered' })),
  );
  if (!(await afterStatus(ctx, job, 'offered', TAKEN_WITHIN_MS))) {
    const withdrawn = await ctx.db.write(({ sql }) =>
      moveJob(sql, job.id, ['offered'], { status: 'sending' }),
    );
    if (withdrawn) return null;
  }
  return (
    outcome.safeParse(await afterStatus(ctx, job, 'sending', DONE_WITHIN_MS)).data ?? failure('interrupted')
  );
}

async function jobAtDoor(ctx: Context, kiosk: KioskCaller, id: string): Promise<JobRow> {
  const job = await findJob(ctx.db.read, kiosk.accountId, id);
  if (job?.entryPointId !== kiosk.entryPointId) throw notFound('print job');
  return job;
}

/** Of several tablets at one entry point, only the first gets the job. */
export async function takeJob(ctx: Context, kiosk: KioskCaller, id: string): Promise<TakenJob> {
  await jobAtDoor(ctx, kiosk, id);
  const taking = { status: 'sending', kioskId: kiosk.id, updatedAt: ctx.now() } as const;
  const job = await ctx.db.write(({ sql }) => moveJob(sql, id, ['offered', 'manual'], taking));
  if (!job) throw conflict('job_taken', 'This job is no longer on offer');
  const printer = printerOfJob(job);
  if (printer.model === 'dialog') {
    const label = await labelOfJob(ctx, job);
    return { printer, bytes: null, picture: label && (await drawPicture(ctx, label, printer)) };
  }
  const bytes = await bytesOfJob(ctx, job);
  return { printer, bytes: bytes && Buffer.from(bytes).toString('base64'), picture: null };
}

export async function finishJob(
  ctx: Context,
  kiosk: KioskCaller,
  id: string,
  result: Outcome,
): Promise<void> {
  const job = await jobAtDoor(ctx, kiosk, id);
  if (job.kioskId !== kiosk.id) throw conflict('job_taken', 'This kiosk has not taken this job');
  await ctx.db.write((tx) => settleJob(ctx, tx, job, result));
}

/** Notes a label that a tablet sees to itself. Sent again, it changes nothing, and it never undoes a reprint. */
export function recordPrintReport(ctx: Context, kiosk: KioskCaller, report: PrintReport): Promise<void> {
  const { visitId, label: kind, status, fault } = report;
  const door = { ...kiosk, id: kiosk.entryPointId };
  return ctx.db.write(async (tx) => {
    const added = await insertJob(
      tx.sql,
      newJob(ctx, door, { kind, visitId, status, fault, kioskId: kiosk.id }),
    );
    if (status === 'sending') return;
    if (added) return announce(ctx, tx, added);
    const job = (await listJobsOfVisit(tx.sql, kiosk.accountId, visitId)).find((one) => one.kind === kind);
    if (job?.kioskId === kiosk.id && job.printer === null)
      await settleJob(ctx, tx, job, { status, fault }, ['sending', 'failed']);
  });
}
