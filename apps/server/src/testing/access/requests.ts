import { randomUUID } from 'node:crypto';
import { twilioSignature } from '../../adapters/twilio.ts';
import { shortCode } from '../../features/notifications/index.ts';
import { PASSWORD } from '../site.ts';
import { TWILIO } from './furnished-site.ts';
import * as records from './records.ts';

const { create, someone, INPUTS } = records;
const currentPassword = PASSWORD;
const CSV = Buffer.from('name,email\nJo Park,jo.park@example.com\n');
const PRINTER = { model: 'ql-820nwb', roll: '62' };
const body = (value) => () => ({ body: value });
const inBuilding = ({ building }) => ({ body: { buildingId: building.id } });
const mockOf = ({ fence }) => `${fence.host}:${fence.port}`;
const alertLink = async (site) => ({
  code: shortCode(site.server.ctx, 'r', await records.alertToHost(site)),
});
const unsubscribeLink = ({ server, api }) => ({
  token: server.ctx.tokens.sign('unsubscribe', { sub: 'a@example.org', accountId: api.accountId }),
});
const ownUser = ({ users }) => ({ id: users.host.id });
const failedAlert = async (site) => ({ id: await records.alertToHost(site, { status: 'failed' }) });
const directoryOf = ({ fence }) => ({
  ...{ ldapHost: fence.host, port: fence.port, security: 'none' },
  ...{ bindDn: 'cn=reader', baseDn: 'dc=example', password: 'secret' },
});
const withDirectory = (request) => async (site) => {
  await site.api.put('integrations/ldap', directoryOf(site));
  return request;
};
async function syncOf(site) {
  const facts = [
    site.kiosk.fact('signIn', { arrival: site.arrival(`Walker ${randomUUID()}`, site.given) }),
    site.kiosk.fact('signOut', { visitId: (await create(site, 'visits')).id }),
  ];
  return { body: { sentAt: site.server.now, facts } };
}
async function passwordLink(site) {
  const { link } = await (await site.asOwner()).post(`users/${(await create(site, 'users')).id}/invite`);
  return new URL(link).searchParams.get('token');
}

