import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { DAY, toIso } from '@visitor-sign/core/time';
import { muchSeen, ZOFIA_TERMS } from '../../testing/much-seen.ts';
import { scan } from '../../testing/phone.ts';
import { clientOf, eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { tracesIn } from '../../testing/traces.ts';
import { strayFilesJob } from './stray-files.service.ts';

const namesAt = async ({ api }) => (await api.list('visits')).map(({ name }) => name);

test('nothing goes unasked, and then exactly the visits that were announced lose their names', async (t) => {
  const site = await testSite(t, { type: { autoSignOut: 'never' } });
  const { api, server } = site;
  const ana = { name: 'Ana Costa', email: 'ana@example.org' };
  async function came(person, daysAgo) {
    const { id } = await site.signIn(person, { inAt: toIso(server.now - daysAgo * DAY - 1000) });
    await api.patch(`visits/${id}`, { outAt: toIso(server.now - daysAgo * DAY) });
  }
  await site.signIn('Still Here', { inAt: toIso(server.now - 400 * DAY) });
  await Promise.all(Array.from({ length: 60 }, (_, number) => came(`Old ${number}`, 100 + number)));
  await came(ana, 31);
  await came(ana, 29);
  server.travel(1000);
  assert.deepEqual(await api.get('privacy/preview?days=30'), { visits: 61 });
  for (const retentionDays of [0, 1.5, 4000, '30'])
    await api.refused(400, 'PATCH', 'privacy', { retentionDays });
  assert.equal((await api.get('privacy')).retentionChosen, false);
  assert.ok((await namesAt(site)).every(Boolean));

  assert.equal((await api.patch('privacy', { retentionDays: 30 })).retentionChosen, true);
  await eventually(async () => (await api.get('privacy/preview?days=30')).visits === 0);
  assert.deepEqual(await namesAt(site), ['Ana Costa', ...Array(61).fill(null), 'Still Here']);
  assert.deepEqual(
    (await api.list('people')).map(({ name }) => name),
    ['Ana Costa', 'Still Here'],
  );
});

test('in time nothing of a visitor is left in the data folder, and the analytics are unchanged', async (t) => {
  const site = await muchSeen(t);
  const { api, server } = site;
  await api.patch('privacy', { retentionDays: 1 });
  const analytics = () => api.get('analytics?from=2027-01-11&to=2027-01-11');
  server.travel('2027-01-12T01:00:00Z');
  await eventually(async () => (await site.onSite()).length === 0);
  const before = await analytics();
  await api.patch(`pre-auths/${(await api.list('pre-auths'))[0].id}`, {
    validFrom: '2027-01-13',
    validTo: '2027-01-13',
  });
  await site.delivered();
  server.travel(10 * DAY);
  await eventually(async () => (await tracesIn(server.dataFolder, [...ZOFIA_TERMS, 'Pinto'])).length === 0);
  assert.deepEqual(await api.list('people'), []);
  assert.deepEqual(await analytics(), before);
});

test('kiosks hold the notice, and phones fetch it when it is opened', async (t) => {
  const site = await testSite(t);
  const path = `/privacy-notices/${site.api.accountId}`;
  const anyone = clientOf(site.server);
  await anyone.refused(404, 'GET', path);
  await anyone.refused(404, 'GET', '/privacy-notices/nobody');
  assert.equal((await scan(site)).door.hasPrivacyNotice, false);

  const notice = {
    notice: 'We keep a log.',
    translations: { de: { notice: 'Wir führen Buch.' } },
    retentionDays: 90,
  };
  await site.api.patch('privacy', notice);
  assert.deepEqual(await anyone.get(path), notice);
  assert.deepEqual((await (await site.pairKiosk()).get('/device/config')).privacyNotice, notice);
  assert.equal((await scan(site)).door.hasPrivacyNotice, true);
});

test("a file that no visit names is removed, unless its visit may be on the way or it is another database's", async (t) => {
  const { server, pairKiosk, arrival } = await testSite(t, { type: { signature: true } });
  const kiosk = await pairKiosk();
  const signIn = (id, more) => kiosk.fact('signIn', { id, arrival: arrival('Guest', more) });
  // The one with a file comes after a whole page of others.
  const crowd = Array.from({ length: 500 }, () => signIn(`0${randomUUID().slice(1)}`));
  while (crowd.length > 0) await kiosk.sync(crowd.splice(0, 100));
  await kiosk.sync([signIn(`f${randomUUID().slice(1)}`, { signature: { kind: 'typed', text: 'Guest' } })]);
  const root = server.ctx.files.path('visits');
  const listed = async () =>
    (await readdir(root, { recursive: true })).filter((name) => name.includes('.')).sort();
  const [named] = await listed();

  const [stray, partial, fresh] = ['stray.jpg', '.stray.partial', 'fresh.jpg'].map((name) =>
    join(dirname(named), name),
  );
  const foreign = 'another/ab/photo.jpg';
  for (const name of [stray, partial, fresh, foreign]) await server.ctx.files.put(`visits/${name}`, 'photo');
  for (const name of [named, stray, partial, foreign]) await utimes(join(root, name), 0, 0);
  server.now += DAY;
  await strayFilesJob.run(server.ctx);
  assert.deepEqual(await listed(), [named, fresh, foreign].sort());
});
