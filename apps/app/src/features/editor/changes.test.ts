import { changedProperties, fingerprint } from './changes';
import { tidyTime } from './tidy-time';

test('text that was typed and deleted again is no change', () => {
  expect(fingerprint({ note: '', translations: { es: { name: '' } }, name: 'A' })).toBe(
    fingerprint({ name: 'A', note: null }),
  );
});

test.each([
  [{ ids: ['a', 'b'] }, { ids: ['b', 'a'] }],
  [{ on: false }, { on: true }],
  [{ hours: null }, { hours: Number.NaN }],
])('%j differs from %j', (before, after) => {
  expect(fingerprint(before)).not.toBe(fingerprint(after));
});

test('only what changed is sent, and null removes what was left out', () => {
  const before = { name: 'Ana', phone: null, role: 'admin', password: undefined };
  expect(changedProperties(before, { ...before, role: 'owner', password: null })).toEqual({
    role: 'owner',
    password: null,
  });
});

test.each([
  ['9', '09:00'],
  ['18', '18:00'],
  ['930', '09:30'],
  ['1830', '18:30'],
  [' 9.30 ', '09:30'],
  ['24:00', '00:00'],
  ['noon', 'noon'],
])('the time %j reads as %j', (typed, time) => {
  expect(tidyTime(typed)).toBe(time);
});
