import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summaries, tally } from './tally.ts';

test("each runner's summary is counted", () => {
  const node = 'ℹ tests 9\nℹ pass 5\nℹ fail 2\nℹ cancelled 1\nℹ skipped 1\n';
  const jest =
    'Test Suites: 1 failed, 7 passed\n\x1b[1mTests:\x1b[0m   3 failed, 1 skipped, 5 passed, 9 total\n';
  const playwright = '  2 failed\n    a.spec.ts\n  1 skipped\n  1 did not run\n  5 passed (1.2m)\n';
  for (const [runner, output] of Object.entries({ node, jest, playwright })) {
    assert.deepEqual(tally({ code: 1, output }, summaries[runner]), { passed: 5, failed: 3, skipped: 1 });
  }
});

test('a runner that crashes after its tests pass counts as a failure', () => {
  assert.equal(tally({ code: 139, output: 'ℹ pass 5\nℹ fail 0\n' }, summaries.node).failed, 1);
});

test('a runner that finds no tests counts as a failure', () => {
  assert.equal(tally({ code: 0, output: 'ℹ pass 0\nℹ fail 0\n' }, summaries.node).failed, 1);
});
