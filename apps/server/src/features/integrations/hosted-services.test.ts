import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import { HttpResponse, http } from 'msw';
import { setupServer } from 'msw/node';
import { twilioSignature } from '../../adapters/twilio.ts';
import { ALLOW_LOOPBACK, notificationWith, stubResolver } from '../../testing/outside.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const SLACK = 'https://hooks.slack.test/services/T0/B0/abcdefghijklmnopqrstuvwx';
const TEAMS = 'https://flow.teams.test/workflows/1/triggers/manual?sig=abcdefghijklmnop';
const TWILIO = { accountSid: `AC${'0'.repeat(32)}`, authToken: 'test-token', from: '+15550100000' };
const TWILIO_MESSAGES = `https://api.twilio.com/2010-04-01/Accounts/${TWILIO.accountSid}/Messages.json`;

const services = setupServer();
before(() => services.listen({ onUnhandledFrame: 'bypass' }));
after(() => services.close());

function standIn(url) {
  const service = { bodies: [], headers: [], answer: () => HttpResponse.text('ok') as Response };
  services.use(
    http.post(url.split('?')[0], async ({ request }) => {
      service.headers.push(request.headers);
      service.bodies.push(await request.text());
      return service.answer();
    }),
  );
  return Object.assign(service, {
    json: async (index) => JSON.parse(await eventually(() => service.bodies[index])),
  });
}

function site(t, env = {}) {
  stubResolver(t);
  return testSite(t, { env: { ...ALLOW_LOOPBACK, ...env }, now: '2027-01-11T09:12:00Z' });
}

test('Slack gets the arrival as one line, in which a name pings nobody', async (t) => {
  const slack = standIn(SLACK);
  const { api, signIn, host } = await site(t);
  const saved = await api.patch('integrations', { slackWebhookUrl: SLACK });
  assert.deepEqual(saved.chat, [{ service: 'slack', buildingId: null, host: 'hooks.slack.test' }]);
  const { id } = await signIn('Jo Park', { hostUserId: host.id });
  assert.deepEqual(await slack.json(0), { text: 'Arrival: Jo Park for H. Lee at North Door 09:12' });
  await signIn('<!channel> & *co*');
  const { text, mrkdwn } = await slack.json(1);
  assert.deepEqual([text, mrkdwn], ['Arrival: &lt;!channel&gt; &amp; *co* at North Door 09:12', false]);
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  assert.match((await slack.json(2)).text, /^Departure: Jo Park/);
});

test("a building's own channel replaces the account's, and a held visitor is posted to neither", async (t) => {
  const [shared, own] = [standIn(SLACK), standIn(`${SLACK}-own`)];
  const { api, signIn, building, delivered, as } = await site(t);
  await api.patch('integrations', { slackWebhookUrl: SLACK });
  const local = await as('admin', { buildingIds: [building.id] });
  await local.refused(403, 'PATCH', 'integrations', { slackWebhookUrl: null });
  await local.patch('integrations', { buildingId: building.id, slackWebhookUrl: `${SLACK}-own` });
  await api.post('watch-entries', { name: 'Sam Reed' });
  for (const name of ['Sam Reed', 'Ana']) await signIn(name);
  await delivered();
  await local.patch('integrations', { buildingId: building.id, slackWebhookUrl: null });
  await signIn('Ben');
  await delivered();
  assert.deepEqual(
    [own, shared].map(({ bodies }) => bodies.map((body) => /: (\w+)/.exec(body)[1])),
    [['Ana'], ['Ben']],
  );
});

test('waiting out a 429 uses no attempt, and any other refusal gets three', async (t) => {
  const slack = standIn(SLACK);
  const { api, server, signIn } = await site(t);
  await api.patch('integrations', { slackWebhookUrl: SLACK });
  slack.answer = () => HttpResponse.text('rate_limited', { status: 429, headers: { 'retry-after': '30' } });
  await signIn('Jo');
  const error = 'hooks.slack.test answered 429: too many messages at once';
  await notificationWith(api, { error, attempts: 0, status: 'queued' });
  await signIn('Ben');
  slack.answer = () => HttpResponse.text('channel_not_found', { status: 404 });
  assert.equal(slack.bodies.length, 1);
  for (const attempts of [1, 2, 3]) {
    server.travel(MINUTE);
    await eventually(async () => (await api.list('notifications')).every((row) => row.attempts === attempts));
  }
  await notificationWith(api, { status: 'failed', error: 'Slack answered 404: channel_not_found' });
  assert.equal(slack.bodies.length, 7);
  assert.deepEqual(await api.post('integrations/test', { channel: 'slack' }), {
    status: 'failed',
    error: 'Slack answered 404: channel_not_found',
  });
});

