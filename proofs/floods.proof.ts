import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { type Figure, median, timed } from '../bench/support/figure.ts';
import type { Api } from '../scripts/harness/api.ts';
import { ServerProcess } from '../scripts/harness/server-process.ts';
import { pairKiosk, seedSite, signInVisitor } from '../scripts/harness/site.ts';

const MB = 2 ** 20;
const HEAP_CAP_MB = 256;
const MEMORY_CAP_MB = 512;
const STALLED = 300;

/** Writes bytes and leaves the connection open. Gives the status that the server answers, or 0 if it only hangs up. */
async function raw(api: Api, ...parts: (string | Buffer)[]): Promise<number> {
  const socket = connect(Number(new URL(api.origin).port), '127.0.0.1').on('error', () => {});
  await once(socket, 'connect');
  const status = new Promise<number>((resolve) => {
    socket
      .once('data', (bytes) => resolve(Number(String(bytes).split(' ')[1])))
      .once('close', () => resolve(0));
  });
  for (const part of parts) socket.write(part);
  socket.setTimeout(90_000, () => socket.emit('data', 'Hung -1'));
  return status.finally(() => socket.destroy());
}

function head(api: Api, path: string, length: number): string {
  const headers = { ...api.headers('application/json'), host: '127.0.0.1', 'content-length': length };
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `POST ${new URL(api.url(path)).pathname} HTTP/1.1\r\n${lines.join('')}\r\n`;
}

const post = (api: Api, path: string, body: Buffer) => raw(api, head(api, path, body.length), body);

async function refusal(what: string, expected: number, send: () => Promise<number>): Promise<Figure> {
  const times: number[] = [];
  while (times.length < 25) times.push(await timed(async () => assert.equal(await send(), expected, what)));
  return { name: `${what}: ${expected}, median`, value: median(times), unit: 'ms', atMost: 100 };
}

export async function measure(): Promise<Figure[]> {
  await using server = await ServerProcess.launch({ NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` });
  const site = await seedSite(server.setupUrl);
  const { api } = site;
  const kiosk = await pairKiosk(api, site.entryPoint.id);
  const deep = Buffer.from('['.repeat(8 * MB));
  const wide = Buffer.from(`{"sentAt":0,"facts":[${'{},'.repeat(2.5 * MB)}{}]}`);
  const guess = Buffer.from('{"email":"olive@example.com","password":"a wrong guess"}');
  for (let tries = 0; tries < 8; tries++) await post(api, '/auth/login', guess);

  const figures = [
    await refusal('A body of 1 GB', 413, () => raw(api, head(api, 'visits', 1024 * MB), '{')),
    await refusal('An upload of 1 GB', 413, () => raw(api, head(api, 'media', 1024 * MB), '{')),
    await refusal('20 kB of headers', 431, () =>
      raw(api, `GET / HTTP/1.1\r\nx: ${'x'.repeat(20_000)}\r\n\r\n`),
    ),
    await refusal('8 MB of nested lists', 400, () => post(kiosk, '/device/sync', deep)),
    await refusal('2.6 million empty objects', 413, () => post(kiosk, '/device/sync', wide)),
    await refusal('A ninth wrong password', 429, () => post(api, '/auth/login', guess)),
  ];

  const many = (send: () => Promise<number>) => Promise.all(Array.from({ length: STALLED }, send));
  const start = performance.now();
  const stalled = Promise.all([
    many(() => raw(api)),
    many(() => raw(api, 'POST /auth/login HTTP/1.1\r\nhost: 127')),
    many(() => raw(api, head(api, '/auth/login', 100), '{')),
    many(() => raw(kiosk, head(kiosk, '/device/sync', deep.length), deep.subarray(1))),
  ]);
  const signIns: number[] = [];
  while (signIns.length < 50)
    signIns.push(await timed(() => signInVisitor(site, `Visitor ${signIns.length}`)));
  const ends = (await stalled).flat();
  const seconds = (performance.now() - start) / 1000;
  assert.deepEqual(
    ends.filter((status) => ![0, 408, 429].includes(status)),
    [],
  );
  assert.equal(await post(kiosk, '/device/sync', deep), 400, 'The room for large bodies did not come back');

  const peak = Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))?.[1]) / 1024;
  assert.ok(peak < MEMORY_CAP_MB, `The server took ${peak} MB`);
  return [
    ...figures,
    {
      name: `${ends.length} stalled connections, ${STALLED} of them 8 MB in, are all ended after`,
      value: seconds,
      unit: 's',
      atMost: 35,
    },
    { name: 'A sign-in meanwhile, median', value: median(signIns), unit: 'ms', atMost: 100 },
    {
      name: `Peak memory, with the heap capped at ${HEAP_CAP_MB} MB`,
      value: peak,
      unit: 'MB',
      atMost: MEMORY_CAP_MB,
    },
  ];
}
