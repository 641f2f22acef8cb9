import type { Letterhead } from '../../adapters/pdf/sheets.ts';
import { type TableDocument, tablePdf } from '../../adapters/pdf/tables.ts';
import { serveFile } from '../../jobs/file-thread.ts';
import { agreementPdf, type SignedCopy } from './agreement.pdf.ts';

export type PdfOrder = { letterhead: Letterhead } & ({ tables: TableDocument } | { copy: SignedCopy });

serveFile(async (order: PdfOrder) => {
  const { pages, content } =
    'tables' in order ? tablePdf(order.letterhead, order.tables) : agreementPdf(order.letterhead, order.copy);
  return { parts: pages, content, facts: null };
});
