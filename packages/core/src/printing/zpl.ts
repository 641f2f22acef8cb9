import { type Bitmap, packRows } from '../badges/index.ts';
import type { Fault } from '../printers/index.ts';
import { ascii, bandsOf, joined } from './bytes.ts';
import type { StatusQuestion } from './status.ts';

const MAX_GRAPHIC_BYTES = 99_999;
const DIGITS = ascii('0123456789ABCDEF');

function hex(bytes: Uint8Array): Uint8Array {
  const digits = new Uint8Array(2 * bytes.length);
  for (let at = 0; at < bytes.length; at++) {
    digits[2 * at] = DIGITS[(bytes[at] ?? 0) >> 4] ?? 0;
    digits[2 * at + 1] = DIGITS[(bytes[at] ?? 0) & 15] ?? 0;
  }
  return digits;
}

/** One label as graphic fields. Names travel as dots, so nothing that a visitor types can be a command. */
export function encodeZpl(bitmap: Bitmap): Uint8Array {
  const rowBytes = Math.ceil(bitmap.width / 8);
  const bands = bandsOf(packRows(bitmap, rowBytes), rowBytes, Math.floor(MAX_GRAPHIC_BYTES / rowBytes));
  return joined([
    ascii(`^XA^PW${bitmap.width}^LL${bitmap.height}^LH0,0`),
    ...bands.flatMap(({ top, bytes }) => [
      ascii(`^FO0,${top}^GFA,${bytes.length},${bytes.length},${rowBytes},`),
      hex(bytes),
      ascii('^FS'),
    ]),
    ascii('^PQ1^XZ'),
  ]);
}

export const zplStatus: StatusQuestion = {
  question: ascii('~HS'),
  alwaysAnswers: true,
  read(answer) {
    const parts = String.fromCharCode(...answer).split('\x03');
    const [first = [], second = []] = parts.map((part) => part.split(',').map(Number));
    if (parts.length < 4 || first.length < 8 || second.length < 9) return null;
    const [, paperOut, paused, , formatsWaiting, , , partlyRead] = first;
    const [, , headUp, ribbonOut, usesRibbon, , , , labelsLeft] = second;
    const faults: [unknown, Fault][] = [
      [headUp, 'coverOpen'],
      [paperOut, 'paperOut'],
      [ribbonOut && usesRibbon, 'ribbonOut'],
      [paused, 'paused'],
    ];
    return {
      fault: faults.find(([raised]) => raised)?.[1] ?? null,
      finished: formatsWaiting === 0 && partlyRead === 0 && labelsLeft === 0,
    };
  },
};
