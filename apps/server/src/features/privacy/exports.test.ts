import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { extract } from 'tar-stream';
import { muchSeen, ZOFIA } from '../../testing/much-seen.ts';
import { addSite, testSite } from '../../testing/site.ts';
import { CATALOGUE } from './catalogue.ts';

async function untar(bytes) {
  const files = new Map<string, Buffer>();
  const archive = extract();
  archive.end(gunzipSync(bytes));
  for await (const entry of archive) {
    const chunks = [];
    for await (const chunk of entry) chunks.push(chunk);
    files.set(entry.header.name, Buffer.concat(chunks));
  }
  return files;
}

const rowsOf = (files, table) =>
  String(files.get(`${table}/0001.ndjson`))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('a person’s export holds all that is held on them, and nothing of anyone else', async (t) => {
  const { api, personId, first } = await muchSeen(t);
  const files = unzipSync(await api.get(`people/${personId}/export`));
  const text = Buffer.from(files['person.json']).toString();
  const { person, visits, invitations, rollCalls, messages, labels } = JSON.parse(text);
  assert.deepEqual([person.name, visits.length, invitations.length, labels.length], [ZOFIA.name, 2, 2, 1]);
  assert.deepEqual(visits[0].answers, [{ question: 'Car', answer: ['XK55ZZW'] }]);
  assert.deepEqual(visits[0].agreements, [{ title: 'NDA', version: 1, body: 'Tell nobody.' }]);
  assert.deepEqual(Buffer.from(files[visits[0].photo]), await api.get(first.photoUrl));
  assert.deepEqual(Buffer.from(files[visits[0].signature]), await api.get(first.signatureUrl));
  assert.match(rollCalls[0].marks[0].text, /stairwell/);
  assert.ok(messages.some(({ kind, to }) => kind === 'followUp' && to === ZOFIA.email));
  assert.doesNotMatch(text, /Pinto|Crowd|hana@example/);
});

test('the account’s export is the owner’s alone, and holds no secret and no other account', async (t) => {
  const site = await muchSeen(t);
  const { api, server } = site;
  await api.post('webhooks', { name: 'Payroll hook', url: 'https://hooks.example.com/in', enabled: false });
  await (await addSite(server, { email: 'other@example.com' })).signIn('Next Door');
  await (await site.as('admin')).refused(403, 'GET', 'export');

  const files = await untar(await api.get('export'));
  const visits = rowsOf(files, 'visits');
  assert.equal(visits.length, (await api.list('visits')).length);
  const first = visits.find(({ id }) => id === site.first.id);
  assert.equal(first.inAt, site.first.inAt);
  assert.deepEqual(files.get(`files/${first.photoFile}`), await api.get(site.first.photoUrl));
  assert.equal(rowsOf(files, 'agreement_versions').length, 1);
  assert.equal(rowsOf(files, 'emergency_people').length, 3);

  const all = Buffer.concat([...files.values()]).toString();
  const { hashKey } = await site.kiosk.get('/device/config');
  for (const absent of ['Next Door', 'other@example.com', 'Payroll hook', '$argon2', hashKey])
    assert.ok(!all.includes(absent), absent);
});

test('a table longer than one read is exported whole', async (t) => {
  const { api, signIn } = await testSite(t);
  await Promise.all(Array.from({ length: 401 }, (_, number) => signIn(`Guest ${number}`)));
  const files = await untar(await api.get('export'));
  for (const table of ['visits', 'people'])
    assert.equal(new Set(rowsOf(files, table).map(({ id }) => id)).size, 401);
});

test('no exported column is named like a secret', async (t) => {
  const { server } = await testSite(t);
  for (const { name, columns } of await server.ctx.db.read.introspection.getTables()) {
    const exported = CATALOGUE[name]?.exported;
    const leaving = exported ? (exported.only ?? columns.map((column) => column.name)) : [];
    assert.deepEqual(
      leaving.filter((column) => /secret|hash|password|token/i.test(column)),
      [],
      name,
    );
  }
});
