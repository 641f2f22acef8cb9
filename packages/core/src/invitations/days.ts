import type { Language } from '../common/index.ts';
import { addDays } from '../time/index.ts';

export const MAX_INVITED_DAYS = 92;
const MAX_DAYS_AHEAD = 366;

/** Calendar days at the building, both included. */
export interface Days {
  validFrom: string;
  validTo: string;
}

export type Standing = 'valid' | 'early' | 'expired' | 'cancelled';

export function standingOn(today: string, invitation: Days & { cancelled: boolean }): Standing {
  if (invitation.cancelled) return 'cancelled';
  if (today < invitation.validFrom) return 'early';
  return today > invitation.validTo ? 'expired' : 'valid';
}

/** What is wrong with these days, by field. */
export function checkDays({ validFrom, validTo }: Days, today: string): Record<string, string> | null {
  if (validTo < validFrom) return { validTo: 'Must not be before the first day' };
  if (validTo < today) return { validTo: `Must not be in the past. At the building it is ${today}.` };
  if (validFrom > addDays(today, MAX_DAYS_AHEAD)) return { validFrom: 'Must be within a year' };
  return validTo < addDays(validFrom, MAX_INVITED_DAYS)
    ? null
    : { validTo: `An invitation can cover at most ${MAX_INVITED_DAYS} days` };
}

/** The days, and the time if there is one. */
export function spellWhen(when: Days & { time?: string | null }, language: Language): string {
  const comma = language === 'ar' ? '، ' : language === 'zh' ? ' ' : ', ';
  return [spellDays(when, language), when.time].filter(Boolean).join(comma);
}

/** Making one takes far longer than using it. */
const formats: Record<string, Intl.DateTimeFormat> = {};

function formatOf(language: Language, dateStyle: 'full' | 'long'): Intl.DateTimeFormat {
  const key = `${language} ${dateStyle}`;
  formats[key] ??= new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    timeZone: 'UTC',
    dateStyle,
  });
  return formats[key];
}

/** The days as a visitor reads them. */
export function spellDays({ validFrom, validTo }: Days, language: Language): string {
  const oneDay = validFrom === validTo;
  const format = formatOf(language, oneDay ? 'full' : 'long');
  const [first, last] = [Date.parse(validFrom), Date.parse(validTo)];
  if (oneDay) return format.format(first);
  // Hermes has no `formatRange`.
  return format.formatRange?.(first, last) ?? `${format.format(first)} – ${format.format(last)}`;
}
