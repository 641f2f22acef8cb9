import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { root } from '../lib/paths.ts';
import { BUILT_IN } from './built-in.ts';
import { notices } from './notices.ts';

function noticeFor(t, manifest, files = {}) {
  const project = mkdtempSync(join(tmpdir(), 'visitor-sign-notices-'));
  t.after(() => rmSync(project, { recursive: true }));
  const folder = join(project, 'node_modules', 'thing');
  mkdirSync(folder, { recursive: true });
  const all = { 'package.json': JSON.stringify({ name: 'thing', version: '1.0.0', ...manifest }), ...files };
  for (const [name, text] of Object.entries(all)) writeFileSync(join(folder, name), text);
  return notices([relative(root, join(folder, 'index.js')), 'apps/server/src/server.ts']);
}

const GRANT = 'Copyright Ada\n\nPermission is hereby granted';

test("a package's own licence and notice are given, from its files or else its README", (t) => {
  const text = noticeFor(t, { license: 'MIT' }, { LICENSE: GRANT, 'NOTICE.md': 'Keep this.' });
  assert.ok(text.includes(`thing 1.0.0 (MIT)\n\n${GRANT}\n\nKeep this.\n`));
  assert.ok(noticeFor(t, { license: 'MIT' }, { 'README.md': `## License\n\n${GRANT}` }).includes(GRANT));
});

test('a package with no text, or only a pointer to one, gets the standard text', (t) => {
  assert.match(noticeFor(t, { license: 'MIT', author: 'Ada' }), /Copyright Ada\n[\s\S]*hereby granted/);
  const pointer = { LICENSE: 'See the License for the specific language governing permissions' };
  assert.match(noticeFor(t, { license: 'Apache-2.0' }, pointer), /Grant of Patent License/);
});

test('a package that is not permissive, or names no licence, fails the build', (t) => {
  for (const license of ['LGPL-2.1+', 'MIT AND GPL-3.0-only', '(MIT OR ISC) AND GPL-3.0-only', undefined])
    assert.throws(() => noticeFor(t, { license }), /thing 1\.0\.0 is under .* may not be bundled/);
  assert.match(noticeFor(t, { license: '(GPL-3.0-only OR MIT)' }), /The text of MIT/);
});

test('what is compiled into a package is named, with its licence', () => {
  const text = notices(Object.keys(BUILT_IN).map((name) => `node_modules/${name}/index.js`));
  assert.match(text, /- FreeType, copyright .* under FTL[\s\S]*The FreeType Project LICENSE/);
});
