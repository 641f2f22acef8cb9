import { randomUUID } from 'node:crypto';
import { mkdir, rename, stat } from 'node:fs/promises';
import { MEDIA_LIMITS, type Media } from '@visitor-sign/core/branding';
import { redrawPicture } from '../../adapters/images.ts';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { tooLarge } from '../../http/uploads.ts';

export const MEDIA_FOLDER = 'media';
const MAX_SIDE = 2560;

/** What tablets and browsers play. QuickTime shares MP4's container. */
const VIDEO_EXTENSIONS: Record<string, string> = { mp4: 'mp4', m4v: 'mp4', mov: 'mp4', webm: 'webm' };

const unsupported = () =>
  new HttpError(
    415,
    'unsupported_file',
    'The file must be a PNG, JPEG, WebP, GIF or SVG picture, or an MP4 or WebM video',
  );

/** Keeps a logo, background, diagram or video. Its kind is told from its content, never from its name. */
export async function storeMedia({ files }: Context, upload: AsyncIterable<Buffer>): Promise<Media> {
  const id = randomUUID();
  const incoming = `incoming/${id}`;
  await files.put(incoming, upload);
  try {
    const { fileTypeFromFile } = await import('file-type');
    const type = await fileTypeFromFile(files.path(incoming));
    const videoExtension = VIDEO_EXTENSIONS[type?.ext ?? ''];
    if (videoExtension) {
      await mkdir(files.path(MEDIA_FOLDER), { recursive: true });
      await rename(files.path(incoming), files.path(`${MEDIA_FOLDER}/${id}.${videoExtension}`));
      return { url: `/media/${id}.${videoExtension}` };
    }
    if ((await stat(files.path(incoming))).size > MEDIA_LIMITS.image)
      throw type?.mime.startsWith('image/') ? tooLarge('A picture', MEDIA_LIMITS.image) : unsupported();
    const picture = await redrawPicture(await files.read(incoming), {
      maxSide: MAX_SIDE,
      keepTransparency: true,
    });
    if (!picture) throw unsupported();
    await files.put(`${MEDIA_FOLDER}/${id}.${picture.extension}`, picture.bytes);
    return { url: `/media/${id}.${picture.extension}` };
  } finally {
    await files.remove(incoming);
  }
}
