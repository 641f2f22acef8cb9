import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { appDir, cacheDir } from './paths.ts';
import type { Command, RunOptions } from './run.ts';

/** The command that bundles the app for one platform, and the folder that it fills. */
export function expoExport(platform: 'web' | 'ios' | 'android') {
  const folder = join(appDir, '.expo', `export-${platform}`);
  // Metro caches in the temporary folder, where another clone's entries would be taken for this one's.
  const temporary = join(cacheDir, 'metro');
  mkdirSync(temporary, { recursive: true });
  // scripts/native/check-bundle.ts reads a native bundle as text, and then compiles it.
  // On the web, the maps say which packages need a notice.
  const flags = ['--source-maps', ...(platform === 'web' ? [] : ['--no-bytecode'])];
  const command: Command = ['expo', 'export', '--platform', platform, ...flags, '--output-dir', folder];
  const options: RunOptions = { cwd: appDir, env: { CI: '1', TMPDIR: temporary } };
  return { command, options, folder };
}
