import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actionOf, categoryOf, fieldNames } from './index.ts';

test('a route gives its action and category', () => {
  for (const [method, path, action, category] of [
    ['POST', '/buildings', 'buildings.create', 'configuration'],
    ['PATCH', '', 'account.change', 'configuration'],
    ['DELETE', '/integrations/smtp', 'integrations.smtp.remove', 'configuration'],
    ['POST', '/users/:id/pass', 'users.pass', 'users'],
    ['DELETE', '/people/:id', 'people.remove', 'privacy'],
    ['GET', '/visits.csv', 'visits.csv.export', 'exports'],
    ['GET', '/people/:id/export', 'people.export', 'exports'],
    ['GET', '/export', 'account.export', 'exports'],
    ['PUT', '/not-yet-invented', 'not-yet-invented.change', 'configuration'],
  ]) {
    assert.equal(actionOf(method, `/accounts/:accountId${path}`), action);
    assert.equal(categoryOf(action), category);
  }
});

test("reading, trials and the day's work are left out", () => {
  for (const [method, path] of [
    ['GET', '/users'],
    ['POST', '/visits'],
    ['POST', '/integrations/test'],
    ['POST', '/entry-points/:id/printer-ping'],
  ])
    assert.equal(actionOf(method, `/accounts/:accountId${path}`), null);
  assert.equal(actionOf('POST', '/device/sync'), null);
});

test('only what looks like the name of a field is kept of a body', () => {
  assert.deepEqual(fieldNames({ password: 'secret', 'Ana Costa': 1 }), ['password']);
  assert.deepEqual(fieldNames(undefined), []);
});
