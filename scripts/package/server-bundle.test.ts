import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { bundleServer } from './server-bundle.ts';

function project(t, files) {
  const folder = mkdtempSync(join(tmpdir(), 'visitor-sign-bundle-'));
  t.after(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'package.json'), '{ "type": "module" }');
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, 'src', name)), { recursive: true });
    writeFileSync(join(folder, 'src', name), text);
  }
  const dist = join(folder, 'dist');
  return { src: join(folder, 'src'), dist, bundle: () => bundleServer(dist, join(folder, 'src', 'main.ts')) };
}

const starts = (path) =>
  `import { Worker } from 'node:worker_threads'; new Worker(new URL('${path}', import.meta.url));`;

test("a new worker, a worker's worker and a CommonJS package loaded on demand run without their sources", async (t) => {
  const { src, dist, bundle } = project(t, {
    'main.ts': starts('./deep/first.worker.ts'),
    'deep/first.worker.ts': starts('../second.worker.ts'),
    'second.worker.ts': "const { word } = await import('old'); console.log(word as string);",
    'node_modules/old/package.json': '{ "name": "old", "version": "1.0.0", "license": "MIT" }',
    'node_modules/old/index.js': "exports.word = 'reached';",
  });
  await bundle();
  rmSync(src, { recursive: true });
  assert.equal(execFileSync(process.execPath, [join(dist, 'main.js')], { encoding: 'utf8' }), 'reached\n');
});

test('a path that the build cannot follow fails it, with the name of the file', async (t) => {
  const { dist, bundle } = project(t, {
    'main.ts': 'console.log(new URL(process.argv[2], import.meta.url));',
  });
  await assert.rejects(bundle(), /by their own path[\s\S]*src\/main\.ts/);
  assert.equal(existsSync(dist), false);
});
