import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import sharp from 'sharp';
import { scan } from '../../testing/phone.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const ana = { name: 'Ana Costa', email: 'ana@example.com' };
const signature = { kind: 'typed', text: 'Ana Costa' };

async function withAgreement(site) {
  const { id } = await site.api.post('agreements', { title: 'NDA', body: 'Keep it quiet.' });
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [id], signature: true });
  return { id, signed: { agreementVersions: { [id]: 1 }, signature } };
}

async function savedAtKiosk(site, kiosk) {
  const query = { contact: ana.email, visitorTypeId: site.visitorType.id };
  return (await kiosk.post('/device/returning', query)).items.map(({ company, answers }) => ({
    company,
    answers,
  }));
}

test("sending again makes no second visit, and a visit's own id gets nobody its pass", async (t) => {
  const site = await testSite(t);
  const id = randomUUID();
  const first = await (await scan(site)).signIn(ana, { id });
  const phone = await scan(site);
  assert.deepEqual((await phone.signIn(ana, { id })).pass, first.pass);
  assert.equal((await phone.signIn('Bo Chen', { id: first.pass.visitId })).pass.name, 'Bo Chen');
  assert.deepEqual(await site.onSite(), ['Ana Costa', 'Bo Chen']);
});

test('agreements, the signature and a required photo cannot be left out, whatever the phone claims', async (t) => {
  const site = await testSite(t);
  const [outdated] = await site.api.list('forms');
  const { signed } = await withAgreement(site);
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { photo: 'required' });
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
  const whole = { ...signed, photo: (await picture.jpeg().toBuffer()).toString('base64') };
  const phone = await scan(site);
  for (const lacking of [
    { ...whole, agreementVersions: {} },
    { ...whole, signature: null },
    { ...whole, photo: 'bm90IGEgcGljdHVyZQ==' },
    signed,
    { outcome: 'denied' },
    { formVersion: outdated.version },
  ])
    await phone.refused(400, 'POST', '/phone/visits', phone.body(ana, lacking));
  assert.deepEqual(await site.api.list('visits'), []);
  assert.equal((await phone.signIn(ana, whole)).pass.status, 'signedIn');
});

test('a visitor finishes the form that they started, although it has changed since', async (t) => {
  const site = await testSite(t);
  const phone = await scan(site);
  await withAgreement(site);
  assert.equal(
    (await phone.signIn(ana, { formVersion: phone.door.forms[0].version })).pass.status,
    'signedIn',
  );
});

test("typing a known visitor's name and e-mail shows, changes and signs out nothing of theirs", async (t) => {
  const site = await testSite(t);
  const [size] = await site.addFields({ label: 'Vest', kind: 'radio', options: ['S', 'L'] });
  const { signed } = await withAgreement(site);
  const kiosk = await site.pairKiosk();
  const theirs = { company: 'Acme', answers: { [size.id]: 'S' } };
  const person = { ...ana, company: 'Acme', phone: '07700 900456' };
  const real = await kiosk.signIn(site.arrival(person, { ...signed, answers: theirs.answers }));
  site.server.travel(MINUTE);

  const phone = await scan(site);
  await phone.refused(400, 'POST', '/phone/visits', phone.body(ana));
  const claimed = { ...ana, company: 'Other' };
  const { pass, api, memory } = await phone.signIn(claimed, signed);
  const unknown = await phone.signIn({ name: ana.name, email: 'new@example.com' }, signed);
  const alike = ({ visitId, code, version, ...rest }) => rest;
  assert.deepEqual(alike(pass), alike(unknown.pass));
  assert.deepEqual((await site.api.get(`visits/${pass.visitId}`)).flags, ['signedInTwice']);
  const recalled = await phone.post('/phone/returning', { memory });
  assert.deepEqual([recalled.person, recalled.answers], [{ ...claimed, phone: null }, {}]);

  await api.post('/phone/pass/sign-out');
  assert.equal((await site.api.get(`visits/${real.id}`)).status, 'signedIn');
  site.server.travel(MINUTE);
  await phone.signIn(claimed, { memory, remember: false, answers: { [size.id]: 'L' } });
  assert.deepEqual(await savedAtKiosk(site, kiosk), [theirs]);
});

test('a remembered phone gets back what it gave, signs only what has changed, and updates its own details', async (t) => {
  const site = await testSite(t);
  const [car, reason] = await site.addFields({ label: 'Car' }, { label: 'Reason', askEveryVisit: true });
  const { id, signed } = await withAgreement(site);
  const phone = await scan(site);
  const answers = { [car.id]: 'AB12 CDE', [reason.id]: 'Audit' };
  const first = await phone.signIn(ana, { ...signed, answers, hostUserId: site.host.id });
  await first.api.post('/phone/pass/sign-out');
  assert.deepEqual(await phone.post('/phone/returning', { memory: first.memory }), {
    person: { ...ana, phone: null, company: null },
    visitorTypeId: site.visitorType.id,
    host: { id: site.host.id, name: 'Hana Lee' },
    answers: { [car.id]: 'AB12 CDE' },
    agreementVersions: { [id]: 1 },
  });

  site.server.travel(MINUTE);
  await phone.refused(400, 'POST', '/phone/visits', phone.body('Bo Chen', { memory: first.memory }));
  const { memory } = await phone.signIn({ ...ana, company: 'Acme' }, { memory: first.memory });
  assert.equal((await savedAtKiosk(site, await site.pairKiosk()))[0].company, 'Acme');
  await site.api.patch(`agreements/${id}`, { body: 'Keep it very quiet.' });
  await phone.refused(400, 'POST', '/phone/visits', phone.body(ana, { memory }));
  await phone.refused(404, 'POST', '/phone/returning', { memory: first.token });
});

test('a phone is not remembered without consent, and a nameless denial keeps nothing', async (t) => {
  const site = await testSite(t);
  const phone = await scan(site);
  assert.equal((await phone.signIn(ana, { remember: false })).memory, null);
  const { pass, memory } = await phone.signIn(null, { outcome: 'denied' });
  assert.deepEqual([pass.status, pass.name, memory], ['denied', null, null]);
});

test("a group's host is told once, when the phone says that it is over", async (t) => {
  const site = await testSite(t);
  const phone = await scan(site);
  const id = randomUUID();
  const member = { hostUserId: site.host.id, group: { id, last: false } };
  await phone.signIn('Ana Costa', { ...member, id });
  await phone.signIn('Bo Chen', member);
  await phone.post(`/phone/groups/${id}/end`);
  const mail = await eventually(async () => (await site.server.outbox('email'))[0]);
  assert.match(mail.text, /Ana Costa[\s\S]*Bo Chen/);
  assert.equal((await site.messages()).filter((line) => line.includes('email')).length, 1);
});

test("a person whose other visit is corrected to a stranger's keeps the one that their phone made", async (t) => {
  const site = await testSite(t);
  const mistaken = await site.signIn(ana);
  const { pass } = await (await scan(site)).signIn(ana);
  await site.api.patch(`visits/${mistaken.id}`, { person: { name: 'Bo Chen', email: 'bo@example.com' } });
  assert.deepEqual(
    (await site.api.list(`people/${mistaken.personId}/visits`)).map(({ id }) => id),
    [pass.visitId],
  );
});
