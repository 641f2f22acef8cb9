import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chmod, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientOf, eventually, testServer } from '../testing/server.ts';
import { testSite } from '../testing/site.ts';

async function handshake(server, origin) {
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    ...(origin && { origin }),
  };
  const call = request(`${server.url}/live`, { headers }).end();
  const [response] = await Promise.race([once(call, 'upgrade'), once(call, 'response')]);
  response.socket.destroy();
  return response.statusCode;
}

test("a socket opens for the server's own pages and for programs, and for no other page", async (t) => {
  const server = await testServer(t, { env: { VISITOR_SIGN_URL: 'https://door.example' } });
  for (const origin of [undefined, server.url, 'https://door.example'])
    assert.equal(await handshake(server, origin), 101, origin);
  for (const origin of ['https://other.example', 'http://door.example', 'http://127.0.0.1:1', 'null'])
    assert.equal(await handshake(server, origin), 403, origin);
});

test('browsers are held to HTTPS only where the server has a name to itself', async (t) => {
  for (const [url, expected] of [
    ['https://door.example', 'max-age=31536000; includeSubDomains'],
    ['https://door.example:4380', null],
    ['http://door.example', null],
  ]) {
    const anyone = clientOf(await testServer(t, { env: { VISITOR_SIGN_URL: url } }));
    for (const path of ['/health', '/admin', '/me'])
      assert.equal((await anyone.send('GET', path)).headers.get('strict-transport-security'), expected);
  }
});

test('large bodies in flight are capped, while small ones pass, and the room comes back', async (t) => {
  const site = await testSite(t);
  const kiosk = await site.pairKiosk();
  const headers = {
    authorization: `Bearer ${kiosk.token}`,
    'content-type': 'application/json',
    'content-length': 8 * 2 ** 20,
  };
  const unfinished = Array.from({ length: 5 }, () => {
    const call = request(`${site.server.url}/device/sync`, { method: 'POST', headers }).on('error', () => {});
    call.write('{');
    return call;
  });
  const large = async () =>
    (await kiosk.send('POST', '/device/sync', { sentAt: site.server.now, more: 'x'.repeat(20_000) })).status;
  // Once the fifth is refused, the other four are known to hold all of the room.
  const [refused] = await Promise.race(unfinished.map((call) => once(call, 'response')));
  assert.deepEqual([refused.statusCode, await large()], [429, 429]);
  await kiosk.signIn(site.arrival('Jo'));
  for (const call of unfinished) call.destroy();
  await eventually(async () => (await large()) === 200);
});

test('a route that needs no credential takes only a small body', async (t) => {
  const body = { email: 'a@example.com', password: 'x', more: 'x'.repeat(20_000) };
  await clientOf(await testServer(t)).refused(413, 'POST', '/auth/login', body);
});

test('other users of the machine are shut out of a data folder that was made open', async (t) => {
  const server = await testServer(t);
  const modeOf = async (name) => (await stat(join(server.dataFolder, name))).mode & 0o777;
  if (server.ctx.db.engine === 'sqlite')
    for (const name of ['visitor-sign.db', 'visitor-sign.db-wal']) assert.equal(await modeOf(name), 0o600);
  await server.stop();
  for (const name of ['.', 'files', 'secret']) await chmod(join(server.dataFolder, name), 0o755);
  await server.start();
  assert.deepEqual(await Promise.all(['.', 'files', 'secret'].map(modeOf)), [0o750, 0o700, 0o700]);
});
