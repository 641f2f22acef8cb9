import * as z from 'zod';
import { agreement } from '../agreements/index.ts';
import { id, optionalText, text } from '../common/index.ts';
import { field } from '../fields/index.ts';
import { visitorType } from '../visitor-types/index.ts';

/** A visitor type with all that it asks, as one visitor saw it. `version` changes with any part. */
export const form = z.object({
  version: z.string(),
  type: visitorType,
  fields: z.array(field),
  agreements: z.array(agreement),
});
export type Form = z.output<typeof form>;

/** Only size is checked here, so that a kiosk's sign-in that breaks its form's rules can still be recorded. */
export const answers = z
  .record(
    id,
    z.union([text(10_000), z.array(text(200)).max(500)], { error: 'Must be text or a list of options' }),
  )
  .refine((given) => Object.keys(given).length <= 100, 'Must hold at most 100 answers');
export type Answers = z.output<typeof answers>;

export const personDetails = z.object({
  name: text(200),
  email: optionalText(254),
  phone: optionalText(40),
  company: optionalText(200),
});
export type PersonDetails = z.output<typeof personDetails>;
