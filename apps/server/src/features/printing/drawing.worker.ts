import { createRenderer, type Label } from '@visitor-sign/core/badges';
import { type Printer, paperOf } from '@visitor-sign/core/printers';
import { encodeJob } from '@visitor-sign/core/printing';
import { canvasKitEngine } from '../../adapters/canvaskit.ts';
import { serve } from '../../jobs/thread.ts';

export interface Order {
  label: Label;
  printer: Pick<Printer, 'model' | 'roll'>;
  /** The printer's bytes, or one grey byte for each dot. */
  as: 'job' | 'greys';
}

export interface Drawn {
  width: number;
  height: number;
  bytes: Uint8Array;
}

const render = createRenderer(await canvasKitEngine());

async function draw({ label, printer, as }: Order): Promise<Drawn> {
  const bitmap = await render(label, paperOf(printer));
  const bytes = as === 'job' ? encodeJob(bitmap, printer) : bitmap.dots.map((dot) => (dot ? 0 : 255));
  return { width: bitmap.width, height: bitmap.height, bytes };
}

export type Studio = { draw: typeof draw };
serve<Studio>({ draw });
