import type { Reading } from '@visitor-sign/core/hearing';
import { type Outlook, type Row, START_TOKEN } from './adapters/moonshine.ts';

/** A row of the decoder's next step. `row` is its place in the batch, once it has been given one. */
export interface Step extends Row {
  row: number;
}

export const FIRST_STEP: Step = { parent: 0, token: START_TOKEN, row: 0 };

/** Follows several readings of a clip at once, a token at a time. */
export interface Search {
  paths: Step[];
  /** Those that have ended, best first. */
  readings: Reading[];
  /** Moves each path on by one token, and gives up those that are less likely than `hopeless`. */
  advance(outlooks: Outlook[], hopeless: number): void;
}

/** Gives each path its row in one batch, which costs far less than a step for each. */
export function batchOf(paths: Step[]): Row[] {
  const rows: Row[] = [];
  for (const path of paths) {
    const shared = rows.findIndex(({ parent, token }) => parent === path.parent && token === path.token);
    path.row = shared < 0 ? rows.push(path) - 1 : shared;
  }
  return rows;
}

/** The sum of two probabilities, all as logarithms. */
export const eitherOf = (a: number, b: number) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));
