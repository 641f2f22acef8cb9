import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inviteAna, lettersTo } from '../../testing/invitations.ts';
import { eventually } from '../../testing/server.ts';
import { listen, testSite } from '../../testing/site.ts';

test("an address is enough, and the day is the building's", async (t) => {
  const site = await testSite(t, { now: '2027-01-11T20:00:00Z', building: { timezone: 'Pacific/Auckland' } });
  const { personEmail, validFrom, validTo, buildingId, visitorTypeId, hostName, status } =
    await site.api.post('pre-auths', { personEmail: 'Ana@Example.org' });
  assert.deepEqual(
    [personEmail, validFrom, validTo, buildingId, visitorTypeId, hostName, status],
    [
      'ana@example.org',
      '2027-01-12',
      '2027-01-12',
      site.building.id,
      site.visitorType.id,
      'Olive Owner',
      'expected',
    ],
  );
  for (const [field, more] of Object.entries({
    personEmail: { personEmail: 'ben' },
    validTo: { validFrom: '2027-01-11' },
    validFrom: { validFrom: '12/01/2027' },
    hostUserId: { hostUserId: 'nobody' },
  })) {
    const { fields } = await site.api.refused(400, 'POST', 'pre-auths', {
      personEmail: 'ben@example.org',
      ...more,
    });
    assert.deepEqual(Object.keys(fields), [field]);
  }
});

test('one calendar entry is sent, moved and cancelled', async (t) => {
  const site = await testSite(t);
  const note = 'Ask for; room 4,\nEND:VEVENT <b>';
  const { invitation } = await inviteAna(site, { validFrom: '2027-07-01', time: '10:30', note });
  const path = `pre-auths/${invitation.id}`;
  await site.api.patch(path, { company: 'Tagus' });
  await site.api.patch(path, { validFrom: '2027-07-05', validTo: '2027-07-07', language: 'de' });
  await site.delivered();
  await site.api.delete(path);
  await site.api.delete(path);

  const letters = await lettersTo(site, 'ana@example.org');
  assert.deepEqual(
    letters.map(({ method, event }) => [
      method,
      event.sequence,
      String(event.startDate),
      String(event.endDate),
    ]),
    [
      ['REQUEST', 0, '2027-07-01T09:30:00Z', '2027-07-01T10:30:00Z'],
      ['REQUEST', 1, '2027-07-05', '2027-07-08'],
      ['CANCEL', 2, '2027-07-05', '2027-07-08'],
    ],
  );
  const [sent, moved, cancelled] = letters;
  assert.equal(new Set(letters.map(({ event }) => event.uid)).size, 1);
  assert.ok(sent.event.description.includes(note));
  assert.equal(sent.event.organizer.toLowerCase(), 'mailto:hana@example.com');
  assert.doesNotMatch(sent.mail.html, /<b>/);
  assert.match(moved.mail.subject, /^Geändert/);
  assert.equal(cancelled.event.component.getFirstPropertyValue('status'), 'CANCELLED');
  assert.deepEqual(
    letters.map(({ mail }) => mail.attachments.some(({ contentType }) => contentType === 'image/png')),
    [true, true, false],
  );
  assert.equal((await site.api.refused(409, 'PATCH', path, { time: '11:00' })).code, 'wrong_status');
});

test('an employee invites for themselves, and reaches no other invitation', async (t) => {
  const site = await testSite(t);
  const { invitation } = await inviteAna(site);
  const employee = await site.as('employee');
  const own = await employee.post('pre-auths', { personEmail: 'ben@example.org' });
  assert.deepEqual(await employee.list(`pre-auths?hostUserId=${site.host.id}`), [own]);
  await employee.refused(403, 'POST', 'pre-auths', {
    personEmail: 'cy@example.org',
    hostUserId: site.host.id,
  });
  await employee.refused(403, 'PATCH', `pre-auths/${own.id}`, { hostUserId: site.host.id });
  await employee.refused(403, 'GET', 'pre-auths?flagged=true');
  await employee.refused(400, 'PATCH', `pre-auths/${own.id}`, { personEmail: 'cy@example.org' });
  for (const method of ['GET', 'DELETE']) await employee.refused(404, method, `pre-auths/${invitation.id}`);

  const works = await site.api.post('buildings', { name: 'Works', timezone: 'UTC' });
  const elsewhere = await site.as('reception', { buildingIds: [works.id] });
  assert.deepEqual(await elsewhere.list('pre-auths'), []);
  await elsewhere.refused(403, 'GET', `pre-auths/${invitation.id}`);
  await elsewhere.refused(403, 'POST', 'pre-auths', {
    personEmail: 'cy@example.org',
    buildingId: site.building.id,
  });
});

