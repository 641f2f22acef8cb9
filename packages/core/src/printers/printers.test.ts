import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { printerOf, printerSettings, readAddress } from './index.ts';

test('an address is a host with an optional port', () => {
  assert.deepEqual(readAddress(' BRW-01.local '), { host: 'brw-01.local', port: 9100 });
  assert.deepEqual(readAddress('192.168.1.50:9101'), { host: '192.168.1.50', port: 9101 });
  assert.deepEqual(readAddress('fd00::7'), { host: 'fd00::7', port: 9100 });
  assert.deepEqual(readAddress('[fd00::7]:9101'), { host: 'fd00::7', port: 9101 });
  const wrong = [
    '',
    'http://p',
    'p/path',
    'a@p',
    'p:0',
    'p:65536',
    'p:',
    'p q',
    '1.2.3.256',
    '010.0.0.1',
    '0x7f',
    '12345',
  ];
  assert.deepEqual(wrong.filter(readAddress), []);
});

test('whatever is typed, a host that is read holds nothing but a name or an IP address', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'a1.:[]/@ -\n%#') });
  fc.assert(
    fc.property(typed, (text) => /^[\w.:-]+$/.test(readAddress(text)?.host ?? 'none')),
    { seed: 7, numRuns: 2000 },
  );
});

test('ports of system services and databases are refused', () => {
  const accepted = (port) => printerSettings.safeParse({ printerHost: `printer:${port}` }).success;
  assert.deepEqual([22, 80, 5432, 6379, 6101, 9100].filter(accepted), [6101, 9100]);
});

test('slips go to the badge printer unless they have their own', () => {
  const one = printerSettings.parse({ printerHost: 'badges' });
  assert.deepEqual(printerOf(one, 'slip'), { host: 'badges', model: 'ql-820nwb', roll: '62' });
  assert.deepEqual(printerOf({ ...one, slipPrinterHost: 'slips' }, 'slip'), {
    host: 'slips',
    model: 'escpos',
    roll: '80',
  });
  assert.equal(printerOf(printerSettings.parse({ slipPrinterHost: 'slips' }), 'badge'), null);
});
