import { availableParallelism } from 'node:os';
import { secondsSince } from '../lib/progress.ts';
import { run, TaskError, wasInterrupted } from '../lib/run.ts';
import type { Suite } from './suites.ts';
import { describeTally, type Tally } from './tally.ts';

/** Runs a suite. Beside others its output would be a jumble, so it is shown only on failure. */
async function runSuite(suite: Suite, live: boolean): Promise<Tally> {
  const start = performance.now();
  let log = '';
  let result: Tally;
  console.log(`${suite.name}: started`);
  try {
    await suite.prepare?.();
    result = await suite.test(async (command, options) => {
      const outcome = await run(command, { ...options, output: live ? 'echo' : undefined });
      if (!live) log += outcome.output;
      return outcome;
    });
  } catch (error) {
    if (!(error instanceof TaskError)) throw error;
    log += error.message;
    result = { passed: 0, failed: 1, skipped: 0 };
  }
  if (result.failed > 0) console.log(log);
  const skipped = result.skipped > 0 ? `, ${result.skipped} skipped` : '';
  const verdict = result.failed > 0 ? 'FAILED' : 'ok';
  console.log(`${suite.name}: ${verdict} (${describeTally(result)}${skipped}; ${secondsSince(start)})`);
  return result;
}

async function inLanes(jobs: (() => Promise<unknown>)[], lanes: number) {
  const queue = jobs.values();
  const lane = async () => {
    for (const job of queue) if (!wasInterrupted()) await job();
  };
  await Promise.all(Array.from({ length: lanes }, lane));
}

export async function runSuites(suites: Suite[]): Promise<Map<string, Tally>> {
  const results = new Map<string, Tally>();
  const job = (suite: Suite) => async () =>
    results.set(suite.name, await runSuite(suite, suite.alone || suites.length === 1));
  // A preparation that fails here is tried again, and reported, when its suite runs.
  const headStart = (suite: Suite) => async () => suite.prepare?.().catch(() => {});

  // Each runner spreads over several cores by itself.
  const lanes = Math.max(2, Math.floor(availableParallelism() / 2));
  await inLanes(
    suites.map((suite) => (suite.alone ? headStart(suite) : job(suite))),
    lanes,
  );
  await inLanes(suites.filter((suite) => suite.alone).map(job), 1);
  return results;
}
