import { type Bitmap, packRows } from '../badges/index.ts';
import type { BrotherMedia, Fault } from '../printers/index.ts';
import { bandsOf, joined, twoBytes } from './bytes.ts';

const NARROW_HEAD = { rowBytes: 90, shift: 0 };
const WIDE_HEAD = { rowBytes: 162, shift: 44 };
/** Enough to end any command that a broken job left open. */
const FLUSH_BYTES = 400;
const FEED_DOTS = 35;

const command = (name: string, ...values: number[]) => [0x1b, 0x69, name.charCodeAt(0), ...values];

/** One label in Brother's raster language, uncompressed, and cut at the end. */
export function encodeBrother(bitmap: Bitmap, media: BrotherMedia, wideHead: boolean): Uint8Array {
  const { rowBytes, shift } = wideHead ? WIDE_HEAD : NARROW_HEAD;
  const { widthMm, lengthMm, twoColour } = media;
  const packed = packRows(bitmap, rowBytes, media.offset + shift + bitmap.width - 1);
  const noRed = new Uint8Array(rowBytes);
  // The black and red roll refuses a job that has no red plane, even an empty one.
  const rows = bandsOf(packed, rowBytes, 1).flatMap(({ bytes }) =>
    twoColour ? [[0x77, 1, rowBytes], bytes, [0x77, 2, rowBytes], noRed] : [[0x67, 0, rowBytes], bytes],
  );
  const checks = media.lengthUnsure ? 0xc6 : 0xce;
  return joined([
    new Uint8Array(FLUSH_BYTES),
    [0x1b, 0x40],
    command('a', 1),
    command('z', checks, lengthMm ? 0x0b : 0x0a, widthMm, lengthMm, ...twoBytes(bitmap.height), 0, 0, 0, 0),
    command('M', 0x40),
    command('A', 1),
    command('K', twoColour ? 0x09 : 0x08),
    command('d', ...twoBytes(lengthMm ? 0 : FEED_DOTS)),
    [0x4d, 0],
    ...rows,
    [0x1a],
  ]);
}

/** Reads the 32-byte status block, which a QL gives over SNMP and never on its printing port. */
export function brotherFault(status: ArrayLike<number>): Fault | null {
  if (status.length !== 32 || status[0] !== 0x80 || status[2] !== 0x42) return null;
  const [first, second] = [status[8] ?? 0, status[9] ?? 0];
  if (second & 0x10) return 'coverOpen';
  if (first & 0x03 || second & 0x40) return 'paperOut';
  if (first & 0x04) return 'jammed';
  return second & 0x01 ? 'wrongRoll' : null;
}
