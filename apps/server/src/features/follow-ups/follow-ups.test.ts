import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@visitor-sign/core/time';
import { notificationWith, siteWithMail } from '../../testing/outside.ts';
import { clientOf } from '../../testing/server.ts';

async function siteWithFollowUp(t) {
  const type = {
    followUpTemplate: 'Dear {firstName},\n\nThanks for coming on {date}.',
    followUpDelayMinutes: 60,
  };
  const site = await siteWithMail(t, { type });
  async function visit(name = 'Ana <b>Costa</b>') {
    const { id } = await site.signIn({ name, email: 'ana@example.com' });
    await site.api.patch(`visits/${id}`, { status: 'signedOut' });
    return id;
  }
  return { ...site, visit };
}

test('a follow-up goes after its delay, and an address gets one a day whatever name is typed', async (t) => {
  const { server, visit, mail, messages, delivered, smtp } = await siteWithFollowUp(t);
  await visit('<b>Ana</b> Costa');
  await visit('Someone Else');
  await delivered();
  assert.deepEqual([await messages(), smtp.messages], [['followUp email ana@example.com'], []]);
  server.travel(HOUR);
  const { subject, text, html } = await mail(0);
  assert.equal(subject, 'Thank you for visiting Head office');
  assert.match(text, /^Dear <b>Ana<\/b>,\n\nThanks for coming on 11 January 2027\.\n\nUnsubscribe: http/);
  assert.doesNotMatch(html, /<b>/);
});

test("opening the link unsubscribes nobody, and a mail program's one-click POST does", async (t) => {
  const { api, server, visit, mail, smtp } = await siteWithFollowUp(t);
  await visit();
  server.travel(HOUR);
  const { headerLines } = await mail(0);
  const [, url] = /<(.+)>/.exec(headerLines.find(({ key }) => key === 'list-unsubscribe').line);
  const [anyone, path] = [clientOf(server), new URL(url).pathname];
  assert.equal((await anyone.get(path)).subscribed, true);
  await anyone.refused(404, 'POST', `${path}x`);

  server.travel(DAY);
  await visit();
  await fetch(url, { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) });
  server.travel(HOUR);
  await notificationWith(api, { status: 'withdrawn' });
  assert.equal(smtp.messages.length, 1);
  assert.equal((await anyone.delete(path)).subscribed, true);
});

test('a visit that is reopened gets no follow-up', async (t) => {
  const { api, server, visit } = await siteWithFollowUp(t);
  await api.patch(`visits/${await visit()}`, { status: 'signedIn' });
  server.travel(HOUR);
  await notificationWith(api, { kind: 'followUp', status: 'withdrawn' });
});
