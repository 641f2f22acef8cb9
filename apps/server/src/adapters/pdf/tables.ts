import type { Line, TextStyle } from './pen.ts';
import {
  type Block,
  COLOURS,
  gap,
  type Letterhead,
  lineHeight,
  MARGIN,
  type Paged,
  Sheets,
  STYLES,
} from './sheets.ts';

const PADDING = 3.5;
/** So that any row fits on a page. */
const MAX_CELL_LINES = 30;

export interface Table {
  heading?: string;
  /** `share` is a width relative to the other columns'. */
  columns: { title: string; share: number }[];
  rows: string[][];
}

export interface TableDocument {
  title: string;
  /** Lines under the title. */
  notes: string[];
  tables: Table[];
}

function tableBlocks(sheets: Sheets, { heading, columns, rows }: Table): Block[] {
  const whole = columns.reduce((sum, { share }) => sum + share, 0);
  const widths = columns.map(({ share }) => (share / whole) * sheets.width);

  // Most cells repeat one above them, and measuring is the slow part.
  const wrapped = new Map<string, Line[]>();
  function wrap(text: string, style: TextStyle, width: number): Line[] {
    const key = `${width} ${style.size} ${text}`;
    const known = wrapped.get(key);
    if (known) return known;
    const lines = sheets.pen.wrap(text, style, width - 2 * PADDING);
    if (lines.length > MAX_CELL_LINES)
      lines.splice(MAX_CELL_LINES - 1, Infinity, { text: '…', direction: 'ltr' });
    wrapped.set(key, lines);
    return lines;
  }

  function row(texts: string[], style: TextStyle, head?: Block): Block {
    const cells = widths.map((width, index) => ({ width, lines: wrap(texts[index] ?? '', style, width) }));
    const height = Math.max(...cells.map(({ lines }) => lines.length)) * lineHeight(style) + 1.5 * PADDING;
    function draw(top: number) {
      if (head) sheets.fill(COLOURS.hairline, MARGIN, top + height - 0.5, sheets.width, 0.5);
      else sheets.fill(COLOURS.sunken, MARGIN, top, sheets.width, height);
      let left = MARGIN + PADDING;
      for (const { width, lines } of cells) {
        for (const [index, line] of lines.entries())
          sheets.pen.draw(line, style, left, top + PADDING + style.size + index * lineHeight(style));
        left += width;
      }
    }
    return { height, draw, head };
  }

  const head = row(
    columns.map(({ title }) => title),
    STYLES.head,
  );
  const body = rows.map((cells) => row(cells, STYLES.cell, head));
  const first = body[0]?.height ?? 0;
  const titles = heading ? sheets.text(heading, STYLES.heading) : [];
  return [
    gap(12),
    ...titles.map((line) => ({ ...line, height: line.height + 4, keep: head.height + first })),
    { ...head, keep: first },
  ].concat(body);
}

export function tablePdf(letterhead: Letterhead, { title, notes, tables }: TableDocument): Paged {
  const sheets = new Sheets({ title, letterhead, layout: 'landscape' });
  return sheets.paginate(
    notes
      .flatMap((note) => sheets.text(note, STYLES.note))
      .concat(tables.flatMap((one) => tableBlocks(sheets, one))),
  );
}
