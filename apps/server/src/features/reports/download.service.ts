import { Readable } from 'node:stream';
import { PARTS_HEADER } from '@visitor-sign/core/reports';
import type { FastifyReply } from 'fastify';
import { redrawPicture } from '../../adapters/images.ts';
import type { Letterhead } from '../../adapters/pdf/sheets.ts';
import type { TableDocument } from '../../adapters/pdf/tables.ts';
import { type Context, perServer } from '../../context.ts';
import { addressOf } from '../../db/reader.ts';
import { HttpError } from '../../http/errors.ts';
import type { FileApi } from '../../jobs/file-thread.ts';
import { startThread } from '../../jobs/thread.ts';
import type { StaffCaller } from '../access/index.ts';
import { branding, configurationOf } from '../configuration/index.ts';
import type { PdfOrder } from './pdf.worker.ts';

const TYPES = { csv: 'text/csv; charset=utf-8', pdf: 'application/pdf' };
/** A PDF is laid out whole, to number its pages. */
const HEAP_MB = { csv: 128, pdf: 768 };
const HOUSE_COLOUR = '#12382B';
/** Each takes a thread, with its own memory. */
export const MAX_FILES_AT_ONCE = 4;
/** A reader that takes nothing for this long gives up its place. */
const STALL_MS = 120_000;

export interface Download {
  ctx: Context;
  caller: StaffCaller;
  reply: FastifyReply;
}

/** An uploaded picture at a size fit for paper, or null if its file is gone. */
export async function printablePicture({ files }: Context, mediaUrl: string | null, maxSide: number) {
  const stored = mediaUrl && (await files.read(mediaUrl.slice(1)).catch(() => null));
  return (stored && (await redrawPicture(stored, { maxSide, keepTransparency: true }))?.bytes) || null;
}

export async function letterheadOf({ ctx, caller }: Download): Promise<Letterhead> {
  const config = await configurationOf(ctx, caller);
  const { logoUrl, primaryColor } = config.get(branding);
  const logo = await printablePicture(ctx, logoUrl, 480);
  return { name: config.account.name, colour: primaryColor ?? HOUSE_COLOUR, logo };
}

interface FileOrder<Order, Facts> {
  /** The module that makes it, with `serveFile`. */
  maker: URL;
  order: Order;
  name: string;
  format: keyof typeof TYPES;
  /** Hears what the maker found, before anything is sent, and may refuse. */
  approve?(facts: Facts): void;
}

const runningOf = perServer(() => new Set<FastifyReply>());

/** Streams a file from a thread of its own, which ends when the file does or the reader leaves. */
export async function sendFile<Order, Facts>(
  { ctx, reply }: Download,
  { maker, order, name, format, approve }: FileOrder<Order, Facts>,
): Promise<unknown> {
  const running = runningOf(ctx);
  if (reply.raw.destroyed) return reply;
  if (running.size >= MAX_FILES_AT_ONCE) {
    const busy = new HttpError(429, 'exports_busy', 'Other exports are running. Try again in a moment.');
    busy.headers['retry-after'] = '10';
    throw busy;
  }
  const over = new AbortController();
  running.add(reply);
  reply.raw.once('close', () => {
    running.delete(reply);
    over.abort();
  });
  const until = AbortSignal.any([ctx.closing, over.signal]);
  const thread = startThread<FileApi<Order, Facts>>(maker, until, {
    workerData: addressOf(ctx.settings),
    heapMb: HEAP_MB[format],
  });
  const opened = await thread.call('open', order).catch((error) => {
    if (!over.signal.aborted) throw error;
  });
  if (!opened) return reply;
  approve?.(opened.facts);

  const content = new Readable({
    read() {
      thread.call('pull', null).then(
        (chunk) => this.push(chunk),
        (error) => this.destroy(over.signal.aborted ? undefined : error),
      );
    },
  });
  until.addEventListener('abort', () => content.destroy());
  reply.raw.setTimeout(STALL_MS, () => reply.raw.destroy());
  return reply
    .type(TYPES[format])
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w-]+/g, '-')}.${format}"`)
    .header(PARTS_HEADER, opened.parts)
    .send(content);
}

export function sendPdf(download: Download, name: string, order: PdfOrder) {
  const maker = new URL('./pdf.worker.ts', import.meta.url);
  return sendFile(download, { maker, order, name, format: 'pdf' });
}

/** Answers with tables that are already in memory, as a branded PDF. */
export async function sendTablePdf(
  download: Download,
  { fileName, ...tables }: TableDocument & { fileName: string },
): Promise<unknown> {
  return sendPdf(download, fileName, { letterhead: await letterheadOf(download), tables });
}
