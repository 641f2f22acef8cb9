import { failure, labelsDue, printerFor } from '@visitor-sign/core/printing';
import { entryPoints, visitorTypes } from '../configuration/index.ts';
import type { VisitChange, VisitWrite } from '../visits/index.ts';
import { insertJob } from './jobs.repository.ts';
import { announce, newJob } from './jobs.service.ts';
import { runJob } from './sending.service.ts';

/** Stores the labels that a change calls for with it, and prints them once it is committed. */
export async function printWhatIsDue(write: VisitWrite, { before, after }: VisitChange): Promise<void> {
  const { ctx, tx, config } = write;
  const type = after.kind === 'visitor' && config.find(visitorTypes, after.visitorTypeId);
  if (!type) return;
  const { labels, late } = labelsDue(type, before, after, ctx.now());
  // Only someone who came in by a tablet that was cut off is walking about without what they were promised.
  if (late && (before !== null || after.channel === 'desk')) return;

  for (const kind of labels) {
    // Someone who leaves by another gate gets their slip there, if it has a printer.
    const doors = [write.entryPointId, after.entryPointId].flatMap(
      (id) => config.active(entryPoints, id) ?? [],
    );
    const door = doors.find((one) => printerFor(one, kind));
    const printer = door && printerFor(door, kind);
    if (!printer) continue;
    const state = late ? failure('late') : printer.model === 'dialog' ? ({ status: 'manual' } as const) : {};
    const job = await insertJob(tx.sql, newJob(ctx, door, { kind, visitId: after.id, printer, ...state }));
    if (job?.status === 'sending') tx.afterCommit(() => void runJob(ctx, job));
    else announce(ctx, tx, job);
  }
}
