import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { notificationWith, siteWithMail } from '../../testing/outside.ts';
import { clientOf, eventually } from '../../testing/server.ts';
import { listen } from '../../testing/site.ts';

async function office(t) {
  const site = await siteWithMail(t);
  const { api, host, smtp } = site;
  await api.post('users', { name: 'Rae', email: 'desk@example.com', role: 'reception' });
  const deputy = await api.post('users', { name: 'Dev Rao', email: 'dev@example.com' });
  return {
    ...site,
    prefer: (changes) => api.patch(`users/${host.id}/alerts`, changes),
    withDeputy: { deputyUserId: deputy.id },
    async toldAfter(ms) {
      site.server.travel(ms);
      await site.delivered();
      return smtp.messages.map(({ to }) => to.text).sort();
    },
  };
}

test('by default, silence from a host with no deputy troubles nobody', async (t) => {
  const { signIn, host, toldAfter } = await office(t);
  await signIn('Jo', { hostUserId: host.id });
  assert.deepEqual(await toldAfter(HOUR), ['hana@example.com']);
});

test('with no answer the deputy is told, and then reception', async (t) => {
  const { api, signIn, host, prefer, withDeputy, toldAfter, mailTo } = await office(t);
  await prefer(withDeputy);
  await api.patch('alert-rules', { tellReceptionIfUnanswered: true });
  await signIn('Jo', { hostUserId: host.id });
  assert.deepEqual(await toldAfter(4 * MINUTE), ['hana@example.com']);
  assert.deepEqual(await toldAfter(MINUTE), ['dev@example.com', 'hana@example.com']);
  assert.match((await mailTo('dev@example.com')).text, /Hana Lee has not answered/);
  assert.equal((await toldAfter(5 * MINUTE))[0], 'desk@example.com');
});

test('an answer or a sign-out calls the escalation off', async (t) => {
  const { api, signIn, host, prefer, withDeputy, toldAfter } = await office(t);
  await prefer({ ...withDeputy, departures: false });
  const [jo, ben] = [
    await signIn('Jo', { hostUserId: host.id }),
    await signIn('Ben', { hostUserId: host.id }),
  ];
  await api.post(`visits/${jo.id}/reply`, { answer: 'fiveMinutes' });
  await api.patch(`visits/${ben.id}`, { status: 'signedOut' });
  assert.deepEqual(await toldAfter(HOUR), ['hana@example.com', 'hana@example.com']);
});

test('"Can\'t come" goes to the deputy at once, and theirs goes to reception, once', async (t) => {
  const { api, server, signIn, host, prefer, withDeputy, mailTo, toldAfter } = await office(t);
  await prefer(withDeputy);
  const { id } = await signIn('Jo', { hostUserId: host.id });
  const decline = async (address) =>
    clientOf(server).post(`/alerts/${/\/r\/([\w-]+)/.exec((await mailTo(address)).text)[1]}/reply`, {
      answer: 'cannotCome',
    });
  await decline('hana@example.com');
  await decline('hana@example.com');
  assert.deepEqual(await toldAfter(0), ['dev@example.com', 'hana@example.com']);
  await decline('dev@example.com');
  await decline('dev@example.com');
  assert.deepEqual(await toldAfter(HOUR), ['desk@example.com', 'dev@example.com', 'hana@example.com']);
  assert.equal((await api.get(`visits/${id}`)).hostReply.byName, 'Dev Rao');
});

test('reception is told when every channel has failed, and not while one is left', async (t) => {
  const { api, signIn, host, prefer, smtp, messages } = await office(t);
  smtp.refuseWith = 550;
  await signIn('Jo', { hostUserId: host.id });
  await notificationWith(api, { status: 'failed' });
  await prefer({ channels: ['email'] });
  const { id } = await signIn('Ben', { hostUserId: host.id });
  await notificationWith(api, { kind: 'unreachable', visitId: id, status: 'failed' });
  assert.deepEqual(
    (await messages()).filter((line) => line.startsWith('unreachable')),
    ['unreachable email desk@example.com'],
  );
});

test('a host with no address is covered by reception, and one who is away by their deputy', async (t) => {
  const { api, signIn, host, prefer, withDeputy, mailTo } = await office(t);
  await api.patch('integrations', { teamsWebhookUrl: 'http://127.0.0.1/refused-by-the-guard' });
  await signIn('Jo', { hostUserId: (await api.post('users', { name: 'Nat' })).id });
  assert.match((await mailTo('desk@example.com')).text, /no alert could reach Nat/);
  await prefer({ ...withDeputy, away: true });
  await signIn('Ben', { hostUserId: host.id });
  assert.equal((await mailTo('dev@example.com')).subject, 'Ben has arrived for Hana Lee');
});

test('only that user or an owner sets preferences, and a deputy is someone else who can be reached', async (t) => {
  const { api, host, as } = await office(t);
  const path = `users/${host.id}/alerts`;
  await (await as('admin')).refused(403, 'PATCH', path, { departures: false });
  for (const deputyUserId of [host.id, 'nobody', (await api.post('users', { name: 'Nat' })).id])
    assert.ok((await api.refused(400, 'PATCH', path, { deputyUserId })).fields.deputyUserId);
  await api.refused(400, 'PATCH', path, { channels: [] });
});

test('a push is queued only for a user with a device, and is sent only once a device confirms it', async (t) => {
  const { api, server, signIn, as, messages } = await office(t);
  const employee = await as('employee');
  const hostUserId = employee.user.id;
  await signIn('Early', { hostUserId });
  assert.equal((await messages()).length, 1);

  await employee.put('/me/push-device');
  const live = await listen(t, server, employee.token);
  const { id: visitId } = await signIn('Jo', { hostUserId });
  const { id, ...push } = await eventually(() => live.ofType('push')[0]);
  const body = 'Jo arrived at North Door, Head office at 09:00.';
  assert.deepEqual(push, { type: 'push', to: hostUserId, title: 'Jo has arrived', body, data: { visitId } });
  await api.refused(404, 'POST', `/me/pushes/${id}/receipt`);
  await employee.post(`/me/pushes/${id}/receipt`);
  await notificationWith(api, { id, status: 'sent' });

  await signIn('Ben', { hostUserId });
  for (const attempts of [1, 2, 3]) {
    await notificationWith(api, { channel: 'push', status: 'queued', attempts });
    server.travel(MINUTE);
  }
  await notificationWith(api, {
    status: 'failed',
    attempts: 3,
    error: 'The app was not open on any of their devices',
  });
});

test("a kiosk's backlog gives a host twenty alerts and a summary of the rest, across a restart", async (t) => {
  const { server, arrival, pairKiosk, signIn, host, toldAfter, mailTo } = await office(t);
  const kiosk = await pairKiosk();
  const facts = Array.from({ length: 45 }, (_, index) =>
    kiosk.fact('signIn', { arrival: arrival(`Guest ${index}`, { hostUserId: host.id }) }),
  );
  await kiosk.sync(facts);
  await signIn('At The Desk', { hostUserId: host.id });
  assert.equal((await toldAfter(0)).length, 21);
  await server.stop();
  await server.start();
  assert.equal((await toldAfter(MINUTE)).length, 22);
  const { text } = await mailTo(host.email, /^25 more visitor alerts$/);
  assert.equal(text.match(/^Arrived 09:00: Guest \d+ at North Door$/gm).length, 25);
  const page = await clientOf(server).get(`/alerts/${/\/r\/([\w-]+)/.exec(text)[1]}`);
  assert.equal(page.details.length, 25);
});
