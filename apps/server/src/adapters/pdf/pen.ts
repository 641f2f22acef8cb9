import type { FontName, FontWeight } from '@visitor-sign/core/fonts';
import { fontPath } from '../fonts.ts';
import { type Direction, directionOf, runsOf } from './runs.ts';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  colour: string;
}

export interface Line {
  text: string;
  /** Its paragraph's. */
  direction: Direction;
}

/** Their glyphs do not map back to letters, so the text is also stored as such, for search and copying. */
const NEEDS_ACTUAL_TEXT = /[\u0300-\u036f\u0900-\u097f\u0e00-\u0e7f\u1e00-\u1eff]/;

const segmenters = (['word', 'grapheme'] as const).map(
  (granularity) => new Intl.Segmenter('en', { granularity }),
);

/** Sets text in any script. PDFKit by itself has one face at a time and no right-to-left order. */
export class Pen {
  readonly #pdf: PDFKit.PDFDocument;
  readonly #loaded = new Set<string>();
  #face = '';
  #colour = '';

  constructor(pdf: PDFKit.PDFDocument) {
    this.#pdf = pdf;
    pdf.on('pageAdded', () => {
      this.#colour = '';
    });
  }

  #use(font: FontName, { size, weight }: TextStyle): PDFKit.PDFDocument {
    const face = `${font}-${weight}`;
    if (!this.#loaded.has(face)) this.#pdf.registerFont(face, fontPath(font, weight));
    if (face !== this.#face) this.#pdf.font(face);
    this.#loaded.add(face);
    this.#face = face;
    return this.#pdf.fontSize(size);
  }

  width(text: string, style: TextStyle): number {
    let width = 0;
    for (const run of runsOf(text, 'ltr')) width += this.#use(run.font, style).widthOfString(run.text);
    return width;
  }

  /** Pieces that each fit: by spaces, then by words for scripts that have none, then by letters. */
  #pieces(piece: string, style: TextStyle, room: number, depth = 0): string[] {
    const segmenter = segmenters[depth];
    if (!segmenter || this.width(piece, style) <= room) return [piece];
    return [...segmenter.segment(piece)].flatMap(({ segment }) =>
      this.#pieces(segment, style, room, depth + 1),
    );
  }

  wrap(text: string, style: TextStyle, room: number): Line[] {
    return text.split(/\r\n|[\r\n]/).flatMap((typed) => {
      const paragraph = typed.replaceAll('\t', ' ');
      const direction = directionOf(paragraph);
      if (paragraph.length < 200 && this.width(paragraph, style) <= room)
        return { text: paragraph, direction };
      const lines = [''];
      let used = 0;
      for (const piece of paragraph.split(/(?<= )/).flatMap((word) => this.#pieces(word, style, room))) {
        const width = this.width(piece, style);
        if (used > 0 && used + width > room) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += piece;
        used += width;
      }
      return lines.map((line) => ({ text: line.trimEnd(), direction }));
    });
  }

  /** `y` is the baseline. */
  draw({ text, direction }: Line, style: TextStyle, x: number, y: number): void {
    if (style.colour !== this.#colour) this.#pdf.fillColor(style.colour);
    this.#colour = style.colour;
    let left = x;
    for (const run of text ? runsOf(text, direction) : []) {
      const pdf = this.#use(run.font, style);
      const marked = NEEDS_ACTUAL_TEXT.test(run.text);
      if (marked) pdf.markContent('Span', { actual: run.text });
      pdf.text(run.text, left, y, { lineBreak: false, baseline: 'alphabetic' });
      if (marked) pdf.endMarkedContent();
      left = pdf.x;
    }
  }
}
