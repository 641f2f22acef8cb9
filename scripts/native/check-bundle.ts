// Fails if a native bundle relies on the DOM, or on JavaScript that Hermes lacks. Takes the folder of an export.
import { globSync, readFileSync } from 'node:fs';
import { createRequire, SourceMap } from 'node:module';
import { dirname, join } from 'node:path';
import { runOrFail } from '../lib/run.ts';
import { HERMES_RELEASE } from './hermes-has.ts';
import { scan } from './hermes-scan.ts';
import { problemsOf } from './verdict.ts';

const require = createRequire(import.meta.url);
const compiler = require.resolve('hermes-compiler/package.json');
if (!require(compiler).version.startsWith(HERMES_RELEASE))
  throw new Error('Hermes has changed. Bring scripts/native/hermes-has.ts up to date with its source.');

const [bundle] = globSync(join(process.argv[2] ?? '', '_expo/static/js/*/*.js'));
if (!bundle) throw new Error(`There is no bundle in ${process.argv[2]}.`);

const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
const problems = problemsOf(
  scan(readFileSync(bundle, 'utf8')).flatMap(({ line, column, ...mention }) => {
    const origin = map.findEntry(line - 1, column);
    // Metro's own first lines have no file, or one that starts with a zero byte.
    if (!('originalSource' in origin) || origin.originalSource.startsWith('\0')) return [];
    return { ...mention, file: origin.originalSource, line: origin.originalLine + 1 };
  }),
);
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exit(1);

// Hermes's own compiler judges the syntax, and the regular expressions. It is not published for Linux on Arm.
const host = process.platform === 'darwin' ? 'osx-bin' : process.arch === 'x64' ? 'linux64-bin' : null;
if (host) {
  const hermesc = join(dirname(compiler), 'hermesc', host, 'hermesc');
  await runOrFail([hermesc, '-w', '-O0', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
}
