import { changedProperties, fingerprint } from './changes';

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
