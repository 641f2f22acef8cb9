import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../testing/server.ts';
import { addSite, listen, testSite } from '../../testing/site.ts';

const csv = (...lines) => Buffer.from(lines.join('\n'));
const staffFile = (count) =>
  csv('Name,E-mail', ...Array.from({ length: count }, (_, n) => `Staff ${n},s${n}@example.com`));
const counts = ({ added, changed, unchanged, problems }) => [
  added.count,
  changed.count,
  unchanged,
  problems.count,
];

test('a preview changes nothing, an import does what it showed, and a second adds nobody', async (t) => {
  const { api, host } = await testSite(t);
  const file = csv(
    'Name;E-Mail;Phone;Department',
    'Jörg Weiß; JOERG@example.com ;4.42079E+11;',
    'Hana Lee;hana@example.com;;Legal',
  );

  const preview = await api.post('users/import?dryRun=true', file);
  assert.deepEqual(counts(preview), [1, 1, 0, 1]);
  assert.deepEqual(preview.changed.items[0].changes, [{ field: 'department', from: null, to: 'Legal' }]);
  assert.match(preview.problems.items[0].message, /4\.42079E\+11.*lost digits/);
  assert.equal((await api.list('users')).length, 2);

  assert.deepEqual(await api.post('users/import', file), { ...preview, dryRun: false });
  const [joerg] = await api.list('users?q=jorg');
  assert.deepEqual(
    [joerg.name, joerg.email, joerg.phone, joerg.role],
    ['Jörg Weiß', 'joerg@example.com', null, 'employee'],
  );
  assert.deepEqual(await api.list('users?q=legal'), [{ ...host, department: 'Legal' }]);
  assert.deepEqual(counts(await api.post('users/import', file)), [0, 0, 2, 1]);
});

test('two rows with one e-mail address are named, and those not in the file remain', async (t) => {
  const { api } = await testSite(t);
  await api.post('users/import', staffFile(200));
  const report = await api.post(
    'users/import',
    csv('Name,E-mail', 'Ana,a@example.com', 'Bo,b@example.com', 'Abe,A@example.com'),
  );
  assert.deepEqual(counts(report), [1, 0, 0, 2]);
  assert.match(report.problems.items[0].message, /Rows 2 and 4 have the e-mail address a@example.com/);
  assert.equal((await api.list('users?limit=1000')).length, 203);
});

test('roles change only when asked, and never to or from owner', async (t) => {
  const { api } = await testSite(t);
  const file = csv(
    'Name,Email,Role',
    'Hana Lee,hana@example.com,Admin',
    'Olive Owner,olive@example.com,employee',
    'Zed,z@example.com,owner',
  );
  const roles = async () => (await api.list('users')).map(({ role }) => role);
  await api.post('users/import', file);
  assert.deepEqual(await roles(), ['employee', 'owner', 'employee']);
  assert.deepEqual(counts(await api.post('users/import?roles=true', file)), [0, 1, 2, 2]);
  assert.deepEqual(await roles(), ['admin', 'owner', 'employee']);
});

test('a large import shows its progress, and tells each kiosk once', async (t) => {
  const site = await testSite(t);
  const kiosk = await site.pairKiosk();
  const live = await listen(t, site.server, kiosk.token);
  const importing = site.api.post('users/import', staffFile(10_000));
  await eventually(async () => (await site.api.get('users/import')).total === 10_000);
  const { added } = await importing;
  assert.deepEqual([added.count, added.items.length], [10_000, 200]);

  await site.signIn('Ana Costa');
  await eventually(() => live.ofType('presence').length > 0);
  assert.deepEqual(live.ofType('changed'), [{ type: 'changed', resource: 'staff' }]);
  assert.equal((await kiosk.list('/device/staff')).length, 10_002);
});

test('only an owner imports staff, into their own account, from a file within the limits', async (t) => {
  const site = await testSite(t);
  const other = await addSite(site.server, { email: 'other@example.com' });
  await (await site.as('admin')).refused(403, 'POST', 'users/import', staffFile(1));
  await (await site.as('reception')).refused(403, 'POST', 'watch-entries/import', staffFile(1));
  await site.api.post('users/import', csv('Name,Email', 'Hana Renamed,hana@example.com'));
  assert.equal((await other.api.get(`users/${other.host.id}`)).name, 'Hana Lee');
  assert.equal((await site.api.refused(400, 'POST', 'users/import', csv('1,2'))).code, 'unreadable_file');
  await site.api.refused(400, 'POST', 'users/import?dryRun=maybe', staffFile(1));
  await site.api.refused(413, 'POST', 'users/import', Buffer.alloc(20 * 2 ** 20 + 1));
});

test('an imported watchlist holds visitors, and keeps both names of one address', async (t) => {
  const { api, signIn } = await testSite(t);
  await api.post('watch-entries', { name: 'Sam Reed', email: 'sam@example.com', note: 'Call security' });
  const file = csv(
    'Name,Email,Type',
    'Sam Alias,sam@example.com,',
    '"Reed, Sam",sam@example.com,Banned',
    'Helena Castellan,,VIP',
    'Al,,Maybe',
  );
  assert.deepEqual(counts(await api.post('watch-entries/import', file)), [2, 0, 1, 1]);
  assert.deepEqual(counts(await api.post('watch-entries/import', file)), [0, 0, 3, 1]);
  assert.equal((await signIn('Sam Alias')).status, 'held');
  assert.deepEqual(
    (await api.list('watch-entries')).map(({ name, kind, note }) => [name, kind, note]),
    [
      ['Helena Castellan', 'vip', null],
      ['Sam Alias', 'blocked', null],
      ['Sam Reed', 'blocked', 'Call security'],
    ],
  );
});

test('a file of people to invite gives their days, and names a date that can be read two ways', async (t) => {
  const employee = await (await testSite(t)).as('employee');
  const file = csv(
    'Guest,Email,Company,Date',
    'Ana,a@example.com,Kestrel,25/01/2027',
    'Bo,b@example.com,,01/02/2027',
    'Cy,,,',
  );
  const { people, problems } = await employee.post('pre-auths/import', file);
  assert.deepEqual(people, [{ name: 'Ana', email: 'a@example.com', company: 'Kestrel', day: '2027-01-25' }]);
  assert.match(problems.items[0].message, /can mean 2027-02-01 or 2027-01-02/);
  assert.match(problems.items[1].message, /no e-mail address/);
});
