import * as z from 'zod';
import { optionalText, text, translationsOf } from '../common/index.ts';

export const MAX_NOTICE_LENGTH = 10_000;

const DAYS = 'Must be a whole number of days from 1 to 3650';
const days = z.int(DAYS).min(1, DAYS).max(3650, DAYS);

export const privacyNotice = z.object({
  notice: optionalText(MAX_NOTICE_LENGTH),
  translations: translationsOf({ notice: text(MAX_NOTICE_LENGTH) }),
});

export const privacy = privacyNotice.extend({
  /** How long after a visit ends its visitor stays named. Null keeps everything. */
  retentionDays: days.nullable().default(null),
  /** False until an admin has chosen a time, or chosen to keep everything. */
  retentionChosen: z.boolean().default(false),
});
export type Privacy = z.output<typeof privacy>;

/** What visitors may read. */
export const publicNotice = privacy.omit({ retentionChosen: true });
export type PublicNotice = z.output<typeof publicNotice>;

export const retentionQuery = z.object({ days: z.coerce.number().pipe(days) });

export const retentionPreview = z.object({ visits: z.int() });
export type RetentionPreview = z.output<typeof retentionPreview>;
