/** Without this mark Excel reads the file in the computer's old code page. */
export const CSV_START = '\ufeff';

/** What a spreadsheet would run as a formula, or turn into a number that loses digits. */
const MISREAD = /^(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$)/;
/** A semicolon or tab too, which part cells in some countries' Excel. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

export function csvCell(text: string | null): string {
  if (!text) return '';
  const inert = MISREAD.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export const csvRow = (cells: readonly (string | null)[]): string => `${cells.map(csvCell).join(',')}\r\n`;
