import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@visitor-sign/core/time';
import { type Figure, median } from '../bench/support/figure.ts';
import { MailSink } from '../scripts/harness/mail-sink.ts';
import { ServerProcess } from '../scripts/harness/server-process.ts';
import { seedSite } from '../scripts/harness/site.ts';
import { waitFor } from '../scripts/harness/wait.ts';
import { busyDay } from './support/busy-day.ts';

const MINUTES = Number(process.env.SOAK_MINUTES ?? 60);
const SAMPLES = 60;
const MB = 2 ** 20;
/** From the second quarter to the last. The first is left out, since caches fill and code is compiled in it. */
const MOST_GROWTH = { heap: 5 * MB, rss: 30 * MB, files: 30 };

type Sample = Record<keyof typeof MOST_GROWTH, number>;

async function probe(server: ServerProcess): Promise<Sample> {
  const from = server.output.length;
  assert(server.pid, `The server has ended:\n${server.output.slice(-2000)}`);
  process.kill(server.pid, 'SIGUSR2');
  const line = () => /^probe (.*)\n/m.exec(server.output.slice(from))?.[1];
  return JSON.parse(await waitFor(line, () => 'the memory probe'));
}

export async function measure(): Promise<Figure[]> {
  await using mail = await MailSink.open();
  await using server = await ServerProcess.launch({
    SMTP_URL: mail.url,
    NODE_OPTIONS: `--expose-gc --import=${import.meta.resolve('./support/heap-probe.ts')}`,
  });
  await using cleanUp = new AsyncDisposableStack();
  const site = await seedSite(server.setupUrl);

  const failures: unknown[] = [];
  const underWay = new Set<Promise<unknown>>();
  const timers = (await busyDay(site, cleanUp)).map(([everyMs, act]) =>
    setInterval(() => {
      const action = act().catch((error) => failures.push(error));
      underWay.add(action);
      void action.then(() => underWay.delete(action));
    }, everyMs),
  );
  const samples: Sample[] = [];
  try {
    while (samples.length < SAMPLES) {
      await sleep((MINUTES * MINUTE) / SAMPLES);
      const { rss, heap, files } = await probe(server);
      samples.push({ rss, heap, files });
      const memory = `resident ${(rss / MB).toFixed(1)} MB, heap ${(heap / MB).toFixed(1)} MB`;
      console.error(`${samples.length}/${SAMPLES}: ${memory}, ${files} files, ${failures.length} failures`);
    }
  } finally {
    timers.forEach(clearInterval);
    await Promise.all(underWay);
  }

  const quarter = (number: number, what: keyof Sample) =>
    median(samples.slice(((number - 1) * SAMPLES) / 4, (number * SAMPLES) / 4).map((sample) => sample[what]));
  assert.deepEqual(failures, []);
  for (const what of ['heap', 'rss', 'files'] as const) {
    const growth = quarter(4, what) - quarter(2, what);
    assert(growth <= MOST_GROWTH[what], `${what} grew by ${growth}`);
  }
  const { count } = await site.api.get<{ count: number }>('visit-count');
  return [
    { name: 'Steady load for', value: MINUTES, unit: 'min' },
    { name: 'Visits', value: count, unit: '' },
    { name: 'E-mails', value: mail.copies.size, unit: '' },
    { name: 'Failed requests', value: failures.length, unit: '' },
    ...[2, 4].flatMap((number) => [
      { name: `Live heap, quarter ${number}`, value: quarter(number, 'heap') / MB, unit: 'MB' },
      { name: `Resident memory, quarter ${number}`, value: quarter(number, 'rss') / MB, unit: 'MB' },
      { name: `Open files and sockets, quarter ${number}`, value: quarter(number, 'files'), unit: '' },
    ]),
  ];
}
