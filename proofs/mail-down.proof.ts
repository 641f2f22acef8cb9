import assert from 'node:assert/strict';
import type { Emergency } from '@visitor-sign/core/emergency';
import type { Notification } from '@visitor-sign/core/notifications';
import { type Figure, percentile, timed } from '../bench/support/figure.ts';
import { MailSink } from '../scripts/harness/mail-sink.ts';
import { ServerProcess } from '../scripts/harness/server-process.ts';
import { seedSite } from '../scripts/harness/site.ts';
import { waitFor } from '../scripts/harness/wait.ts';
import { Ledger, PATIENCE_MS } from './support/ledger.ts';

const VISITORS = 100;

export async function measure(): Promise<Figure[]> {
  await using mail = await MailSink.open();
  await using server = await ServerProcess.launch({ SMTP_URL: mail.url });
  const site = await seedSite(server.setupUrl);
  const { api } = site;
  using ledger = await Ledger.open(site, { kiosks: 2, hosts: 100 });
  const times: number[] = [];
  async function arrive() {
    for (let count = 0; count < VISITORS / 2; count++) {
      await ledger.atKiosk();
      times.push(await timed(async () => assert.equal((await ledger.atDesk()).status, 201)));
    }
  }
  const withStatus = (status: string) => api.list<Notification>(`notifications?status=${status}`);
  const until = (what: string, holds: () => Promise<boolean>) =>
    waitFor(
      async () => (await holds()) || undefined,
      () => what,
      PATIENCE_MS,
    );

  // It takes messages and never answers, then goes away for less time than the retries last.
  mail.swallows = true;
  await arrive();
  await until('a message to hang', async () => mail.swallowed > 0);
  await mail.stop();
  await until('a failed attempt', async () =>
    (await withStatus('queued')).some(({ attempts }) => attempts > 0),
  );
  await server.kill();
  mail.swallows = false;
  await mail.start();
  await server.start();
  await ledger.audit(mail);

  // It stays away until alerts have used all their attempts. An alarm has no such limit.
  await mail.stop();
  await arrive();
  await ledger.tabletsUpToDate();
  const { id } = await api.post<Emergency>('emergencies', { buildingId: site.building.id });
  const alarms = async () => (await withStatus('queued')).filter(({ kind }) => kind === 'emergency');
  await until('the alerts to fail', async () => (await withStatus('failed')).length >= VISITORS);
  await until('the alarms to outlast them', async () =>
    (await alarms()).every(({ attempts }) => attempts >= 3),
  );
  assert.equal((await alarms()).length, 2 * VISITORS);
  const failed = await withStatus('failed');
  assert(
    failed.every(({ error }) => error),
    'A failed message gives no reason',
  );

  await mail.start();
  const alarmsOutMs = await timed(() =>
    until('the alarms to be sent', async () => (await alarms()).length === 0),
  );
  for (const message of await withStatus('failed')) await api.post(`notifications/${message.id}/retry`);
  await api.post(`emergencies/${id}/end`, { confirmMissing: true });
  return [
    { name: 'Sign-in while mail is down, 95th percentile', value: percentile(times, 0.95), unit: 'ms' },
    { name: 'Listed as failed, and sent on Try again', value: failed.length, unit: '' },
    { name: 'From the return of mail to the last alarm sent', value: alarmsOutMs / 1000, unit: 's' },
    ...(await ledger.audit(mail)),
  ];
}
