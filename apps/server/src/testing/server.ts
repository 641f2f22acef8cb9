import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { startServer } from '../server.ts';
import { readSettings } from '../settings.ts';

/** A database of its own on the PostgreSQL server that TEST_DATABASE_URL names. Without one, tests use SQLite. */
export async function throwawayDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}

/** Waits for `check` to give something truthy. */
export async function eventually(check, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await check();
    if (value) return value;
    assert.ok(Date.now() < deadline, `Still not true: ${check}`);
    await sleep(15);
  }
}

/** A path with no leading slash lies under the account. `send` gives any answer; the others insist on success. */
export function clientOf(server, token?, accountId?) {
  async function send(method, path, body?) {
    const raw = body instanceof Uint8Array;
    const response = await fetch(
      `${server.url}${path.startsWith('/') ? path : `/accounts/${accountId}/${path}`}`,
      {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && !raw && { 'content-type': 'application/json' }),
        },
        body: raw ? body : JSON.stringify(body),
      },
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(String(bytes)) : bytes,
    };
  }
  const succeed = (method) => async (path, body?) => {
    const response = await send(method, path, body);
    assert.ok(
      response.status < 300,
      `${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`,
    );
    return response.body;
  };
  const get = succeed('GET');
  return {
    token,
    accountId,
    send,
    get,
    list: async (path) => (await get(path)).items,
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    /** Asserts that the call is refused with this status, and gives the error. */
    async refused(status, method, path, body?) {
      const response = await send(method, path, body);
      assert.equal(response.status, status, JSON.stringify(response.body));
      return response.body;
    },
  };
}

/** A real server on a free port and a fresh data folder, whose clock stands still until the test moves it. */
export async function testServer(t, { env = {}, now = '2027-01-11T09:00:00Z' } = {}) {
  const dataFolder = await mkdtemp(join(tmpdir(), 'visitor-sign-'));
  const database = await throwawayDatabase();
  const settings = readSettings({
    PORT: '0',
    VISITOR_SIGN_DATA: dataFolder,
    DATABASE_URL: database?.url,
    VISITOR_SIGN_BACKUPS_KEPT: '0',
    VISITOR_SIGN_LOG: 'warn',
    ...env,
  });
  let running: Awaited<ReturnType<typeof startServer>>;

  const server = {
    dataFolder,
    now: Date.parse(now),
    get url() {
      return running.url;
    },
    get ctx() {
      return running.ctx;
    },
    async start() {
      running = await startServer(settings, () => server.now);
    },
    stop: () => running.close(),
    /** Moves the clock to a time, or on by some milliseconds, and has every job look at it. */
    travel(to) {
      server.now = typeof to === 'number' ? server.now + to : Date.parse(to);
      for (const job of running.ctx.features.flatMap((feature) => feature.jobs ?? []))
        running.ctx.jobs.wake(job.name);
    },
    /** The outbox folder's files of a channel, with their text. */
    async outbox(channel) {
      const folder = join(dataFolder, 'outbox', channel);
      const names = (await readdir(folder).catch(() => [])).filter((name) => !name.startsWith('.')).sort();
      const encoding = channel === 'sms' ? 'utf16le' : 'utf8';
      return Promise.all(
        names.map(async (name) => ({
          name,
          path: join(folder, name),
          text: await readFile(join(folder, name), encoding),
        })),
      );
    },
  };
  await server.start();
  t.after(async () => {
    await server.stop();
    await database?.drop();
    await rm(dataFolder, { recursive: true });
  });
  return server;
}
