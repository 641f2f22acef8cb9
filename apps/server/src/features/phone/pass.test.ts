import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scan } from '../../testing/phone.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { refreshPasses } from './index.ts';

/** Asks for the next version, and returns once the server has looked at the pass and is waiting. */
async function follow({ server }, { api, pass }, onPass = () => ({})) {
  let looks = 0;
  const spy = {
    async onPass() {
      looks++;
      return onPass();
    },
  };
  server.ctx.features = [...server.ctx.features, spy];
  const next = api.get(`/phone/pass?after=${pass.version}`);
  await eventually(() => looks > 0);
  return { next };
}

test('a watchlist hold looks like any other, and the pass follows what reception decides', async (t) => {
  const site = await testSite(t);
  const rules = [{ option: 'Yes', action: 'hold' }];
  const [tools] = await site.addFields({ label: 'Tools?', kind: 'radio', options: ['Yes', 'No'], rules });
  await site.api.post('watch-entries', { name: 'Sam Reed', kind: 'blocked', note: 'Call security' });
  const phone = await scan(site);
  const listed = await phone.signIn('Sam Reed');
  const asked = await phone.signIn('Ana Costa', { answers: { [tools.id]: 'Yes' } });
  const alike = ({ memory, pass: { visitId, code, version, name, ...rest } }) => [Boolean(memory), rest];
  assert.deepEqual(alike(listed), alike(asked));
  assert.equal(listed.pass.status, 'held');
  await listed.api.refused(409, 'POST', '/phone/pass/sign-out');

  for (const [issued, status] of [
    [listed, 'denied'],
    [asked, 'signedIn'],
  ]) {
    const { next } = await follow(site, issued);
    await site.api.patch(`visits/${issued.pass.visitId}`, { status });
    assert.equal((await next).status, status);
  }
});

test('signing out twice is harmless, and an old pass does not end a later visit', async (t) => {
  const site = await testSite(t);
  const ana = { name: 'Ana Costa', email: 'ana@example.com' };
  const { api, pass } = await (await scan(site)).signIn(ana);
  site.server.travel(1000);
  await api.post('/phone/pass/sign-out');
  assert.equal((await site.api.get(`visits/${pass.visitId}`)).signedOutBy, 'phone');
  site.server.travel(1000);
  await site.signIn(ana);
  site.server.travel(1000);
  assert.equal((await api.post('/phone/pass/sign-out')).status, 'signedOut');
  assert.deepEqual(await site.onSite(), ['Ana Costa']);
});

test('another feature adds to an open pass', async (t) => {
  const site = await testSite(t);
  let addition = {};
  const { next } = await follow(site, await (await scan(site)).signIn('Ana Costa'), () => addition);
  addition = { hostName: 'Someone else' };
  refreshPasses(site.server.ctx, site.api.accountId);
  assert.equal((await next).hostName, 'Someone else');
});

test('a waiting pass does not hold up a shutdown, and works after it', { timeout: 20_000 }, async (t) => {
  const site = await testSite(t);
  const issued = await (await scan(site)).signIn('Ana Costa');
  const { next } = await follow(site, issued);
  await site.server.stop();
  assert.deepEqual(await next, issued.pass);
  await site.server.start();
  assert.deepEqual(await issued.api.get('/phone/pass'), issued.pass);
});

test("the pass's code fills in a kiosk's form unmasked, and a badge's code does not", async (t) => {
  const site = await testSite(t);
  const [car] = await site.addFields({ label: 'Car' });
  const kiosk = await site.pairKiosk();
  const phone = await scan(site);
  const answers = { [car.id]: 'AB12 CDE' };
  const { pass } = await phone.signIn({ name: 'Ana Costa', email: 'ana@example.com' }, { answers });
  const match = await kiosk.post('/device/returning/pass', { code: pass.code });
  assert.deepEqual(
    [match.contacts.email, match.answers, match.maskedFieldIds],
    ['ana@example.com', answers, []],
  );

  const unwilling = await phone.signIn('Bo Chen', { remember: false });
  for (const code of [`vs:visit:${pass.visitId}`, `${pass.code}x`, unwilling.pass.code])
    await kiosk.refused(404, 'POST', '/device/returning/pass', { code });
});
