import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { MINUTE, toIso } from '@visitor-sign/core/time';
import sharp from 'sharp';
import { readBrotherJob, scan } from '../../testing/labels.ts';
import { printingSite, startPrinterFor } from '../../testing/printing-site.ts';
import { eventually } from '../../testing/server.ts';
import { listen } from '../../testing/site.ts';
import { SAMPLE_PORTRAIT } from './sample-portrait.ts';

describe('printing through the server', { concurrency: 3 }, () => {
  test('a sign-in prints one badge, whose code signs that visit out, however often it is sent', async (t) => {
    const site = await printingSite(t);
    const kiosk = await site.pairKiosk();
    const photo = (await sharp(Buffer.from(SAMPLE_PORTRAIT)).jpeg().toBuffer()).toString('base64');
    const fact = kiosk.fact('signIn', { arrival: site.arrival('ليلى حداد', { photo }) });
    await kiosk.sync([fact]);
    await kiosk.sync([fact]);
    await site.api.patch(`visits/${fact.id}`, { person: { name: 'Layla Haddad' } });

    assert.deepEqual(await site.settled(fact.id), ['badge sent']);
    assert.equal(site.printer.connections, 1);
    assert.equal(scan(readBrotherJob(site.printer.jobs[0].bytes)), `vs:visit:${fact.id}`);

    await rm(join(site.server.dataFolder, 'files/visits'), { recursive: true });
    assert.equal((await site.api.post(`visits/${fact.id}/print`)).status, 'sent');
    assert.equal(scan(readBrotherJob(site.printer.jobs[1].bytes)), `vs:visit:${fact.id}`);
  });

  test('the picture for a print dialog has the very dots of the job', async (t) => {
    const site = await printingSite(t, { badgeLayout: 'upright' });
    const { id } = await site.signIn('Ana Costa');
    await site.settled(id);
    const { uri } = await site.api.get(`visits/${id}/label`);
    const greys = await sharp(Buffer.from(uri.split(',')[1], 'base64'))
      .greyscale()
      .raw()
      .toBuffer();
    assert.ok(greys.equals(readBrotherJob(site.printer.jobs[0].bytes).dots.map((dot) => (dot ? 0 : 255))));
  });

  test('a late sync prints nothing, and the desk is offered the badge', async (t) => {
    const site = await printingSite(t, { gateSlip: 'signOut' });
    const kiosk = await site.pairKiosk();
    const [ana, ben] = ['Ana', 'Ben'].map((name) => kiosk.fact('signIn', { arrival: site.arrival(name) }));
    const leaves = kiosk.fact('signOut', { visitId: ben.id }, site.server.now + 1000);
    site.server.travel(10 * MINUTE);
    await kiosk.sync([ana, ben, leaves]);
    const earlier = await site.signIn('Cy', { inAt: toIso(site.server.now - 5 * MINUTE) });

    assert.deepEqual(await site.settled(ana.id), ['badge failed late']);
    assert.deepEqual(await site.settled(ben.id), ['badge failed late']);
    assert.deepEqual(await site.settled(earlier.id), []);
    assert.equal(site.printer.connections, 0);
    assert.deepEqual(
      (await site.api.list('print-jobs')).map(({ visitId }) => visitId),
      [ana.id],
    );
  });

  test('a held visitor’s badge waits until they are admitted', async (t) => {
    const site = await printingSite(t);
    await site.api.post('watch-entries', { name: 'Victor Stone', kind: 'blocked' });
    const { id, status } = await site.signIn('Victor Stone');
    assert.equal(status, 'held');
    assert.deepEqual(await site.settled(id), []);
    assert.equal((await site.api.refused(409, 'POST', `visits/${id}/print`)).code, 'wrong_status');

    site.server.travel(20 * MINUTE);
    await site.api.patch(`visits/${id}`, { status: 'signedIn' });
    assert.deepEqual(await site.settled(id), ['badge sent']);
    assert.equal(site.printer.jobs.length, 1);
  });

  test('slips go to the second printer, and an exit slip to the gate that the visitor leaves by', async (t) => {
    const site = await printingSite(t, { gateSlip: 'both' });
    const [slips, atGate] = [await startPrinterFor(t), await startPrinterFor(t)];
    await site.api.patch(`entry-points/${site.entryPoint.id}`, { slipPrinterHost: slips.host });
    const gate = await site.api.post('entry-points', {
      buildingId: site.building.id,
      name: 'Gate',
      printerHost: atGate.host,
    });
    const kiosk = await site.pairKiosk(gate.id);

    const { id } = await site.signIn('Ana Costa');
    site.server.travel(MINUTE);
    await kiosk.sync([kiosk.fact('signOut', { visitId: id })]);
    assert.deepEqual(await site.settled(id), ['badge sent', 'signInSlip sent', 'signOutSlip sent']);
    assert.deepEqual(
      [site.printer, slips, atGate].map(({ jobs }) => jobs.length),
      [1, 1, 1],
    );
    assert.ok(slips.jobs[0].bytes.includes(Buffer.of(0x1d, 0x76, 0x30)));
  });

  test('a printer that reads nothing fails the badge after the visit is saved, and a reprint works', async (t) => {
    const site = await printingSite(t);
    const live = await listen(t, site.server, (await site.pairKiosk()).token);
    site.printer.hung = true;
    const { id } = await site.signIn('Ana Costa');
    assert.equal((await site.api.list(`print-jobs?visitId=${id}`))[0].status, 'sending');
    assert.equal((await site.api.refused(409, 'POST', `visits/${id}/print`)).code, 'already_printing');

    assert.deepEqual(await site.settled(id), ['badge failed stalled']);
    await eventually(() =>
      live.ofType('print').some(({ job }) => job.visitId === id && job.status === 'failed'),
    );
    assert.equal((await site.api.list('print-jobs')).length, 1);
    site.printer.hung = false;
    await site.api.post(`visits/${id}/print`);
    assert.deepEqual(await site.api.list('print-jobs'), []);
    assert.equal(site.printer.jobs.length, 1);
  });

  test('jobs for one printer go one at a time, in order', async (t) => {
    const site = await printingSite(t);
    const ids = [];
    for (const name of ['Ana', 'Ben', 'Cy', 'Di']) ids.push((await site.signIn(name)).id);
    await site.settled(ids.at(-1));
    assert.equal(site.printer.mostAtOnce, 1);
    assert.deepEqual(
      site.printer.jobs.map(({ bytes }) => scan(readBrotherJob(bytes))),
      ids.map((id) => `vs:visit:${id}`),
    );
  });

  test('a job that a restart cut short is shown, and not sent again', async (t) => {
    const site = await printingSite(t);
    site.printer.hung = true;
    const { id } = await site.signIn('Ana Costa');
    await eventually(() => site.printer.connections === 1);
    await site.server.stop();
    site.server.now += 5 * MINUTE;
    await site.server.start();
    assert.deepEqual(await site.settled(id), ['badge failed interrupted']);
    assert.equal(site.printer.connections, 1);
  });

  test('only reception of that building prints, and only an admin tries addresses', async (t) => {
    const site = await printingSite(t, { badge: false });
    const { id } = await site.signIn('Ana Costa', { hostUserId: site.host.id });
    const annex = await site.api.post('buildings', { name: 'Annex', timezone: 'UTC' });
    const door = `entry-points/${site.entryPoint.id}`;
    for (const caller of [
      await site.as('employee'),
      await site.as('reception', { buildingIds: [annex.id] }),
    ]) {
      for (const path of [`visits/${id}/print`, `${door}/printer-ping`])
        await caller.refused(403, 'POST', path);
      for (const path of [`visits/${id}/label`, `print-jobs?visitId=${id}`])
        await caller.refused(403, 'GET', path);
    }
    const reception = await site.as('reception');
    await reception.refused(403, 'POST', `${door}/printer-test`, {});
    assert.equal((await reception.post(`${door}/printer-ping`)).status, 'sent');
    assert.equal(site.printer.jobs.length, 0);
  });
});

