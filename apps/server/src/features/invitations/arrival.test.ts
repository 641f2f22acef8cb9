import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { inviteAna } from '../../testing/invitations.ts';
import { scan } from '../../testing/phone.ts';
import { clientOf, eventually } from '../../testing/server.ts';
import { addSite, testSite } from '../../testing/site.ts';

const picture = sharp({ create: { width: 40, height: 40, channels: 3, background: 'teal' } });
const photo = (await picture.jpeg().toBuffer()).toString('base64');

/** A type that asks for everything, and Ana, who has given it all beforehand. */
async function registered(t, more = {}) {
  const site = await testSite(t, {
    type: { host: 'required', phone: 'required', signature: true, photo: 'required' },
  });
  const [car, today] = await site.addFields(
    { label: 'Car', kind: 'text', required: true },
    { label: 'Feeling well?', kind: 'radio', options: ['Yes', 'No'], askEveryVisit: true },
  );
  const nda = await site.api.post('agreements', { title: 'NDA', body: 'Tell nobody.' });
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [nda.id] });
  const ana = await inviteAna(site, more);
  const registration = {
    person: { name: 'Ana Costa', phone: '07700 900456', company: 'Tagus' },
    answers: { [car.id]: 'AB12 CDE', [today.id]: 'No' },
    agreementVersions: { [nda.id]: 1 },
    signature: { kind: 'typed', text: 'Ana Costa' },
    photo,
  };
  const page = await ana.visitor.put('/invitation/registration', registration);
  return { site, ana, car, nda, page, registration, kiosk: await site.pairKiosk() };
}

test('the tablet holds little, and the server fills in the rest on each day of the range', async (t) => {
  const { site, ana, car, nda, page, kiosk } = await registered(t, { validTo: '2027-01-12' });
  assert.deepEqual(
    [page.open.registration, page.open.asksAtDoor, page.open.answers],
    ['done', true, { [car.id]: 'AB12 CDE' }],
  );
  const cache = JSON.stringify(await kiosk.list('/device/invitations'));
  assert.match(cache, /Ana Costa/);
  for (const secret of ['example.org', '900456', 'Tagus', 'AB12 CDE', ana.code])
    assert.ok(!cache.includes(secret), secret);

  for (const day of ['2027-01-11', '2027-01-12']) {
    site.server.travel(`${day}T10:00:00Z`);
    await eventually(async () => (await ana.status()) === 'expected');
    const visit = await kiosk.signIn(ana.arrival());
    assert.deepEqual(
      [visit.person, visit.hostName, visit.answers, visit.agreementVersions, visit.flags],
      [
        { name: 'Ana Costa', email: 'ana@example.org', phone: '+447700900456', company: 'Tagus' },
        'Hana Lee',
        { [car.id]: 'AB12 CDE' },
        { [nda.id]: 1 },
        [],
      ],
    );
    assert.match(String(await site.api.get(visit.signatureUrl)), /Ana Costa/);
    assert.equal((await sharp(await site.api.get(visit.photoUrl)).metadata()).width, 40);
    assert.equal(await ana.status(), 'arrived');
  }
});

test('a phone that holds the link uses the registration, and one that does not learns nothing', async (t) => {
  const { site, ana, car, nda } = await registered(t);
  const phone = await scan(site);
  const find = async (...links) => (await phone.post('/phone/invitations', { links })).items;
  for (const guess of [ana.invitation.id, ana.code]) {
    assert.deepEqual(await find(guess), []);
    await phone.refused(400, 'POST', '/phone/visits', phone.body('Ana Costa', { invitationId: guess }));
  }
  assert.deepEqual(
    (await find(ana.link)).map(({ hostName, prepared }) => [hostName, prepared.name, prepared.hasPhoto]),
    [['Hana Lee', 'Ana Costa', true]],
  );

  const { pass } = await phone.signIn('Ana Costa', { invitationId: ana.link });
  const visit = await site.api.get(`visits/${pass.visitId}`);
  assert.deepEqual(
    [visit.channel, visit.person.email, visit.hostName, visit.answers, visit.agreementVersions, visit.flags],
    ['phone', 'ana@example.org', 'Hana Lee', { [car.id]: 'AB12 CDE' }, { [nda.id]: 1 }, []],
  );
  assert.ok(visit.photoUrl && visit.signatureUrl);
  assert.equal(await ana.status(), 'arrived');

  await site.api.delete(`pre-auths/${ana.invitation.id}`);
  assert.deepEqual(await find(ana.link), []);
  await phone.refused(400, 'POST', '/phone/visits', phone.body('Ana Costa', { invitationId: ana.link }));
});

test("a link's holder draws on nothing of an earlier visit", async (t) => {
  const site = await testSite(t);
  const ana = await inviteAna(site);
  await ana.visitor.put('/invitation/registration', { person: { name: 'Ana Costa' } });
  const [car] = await site.addFields({ label: 'Car' });
  const person = { name: 'Ana Costa', email: 'ana@example.org', phone: '07700 900456' };
  const earlier = await site.signIn(person, { answers: { [car.id]: 'AB12 CDE' } });
  await site.api.patch(`visits/${earlier.id}`, { status: 'signedOut' });

  const phone = await scan(site);
  const { memory } = await phone.signIn('Ana Costa', { invitationId: ana.link });
  assert.doesNotMatch(JSON.stringify(await phone.post('/phone/returning', { memory })), /AB12|900456/);
});

