import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { visitDetail, visit as visitSchema } from '@visitor-sign/core/visits';
import sharp from 'sharp';
import { testSite } from '../../testing/site.ts';

const ANA = { name: 'Ana Costa', email: 'Ana@Example.com', phone: '020 7946 0123', company: 'Costa & Co' };

test('a sign-in is on site with normalised contacts, until it is signed out', async (t) => {
  const { api, server, signIn, host, onSite } = await testSite(t);
  const visit = visitSchema.strict().parse(await signIn(ANA, { hostUserId: host.id }));
  assert.deepEqual(visit.person, { ...ANA, email: 'ana@example.com', phone: '+442079460123' });
  assert.deepEqual(
    [visit.hostName, visit.entryPointName, visit.typeName],
    ['Hana Lee', 'North Door', 'Guest'],
  );
  assert.deepEqual(await onSite(), ['Ana Costa']);

  server.travel('2027-01-11T10:30:00Z');
  const out = await api.patch(`visits/${visit.id}`, { status: 'signedOut' });
  assert.deepEqual(
    [out.status, out.outAt, out.signedOutBy],
    ['signedOut', '2027-01-11T10:30:00.000Z', 'staff'],
  );
  assert.deepEqual(await onSite(), []);
  const { events } = visitDetail.strict().parse(await api.get(`visits/${visit.id}`));
  assert.deepEqual(events, [{ kind: 'signedOut', at: out.outAt, byName: 'Olive Owner' }]);
});

test('of simultaneous sign-ins by one person, one stands and the others are asked to sign out first', async (t) => {
  const { api, visitBody, onSite } = await testSite(t);
  const spellings = ['Ana Costa', 'ana  costa', 'COSTA Ána', 'Ana Costa'];
  const answers = await Promise.all(
    spellings.map((name) => api.send('POST', 'visits', visitBody({ ...ANA, name }))),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409]);
  const refusal = answers.find(({ status }) => status === 409).body;
  assert.equal(refusal.code, 'already_signed_in');
  assert.equal(refusal.fields.visitId, answers.find(({ status }) => status === 201).body.id);
  assert.equal((await onSite()).length, 1);
});

test('the database itself refuses a second open visit', async (t) => {
  const { server, signIn } = await testSite(t);
  await signIn(ANA);
  const row = await server.ctx.db.read.selectFrom('visits').selectAll().executeTakeFirst();
  const copy = server.ctx.db.write(({ sql }) =>
    sql
      .insertInto('visits')
      .values({ ...row, id: 'copy' })
      .execute(),
  );
  await assert.rejects(copy, /unique/i);
});

test('someone who signs out can sign in again within the same millisecond', async (t) => {
  const { api, signIn, onSite } = await testSite(t);
  await api.patch(`visits/${(await signIn(ANA)).id}`, { status: 'signedOut' });
  await signIn(ANA);
  assert.deepEqual(await onSite(), ['Ana Costa']);
});

test('two names on one contact are two people, and so are two of one name with no contact', async (t) => {
  const { signIn } = await testSite(t);
  const people = [
    { name: 'Ana Costa', email: 'office@example.com' },
    { name: 'Rui Costa', email: 'office@example.com' },
    '王',
    '王',
  ];
  const ids = new Set();
  for (const person of people) ids.add((await signIn(person)).personId);
  assert.equal(ids.size, 4);
});

test('sending a sign-in again makes one visit and one alert per channel', async (t) => {
  const { signIn, host, messages } = await testSite(t);
  const [first, second] = await Promise.all(
    [1, 2].map(() => signIn(ANA, { id: 'tap-1', hostUserId: host.id })),
  );
  assert.deepEqual(first, second);
  assert.deepEqual(await messages(), ['arrival email hana@example.com', 'arrival sms +447700900123']);
});

test("the form's rules hold on the server, and each fault names its field", async (t) => {
  const { api, addFields, visitBody, onSite } = await testSite(t, { type: { host: 'required' } });
  const [reason, essay, areas] = await addFields(
    { label: 'Reason', kind: 'dropdown', options: ['Meeting', 'Repair'], required: true },
    { label: 'Notes', kind: 'essay' },
    { label: 'Areas', kind: 'multi', options: ['Lab', 'Roof'] },
  );
  const answers = { [essay.id]: 'x'.repeat(2001), [areas.id]: ['Lab', 'Vault'], other: 'x' };
  const { fields } = await api.refused(
    400,
    'POST',
    'visits',
    visitBody({ name: '  ', email: 'ana@', phone: '12' }, { answers }),
  );
  assert.deepEqual(
    Object.keys(fields).sort(),
    [
      'person.name',
      'person.email',
      'person.phone',
      'hostUserId',
      'answers.other',
      ...[reason, essay, areas].map(({ id }) => `answers.${id}`),
    ].sort(),
  );
  assert.equal(fields[`answers.${reason.id}`], 'Is required (Reason)');
  assert.deepEqual(await onSite(), []);
});

