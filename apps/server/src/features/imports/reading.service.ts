import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { IMPORT_LIMITS } from '@visitor-sign/core/imports';
import type { FastifyRequest } from 'fastify';
import { type Context, perServer } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { readUpload } from '../../http/uploads.ts';
import type { FileContent, Task } from './reader/read-file.ts';

const FILES_A_USER = { name: 'imports.files-a-user', tries: 60, seconds: 600 };
const MAX_READ_MS = 60_000;
const MAX_HEAP_MB = 512;
const TOO_MUCH = new Set(['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR']);

const unreadable = (message: string) => new HttpError(400, 'unreadable_file', message);

/** Files are read one after another, so that together they take no more than one core and one heap. */
const queueOf = perServer(() => ({ last: Promise.resolve<unknown>(undefined) }));

async function readInWorker<T extends Task>(
  ctx: Context,
  bytes: Buffer,
  task: T,
): Promise<FileContent<T['list']>> {
  const worker = new Worker(new URL('./reader/worker.ts', import.meta.url), {
    workerData: { bytes, task },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const signal = AbortSignal.any([ctx.closing, AbortSignal.timeout(MAX_READ_MS)]);
    const [{ content, refusal }] = await once(worker, 'message', { signal });
    if (refusal) throw unreadable(refusal);
    return content;
  } catch (error) {
    if (!ctx.closing.aborted && error instanceof Error && 'code' in error && TOO_MUCH.has(String(error.code)))
      throw unreadable(
        'The file is too much to read at once. Remove unused sheets and columns, or split it.',
      );
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** Reads the request's file on a thread of its own, which also keeps the parsers out of the server's memory. */
export async function readUploaded<T extends Task>(
  { ctx, caller, request }: { ctx: Context; caller: { id: string }; request: FastifyRequest },
  task: T,
): Promise<FileContent<T['list']>> {
  await ctx.limits.spend(FILES_A_USER, caller.id);
  const bytes = await buffer(readUpload(request, IMPORT_LIMITS.bytes));
  const queue = queueOf(ctx);
  const content = queue.last.then(() => readInWorker(ctx, bytes, task));
  queue.last = content.then(
    () => {},
    () => {},
  );
  return content;
}
