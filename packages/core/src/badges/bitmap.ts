/** One byte for each dot, row by row from the top. 1 is black. */
export interface Bitmap {
  width: number;
  height: number;
  dots: Uint8Array;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function blank(width: number, height: number): Bitmap {
  const size = { width: Math.round(width), height: Math.round(height) };
  return { ...size, dots: new Uint8Array(size.width * size.height) };
}

export function fill({ width, dots }: Bitmap, box: Box): void {
  const [left, top] = [Math.round(box.x), Math.round(box.y)];
  const right = Math.min(width, left + Math.max(1, Math.round(box.width)));
  for (let y = top; y < top + Math.max(1, Math.round(box.height)); y++)
    dots.fill(1, y * width + left, y * width + right);
}

/** Puts the black dots of `piece` on `onto`, as white ones if `ink` is 0. What falls outside is lost. */
export function stamp(onto: Bitmap, piece: Bitmap, atX: number, atY: number, ink: 0 | 1 = 1): void {
  const [left, top] = [Math.round(atX), Math.round(atY)];
  const [first, end] = [Math.max(0, -left), Math.min(piece.width, onto.width - left)];
  const [from, to] = [piece.dots, onto.dots];
  for (let y = Math.max(0, -top); y < Math.min(piece.height, onto.height - top); y++) {
    const source = y * piece.width;
    const target = (top + y) * onto.width + left;
    for (let x = first; x < end; x++) if (from[source + x]) to[target + x] = ink;
  }
}

/** Without its white margins. Null if it is all white. */
export function trimmed(bitmap: Bitmap): Bitmap | null {
  const { width, dots } = bitmap;
  if (!dots.includes(1)) return null;
  const [top, bottom] = [Math.floor(dots.indexOf(1) / width), Math.floor(dots.lastIndexOf(1) / width)];
  let [left, right] = [width, 0];
  for (let y = top; y <= bottom; y++) {
    const row = dots.subarray(y * width, (y + 1) * width);
    if (row.includes(1))
      [left, right] = [Math.min(left, row.indexOf(1)), Math.max(right, row.lastIndexOf(1))];
  }
  const inside = blank(right - left + 1, bottom - top + 1);
  stamp(inside, bitmap, -left, -top);
  return inside;
}

/** A quarter turn clockwise. */
export function turned({ width, height, dots }: Bitmap): Bitmap {
  const result = new Uint8Array(dots.length);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) if (dots[y * width + x]) result[x * height + height - 1 - y] = 1;
  return { width: height, height: width, dots: result };
}

/** Eight dots to a byte, the first in the high bit. With `mirroredAt`, a row runs backwards from that bit. */
export function packRows({ width, height, dots }: Bitmap, rowBytes: number, mirroredAt?: number): Uint8Array {
  const packed = new Uint8Array(rowBytes * height);
  const [start, step] = mirroredAt === undefined ? [0, 1] : [mirroredAt, -1];
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      if (!dots[y * width + x]) continue;
      const bit = start + step * x;
      const index = y * rowBytes + (bit >> 3);
      packed[index] = (packed[index] ?? 0) | (0x80 >> (bit & 7));
    }
  return packed;
}
