import assert from 'node:assert/strict';
import { test } from 'node:test';
import { templatesOnOffer } from './templates.ts';

test("fire is offered first, in the building's own words if it has them", () => {
  const own = ['Gas leak', 'FIRE'].map((name) => ({ name, message: 'Out.', evacuate: true }));
  const names = templatesOnOffer(own).map(({ name }) => name);
  assert.deepEqual(names, ['FIRE', 'Evacuate', 'Stay inside', 'Gas leak']);
});
