import { day } from '../common/index.ts';
import { DAY, toIso } from '../time/index.ts';
import { quote, type Reading } from './cells.ts';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** A spreadsheet counts days from 1900, and shows the count where a cell has lost its format. */
const SERIAL_OF_1970 = 25_569;
const TIME = /[ t,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function isoDay(year = '', month = '', date = ''): string[] {
  const iso = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return day.safeParse(iso).success ? [iso] : [];
}

/** Every day that the text can mean. */
function readingsOf(text: string): string[] {
  if (/^[4-6]\d{4}$/.test(text)) return [toIso((Number(text) - SERIAL_OF_1970) * DAY).slice(0, 10)];
  const bare = text.toLowerCase().replace(TIME, '').replace(WEEKDAY, '');
  const numbers = bare.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const month = MONTHS.findIndex((name) => bare.includes(name)) + 1;
  // A second word may be the real month, in another language: "mardi 6 avril" is not in March.
  const words = bare.match(/\p{L}{3,}/gu) ?? [];
  if (month > 0)
    return numbers.length === 2 && words.length === 1 ? isoDay(second, String(month), first) : [];
  if (numbers.length !== 3) return [];
  if (first?.length === 4) return isoDay(first, second, third);
  // Those who write dates with dots put the day first.
  if (bare.includes('.')) return isoDay(third, second, first);
  return [...new Set([...isoDay(third, second, first), ...isoDay(third, first, second)])];
}

export function readDay(text: string): Reading<string> {
  if (!text) return { value: null };
  const [value, other] = readingsOf(text);
  if (!value) return { value: null, problem: `${quote(text)} is not a date such as 2027-01-31.` };
  return other
    ? { value: null, problem: `${quote(text)} can mean ${value} or ${other}. Write it as one of those.` }
    : { value };
}
