import { readdirSync } from 'node:fs';
import { availableParallelism, cpus } from 'node:os';
import { join } from 'node:path';
import type { Figure } from '../../bench/support/figure.ts';
import { table } from '../../bench/support/report.ts';
import { TaskError } from './run.ts';

/** A word that is a measure's whole name picks only that one, and any other picks those whose names hold it. */
export function findMeasures(folder: string, suffix: string, words: string[]) {
  const all = readdirSync(folder)
    .filter((file) => file.endsWith(suffix))
    .map((file) => ({ name: file.slice(0, -suffix.length), file: join(folder, file) }));
  const unknown = words.find((word) => !all.some(({ name }) => name.includes(word)));
  if (unknown) {
    const names = all.map(({ name }) => name).join(', ');
    throw new TaskError(`Nothing has "${unknown}" in its name. There are: ${names}.`);
  }
  const picks = (word: string, name: string) =>
    all.some((one) => one.name === word) ? name === word : name.includes(word);
  return all.filter(({ name }) => words.length === 0 || words.some((word) => picks(word, name)));
}

export type Measure = { name: string; take(): Promise<Figure[]> };

/** Takes the measures in turn and prints their figures. One that throws fails the run, after the rest. */
export async function report(measures: Measure[], { json }: { json: boolean }) {
  const machine = `${availableParallelism()} cores of ${cpus()[0]?.model}, ${process.platform}, Node ${process.version}`;
  if (!json) console.log(machine);
  const taken: Record<string, Figure[]> = {};
  const failed: string[] = [];
  for (const { name, take } of measures) {
    try {
      const figures = await take();
      taken[name] = figures;
      if (!json) console.log(table(name, figures));
    } catch (error) {
      failed.push(name);
      console.error(`\n${name} failed:`, error);
    }
  }
  if (json) console.log(JSON.stringify({ machine, measures: taken, failed }, null, 2));
  return failed.length === 0 ? 0 : 1;
}
