import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharedWork } from './shared-work.ts';

test('those who ask during a run share the next one, even if that run fails', async () => {
  const share = sharedWork();
  const [begun, first] = [Promise.withResolvers(), Promise.withResolvers()];
  let runs = 0;
  const count = async () => ++runs;

  const early = share('a', () => {
    begun.resolve();
    return first.promise;
  });
  await begun.promise;
  const late = [share('a', count), share('a', count)];
  assert.equal(await share('b', async () => 'other'), 'other');
  first.reject(new Error('broken'));

  await assert.rejects(early, /broken/);
  assert.deepEqual(await Promise.all(late), [1, 1]);
  assert.equal(await share('a', count), 2);
});
