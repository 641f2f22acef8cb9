import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { ANA, BEN, emergencySite } from '../../testing/emergency.ts';
import { eventually } from '../../testing/server.ts';

test('a start makes everyone on site missing and messages them, and a second start joins it', async (t) => {
  const site = await emergencySite(t, { building: { assemblyPoint: 'the car park' } });
  const { api, server } = site;
  await site.signIn(ANA);
  await site.signIn('Cy Dunn');
  await api.patch(`visits/${(await site.signIn('Gone Early')).id}`, { status: 'signedOut' });
  await (await site.pairKiosk()).signIn({ employeeUserId: site.host.id });
  server.travel(MINUTE);

  const drill = await site.start({ drill: true });
  assert.deepEqual(await site.roll(drill), {
    'Ana Costa': 'missing',
    'Cy Dunn': 'missing',
    'Hana Lee': 'missing',
  });
  assert.deepEqual(await site.statuses(), ['missing', 'missing', 'missing', 'none']);
  const text = await site.sms(ANA.phone, /DRILL: Head office/);
  assert.match(text.text, /Go to: the car park\.\nReply SAFE .*\/s\/[\w-]{38}$/);
  assert.match(text.name, /^OUTA/);

  const real = await site.start({ message: 'Gas leak.' });
  assert.deepEqual([real.id, real.drill, real.message], [drill.id, false, 'Gas leak.']);
  await site.sms(ANA.phone, /EMERGENCY: Head office\.\nGas leak/);
  assert.equal((await site.start({ drill: true })).drill, false);
  assert.equal((await api.list('emergencies')).length, 1);
  await (await site.as('employee')).refused(403, 'POST', 'emergencies', { buildingId: site.building.id });
});

test('replies are read strictly, and the warden has their text', async (t) => {
  const site = await emergencySite(t);
  await site.signIn(ANA);
  await site.signIn(BEN);
  const emergency = await site.start();
  await site.sms(ANA.phone, /EMERGENCY/);

  const texts = ['not safe', 'Liked “Fire. Reply SAFE when out”', 'safe but Tom is stuck on floor 2'];
  for (const text of texts) await site.reply(BEN.phone, text);
  await site.reply(ANA.phone, ' Safe. ');
  assert.deepEqual(await site.roll(emergency), { 'Ana Costa': 'safe', 'Ben Okoro': 'missing' });
  assert.deepEqual(await site.statuses(), ['missing', 'safe']);
  const { log } = await site.api.get(`emergencies/${emergency.id}`);
  assert.deepEqual(
    log.filter((entry) => entry.attention).map(({ text }) => text),
    texts,
  );
  await eventually(async () => (await site.texts(ANA.phone)).length === 0);
});

test('SAFE from a shared number clears neither, and each link marks its own person on a tap only', async (t) => {
  const site = await emergencySite(t);
  await site.signIn(ANA);
  await site.signIn({ name: 'Rui Costa', phone: ANA.phone });
  const emergency = await site.start();
  await site.reply(ANA.phone, 'SAFE');
  const link = `/safety/${(await site.sms(ANA.phone, /Rui Costa: /)).text.slice(-38)}`;
  const opened = await site.anyone.get(link);
  assert.deepEqual(await site.roll(emergency), { 'Ana Costa': 'missing', 'Rui Costa': 'missing' });

  const helped = await site.anyone.post(link, { state: 'needsHelp', replaces: opened.marks });
  // A tap on "safe" from the page as it was before, and held up on its way.
  await site.anyone.post(link, { state: 'safe', replaces: opened.marks });
  assert.equal((await site.roll(emergency))['Rui Costa'], 'needsHelp');
  await site.anyone.post(link, { state: 'safe', replaces: helped.marks });
  assert.deepEqual(await site.roll(emergency), { 'Ana Costa': 'missing', 'Rui Costa': 'safe' });
  await site.anyone.refused(404, 'GET', `${link.slice(0, -2)}xx`);
});

