import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@visitor-sign/core/time';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const ANA = { name: 'Ana Costa', email: 'ana@example.com' };
const closed = (api, id) => eventually(() => api.get(`visits/${id}`).then((visit) => visit.outAt && visit));

for (const [timezone, inAt, outAt] of [
  ['America/Los_Angeles', '2027-01-12T02:30:00Z', '2027-01-12T08:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31T09:00:00Z', '2027-10-31T23:00:00.000Z'],
  ['Europe/Berlin', '2027-03-28T09:00:00Z', '2027-03-28T22:00:00.000Z'],
])
  test(`a visit in ${timezone} at ${inAt} closes at that midnight, even if the server was down`, async (t) => {
    const { api, server, signIn, host, messages } = await testSite(t, { building: { timezone }, now: inAt });
    const { id } = await signIn(ANA, { hostUserId: host.id });
    await server.stop();
    server.now += 50 * HOUR;
    await server.start();
    const visit = await closed(api, id);
    assert.deepEqual([visit.outAt, visit.signedOutBy, visit.flags], [outAt, 'auto', ['autoSignedOut']]);
    assert.deepEqual(
      (await api.list('visits?needsReview=true')).map((one) => one.id),
      [id],
    );
    assert.ok((await messages()).every((message) => message.startsWith('arrival')));
  });

test('a night shift stays listed past midnight, and closes after 16 hours', async (t) => {
  const { api, server, entryPoint, host, signIn, onSite } = await testSite(t, {
    now: '2027-01-11T22:00:00Z',
  });
  const shift = await api.post('visits', { entryPointId: entryPoint.id, employeeUserId: host.id });
  const guest = await signIn(ANA);
  server.travel(8 * HOUR);
  await closed(api, guest.id);
  assert.deepEqual(await onSite(), ['Hana Lee']);
  server.travel(9 * HOUR);
  assert.equal((await closed(api, shift.id)).outAt, '2027-01-12T14:00:00.000Z');
});

test('reception confirms, corrects or undoes an automatic sign-out', async (t) => {
  const { api, server, signIn } = await testSite(t);
  const [left, early, still] = [await signIn('Left'), await signIn('Early'), await signIn('Still')];
  server.travel('2027-01-12T02:00:00Z');
  for (const { id } of [left, early, still]) await closed(api, id);
  assert.equal((await api.patch(`visits/${left.id}`, { needsReview: false })).signedOutBy, 'auto');
  const corrected = await api.patch(`visits/${early.id}`, { outAt: '2027-01-11T17:00:00Z' });
  assert.deepEqual(
    [corrected.outAt, corrected.signedOutBy, corrected.flags],
    ['2027-01-11T17:00:00.000Z', 'staff', []],
  );
  assert.equal((await api.patch(`visits/${still.id}`, { status: 'signedIn' })).outAt, null);
  assert.deepEqual(await api.list('visits?needsReview=true'), []);
  server.travel('2027-01-13T00:00:00Z');
  assert.equal((await closed(api, still.id)).outAt, '2027-01-13T00:00:00.000Z');
});

test('a sign-out can be undone, unless the person has signed in again', async (t) => {
  const { api, server, signIn } = await testSite(t);
  const { id } = await signIn(ANA);
  server.travel(HOUR);
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  assert.equal((await api.patch(`visits/${id}`, { status: 'signedIn' })).status, 'signedIn');
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  server.travel(HOUR);
  await signIn(ANA);
  assert.equal(
    (await api.refused(409, 'PATCH', `visits/${id}`, { status: 'signedIn' })).code,
    'already_signed_in',
  );
});

test('times that cannot be are refused by their field', async (t) => {
  const { api, signIn } = await testSite(t);
  const path = `visits/${(await signIn(ANA)).id}`;
  assert.ok((await api.refused(400, 'PATCH', path, { outAt: '2027-01-11T08:00:00Z' })).fields.outAt);
  assert.ok((await api.refused(400, 'PATCH', path, { outAt: '2027-01-12T08:00:00Z' })).fields.outAt);
  assert.ok((await api.refused(400, 'PATCH', path, { inAt: '2027-01-12T08:00:00Z' })).fields.inAt);
});

test('a corrected name keeps the sign-out, and leaves no person under the wrong name', async (t) => {
  const { api, server, signIn, pairKiosk, visitorType } = await testSite(t);
  const { id } = await signIn({ ...ANA, name: 'Ana Cotsa' });
  server.travel(HOUR);
  const { outAt } = await api.patch(`visits/${id}`, { status: 'signedOut' });
  const visit = await api.patch(`visits/${id}`, { person: ANA, inAt: '2027-01-11T08:30:00Z' });
  assert.deepEqual([visit.name, visit.inAt, visit.outAt], ['Ana Costa', '2027-01-11T08:30:00.000Z', outAt]);
  const found = await (await pairKiosk()).post('/device/returning', {
    contact: ANA.email,
    visitorTypeId: visitorType.id,
  });
  assert.deepEqual(
    found.items.map(({ name }) => name),
    ['Ana Costa'],
  );
  const { events } = await api.get(`visits/${id}`);
  assert.deepEqual(
    events.map(({ kind }) => kind),
    ['signedOut', 'corrected'],
  );
});

test('a corrected host is told, and a corrected name is screened again', async (t) => {
  const { api, signIn, host, messages } = await testSite(t);
  await api.post('watch-entries', { name: 'Sam Reed' });
  const { id } = await signIn('Sam Red');
  await api.patch(`visits/${id}`, { hostUserId: host.id });
  assert.deepEqual(await messages(), ['arrival email hana@example.com', 'arrival sms +447700900123']);
  const visit = await api.patch(`visits/${id}`, { person: { name: 'Sam Reed' } });
  assert.deepEqual([visit.status, visit.flags], ['held', ['heldLate']]);
});
