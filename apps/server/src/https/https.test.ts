import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:https';
import { connect as connectPlain } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { checkServerIdentity, connect } from 'node:tls';
import { DAY } from '@visitor-sign/core/time';
import { startServer } from '../server.ts';
import { readSettings } from '../settings.ts';
import { eventually } from '../testing/server.ts';
import { privateAddresses } from './addresses.ts';
import { openAuthority } from './authority.ts';
import { openHttps } from './index.ts';
import { openLan } from './lan.ts';
import { LOOK_EVERY_MS } from './renewal.ts';
import { deviceOf } from './trust-steps.ts';

function scratch(t) {
  const folder = mkdtempSync(join(tmpdir(), 'visitor-sign-tls-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Always dials loopback, and checks the certificate as if it had dialled `name`. */
async function handshake(port, authority, name = '127.0.0.1') {
  const socket = connect({
    host: '127.0.0.1',
    port,
    ca: authority.certificate.toString(),
    checkServerIdentity: (_, certificate) => checkServerIdentity(name, certificate),
  });
  await once(socket, 'secureConnect');
  const certificate = socket.getPeerX509Certificate();
  socket.end();
  return certificate;
}

/** A bare server on loopback, with a clock for renewals that the test moves. */
async function serve(t, https) {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const server = createServer(https.credentials).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const closing = new AbortController();
  const warnings = [];
  const log = { info() {}, warn: ({ err }) => warnings.push(err.message) };
  const ctx = { publicUrl: '', closing: closing.signal, log };
  https.attach?.(server, ctx);
  t.after(() => {
    closing.abort();
    server.close();
  });
  return { ctx, warnings, port: server.address().port, look: () => t.mock.timers.tick(LOOK_EVERY_MS) };
}

test('--lan serves the API only over HTTPS, and over HTTP only the page and the certificate', async (t) => {
  const folder = scratch(t);
  const server = await startServer(
    readSettings({ VISITOR_SIGN_DATA: folder, HOST: '127.0.0.1', PORT: '0' }, { lan: true }),
  );
  const plain = server.url.replace('https:', 'http:');
  const silent = connectPlain(new URL(plain).port, '127.0.0.1').on('error', () => {});
  try {
    assert.equal(server.ctx.publicUrl, server.url);
    const download = await fetch(`${plain}/visitor-sign.crt`);
    const bytes = Buffer.from(await download.arrayBuffer());
    const certificate = new X509Certificate(bytes);
    assert.deepEqual(bytes, certificate.raw, 'nothing comes with the certificate');
    assert.equal(statSync(join(folder, 'tls', 'authority.pem')).mode & 0o777, 0o600);

    const [health] = await once(
      get(`${server.url}/health`, { ca: certificate.toString(), agent: false }),
      'response',
    );
    assert.equal(health.statusCode, 200, await text(health));
    await assert.rejects(fetch(`${server.url}/health`), 'nobody trusts it unasked');

    assert.match(await (await fetch(plain)).text(), /Trust this server/);
    for (const path of ['/health', '/admin', '/openapi.json', '/tls/authority.pem', '//'])
      assert.equal((await fetch(plain + path)).status, 404, path);
    assert.equal((await fetch(`${plain}/`, { method: 'POST', body: '{}' })).status, 404);
    assert.ok(
      server.https.advice(server.ctx).join().includes(certificate.fingerprint256.replaceAll(':', ' ')),
    );
  } finally {
    await server.close();
    silent.destroy();
  }
});

test('the authority is kept, and is believed about no public name or address', async (t) => {
  const folder = scratch(t);
  const trusted = await openAuthority(folder, Date.now());
  const reopened = await openAuthority(folder, Date.now());
  const attempt = async (name) => {
    const server = createServer(await reopened.issue([name], Date.now())).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return handshake(server.address().port, trusted, name).finally(() => server.close());
  };
  for (const name of ['192.168.1.20', '10.1.2.3', '172.31.0.1', 'desk.local', 'localhost']) {
    const { validFromDate, validToDate, keyUsage } = await attempt(name);
    assert.ok(validToDate - validFromDate <= 398 * DAY);
    assert.deepEqual(keyUsage, ['1.3.6.1.5.5.7.3.1']);
  }
  for (const name of ['example.com', 'notlocal', '203.0.113.7', '172.32.0.1'])
    await assert.rejects(attempt(name), /permitted subtree violation/, name);
});

test('the certificate follows a change of address, and is renewed before it expires', async (t) => {
  const folder = scratch(t);
  let [now, address] = [Date.now() - 340 * DAY, '192.168.1.20'];
  const settings = readSettings({ VISITOR_SIGN_DATA: folder }, { lan: true });
  const https = await openLan(
    settings,
    () => now,
    () => ({ wlan0: [{ address, internal: false }] }),
  );
  const authority = await openAuthority(folder, now);
  const { ctx, port, look } = await serve(t, https);
  assert.equal(ctx.publicUrl, `https://192.168.1.20:${port}`);
  await handshake(port, authority, address);

  address = '10.0.0.7';
  await assert.rejects(handshake(port, authority, address));
  look();
  await eventually(() => handshake(port, authority, address).catch(() => false));
  assert.equal(ctx.publicUrl, `https://10.0.0.7:${port}`);

  now = Date.now();
  look();
  await eventually(async () => (await handshake(port, authority, address)).validToDate > now + 300 * DAY);
});

test('a supplied certificate is replaced when both files are, and not while they disagree', async (t) => {
  const folder = scratch(t);
  const authority = await openAuthority(folder, Date.now());
  const issue = () => authority.issue(['127.0.0.1'], Date.now());
  const [old, renewed] = [await issue(), await issue()];
  const files = { VISITOR_SIGN_TLS_CERT: join(folder, 'cert'), VISITOR_SIGN_TLS_KEY: join(folder, 'key') };
  writeFileSync(files.VISITOR_SIGN_TLS_CERT, old.cert);
  writeFileSync(files.VISITOR_SIGN_TLS_KEY, old.key);
  const { port, look, warnings } = await serve(t, await openHttps(readSettings(files), Date.now));
  const serves = async ({ cert }) =>
    (await handshake(port, authority)).raw.equals(new X509Certificate(cert).raw);

  writeFileSync(files.VISITOR_SIGN_TLS_CERT, renewed.cert);
  look();
  assert.match(await eventually(() => warnings[0]), /does not belong/);
  assert.ok(await serves(old));

  writeFileSync(files.VISITOR_SIGN_TLS_KEY, renewed.key);
  look();
  await eventually(() => serves(renewed));
});

test('settings that cannot work are refused by name', async (t) => {
  const folder = scratch(t);
  const junk = join(folder, 'junk');
  writeFileSync(junk, 'not a certificate');
  const open = (env, lan = false) =>
    openHttps(readSettings({ VISITOR_SIGN_DATA: folder, ...env }, { lan }), Date.now);
  const both = (file) => ({ VISITOR_SIGN_TLS_CERT: file, VISITOR_SIGN_TLS_KEY: file });
  assert.equal(await open({}), undefined);
  await assert.rejects(open({ VISITOR_SIGN_TLS_KEY: junk }), /Set both/);
  await assert.rejects(open(both(junk)), /VISITOR_SIGN_TLS_CERT names, is not in PEM form/);
  await assert.rejects(open(both(`${junk}-missing`)), /cannot be read \(ENOENT\)/);
  await assert.rejects(open(both(junk), true), /--lan makes its own/);
  await assert.rejects(
    open({ VISITOR_SIGN_URL: 'https://visitors.example.com' }, true),
    /cannot vouch for visitors/,
  );
  await assert.rejects(open({ VISITOR_SIGN_URL: 'http://desk.local' }, true), /must start with https/);
});

test("the office's network comes before bridges and loopback, and a public address is left out", () => {
  const on = (address, internal = false) => [{ address, internal }];
  assert.deepEqual(
    privateAddresses({
      lo: on('127.0.0.1', true),
      docker0: on('172.17.0.1'),
      eth1: on('203.0.113.7'),
      eth0: [...on('fe80::1'), ...on('172.20.0.4')],
    }),
    ['172.20.0.4', '172.17.0.1', '127.0.0.1'],
  );
});

test('an iPad that calls itself a Mac gets its own steps when it has scanned the code', () => {
  const mac = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)';
  const device = (query) => deviceOf(new URLSearchParams(query), mac);
  assert.deepEqual(['', 'scanned', 'device=android', 'device=constructor'].map(device), [
    'mac',
    'ios',
    'android',
    'mac',
  ]);
});
