import * as z from 'zod';

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.output<typeof errorBody>;
