import type { FontName, FontWeight } from '../fonts/index.ts';
import type { Box } from './bitmap.ts';

export interface Size {
  width: number;
  height: number;
}

/** Red, green, blue and alpha for each pixel, not premultiplied. */
export type Pixels = ArrayLike<number>;

/** Only Latin comes in two weights, which keeps 17 MB of East Asian faces off the tablet. */
export type Face = `${FontName}-bold` | 'latin-regular';

export interface TextSetting {
  text: string;
  /** Tried in this order for each letter. */
  faces: Face[];
  size: number;
  width: number;
  /** A multiple of the size. */
  lineHeight: number;
  letterSpacing: number;
  align: 'left' | 'center' | 'right';
  rightToLeft: boolean;
  /** What is left over is cut off with an ellipsis. */
  maxLines?: number;
}

export interface SetText {
  lines: number;
  /** Wider than the setting where a word had to be broken. */
  longestWord: number;
  /** Black on nothing, with its corner at `inset` across and down. */
  paint(size: Size, inset: number): Pixels;
  dispose(): void;
}

export interface Picture extends Size {
  paint(part: Box, size: Size): Pixels;
  dispose(): void;
}

/** What the renderer asks of Skia: CanvasKit on the server, and the native library on a tablet. */
export interface Engine {
  loadFace(face: Face, font: FontName, weight: FontWeight): Promise<void>;
  setText(setting: TextSetting): SetText;
  /** Null for bytes that are not a picture. */
  decode(bytes: Uint8Array): Picture | null;
}
