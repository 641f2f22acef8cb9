import type { Session } from '@visitor-sign/core/accounts';
import type { Building, EntryPoint } from '@visitor-sign/core/buildings';
import type { KioskCredential, KioskWithCode } from '@visitor-sign/core/kiosks';
import type { User } from '@visitor-sign/core/users';
import type { VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import type { Visit } from '@visitor-sign/core/visits';
import { Api } from './api.ts';

const password = 'correct horse battery';

type Owner = { name: string; email: string; password: string; pin: string };

/** Follows a set-up link. The owner gets a staff PIN, which pairing needs. */
export async function createAccount(setupUrl: string, accountName: string, { pin, ...owner }: Owner) {
  const { origin, searchParams } = new URL(setupUrl);
  const body = { token: searchParams.get('token'), accountName, ...owner };
  const api = new Api(origin, await new Api(origin).post<Session>('/setup', body));
  const [user] = await api.list<User>('users');
  return { api, owner: { ...(await api.patch<User>(`users/${user?.id}`, { pin })), ...owner, pin } };
}

/** The least that a visit needs: an account with one building, entry point, visitor type and host. */
export async function seedSite(setupUrl: string) {
  const { api, owner } = await createAccount(setupUrl, 'Northwind', {
    name: 'Olive Okafor',
    email: 'olive@example.com',
    password,
    pin: '2468',
  });
  const building = await api.post<Building>('buildings', {
    name: 'Head Office',
    timezone: 'Europe/London',
    country: 'GB',
  });
  const buildingId = building.id;
  const entryPoint = await api.post<EntryPoint>('entry-points', { buildingId, name: 'North Door' });
  const visitorType = await api.post<VisitorTypeRecord>('visitor-types', { buildingId, name: 'Guest' });
  const host = await api.post<User>('users', {
    name: 'Hana Lee',
    email: 'hana@example.com',
    phone: '+447700900123',
  });
  return { api, owner, building, entryPoint, visitorType, host };
}

export type Site = Awaited<ReturnType<typeof seedSite>>;

export async function addUser({ api }: Site, role: User['role'], fields: object = {}) {
  const user = { name: `Robin ${role}`, email: `${role}@example.com`, role, password, ...fields };
  return { ...(await api.post<User>('users', user)), password: user.password };
}

export function visitBody(site: Site, name: string, fields: object = {}) {
  return {
    person: { name },
    visitorTypeId: site.visitorType.id,
    entryPointId: site.entryPoint.id,
    hostUserId: site.host.id,
    ...fields,
  };
}

export const signInVisitor = (site: Site, name: string, fields?: object) =>
  site.api.post<Visit>('visits', visitBody(site, name, fields));

/** Adds a kiosk, and gives the link that pairs whichever browser opens it. */
export async function kioskLink(api: Api, kiosk: { entryPointId: string }) {
  const { pairingCode } = await api.post<KioskWithCode>('kiosks', kiosk);
  return `${api.origin}/kiosk?code=${encodeURIComponent(pairingCode)}`;
}

/** Pairs a kiosk that has no screen, and gives the API as that kiosk sees it. */
export async function pairKiosk(api: Api, entryPointId: string) {
  const { pairingCode } = await api.post<KioskWithCode>('kiosks', { entryPointId });
  return new Api(api.origin, await new Api(api.origin).post<KioskCredential>('/pair', { code: pairingCode }));
}
