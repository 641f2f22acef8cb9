import { type Bitmap, packRows } from '../badges/index.ts';
import { bandsOf, joined, twoBytes } from './bytes.ts';
import type { StatusQuestion } from './status.ts';

const BAND_ROWS = 255;
/** The cutter sits this far beyond the head. */
const FEED_LINES = 5;

export function encodeEscPos(bitmap: Bitmap): Uint8Array {
  const rowBytes = Math.ceil(bitmap.width / 8);
  return joined([
    [0x1b, 0x40],
    ...bandsOf(packRows(bitmap, rowBytes), rowBytes, BAND_ROWS).flatMap(({ bytes }) => [
      [0x1d, 0x76, 0x30, 0, ...twoBytes(rowBytes), ...twoBytes(bytes.length / rowBytes)],
      bytes,
    ]),
    [0x1b, 0x64, FEED_LINES],
    [0x1d, 0x56, 0],
  ]);
}

/** Asks about the printer, its cover and its paper. Each answer is one byte with four fixed bits. */
export const escPosStatus: StatusQuestion = {
  question: [1, 2, 4].flatMap((topic) => [0x10, 0x04, topic]),
  alwaysAnswers: false,
  read(answer) {
    const [printer = 0, cover = 0, paper = 0] = answer;
    if (![printer, cover, paper].every((byte) => (byte & 0x93) === 0x12)) return null;
    const fault = cover & 0x04 ? 'coverOpen' : paper & 0x60 ? 'paperOut' : printer & 0x08 ? 'paused' : null;
    return { fault, finished: null };
  },
};
