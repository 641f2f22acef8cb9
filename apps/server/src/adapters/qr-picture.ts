const PIXELS_PER_MODULE = 12;

/** A QR code as a PNG, black on a white margin, so that it also scans in a dark mail program. */
export async function qrPicture(text: string): Promise<Buffer> {
  const [{ encode }, { default: sharp }] = await Promise.all([import('uqr'), import('sharp')]);
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const modules = Uint8Array.from(data.flat(), (dark) => (dark ? 0 : 255));
  return sharp(modules, { raw: { width: size, height: size, channels: 1 } })
    .resize({ width: size * PIXELS_PER_MODULE, kernel: 'nearest' })
    .png()
    .toBuffer();
}
