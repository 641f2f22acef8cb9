import { type Bitmap, blank, trimmed } from './bitmap.ts';
import type { Picture, Pixels, Size } from './engine.ts';
import { lightness } from './photo.ts';

/** How far from the ground a tone must be to print, as a share of the farthest. */
const INK_FROM = 0.4;

/** What the logo was made to stand on: its corner's tone or, where that is clear, the opposite of its own. */
function groundOf(pixels: Pixels): number {
  if ((pixels[3] ?? 0) > 250) return lightness(pixels, 0);
  let [light, weight] = [0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    light += lightness(pixels, at) * (pixels[at + 3] ?? 0);
    weight += pixels[at + 3] ?? 0;
  }
  return light > 160 * weight ? 0 : 255;
}

/** Solid black on white whatever its colours, since a logo made for Welcome's dark field is often white. */
export function markOf(picture: Picture, box: Size): Bitmap | null {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const mark = blank(Math.max(1, picture.width * scale), Math.max(1, picture.height * scale));
  const pixels = picture.paint({ x: 0, y: 0, width: picture.width, height: picture.height }, mark);
  const ground = groundOf(pixels);
  const contrast = mark.dots.map(
    (_, dot) => (Math.abs(lightness(pixels, dot * 4) - ground) * (pixels[dot * 4 + 3] ?? 0)) / 255,
  );
  const threshold = INK_FROM * contrast.reduce((most, value) => Math.max(most, value), 32);
  return trimmed({ ...mark, dots: contrast.map((value) => (value > threshold ? 1 : 0)) });
}