test('an id that names nothing is refused by its field', async (t) => {
  const { api, visitBody } = await testSite(t);
  for (const field of ['entryPointId', 'visitorTypeId', 'hostUserId', 'employeeUserId', 'expressButtonId']) {
    const { fields } = await api.refused(400, 'POST', 'visits', visitBody('Ana', { [field]: 'nothing' }));
    assert.deepEqual(Object.keys(fields), [field]);
  }
});

test('a photo is turned upright, shrunk and stripped, and a typed signature stays text', async (t) => {
  const { api, signIn } = await testSite(t);
  const sideways = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Secret' } } })
    .jpeg()
    .toBuffer();
  const signature = { kind: 'typed', text: '<script>Ana</script>' };
  const visit = await signIn(ANA, { photo: sideways.toString('base64'), signature });
  const { width, height, exif } = await sharp(await api.get(visit.photoUrl)).metadata();
  assert.deepEqual({ width, height, exif }, { width: 480, height: 640, exif: undefined });
  const svg = await api.get(visit.signatureUrl);
  assert.match(String(svg), /&#60;script&#62;Ana/);
  assert.equal((await sharp(svg).metadata()).format, 'svg');
});

test('a refused sign-in leaves no file behind', async (t) => {
  const { api, server, visitBody } = await testSite(t);
  const signature = { kind: 'drawn', width: 600, height: 200, strokes: [[1, 2, 30, 40, 50, 9]] };
  const { fields } = await api.refused(
    400,
    'POST',
    'visits',
    visitBody(ANA, { photo: 'bm90IGEgcGljdHVyZQ', signature }),
  );
  assert.deepEqual(Object.keys(fields), ['photo']);
  const files = await readdir(`${server.dataFolder}/files`, { recursive: true, withFileTypes: true });
  assert.deepEqual(
    files.filter((file) => file.isFile()),
    [],
  );
});

test('a delivery is recorded and told without being on site, unless its button says so', async (t) => {
  const { api, visitorType, entryPoint, host, onSite, messages } = await testSite(t);
  const add = (button) => api.post('express-buttons', { visitorTypeId: visitorType.id, ...button });
  const press = ({ id }, name) =>
    api.post('visits', { entryPointId: entryPoint.id, expressButtonId: id, name });
  const delivery = await press(await add({ label: 'Delivery', notifyUserIds: [host.id] }), null);
  await press(await add({ label: 'Walk-in', countsAsOnSite: true }), 'Cy');
  assert.deepEqual(
    [delivery.status, delivery.channel, delivery.typeName, delivery.person],
    ['signedOut', 'express', 'Delivery', null],
  );
  assert.deepEqual(await onSite(), ['Cy']);
  assert.deepEqual(await messages(), [
    'arrival email hana@example.com',
    'arrival email olive@example.com',
    'arrival sms +447700900123',
  ]);
});

test("the log filters by the building's days and by name, and pages without gaps", async (t) => {
  const { api, server, signIn } = await testSite(t, {
    building: { timezone: 'America/Los_Angeles' },
    now: '2027-01-13T00:00:00Z',
  });
  await signIn('Inés Muñoz', { inAt: '2027-01-12T02:30:00Z' });
  await signIn('Łukasz Sørensen', { inAt: '2027-01-12T07:59:30Z' });
  await signIn('Next Day', { inAt: '2027-01-12T08:00:00Z' });
  const names = async (query) => (await api.list(`visits?${query}`)).map(({ name }) => name);
  assert.deepEqual(await names('from=2027-01-11&to=2027-01-11'), ['Łukasz Sørensen', 'Inés Muñoz']);
  assert.deepEqual(await names('q=MUNOZ'), ['Inés Muñoz']);
  assert.deepEqual(await names('q=sorensen+lukasz'), ['Łukasz Sørensen']);
  assert.deepEqual(await names('q=%25'), []);

  server.travel(1);
  const first = await api.get('visits?limit=2');
  const second = await api.get(`visits?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    await names(''),
  );
  assert.equal(second.next, null);
  assert.ok((await api.refused(400, 'GET', 'visits?cursor=abc')).fields.cursor);
  assert.ok((await api.refused(400, 'GET', 'visits?from=2027-02-01&to=2027-01-01')).fields.to);
});

test("a nameless sign-in cannot take a person's id as its own", async (t) => {
  const { api, signIn, entryPoint, visitorType } = await testSite(t);
  const { personId } = await signIn('Ana');
  const button = await api.post('express-buttons', {
    visitorTypeId: visitorType.id,
    label: 'Walk-in',
    countsAsOnSite: true,
  });
  const body = { id: personId, entryPointId: entryPoint.id, expressButtonId: button.id };
  assert.equal((await api.refused(409, 'POST', 'visits', body)).code, 'id_taken');
});
