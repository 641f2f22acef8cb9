import * as z from 'zod';
import { instant, recordMeta, requiredText } from '../common/index.ts';
import { offsets } from '../time/index.ts';

export const TRUST_LIMITS = { fileBytes: 20 * 2 ** 20, lists: 20, keys: 10_000 };

/** Numbers are in base64url, as in a JSON Web Key. */
const publicKey = z.discriminatedUnion('kty', [
  z.object({ kty: z.literal('EC'), crv: z.enum(['P-256', 'P-384', 'P-521']), x: z.string(), y: z.string() }),
  z.object({ kty: z.literal('RSA'), n: z.string(), e: z.string() }),
]);
export type PublicKey = z.output<typeof publicKey>;

export const trustKey = z.object({
  /** Every key id by which a pass may name it. */
  ids: z.array(z.string()),
  /** Where the list ties the key to one issuer. */
  issuer: z.string().optional(),
  /** A digest of its certificate's subject, by which the certificates that it has signed name it. */
  subject: z.string().optional(),
  key: publicKey,
});
export type TrustKey = z.output<typeof trustKey>;

export const trustListUpload = z.object({ name: requiredText(200).default('Trust list') });

export const trustListContent = trustListUpload.extend({
  format: z.enum(['did', 'vci', 'jwks', 'pem']),
  keys: z.array(trustKey),
  /** Entries that were damaged, or of a kind that no pass is signed with. */
  skipped: z.int(),
});
export type TrustListContent = z.output<typeof trustListContent>;

export const trustList = trustListContent.omit({ keys: true }).extend({ ...recordMeta, keyCount: z.int() });
export type TrustList = z.output<typeof trustList>;

/** What a phone or a preview needs to judge a pass by itself. */
export const passRules = z.object({ keys: z.array(trustKey), offsets, now: instant });
export type PassRules = z.output<typeof passRules>;
