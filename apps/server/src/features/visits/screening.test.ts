import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@visitor-sign/core/time';
import { isBlocked } from '@visitor-sign/core/watchlist';
import { testSite } from '../../testing/site.ts';

const asking = (action, more = {}) => ({
  label: 'Fever?',
  kind: 'radio',
  options: ['Yes', 'No'],
  required: true,
  rules: [{ option: 'Yes', action }],
  ...more,
});

test('a blocked visitor is held and reception is told; the host only once they are admitted', async (t) => {
  const { api, signIn, host, as, messages, onSite } = await testSite(t);
  const desk = await as('reception');
  await api.post('watch-entries', { name: 'Sam Reed', note: 'Call security' });
  const visit = await signIn('sam reed', { hostUserId: host.id });
  assert.deepEqual([visit.status, visit.screening], ['held', 'blocked']);
  assert.deepEqual(await onSite(), ['sam reed']);
  assert.deepEqual(await messages(), [`held email ${desk.user.email}`]);
  assert.equal((await desk.get(`visits/${visit.id}`)).watchMatches[0].note, 'Call security');

  assert.equal((await desk.patch(`visits/${visit.id}`, { status: 'signedIn' })).status, 'signedIn');
  assert.deepEqual((await messages()).slice(0, 2), [
    'arrival email hana@example.com',
    'arrival sms +447700900123',
  ]);
});

test('a denied visit is over for good, and its host hears nothing', async (t) => {
  const { api, signIn, host, messages, onSite } = await testSite(t);
  await api.post('watch-entries', { name: 'Someone Else', email: 'sam@example.com' });
  const { id } = await signIn({ name: 'Sam', email: 'SAM@example.com' }, { hostUserId: host.id });
  assert.equal((await api.patch(`visits/${id}`, { status: 'denied' })).status, 'denied');
  assert.equal(
    (await api.refused(409, 'PATCH', `visits/${id}`, { status: 'signedIn' })).code,
    'wrong_status',
  );
  assert.deepEqual(await onSite(), []);
  assert.deepEqual(await messages(), ['held email olive@example.com']);
});

test('the server and the tablet agree on whole names, and the tablet holds none', async (t) => {
  const { api, signIn, pairKiosk } = await testSite(t);
  for (const name of ["Dara O'Keane", 'Ann Lee']) await api.post('watch-entries', { name });
  await api.post('watch-entries', { name: 'Vera Star', kind: 'vip' });
  const kiosk = await pairKiosk();
  const { hashKey } = await kiosk.get('/device/config');
  const { hashes } = await kiosk.get('/device/watchlist');
  assert.ok(hashes.every((hash) => /^[\da-f]{24}$/.test(hash)));
  const cases = {
    'Dara O’Keane': true,
    'dara  okeane ': true,
    'LEE, Ann': true,
    'Joann Leeds': false,
    'Vera Star': false,
  };
  for (const [name, held] of Object.entries(cases)) {
    assert.equal(isBlocked(hashKey, new Set(hashes), { name, email: null }), held, name);
    assert.equal((await signIn(name)).status === 'held', held, name);
  }
});

test("a VIP's visit goes on, and the entry's contacts are told", async (t) => {
  const { api, signIn, host, messages } = await testSite(t);
  await api.post('watch-entries', { name: 'Vera Star', kind: 'vip', notifyUserIds: [host.id] });
  const { status, screening } = await signIn('Vera Star');
  assert.deepEqual([status, screening], ['signedIn', 'vip']);
  assert.deepEqual(await messages(), ['vip email hana@example.com', 'vip sms +447700900123']);
});

test('someone whom a stale kiosk let in stays on site until staff say that they have left', async (t) => {
  const { api, server, arrival, pairKiosk, onSite } = await testSite(t);
  await api.post('watch-entries', { name: 'Sam Reed' });
  const kiosk = await pairKiosk();
  const fact = kiosk.fact('signIn', { arrival: arrival('Sam Reed') });
  server.travel(2 * DAY);
  await kiosk.sync([fact]);
  const visit = await api.get(`visits/${fact.id}`);
  assert.deepEqual([visit.status, visit.flags], ['held', ['heldLate']]);
  assert.equal(
    (await api.refused(409, 'PATCH', `visits/${visit.id}`, { status: 'denied' })).code,
    'still_inside',
  );
  await api.patch(`visits/${visit.id}`, { status: 'denied', hasLeft: true });
  assert.deepEqual(await onSite(), []);
});

test('a marked answer holds or denies, and is never prefilled', async (t) => {
  const { signIn, addFields, api } = await testSite(t);
  const [hold] = await addFields(asking('hold'));
  assert.equal(hold.askEveryVisit, true);
  const held = await signIn('Ana', { answers: { [hold.id]: 'Yes' } });
  assert.deepEqual([held.status, held.screening], ['held', 'answer']);
  assert.equal((await api.get(`visits/${held.id}`)).questions[0].triggered, true);
  const [deny] = await addFields(asking('deny', { checkOnly: false }));
  assert.equal((await signIn('Ben', { answers: { [deny.id]: 'Yes' } })).status, 'denied');
  assert.equal((await signIn('Cy', { answers: { [deny.id]: 'No' } })).status, 'signedIn');
});

test('a check-only answer is never stored, and its denial names nobody', async (t) => {
  const { addFields, arrival, pairKiosk, visitorType, host, messages } = await testSite(t);
  const [field] = await addFields(asking('deny'));
  assert.equal(field.checkOnly, true);
  const kiosk = await pairKiosk();
  const allowed = await kiosk.signIn(arrival('Ana', { answers: { [field.id]: 'No' } }));
  assert.deepEqual([allowed.answers, allowed.flags], [{}, []]);
  const denied = await kiosk.signIn({
    visitorTypeId: visitorType.id,
    outcome: 'denied',
    hostUserId: host.id,
  });
  assert.deepEqual(
    [denied.status, denied.person, denied.name, denied.hostUserId, denied.screening, denied.flags],
    ['denied', null, null, null, null, []],
  );
  assert.deepEqual(await messages(), []);
});

test('a host sees that their visitor is held, and not why', async (t) => {
  const { api, signIn, as } = await testSite(t);
  const host = await as('employee');
  await api.post('watch-entries', { name: 'Sam Reed', note: 'Secret' });
  const { id } = await signIn('Sam Reed', { hostUserId: host.user.id });
  const seen = await host.get(`visits/${id}`);
  assert.deepEqual([seen.status, seen.screening, seen.watchMatches], ['held', null, []]);
  assert.equal((await host.list('visits'))[0].screening, null);
});

test('a watchlist entry whose name could match nobody is refused', async (t) => {
  const { api } = await testSite(t);
  const { fields } = await api.refused(400, 'POST', 'watch-entries', { name: '_' });
  assert.equal(fields.name, 'Must hold a letter or a digit');
});