/** For routes that need more than a real `:id`, or a new record's input: `body`, `query`, `headers` and path parts. */
const PARTICULARS = {
  'POST /setup': ({ server }) => ({
    body: {
      ...someone(),
      token: server.ctx.tokens.sign('setup', { sub: '' }),
      accountName: 'Co',
      password: PASSWORD,
    },
  }),
  'POST /auth/login': body({ email: 'olive@example.com', password: PASSWORD }),
  'POST /auth/forgotten': body({ email: 'olive@example.com' }),
  'POST /auth/link': async (site) => ({ body: { token: await passwordLink(site) } }),
  'POST /auth/password': async (site) => ({ body: { token: await passwordLink(site), password: PASSWORD } }),
  'PUT /me/password': body({ currentPassword, password: PASSWORD }),
  'PUT /me/question': body({ currentPassword, question: 'First school?', answer: 'Hill Street' }),
  'PUT /me/pin': body({ currentPassword, pin: '4821' }),
  'POST /me/two-step': body({ currentPassword }),
  'POST /me/two-step/on': body({ code: '12345678' }),
  'POST /me/two-step/off': body({ currentPassword }),
  'POST /me/recovery-codes': body({ currentPassword }),
  'POST /me/pushes/:id/receipt': async (site) => ({
    id: await records.alertToHost(site, { channel: 'push' }),
  }),
  'PATCH ~': body({ name: 'Harbour Works' }),
  async 'POST ~/users/:id/reactivate'(site) {
    const { id } = await create(site, 'users');
    await site.api.delete(`users/${id}`);
    return { id };
  },
  'GET ~/users/:id/alerts': ownUser,
  'PATCH ~/users/:id/alerts': ownUser,
  'POST ~/users/import': body(CSV),
  'POST ~/watch-entries/import': body(CSV),
  'POST ~/pre-auths/import': body(CSV),
  async 'DELETE ~/buildings/:id'(site) {
    const { id } = await create(site, 'buildings');
    await site.api.patch(`users/${site.users.admin.id}`, { buildingIds: [site.building.id, id] });
    return { id };
  },
  'POST ~/visitor-types/:id/copy': inBuilding,
  'POST ~/media': ({ picture }) => ({ body: picture }),
  'GET /media/:file': async ({ api, picture }) => ({ file: (await api.post('media', picture)).url.slice(7) }),
  'PATCH ~/visits/:id': body({ status: 'signedOut' }),
  async 'DELETE ~/visits/:id'(site) {
    await records.endEmergency(site);
    const { id } = await create(site, 'visits');
    await site.api.patch(`visits/${id}`, { status: 'signedOut' });
    return { id };
  },
  'GET ~/visits/:id/agreements/:agreementId/signed.pdf': ({ agreement }) => ({ agreementId: agreement.id }),
  'POST ~/visits/:visitId/reply': body({ answer: 'onMyWay' }),
  'GET ~/analytics': () => ({ query: { from: '2027-01-01', to: '2027-01-31' } }),
  'GET ~/colleagues': () => ({ query: { q: 'hana' } }),
  'POST ~/emergencies': inBuilding,
  'POST ~/emergencies/:id/marks': ({ visit }) => ({ body: { personId: visit.id, state: 'safe' } }),
  'POST ~/emergencies/:id/people': body({ name: 'Passer By' }),
  'PATCH ~/emergencies/:id': body({ endedAt: '2027-01-11T09:00:00Z', confirmMissing: true }),
  'POST ~/emergencies/:id/end': body({ confirmMissing: true }),
  'POST ~/roll-calls/sync': ({ server }) => ({ query: { device: 'warden' }, body: { sentAt: server.now } }),
  'GET /safety/:code': async (site) => ({ code: await records.safetyCode(site) }),
  'POST /safety/:code': async (site) => ({ code: await records.safetyCode(site), body: { state: 'safe' } }),
  'POST ~/kiosks/recovered': syncOf,
  'POST /pair': async (site) => ({ body: { code: (await create(site, 'kiosks')).pairingCode } }),
  'POST /device/sync': syncOf,
  'POST /device/returning': ({ visitorType }) => ({
    body: { contact: 'nowak@example.org', visitorTypeId: visitorType.id },
  }),
  'POST /device/returning/pass': ({ pass }) => ({ body: { code: pass.pass.code } }),
  'POST /device/invitations/find': body({ email: 'ana@example.org' }),
  async 'GET /device/roll-calls/photos/:visitId'(site) {
    await records.runningEmergency(site);
    return { visitId: site.visit.id };
  },
  'POST /device/print-jobs/:id/take': async (site) => ({
    id: await records.printJob(site, {
      status: 'offered',
      printer: JSON.stringify({ ...PRINTER, host: mockOf(site) }),
    }),
  }),
  'POST /device/print-jobs/:id/outcome': async (site) => ({
    id: await records.printJob(site, { status: 'sending', kioskId: site.kiosk.id }),
    body: { status: 'sent' },
  }),
  'POST /device/failed-messages/:id/retry': failedAlert,
  'POST /device/speech': body({ field: { kind: 'yesNo' }, audio: 'AAAAAAAA' }),
  'GET ~/notifications/:id': failedAlert,
  'POST ~/notifications/:id/retry': failedAlert,
  'POST ~/people/:id/merge': async (site) => {
    await records.endEmergency(site);
    return { body: { duplicateId: (await create(site, 'people')).id } };
  },
  async 'DELETE ~/people/:id/erasure'(site) {
    const { personId } = await create(site, 'visits');
    await site.api.delete(`people/${personId}`);
    return { id: personId };
  },
  'GET ~/privacy/preview': () => ({ query: { days: 30 } }),
  'GET /privacy-notices/:id': ({ api }) => ({ id: api.accountId }),
  'GET /phone/doors/:code': ({ door }) => ({ code: door }),
  'GET /phone/hosts': () => ({ query: { q: 'hana' } }),
  'POST /phone/invitations': body({ links: [] }),
  'POST /phone/returning': ({ pass }) => ({ body: { memory: pass.memory } }),
  'POST /phone/visits': (site) => ({
    body: { id: randomUUID(), arrival: site.arrival(someone(), site.given) },
  }),
  'POST /phone/groups/:id/end': () => ({ id: randomUUID() }),
  'POST ~/pre-auths/batch': ({ building, users }) => ({
    body: { buildingId: building.id, hostUserId: users.host.id, people: [someone()] },
  }),
  'PUT /invitation/registration': ({ given }) => ({ body: { person: someone(), ...given } }),
  'POST ~/entry-points/:id/printer-test': (site) => ({
    body: { printer: { ...PRINTER, host: mockOf(site) }, ping: true },
  }),
  'POST ~/label-preview': body({ printer: PRINTER }),
  'POST /inbound/sms': body({ from: '+447700900001', body: 'SAFE' }),
  async 'POST /inbound/twilio/:accountId'({ api, server }) {
    await api.put('integrations/twilio', TWILIO);
    const form = new URLSearchParams({ From: '+447700900001', Body: 'SAFE' });
    const signature = twilioSignature(
      TWILIO.authToken,
      `${server.url}/inbound/twilio/${api.accountId}`,
      form,
    );
    return { body: Buffer.from(`${form}`), headers: { 'x-twilio-signature': signature } };
  },
  'PATCH ~/integrations': (site) => ({
    body: { buildingId: site.building.id, slackWebhookUrl: `http://${mockOf(site)}/` },
  }),
  'PUT ~/integrations/smtp': ({ fence }) => ({
    body: { host: fence.host, port: fence.port, from: 'door@example.com' },
  }),
  'PUT ~/integrations/twilio': body(TWILIO),
  'POST ~/integrations/test': ({ building }) => ({ body: { channel: 'slack', buildingId: building.id } }),
  'PUT ~/integrations/ldap': (site) => ({ body: directoryOf(site) }),
  'POST ~/integrations/ldap/test': withDirectory({}),
  'PUT ~/integrations/ldap/schedule': withDirectory({ body: { everyHours: null } }),
  'POST ~/integrations/ldap/sync': withDirectory({ body: { dryRun: true } }),
  'GET /alerts/:code': alertLink,
  'POST /alerts/:code/reply': async (site) => ({ ...(await alertLink(site)), body: { answer: 'onMyWay' } }),
  'PUT /alerts/:code/preferences': async (site) => ({ ...(await alertLink(site)), body: {} }),
  'GET /unsubscribes/:token': unsubscribeLink,
  'POST /unsubscribes/:token': unsubscribeLink,
  'DELETE /unsubscribes/:token': unsubscribeLink,
  'GET /*': () => ({ '*': 'admin' }),
};

/** A request that is right in every way, so that only the caller can be a reason to refuse it. */
export async function goodRequest(site, route) {
  const [method, pattern] = route.split(' ');
  const { body, query = {}, headers = {}, ...parts } = (await PARTICULARS[route]?.(site)) ?? {};
  const words = pattern.replace('~', '/accounts/:accountId').split('/');
  const params = { accountId: site.api.accountId, ...parts };
  for (const [at, word] of words.entries())
    if (word.startsWith(':')) params[word.slice(1)] ??= await records.idFor(site, words[at - 1], method);
  const usual = { PATCH: () => ({}), POST: INPUTS[pattern.slice(2)] }[method];
  return { method, pattern: words.join('/'), params, query, headers, body: body ?? usual?.(site) };
}

export const pathOf = ({ pattern, params }) =>
  pattern.replace(/:(\w+)|\*/g, (whole, name) => params[name ?? whole]);
