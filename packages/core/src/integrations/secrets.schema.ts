import * as z from 'zod';

/** A secret is written and never read back. Left out, it stays as it is; null or blank removes it. */
export const secretInput = z.string().max(4000, 'Must be at most 4000 characters').nullish();

const ADDRESS = 'Must be an address such as https://example.com/hook';

export const webAddress = z
  .string()
  .trim()
  .max(2000, 'Must be at most 2000 characters')
  .pipe(z.url({ protocol: /^https?$/, error: ADDRESS }));
