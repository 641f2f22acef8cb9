import { installPrograms } from '../lib/install-programs.ts';
import { installAdvice } from '../lib/programs.ts';
import { TaskError, wasInterrupted } from '../lib/run.ts';
import { setUpSpeechModel } from '../lib/speech-model.ts';
import { runSuites } from '../suites/schedule.ts';
import { type Suite, suites } from '../suites/suites.ts';
import { describeTally } from '../suites/tally.ts';

function choose(names: string[]) {
  const known = suites.map((suite) => suite.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new TaskError(`There is no suite "${unknown}". Suites: ${known.join(', ')}.`);
  return suites.filter((suite) => names.length === 0 || names.includes(suite.name));
}

export async function run(names: string[]) {
  const chosen = choose(names);
  const uses = ({ needs = [], wants = [] }: Suite) => [...needs, ...wants];
  const missing = await installPrograms(chosen.flatMap(uses));
  const lacks = (suite: Suite) =>
    (process.env.CI === 'true' ? uses(suite) : (suite.needs ?? [])).filter((name) => missing.includes(name));
  const leftOut = chosen.filter((suite) => lacks(suite).length > 0);
  const advice = leftOut.map((suite) => `The ${suite.name} suite ${installAdvice(lacks(suite))}`);
  const allRequired = process.env.CI === 'true' || names.length > 0;
  if (allRequired && leftOut.length > 0) throw new TaskError(advice.join('\n'));

  if (chosen.flatMap(uses).includes('flite')) await setUpSpeechModel();
  const results = await runSuites(chosen.filter((suite) => !leftOut.includes(suite)));
  if (wasInterrupted()) throw new TaskError('Stopped.');

  console.log();
  for (const line of advice) console.log(`Left out. ${line}`);
  const total = { passed: 0, failed: 0, skipped: 0 };
  for (const [name, { passed, failed }] of results) {
    if (failed > 0) console.log(`Run the failed suite again with: npm test -- ${name}`);
    total.passed += passed;
    total.failed += failed;
  }
  console.log(describeTally(total));
  return total.failed > 0 ? 1 : 0;
}
