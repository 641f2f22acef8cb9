import { printerOf } from '@visitor-sign/core/printers';
import type { Context } from '../../context.ts';
import { type Configuration, entryPoints } from '../configuration/index.ts';
import { drawJob, isReadyToDraw } from './drawing.service.ts';
import { sampleLabel } from './labels.service.ts';

/** Starting Skia takes longer than a visitor should wait, so a badge is drawn and thrown away beforehand. */
export function warmUp(ctx: Context, config: Configuration, entryPointId: string): void {
  const door = config.active(entryPoints, entryPointId);
  const printer = door && printerOf(door, 'slip');
  if (!printer || printer.model === 'dialog' || isReadyToDraw(ctx)) return;
  sampleLabel(ctx, config, {})
    .then((label) => drawJob(ctx, label, printer))
    // A fault that lasts is reported by the first real job.
    .catch(() => {});
}
