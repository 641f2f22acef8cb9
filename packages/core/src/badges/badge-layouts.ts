import type { BadgeLayout } from '../printers/index.ts';
import { type Bitmap, type Box, fill, stamp } from './bitmap.ts';
import type { Badge } from './label.ts';
import { band, brand, column, framedPhoto, type Pen } from './pen.ts';
import { qrCode } from './qr.ts';
import type { TextStyle } from './text.ts';

/** Layouts measure in hundredths of the badge's short side. */
interface Drawing {
  sheet: Bitmap;
  pen: Pen;
  badge: Badge;
  unit: number;
  /** The long side. */
  long: number;
  box(left: number, top: number, right: number, bottom: number): Box;
}

const MARGIN = 3;
const FAR = 100 - MARGIN;
const CODE = 30;
/** Four of the code's modules, which a scanner needs clear. */
const QUIET = 4;

function who({ sheet, pen, badge, unit }: Drawing, box: Box, size: number, align: TextStyle['align']) {
  const company = pen.text(badge.company, {
    ...box,
    height: 11 * unit,
    size: 7.5 * unit,
    least: 4.4 * unit,
    align,
  });
  const room = { width: box.width, height: box.height - company.height - unit };
  const name = pen.text(badge.name, { ...room, size: size * unit, least: 6 * unit, bold: true, align });
  column(sheet, [name, company], box, 0.5, unit);
}

function host({ pen, badge, unit }: Drawing, width: number) {
  return [
    pen.text(badge.hostName && 'Host', { width, height: 6 * unit, size: 4.2 * unit, caps: true }),
    pen.text(badge.hostName, { width, height: 11 * unit, size: 7 * unit, least: 3.8 * unit, bold: true }),
  ];
}

function date({ sheet, pen, badge, unit }: Drawing, box: Box, align: TextStyle['align']) {
  const height = Math.min(box.height, 8.5 * unit);
  column(sheet, [pen.text(badge.date, { ...box, height, size: 7 * unit, bold: true, align })], box, 0.5);
}

function code({ sheet, badge, unit }: Drawing, right: number, bottom: number) {
  const qr = qrCode(badge.code, CODE * unit);
  stamp(sheet, qr, right * unit - qr.width, bottom * unit - qr.height);
}

function classic(drawing: Drawing) {
  const { sheet, pen, badge, long, box, unit } = drawing;
  const end = long - MARGIN;
  brand(sheet, pen, badge, box(MARGIN, MARGIN, end - 62, 18), 'left');
  date(drawing, box(end - 58, MARGIN, end, 18), 'right');
  fill(sheet, box(MARGIN, 20.5, end, 21));
  const photo = framedPhoto(sheet, pen, box(MARGIN, 25, 50, 84));
  const left = photo ? 55 : MARGIN;
  who(drawing, box(left, 23, end, FAR - CODE - 2), photo ? 16 : 19, 'left');
  band(sheet, pen, badge.typeName, box(MARGIN, photo ? 84 : 87, photo ? 50 : 62, FAR));
  const below = box(left, FAR - CODE, end - CODE - QUIET, photo ? FAR + 1 : 83);
  column(sheet, host(drawing, below.width), below, 1, 0.3 * unit);
  code(drawing, end, FAR);
}

function nameFirst(drawing: Drawing) {
  const { sheet, pen, badge, long, box, unit } = drawing;
  const end = long - MARGIN;
  band(sheet, pen, badge.typeName, box(MARGIN, MARGIN, end - 62, 15));
  date(drawing, box(end - 58, MARGIN, end, 15), 'right');
  who(drawing, box(MARGIN, 17, end, 60), 24, 'center');
  fill(sheet, box(MARGIN, 62, end, 62.5));
  const left = framedPhoto(sheet, pen, box(MARGIN, 66, 30, FAR)) ? 35 : MARGIN;
  const between = box(left, 81, end - CODE - QUIET, FAR + 1);
  brand(sheet, pen, badge, box(left, 66, end - CODE - QUIET, 79), 'left');
  column(sheet, host(drawing, between.width), between, 1, 0.3 * unit);
  code(drawing, end, FAR);
}

function upright(drawing: Drawing) {
  const { sheet, pen, badge, long, box, unit } = drawing;
  const end = long - MARGIN;
  const foot = end - 11 - QUIET;
  const rule = foot - CODE - 3;
  brand(sheet, pen, badge, box(15, MARGIN, 85, 16), 'center');
  const tall = Math.min(60, (rule - 19) * 0.58);
  const photo = framedPhoto(sheet, pen, box(50 - tall * 0.42, 19, 50 + tall * 0.42, 19 + tall));
  who(drawing, box(MARGIN, photo ? 20 + tall : 19, FAR, rule - 1), photo ? 13 : 18, 'center');
  fill(sheet, box(MARGIN, rule, FAR, rule + 0.5));
  const beside = box(MARGIN, foot - CODE + 10, FAR - CODE - QUIET, foot + 1);
  date(drawing, box(MARGIN, foot - CODE, FAR - CODE - QUIET, foot - CODE + 9), 'left');
  column(sheet, host(drawing, beside.width), beside, 1, 0.3 * unit);
  code(drawing, FAR, foot);
  band(sheet, pen, badge.typeName, box(MARGIN, end - 11, FAR, end));
}

const LAYOUTS: Record<BadgeLayout, (drawing: Drawing) => void> = { classic, nameFirst, upright };

export function drawBadge(sheet: Bitmap, pen: Pen, badge: Badge): void {
  const unit = Math.min(sheet.width, sheet.height) / 100;
  LAYOUTS[badge.layout]({
    sheet,
    pen,
    badge,
    unit,
    long: Math.max(sheet.width, sheet.height) / unit,
    box: (left, top, right, bottom) => ({
      x: left * unit,
      y: top * unit,
      width: (right - left) * unit,
      height: (bottom - top) * unit,
    }),
  });
}
