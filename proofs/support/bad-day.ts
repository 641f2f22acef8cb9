import assert from 'node:assert/strict';
import type { Emergency, EmergencyDetail } from '@visitor-sign/core/emergency';
import type { Notification } from '@visitor-sign/core/notifications';
import { MINUTE } from '@visitor-sign/core/time';
import type { Visit } from '@visitor-sign/core/visits';
import { type Figure, timed } from '../../bench/support/figure.ts';
import { MailSink } from '../../scripts/harness/mail-sink.ts';
import { seedSite } from '../../scripts/harness/site.ts';
import { waitFor } from '../../scripts/harness/wait.ts';
import type { Postgres } from '../../scripts/suites/postgres.ts';
import { Ledger, PATIENCE_MS } from './ledger.ts';
import { Screen } from './screen.ts';
import { threeServers } from './three-servers.ts';

export type Size = { kiosks: number; visitors: number; rounds: number; freeze: boolean };

const LOAD = { desks: 1, pauseMs: 250 };

const until = (what: string, holds: () => boolean | Promise<boolean>) =>
  waitFor(
    async () => (await holds()) || undefined,
    () => what,
    PATIENCE_MS,
  );

/** An emergency, during which servers die and the database crashes. It throws if anything is lost or done twice. */
export async function badDay(
  postgres: Postgres,
  { kiosks, visitors, rounds, freeze }: Size,
): Promise<Figure[]> {
  await using mail = await MailSink.open();
  await using cleanUp = new AsyncDisposableStack();
  const cluster = await threeServers(await postgres.newDatabase(), mail.url, cleanUp);
  const site = await seedSite(cluster.setupUrl);
  const { api, building } = site;
  const rival = await cluster.addAccount('rita@example.com');
  const ledger = cleanUp.use(await Ledger.open(site, { kiosks, hosts: 20 * rounds + visitors }));
  const screens = [1, 2, 3].map(() => cleanUp.use(new Screen(api)));
  const rivalScreens = [1, 2, 3].map(() => cleanUp.use(new Screen(rival)));

  const early: string[] = [];
  while (early.length < visitors) early.push(await ledger.atKiosk());
  await ledger.audit(mail);

  // The alarm's first e-mails hang, so that their sender dies with them in hand.
  mail.swallows = true;
  const { id: emergencyId } = await api.post<Emergency>('emergencies', { buildingId: building.id });
  await until('the alarm to be on its way', () => mail.swallowed > 0);

  const safe = new Set<string>();
  const gone = new Set<string>();
  async function countSomeone() {
    const [personId, visitId] = [early.pop(), early.pop()];
    if (!personId || !visitId) return;
    await ledger.nextTablet().record({
      kind: 'rollCallMark',
      buildingId: building.id,
      emergencyId,
      personId,
      state: 'safe',
      replaces: [],
    });
    await ledger.nextTablet().record({ kind: 'signOut', visitId });
    safe.add(personId);
    gone.add(visitId);
  }

  const [takeovers, returns, thaws]: [number[], number[], number[]] = [[], [], []];
  for (let round = 0; round < rounds; round++) {
    const duty = round % 2 === 0 ? `lane email ${building.accountId}` : 'jobs';
    await ledger.underLoad(LOAD, async () => {
      const victim = await cluster.holderOf(duty);
      await countSomeone();
      await victim.kill();
      mail.swallows = false;
      takeovers.push(await timed(() => cluster.holderOf(duty, victim)));
      await victim.start();

      await countSomeone();
      await postgres.crash();
      await until('kiosks to notice', () => ledger.tablets.every((tablet) => !tablet.isLive));
      assert.deepEqual(await ledger.atDesk(), { status: 503, code: 'database_away' });
      await countSomeone();
      await postgres.start();
    });
    returns.push(await timed(() => ledger.tabletsUpToDate()));
  }
  if (freeze)
    await ledger.underLoad(LOAD, async () => {
      const victim = await cluster.holderOf('jobs');
      assert(victim.pid);
      process.kill(victim.pid, 'SIGSTOP');
      thaws.push(await timed(() => cluster.holderOf('jobs', victim)));
      process.kill(victim.pid, 'SIGCONT');
    });
  await ledger.audit(mail);

  const inside = new Set((await api.list<Visit>('visits?status=onSite')).map(({ id }) => id));
  assert(inside.isDisjointFrom(gone), 'Sign-outs were lost');
  await until('every console to show who is inside', () => screens.every((screen) => screen.shows(inside)));
  const { people } = await api.get<EmergencyDetail>(`emergencies/${emergencyId}`);
  const inState = (wanted: string) =>
    new Set(people.filter(({ state }) => state === wanted).map(({ id }) => id));
  assert(inside.isSubsetOf(new Set(people.map(({ id }) => id))), 'The roll call is not whole');
  assert(safe.isSubsetOf(inState('safe')), 'Marks were lost');

  // Five minutes pass for the missing, who are then due one more message each.
  const alarms = async () =>
    (await api.list<Notification>('notifications')).filter(({ kind }) => kind === 'emergency').length;
  const before = await alarms();
  await cluster.query('update emergency_people set "contactedAt" = "contactedAt" - $1', [5 * MINUTE]);
  await until('the missing to be contacted again', async () => (await alarms()) > before);
  const figures = await ledger.audit(mail);
  assert.equal((await alarms()) - before, inState('missing').size);

  // One that is still waiting to reconnect would miss the event, and load afresh in its place.
  await until('the other account to be connected', () => rivalScreens.every(({ isLive }) => isLive));
  const { id: theirs } = await rival.post<{ id: string }>('users', {
    name: 'Rival Host',
    email: 'host@rival.example',
  });
  await until('the other account to hear its own news', () =>
    rivalScreens.every(({ heard }) => heard.length > 0),
  );
  const overheard = rivalScreens
    .flatMap(({ heard }) => heard)
    .filter((event) => event.type !== 'changed' || !['users', 'audit'].includes(event.resource));
  assert.deepEqual(overheard, []);
  assert.deepEqual(await rival.list('visits'), []);
  assert.equal((await api.send('GET', `users/${theirs}`)).status, 404);

  const longest = (name: string, times: number[]) =>
    times.length > 0 ? [{ name, value: Math.max(...times) / 1000, unit: 's' }] : [];
  return [
    { name: 'Kills of a server, each with a crash of PostgreSQL', value: rounds, unit: '' },
    ...longest("From a kill to the takeover of the server's work, at most", takeovers),
    ...longest("From PostgreSQL's return to the last kiosk caught up, at most", returns),
    ...longest('From a freeze to the takeover', thaws),
    { name: 'Missing people, each contacted once more', value: inState('missing').size, unit: '' },
    ...figures,
  ];
}
