import { normaliseEmail, normalisePhone } from '../contacts/index.ts';

/** A cell's value, which is null if it is empty or has a problem. */
export type Reading<T> = { value: T | null; problem?: string };

const MAX_QUOTED = 60;
const NO_VALUE = /^(n\/a|none|[-–—]+|#(n\/a|ref!|value!|name\?))$/i;
/** As databases write it. Null is a surname. */
const NULL = /^(NULL|null)$/;

export const quote = (text: string) =>
  `“${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text}”`;

/** One line, without what spreadsheets put around text to keep it from becoming a number or a formula. */
export function tidyCell(cell: string): string {
  const text = cell
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    // These controls come only from reading text in the wrong encoding, so they stand for a lost letter.
    .replace(/[\x80-\x9f]/g, '\ufffd')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '')
    .normalize('NFC');
  return NO_VALUE.test(text) || NULL.test(text) ? '' : text;
}

/** Google Contacts joins the values of one label with colons. */
const firstOf = (text: string) => text.split(' ::: ')[0] ?? '';

export function readEmail(text: string): Reading<string> {
  if (!text) return { value: null };
  const address = /^[^<>@]*<([^<>]+)>$/.exec(text)?.[1] ?? firstOf(text);
  const value = normaliseEmail(address.replace(/^(mailto|smtp):/i, ''));
  return value ? { value } : { value, problem: `${quote(text)} is not one e-mail address.` };
}

/** 4.42079E+11, or the 442079000000 that it becomes when the file is saved again. */
const ROUNDED = /^\d([.,]\d+)?e\+?\d+$|^[1-9]\d{5}0{5,}$/i;

export function readPhone(text: string, country: string | null): Reading<string> {
  if (!text) return { value: null };
  if (ROUNDED.test(text)) {
    const problem = `The phone number ${quote(text)} has lost digits in a spreadsheet. Format the column as text and enter it again.`;
    return { value: null, problem };
  }
  const value = normalisePhone(firstOf(text).replace(/^(\d+)\.0$/, '$1'), country);
  return value
    ? { value }
    : { value, problem: `${quote(text)} is not a phone number such as +44 20 7946 0123.` };
}
