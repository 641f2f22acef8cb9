import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type TestContext, test } from 'node:test';

/** Runs the launcher as if on Node 20, with an empty cache, and a PATH that holds only the given micromamba. */
function oldMachine(t: TestContext, micromamba?: string) {
  const home = mkdtempSync(join(tmpdir(), 'visitor-sign-launch-'));
  t.after(() => rmSync(home, { recursive: true }));
  mkdirSync(join(home, 'bin'));
  if (micromamba) {
    const script = `#!/bin/sh\nPATH=/usr/bin:/bin\n[ "$1" = --version ] && exit 0\n${micromamba}`;
    writeFileSync(join(home, 'bin', 'micromamba'), script, { mode: 0o755 });
  }
  const oldNode = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.20.2'})`;
  return (...args: string[]) =>
    spawnSync(process.execPath, ['--import', oldNode, join(import.meta.dirname, 'launch.js'), ...args], {
      env: { PATH: join(home, 'bin'), XDG_CACHE_HOME: home },
      encoding: 'utf8',
    });
}

const installNode = `mkdir -p "$4/bin"; printf '#!/bin/sh\\necho "$2 $3"; exit 7' > "$4/bin/node"; chmod +x "$4/bin/node"`;

test('an old Node without micromamba gets one line that says what to install', (t) => {
  const { status, stderr } = oldMachine(t)('start');
  assert.equal(status, 1);
  assert.match(stderr, /^Visitor Sign needs Node 24\.3 or newer \(this is 20\.20\.2.*nodejs\.org.*\n$/);
});

test('Node is fetched once, gets the arguments, and gives its exit code', (t) => {
  const launch = oldMachine(t, installNode);
  assert.match(launch('start').stderr, /Fetching Node 24/);
  const { status, stdout, stderr } = launch('start', 'backup');
  assert.deepEqual({ status, stdout, stderr }, { status: 7, stdout: 'start backup\n', stderr: '' });
});

test('a fetch that broke off is started again, not trusted', (t) => {
  const launch = oldMachine(t, `${installNode}; exit 1`);
  launch('start');
  assert.match(launch('start').stderr, /Fetching Node 24[\s\S]*micromamba could not fetch it/);
});
