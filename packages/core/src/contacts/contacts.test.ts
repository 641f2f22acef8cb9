import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normaliseEmail, normalisePhone } from './index.ts';

test("a phone number is read in the building's country, unless it names its own", () => {
  for (const typed of ['020 7946 0123', '+44 (0)20 7946 0123', '0044 20 7946 0123', '٠٢٠٧٩٤٦٠١٢٣'])
    assert.equal(normalisePhone(typed, 'GB'), '+442079460123', typed);
  assert.equal(normalisePhone('+1 202 555 0143', 'GB'), '+12025550143');
  assert.equal(normalisePhone('0044 20 7946 0123', 'US'), '+442079460123');
  assert.equal(normalisePhone('07700 900123', 'GB'), '+447700900123');
});

test('a territory that shares a calling code keeps its local forms', () => {
  assert.equal(normalisePhone('456789', 'JE'), '+441534456789');
  assert.equal(normalisePhone('(416) 555-0143', 'CA'), '+14165550143');
  assert.equal(normalisePhone('464 1234', 'AG'), '+12684641234');
  assert.equal(normalisePhone('8 771 000 9998', 'KZ'), '+77710009998');
  assert.equal(normalisePhone('555 0143', 'CA'), null);
});

test('what no line could have is no phone number', () => {
  for (const typed of ['12', 'call me', '4.42079E+11', ''])
    assert.equal(normalisePhone(typed, 'GB'), null, typed);
  assert.equal(normalisePhone('020 7946 0123', null), null);
});

test('an e-mail address is one address, in lower case', () => {
  assert.equal(normaliseEmail(" Dara.O'Keane+x@Example.COM "), "dara.o'keane+x@example.com");
  for (const typed of ['ana', 'ana@', 'ana@example', 'a@b.co, c@d.co', 'Ana <a@b.co>', 'a@b..co'])
    assert.equal(normaliseEmail(typed), null, typed);
});
