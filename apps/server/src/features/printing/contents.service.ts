import type { Label } from '@visitor-sign/core/badges';
import { type Printer, PrinterFault, printer as printerSchema } from '@visitor-sign/core/printers';
import type { Context } from '../../context.ts';
import { configurationOf } from '../configuration/index.ts';
import { findVisit } from '../visits/index.ts';
import { drawJob } from './drawing.service.ts';
import type { JobRow } from './jobs.repository.ts';
import { labelOfVisit, sampleLabel } from './labels.service.ts';

export const printerOfJob = (job: JobRow): Printer => printerSchema.parse(JSON.parse(job.printer ?? 'null'));

/** Read when the job's turn comes, since its visitor may have been held or erased meanwhile. Null for a ping. */
export async function labelOfJob(ctx: Context, job: JobRow): Promise<Label | null> {
  const { kind, accountId, entryPointId } = job;
  if (kind === 'ping') return null;
  const config = await configurationOf(ctx, { accountId });
  if (kind === 'test') return sampleLabel(ctx, config, { entryPointId, typeName: 'Test print' });
  const visit = await findVisit(ctx.db.read, accountId, job.visitId ?? '');
  if (!visit || visit.status === 'held' || visit.status === 'denied') throw new PrinterFault('late');
  return labelOfVisit(ctx, config, visit, { kind, entryPointId });
}

export async function bytesOfJob(ctx: Context, job: JobRow): Promise<Uint8Array | null> {
  const label = await labelOfJob(ctx, job);
  return label && drawJob(ctx, label, printerOfJob(job));
}
