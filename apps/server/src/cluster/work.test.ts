import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import { changeInBulk } from '../features/imports/index.ts';
import { NEEDS_POSTGRES, startPeer } from '../testing/peer.ts';
import { clientOf, eventually, testServer } from '../testing/server.ts';
import { testSite } from '../testing/site.ts';
import { testSmtp } from '../testing/smtp.ts';
import { inTurnWithPeers } from './duty.ts';

/** Resolves once `to` has heard all that `from` has said so far. */
async function heard(from, to) {
  const { promise, resolve } = Promise.withResolvers();
  const topic = randomUUID();
  to.ctx.db.peers.listen(topic, resolve);
  from.ctx.db.peers.tell(topic, null);
  await promise;
}

test(
  'a job runs in one process, wherever it is woken, and moves when that one stops',
  NEEDS_POSTGRES,
  async (t) => {
    const server = await testServer(t);
    await using first = await startPeer(server);
    await using second = await startPeer(server);
    await eventually(() => server.ctx.db.peers.claim('jobs'));
    const runs = [];
    for (const [name, { ctx }] of Object.entries({ server, first, second }))
      ctx.jobs.start(ctx, [{ name: 'count', everyMs: 10 * MINUTE, run: async () => !runs.push(name) }]);
    await eventually(() => runs.length > 0);
    second.ctx.jobs.wake('count');
    await eventually(() => runs.length > 1);
    assert.deepEqual(new Set(runs), new Set(['server']));

    await server.stop();
    runs.length = 0;
    await eventually(() => runs.length > 0);
    await server.start();
    assert.equal(runs.length, 1);
  },
);

test(
  'messages that any process queues are each sent once, and go on when their sender stops',
  NEEDS_POSTGRES,
  async (t) => {
    const smtp = await testSmtp(t);
    const { server, api, host, visitBody, delivered } = await testSite(t, { env: { SMTP_URL: smtp.url } });
    await using peer = await startPeer(server);
    const signIn = (by, name) => by.post('visits', visitBody(name, { hostUserId: host.id }));
    await signIn(peer.as(api), 'First');
    await Promise.all(Array.from({ length: 20 }, (_, n) => signIn(n % 2 ? api : peer.as(api), `Guest ${n}`)));
    await delivered();
    await peer.stop();
    await signIn(api, 'Last');
    await delivered();
    const ids = smtp.messages.map(({ messageId }) => messageId);
    assert.deepEqual([ids.length, new Set(ids).size], [22, 22]);
  },
);

test('wrong passwords count across processes', NEEDS_POSTGRES, async (t) => {
  const { server } = await testSite(t);
  await using peer = await startPeer(server);
  const wrong = { email: 'olive@example.com', password: 'not her password' };
  for (const [from, to] of Array(4)
    .fill([
      [server, peer],
      [peer, server],
    ])
    .flat()) {
    await clientOf(from).refused(401, 'POST', '/auth/login', wrong);
    await heard(from, to);
  }
  for (const one of [server, peer]) await clientOf(one).refused(429, 'POST', '/auth/login', wrong);
});

test('a rush through two processes gives a host twenty alerts and one summary', NEEDS_POSTGRES, async (t) => {
  const { server, api, host, arrival, pairKiosk, delivered } = await testSite(t);
  await using peer = await startPeer(server);
  const kiosk = await pairKiosk();
  for (let number = 0; number < 26; number++) {
    const [from, to] = number % 2 ? [server, peer] : [peer, server];
    const facts = [kiosk.fact('signIn', { arrival: arrival(`Guest ${number}`, { hostUserId: host.id }) })];
    await clientOf(from, kiosk.token).post('/device/sync', { sentAt: server.now, facts });
    await heard(from, to);
  }
  server.travel(MINUTE);
  await delivered();
  const kinds = (await api.list('notifications?limit=100'))
    .filter(({ channel }) => channel === 'email')
    .map(({ kind }) => kind);
  assert.deepEqual(kinds.sort(), [...Array(20).fill('arrival'), 'digest']);
  assert.ok((await server.outbox('email')).some(({ text }) => /^Subject: 6 /m.test(text)));
});

test('an import holds its list in every process, and each shows its progress', NEEDS_POSTGRES, async (t) => {
  const { server, api } = await testSite(t);
  await using peer = await startPeer(server);
  const list = { accountId: api.accountId, list: 'staff', dryRun: false } as const;
  await changeInBulk(server.ctx, list, async (saver) => {
    await assert.rejects(
      changeInBulk(peer.ctx, list, async () => {}),
      /Another import/,
    );
    saver.add(Array(201), async (_tx, batch) => {
      if (batch.length === 1)
        await eventually(async () => (await peer.as(api).get('users/import')).done === 200);
    });
  });
  await heard(server, peer);
  assert.deepEqual(await peer.as(api).get('users/import'), { done: 0, total: 0 });
  await changeInBulk(peer.ctx, list, async () => {});
});

test('processes take turns at one printer', NEEDS_POSTGRES, async (t) => {
  const server = await testServer(t);
  await using peer = await startPeer(server);
  const steps = [];
  let second: Promise<unknown>;
  await inTurnWithPeers(server.ctx, 'printer', async () => {
    second = inTurnWithPeers(peer.ctx, 'printer', async () => steps.push('second'));
    await heard(peer, server);
    await heard(server, peer);
    steps.push('first');
  });
  await second;
  assert.deepEqual(steps, ['first', 'second']);
});