test('a list that is sent twice invites nobody twice', async (t) => {
  const site = await testSite(t);
  const people = ['a', 'b', 'a'].map((name) => ({ email: `${name}@example.org` }));
  const first = await site.api.post('pre-auths/batch', { people });
  const second = await site.api.post('pre-auths/batch', { people, validTo: '2027-01-15' });
  assert.deepEqual([first.items.length, first.skipped.length, second.items.length], [2, 1, 0]);
  assert.deepEqual(await site.messages(), [
    'invitation email a@example.org',
    'invitation email b@example.org',
  ]);
});

test('a stranger cannot be flooded, and an employee cannot mail the world', async (t) => {
  const site = await testSite(t);
  const body = { personEmail: 'ana@example.org' };
  for (let round = 0; round < 4; round++)
    await site.api.delete(`pre-auths/${(await site.api.post('pre-auths', body)).id}`);
  const { id } = await site.api.post('pre-auths', body);
  const later = { ...body, validFrom: '2027-02-01' };
  assert.equal((await site.api.refused(429, 'POST', 'pre-auths', later)).code, 'recipient_limit');
  for (let round = 0; round < 10; round++) await site.api.post(`pre-auths/${id}/resend`);
  await site.api.refused(429, 'POST', `pre-auths/${id}/resend`);
  await site.api.refused(429, 'PATCH', `pre-auths/${id}`, { note: 'Again' });
  site.server.travel('2027-01-12T09:00:01Z');
  await site.api.post('pre-auths', later);

  const employee = await site.as('employee');
  const people = Array.from({ length: 201 }, (_, index) => ({ email: `n${index}@example.org` }));
  assert.match((await employee.refused(429, 'POST', 'pre-auths/batch', { people })).message, /200 left/);
  assert.deepEqual(await employee.list('pre-auths'), []);
});

test('a watchlist match alerts reception at once, and shows the host nothing', async (t) => {
  const site = await testSite(t);
  const [reception, host] = [await site.as('reception'), await site.as('employee')];
  await site.api.post('watch-entries', {
    name: 'Sam Reed',
    note: 'Sells things',
    notifyUserIds: [host.user.id],
  });
  const live = await listen(t, site.server, reception.token);
  const watched = await host.post('pre-auths', { personEmail: 'sam@example.org', personName: 'reed, sam' });
  const other = await host.post('pre-auths', { personEmail: 'ana@example.org', personName: 'Ana Costa' });
  assert.deepEqual(
    { ...watched, id: other.id, personEmail: other.personEmail, personName: other.personName },
    other,
  );
  await eventually(() => live.ofType('changed').some(({ resource }) => resource === 'pre-auths'));
  assert.deepEqual(await site.messages(), [
    'invitation email ana@example.org',
    'invitation email sam@example.org',
    `invitationWatch email ${reception.user.email}`,
  ]);
  const [flagged] = await reception.list('pre-auths?flagged=true');
  assert.equal(flagged.desk.watchMatches[0].note, 'Sells things');
  await reception.post(`pre-auths/${watched.id}/acknowledge`);
  assert.deepEqual(await reception.list('pre-auths?flagged=true'), []);

  await site.signIn('Sam Reed', { invitationId: watched.id });
  assert.equal((await reception.get(`pre-auths/${watched.id}`)).status, 'held');
  assert.equal((await host.get(`pre-auths/${watched.id}`)).status, 'expected');
});

test('a name that is first given on the registration page is screened too', async (t) => {
  const site = await testSite(t);
  await site.api.post('watch-entries', { name: 'Sam Reed' });
  const { visitor } = await inviteAna(site, { personName: null });
  for (let round = 0; round < 2; round++)
    await visitor.put('/invitation/registration', { person: { name: 'Sam Reed' } });
  assert.equal((await site.messages()).filter((message) => message.startsWith('invitationWatch')).length, 1);
});

test('in a long list, those who match by name or by address are flagged, and nobody else', async (t) => {
  const { api } = await testSite(t);
  await api.post('watch-entries', { name: 'Sam Reed' });
  await api.post('watch-entries', { name: 'Ivo Marsh', email: 'guest499@example.org' });
  const people = Array.from({ length: 500 }, (_, number) => ({
    email: `guest${number}@example.org`,
    name: number % 250 === 1 ? 'reed, sam' : 'Ana Costa',
  }));
  await api.post('pre-auths/batch', { people });
  const flagged = await api.list('pre-auths?flagged=true');
  assert.deepEqual(
    flagged.map(({ personEmail }) => personEmail).sort(),
    [1, 251, 499].map((number) => people[number].email),
  );
});
