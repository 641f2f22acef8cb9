import { buffer } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '@visitor-sign/core/imports';
import type { FastifyRequest } from 'fastify';
import { type Context, perServer } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { readUpload } from '../../http/uploads.ts';
import { startThread, type Thread } from '../../jobs/thread.ts';
import { takeTurns } from '../../jobs/turns.ts';
import type { StaffChanges } from './reader/plan-staff.ts';
import type { FileContent, Task } from './reader/read-file.ts';
import type { ReaderApi, ReaderOrder } from './reader/reader.worker.ts';

const FILES_A_USER = { name: 'imports.files-a-user', tries: 60, seconds: 600 };
const MAX_READ_MS = 60_000;
const MAX_HEAP_MB = 512;

const unreadable = (message: string) => new HttpError(400, 'unreadable_file', message);

/** Files are read one after another, so that together they take no more than one core and one heap. */
const turnsOf = perServer(takeTurns);

async function resultOf(reader: Thread<ReaderApi>): Promise<unknown> {
  const result: Record<string, unknown> = {};
  for (let part = await reader.call('nextPart', null); part; part = await reader.call('nextPart', null)) {
    const [key, value] = part;
    const soFar = result[key];
    if (Array.isArray(soFar) && Array.isArray(value)) soFar.push(...value);
    else result[key] = value;
  }
  return result;
}

async function readInWorker(ctx: Context, order: ReaderOrder): Promise<unknown> {
  const tooLong = AbortSignal.timeout(MAX_READ_MS);
  const reader = startThread<ReaderApi>(
    new URL('./reader/reader.worker.ts', import.meta.url),
    AbortSignal.any([ctx.closing, tooLong]),
    { heapMb: MAX_HEAP_MB },
  );
  try {
    const refusal = await reader.call('read', order);
    if (refusal) throw unreadable(refusal);
    return await resultOf(reader);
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

/** Reads a file on a thread of its own, which also keeps the parsers out of the server's memory. */
export function readInTurn(ctx: Context, order: Required<ReaderOrder>): Promise<StaffChanges>;
export function readInTurn<T extends Task>(
  ctx: Context,
  order: { bytes: Uint8Array; task: T },
): Promise<FileContent<T['list']>>;
export function readInTurn(ctx: Context, order: ReaderOrder): Promise<unknown> {
  return turnsOf(ctx)(() => readInWorker(ctx, order));
}

type Upload = { ctx: Context; caller: { id: string }; request: FastifyRequest };

export async function uploadedFile({ ctx, caller, request }: Upload): Promise<Buffer> {
  await ctx.limits.spend(FILES_A_USER, caller.id);
  return buffer(readUpload(request, IMPORT_LIMITS.bytes));
}

export async function readUploaded<T extends Task>(upload: Upload, task: T): Promise<FileContent<T['list']>> {
  return readInTurn(upload.ctx, { bytes: await uploadedFile(upload), task });
}