test('two kiosks that have not heard of each other make one visit', async (t) => {
  const { site, ana, kiosk } = await registered(t);
  const other = await site.pairKiosk();
  await Promise.all([kiosk, other].map((one) => one.signIn(ana.arrival())));
  assert.deepEqual(await site.onSite(), ['Ana Costa']);
  assert.equal((await site.messages()).filter((message) => message.startsWith('arrival email')).length, 1);
  const again = await site.api.refused(409, 'POST', 'visits', site.visitBody('Ana Costa', ana.arrival()));
  assert.equal(again.code, 'already_signed_in');
});

test('an agreement that changes after registration is not counted as signed', async (t) => {
  const { site, ana, nda, kiosk } = await registered(t);
  await site.api.patch(`agreements/${nda.id}`, { body: 'Tell nobody at all.' });
  assert.equal((await ana.visitor.get('/invitation')).open.registration, 'outdated');
  assert.deepEqual((await kiosk.list('/device/invitations'))[0].guest.prepared.agreementVersions, {});
  assert.deepEqual((await site.signIn('Ana Costa', ana.arrival())).flags, ['incomplete']);
});

test("another name gets nothing of the visitor's registration", async (t) => {
  const { ana, kiosk } = await registered(t);
  const visit = await kiosk.signIn(ana.arrival({ person: { name: 'Ben Okafor' } }));
  assert.deepEqual(
    [visit.person.phone, visit.answers, visit.signatureUrl, visit.photoUrl],
    [null, {}, null, null],
  );
});

test('an anonymous denial leaves the invitation untouched', async (t) => {
  const { site, ana, kiosk } = await registered(t);
  const before = await site.api.list('pre-auths');
  const visit = await kiosk.signIn(ana.arrival({ person: null, outcome: 'denied' }));
  assert.deepEqual([visit.name, visit.hostName, visit.photoUrl], [null, null, null]);
  assert.deepEqual(await site.api.list('pre-auths'), before);
});

test('a registration is checked, and erased two weeks after the last day', async (t) => {
  const { site, ana, car, registration } = await registered(t);
  const faulty = { ...registration, answers: {}, photo: 'bm90IGEgcGljdHVyZQ==' };
  const { fields } = await ana.visitor.refused(400, 'PUT', '/invitation/registration', faulty);
  assert.deepEqual(Object.keys(fields), [`answers.${car.id}`, 'photo']);
  await clientOf(site.server, ana.code).refused(401, 'GET', '/invitation');

  site.server.travel('2027-01-27T09:00:00Z');
  const page = await ana.visitor.get('/invitation');
  assert.deepEqual([page.standing, page.open], ['expired', null]);
  await ana.visitor.refused(409, 'PUT', '/invitation/registration', registration);
  const stored = site.server.ctx.db.read.selectFrom('invitations').select(['registration', 'attachments']);
  await eventually(async () =>
    Object.values(await stored.executeTakeFirst()).every((value) => value === null),
  );
});

test('a tablet that had not heard of a cancellation is believed and flagged, and the desk is refused', async (t) => {
  const site = await testSite(t);
  const [ana, kiosk] = [await inviteAna(site), await site.pairKiosk()];
  await site.api.delete(`pre-auths/${ana.invitation.id}`);
  const { message } = await site.api.refused(
    400,
    'POST',
    'visits',
    site.visitBody('Ana Costa', ana.arrival()),
  );
  assert.match(message, /cancelled/);
  const visit = await kiosk.signIn(ana.arrival());
  assert.deepEqual([visit.status, visit.hostName, visit.flags], ['signedIn', 'Hana Lee', ['failedCheck']]);
});

test("a kiosk can ask about a far day's code, and learns no name from another building or account", async (t) => {
  const site = await testSite(t);
  const works = await site.api.post('buildings', { name: 'Works', timezone: 'UTC' });
  const far = await inviteAna(site, { validFrom: '2027-03-01' });
  const away = await inviteAna(site, { buildingId: works.id });
  const kiosk = await site.pairKiosk();
  const find = async (query, asker = kiosk) => (await asker.post('/device/invitations/find', query)).items;
  assert.deepEqual(
    (await kiosk.list('/device/invitations')).map(({ elsewhere, guest }) => [elsewhere, guest]),
    [['Works', undefined]],
  );
  assert.equal((await find({ code: far.code }))[0].validFrom, '2027-03-01');
  assert.deepEqual(await find({ email: 'ana@example.org' }), []);

  const stranger = await (await addSite(site.server, { email: 'other@example.com' })).pairKiosk();
  assert.deepEqual(await find({ code: away.code }, stranger), []);
});

test('any sign-in under the invited address is the arrival, and the next invitation knows a returning visitor', async (t) => {
  const site = await testSite(t, { type: { phone: 'required' } });
  const ana = await inviteAna(site, { personName: null });
  const visit = await site.signIn(
    { name: 'Ana Costa', email: 'ANA@example.org', phone: '07700 900456' },
    { hostUserId: site.host.id },
  );
  assert.equal(await ana.status(), 'arrived');
  await site.api.patch(`visits/${visit.id}`, { status: 'signedOut' });
  assert.equal(await ana.status(), 'left');

  const next = await inviteAna(site, { personName: null, validFrom: '2027-01-13' });
  assert.deepEqual(
    [next.invitation.desk.prepared.name, next.invitation.desk.prepared.settled],
    ['Ana Costa', ['person.phone']],
  );
  assert.deepEqual((await next.visitor.get('/invitation')).open.person, {
    name: '',
    email: null,
    phone: null,
    company: null,
  });
  site.server.travel('2027-01-14T09:00:00Z');
  assert.deepEqual(
    (await site.api.list('pre-auths?when=past')).map(({ status }) => status),
    ['missed', 'left'],
  );
});
