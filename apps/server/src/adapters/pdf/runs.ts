import { type FontName, fontOf } from '@visitor-sign/core/fonts';
import bidiFactory from 'bidi-js';

// Its types describe an ES module, and Node loads its CommonJS build.
const bidi = (bidiFactory as unknown as typeof bidiFactory.default)();

/** Latin, Greek, Cyrillic and common punctuation: one face, from left to right. */
const PLAIN = /^[\u0020-\u052f\u1e00-\u1fff\u2010-\u2027]*$/;
const JOINS_THE_LAST = /[\p{M}\u200c\u200d]/u;
const DIRECTION_MARK = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/;
const RIGHT_TO_LEFT_FACES: readonly FontName[] = ['arabic', 'hebrew'];

export type Direction = 'ltr' | 'rtl';

/** Text in one face, in the order in which the font engine must be given it. */
export interface Run {
  font: FontName;
  text: string;
}

export function directionOf(text: string): Direction {
  return !PLAIN.test(text) && bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

/** The engine turns a run round by its script alone, which is wrong for Arabic digits and for punctuation. */
function forTheEngine({ font, text, level }: Run & { level: number }): Run {
  const rightToLeft = level % 2 === 1;
  if (rightToLeft === RIGHT_TO_LEFT_FACES.includes(font)) return { font, text };
  const turned = [...text].reverse().map((one) => (rightToLeft && bidi.getMirroredCharacter(one)) || one);
  return { font, text: turned.join('') };
}

/** One line as runs, from left to right as they are seen. */
export function runsOf(line: string, direction: Direction): Run[] {
  if (direction === 'ltr' && PLAIN.test(line)) return [{ font: 'latin', text: line }];
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: (Run & { level: number; start: number })[] = [];
  for (const { 0: character, index } of line.matchAll(/./gsu)) {
    if (DIRECTION_MARK.test(character)) continue;
    const [last, level, font] = [runs.at(-1), embedding.levels[index] ?? 0, fontOf(character)];
    if (last && (JOINS_THE_LAST.test(character) || (last.font === font && last.level === level)))
      last.text += character;
    else runs.push({ font, text: character, level, start: index });
  }
  const order = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start)).map(forTheEngine);
}
