import { setTimeout as sleep } from 'node:timers/promises';
import type { Figure } from '../bench/support/figure.ts';
import { MailSink } from '../scripts/harness/mail-sink.ts';
import { ServerProcess } from '../scripts/harness/server-process.ts';
import { seedSite } from '../scripts/harness/site.ts';
import { waitFor } from '../scripts/harness/wait.ts';
import { Ledger } from './support/ledger.ts';

const KILLS = Number(process.env.KILLS ?? 200);
const LONGEST_LIFE_MS = 600;

export async function measure(): Promise<Figure[]> {
  await using mail = await MailSink.open();
  await using server = await ServerProcess.launch({ SMTP_URL: mail.url });
  using ledger = await Ledger.open(await seedSite(server.setupUrl), { kiosks: 4, hosts: 2000 });

  for (let kills = 0; kills < KILLS; kills++) {
    const before = ledger.acknowledged.size;
    await ledger.underLoad({ desks: 6, pauseMs: 40 }, async () => {
      // A kill before the first answer would test nothing.
      await waitFor(
        () => ledger.acknowledged.size > before || undefined,
        () => `a sign-in after ${kills} kills:\n${server.output.slice(-2000)}`,
      );
      await sleep(Math.random() * LONGEST_LIFE_MS);
      await server.kill();
    });
    await server.start();
  }
  return [{ name: 'Kills under load', value: KILLS, unit: '' }, ...(await ledger.audit(mail))];
}
