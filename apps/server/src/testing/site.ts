import { randomUUID } from 'node:crypto';
import { createAccount } from '../features/accounts/index.ts';
import { clientOf, eventually, testServer } from './server.ts';

export const PASSWORD = 'correct horse battery';

/** A paired tablet, which numbers its facts and sends them. */
async function pairKiosk(server, api, entryPointId) {
  const { pairingCode } = await api.post('kiosks', { entryPointId });
  const { token, accountId, kioskId } = await clientOf(server).post('/pair', {
    code: pairingCode,
    pin: '4821',
  });
  const client = clientOf(server, token, accountId);
  let seq = 0;
  const kiosk = {
    ...client,
    id: kioskId,
    /** A fact that has happened, and is not sent yet. */
    fact: (kind, content, at = server.now) => ({ id: randomUUID(), seq: seq++, at, kind, ...content }),
    sync: async (facts, sentAt = server.now) =>
      (await client.post('/device/sync', { sentAt, facts })).results,
    async signIn(arrival) {
      const fact = kiosk.fact('signIn', { arrival });
      await kiosk.sync([fact]);
      return api.get(`visits/${fact.id}`);
    },
  };
  return kiosk;
}

/** An account with a building, an entry point, a visitor type and a host, called as its owner. */
export async function addSite(
  server,
  { building: buildingInput = {}, type = {}, email = 'olive@example.com' } = {},
) {
  const owner = { accountName: 'Harbour Works', name: 'Olive Owner', email, password: PASSWORD };
  const { token, accountId } = await createAccount(server.ctx, owner);
  const api = clientOf(server, token, accountId);
  const building = await api.post('buildings', {
    name: 'Head office',
    timezone: 'Europe/London',
    country: 'GB',
    ...buildingInput,
  });
  const entryPoint = await api.post('entry-points', { buildingId: building.id, name: 'North Door' });
  const visitorType = await api.post('visitor-types', { buildingId: building.id, name: 'Guest', ...type });
  const host = await api.post('users', {
    name: 'Hana Lee',
    email: 'hana@example.com',
    phone: '07700 900123',
  });
  const arrival = (person, more = {}) => ({
    person: typeof person === 'string' ? { name: person } : person,
    visitorTypeId: visitorType.id,
    ...more,
  });
  return {
    server,
    api,
    building,
    entryPoint,
    visitorType,
    host,
    arrival,
    visitBody: (person, more = {}) => ({ entryPointId: entryPoint.id, ...arrival(person, more) }),
    signIn: (person, more = {}) =>
      api.post('visits', { entryPointId: entryPoint.id, ...arrival(person, more) }),
    onSite: async () => (await api.list('visits?status=onSite')).map((visit) => visit.name).sort(),
    pairKiosk: (entryPointId = entryPoint.id) => pairKiosk(server, api, entryPointId),
    async addFields(...inputs) {
      const fields = [];
      for (const input of inputs) fields.push(await api.post('fields', input));
      await api.patch(`visitor-types/${visitorType.id}`, { fieldIds: fields.map(({ id }) => id) });
      return fields;
    },
    /** A new user of this role, signed in. */
    async as(role, more = {}) {
      const login = { email: `${role}-${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD };
      const user = await api.post('users', { name: `Rae ${role}`, role, ...login, ...more });
      return {
        user,
        ...clientOf(server, (await clientOf(server).post('/auth/login', login)).token, accountId),
      };
    },
    /** Each message as "kind channel recipient", sorted. */
    messages: async () =>
      (await api.list('notifications')).map(({ kind, channel, to }) => `${kind} ${channel} ${to}`).sort(),
    delivered: () => eventually(async () => (await api.get('messaging')).queued === 0),
  };
}

export async function testSite(t, options: any = {}) {
  return addSite(await testServer(t, options), options);
}

/** Follows the live socket, and gathers its events. */
export async function listen(t, server, token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  const live = {
    events: [],
    closedWith: undefined,
    ofType: (type) => live.events.filter((event) => event.type === type),
  };
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = ({ data }) => live.events.push(JSON.parse(data));
  socket.onclose = ({ code }) => {
    live.closedWith = code;
  };
  t.after(() => socket.close());
  await eventually(() => live.events.length > 0 || live.closedWith);
  return live;
}
