import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readDay } from './days.ts';
import { planStaff, readPhone, readStaff, readTable, STAFF_COLUMNS } from './index.ts';

const buildings = [
  { id: 'london', name: 'Head office', country: 'GB' },
  { id: 'lake', name: 'Works, Milwaukee', country: 'US' },
];
const HEADINGS = ['Name', 'E-mail', 'Phone', 'Role', 'Building'];

function plan(rows, staff = [], roles = false) {
  const table = readTable([{ name: null, rows: [HEADINGS, ...rows] }], STAFF_COLUMNS);
  return planStaff(readStaff(table, { buildings, roles }), staff, roles);
}
const user = (id, name, more = {}) => ({
  id,
  name,
  email: null,
  phone: null,
  department: null,
  role: 'employee',
  buildingIds: [],
  ...more,
});

test('a number that a spreadsheet has rounded is reported, not guessed', () => {
  for (const text of ['4.42079E+11', '4,42079E+11', '442079000000'])
    assert.match(readPhone(text, 'GB').problem, /lost digits/);
  assert.equal(readPhone('7700900123.0', 'GB').value, '+447700900123');
});

test('a date is read only where it has one meaning', () => {
  for (const text of [
    '2027-02-13',
    '13/02/2027',
    '46431',
    '2/13/27 9:30 AM',
    '13.2.2027',
    'Sat, 13 Feb 2027',
    'February 13, 2027',
    'Saturday, 13th of February 2027',
  ])
    assert.equal(readDay(text).value, '2027-02-13', text);
  assert.equal(readDay('02/02/2027').value, '2027-02-02');
  for (const text of ['01/02/2027', '30/02/2027', '7', 'soon', 'mardi 6 avril 2027', 'mar. 6 abril 2027'])
    assert.ok(readDay(text).problem, text);
});

const staffIn = (...rows) =>
  readStaff(readTable([{ name: null, rows }], STAFF_COLUMNS), { buildings, roles: false }).rows;

test('a no in the Active column leaves the person out, however it is written', () => {
  for (const [status, taken] of Object.entries({
    0: 0,
    '0.0': 0,
    N: 0,
    FALSE: 0,
    FALSCH: 0,
    1: 1,
    Y: 1,
    'Non-exempt': 1,
    New: 1,
  }))
    assert.equal(staffIn(['Name', 'Active'], ['Ana Costa', status]).length, taken, status);
});

test("a database's NULL is an empty cell, and Null is a surname", () => {
  const [{ name, department }] = staffIn(
    ['First name', 'Last name', 'Department'],
    ['Chris', 'Null', 'NULL'],
  );
  assert.deepEqual([name, department], ['Chris Null', null]);
});

test('a row with no address finds its user by name, unless several have that name', () => {
  const staff = [user('1', 'José Ruiz'), user('2', 'Li Wei'), user('3', 'Li Wei')];
  const { adds, updates, problems } = plan([['Jose Ruiz', '', '07700 900123'], ['Li Wei']], staff);
  assert.deepEqual([adds, updates.map(({ after }) => after.id)], [[], ['1']]);
  assert.match(problems[0].message, /Several users/);
});

test("a phone number is read in its building's country, and an unknown building is named", () => {
  const { adds, problems } = plan([
    ['Ana', '', '(414) 555-0110', '', 'works, milwaukee'],
    ['Bo', '', '', '', 'Annex'],
  ]);
  assert.deepEqual([adds[0].phone, adds[0].buildingIds], ['+14145550110', ['lake']]);
  assert.match(problems[0].message, /No building is named “Annex”/);
});

test("reception's buildings change only when roles are asked for", () => {
  const staff = [user('1', 'Rae', { role: 'reception', buildingIds: ['lake'] })];
  const rows = [['Rae', '', '', '', 'Head office']];
  assert.equal(plan(rows, staff).unchanged, 1);
  assert.deepEqual(plan(rows, staff, true).updates[0].after.buildingIds, ['london']);
});

test('whatever the file, no role changes unasked, no address is doubled, and a second import adds nobody', () => {
  const name = fc.constantFrom('Ana', 'ana', 'Bo', 'Cy', '');
  const email = fc.constantFrom('', '', 'a@example.com', 'b@example.com', 'c@example.com');
  const role = fc.constantFrom('employee', 'admin', 'owner');
  const row = fc.tuple(name, email, fc.constantFrom('', '07700 900123', '4.4E+11'), role);
  const stored = fc.uniqueArray(fc.tuple(name.filter(Boolean), email, role), {
    maxLength: 4,
    selector: ([who, address]) => address || who,
  });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 6 }), stored, (rows, people) => {
      const staff = people.map(([who, address, role], at) =>
        user(`old${at}`, who, { email: address || null, role }),
      );
      const { adds, updates } = plan(rows, staff);
      assert.ok(updates.every(({ before, after }) => before.role === after.role));
      assert.ok(adds.every((added) => added.role === 'employee'));
      const after = [
        ...staff.map((old) => updates.find(({ before }) => before === old)?.after ?? old),
        ...adds.map((added, at) => ({ ...added, id: `new${at}` })),
      ];
      const addresses = after.flatMap((one) => one.email ?? []);
      assert.equal(new Set(addresses).size, addresses.length);
      assert.deepEqual(plan(rows, after).adds, []);
    }),
    { seed: 5, numRuns: 500 },
  );
});
