import { randomUUID } from 'node:crypto';
import { makeIssuer } from '../../../../../packages/core/src/testing/issuers.ts';
import { shortCode } from '../../features/notifications/index.ts';
import { eventually } from '../server.ts';
import { VISITOR } from './furnished-site.ts';

const unique = () => randomUUID().slice(0, 8);
export const someone = () => ({ name: `${VISITOR} ${unique()}`, email: `${unique()}@example.org` });
const TRUST_LIST = Buffer.from(JSON.stringify({ keys: [makeIssuer('ministry').jwk] }));

/** What creates a record of each kind, in the main building where it has one. */
export const INPUTS = {
  users: ({ building }) => ({ name: 'Jo', email: `${unique()}@example.com`, buildingIds: [building.id] }),
  buildings: () => ({ name: 'Depot', timezone: 'UTC' }),
  'entry-points': ({ building, fence }) => ({
    buildingId: building.id,
    name: 'Side door',
    printerHost: `${fence.host}:${fence.port}`,
  }),
  'visitor-types': ({ building, field }) => ({
    buildingId: building.id,
    name: 'Driver',
    fieldIds: [field.id],
  }),
  'express-buttons': ({ visitorType }) => ({ visitorTypeId: visitorType.id, label: 'Parcel' }),
  fields: () => ({ label: 'Reason' }),
  agreements: () => ({ title: 'Rules', body: 'Wear a hat.' }),
  'watch-entries': () => ({ name: `Sam ${unique()}` }),
  'trust-lists': () => TRUST_LIST,
  visits: (site) => site.visitBody(someone(), site.given),
  kiosks: ({ entryPoint }) => ({ entryPointId: entryPoint.id }),
  people: someone,
  posters: ({ entryPoint }) => ({ entryPointId: entryPoint.id }),
  'pre-auths': ({ building, users }) => {
    const { name, email } = someone();
    return { personName: name, personEmail: email, buildingId: building.id, hostUserId: users.host.id };
  },
  webhooks: ({ fence }) => ({ name: 'Hook', url: `http://${fence.host}:${fence.port}/`, enabled: false }),
  'api-keys': () => ({ name: 'Script', role: 'reception' }),
};

export const create = async (site, kind, more = {}) => {
  const input = INPUTS[kind](site);
  return (await site.asOwner()).post(kind, Buffer.isBuffer(input) ? input : { ...input, ...more });
};

export async function runningEmergency({ api, building }) {
  const running = (await api.list('emergencies')).find(({ endedAt }) => !endedAt);
  return running ?? api.post('emergencies', { buildingId: building.id });
}

export const endEmergency = async (site) =>
  site.api.post(`emergencies/${(await runningEmergency(site)).id}/end`, { confirmMissing: true });

/** Puts a row in a state that only a printer, a relay or a device could bring about. */
const setRow = ({ server }, table, id, columns) =>
  server.ctx.db.write(({ sql }) => sql.updateTable(table).set(columns).where('id', '=', id).execute());

const firstRow = ({ server }, table, where) =>
  eventually(() =>
    server.ctx.db.read
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(where))
      .executeTakeFirst(),
  );

export async function alertToHost(site, columns?) {
  const visitId = (await create(site, 'visits')).id;
  const where = { visitId, userId: site.users.host.id, channel: 'email' };
  const { id } = await firstRow(site, 'notifications', where);
  if (columns) {
    await firstRow(site, 'notifications', { id, attempts: 1 });
    await setRow(site, 'notifications', id, columns);
  }
  return id;
}

export async function printJob(site, columns) {
  const visitId = (await create(site, 'visits')).id;
  await site.api.post(`visits/${visitId}/printed`);
  const { id } = await firstRow(site, 'print_jobs', { visitId });
  await setRow(site, 'print_jobs', id, columns);
  return id;
}

export async function safetyCode(site) {
  const emergencyId = (await runningEmergency(site)).id;
  const { token } = await firstRow(site, 'emergency_people', { emergencyId, id: site.visit.id });
  return shortCode(site.server.ctx, 's', token);
}

/** A real record for the `:id` after this word. One that is only read is shared, and any other is new. */
export async function idFor(site, kind, method) {
  const reads = method === 'GET';
  if (kind === 'emergencies') return (await runningEmergency(site)).id;
  if (kind === 'buildings') return site.building.id;
  if (kind === 'people') return (reads ? site.visit : await create(site, 'visits')).personId;
  if (kind === 'visits' && reads) return site.visit.id;
  if (!INPUTS[kind]) throw new Error(`Say in testing/access/requests.ts how to get a real id of ${kind}`);
  return (await create(site, kind)).id;
}
