import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './paths.ts';
import { withProgress } from './progress.ts';
import { runOrFail } from './run.ts';
import { unlessUpToDate } from './stamp.ts';

/** Brings node_modules in line with the lock file. */
export function installPackages() {
  const modules = join(root, 'node_modules');
  return unlessUpToDate(join(modules, '.installed'), [join(root, 'package-lock.json')], () => {
    // `npm ci` starts from nothing, which is slow where only a package or two changed.
    const verb = existsSync(modules) ? ['install', '--no-save'] : ['ci'];
    return withProgress('Installing packages', () => runOrFail(['npm', ...verb, '--include=dev']));
  });
}
