import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smsParts } from '@visitor-sign/core/notifications';
import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import { siteWithMail } from '../../testing/outside.ts';
import { clientOf } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

test('the host gets the answers and the entry point by e-mail and SMS, on arrival and on departure', async (t) => {
  const { api, server, signIn, host, addFields, mail, delivered } = await siteWithMail(t, {
    building: { timezone: 'America/Los_Angeles' },
    now: '2027-01-12T02:30:00Z',
  });
  const [reason, secret] = await addFields({ label: 'Reason' }, { label: 'Passport', keepOutOfAlerts: true });
  const answers = { [reason.id]: 'Lift repair', [secret.id]: 'X123456' };
  const { id } = await signIn({ name: 'Zoë Park', company: 'Lifts Ltd' }, { hostUserId: host.id, answers });
  await delivered();
  const [email, [sms]] = [await mail(0), await server.outbox('sms')];
  assert.deepEqual([email.to.text, email.subject], ['hana@example.com', 'Zoë Park has arrived']);
  assert.match(sms.name, /^OUT[A-Z]20270112_023000_00_\+447700900123_[\w-]+\.txt$/);
  for (const text of [email.text, sms.text]) {
    assert.match(text, /Zoë Park arrived at North Door, Head office at 18:30\./);
    assert.match(text, /Company: Lifts Ltd\nReason: Lift repair/);
    assert.doesNotMatch(text, /X123456/);
  }

  server.travel(HOUR);
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  assert.match(
    (await mail(1)).text,
    /Zoë Park signed out at 19:30, after arriving at North Door.*Reason: Lift repair/s,
  );
});

test('a long SMS stops at four parts, with a link to the rest', async (t) => {
  const { server, signIn, host, addFields, delivered } = await testSite(t);
  const [essay] = await addFields({ label: 'Notes', kind: 'essay' });
  await signIn('Jo', { hostUserId: host.id, answers: { [essay.id]: 'word '.repeat(390) } });
  await delivered();
  const text = (await server.outbox('sms'))[0].text.slice(1);
  assert.equal(smsParts(text), 4);
  const [, code] = /\.\.\.\nAnswer: http\S+\/r\/(\S+)$/.exec(text);
  const page = await clientOf(server).get(`/alerts/${code}`);
  assert.equal(page.details[0].value, 'word '.repeat(390).trim());
});

test('an alert for a late-synced visit gives the real time and day', async (t) => {
  const { server, arrival, pairKiosk, host, mail } = await siteWithMail(t);
  const kiosk = await pairKiosk();
  const fact = kiosk.fact('signIn', { arrival: arrival('Jo', { hostUserId: host.id }) });
  server.travel(DAY);
  await kiosk.sync([fact]);
  assert.match((await mail(0)).text, /at 09:00 on 11 January\./);
});

test("a group's host gets one alert that names all who were let in", async (t) => {
  const { api, server, arrival, pairKiosk, host, mail, messages } = await siteWithMail(t);
  await api.post('watch-entries', {
    name: 'Sam Reed',
    notifyUserIds: [(await api.post('users', { name: 'Guard', phone: '07700 900999' })).id],
  });
  const kiosk = await pairKiosk();
  for (const name of ['Ana', 'Ben', 'Cy', 'Sam Reed']) {
    server.travel(2 * MINUTE);
    await kiosk.signIn(
      arrival(name, { hostUserId: host.id, group: { id: 'coach', last: name === 'Sam Reed' } }),
    );
  }
  assert.match((await mail(0)).text, /^Ana, Ben and Cy arrived/);
  assert.deepEqual(await messages(), [
    'arrival email hana@example.com',
    'arrival sms +447700900123',
    'held sms +447700900999',
  ]);
});

test('a group that is left unfinished is still announced', async (t) => {
  const { server, arrival, pairKiosk, host, mail } = await siteWithMail(t);
  const kiosk = await pairKiosk();
  await kiosk.signIn(arrival('Ana', { hostUserId: host.id, group: { id: 'one', last: false } }));
  await kiosk.sync([kiosk.fact('groupEnd', { groupId: 'one' })]);
  assert.equal((await mail(0)).subject, 'Ana has arrived');
  await kiosk.signIn(arrival('Ben', { hostUserId: host.id, group: { id: 'two', last: false } }));
  server.travel(4 * MINUTE);
  assert.equal((await mail(1)).subject, 'Ben has arrived');
});

test('a person signed in on two kiosks is announced once to one host', async (t) => {
  const { arrival, pairKiosk, host, messages } = await testSite(t);
  const ana = arrival({ name: 'Ana', email: 'ana@example.com' }, { hostUserId: host.id });
  for (const kiosk of [await pairKiosk(), await pairKiosk()]) await kiosk.signIn(ana);
  assert.equal((await messages()).length, 2);
});

test("a visitor's name cannot add a header or a recipient", async (t) => {
  const { signIn, host, mail } = await siteWithMail(t);
  await signIn('Jo\r\nBcc: other@example.com', { hostUserId: host.id });
  const email = await mail(0);
  assert.deepEqual([email.to.text, email.bcc], ['hana@example.com', undefined]);
});
