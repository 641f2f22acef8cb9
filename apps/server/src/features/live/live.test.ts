import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../testing/server.ts';
import { listen, testSite } from '../../testing/site.ts';

test('a visit reaches those who may see it, each in their own form, and nobody else', async (t) => {
  const { api, server, as, signIn, pairKiosk } = await testSite(t);
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  await api.post('watch-entries', { name: 'Vera Star', kind: 'vip' });
  const [host, colleague, elsewhere] = [
    await as('employee'),
    await as('employee'),
    await as('reception', { buildingIds: [annex.id] }),
  ];
  const callers = [api, host, await pairKiosk(), colleague, elsewhere];
  const [desk, hostLive, kioskLive, ...others] = await Promise.all(
    callers.map(({ token }) => listen(t, server, token)),
  );

  await signIn({ name: 'Vera Star', email: 'vera@example.com' }, { hostUserId: host.user.id });
  assert.equal((await eventually(() => desk.ofType('visit')[0])).visit.screening, 'vip');
  assert.equal((await eventually(() => hostLive.ofType('visit')[0])).visit.screening, null);
  await eventually(() => kioskLive.ofType('presence')[0]);
  assert.doesNotMatch(JSON.stringify(kioskLive.events), /vera@|vip/);

  // Events keep their order, so once this later one is here, the visit would have been.
  for (const { user } of [colleague, elsewhere])
    server.ctx.bus.publish(api.accountId, { to: 'user', userId: user.id }, { type: 'ping' });
  for (const live of others) {
    await eventually(() => live.ofType('ping')[0]);
    assert.deepEqual(live.ofType('visit'), []);
  }
});

test('kiosks are told which cache to fetch again', async (t) => {
  const { api, server, pairKiosk, visitorType } = await testSite(t);
  const live = await listen(t, server, (await pairKiosk()).token);
  await api.patch(`visitor-types/${visitorType.id}`, { name: 'Visitor' });
  await api.post('users', { name: 'Jo' });
  await api.post('watch-entries', { name: 'Sam' });
  await eventually(() => live.ofType('changed').length === 3);
  assert.deepEqual(
    live.ofType('changed').map(({ resource }) => resource),
    ['config', 'staff', 'watchlist'],
  );
});

test('a socket ends with a wrong token, and when its rights change', async (t) => {
  const { api, server, as } = await testSite(t);
  assert.equal((await listen(t, server, 'wrong')).closedWith, 4401);
  const desk = await as('reception');
  const live = await listen(t, server, desk.token);
  await api.patch(`users/${desk.user.id}`, { role: 'employee' });
  assert.equal(await eventually(() => live.closedWith), 1013);
});
