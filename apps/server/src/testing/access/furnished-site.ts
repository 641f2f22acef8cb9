import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import sharp from 'sharp';
import { sessionToken } from '../../features/access/index.ts';
import { requireUser } from '../../features/users/index.ts';
import { fenceIn } from '../fence.ts';
import { inviteAna } from '../invitations.ts';
import { ALLOW_LOOPBACK } from '../outside.ts';
import { posterCode, scan } from '../phone.ts';
import { clientOf, testServer } from '../server.ts';
import { addSite, PASSWORD } from '../site.ts';

/** In the name of every visitor of the main building, and of nothing else. */
export const VISITOR = 'Zofia';
export const TWILIO = { accountSid: `AC${'0'.repeat(32)}`, from: '+15550100000', authToken: 'twilio-token' };
const SECRETS = {
  VISITOR_SIGN_INBOUND_SECRET: 'the-secret-of-the-sms-gateway-0123456789',
  VISITOR_SIGN_METRICS_TOKEN: 'the-token-of-the-metrics-reader-0123456789',
};

/** Starts a server, and notes each route as Fastify registers it, by whatever means. */
async function serverWithRoutes(t) {
  const routes = new Set<string>();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const one of [method].flat()) routes.add(`${one} ${url.replace(/^\/accounts\/:accountId/, '~')}`);
    });
  subscribe('fastify.initialization', watch);
  const server = await testServer(t, { env: { ...SECRETS, ...ALLOW_LOOPBACK } });
  unsubscribe('fastify.initialization', watch);
  return { server, routes };
}

async function staffOf({ server, api }, mainId, annexId) {
  const member = async (role, ...buildingIds) => {
    const name = `${role} ${Math.random()}`.slice(0, 24);
    const email = `${name.replace(' ', '')}@example.com`;
    return api.post('users', { name, email, role, buildingIds, password: PASSWORD });
  };
  const users = {
    employee: await member('employee', mainId),
    host: await member('employee', mainId),
    reception: await member('reception', mainId),
    admin: await member('admin', mainId),
    chiefAdmin: await member('admin'),
    owner: (await api.get('/me')).user,
    annexReception: await member('reception', annexId),
    annexAdmin: await member('admin', annexId),
  };
  const tokenOf = async ({ id, accountId }) =>
    sessionToken(server.ctx, await requireUser(server.ctx.db.read, accountId, id));
  return { users, member, tokenOf };
}

/** Two accounts, two buildings and every kind of caller, fenced in and with no rate limit in the way. */
export async function furnishedSite(t) {
  const fence = await fenceIn(t);
  const { server, routes } = await serverWithRoutes(t);
  fence.lift();
  fence.open.add(Number(new URL(server.url).port));
  Object.assign(server.ctx.limits, { spend: async () => {}, refund: async () => {} });

  const site = await addSite(server, { type: { signature: true, photo: 'optional' } });
  const other = await addSite(server, { email: 'other@example.com' });
  const { api } = site;
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  const annexDoor = await api.post('entry-points', { buildingId: annex.id, name: 'Annex door' });
  await api.post('visitor-types', { buildingId: annex.id, name: 'Guest' });
  const { users, member, tokenOf } = await staffOf(site, site.building.id, annex.id);
  const otherOwner = (await other.api.get('/me')).user;

  const [field] = await site.addFields({ label: 'Car' });
  const agreement = await api.post('agreements', { title: 'NDA', body: 'Tell nobody.' });
  await api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [agreement.id] });
  await api.patch(`entry-points/${site.entryPoint.id}`, { printerHost: `${fence.host}:${fence.port}` });
  await api.patch('privacy', { notice: 'We keep your name.' });
  const picture = await sharp({ create: { width: 40, height: 40, channels: 3, background: '#a64' } })
    .jpeg()
    .toBuffer();
  const given = {
    hostUserId: users.host.id,
    answers: { [field.id]: 'XK55' },
    agreementVersions: { [agreement.id]: 1 },
    signature: { kind: 'drawn', width: 300, height: 100, strokes: [[1, 2, 30, 40]] },
  };
  const visit = await site.signIn(
    { name: `${VISITOR} Nowak`, email: 'nowak@example.org' },
    { ...given, photo: picture.toString('base64') },
  );
  const invited = await inviteAna(site, { personName: `${VISITOR} Costa`, hostUserId: users.host.id });
  const door = (await posterCode(site)).code;
  const phone = await scan(site, door);
  const pass = await phone.signIn({ name: `${VISITOR} Pinto`, email: 'pinto@example.org' }, given);
  const kiosk = await site.pairKiosk();
  const revoked = await site.pairKiosk();
  await api.delete(`kiosks/${revoked.id}`);
  const signedOut = await tokenOf(users.owner);
  await clientOf(server, signedOut).post('/auth/logout');
  const leaver = await member('owner');
  const deactivated = await tokenOf(leaver);
  await api.delete(`users/${leaver.id}`);
  const keyOf = async (role, ...buildingIds) =>
    (await api.post('api-keys', { name: role, role, buildingIds })).key;
  const tokens = {
    nobody: undefined,
    signedOut,
    deactivated,
    receptionKey: await keyOf('reception', site.building.id),
    annexKey: await keyOf('reception', annex.id),
    ownerKey: await keyOf('owner'),
    kiosk: kiosk.token,
    annexKiosk: (await site.pairKiosk(annexDoor.id)).token,
    otherKiosk: (await other.pairKiosk()).token,
    revokedKiosk: revoked.token,
    phone: phone.token,
    otherPhone: (await scan(other)).token,
    pass: pass.token,
    invitee: invited.visitor.token,
    gateway: SECRETS.VISITOR_SIGN_INBOUND_SECRET,
    monitor: SECRETS.VISITOR_SIGN_METRICS_TOKEN,
  };
  const people = { ...users, otherOwner };

  // Some routes end the owner's sessions, so the site's own calls go by a key.
  const keyed = clientOf(server, tokens.ownerKey, api.accountId);
  return {
    ...{ ...site, api: keyed, routes, fence, other, users, member, field, agreement, picture, given },
    ...{ visit, door, pass, kiosk, invited },
    callers: [...Object.keys(people), ...Object.keys(tokens)],
    tokenOf: async (caller) => (people[caller] ? tokenOf(people[caller]) : tokens[caller]),
    asOwner: async () => clientOf(server, await tokenOf(users.owner), api.accountId),
  };
}
