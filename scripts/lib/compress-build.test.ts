import assert from 'node:assert/strict';
import { mkdirSync, mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { compressBuild } from './compress-build.ts';

test('a twin is taken from the earlier build only where the contents are the same', async () => {
  using folder = mkdtempDisposableSync(join(tmpdir(), 'visitor-sign-'));
  const path = (name: string) => join(folder.path, name);
  for (const build of ['old', 'new']) {
    mkdirSync(path(build));
    writeFileSync(path(`${build}/same.js`), 'same');
    writeFileSync(path(`${build}/index.html`), build);
  }
  await compressBuild(path('old'), path('none'));
  writeFileSync(path('old/same.js.br'), 'packed before');
  await compressBuild(path('new'), path('old'));

  assert.equal(readFileSync(path('new/same.js.br'), 'utf8'), 'packed before');
  assert.equal(brotliDecompressSync(readFileSync(path('new/index.html.br'))).toString(), 'new');
  assert.equal(gunzipSync(readFileSync(path('new/index.html.gz'))).toString(), 'new');
});
