import assert from 'node:assert/strict';
import { test } from 'node:test';
import { identityKeys, identityOf, mayBeCalled } from './identity.ts';

const keysOf = (name, email = null, phone = null) => identityKeys(identityOf([{ name, email, phone }]));
const meet = (a, b) => a.some((key) => b.includes(key));

test('a name and a contact together make the same person, however the name is typed', () => {
  const ana = keysOf('Ana Costa', 'office@example.com', '+447700900456');
  assert.ok(meet(ana, keysOf('COSTA, Âna', 'office@example.com')));
  assert.ok(meet(ana, keysOf('anacosta', null, '+447700900456')));
  assert.ok(!meet(ana, keysOf('Rui Costa', 'office@example.com')));
  assert.ok(!meet(ana, keysOf('Ana Costa', 'ana@example.org')));
  assert.deepEqual(keysOf('Ana Costa'), []);
});

test('a part of a name can be theirs, and a relative’s name cannot', () => {
  const called = (typed) => mayBeCalled({ names: ['Ana Maria Costa'] }, typed);
  assert.deepEqual(['Ana', 'costa ana', 'Rui Costa', 'An', '…'].filter(called), ['Ana', 'costa ana']);
});
