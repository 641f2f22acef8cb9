import assert from 'node:assert/strict';
import { get } from 'node:http';
import { finished } from 'node:stream/promises';
import { test } from 'node:test';
import { followProgress, MAX_PDF_ROWS, PARTS_HEADER } from '@visitor-sign/core/reports';
import { MINUTE } from '@visitor-sign/core/time';
import { parse } from 'csv-parse/sync';
import { addHistory, pdfText } from '../../../testing/history.ts';
import { eventually } from '../../../testing/server.ts';
import { testSite } from '../../../testing/site.ts';
import { MAX_FILES_AT_ONCE } from '../../reports/index.ts';

const records = (csv): any[] => parse(csv, { bom: true, columns: true });

test('a CSV opens right in Excel: marked, one record, text intact, formulas inert, local times', async (t) => {
  const site = await testSite(t, {
    now: '2027-01-12T02:30:00Z',
    building: { timezone: 'America/Los_Angeles' },
  });
  const [essay, tools] = await site.addFields(
    { label: 'Purpose', kind: 'essay' },
    { label: '@Tools', kind: 'multi', options: ['Ladder', 'Drill'] },
  );
  const person = { name: '=1+1', company: 'Ruiz, "Hijos" 株式会社', phone: '07700 900456' };
  await site.signIn(person, {
    answers: { [essay.id]: 'One line\nand another', [tools.id]: ['Ladder', 'Drill'] },
  });

  const { body, headers } = await site.api.send('GET', 'visits.csv?from=2027-01-11&to=2027-01-11');
  assert.deepEqual([...body.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.equal(headers.get('content-disposition'), 'attachment; filename="visits_2027-01-11.csv"');
  const [record, ...more] = records(body);
  assert.deepEqual(more, []);
  assert.partialDeepStrictEqual(record, {
    Name: "'=1+1",
    Company: person.company,
    Phone: "'+447700900456",
    'Signed in': '2027-01-11 18:30:00',
    'Signed out': '',
    Status: 'On site',
    Purpose: 'One line\nand another',
    "'@Tools": 'Ladder; Drill',
  });
});

test('a stay across a clock change is as long as it really was', async (t) => {
  const site = await testSite(t, { building: { timezone: 'Europe/Berlin' } });
  await addHistory(site, [
    { inAt: Date.parse('2027-10-31T01:30+02:00'), outAt: Date.parse('2027-10-31T03:30+01:00') },
  ]);
  assert.partialDeepStrictEqual(records(await site.api.get('visits.csv'))[0], {
    'Signed in': '2027-10-31 01:30:00',
    'Signed out': '2027-10-31 03:30:00',
    'Stay in minutes': '180',
  });
  assert.equal((await site.api.get('analytics?from=2027-10-31&to=2027-10-31')).averageStay, 180 * MINUTE);
});

test("a day's CSV and PDF hold all of its 275 visits, the open ones and the last second's too", async (t) => {
  const site = await testSite(t, { building: { timezone: 'America/Los_Angeles' } });
  const midnight = Date.parse('2027-01-08T00:00:00-08:00');
  const open = { outAt: null, status: 'signedIn', signedOutBy: null };
  await addHistory(site, [
    ...Array.from({ length: 274 }, (_, n) => ({
      name: `Guest${n}`,
      inAt: midnight + n * 5 * MINUTE,
      ...(n < 5 && open),
    })),
    { name: 'Guest274', inAt: Date.parse('2027-01-08T23:59:30-08:00') },
    { name: 'Guest900', inAt: midnight - 1 },
    { name: 'Guest901', inAt: Date.parse('2027-01-09T00:00:00-08:00') },
  ]);
  const day = 'from=2027-01-08&to=2027-01-08';
  const csv = await site.api.send('GET', `visits.csv?${day}`);
  assert.equal(records(csv.body).length, 275);
  const pdf = await site.api.send('GET', `visits.pdf?${day}`);
  const text = pdfText(pdf.body);
  assert.deepEqual(
    text.match(/Guest\d+/g),
    records(csv.body).map(({ Name }) => Name),
  );
  assert.match(text, /Harbour Works\s+Visit log\s+8 Jan 2027\s+Exported by Olive Owner.*\s+275 visits/);
  const pages = text.split('\f').slice(0, -1);
  for (const [index, page] of pages.entries()) {
    assert.match(page, /Name +Company +Type/);
    assert.ok(page.includes(`Page ${index + 1} of ${pages.length}`));
  }
  for (const [type, { body, headers }] of [
    ['text/csv', csv],
    ['application/pdf', pdf],
  ]) {
    const follow = followProgress(type, 2 * Number(headers.get(PARTS_HEADER)));
    assert.equal(follow(body), 0.5, 'the file has as many parts as announced');
  }
});

test('a PDF draws names in any script, and wraps a long one without loss', async (t) => {
  const site = await testSite(t);
  const long = 'Wolfeschlegelsteinhausenbergerdorff Featherstonehaugh-Cholmondeley';
  const names = ['Zoë Nguyễn-Šimić', 'ليلى حداد', '陈美玲', 'प्रिया शर्मा', '김민준', '<b>(x)\\', long];
  for (const name of names) await site.signIn(name);
  const pdf = await site.api.get('visits.pdf');
  const nameColumn = pdfText(pdf, '-x', '0', '-y', '0', '-W', '155', '-H', '600').replace(/[\s\p{Cf}]/gu, '');
  for (const name of names)
    assert.ok(nameColumn.includes(name.replaceAll(' ', '')), `${name} in ${nameColumn}`);
});

test('a PDF past its limit is refused, a left export frees its place, and one cut off fails', async (t) => {
  const site = await testSite(t);
  const company = 'Kestrel Avionics '.repeat(40);
  await addHistory(
    site,
    Array.from({ length: MAX_PDF_ROWS + 1 }, (_, n) => ({
      inAt: site.server.now - n * MINUTE,
      email: company,
    })),
  );
  const refusal = await site.api.refused(400, 'GET', 'visits.pdf');
  assert.equal(refusal.code, 'too_many_rows');
  assert.match(refusal.message, /at most 20,000 visits.*export a CSV/);

  const address = `${site.server.url}/accounts/${site.api.accountId}/visits.csv`;
  const options = { agent: false, headers: { authorization: `Bearer ${site.api.token}` } };
  const begin = () => new Promise<any>((resolve) => get(address, options, resolve));
  const unread = await Promise.all(Array.from({ length: MAX_FILES_AT_ONCE }, begin));
  assert.equal((await site.api.refused(429, 'GET', 'visits.csv?q=nobody')).code, 'exports_busy');
  for (const response of unread) response.destroy();
  await eventually(async () => (await site.api.send('GET', 'visits.csv?q=nobody')).status === 200);

  const cutOff = await begin();
  const reading = assert.rejects(finished(cutOff), /aborted/);
  await site.server.stop();
  cutOff.resume();
  await reading;
  await site.server.start();
});
