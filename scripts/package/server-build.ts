import { join } from 'node:path';
import { filesUnder } from '../lib/files.ts';
import { root } from '../lib/paths.ts';
import { withProgress } from '../lib/progress.ts';
import { unlessUpToDate } from '../lib/stamp.ts';

const dist = join(root, 'apps', 'server', 'dist');

/** The package's command, which runs what `buildServer` makes. */
export const serverCommand = join(root, 'bin', 'visitor-sign.js');

/** Bundles the server into apps/server/dist, unless what is there was built from the same sources. */
export function buildServer() {
  const inputs = ['apps/server/src', 'packages/core/src', 'scripts/package', 'scripts/notices'].flatMap(
    (folder) => filesUnder(join(root, folder), /^testing$|\.test\.ts$/),
  );
  return unlessUpToDate(join(dist, '.built'), [...inputs, join(root, 'package-lock.json')], () =>
    withProgress('Building the server', async () => (await import('./server-bundle.ts')).bundleServer(dist)),
  );
}
