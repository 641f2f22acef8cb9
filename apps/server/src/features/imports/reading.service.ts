import { buffer } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '@visitor-sign/core/imports';
import type { FastifyRequest } from 'fastify';
import { type Context, perServer } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { readUpload } from '../../http/uploads.ts';
import { startThread } from '../../jobs/thread.ts';
import type { FileContent, Task } from './reader/read-file.ts';
import type { ReaderApi } from './reader/reader.worker.ts';

const FILES_A_USER = { name: 'imports.files-a-user', tries: 60, seconds: 600 };
const MAX_READ_MS = 60_000;
const MAX_HEAP_MB = 512;

const unreadable = (message: string) => new HttpError(400, 'unreadable_file', message);

/** Files are read one after another, so that together they take no more than one core and one heap. */
const queueOf = perServer(() => ({ last: Promise.resolve<unknown>(undefined) }));

async function readInWorker<T extends Task>(
  ctx: Context,
  bytes: Buffer,
  task: T,
): Promise<FileContent<T['list']>> {
  const tooLong = AbortSignal.timeout(MAX_READ_MS);
  const reader = startThread<ReaderApi>(
    new URL('./reader/reader.worker.ts', import.meta.url),
    AbortSignal.any([ctx.closing, tooLong]),
    { heapMb: MAX_HEAP_MB },
  );
  try {
    const { content, refusal } = await reader.call('read', { bytes, task });
    if (refusal) throw unreadable(refusal);
    return content as FileContent<T['list']>;
  } catch (error) {
    if (tooLong.aborted || (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY')
      throw unreadable(
        'The file is too much to read at once. Remove unused sheets and columns, or split it.',
      );
    throw error;
  } finally {
    await reader.stop();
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
