import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import * as fc from 'fast-check';
import { testSite } from '../../testing/site.ts';

const ANA = { name: 'Ana Costa', email: 'ana@example.com' };

test('two cut-off kiosks that reconnect at once leave each person on site once, with their door times', async (t) => {
  const { api, server, arrival, pairKiosk, onSite } = await testSite(t);
  const [a, b] = [await pairKiosk(), await pairKiosk()];
  const at = (minutes) => Date.parse('2027-01-11T09:00:00Z') + minutes * MINUTE;
  const ana = a.fact('signIn', { arrival: arrival(ANA) }, at(1));
  const ben = a.fact('signIn', { arrival: arrival('Ben') }, at(2));
  const benOut = a.fact('signOut', { visitId: ben.id }, at(30));
  const anaAgain = b.fact('signIn', { arrival: arrival(ANA) }, at(5));
  const cy = b.fact('signIn', { arrival: arrival('Cy') }, at(6));
  server.travel(HOUR);
  await Promise.all([b.sync([anaAgain, cy]), a.sync([ana, ben, benOut]), a.sync([ana, ben, benOut])]);

  assert.deepEqual(await onSite(), ['Ana Costa', 'Cy']);
  const visit = await api.get(`visits/${anaAgain.id}`);
  assert.deepEqual(
    [visit.id, visit.inAt, visit.flags],
    [ana.id, '2027-01-11T09:01:00.000Z', ['signedInTwice']],
  );
  assert.equal((await api.get(`visits/${ben.id}`)).outAt, '2027-01-11T09:30:00.000Z');

  await b.sync([b.fact('signOut', { visitId: anaAgain.id })]);
  assert.deepEqual(await onSite(), ['Cy']);
});

test('a late sign-out closes only the sign-in before it', async (t) => {
  const { server, arrival, pairKiosk, api } = await testSite(t);
  const [a, b] = [await pairKiosk(), await pairKiosk()];
  const morning = await a.signIn(arrival(ANA));
  const lunch = a.fact('signOut', { visitId: morning.id }, server.now + 3 * HOUR);
  server.travel(4 * HOUR);
  await b.signIn(arrival(ANA));
  await a.sync([lunch]);
  assert.deepEqual(
    (await api.list('visits')).map(({ inAt, outAt, needsReview }) => [
      inAt.slice(11, 16),
      outAt?.slice(11, 16),
      needsReview,
    ]),
    [
      ['13:00', undefined, false],
      ['09:00', '12:00', false],
    ],
  );
});

test('a sign-out that arrives before its sign-in still closes it', async (t) => {
  const { server, arrival, pairKiosk, api } = await testSite(t);
  const [a, b] = [await pairKiosk(), await pairKiosk()];
  const signIn = a.fact('signIn', { arrival: arrival('Ben') });
  server.travel(HOUR);
  await b.sync([b.fact('signOut', { visitId: signIn.id })]);
  await a.sync([signIn]);
  assert.equal((await api.get(`visits/${signIn.id}`)).outAt, '2027-01-11T10:00:00.000Z');
});

test('whichever kiosk syncs when, and however often, the visits come out the same', async (t) => {
  const { server, arrival, pairKiosk } = await testSite(t, { building: { timezone: 'UTC' } });
  const kiosks = [await pairKiosk(), await pairKiosk(), await pairKiosk()];
  let people = 0;

  /** Plays one person's moves, syncs the kiosks in this order, and gives their visits relative to the start. */
  async function play(moves, order) {
    server.travel(24 * HOUR - (server.now % (24 * HOUR)) + 24 * HOUR);
    const [start, name] = [server.now, `Person${++people}x`];
    const queues = kiosks.map(() => []);
    const signIns = [];
    for (const { kiosk, hours, out } of moves) {
      server.now += hours * HOUR;
      const named = out !== null && signIns[out % signIns.length];
      const content = named
        ? { visitId: named.id }
        : { arrival: arrival({ name, email: `${name}@example.com` }) };
      const fact = kiosks[kiosk].fact(named ? 'signOut' : 'signIn', content);
      if (!named) signIns.push(fact);
      queues[kiosk].push(fact);
    }
    for (const index of order) await kiosks[index].sync(queues[index]);
    const visits = await server.ctx.db.read
      .selectFrom('visits')
      .selectAll()
      .where('name', '=', name)
      .orderBy('inAt')
      .execute();
    return visits.map(({ inAt, outAt, signedOutBy, aliasOf }) => [
      inAt - start,
      outAt && outAt - start,
      signedOutBy,
      !aliasOf,
    ]);
  }

  const move = fc.record({
    kiosk: fc.nat(2),
    hours: fc.integer({ min: 1, max: 15 }),
    out: fc.option(fc.nat(), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 3, maxLength: 9 }), async (moves) => {
      assert.deepEqual(await play(moves, [2, 1, 2, 0, 1]), await play(moves, [0, 1, 2]));
    }),
    { seed: 11, numRuns: 40 },
  );
});

