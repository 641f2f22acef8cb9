import { DAY } from '../time/index.ts';
import type { Privacy, PublicNotice } from './privacy.schema.ts';

/** Visits that ended before this time are due to lose their names. */
export const retentionCutoff = (days: number, now: number): number => now - days * DAY;

/** Null where there is nothing to tell visitors. */
export function publicNoticeOf({ notice, translations, retentionDays }: Privacy): PublicNotice | null {
  return notice || retentionDays ? { notice, translations, retentionDays } : null;
}
