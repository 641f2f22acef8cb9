import { join } from 'node:path';
import type { Figure } from '../bench/support/figure.ts';
import { root } from '../scripts/lib/paths.ts';
import { runOrFail } from '../scripts/lib/run.ts';
import { withPostgres } from '../scripts/suites/postgres.ts';

const ROUND = 10_000;
const SQLITE_SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const POSTGRES_SEEDS = [11];
const AT_ONCE = 2;

type Outcome = { statuses: Record<string, number>; slowestMs: number; faults: string[] };

/** Each round has a process and a server of its own, so that a crash shows and a seed can be played again. */
async function playRound(seed: number, databaseUrl: string): Promise<Outcome> {
  const main = join(root, 'apps/server/src/testing/bad-requests/main.ts');
  const env = { TEST_DATABASE_URL: databaseUrl };
  const output = await runOrFail([process.execPath, main, `${seed}`, `${ROUND}`], { env });
  const outcome: Outcome = JSON.parse(/^\{"statuses".*$/m.exec(output)?.[0] ?? output);
  console.error(`Seed ${seed}:`, outcome.faults.slice(0, 20).join('\n') || 'no fault');
  return outcome;
}

async function figuresOf(engine: string, seeds: number[], databaseUrl = ''): Promise<Figure[]> {
  const waiting = seeds.values();
  const outcomes: Outcome[] = [];
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      for (const seed of waiting) outcomes.push(await playRound(seed, databaseUrl));
    }),
  );
  const faults = outcomes.flatMap((outcome) => outcome.faults);
  if (faults.length > 0) throw new Error(`${faults.length} faults on ${engine}`);
  const counted = (what: string, status: RegExp): Figure => ({
    name: `${engine}: ${what}`,
    value: outcomes
      .flatMap(({ statuses }) => Object.entries(statuses))
      .reduce((sum, [code, count]) => (status.test(code) ? sum + count : sum), 0),
    unit: '',
  });
  return [
    counted('bad requests, each answered', /./),
    counted('passed the schema and were carried out', /^[23]/),
    counted('refused as invalid', /^400/),
    counted('stopped at a guard or a rate limit', /^(401|403|429)/),
    counted('answered 5xx', /^5/),
    {
      name: `${engine}: slowest answer`,
      value: Math.max(...outcomes.map((one) => one.slowestMs)),
      unit: 'ms',
    },
  ];
}

export const measure = async (): Promise<Figure[]> => [
  ...(await figuresOf('SQLite', SQLITE_SEEDS)),
  ...(await withPostgres((url) => figuresOf('PostgreSQL', POSTGRES_SEEDS, url))),
];
