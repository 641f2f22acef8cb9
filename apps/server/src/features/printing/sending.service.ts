import { PrinterFault, readAddress } from '@visitor-sign/core/printers';
import { createTurns, failure, type Outcome, STILL_AT_THE_DOOR, sendJob } from '@visitor-sign/core/printing';
import { MINUTE } from '@visitor-sign/core/time';
import { LRUCache } from 'lru-cache';
import { printerPorts, resolvePrinter } from '../../adapters/printer.ts';
import { inTurnWithPeers } from '../../cluster/duty.ts';
import { type Context, perServer } from '../../context.ts';
import { isAllowed } from './addresses.service.ts';
import { bytesOfJob, printerOfJob } from './contents.service.ts';
import { findJob, type JobRow } from './jobs.repository.ts';
import { settleJob } from './jobs.service.ts';
import { relayJob } from './relay.service.ts';

/** Time for a coach party's badges, and no more, so that a printer that comes back prints no stale ones. */
const LONGEST_WAIT = 2 * STILL_AT_THE_DOOR;

const stateOf = perServer(() => ({
  inTurn: createTurns(),
  /** Printers that only a tablet could reach, whose jobs are spared the server's own attempt. */
  relayed: new LRUCache<string, true>({ max: 1000, ttl: 30 * MINUTE }),
}));

const keyOf = (job: JobRow, within: 'accountId' | 'entryPointId') =>
  JSON.stringify([job[within], readAddress(printerOfJob(job).host ?? '')]);

async function deliver(ctx: Context, job: JobRow): Promise<Outcome> {
  if (ctx.now() - job.updatedAt > LONGEST_WAIT) return failure('late');
  const { host, model } = printerOfJob(job);
  const named = readAddress(host ?? '');
  const address = named && (await resolvePrinter(named));
  if (!named || !isAllowed(ctx, address ?? named)) return failure('forbidden');

  const { relayed } = stateOf(ctx);
  const route = keyOf(job, 'entryPointId');
  async function byTablet() {
    const outcome = await relayJob(ctx, job);
    relayed.set(route, outcome && outcome.fault !== 'unreachable' ? true : undefined);
    return outcome;
  }
  const tabletFirst = relayed.has(route);
  const outcome =
    (tabletFirst ? await byTablet() : null) ??
    (address
      ? await sendJob(printerPorts(address), model, await bytesOfJob(ctx, job))
      : failure('unreachable'));
  return (outcome.fault === 'unreachable' && !tabletFirst ? await byTablet() : null) ?? outcome;
}

/** Sends a stored job when its printer's turn comes, and gives it as it ended. It never rejects. */
export function runJob(ctx: Context, job: JobRow): Promise<JobRow> {
  function interrupted(error: unknown): Outcome {
    if (error instanceof PrinterFault) return failure(error.fault);
    if (!ctx.closing.aborted) ctx.log.error({ err: error }, 'Printing failed');
    return failure('interrupted');
  }
  const printer = keyOf(job, 'accountId');
  return stateOf(ctx)
    .inTurn(printer, () =>
      inTurnWithPeers(ctx, `printer ${printer}`, () => deliver(ctx, job)).catch(interrupted),
    )
    .then(async (outcome) => {
      // A tablet that took the job has settled it already.
      const settled = await ctx.db.write((tx) => settleJob(ctx, tx, job, outcome));
      return settled ?? (await findJob(ctx.db.read, job.accountId, job.id)) ?? { ...job, ...outcome };
    })
    .catch((error) => ({ ...job, ...interrupted(error) }));
}
