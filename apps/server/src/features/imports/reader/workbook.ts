import { IMPORT_LIMITS, type Sheet, UnreadableFile } from '@visitor-sign/core/imports';
import { unzipSync, zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/node';

/**
 * The workbook's XML, packed again without compression. No part is unpacked beyond the size that it declares,
 * so this bounds what a small file can grow into.
 */
function unpacked(bytes: Uint8Array): Buffer {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      size += originalSize;
      if (size > IMPORT_LIMITS.unpackedBytes)
        throw new UnreadableFile(
          `The workbook unpacks to more than ${IMPORT_LIMITS.unpackedBytes / 2 ** 20} MB. Save the sheet as CSV.`,
        );
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
}

const textOf = (cell: unknown) =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbookFile(unpacked(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) }));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile(
      'The file is damaged, or is not an Excel workbook. Save it again as XLSX or CSV.',
    );
  }
}
