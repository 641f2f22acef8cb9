import { randomUUID } from 'node:crypto';
import { type Arrival, type Signature, strokePath } from '@visitor-sign/core/visits';
import { redrawPicture } from '../../adapters/images.ts';
import type { Context } from '../../context.ts';
import type { StoredVisit } from './visits.model.ts';

export type Attachments = Pick<StoredVisit, 'photoFile' | 'signatureFile'>;

export const PHOTO_SIDE = 640;
const INK = '#14201b';

function signatureSvg(signature: Signature): string {
  const svg = (width: number, height: number, content: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
  if (signature.kind === 'drawn') {
    const path = signature.strokes.map(strokePath).join('');
    const pen = `fill="none" stroke="${INK}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"`;
    return svg(signature.width, signature.height, `<path d="${path}" ${pen}/>`);
  }
  const width = Math.max(600, signature.text.length * 32);
  const text = signature.text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  const face = `font-family="serif" font-style="italic" font-size="48" fill="${INK}" text-anchor="middle"`;
  return svg(width, 200, `<text x="${width / 2}" y="116" ${face}>${text}</text>`);
}

export type StoredSignature = { text: string } | { path: string; width: number; height: number };

/** Reads back what `signatureSvg` wrote. */
export async function readSignature(
  { files }: Context,
  { signatureFile }: Attachments,
): Promise<StoredSignature | null> {
  if (!signatureFile) return null;
  const svg = String(await files.read(signatureFile));
  const [, width, height, path] = /viewBox="0 0 (\S+) (\S+)"><path d="([^"]*)"/.exec(svg) ?? [];
  if (path !== undefined) return { path, width: Number(width), height: Number(height) };
  const text = /<text [^>]*>([^<]*)/.exec(svg)?.[1] ?? '';
  return { text: text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)) };
}

async function store({ files }: Context, accountId: string, extension: string, content: string | Buffer) {
  const id = randomUUID();
  const name = `visits/${accountId}/${id.slice(0, 2)}/${id}.${extension}`;
  await files.put(name, content);
  return name;
}

/** Puts the photo and signature on the disk, ahead of the visit that names them. A broken photo is left out. */
export async function storeAttachments(
  ctx: Context,
  accountId: string,
  { person, photo, signature }: Arrival,
): Promise<Attachments> {
  if (!person) return { photoFile: null, signatureFile: null };
  const picture = photo
    ? await redrawPicture(Buffer.from(photo, 'base64'), { maxSide: PHOTO_SIDE, keepTransparency: false })
    : null;
  return {
    photoFile: picture && (await store(ctx, accountId, picture.extension, picture.bytes)),
    signatureFile: signature ? await store(ctx, accountId, 'svg', signatureSvg(signature)) : null,
  };
}

export async function removeAttachments(
  { files }: Context,
  { photoFile, signatureFile }: Attachments,
): Promise<void> {
  for (const name of [photoFile, signatureFile]) if (name) await files.remove(name);
}
