import type { EntryPoint } from '@visitor-sign/core/buildings';
import { FAULTS, NO_PRINTER, type Printer, printerOf } from '@visitor-sign/core/printers';
import { type LabelKind, type LabelPicture, type PrintJob, printerFor } from '@visitor-sign/core/printing';
import { HOUR } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { conflict, invalid, notFound } from '../../http/errors.ts';
import { buildingLimit, requireBuilding, type StaffCaller } from '../access/index.ts';
import { configurationOf, entryPoints } from '../configuration/index.ts';
import { readVisit } from '../visits/index.ts';
import { checkPrinter } from './addresses.service.ts';
import { drawPicture } from './drawing.service.ts';
import {
  insertJob,
  type JobRow,
  listJobsOfVisit,
  listUnprinted,
  replaceJob,
  toJob,
} from './jobs.repository.ts';
import { announce, newJob } from './jobs.service.ts';
import { labelOfVisit } from './labels.service.ts';
import { runJob } from './sending.service.ts';

/** Enough to set printers up, and too few to search a network with. */
const TESTS = { name: 'printing.tests', tries: 20, seconds: 60 };

async function printable(ctx: Context, caller: StaffCaller, visitId: string, kind: LabelKind) {
  const visit = await readVisit(ctx.db.read, caller, visitId);
  if (visit.status === 'held' || visit.status === 'denied' || visit.held)
    throw conflict('wrong_status', 'Nothing is printed for a visitor who has not been admitted');
  if (kind === 'signOutSlip' && visit.status !== 'signedOut')
    throw conflict('wrong_status', 'This visitor has not signed out');
  const config = await configurationOf(ctx, caller);
  const earlier = (await listJobsOfVisit(ctx.db.read, caller.accountId, visit.id)).find(
    (job) => job.kind === kind,
  );
  const door = config.find(entryPoints, earlier?.entryPointId ?? visit.entryPointId);
  if (!door) throw notFound('entry point');
  return { visit, config, door, printer: printerFor(door, kind) ?? NO_PRINTER };
}

async function startAgain(ctx: Context, row: JobRow): Promise<JobRow> {
  return ctx.db.write(async (tx) => {
    const job = await replaceJob(tx.sql, row);
    if (!job) throw conflict('already_printing', 'This is being printed already');
    if (job.status === 'sent') announce(ctx, tx, job);
    return job;
  });
}

export async function printLabel(ctx: Context, caller: StaffCaller, visitId: string, kind: LabelKind) {
  const { visit, door, printer } = await printable(ctx, caller, visitId, kind);
  if (printer.model === 'dialog') throw conflict('no_printer', `${door.name} has no network printer`);
  const job = await runJob(
    ctx,
    await startAgain(ctx, newJob(ctx, door, { kind, visitId: visit.id, printer })),
  );
  if (job.status === 'failed') throw conflict('not_printed', FAULTS[job.fault ?? 'interrupted']);
  return toJob(job);
}

export async function notePrinted(ctx: Context, caller: StaffCaller, visitId: string, kind: LabelKind) {
  const { visit, door } = await printable(ctx, caller, visitId, kind);
  return toJob(await startAgain(ctx, newJob(ctx, door, { kind, visitId: visit.id, status: 'sent' })));
}

export async function pictureOf(
  ctx: Context,
  caller: StaffCaller,
  visitId: string,
  kind: LabelKind,
): Promise<LabelPicture> {
  const { visit, config, door, printer } = await printable(ctx, caller, visitId, kind);
  return drawPicture(ctx, await labelOfVisit(ctx, config, visit, { kind, entryPointId: door.id }), printer);
}

export async function listJobs(ctx: Context, caller: StaffCaller, visitId?: string): Promise<PrintJob[]> {
  const { read } = ctx.db;
  const rows = visitId
    ? await listJobsOfVisit(read, caller.accountId, (await readVisit(read, caller, visitId)).id)
    : await listUnprinted(read, caller.accountId, buildingLimit(caller), ctx.now() - HOUR);
  return rows.map(toJob);
}

export async function entryPointFor(ctx: Context, caller: StaffCaller, id: string): Promise<EntryPoint> {
  const door = (await configurationOf(ctx, caller)).active(entryPoints, id);
  if (!door) throw notFound('entry point');
  requireBuilding(caller, door.buildingId);
  return door;
}

/** Goes the way that a badge would, through a tablet if need be. A printer's fault is an answer, not an error. */
export async function testPrinter(
  ctx: Context,
  door: EntryPoint,
  printer: Printer,
  ping: boolean,
): Promise<PrintJob> {
  if (!printer.host || printer.model === 'dialog')
    throw invalid({ 'printer.host': 'Must be a network printer' });
  checkPrinter(ctx, printer, ['printer.host', 'printer.roll']);
  await ctx.limits.spend(TESTS, door.id);
  const job = newJob(ctx, door, { kind: ping ? 'ping' : 'test', visitId: null, printer });
  await ctx.db.write(({ sql }) => insertJob(sql, job));
  return toJob(await runJob(ctx, job));
}

export async function pingPrinter(ctx: Context, door: EntryPoint, use: 'badge' | 'slip'): Promise<PrintJob> {
  const printer = printerOf(door, use);
  if (!printer?.host) throw conflict('no_printer', `${door.name} has no network printer`);
  return testPrinter(ctx, door, printer, true);
}
