import { Worker } from 'node:worker_threads';
import type { Label } from '@visitor-sign/core/badges';
import { MODELS } from '@visitor-sign/core/printers';
import type { LabelPicture } from '@visitor-sign/core/printing';
import { type Context, perServer } from '../../context.ts';
import type { Delivery, Drawn, Order } from './drawing.worker.ts';

/** The drawing thread, which starts on first use, and again if it dies. */
const studioOf = perServer((ctx) => {
  const waiting = new Map<number, PromiseWithResolvers<Drawn>>();
  let worker: Worker | undefined;
  let nextId = 0;

  function start(): Worker {
    // A small young heap keeps the thread's garbage from piling up between collections.
    const resourceLimits = { maxYoungGenerationSizeMb: 8 };
    const started = new Worker(new URL('./drawing.worker.ts', import.meta.url), { resourceLimits });
    started.on('message', (delivery: Delivery) => {
      const order = waiting.get(delivery.id);
      waiting.delete(delivery.id);
      if ('drawn' in delivery) order?.resolve(delivery.drawn);
      else order?.reject(delivery.error);
    });
    started.on('error', (error) => ctx.log.error({ err: error }, 'The drawing thread failed'));
    started.on('exit', () => {
      worker = undefined;
      for (const order of waiting.values()) order.reject(new Error('The drawing thread ended'));
      waiting.clear();
    });
    return started;
  }
  ctx.closing.addEventListener('abort', () => void worker?.terminate());

  return {
    isRunning: () => worker !== undefined,
    async draw(order: Omit<Order, 'id'>): Promise<Drawn> {
      ctx.closing.throwIfAborted();
      const [id, answer] = [nextId++, Promise.withResolvers<Drawn>()];
      waiting.set(id, answer);
      worker ??= start();
      worker.postMessage({ id, ...order } satisfies Order);
      return answer.promise;
    },
  };
});

export const isReadyToDraw = (ctx: Context): boolean => studioOf(ctx).isRunning();

export async function drawJob(ctx: Context, label: Label, printer: Order['printer']): Promise<Uint8Array> {
  return (await studioOf(ctx).draw({ label, printer, as: 'job' })).bytes;
}

export async function drawPicture(
  ctx: Context,
  label: Label,
  printer: Order['printer'],
): Promise<LabelPicture> {
  const { bytes, width, height } = await studioOf(ctx).draw({ label, printer, as: 'greys' });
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
