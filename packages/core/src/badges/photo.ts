import { type Bitmap, blank } from './bitmap.ts';
import type { Picture, Pixels, Size } from './engine.ts';

/** Where the face's middle tone is put. Above half, because a thermal dot spreads and prints dark. */
const FACE_TONE = 0.62;
const SHARPEN = 0.9;

export const lightness = (pixels: Pixels, at: number): number =>
  (77 * (pixels[at] ?? 0) + 150 * (pixels[at + 1] ?? 0) + 29 * (pixels[at + 2] ?? 0)) >> 8;

function levelAt(counts: number[], share: number): number {
  let left = share * counts.reduce((sum, count) => sum + count, 0);
  return counts.findIndex((count) => {
    left -= count;
    return left < 0;
  });
}

/** Stretches the greys, and exposes for the middle of the picture, so that a dark or backlit face shows. */
function toneCurve(greys: Uint8Array, { width, height }: Size): number[] {
  const [all, face] = [new Array<number>(256).fill(0), new Array<number>(256).fill(0)];
  for (let y = 0; y < height; y += 2)
    for (let x = 0; x < width; x += 2) {
      const grey = greys[y * width + x] ?? 0;
      all[grey] = (all[grey] ?? 0) + 1;
      if (Math.abs(x / width - 0.5) < 0.16 && Math.abs(y / height - 0.47) < 0.14)
        face[grey] = (face[grey] ?? 0) + 1;
    }
  const black = Math.min(levelAt(all, 0.01), 96);
  // A face that is the lightest thing in view still keeps some shade.
  const white = Math.max(levelAt(all, 0.98), Math.min(255, levelAt(face, 0.5) + 24));
  const range = Math.max(white - black, 48);
  const stretched = (grey: number) => Math.min(1, Math.max(0, (grey - black) / range));
  const middle = Math.min(0.95, Math.max(0.05, stretched(levelAt(face, 0.5))));
  const gamma = Math.min(1.2, Math.max(0.35, Math.log(FACE_TONE) / Math.log(middle)));
  return all.map((_, grey) => 255 * stretched(grey) ** gamma);
}

/** Floyd and Steinberg's error diffusion, to and fro, with edges sharpened so that eyes and mouth survive. */
function dither(pixels: Pixels, size: Size): Bitmap {
  const bitmap = blank(size.width, size.height);
  const { width, height, dots } = bitmap;
  const greys = new Uint8Array(dots.length);
  for (let dot = 0; dot < greys.length; dot++) greys[dot] = lightness(pixels, dot * 4);
  const curve = toneCurve(greys, bitmap);
  const tones = new Float32Array(dots.length);
  for (let dot = 0; dot < tones.length; dot++) tones[dot] = curve[greys[dot] ?? 0] ?? 0;

  let owed = new Float32Array(width + 2);
  for (let y = 0; y < height; y++) {
    const below = new Float32Array(width + 2);
    const step = y % 2 === 0 ? 1 : -1;
    let carried = 0;
    for (let x = step > 0 ? 0 : width - 1; x >= 0 && x < width; x += step) {
      const dot = y * width + x;
      const tone = tones[dot] ?? 0;
      const beside = x < 2 || x >= width - 2 ? 2 * tone : (tones[dot - 2] ?? 0) + (tones[dot + 2] ?? 0);
      const around = (beside + (tones[dot - 2 * width] ?? tone) + (tones[dot + 2 * width] ?? tone)) / 4;
      const wanted =
        Math.min(255, Math.max(0, tone + SHARPEN * (tone - around))) + carried + (owed[x + 1] ?? 0);
      if (wanted < 128) dots[dot] = 1;
      const error = (wanted < 128 ? wanted : wanted - 255) / 16;
      carried = 7 * error;
      below[x + 1 - step] = (below[x + 1 - step] ?? 0) + 3 * error;
      below[x + 1] = (below[x + 1] ?? 0) + 5 * error;
      below[x + 1 + step] = error;
    }
    owed = below;
  }
  return bitmap;
}

/** The middle of the picture, filling `box`. */
export function portraitOf(picture: Picture, box: Size): Bitmap {
  const size = { width: Math.round(box.width), height: Math.round(box.height) };
  const scale = Math.min(picture.width / size.width, picture.height / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  const part = { x: (picture.width - width) / 2, y: (picture.height - height) / 2, width, height };
  return dither(picture.paint(part, size), size);
}
