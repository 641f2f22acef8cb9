import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { Api } from '../harness/api.ts';
import { logins, PASSWORD } from './seeds/users.ts';
import { HELD_VISITOR } from './seeds/watchlist.ts';
import { startDemo } from './start.ts';

const DAY = 86_400_000;

test('the sample company has months of sound visits, people on site, and no old alerts', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-demo-'));
  const server = await startDemo(folder, 0);
  t.after(async () => {
    await server.close();
    await rm(folder, { recursive: true });
  });
  for (const { email } of Object.values(logins)) await Api.login(server.url, { email, password: PASSWORD });
  const api = await Api.login(server.url, { ...logins.reception, password: PASSWORD });

  const visits = await api.list<any>('visits');
  assert.ok(visits.length > 1500, `${visits.length} visits`);
  assert.ok(Date.parse(visits.at(-1).inAt) < Date.now() - 100 * DAY);
  const flags = visits.flatMap((visit) => visit.flags).filter((flag) => flag !== 'autoSignedOut');
  assert.deepEqual(flags, []);

  const recent = visits.filter((visit) => !visit.signedOutBy && visit.kind !== 'express');
  assert.equal(new Set(recent.map((visit) => visit.buildingId)).size, 2);
  const held = await api.list<any>('visits?status=held');
  assert.deepEqual(
    held.map((visit) => visit.name),
    [HELD_VISITOR],
  );

  const alerts = (await api.list<any>('notifications')).filter(({ kind }) => !kind.startsWith('invitation'));
  const recentIds = new Set(recent.map((visit) => visit.id));
  assert.ok(alerts.length > 0);
  assert.deepEqual(alerts.filter((alert) => !recentIds.has(alert.visitId)).slice(0, 3), []);
  assert.deepEqual(await api.list('refusals'), []);
});
