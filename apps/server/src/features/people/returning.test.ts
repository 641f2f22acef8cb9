import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@visitor-sign/core/time';
import { testSite } from '../../testing/site.ts';

const ANA = { name: 'Ana Costa', email: 'ana@example.com', phone: '020 7946 0123', company: 'Costa & Co' };

async function afterFirstVisit(t, first = {}) {
  const site = await testSite(t);
  const { api, arrival, visitorType } = site;
  const [plate, reason, daily] = await site.addFields(
    { label: 'Number plate', required: true },
    { label: 'Reason', kind: 'radio', options: ['Meeting', 'Repair'] },
    { label: 'Room', askEveryVisit: true },
  );
  const agreement = await api.post('agreements', { title: 'Site rules', body: 'Wear boots.' });
  await api.patch(`visitor-types/${visitorType.id}`, { agreementIds: [agreement.id] });
  const kiosk = await site.pairKiosk();
  const answers = { [plate.id]: 'AB12 CDE', [reason.id]: 'Repair', [daily.id]: 'B2' };
  const visit = await kiosk.signIn(
    arrival(ANA, { answers, agreementVersions: { [agreement.id]: 1 }, ...first }),
  );
  await api.patch(`visits/${visit.id}`, { status: 'signedOut' });
  site.server.travel(HOUR);
  const lookUp = async (contact) =>
    (await kiosk.post('/device/returning', { contact, visitorTypeId: visitorType.id })).items;
  return { ...site, kiosk, plate, reason, agreement, visit, lookUp };
}

test('a known contact gives the name, company and choices, and masks what was typed', async (t) => {
  const { lookUp, plate, reason, agreement } = await afterFirstVisit(t);
  const [{ token: _, ...match }] = await lookUp(' ANA@example.com');
  assert.deepEqual(match, {
    name: 'Ana Costa',
    company: 'Costa & Co',
    maskedEmail: null,
    maskedPhone: '•••• 23',
    answers: { [reason.id]: 'Repair' },
    maskedFieldIds: [plate.id],
    agreementVersions: { [agreement.id]: 1 },
  });
  assert.equal((await lookUp('+44 (0)20 7946 0123'))[0].maskedEmail, 'a••••@••••');
  assert.deepEqual(await lookUp('ana@example.org'), []);
});

test('masked details are kept for the same person, and never for another name', async (t) => {
  const { lookUp, kiosk, arrival, plate, visit } = await afterFirstVisit(t);
  const returning = { token: (await lookUp(ANA.email))[0].token, keptFieldIds: [plate.id] };
  const again = await kiosk.signIn(arrival({ name: ANA.name, email: ANA.email }, { returning }));
  assert.deepEqual(
    [again.personId, again.person.phone, again.answers, again.flags],
    [visit.personId, '+442079460123', { [plate.id]: 'AB12 CDE' }, []],
  );
  const rui = await kiosk.signIn(arrival({ name: 'Rui Costa', email: ANA.email }, { returning }));
  assert.deepEqual([rui.person.phone, rui.answers, rui.agreementVersions], [null, {}, {}]);
});

test('a changed agreement must be signed again, and the signed version is kept', async (t) => {
  const { api, lookUp, agreement } = await afterFirstVisit(t);
  assert.equal((await api.patch(`agreements/${agreement.id}`, { body: 'Wear boots.' })).version, 1);
  assert.equal((await api.patch(`agreements/${agreement.id}`, { body: 'Wear a hat.' })).version, 2);
  assert.deepEqual((await lookUp(ANA.email))[0].agreementVersions, {});
  const versions = await api.list(`agreements/${agreement.id}/versions`);
  assert.deepEqual(
    versions.map(({ body }) => body),
    ['Wear a hat.', 'Wear boots.'],
  );
});

test('someone who unticks "Remember me" is not found', async (t) => {
  assert.deepEqual(await (await afterFirstVisit(t, { remember: false })).lookUp(ANA.email), []);
});

test('look-ups are rate-limited', async (t) => {
  const { kiosk, lookUp, visitorType } = await afterFirstVisit(t);
  for (let tries = 0; tries < 60; tries++) await lookUp(`guess${tries}@example.com`);
  await kiosk.refused(429, 'POST', '/device/returning', {
    contact: ANA.email,
    visitorTypeId: visitorType.id,
  });
});

test('a cursor past what its column can hold gives the first page', async (t) => {
  const { api } = await testSite(t);
  const { id } = await api.post('agreements', { title: 'NDA', body: 'Tell nobody.' });
  const cursor = Buffer.from(JSON.stringify([Number.MAX_SAFE_INTEGER])).toString('base64url');
  assert.equal((await api.list(`agreements/${id}/versions?cursor=${cursor}`)).length, 1);
});
