import { encode } from 'uqr';

/** A QR code as one SVG path on a square grid, quiet zone included. */
export function qrPath(value: string): { path: string; grid: number } {
  const { data, size } = encode(value, { ecc: 'M', border: 4 });
  const runs = data.flatMap((row, y) =>
    Array.from(
      row.map(Number).join('').matchAll(/1+/g),
      ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { path: runs.join(''), grid: size };
}
