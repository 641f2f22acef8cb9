import { encode } from 'uqr';
import { type Bitmap, blank, fill } from './bitmap.ts';

/** The largest code of whole dots that fits `side`. The layout keeps the margin around it clear. */
export function qrCode(text: string, side: number): Bitmap {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  const module = Math.max(2, Math.floor(side / size));
  const code = blank(size * module, size * module);
  for (const [y, row] of data.entries())
    for (const [x, dark] of row.entries())
      if (dark) fill(code, { x: x * module, y: y * module, width: module, height: module });
  return code;
}
