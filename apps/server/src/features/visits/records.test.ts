import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testSite } from '../../testing/site.ts';

test('a visit can name its person by id, who stays one person without any contact', async (t) => {
  const site = await testSite(t);
  const { id: personId } = await site.api.post('people', { name: 'Sukarti' });
  const visit = await site.signIn(null, { personId });
  assert.deepEqual([visit.personId, visit.name, visit.status], [personId, 'Sukarti', 'signedIn']);
  assert.deepEqual(
    (await site.api.list('people')).map(({ id, remembered }) => [id, remembered]),
    [[personId, false]],
  );
  await site.api.refused(409, 'POST', 'visits', site.visitBody(null, { personId }));

  const annex = await site.api.post('buildings', { name: 'Annex', timezone: 'Europe/London' });
  const entryPoint = await site.api.post('entry-points', { buildingId: annex.id, name: 'Gate' });
  const type = await site.api.post('visitor-types', { buildingId: annex.id, name: 'Guest' });
  const desk = await site.as('reception', { buildingIds: [annex.id] });
  const body = { personId, entryPointId: entryPoint.id, visitorTypeId: type.id };
  assert.deepEqual(Object.keys((await desk.refused(400, 'POST', 'visits', body)).fields), ['personId']);
});

test('a visit that is posted as denied is never on site', async (t) => {
  const site = await testSite(t);
  for (const person of ['Ana Costa', null])
    assert.equal((await site.signIn(person, { status: 'denied' })).status, 'denied');
  await site.api.refused(400, 'POST', 'visits', site.visitBody('Ben Okoro', { status: 'signedOut' }));
  assert.deepEqual(await site.onSite(), []);
});

test("a person's saved answers are shown only to staff of every building", async (t) => {
  const site = await testSite(t);
  const [car] = await site.addFields({ label: 'Car' });
  const answers = { [car.id]: 'AB12 CDE' };
  const { personId } = await site.signIn({ name: 'Ana Costa', email: 'ana@example.com' }, { answers });
  assert.deepEqual((await site.api.get(`people/${personId}`)).savedAnswers, answers);
  const desk = await site.as('reception', { buildingIds: [site.building.id] });
  assert.deepEqual((await desk.get(`people/${personId}`)).savedAnswers, {});
});

test('safetyStatus marks the roll call, and endedAt ends it', async (t) => {
  const site = await testSite(t);
  const [ana, ben] = [await site.signIn('Ana Costa'), await site.signIn('Ben Okoro')];
  await site.api.refused(409, 'PATCH', `visits/${ana.id}`, { safetyStatus: 'safe' });

  const emergency = `emergencies/${(await site.api.post('emergencies', { buildingId: site.building.id })).id}`;
  await site.api.post(`${emergency}/marks`, { personId: ben.id, state: 'needsHelp' });
  await site.api.patch(`visits/${ben.id}`, { safetyStatus: 'missing' });
  assert.equal((await site.api.patch(`visits/${ana.id}`, { safetyStatus: 'safe' })).safetyStatus, 'safe');
  assert.deepEqual((await site.api.get(emergency)).counts, { safe: 1, missing: 1, needsHelp: 1 });

  const endedAt = new Date(site.server.now).toISOString();
  assert.equal((await site.api.refused(409, 'PATCH', emergency, { endedAt })).code, 'people_missing');
  assert.equal((await site.api.patch(emergency, { endedAt, confirmMissing: true })).status, 'ended');
});

test('the account and each message can be read by their ids', async (t) => {
  const site = await testSite(t);
  assert.equal((await site.api.get(`/accounts/${site.building.accountId}`)).name, 'Harbour Works');
  const visit = await site.signIn('Ana Costa', { hostUserId: site.host.id });
  const [{ id }] = await site.api.list('notifications');
  assert.equal((await site.api.get(`notifications/${id}`)).visitId, visit.id);
  const annex = await site.api.post('buildings', { name: 'Annex', timezone: 'Europe/London' });
  await (await site.as('reception', { buildingIds: [annex.id] })).refused(404, 'GET', `notifications/${id}`);
});
