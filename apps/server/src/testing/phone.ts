import { randomUUID } from 'node:crypto';
import { turnAt, writeDoorCode } from '@visitor-sign/core/phone';
import { clientOf } from './server.ts';

/** What a paired kiosk would show at this time. */
export async function kioskCode(kiosk, at) {
  const { doorKey } = await kiosk.get('/device/config');
  return writeDoorCode(doorKey, { source: 'kiosk', id: kiosk.id, turn: turnAt(at) });
}

export async function posterCode({ api, entryPoint }) {
  const { id } = await api.post('posters', { entryPointId: entryPoint.id });
  return { id, code: (await api.get(`posters/${id}/link`)).url.split('/v/')[1] };
}

/** A phone that has scanned this code, or a new poster's. */
export async function scan(site, code?) {
  const door = await clientOf(site.server).get(`/phone/doors/${code ?? (await posterCode(site)).code}`);
  const client = clientOf(site.server, door.token, door.accountId);
  const body = (person, { id = randomUUID(), memory = null, ...more }: any = {}) => ({
    id,
    memory,
    arrival: site.arrival(person, more),
  });
  return {
    ...client,
    door,
    body,
    /** Gives the issued pass, with `api` signed in as it. */
    async signIn(person, more?) {
      const issued = await client.post('/phone/visits', body(person, more));
      return { ...issued, api: clientOf(site.server, issued.token, door.accountId) };
    },
  };
}
