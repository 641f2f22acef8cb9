import { rm } from 'node:fs/promises';
import { clientOf, eventually } from './server.ts';
import { testSite } from './site.ts';

export const ANA = { name: 'Ana Costa', phone: '+447700900001' };
export const BEN = { name: 'Ben Okoro', phone: '+447700900002' };
const SECRET = 'a-secret-for-the-sms-gateway-0123456789';

/** A site with what a roll call's tests need: the SMS outbox, replies and the list. */
export async function emergencySite(t, options = {}) {
  const site = await testSite(t, { ...options, env: { VISITOR_SIGN_INBOUND_SECRET: SECRET } });
  const { api, server } = site;
  // A file can be withdrawn between listing the folder and reading it.
  const texts = async (phone) =>
    (await eventually(() => server.outbox('sms').catch(() => null))).filter(({ name }) =>
      name.includes(phone),
    );
  return {
    ...site,
    anyone: clientOf(server),
    start: (body = {}) => api.post('emergencies', { buildingId: site.building.id, ...body }),
    mark: ({ id }, personId, state) => api.post(`emergencies/${id}/marks`, { personId, state }),
    roll: async ({ id }) =>
      Object.fromEntries((await api.get(`emergencies/${id}`)).people.map(({ name, state }) => [name, state])),
    statuses: async () => (await api.list('visits')).map((visit) => visit.safetyStatus).sort(),
    reply: (from, body) => clientOf(server, SECRET).post('/inbound/sms', { from, body }),
    texts,
    sms: (phone, pattern) =>
      eventually(async () => (await texts(phone)).find(({ text }) => pattern.test(text))),
    /** Does what a modem does. */
    collect: async (phone) => Promise.all((await texts(phone)).map(({ path }) => rm(path))),
  };
}
