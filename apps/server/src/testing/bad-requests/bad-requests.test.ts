import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playRound } from './round.ts';

test('2,000 bad requests made from the OpenAPI document each get an answer, and none a 5xx', async (t) => {
  const { faults, statuses } = await playRound(t, 1, 2000);
  assert.deepEqual(faults, []);
  assert.ok(statuses[400] > 500 && statuses[200] + statuses[201] > 300, JSON.stringify(statuses));
});
