import { createCipheriv, createDecipheriv, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { PermanentFailure } from './adapters/delivery.ts';
import type { Context } from './context.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** It comes from the data folder's secret, so a copy of the database alone gives nothing away. */
const keyOf = ({ tokens }: Context) => Buffer.from(tokens.digest('stored-secrets', 'key'), 'base64url');

export function sealSecret(ctx: Context, plain: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(ctx), nonce);
  const sealed = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return sealed.toString('base64url');
}

export function openSecret(ctx: Context, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(ctx), bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    return Buffer.concat([plain, decipher.final()]).toString();
  } catch {
    throw new PermanentFailure(
      "A stored secret cannot be read, since the data folder's key has changed. Enter it again in Integrations.",
    );
  }
}

/** What to store after an edit: an input that is left out keeps the stored secret, and a blank one removes it. */
export function keepSecret(
  ctx: Context,
  input: string | null | undefined,
  stored: string | null | undefined,
): string | null {
  if (input === undefined) return stored ?? null;
  return input ? sealSecret(ctx, input) : null;
}

/** Takes as long wherever the two differ. */
export function sameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Without the letters and digits that are mistaken for each other. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** A secret that someone has to type: two halves of this length, with a hyphen between them. */
export function typedCode(halfLength: number): string {
  const half = () => Array.from({ length: halfLength }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return `${half()}-${half()}`;
}
