import { type Bitmap, type Box, fill, stamp } from './bitmap.ts';
import type { Size } from './engine.ts';
import type { Label } from './label.ts';
import type { TextBlock, TextStyle } from './text.ts';

/** What layouts draw with. A picture that is missing or broken comes back as null. */
export interface Pen {
  text(text: string | null, style: TextStyle): TextBlock;
  logo(box: Size): Bitmap | null;
  photo(box: Size): Bitmap | null;
}

export const heightOf = (blocks: TextBlock[], gap: number): number =>
  blocks.reduce((sum, { height }) => (height > 0 ? sum + height + gap : sum), -gap);

/** Draws blocks one under another. `place` is where they sit in the box: 0 at the top, 1 at the bottom. */
export function column(sheet: Bitmap, blocks: TextBlock[], box: Box, place: number, gap = 0): void {
  let y = box.y + (box.height - heightOf(blocks, gap)) * place;
  for (const block of blocks) {
    block.drawOn(sheet, box.x, y);
    if (block.height > 0) y += block.height + gap;
  }
}

/** White capitals on black, to be read from across a room. */
export function band(sheet: Bitmap, pen: Pen, text: string, box: Box): void {
  fill(sheet, box);
  const inset = box.height / 4;
  const room = { width: box.width - 2 * inset, height: box.height * 0.92 };
  const size = box.height * 0.56;
  const words = pen.text(text, { ...room, size, least: size / 2, bold: true, caps: true, align: 'center' });
  words.drawOn(sheet, box.x + inset, box.y + (box.height - words.height) / 2, 0);
}

/** The logo, or the account's name in its place. */
export function brand(sheet: Bitmap, pen: Pen, label: Label, box: Box, align: 'left' | 'center'): void {
  const logo = pen.logo(box);
  if (logo) {
    const x = align === 'left' ? box.x : box.x + (box.width - logo.width) / 2;
    stamp(sheet, logo, x, box.y + (box.height - logo.height) / 2);
  } else
    column(
      sheet,
      [pen.text(label.accountName, { ...box, size: box.height / 2, bold: true, align })],
      box,
      0.5,
    );
}

/** A photo inside a hairline, which gives a pale wall an edge. Answers whether there is one. */
export function framedPhoto(sheet: Bitmap, pen: Pen, box: Box): boolean {
  const photo = pen.photo(box);
  if (!photo) return false;
  const { width, height } = photo;
  for (const y of [0, height - 2]) fill(photo, { x: 0, y, width, height: 2 });
  for (const x of [0, width - 2]) fill(photo, { x, y: 0, width: 2, height });
  stamp(sheet, photo, box.x, box.y);
  return true;
}
