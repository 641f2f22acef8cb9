import { randomUUID } from 'node:crypto';
import { pairKiosk, signInVisitor } from '../../scripts/harness/site.ts';
import { expect, test } from '../support/index.ts';

const KILLS = 3;
const VISITS_PER_LIFE = 40;

test('killing the server under load loses no acknowledged visit and no alert', async ({
  server,
  site,
  mail,
}) => {
  const kiosk = await pairKiosk(site.api, site.entryPoint.id);
  let count = 0;
  const atDesk = (name: string) => signInVisitor(site, name);
  async function atKiosk(name: string) {
    const arrival = { person: { name }, visitorTypeId: site.visitorType.id, hostUserId: site.host.id };
    const fact = { id: randomUUID(), seq: count, at: Date.now(), kind: 'signIn', arrival };
    const { results } = await kiosk.post<any>('/device/sync', { sentAt: Date.now(), facts: [fact] });
    expect(results[0].status).toBe('applied');
  }

  const acknowledged: string[] = [];
  for (let life = 0; life < KILLS; life++) {
    const enough = acknowledged.length + VISITS_PER_LIFE;
    let killed: Promise<void> | undefined;
    const sender = async (signIn: (name: string) => Promise<unknown>) => {
      try {
        while (!killed) {
          const name = `Visitor V${++count}X`;
          await signIn(name);
          // The other senders have writes under way at this moment.
          if (acknowledged.push(name) >= enough) killed ??= server.kill();
        }
      } catch (error) {
        if (!killed) throw error;
      }
    };
    await Promise.all([atKiosk, ...Array(7).fill(atDesk)].map(sender));
    await killed;
    await server.start();
  }

  const stored = (await site.api.list<any>('visits')).map((visit) => visit.name);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  expect(new Set(stored).size).toBe(stored.length);

  // A visit that was stored but never acknowledged owes its alerts too.
  const untold = (texts: (string | undefined)[]) =>
    stored.filter((name) => !texts.some((text) => text?.includes(name)));
  await expect.poll(() => untold(mail.messages.map(({ text }) => text)), { timeout: 90_000 }).toEqual([]);
  await expect.poll(() => untold(server.sms()), { timeout: 90_000 }).toEqual([]);
});
