import * as z from 'zod';
import { id, recordMeta, requiredText } from '../common/index.ts';

export const posterInput = z.object({
  entryPointId: id,
  /** Says where it hangs, so that the right one is revoked. */
  label: requiredText(100).default('Poster'),
});

export const poster = posterInput.extend(recordMeta);
export type Poster = z.output<typeof poster>;

export const posterLink = z.object({ url: z.string() });
export type PosterLink = z.output<typeof posterLink>;
