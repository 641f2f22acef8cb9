import { join } from 'node:path';
import { expoExport } from '../lib/expo.ts';
import { appDir, cacheDir } from '../lib/paths.ts';
import type { ProgramName } from '../lib/programs.ts';
import type { Command, Outcome, RunOptions } from '../lib/run.ts';
import { buildWebApp } from '../lib/web-build.ts';
import { withPostgres } from './postgres.ts';
import { summaries, type Tally, tally } from './tally.ts';

type Runner = (command: Command, options?: RunOptions) => Promise<Outcome>;

export type Suite = {
  name: string;
  needs?: ProgramName[];
  /** Without these, only their own tests are skipped. CI insists on them. */
  wants?: ProgramName[];
  /** Work that can be done beside the other suites. */
  prepare?: () => Promise<void>;
  /** It fills the cores by itself, so it runs after the others. */
  alone?: boolean;
  test(run: Runner): Promise<Tally>;
};

/** Each test file is a process, which would otherwise strip and compile the same sources again. */
async function nodeTests(run: Runner, command: Command, env?: NodeJS.ProcessEnv) {
  const cached = { NODE_COMPILE_CACHE: join(cacheDir, 'node'), ...env };
  return tally(await run(command, { env: cached }), summaries.node);
}

const testsOf = (workspace: string): Command => ['npm', 'test', '--workspace', workspace];

function nativeExport(platform: 'ios' | 'android'): Suite {
  return {
    name: platform,
    async test(run) {
      const { command, options, folder } = expoExport(platform);
      const exported = await run(command, options);
      if (exported.code !== 0) return tally(exported);
      return tally(await run([process.execPath, 'scripts/native/check-bundle.ts', folder]));
    },
  };
}

/** The slowest come first, so that the cores finish together. */
export const suites: Suite[] = [
  {
    name: 'browser',
    needs: ['chromium', 'fonts', 'poppler', 'caddy'],
    wants: ['openldap', 'flite'],
    prepare: buildWebApp,
    alone: true,
    test: async (run) => tally(await run(['playwright', 'test', '--config', 'e2e']), summaries.playwright),
  },
  {
    name: 'app',
    async test(run) {
      const command: Command = ['npm', 'test', '--', '--cacheDirectory', join(cacheDir, 'jest')];
      return tally(await run(command, { cwd: appDir }), summaries.jest);
    },
  },
  nativeExport('ios'),
  nativeExport('android'),
  {
    name: 'postgres',
    needs: ['postgresql', 'poppler'],
    wants: ['openldap', 'flite'],
    test: (run) => withPostgres((url) => nodeTests(run, testsOf('apps/server'), { TEST_DATABASE_URL: url })),
  },
  {
    name: 'server',
    needs: ['poppler'],
    wants: ['openldap', 'gammu', 'flite'],
    test: (run) => nodeTests(run, testsOf('apps/server'), { TEST_DATABASE_URL: undefined }),
  },
  {
    name: 'cluster',
    needs: ['postgresql', 'caddy'],
    test: (run) => nodeTests(run, [process.execPath, '--test', 'proofs/*.test.ts']),
  },
  { name: 'core', test: (run) => nodeTests(run, testsOf('packages/core')) },
  {
    name: 'scripts',
    test: (run) => nodeTests(run, [process.execPath, '--test', 'scripts/**/*.test.ts']),
  },
];