describe('printing with a tablet', { concurrency: 3 }, () => {
  test('a label that a tablet prints itself is not printed again, and its outcome reaches the desk', async (t) => {
    const site = await printingSite(t);
    const kiosk = await site.pairKiosk();
    const visitId = crypto.randomUUID();
    const tell = (status, fault = null) =>
      kiosk.fact('print', { report: { visitId, label: 'badge', status, fault } });
    const facts = [
      tell('sending'),
      kiosk.fact('signIn', { id: visitId, arrival: site.arrival('Ana') }),
      tell('failed', 'paperOut'),
    ];
    await kiosk.sync(facts);
    assert.deepEqual(await site.settled(visitId), ['badge failed paperOut']);
    assert.equal(site.printer.connections, 0);

    await site.api.post(`visits/${visitId}/print`);
    await kiosk.sync(facts);
    assert.deepEqual(await site.settled(visitId), ['badge sent']);
  });

  test('a job that the server cannot deliver goes to one tablet of that entry point', async (t) => {
    const site = await printingSite(t);
    await site.printer.switchOff();
    const side = await site.api.post('entry-points', { buildingId: site.building.id, name: 'Side' });
    const [kiosk, twin, elsewhere] = [
      await site.pairKiosk(),
      await site.pairKiosk(),
      await site.pairKiosk(side.id),
    ];
    const live = await listen(t, site.server, kiosk.token);
    const { id } = await site.signIn('Ana Costa');

    const { job } = await eventually(() => live.ofType('print')[0]);
    const path = `/device/print-jobs/${job.id}`;
    const { bytes, printer } = await kiosk.post(`${path}/take`);
    await elsewhere.refused(404, 'POST', `${path}/take`);
    await twin.refused(409, 'POST', `${path}/take`);
    await twin.refused(409, 'POST', `${path}/outcome`, { status: 'sent' });
    assert.equal(printer.host, site.printer.host);
    assert.equal(scan(readBrotherJob(Buffer.from(bytes, 'base64'))), `vs:visit:${id}`);
    await kiosk.post(`${path}/outcome`, { status: 'sent' });
    assert.deepEqual(await site.settled(id), ['badge sent']);

    const unheard = await site.api.refused(409, 'POST', `visits/${id}/print`);
    assert.deepEqual([unheard.code, await site.settled(id)], ['not_printed', ['badge failed unreachable']]);
  });
});
