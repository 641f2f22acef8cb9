import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { addSite, testSite } from '../../testing/site.ts';
import { tracesIn } from '../../testing/traces.ts';

const ANA = { name: 'Ana Cósta', email: 'ana@example.org', phone: '07700 900456', company: 'Tagus' };

test('a person is found by name, company or contact, by those who may see them', async (t) => {
  const site = await testSite(t);
  const { api } = site;
  const { personId, id } = await site.signIn(ANA);
  await site.signIn('Rui Pinto');
  for (const q of ['costa ana', 'tagus', 'ana@example.org', '07700 900456', '+44 7700 900456'])
    assert.deepEqual(
      (await api.list(`people?q=${encodeURIComponent(q)}`)).map((one) => one.id),
      [personId],
      q,
    );
  assert.deepEqual(await api.list('people?q=%25'), []);

  const reception = await site.as('reception');
  assert.deepEqual(
    (await reception.list(`people/${personId}/visits`)).map((one) => one.id),
    [id],
  );
  await reception.refused(403, 'DELETE', `people/${personId}`);
  await reception.refused(403, 'GET', `people/${personId}/export`);
  await (await site.as('employee')).refused(403, 'GET', 'people');

  const works = await api.post('buildings', { name: 'Works', timezone: 'Europe/London' });
  const elsewhere = await site.as('admin', { buildingIds: [works.id] });
  assert.deepEqual(await elsewhere.list('people'), []);
  await elsewhere.refused(404, 'GET', `people/${personId}/visits`);
  await elsewhere.refused(403, 'DELETE', `people/${personId}`);
  await elsewhere.refused(403, 'PATCH', 'privacy', { retentionDays: 1 });
  const other = await addSite(site.server, { email: 'other@example.com' });
  await other.api.refused(404, 'DELETE', `people/${personId}`);
});

test('a correction reaches the visits, and an erasure still finds what went to the wrong address', async (t) => {
  const site = await testSite(t);
  const { api, server, host } = site;
  await api.post('pre-auths', {
    personEmail: 'anna@exmaple.org',
    personName: 'Anna Cotsa',
    hostUserId: host.id,
  });
  const { id, personId } = await site.signIn({ name: 'Anna Cotsa', email: 'anna@exmaple.org' });
  const { fields } = await api.refused(400, 'PATCH', `people/${personId}`, { phone: '12' });
  assert.deepEqual(Object.keys(fields), ['phone']);

  await api.patch(`people/${personId}`, ANA);
  const visit = await api.get(`visits/${id}`);
  assert.deepEqual(visit.person, { ...ANA, phone: '+447700900456' });
  assert.deepEqual([visit.status, visit.events.map(({ kind }) => kind)], ['signedIn', ['corrected']]);

  const twin = await site.signIn('Ana C');
  const clash = await api.refused(409, 'PATCH', `people/${twin.personId}`, {
    name: 'ana costa',
    phone: ANA.phone,
  });
  assert.deepEqual([clash.code, clash.fields], ['duplicate', { personId }]);

  await api.patch(`visits/${id}`, { status: 'signedOut' });
  await site.delivered();
  await api.delete(`people/${personId}`);
  assert.deepEqual(await api.list('pre-auths'), []);
  assert.deepEqual(await tracesIn(server.dataFolder, ['Cotsa', 'exmaple']), []);
});

test('a correction to a blocked name holds someone who is inside', async (t) => {
  const { api, signIn } = await testSite(t);
  await api.post('watch-entries', { name: 'Sam Reed' });
  const { id, personId } = await signIn('Sam Read');
  await api.patch(`people/${personId}`, { name: 'Sam Reed' });
  assert.equal((await api.get(`visits/${id}`)).status, 'held');
});

test('merged people who are both inside become one stay, and their earlier visits stay as they were', async (t) => {
  const site = await testSite(t);
  const { api, server } = site;
  const byPhone = { name: 'Ana Costa', phone: ANA.phone };
  const earlier = await site.signIn(byPhone);
  server.travel(HOUR);
  const { outAt } = await api.patch(`visits/${earlier.id}`, { status: 'signedOut' });
  server.travel(HOUR);
  const kept = await site.signIn({ name: 'Costa Ana', email: ANA.email });
  server.travel(MINUTE);
  const second = await site.signIn(byPhone);
  const { lookalikes } = await api.get(`people/${kept.personId}/summary`);
  assert.deepEqual(
    lookalikes.map(({ id }) => id),
    [earlier.personId],
  );
  await api.refused(400, 'POST', `people/${kept.personId}/merge`, { duplicateId: kept.personId });

  const merged = await api.post(`people/${kept.personId}/merge`, { duplicateId: earlier.personId });
  assert.deepEqual([merged.email, merged.phone], [ANA.email, '+447700900456']);
  await api.refused(404, 'GET', `people/${earlier.personId}`);
  assert.deepEqual(
    (await api.list(`people/${merged.id}/visits`)).map((one) => [one.id, one.outAt]),
    [
      [kept.id, null],
      [earlier.id, outAt],
    ],
  );
  server.travel(MINUTE);
  await api.patch(`visits/${second.id}`, { status: 'signedOut' });
  assert.deepEqual(await site.onSite(), []);
});

test('nobody on a running roll call is merged', async (t) => {
  const { api, signIn, building } = await testSite(t);
  const [one, two] = [await signIn('Ana Costa'), await signIn('Ana Costa')];
  await api.post('emergencies', { buildingId: building.id, message: 'Fire' });
  const { code } = await api.refused(409, 'POST', `people/${one.personId}/merge`, {
    duplicateId: two.personId,
  });
  assert.equal(code, 'in_emergency');
});
