import { stripVTControlCharacters } from 'node:util';
import type { Outcome } from '../lib/run.ts';

export type Tally = { passed: number; failed: number; skipped: number };

/** For each count, the pattern that finds it in a runner's closing summary. */
type Summary = Record<keyof Tally, RegExp>;

export const summaries = {
  node: {
    passed: /^ℹ pass (\d+)$/gm,
    failed: /^ℹ (?:fail|cancelled) (\d+)$/gm,
    skipped: /^ℹ skipped (\d+)$/gm,
  },
  jest: {
    passed: /^Tests:.* (\d+) passed/gm,
    failed: /^Tests:.* (\d+) failed/gm,
    skipped: /^Tests:.* (\d+) skipped/gm,
  },
  playwright: {
    passed: /^ {2}(\d+) passed/gm,
    failed: /^ {2}(\d+) (?:failed|interrupted|did not run)$/gm,
    skipped: /^ {2}(\d+) skipped$/gm,
  },
} satisfies Record<string, Summary>;

/** Counts a run's tests. Without a summary, the run itself is the one test. */
export function tally({ code, output }: Outcome, summary?: Summary): Tally {
  if (!summary) return { passed: code === 0 ? 1 : 0, failed: code === 0 ? 0 : 1, skipped: 0 };
  const text = stripVTControlCharacters(output);
  const count = (pattern: RegExp) => text.matchAll(pattern).reduce((sum, match) => sum + Number(match[1]), 0);
  const passed = count(summary.passed);
  // A runner that crashed, or found nothing to run, must not look like a success.
  const broke = code !== 0 || passed === 0;
  return { passed, failed: count(summary.failed) || (broke ? 1 : 0), skipped: count(summary.skipped) };
}

export const describeTally = ({ passed, failed }: Tally) => `${passed} passed, ${failed} failed`;