test('a sign-in that breaks the rules is recorded and flagged, since that person is inside', async (t) => {
  const { arrival, pairKiosk, addFields } = await testSite(t);
  await addFields({ label: 'Reason', required: true });
  const visit = await (await pairKiosk()).signIn(
    arrival({ name: 'Ana', email: 'ana@' }, { hostUserId: 'gone' }),
  );
  assert.deepEqual(
    [visit.status, visit.flags, visit.needsReview, visit.person.email],
    ['signedIn', ['failedCheck'], true, 'ana@'],
  );
});

test('answers are checked against the form that the visitor saw', async (t) => {
  const { api, arrival, pairKiosk, addFields } = await testSite(t);
  const [field] = await addFields({ label: 'Reason', kind: 'radio', options: ['Meeting'], required: true });
  const kiosk = await pairKiosk();
  const [{ version }] = (await kiosk.get('/device/config')).forms;
  await api.patch(`fields/${field.id}`, { label: 'Purpose', options: ['Repair'] });
  const visit = await kiosk.signIn(
    arrival(ANA, { formVersion: version, answers: { [field.id]: 'Meeting' } }),
  );
  assert.deepEqual(visit.flags, []);
  assert.deepEqual(visit.questions, [
    { fieldId: field.id, label: 'Reason', answer: ['Meeting'], triggered: false },
  ]);
});

test('a wrong clock is corrected and flagged', async (t) => {
  const { api, server, arrival, pairKiosk } = await testSite(t);
  const kiosk = await pairKiosk();
  const fact = kiosk.fact('signIn', { arrival: arrival(ANA) }, 1000);
  server.travel(20 * MINUTE);
  await kiosk.sync([fact], 1000 + 20 * MINUTE);
  const visit = await api.get(`visits/${fact.id}`);
  assert.deepEqual([visit.inAt, visit.flags], ['2027-01-11T09:00:00.000Z', ['clockCorrected']]);
  assert.equal((await api.get(`kiosks/${kiosk.id}`)).clockSkewMs, Date.parse(visit.inAt) - 1000);
});

test('a fact that cannot be read is refused alone, and shows in Diagnostics', async (t) => {
  const { api, arrival, pairKiosk, onSite } = await testSite(t);
  const kiosk = await pairKiosk();
  const results = await kiosk.sync([
    kiosk.fact('teleport', {}),
    kiosk.fact('signIn', { arrival: arrival(ANA) }),
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['refused', 'applied'],
  );
  assert.deepEqual(await onSite(), ['Ana Costa']);
  assert.deepEqual(
    (await api.list('refusals')).map(({ actor, code }) => [actor, code]),
    [['Kiosk', 'invalid']],
  );
});

test("a kiosk cannot sign out another building's visitor", async (t) => {
  const { api, signIn, pairKiosk, onSite } = await testSite(t);
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  const kiosk = await pairKiosk((await api.post('entry-points', { buildingId: annex.id, name: 'Gate' })).id);
  const [result] = await kiosk.sync([kiosk.fact('signOut', { visitId: (await signIn(ANA)).id })]);
  assert.equal(result.status, 'refused');
  assert.deepEqual(await onSite(), ['Ana Costa']);
  assert.deepEqual(await kiosk.list('/device/presence'), []);
});
