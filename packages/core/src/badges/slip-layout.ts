import type { Paper } from '../printers/index.ts';
import { type Bitmap, blank, fill, stamp } from './bitmap.ts';
import type { Slip } from './label.ts';
import { band, brand, column, heightOf, type Pen } from './pen.ts';
import { qrCode } from './qr.ts';

/** Tried in turn until everything fits a label of a fixed length. */
const SCALES = [1, 0.85, 0.7, 0.6];

/** One strip across the slip. It is measured first, and drawn once its place is known. */
interface Strip {
  height: number;
  draw(sheet: Bitmap, y: number): void;
}

function stripsOf(pen: Pen, slip: Slip, paper: Paper, scale: number): Strip[] {
  const margin = Math.round(paper.dpi / 16);
  const width = paper.across - 2 * margin;
  // A millimetre on 80 mm paper, and less on narrower.
  const mm = scale * Math.min(paper.dpi / 25.4, paper.across / 62);
  const across = (y: number, height: number, from = 0, to = 1) => ({
    x: margin + from * width,
    y,
    width: (to - from) * width,
    height,
  });

  const head: Strip = {
    height: margin + 11 * mm,
    draw(sheet, y) {
      brand(sheet, pen, slip, across(y + margin, 9 * mm, 0, 0.5), 'left');
      band(sheet, pen, slip.title, across(y + margin + mm, 7 * mm, 0.54));
    },
  };

  const qr = slip.code ? qrCode(slip.code, Math.max(17 * mm, paper.dpi / 2)) : null;
  const room = width - (qr ? qr.width + 3 * mm : 0);
  const person = [
    pen.text(slip.typeName, { width: room, height: 4 * mm, size: 2.7 * mm, caps: true }),
    pen.text(slip.name, { width: room, height: 15 * mm, size: 6 * mm, least: 3 * mm, bold: true }),
    pen.text(slip.company, { width: room, height: 9 * mm, size: 3.4 * mm }),
  ];
  const tall = Math.max(heightOf(person, mm / 2), qr?.height ?? 0);
  const who: Strip = {
    height: tall + 4 * mm,
    draw(sheet, y) {
      column(sheet, person, across(y + mm, tall), 0.5, mm / 2);
      if (qr) stamp(sheet, qr, margin + width - qr.width, y + mm);
    },
  };

  const rows = slip.rows.map(({ label, value }): Strip => {
    const asked = pen.text(label, { width: width * 0.35, height: 15 * mm, size: 3 * mm, least: 2.4 * mm });
    const style = { width: width * 0.62, height: 20 * mm, size: 3.3 * mm, least: 2.7 * mm, bold: true };
    const given = pen.text(value, style);
    return {
      height: Math.max(asked.height, given.height) + 2.6 * mm,
      draw(sheet, y) {
        fill(sheet, across(y, paper.dpi / 200));
        asked.drawOn(sheet, margin, y + 1.6 * mm);
        given.drawOn(sheet, margin + width * 0.38, y + 1.4 * mm);
      },
    };
  });
  return [head, who, ...rows];
}

const lengthOf = (strips: Strip[]) => strips.reduce((sum, { height }) => sum + height, 0);

export function drawSlip(pen: Pen, slip: Slip, paper: Paper): Bitmap {
  const fits = (strips: Strip[]) => !paper.precut || lengthOf(strips) <= paper.along;
  let strips: Strip[] = [];
  for (const scale of SCALES) {
    strips = stripsOf(pen, slip, paper, scale);
    if (fits(strips)) break;
  }
  while (!fits(strips)) strips.pop();

  // Brother's wide head refuses anything shorter than an inch.
  const length = paper.precut ? paper.along : Math.max(lengthOf(strips), paper.dpi + 1);
  const sheet = blank(paper.across, length);
  let y = 0;
  for (const strip of strips) {
    strip.draw(sheet, y);
    y += strip.height;
  }
  return sheet;
}
