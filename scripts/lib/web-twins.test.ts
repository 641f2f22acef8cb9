import assert from 'node:assert/strict';
import { existsSync, globSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { appDir } from './paths.ts';

test('no web twin is hidden from Metro, which takes name.ts before name.web.tsx', () => {
  const twins = globSync(join(appDir, 'src/**/*.web.tsx'));
  assert.ok(twins.length > 0);
  assert.deepEqual(
    twins.filter((twin) => existsSync(twin.replace(/\.web\.tsx$/, '.ts'))),
    [],
  );
});