test('the missing are contacted again every five minutes, through a restart, with one message pending', async (t) => {
  const site = await emergencySite(t);
  const { server } = site;
  const ana = await site.signIn(ANA);
  await site.signIn(BEN);
  await site.signIn('Cy Dunn');
  const emergency = await site.start();
  const reach = async () =>
    (await site.api.get(`emergencies/${emergency.id}`)).people
      .map((one) => `${one.name} ${one.reach}`)
      .sort();
  await site.sms(ANA.phone, /EMERGENCY/);
  await site.sms(BEN.phone, /EMERGENCY/);
  assert.deepEqual(await reach(), ['Ana Costa waiting', 'Ben Okoro waiting', 'Cy Dunn noContact']);

  await site.collect(ANA.phone);
  await eventually(async () => {
    server.travel(0);
    return (await reach())[0] === 'Ana Costa sent';
  });
  await server.stop();
  server.now += 5 * MINUTE;
  await server.start();
  assert.match((await site.sms(ANA.phone, /EMERGENCY/)).name, /^OUTB/);
  assert.equal((await site.texts(BEN.phone)).length, 1);

  await site.mark(emergency, ana.id, 'safe');
  await eventually(async () => (await site.texts(ANA.phone)).length === 0);
  await site.mark(emergency, ana.id, 'missing');
  server.travel(0);
  await site.sms(ANA.phone, /EMERGENCY/);
});

test('late arrivals join, a sign-out removes and marks nobody, and nobody is signed out automatically', async (t) => {
  const site = await emergencySite(t, { now: '2027-01-11T23:00:00Z' });
  const { api, server } = site;
  const ana = await site.signIn(ANA);
  const emergency = await site.start();
  assert.equal((await site.signIn(BEN)).safetyStatus, 'missing');
  await site.sms(BEN.phone, /EMERGENCY/);
  await api.patch(`visits/${ana.id}`, { status: 'signedOut' });

  server.travel(2 * HOUR);
  await site.signIn('Late Sync', { inAt: '2027-01-11T22:00:00Z' });
  assert.deepEqual(await site.onSite(), ['Ben Okoro', 'Late Sync']);
  assert.deepEqual(await site.roll(emergency), {
    'Ana Costa': 'missing',
    'Ben Okoro': 'missing',
    'Late Sync': 'missing',
  });

  const path = `emergencies/${emergency.id}/end`;
  assert.equal((await api.refused(409, 'POST', path)).code, 'people_missing');
  assert.equal((await api.post(path, { confirmMissing: true })).counts.missing, 3);
  await site.sms(BEN.phone, /ALL CLEAR/);
  await eventually(async () => (await site.texts(BEN.phone)).length === 1);
  server.travel(0);
  await eventually(async () => (await site.onSite()).length === 0);
  assert.deepEqual(await site.statuses(), ['none', 'none', 'none']);
});

test('those signed out automatically may still be inside for twelve hours, unless staff saw them go', async (t) => {
  const site = await emergencySite(t);
  const { api, server } = site;
  await site.signIn(ANA);
  const seen = await site.signIn('Seen Leaving');
  await site.signIn(BEN);
  server.travel('2027-01-12T02:00:00Z');
  await eventually(async () => (await site.onSite()).length === 0);
  await api.patch(`visits/${seen.id}`, { needsReview: false });
  await site.signIn(BEN);

  const { id } = await site.start();
  const { people } = await api.get(`emergencies/${id}`);
  assert.deepEqual(people.map((one) => [one.name, one.unseenOut]).sort(), [
    ['Ana Costa', true],
    ['Ben Okoro', undefined],
  ]);
  await site.sms(ANA.phone, /EMERGENCY/);
  await api.post(`emergencies/${id}/end`, { confirmMissing: true });
  server.travel('2027-01-12T12:01:00Z');
  assert.deepEqual(await site.roll(await site.start()), { 'Ben Okoro': 'missing' });
});
