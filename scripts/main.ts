import { installPackages } from './lib/install.ts';
import { TaskError } from './lib/run.ts';

type Task = { run(args: string[]): Promise<number> };

// Loaded on demand, since a task may import packages that are not installed yet.
const tasks: Record<string, () => Promise<Task>> = {
  bench: () => import('./tasks/bench.ts'),
  build: () => import('./tasks/build.ts'),
  demo: () => import('./tasks/demo.ts'),
  lint: () => import('./tasks/lint.ts'),
  package: () => import('./tasks/package.ts'),
  prove: () => import('./tasks/prove.ts'),
  screenshots: () => import('./tasks/screenshots.ts'),
  simulate: () => import('./tasks/simulate.ts'),
  start: () => import('./tasks/start.ts'),
  test: () => import('./tasks/test.ts'),
  typecheck: () => import('./tasks/typecheck.ts'),
};

Object.assign(process.env, { DO_NOT_TRACK: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' });

const [name = '', ...args] = process.argv.slice(2);
try {
  const load = tasks[name];
  if (!load) throw new TaskError(`There is no task "${name}". Tasks: ${Object.keys(tasks).join(', ')}.`);
  await installPackages();
  process.exitCode = await (await load()).run(args);
} catch (error) {
  if (!(error instanceof TaskError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
