import type { Bitmap } from '@visitor-sign/core/badges';
import decodeQR from 'qr/decode.js';

/** The picture in an uncompressed job for a 720-pin Brother on 62 mm tape, as it leaves the printer. */
export function readBrotherJob(job: Buffer): Bitmap {
  const [width, offset, rowBytes] = [696, 12, 90];
  const height = job.readUInt32LE(job.indexOf(Buffer.of(0x1b, 0x69, 0x7a)) + 7);
  const first = job.length - 1 - height * (3 + rowBytes);
  const dots = new Uint8Array(width * height).map((_, dot) => {
    const pin = offset + width - 1 - (dot % width);
    const byte = job.readUInt8(first + Math.floor(dot / width) * (3 + rowBytes) + 3 + (pin >> 3));
    return (byte >> (7 - (pin & 7))) & 1;
  });
  return { width, height, dots };
}

/** What the label's QR code says, to a reader that shares no code with the writer. It lies on a white desk. */
export function scan({ width, height, dots }: Bitmap): string {
  const desk = 24;
  const across = width + 2 * desk;
  const data = new Uint8Array(4 * across * (height + 2 * desk)).fill(255);
  dots.forEach((dot, index) => {
    const at = 4 * ((Math.floor(index / width) + desk) * across + (index % width) + desk);
    if (dot) data.fill(0, at, at + 3);
  });
  return decodeQR({ width: across, height: height + 2 * desk, data });
}
