import { textOn } from '@visitor-sign/core/branding';
import PdfKit from 'pdfkit';
import { fontPath } from '../fonts.ts';
import { type Line, Pen, type TextStyle } from './pen.ts';

export const COLOURS = { ink: '#14201B', muted: '#52605A', hairline: '#D8DDD8', sunken: '#ECEFEB' };
export const MARGIN = 36;
const BAND = 56;
const FOOT = 44;
const LEADING = 1.45;

export const STYLES = {
  title: { size: 17, weight: 'bold', colour: COLOURS.ink },
  heading: { size: 11, weight: 'bold', colour: COLOURS.ink },
  body: { size: 10, weight: 'regular', colour: COLOURS.ink },
  note: { size: 9, weight: 'regular', colour: COLOURS.muted },
  cell: { size: 8, weight: 'regular', colour: COLOURS.ink },
  head: { size: 7.5, weight: 'bold', colour: COLOURS.muted },
  foot: { size: 7.5, weight: 'regular', colour: COLOURS.muted },
} satisfies Record<string, TextStyle>;

/** Whose document it is. */
export interface Letterhead {
  name: string;
  colour: string;
  /** A PNG or JPEG. */
  logo: Uint8Array | null;
}

export interface SheetOptions {
  title: string;
  letterhead: Letterhead;
  layout: 'portrait' | 'landscape';
  language?: string;
}

/** Something of a known height that stays on one page. */
export interface Block {
  height: number;
  draw(top: number): void;
  /** Repeated above it when it is the first on a page. */
  head?: Block;
  /** Room that must be left under it, so that a heading never ends a page. */
  keep?: number;
}

export interface Paged {
  pages: number;
  /** The file, drawn a page at a time as it is read. */
  content: AsyncGenerator<Uint8Array>;
}

export const lineHeight = (style: TextStyle): number => style.size * LEADING;
export const gap = (height: number): Block => ({ height, draw() {} });

/** A4 pages under an account's letterhead, each with its number. */
export class Sheets {
  readonly pdf: PDFKit.PDFDocument;
  readonly pen: Pen;
  /** Between the margins. */
  readonly width: number;
  readonly #bottom: number;
  readonly #options: SheetOptions;

  constructor(options: SheetOptions) {
    const { title, letterhead, layout, language = 'en' } = options;
    this.#options = options;
    this.pdf = new PdfKit({
      size: 'A4',
      layout,
      margin: 0,
      lang: language,
      font: fontPath('latin', 'bold'),
      displayTitle: true,
      info: { Title: title, Author: letterhead.name, Creator: 'Visitor Sign' },
    });
    this.pen = new Pen(this.pdf);
    this.width = this.pdf.page.width - 2 * MARGIN;
    this.#bottom = this.pdf.page.height - FOOT;
  }

  /** A block for each line. A right-to-left paragraph starts at the right. */
  text(text: string, style: TextStyle): Block[] {
    return this.pen.wrap(text, style, this.width).map((line) => ({
      height: lineHeight(style),
      draw: (top) => {
        const indent = line.direction === 'rtl' ? this.width - this.pen.width(line.text, style) : 0;
        this.pen.draw(line, style, MARGIN + indent, top + style.size);
      },
    }));
  }

  fill(colour: string, x: number, y: number, width: number, height: number): void {
    this.pdf.save().rect(x, y, width, height).fill(colour).restore();
  }

  #firstLine(text: string, style: TextStyle, room: number): Line {
    return this.pen.wrap(text, style, room)[0] ?? { text, direction: 'ltr' };
  }

  #letterhead(): void {
    const { name, colour, logo } = this.#options.letterhead;
    const style = { ...STYLES.heading, size: 13, colour: textOn(colour) };
    this.fill(colour, 0, 0, this.pdf.page.width, BAND);
    this.pen.draw(this.#firstLine(name, style, this.width - 160), style, MARGIN, BAND / 2 + 5);
    if (logo)
      this.pdf.image(Buffer.from(logo), MARGIN + this.width - 150, 12, {
        fit: [150, BAND - 24],
        align: 'right',
        valign: 'center',
      });
  }

  #foot(page: number, pages: number): void {
    const { title, letterhead } = this.#options;
    const [style, y] = [STYLES.foot, this.#bottom + 22];
    const number = `Page ${page} of ${pages}`;
    this.fill(letterhead.colour, MARGIN, y - 12, this.width, 0.5);
    this.pen.draw(this.#firstLine(`${letterhead.name} – ${title}`, style, this.width - 90), style, MARGIN, y);
    const left = MARGIN + this.width - this.pen.width(number, style);
    this.pen.draw({ text: number, direction: 'ltr' }, style, left, y);
  }

  async *#draw(pages: Block[][]): AsyncGenerator<Uint8Array> {
    this.#letterhead();
    for (const [index, blocks] of pages.entries()) {
      if (index > 0) this.pdf.addPage();
      let top = index === 0 ? BAND + 20 : MARGIN;
      for (const block of blocks) {
        block.draw(top);
        top += block.height;
      }
      this.#foot(index + 1, pages.length);
      for (let chunk = this.pdf.read(); chunk; chunk = this.pdf.read()) yield Buffer.from(chunk);
    }
    this.pdf.end();
    for await (const chunk of this.pdf) yield Buffer.from(chunk);
  }

  /** The title, and then the blocks in order. */
  paginate(blocks: Block[]): Paged {
    let page: Block[] = [];
    const pages = [page];
    let top = BAND + 20;
    for (const block of this.text(this.#options.title, STYLES.title).concat(gap(4), blocks)) {
      if (top + block.height + (block.keep ?? 0) > this.#bottom) {
        page = block.head ? [block.head] : [];
        pages.push(page);
        top = MARGIN + (block.head?.height ?? 0);
      }
      page.push(block);
      top += block.height;
    }
    return { pages: pages.length, content: this.#draw(pages) };
  }
}
