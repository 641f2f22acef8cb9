import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, toIso } from '@visitor-sign/core/time';
import { backUp, restoreOver } from '../testing/backups.ts';
import { clientOf, testServer } from '../testing/server.ts';
import { PASSWORD, testSite } from '../testing/site.ts';

const NEW_PASSWORD = 'a brand new passphrase';

const logIn = (server, email, password = PASSWORD) =>
  clientOf(server).send('POST', '/auth/login', { email, password });

test('access that was taken away after the backup stays away, unless the restore is to undo that too', async (t) => {
  const site = await testSite(t);
  const { server, api } = site;
  const [fired, phished, gone] = [await site.as('admin'), await site.as('admin'), await site.as('reception')];
  const [kiosk, key] = [await site.pairKiosk(), await api.post('api-keys', { name: 'Old', role: 'admin' })];
  const [file, madeAt] = [await backUp(t, server), toIso(server.now)];
  server.travel(DAY);
  await api.delete(`users/${fired.user.id}`);
  await api.patch(`users/${phished.user.id}`, { password: NEW_PASSWORD });
  await gone.post('/auth/logout');
  await api.delete(`kiosks/${kiosk.id}`);
  await api.delete(`api-keys/${key.id}`);

  assert.equal((await restoreOver(server, file)).keptRevocations, 4);
  for (const client of [fired, phished, gone, clientOf(server, key.key, api.accountId)])
    await client.refused(401, 'GET', 'buildings');
  await kiosk.refused(401, 'GET', '/device/config');
  assert.equal((await logIn(server, fired.user.email)).status, 401);
  assert.equal((await logIn(server, phished.user.email)).status, 401);
  assert.equal((await logIn(server, phished.user.email, NEW_PASSWORD)).status, 200);
  assert.deepEqual(await api.get('restore-notice'), {
    restored: { madeAt, revocationsKept: true, erasuresKept: true },
  });
  await api.delete('restore-notice');
  assert.deepEqual(await api.get('restore-notice'), { restored: null });

  await restoreOver(server, file, { undoRevocations: true });
  assert.equal((await logIn(server, fired.user.email)).status, 200);
  await clientOf(server, key.key, api.accountId).get('buildings');
  await kiosk.get('/device/config');
});

test('an owner who handed over after the backup can sign in, since nobody else could', async (t) => {
  const site = await testSite(t);
  const { server, api } = site;
  const file = await backUp(t, server);
  await (await site.as('owner')).delete(`users/${(await api.get('/me')).user.id}`);
  await restoreOver(server, file);
  await api.refused(401, 'GET', '/me');
  assert.equal((await logIn(server, 'olive@example.com')).status, 200);
});

test('an old backup with no later data to ask signs everyone out, and the console says so', async (t) => {
  const site = await testSite(t);
  const kiosk = await site.pairKiosk();
  const file = await backUp(t, site.server);
  const { id } = (await site.api.get('/me')).user;
  await (await site.as('owner')).patch(`users/${id}`, { password: NEW_PASSWORD });
  const later = (await logIn(site.server, 'olive@example.com', NEW_PASSWORD)).body;

  const server = await testServer(t);
  server.travel(DAY);
  assert.equal((await restoreOver(server, file)).signedOut, true);
  for (const { token } of [site.api, later]) await clientOf(server, token).refused(401, 'GET', '/me');
  await clientOf(server, kiosk.token).get('/device/config');
  const { token, accountId } = (await logIn(server, 'olive@example.com')).body;
  const { restored } = await clientOf(server, token, accountId).get('restore-notice');
  assert.deepEqual([restored.revocationsKept, restored.erasuresKept], [false, false]);
});

test('a restore works where the database has outlived the secret', async (t) => {
  const { server, signIn, onSite } = await testSite(t);
  await signIn('Ana Costa');
  const file = await backUp(t, server);
  await rm(join(server.dataFolder, 'secret'));
  await restoreOver(server, file);
  assert.deepEqual(await onSite(), ['Ana Costa']);
});
