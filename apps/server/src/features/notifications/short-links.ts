import type { Context } from '../../context.ts';
import { sameSecret } from '../../secrets.ts';

const ID_LENGTH = 22;
const SIGNATURE_LENGTH = 16;

const sign = (ctx: Context, page: string, packedId: string) =>
  ctx.tokens.digest(`link-${page}`, packedId).slice(0, SIGNATURE_LENGTH);

/** A signed code for a UUID, short enough for an SMS, and good only for that page. */
export function shortCode(ctx: Context, page: string, id: string): string {
  const packedId = Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url');
  return packedId + sign(ctx, page, packedId);
}

export const shortLink = (ctx: Context, page: string, id: string) =>
  `${ctx.publicUrl}/${page}/${shortCode(ctx, page, id)}`;

/** The id in a link's code, or null if this server did not make it. */
export function readShortLink(ctx: Context, page: string, code: string): string | null {
  const packedId = code.slice(0, ID_LENGTH);
  if (!sameSecret(code.slice(ID_LENGTH), sign(ctx, page, packedId))) return null;
  return Buffer.from(packedId, 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
