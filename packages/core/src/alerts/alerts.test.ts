import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR, MINUTE } from '../time/index.ts';
import { chatLine, chosenAddresses, FLOOD_LIMITS, type FloodState, meterAlert } from './index.ts';

test('a chat line shortens the host, where their name has such a form', () => {
  const line = (hostName) =>
    chatLine('Arrival', { who: 'Jo\nPark', hostName, entryPointName: 'North Door', time: '09:12' });
  assert.equal(line('Hana Lee'), 'Arrival: Jo Park for H. Lee at North Door 09:12');
  assert.equal(line('Élodie van Dam'), 'Arrival: Jo Park for É. van Dam at North Door 09:12');
  assert.equal(line('王 芳'), 'Arrival: Jo Park for 王 芳 at North Door 09:12');
  assert.equal(line(null), 'Arrival: Jo Park at North Door 09:12');
});

test('a choice of channels never makes someone unreachable', () => {
  const [email, sms] = [{ channel: 'email' }, { channel: 'sms' }];
  assert.deepEqual(chosenAddresses([email, sms], ['sms']), [sms]);
  assert.deepEqual(chosenAddresses([email], ['sms']), [email]);
});

test('however alerts come, each goes within five minutes, and an hour brings a bounded number of messages', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(HOUR), { maxLength: 2000, size: 'max' }), (times) => {
      let state: FloodState | undefined;
      let alone = 0;
      const summaries = new Set();
      for (const now of times.toSorted((a, b) => a - b)) {
        const verdict = meterAlert(state, FLOOD_LIMITS.person, now);
        state = verdict.state;
        if (verdict.alone) alone += 1;
        else {
          assert.ok(state.summaryAt > now && state.summaryAt <= now + 5 * MINUTE);
          summaries.add(state.summaryAt);
        }
      }
      assert.ok(alone >= Math.min(times.length, 20) && alone <= 40);
      assert.ok(summaries.size <= 15);
    }),
    { seed: 5, numRuns: 50 },
  );
});
