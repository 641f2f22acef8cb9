import * as z from 'zod';
import { id, instant, pageQuery, recordMeta, requiredText, text } from '../common/index.ts';
import { answers, personDetails } from '../forms/index.ts';
import { watchEntry } from '../watchlist/index.ts';

export const personInput = personDetails.extend({ name: requiredText(200) });

export const person = personDetails.extend({
  ...recordMeta,
  /** Whether a kiosk may recognise them and fill in their form. */
  remembered: z.boolean(),
  /** What a kiosk fills in. Empty for someone limited to some buildings, since these come from all of them. */
  savedAnswers: answers,
  /** Set while an erasure waits for them to leave. */
  erasureAskedAt: instant.nullable(),
});
export type Person = z.output<typeof person>;

export const personQuery = pageQuery.extend({ q: text(200).optional() });
export type PersonQuery = z.output<typeof personQuery>;

/** Why someone cannot be erased yet, the weightiest reason first. */
export const hindrance = z.enum(['emergency', 'onSite', 'mayBeInside']);
export type Hindrance = z.output<typeof hindrance>;

const keptEntries = z.array(watchEntry.pick({ id: true, name: true, kind: true }));

export const personSummary = z.object({
  visits: z.int(),
  hindrance: hindrance.nullable(),
  /** An erasure leaves these as they are. */
  watchEntries: keptEntries,
  /** Others with the same name, e-mail address or phone number. */
  lookalikes: z.array(person),
});
export type PersonSummary = z.output<typeof personSummary>;

export const mergeInput = z.object({ duplicateId: id });

export const erasureResult = z.object({
  /** Null once it is done. Otherwise it follows by itself, as soon as this no longer holds. */
  waitsFor: hindrance.nullable(),
  visits: z.int(),
  watchEntries: keptEntries,
});
export type ErasureResult = z.output<typeof erasureResult>;
