/** Above a 50-megapixel camera, and far below what a small file can be made to unpack to. */
const MAX_PIXELS = 64_000_000;
const READABLE = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff', 'svg'];

export interface Picture {
  bytes: Buffer;
  extension: 'jpg' | 'png';
}

/**
 * Draws a picture afresh: upright, no larger than `maxSide`, and with no metadata or script. It is a JPEG
 * unless transparency is to be kept and there is some. Null if the bytes are not a picture.
 */
export async function redrawPicture(
  input: Buffer,
  { maxSide, keepTransparency }: { maxSide: number; keepTransparency: boolean },
): Promise<Picture | null> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const { format, hasAlpha } = await sharp(input, { limitInputPixels: MAX_PIXELS }).metadata();
    if (!READABLE.includes(format)) return null;
    const image = sharp(input, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .timeout({ seconds: 10 })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: format !== 'svg' });
    return keepTransparency && hasAlpha
      ? { bytes: await image.png().toBuffer(), extension: 'png' }
      : {
          bytes: await image.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer(),
          extension: 'jpg',
        };
  } catch {
    return null;
  }
}
