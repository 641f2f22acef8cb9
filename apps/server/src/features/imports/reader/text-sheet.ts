import {
  type Column,
  findHeadings,
  MAX_TITLE_ROWS,
  type Sheet,
  UnreadableFile,
} from '@visitor-sign/core/imports';
import { analyse } from 'chardet';
import { CsvError, type Options, parse } from 'csv-parse/sync';

/** These can be told for certain. Among the others, a short list of names is often mistaken. */
const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
/** What one stray zero byte scores as UTF-16. */
const CHANCE = 20;
const SEPARATORS = [',', ';', '\t', '|'];
/** Excel's way for a file to name its own separator. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(\r\n|\r|\n)/i;

const encodingOf = (bytes: Uint8Array) =>
  analyse(bytes).find(({ name, confidence }) => UNICODE.includes(name) && confidence > CHANCE)?.name ??
  'windows-1252';

const optionsFor = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: delimiter !== '\t',
});

/** The separator with which the most headings can be read. */
function separatorOf(text: string, wanted: readonly Column[]): string {
  const columnsWith = (separator: string) => {
    const top = parse(text, {
      ...optionsFor(separator),
      to: MAX_TITLE_ROWS + 1,
      skip_records_with_error: true,
    });
    const headings = findHeadings(top, wanted);
    return headings ? headings.positions.size * 2 + Number((top[headings.at]?.length ?? 0) > 1) : 0;
  };
  const scores = SEPARATORS.map(columnsWith);
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readTextSheet(bytes: Uint8Array, wanted: readonly Column[], encoding?: string): Sheet {
  const whole = new TextDecoder(encoding ?? encodingOf(bytes)).decode(bytes);
  const named = SEPARATOR_LINE.exec(whole);
  const text = whole.slice(named?.[0].length);
  try {
    return { name: null, rows: parse(text, optionsFor(named?.[1] ?? separatorOf(text, wanted))) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFile(
      `Row ${Number(error.records) + 1} has a quotation mark that is out of place or never closed. Correct it, or save the file as XLSX.`,
    );
  }
}
