import { workerData } from 'node:worker_threads';
import { CSV_START, csvRow, MAX_PDF_ROWS } from '@visitor-sign/core/reports';
import type { Letterhead } from '../../../adapters/pdf/sheets.ts';
import { openReader } from '../../../db/reader.ts';
import { type MadeFile, serveFile } from '../../../jobs/file-thread.ts';
import { countMatching } from '../log.repository.ts';
import type { Search } from '../search.model.ts';
import { csvLayout, type Labels, pdfLayout } from './cells.ts';
import { batchesOf } from './rows.repository.ts';

export interface VisitsOrder {
  search: Search;
  labels: Labels;
  /** Null for CSV. */
  pdf: { letterhead: Letterhead; notes: string[] } | null;
}

const sql = await openReader(workerData);

async function* csvContent({ search, labels }: VisitsOrder): AsyncGenerator<string> {
  const { titles, cells } = csvLayout(search, labels);
  yield CSV_START + csvRow(titles);
  for await (const rows of batchesOf(sql, search)) yield rows.map((row) => csvRow(cells(row))).join('');
}

/** Its facts are the number of visits. A PDF of too many is not drawn. */
async function make(order: VisitsOrder): Promise<MadeFile<number>> {
  const { search, labels, pdf } = order;
  const count = await countMatching(sql, search, pdf ? MAX_PDF_ROWS + 1 : Number.MAX_SAFE_INTEGER);
  if (!pdf) return { facts: count, parts: count + 1, content: csvContent(order) };
  if (count > MAX_PDF_ROWS) return { facts: count, parts: 0, content: (async function* () {})() };

  const { columns, cells } = pdfLayout(search, labels);
  const rows: string[][] = [];
  for await (const batch of batchesOf(sql, search)) rows.push(...batch.map(cells));
  const { tablePdf } = await import('../../../adapters/pdf/tables.ts');
  const total = `${rows.length.toLocaleString('en')} ${rows.length === 1 ? 'visit' : 'visits'}`;
  const { pages, content } = tablePdf(pdf.letterhead, {
    title: 'Visit log',
    notes: pdf.notes,
    tables: [{ heading: total, columns, rows }],
  });
  return { facts: rows.length, parts: pages, content };
}

serveFile(make);
