import assert from 'node:assert/strict';
import { test } from 'node:test';
import { furnishedSite, VISITOR } from '../../testing/access/furnished-site.ts';
import { create, endEmergency } from '../../testing/access/records.ts';
import { goodRequest } from '../../testing/access/requests.ts';
import { ANYONE, COSTLY, INSIDERS, LINK, RULES, SHOWN_A_PASS } from '../../testing/access/rules.ts';
import { send } from '../../testing/access/send.ts';
import { eventually } from '../../testing/server.ts';
import { listen } from '../../testing/site.ts';

const SOCKET = 'GET /live';
/** These leave their caller with no credential. */
const LAST = ['DELETE /device'];
const STORED_SECRET = /\$argon2|passwordHash|totpSecret|twilio-token/;
const ID = /[0-9a-f]{8}-[0-9a-f]{4}-/;

const forge = (secret) => `${secret.slice(0, -8)}${secret.at(-8) === 'A' ? 'B' : 'A'}${secret.slice(-7)}`;

function withoutSecret(request) {
  const forgeAll = (values) =>
    Object.fromEntries(Object.entries(values).map(([key, one]) => [key, forge(one)]));
  const signed = Object.keys(request.headers).length > 0;
  return {
    ...request,
    ...(signed ? { headers: forgeAll(request.headers) } : { params: forgeAll(request.params) }),
  };
}

/** Tries one route as every caller, and gives what went against its rule. */
async function faultsOf(site, route) {
  const { who, statuses } = RULES.get(route);
  const isOpen = who === ANYONE || who === LINK;
  const faults = [];
  async function attempt(caller, request, expected: (status: number) => boolean, how = '') {
    const { status, text, headers } = await send(site.server, await site.tokenOf(caller), request);
    const fault = (what) =>
      faults.push(`${request.method} ${route.split(' ')[1]} as ${caller}${how}: ${what}`);
    if (!expected(status)) fault(`${status} ${text.slice(0, 120)}`);
    if (STORED_SECRET.test(text)) fault('shows a stored secret');
    const mayKnow =
      who === LINK || INSIDERS.includes(caller) || (route === SHOWN_A_PASS && who.includes(caller));
    if (!mayKnow && text.includes(VISITOR)) fault("shows a visitor's name");
    if (!isOpen && headers['cache-control'] !== 'no-store') fault('may be cached');
  }
  // A 400 or 404 is a refusal only because the very same request then succeeds for someone else.
  const refused = (status) => (statuses ? [401, 403] : [400, 401, 403, 404]).includes(status);
  const succeeds = (status) => statuses?.includes(status) ?? status < 300;

  const request = await goodRequest(site, route);
  const reads = request.method === 'GET';
  for (const caller of site.callers) {
    if (who === LINK) await attempt(caller, withoutSecret(request), refused, ' with a forged link');
    else if (!isOpen && !who.includes(caller)) await attempt(caller, request, refused);
  }
  if (reads && !isOpen) await attempt('nobody', { ...request, method: 'HEAD' }, refused);

  if (route.includes('~')) {
    const { accountId: _, ...params } = request.params;
    const atHome = { ...request, params: { ...params, accountId: site.other.api.accountId } };
    if (ID.test(JSON.stringify([params, request.body])) && route !== 'POST ~/kiosks/recovered')
      await attempt('otherOwner', atHome, refused, ' through their own account');
    // A PDF's text is compressed, so a name in it could not be seen.
    if (reads && !route.endsWith('.pdf')) {
      const ours = { buildingId: site.building.id, visitId: site.visit.id, hostUserId: site.users.host.id };
      const query = { ...request.query, ...ours };
      await attempt('otherOwner', { ...atHome, query }, (status) => status < 500, ' filtering by our ids');
      for (const caller of ['annexAdmin', 'employee'])
        await attempt(caller, { ...request, query }, (status) => status < 500, ' filtering by our ids');
    }
  }

  // The first that a rule names has the fewest rights.
  const admitted = isOpen ? ['nobody'] : who.slice(0, COSTLY.test(route) ? 1 : undefined);
  for (const [index, caller] of admitted.entries())
    await attempt(caller, reads || index === 0 ? request : await goodRequest(site, route), succeeds);
  return faults;
}

test('every route, file and socket is open to those whom its rule names, and to nobody else', async (t) => {
  const site = await furnishedSite(t);
  // Fastify gives each GET a HEAD with the same hooks.
  const routes = [...new Set([...site.routes].map((route) => route.replace(/^HEAD/, 'GET')))];

  await t.test('each route has a rule in testing/access/rules.ts, and each rule a route', () => {
    assert.deepEqual(
      routes.filter((route) => !RULES.has(route)),
      [],
    );
    assert.deepEqual(
      [...RULES.keys()].filter((route) => !routes.includes(route)),
      [],
    );
  });

  await t.test(
    "the socket admits its callers, and tells outsiders nothing of a building's visitors",
    async (t) => {
      const sockets = new Map();
      for (const caller of site.callers)
        sockets.set(caller, await listen(t, site.server, await site.tokenOf(caller)));
      const admitted = site.callers.filter((caller) => sockets.get(caller).ofType('ready').length > 0);
      assert.deepEqual(admitted.toSorted(), RULES.get(SOCKET).who.toSorted());

      await create(site, 'visits');
      await create(site, 'pre-auths');
      await endEmergency(site);
      const heard = (caller, text) => JSON.stringify(sockets.get(caller).events).includes(text);
      // Events keep their order, so a socket that has this one has had all the others.
      for (const caller of admitted) {
        const { ctx } = site.server;
        const { accountId } = caller.startsWith('other') ? site.other.api : site.api;
        for (const audience of [{ to: 'kiosks' }, { to: 'staff', least: 'employee' }])
          ctx.bus.publish(accountId, audience, { type: 'changed', resource: 'the-end' });
        await eventually(() => heard(caller, 'the-end'));
      }
      const told = admitted.filter((caller) => heard(caller, VISITOR));
      assert.deepEqual(
        told.filter((caller) => !INSIDERS.includes(caller)),
        [],
      );
      assert.ok(told.includes('reception') && told.includes('kiosk'));
    },
  );

  await t.test('each route answers as its rule says', async () => {
    const stated = routes.filter((route) => RULES.has(route) && route !== SOCKET && !LAST.includes(route));
    const faults = [];
    for (const route of [...stated, ...LAST])
      faults.push(...(await faultsOf(site, route).catch((error) => [`${route}: ${error.message}`])));
    assert.equal(faults.join('\n'), '');
  });
});