test('Teams gets a card in which a name is not Markdown', async (t) => {
  const teams = standIn(TEAMS);
  teams.answer = () => new HttpResponse(null, { status: 202 });
  const { api, signIn } = await site(t);
  await api.patch('integrations', { teamsWebhookUrl: TEAMS });
  await signIn('[Jo](https://x.test)');
  const [{ contentType, content }] = (await teams.json(0)).attachments;
  assert.equal(contentType, 'application/vnd.microsoft.card.adaptive');
  assert.deepEqual(content.body[1], {
    type: 'RichTextBlock',
    inlines: [{ type: 'TextRun', text: 'Arrival: [Jo](https://x.test) at North Door 09:12' }],
  });
  await notificationWith(api, { channel: 'teams', status: 'sent' });
});

test("Twilio sends the text, and a bad number fails at once in Twilio's words", async (t) => {
  const twilio = standIn(TWILIO_MESSAGES);
  twilio.answer = () => HttpResponse.json({ status: 'queued' }, { status: 201 });
  const { api, signIn, host } = await site(t);
  await api.put('integrations/twilio', TWILIO);
  await signIn('Jo', { hostUserId: host.id });
  await notificationWith(api, { channel: 'sms', status: 'sent' });
  const form = new URLSearchParams(twilio.bodies[0]);
  assert.deepEqual([form.get('To'), form.get('From')], [host.phone, TWILIO.from]);
  assert.match(form.get('Body'), /^Jo arrived at North Door/);
  assert.equal(twilio.headers[0].get('authorization'), `Basic ${btoa(`${TWILIO.accountSid}:test-token`)}`);

  twilio.answer = () => HttpResponse.json({ code: 21211, message: 'Invalid To' }, { status: 400 });
  await signIn('Ben', { hostUserId: host.id });
  await notificationWith(api, {
    status: 'failed',
    attempts: 1,
    error: 'Twilio answered 400: Invalid To (21211)',
  });
});

test('a reply from Twilio counts only with its signature, and only once', async (t) => {
  const vector = new URLSearchParams({ To: '+15550100000', From: '+15550100001', Body: 'SAFE' });
  assert.equal(
    twilioSignature('test-token', 'https://visitors.example.test/sms/twilio', vector),
    'eD9bmPNi9w8Z1Cl30CdvJeNHF7k=',
  );

  standIn(TWILIO_MESSAGES);
  const { api, server, signIn, host, delivered } = await site(t, {
    VISITOR_SIGN_URL: 'https://visitors.example.test',
  });
  const { twilioInboundUrl } = await api.put('integrations/twilio', TWILIO);
  const { id } = await signIn('Jo', { hostUserId: host.id });
  await delivered();
  async function text(Body, MessageSid, token = 'test-token') {
    const body = new URLSearchParams({ From: host.phone, Body, MessageSid });
    const headers = { 'x-twilio-signature': twilioSignature(token, twilioInboundUrl, body) };
    const { status } = await fetch(server.url + new URL(twilioInboundUrl).pathname, {
      method: 'POST',
      headers,
      body,
    });
    return [status, (await api.get(`visits/${id}`)).hostReply?.answer];
  }
  assert.deepEqual(await text('2', 'SM1', 'another-token'), [403, undefined]);
  assert.deepEqual(await text('2', 'SM1'), [200, 'fiveMinutes']);
  assert.deepEqual(await text('1', 'SM2'), [200, 'onMyWay']);
  assert.deepEqual(await text('2', 'SM1'), [200, 'onMyWay']);
});
