import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type { EntryPoint } from '@visitor-sign/core/buildings';
import type { Visit } from '@visitor-sign/core/visits';
import { type Figure, timed } from '../bench/support/figure.ts';
import { fill } from '../bench/support/load.ts';
import { newVisit } from '../bench/support/site.ts';
import type { Api } from '../scripts/harness/api.ts';
import { ServerProcess } from '../scripts/harness/server-process.ts';
import { pairKiosk, type Site, seedSite } from '../scripts/harness/site.ts';
import { Tablet } from '../scripts/harness/tablet.ts';
import { waitFor } from '../scripts/harness/wait.ts';
import { addHosts, inTurn, newPerson } from './support/people.ts';

const KIOSKS = Number(process.env.KIOSKS ?? 2000);
const BUILDINGS = 100;
const INSIDE_EACH = 20;
const HOSTS = 200;
const PATIENCE_MS = 300_000;

async function addBuilding(site: Site, number: number): Promise<Site> {
  const { api } = site;
  const place = { name: `Building ${number}`, timezone: 'Europe/London', country: 'GB' };
  const building = await api.post<Site['building']>('buildings', place);
  const entryPoint = await api.post<EntryPoint>('entry-points', { buildingId: building.id, name: 'Door' });
  const visitorType = await api.post<Site['visitorType']>('visitor-types', {
    buildingId: building.id,
    name: 'Guest',
  });
  return { ...site, building, entryPoint, visitorType };
}

/** As Linux has counted them since the process began. */
function usageOf({ pid }: ServerProcess) {
  const [user, system] = readFileSync(`/proc/${pid}/stat`, 'utf8').split(' ').slice(13, 15);
  const peakKb = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1];
  return { cpuSeconds: (Number(user) + Number(system)) / 100, peakMb: Number(peakKb) / 1024 };
}

export async function measure(): Promise<Figure[]> {
  await using server = await ServerProcess.launch();
  using running = new DisposableStack();
  const office = await seedSite(server.setupUrl);
  const { api } = office;
  const nextHost = inTurn(await addHosts(office, HOSTS));
  const sites = [office];
  while (sites.length < BUILDINGS) sites.push(await addBuilding(office, sites.length));
  const nextSite = inTurn(sites);
  await fill(BUILDINGS * INSIDE_EACH, () =>
    api.post('visits', { ...newVisit(nextSite()), hostUserId: null }),
  );

  const paired: [Api, Site][] = [];
  // One at a time, since a pairing counts as a wrong code until it has been checked.
  while (paired.length < KIOSKS) {
    const site = nextSite();
    paired.push([await pairKiosk(api, site.entryPoint.id), site]);
  }
  const tablets: Tablet[] = [];
  const all = (what: string, holds: (tablet: Tablet) => boolean) =>
    waitFor(
      () => tablets.every(holds) || undefined,
      () => `${what}: ${tablets.filter(holds).length} of ${tablets.length} are`,
      PATIENCE_MS,
    );
  for (const [kiosk, site] of paired) {
    tablets.push(running.use(new Tablet(kiosk, site)));
    if (tablets.length % 50 === 0) await all('kiosks to start', (tablet) => tablet.isUpToDate);
  }

  await server.kill();
  await all('kiosks to notice', (tablet) => !tablet.isLive);
  // Every fourth has a visitor while the server is away.
  const offline = await Promise.all(
    tablets.filter((_, index) => index % 4 === 0).map((tablet) => tablet.signIn(newPerson(), nextHost())),
  );
  await server.start();
  for (const tablet of tablets) tablet.answers.clear();

  const start = performance.now();
  const sinceStart = () => (performance.now() - start) / 1000;
  const atDesk: number[] = [];
  const connected = all('sockets to be back', (tablet) => tablet.isLive).then(sinceStart);
  const upToDate = all('kiosks to catch up', (tablet) => tablet.isUpToDate).then(sinceStart);
  const back = Promise.all([connected, upToDate]);
  // A console also asks again when it cannot connect, and that wait counts.
  const list = () => api.get(`visits?status=onSite&buildingId=${office.building.id}`).catch(() => undefined);
  do atDesk.push(await timed(() => waitFor(list, () => 'the on-site list', PATIENCE_MS)));
  while (!(await Promise.race([back, sleep(250)])));
  const { cpuSeconds, peakMb } = usageOf(server);

  const answers = tablets.flatMap((tablet) => [...tablet.answers]);
  const count = (holds: (status: number) => boolean) =>
    answers.reduce((sum, [status, times]) => sum + (holds(status) ? times : 0), 0);
  assert.equal(
    count((status) => status >= 400),
    0,
    'Kiosks were refused',
  );
  const stored = new Set((await api.list<Visit>('visits')).map(({ id }) => id));
  assert(new Set(offline).isSubsetOf(stored), 'Visits were lost');

  const told = new Set<Tablet>();
  for (const tablet of tablets) tablet.onEvent = ({ type }) => type === 'rollCall' && told.add(tablet);
  const alarmMs = await timed(async () => {
    await Promise.all(sites.map(({ building }) => api.post('emergencies', { buildingId: building.id })));
    await all('kiosks to hear the alarm', (tablet) => told.has(tablet));
  });

  return [
    { name: 'Kiosks, all from one address', value: KIOSKS, unit: '' },
    { name: 'From the restart to the last socket', value: await connected, unit: 's' },
    { name: 'To the last kiosk up to date', value: await upToDate, unit: 's' },
    { name: 'Requests answered', value: count((status) => status === 200 || status === 204), unit: '' },
    { name: 'Requests with no answer, made again', value: count((status) => status === 0), unit: '' },
    { name: 'Visits made meanwhile, none lost', value: offline.length, unit: '' },
    { name: 'On-site list meanwhile, at most', value: Math.max(...atDesk), unit: 'ms' },
    { name: "Server's CPU time, start included", value: cpuSeconds, unit: 's' },
    { name: "Server's peak memory", value: peakMb, unit: 'MB' },
    { name: 'Alarms in every building, to the last kiosk', value: alarmMs, unit: 'ms' },
  ];
}
