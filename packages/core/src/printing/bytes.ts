export function joined(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

export const ascii = (text: string): number[] => [...text].map((letter) => letter.charCodeAt(0));

/** Low byte first. */
export const twoBytes = (value: number): number[] => [value & 0xff, value >> 8];

/** Packed rows, in bands of at most `rows`. */
export function bandsOf(packed: Uint8Array, rowBytes: number, rows: number) {
  return Array.from({ length: Math.ceil(packed.length / rowBytes / rows) }, (_, band) => ({
    top: band * rows,
    bytes: packed.subarray(band * rows * rowBytes, (band + 1) * rows * rowBytes),
  }));
}
