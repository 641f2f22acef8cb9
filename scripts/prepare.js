// npm runs this before it packs, whether for `npm pack` or to install from a git URL. It also runs it after
// installing this clone's own dependencies, when there is nothing to do.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command = '', npm_config_local_prefix: project = '.' } = process.env;

if (['pack', 'publish'].includes(command) || realpathSync(project) !== realpathSync('.')) {
  // The settings of the npm that called, such as --dry-run or --prefix, are not meant for those that the build calls.
  const unwanted = /^npm_config_(dry_run|json|global|prefix|pack_destination)$/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !unwanted.test(name)));
  // Standard output is for the name of the packed file.
  const { status } = spawnSync(process.execPath, ['scripts/launch.js', 'package'], {
    env,
    stdio: ['ignore', 2, 2],
  });
  process.exitCode = status ?? 1;
}
