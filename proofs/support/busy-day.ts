import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Emergency } from '@visitor-sign/core/emergency';
import type { IssuedPass } from '@visitor-sign/core/phone';
import { MINUTE } from '@visitor-sign/core/time';
import type { Visit } from '@visitor-sign/core/visits';
import { Api } from '../../scripts/harness/api.ts';
import { openLive } from '../../scripts/harness/app-client.ts';
import { pairKiosk, type Site, visitBody } from '../../scripts/harness/site.ts';
import { Tablet } from '../../scripts/harness/tablet.ts';
import { addHosts, inTurn, newPerson } from './people.ts';

const KIOSKS = 40;
const CONSOLES = 5;
const STAY_MS = MINUTE;

/** Something that happens again and again, and the time between two of them. */
export type Habit = [everyMs: number, act: () => Promise<unknown>];

/** What goes on at a large site. Everyone who comes also leaves, so the building stays about as full. */
export async function busyDay(site: Site, cleanUp: AsyncDisposableStack): Promise<Habit[]> {
  const { api, building, entryPoint, visitorType } = site;
  const nextHost = inTurn(await addHosts(site, 300));
  const kiosks: { api: Api; tablet: Tablet }[] = [];
  while (kiosks.length < KIOSKS) {
    const kiosk = await pairKiosk(api, entryPoint.id);
    kiosks.push({ api: kiosk, tablet: new Tablet(kiosk, site) });
  }
  cleanUp.defer(() => {
    for (const { tablet } of kiosks) tablet[Symbol.dispose]();
  });
  for (let count = 0; count < CONSOLES; count++)
    cleanUp.defer(openLive({ token: api.session?.token ?? '', onEvent() {}, onStatus() {} }).close);
  const [atDoor, toRestart] = [inTurn(kiosks), inTurn(kiosks)];
  const poster = await api.post<{ id: string }>('posters', { entryPointId: entryPoint.id });
  const code = (await api.get<{ url: string }>(`posters/${poster.id}/link`)).url.split('/v/')[1];
  const as = ({ token }: { token: string }) => new Api(api.origin, { token, accountId: building.accountId });
  const today = () => new Date().toISOString().slice(0, 10);

  async function byKiosk() {
    const visitId = await atDoor().tablet.signIn(newPerson(), nextHost());
    await sleep(STAY_MS);
    await atDoor().tablet.record({ kind: 'signOut', visitId });
  }

  async function atDesk() {
    const body = visitBody(site, '', { person: newPerson(), hostUserId: nextHost() });
    const { id } = await api.post<Visit>('visits', body);
    await sleep(STAY_MS);
    await api.patch(`visits/${id}`, { status: 'signedOut' });
  }

  async function byPhone() {
    const phone = as(await new Api(api.origin).get(`/phone/doors/${code}`));
    await phone.get('/phone/hosts?q=hana');
    const arrival = { person: newPerson(), visitorTypeId: visitorType.id, hostUserId: nextHost() };
    const pass = as(await phone.post<IssuedPass>('/phone/visits', { id: randomUUID(), arrival }));
    let version = '';
    for (const leaves = Date.now() + STAY_MS / 2; Date.now() < leaves; )
      ({ version } = await pass.get<{ version: string }>(`/phone/pass?after=${version}`));
    await pass.post('/phone/pass/sign-out');
  }

  async function restartTablet() {
    const kiosk = toRestart();
    if (!kiosk.tablet.isUpToDate) return;
    kiosk.tablet[Symbol.dispose]();
    kiosk.tablet = new Tablet(kiosk.api, site);
  }

  async function drill() {
    const { id } = await api.post<Emergency>('emergencies', { buildingId: building.id, drill: true });
    await sleep(STAY_MS / 2);
    await api.post(`emergencies/${id}/end`, { confirmMissing: true });
    await download(`emergencies/${id}/report.pdf`);
  }

  async function download(path: string) {
    const response = await api.send('GET', path);
    await response.arrayBuffer();
    if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  }

  return [
    [1000, byKiosk],
    [3000, atDesk],
    [3000, byPhone],
    [5000, restartTablet],
    [2000, () => api.get('visits?status=onSite')],
    [15_000, () => api.get(`visits?q=${encodeURIComponent(newPerson().name)}`)],
    [MINUTE, () => api.get(`analytics?from=${today()}&to=${today()}`)],
    [MINUTE, () => api.patch(`users/${nextHost()}`, { department: `Floor ${new Date().getMinutes()}` })],
    [5 * MINUTE, () => download('visits.csv')],
    [5 * MINUTE, drill],
  ];
}
