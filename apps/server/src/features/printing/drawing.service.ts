import type { Label } from '@visitor-sign/core/badges';
import { MODELS } from '@visitor-sign/core/printers';
import type { LabelPicture } from '@visitor-sign/core/printing';
import { type Context, perServer } from '../../context.ts';
import { startThread } from '../../jobs/thread.ts';
import type { Order, Studio } from './drawing.worker.ts';

const studioOf = perServer((ctx) =>
  startThread<Studio>(new URL('./drawing.worker.ts', import.meta.url), ctx.closing),
);

export const isReadyToDraw = (ctx: Context): boolean => studioOf(ctx).isRunning();

export async function drawJob(ctx: Context, label: Label, printer: Order['printer']): Promise<Uint8Array> {
  return (await studioOf(ctx).call('draw', { label, printer, as: 'job' })).bytes;
}

export async function drawPicture(
  ctx: Context,
  label: Label,
  printer: Order['printer'],
): Promise<LabelPicture> {
  const { bytes, width, height } = await studioOf(ctx).call('draw', { label, printer, as: 'greys' });
  const { default: sharp } = await import('sharp');
  const png = await sharp(bytes, { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  return {
    uri: `data:image/png;base64,${png.toString('base64')}`,
    width,
    height,
    dpi: MODELS[printer.model].dpi,
  };
}
