import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@visitor-sign/core/time';
import sharp from 'sharp';
import { siteWithMail } from '../../testing/outside.ts';
import { clientOf, eventually } from '../../testing/server.ts';
import { listen } from '../../testing/site.ts';

const alertPath = ({ text }) => `/alerts/${/\/r\/([\w-]+)/.exec(text)[1]}`;

test('the e-mail is branded, shows the photo and keeps what was typed as text', async (t) => {
  const { api, signIn, host, mail } = await siteWithMail(t, { type: { photo: 'optional' } });
  const picture = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await api.patch('branding', { primaryColor: '#112266', logoUrl: (await api.post('media', picture)).url });
  await signIn(
    { name: '<script>Jo</script>', company: '"><a href=x>' },
    { hostUserId: host.id, photo: picture.toString('base64') },
  );
  const { html, text, attachments } = await mail(0);
  assert.match(html, /background:#112266/);
  assert.doesNotMatch(html, /<script|<a href=x/);
  assert.deepEqual(
    attachments.map(({ contentType, related }) => [contentType, related]),
    [
      ['image/jpeg', true],
      ['image/jpeg', true],
    ],
  );
  assert.match(text, /On my way: \S+answer=onMyWay\nFive minutes: \S+\nCan't come: /);
});

test('following every link answers nothing; one POST tells reception and the kiosk', async (t) => {
  const { api, server, arrival, pairKiosk, host, mail } = await siteWithMail(t);
  const kiosk = await pairKiosk();
  const [desk, door] = [await listen(t, server, api.token), await listen(t, server, kiosk.token)];
  const { id } = await kiosk.signIn(arrival('Jo', { hostUserId: host.id }));
  const email = await mail(0);
  const [anyone, path] = [clientOf(server), alertPath(email)];
  for (const url of [...email.text.match(/http\S+/g), `${server.url}${path}/reply?answer=onMyWay`])
    await fetch(url);
  assert.deepEqual(await anyone.get(path).then(({ canAnswer, reply }) => [canAnswer, reply]), [true, null]);

  const { reply } = await anyone.post(`${path}/reply`, { answer: 'fiveMinutes' });
  assert.deepEqual(reply, { answer: 'fiveMinutes', byName: 'Hana Lee', at: '2027-01-11T09:00:00.000Z' });
  assert.deepEqual(await eventually(() => door.ofType('hostReply')[0]), {
    type: 'hostReply',
    visitId: id,
    reply,
  });
  await eventually(() => desk.ofType('visit').some(({ visit }) => visit.hostReply?.answer === 'fiveMinutes'));

  await api.patch(`visits/${id}`, { status: 'signedOut' });
  assert.equal(
    (await anyone.refused(409, 'POST', `${path}/reply`, { answer: 'onMyWay' })).code,
    'visitor_left',
  );
});

test('a link stops working when it is altered, after three days, and when its user is removed', async (t) => {
  const { api, server, signIn, host, mail } = await siteWithMail(t);
  const anyone = clientOf(server);
  await signIn('Jo', { hostUserId: host.id });
  const old = alertPath(await mail(0));
  await anyone.refused(404, 'GET', `${old.slice(0, -4)}AAAA`);
  server.travel(3 * DAY + 1);
  await anyone.refused(404, 'GET', old);
  await signIn('Ben', { hostUserId: host.id });
  const fresh = alertPath(await mail(1));
  await anyone.get(fresh);
  await api.delete(`users/${host.id}`);
  await anyone.refused(404, 'GET', fresh);
});

test('a host with no login changes their channels from the link', async (t) => {
  const { server, signIn, host, mail, messages } = await siteWithMail(t);
  await signIn('Jo', { hostUserId: host.id });
  await clientOf(server).put(`${alertPath(await mail(0))}/preferences`, {
    channels: ['sms'],
    departures: true,
  });
  await signIn('Ben', { hostUserId: host.id });
  assert.deepEqual(await messages(), [
    'arrival email hana@example.com',
    'arrival sms +447700900123',
    'arrival sms +447700900123',
  ]);
});

test("a text answers for the sender's latest visitor and their group, through the inbound endpoint", async (t) => {
  const { api, server, arrival, signIn, pairKiosk, host, delivered } = await siteWithMail(t, {
    env: { VISITOR_SIGN_INBOUND_SECRET: 'gateway' },
  });
  await api.patch('alert-rules', { repliesBySms: true });
  await signIn('Earlier', { hostUserId: host.id });
  const kiosk = await pairKiosk();
  for (const name of ['Ana', 'Ben'])
    await kiosk.signIn(arrival(name, { hostUserId: host.id, group: { id: 'two', last: name === 'Ben' } }));
  await delivered();
  assert.match(
    (await server.outbox('sms'))[0].text,
    /Reply 1 On my way, 2 Five minutes, 3 Can't come, or open http/,
  );

  await clientOf(server, 'wrong').refused(401, 'POST', '/inbound/sms', { from: host.phone, body: '3' });
  await clientOf(server, 'gateway').post('/inbound/sms', { from: '+447700900999', body: '3' });
  await clientOf(server, 'gateway').post('/inbound/sms', { from: '447700900123', body: '1' });
  const answers = (await api.list('visits')).map(({ name, hostReply }) => `${name} ${hostReply?.answer}`);
  assert.deepEqual(answers.sort(), ['Ana onMyWay', 'Ben onMyWay', 'Earlier undefined']);
});

test('an employee answers only for their own visitor, and a new host starts with no answer', async (t) => {
  const { api, signIn, host, as } = await siteWithMail(t);
  const employee = await as('employee');
  const { id } = await signIn('Jo', { hostUserId: employee.user.id });
  await employee.post(`visits/${id}/reply`, { answer: 'onMyWay' });
  assert.equal((await api.patch(`visits/${id}`, { hostUserId: host.id })).hostReply, null);
  await employee.refused(403, 'POST', `visits/${id}/reply`, { answer: 'onMyWay' });
});
