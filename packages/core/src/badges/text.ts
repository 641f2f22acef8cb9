import { fontOf, fontsFor } from '../fonts/index.ts';
import { type Bitmap, blank, stamp } from './bitmap.ts';
import type { Engine, Face, SetText, Size, TextSetting } from './engine.ts';

export interface TextStyle extends Size {
  /** The largest size. It shrinks from there to fit, down to `least`. */
  size: number;
  least?: number;
  bold?: boolean;
  /** Small spaced capitals. */
  caps?: boolean;
  align?: TextSetting['align'];
}

export interface TextBlock {
  height: number;
  drawOn(bitmap: Bitmap, x: number, y: number, ink?: 0 | 1): void;
}

const SHRINK = 0.92;
/** More than any label has room for, and it bounds the work of fitting. */
const MAX_LETTERS = 300;
/** Emoji have no face here, and direction overrides would let a name read as another. */
const UNDRAWN = /[\p{Emoji_Presentation}\u202a-\u202e\u2066-\u2069]|\p{Extended_Pictographic}?\ufe0f/gu;
const TALL = ['arabic', 'devanagari', 'thai'];

const tidy = (text: string): string =>
  [...text.normalize('NFC').replace(UNDRAWN, '').replace(/\s+/g, ' ').trim()].slice(0, MAX_LETTERS).join('');

function settingOf(
  typed: string,
  { width, bold, caps, align = 'left' }: TextStyle,
  size: number,
): TextSetting {
  const fonts = fontsFor(typed);
  // Spacing would pull joined letters apart.
  const spaced = caps && fonts.length === 1;
  const firstFont = fontOf(/\p{L}/u.exec(typed)?.[0] ?? '');
  return {
    text: caps ? typed.toUpperCase() : typed,
    faces: fonts.map((font): Face => (font === 'latin' && !bold ? 'latin-regular' : `${font}-bold`)),
    size,
    width: Math.floor(width),
    lineHeight: fonts.some((font) => TALL.includes(font)) ? 1.45 : 1.18,
    letterSpacing: spaced ? size * 0.08 : 0,
    align,
    rightToLeft: firstFont === 'arabic' || firstFont === 'hebrew',
  };
}

function toBlock(set: SetText, { size, width, lineHeight }: TextSetting): TextBlock {
  const height = Math.ceil(set.lines * size * lineHeight);
  // Accents and tails reach beyond their line.
  const inset = Math.ceil(size / 4);
  const ink = blank(width + 2 * inset, height + 2 * inset);
  const { dots } = ink;
  const pixels = set.paint(ink, inset);
  set.dispose();
  // The stems of small letters are thinner than a dot, and would drop out at half cover.
  const inkFrom = size < 22 ? 88 : 127;
  for (let dot = 0; dot < dots.length; dot++) if ((pixels[dot * 4 + 3] ?? 0) > inkFrom) dots[dot] = 1;
  return { height, drawOn: (bitmap, x, y, colour) => stamp(bitmap, ink, x - inset, y - inset, colour) };
}

/** Sets a text as large as its box allows: with whole words if it can, then broken ones, and last cut short. */
export function fitText(engine: Engine, typed: string | null, style: TextStyle): TextBlock {
  const text = tidy(typed ?? '');
  if (text === '') return { height: 0, drawOn() {} };
  const least = Math.floor(style.least ?? style.size * 0.6);
  const linesIn = ({ size, lineHeight }: TextSetting) => Math.floor(style.height / (size * lineHeight));

  for (const wholeWords of [true, false])
    for (let size = Math.floor(style.size); size >= least; size = Math.floor(size * SHRINK)) {
      const setting = settingOf(text, style, size);
      if (linesIn(setting) === 0) continue;
      const set = engine.setText(setting);
      if (set.lines <= linesIn(setting) && (!wholeWords || set.longestWord <= setting.width))
        return toBlock(set, setting);
      set.dispose();
    }
  const smallest = settingOf(text, style, least);
  return toBlock(engine.setText({ ...smallest, maxLines: Math.max(1, linesIn(smallest)) }), smallest);
}
