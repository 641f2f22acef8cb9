import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { planSync } from './index.ts';

const key = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const email = fc.constantFrom(null, 'a@example.com', 'b@example.com', 'c@example.com', 'd@example.com');
const person = fc.record({
  key,
  email,
  name: fc.constantFrom('Ana', 'Bo', ''),
  phone: fc.constant('+447700900123'),
  department: fc.constant(null),
});
const user = fc.record({
  key,
  email,
  role: fc.constantFrom('employee', 'admin', 'owner'),
  state: fc.constantFrom('active', 'removedBySync', 'removedByHand', 'notBrought'),
});

test('a sync leaves owners, roles and other users alone, removes only the missing, and doubles no address', () => {
  const people = fc.uniqueArray(person, { selector: (one) => one.key });
  const users = fc.uniqueArray(user, {
    comparator: (a, b) => a.key === b.key || (!!a.email && a.email === b.email),
  });
  fc.assert(
    fc.property(people, users, (read, stored) => {
      const all: any[] = stored.map((one) => ({
        ...one,
        id: one.key,
        name: 'Old',
        phone: null,
        department: null,
        buildingIds: [],
      }));
      const staff = all.filter(({ state }) => state === 'active' || state === 'notBrought');
      const plan = planSync(
        read,
        all.filter(({ state }) => state !== 'notBrought'),
        staff,
      );

      const changed = [...plan.removals, ...plan.returns, ...plan.updates.map(({ after }) => after)];
      for (const { id, role } of changed) {
        const before = all.find((one) => one.id === id);
        assert.ok(
          role === before.role && role !== 'owner' && ['active', 'removedBySync'].includes(before.state),
        );
      }
      assert.ok(plan.removals.every((gone) => read.length > 0 && !read.some((one) => one.key === gone.key)));
      const addresses = [
        ...staff.filter(({ id }) => !changed.some((one) => one.id === id)),
        ...changed.slice(plan.removals.length),
        ...plan.adds,
      ].flatMap((one) => one.email ?? []);
      assert.equal(new Set(addresses).size, addresses.length);
    }),
    { seed: 5, numRuns: 500 },
  );
});
