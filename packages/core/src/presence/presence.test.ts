import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  entering,
  indexLeavers,
  openVisitOf,
  overlay,
  peopleInside,
  statusOf,
  withChanges,
  withSnapshot,
} from './index.ts';

const NINE = Date.parse('2027-01-11T09:00:00Z');
const site = {
  hashKey: 'key',
  building: { country: 'GB', offsets: [{ from: 0, minutes: 0 }] },
  forms: [{ type: { id: 'guest', autoSignOut: 'midnight' } }],
  expressButtons: [
    { id: 'parcel', visitorTypeId: 'guest', countsAsOnSite: false },
    { id: 'crew', visitorTypeId: 'guest', countsAsOnSite: true },
  ],
};
const enter = (id, arrival, at = NINE) => entering(site, { id, at, arrival }, 'Inés Muñoz');
const visitor = (id, name, more = {}, at = NINE) =>
  enter(id, { visitorTypeId: 'guest', person: { name, ...more } }, at);
const inside = (known, unsent = [], now = NINE) =>
  peopleInside(overlay(known, unsent), now).map((one) => one.visitId);
const search = (...names) =>
  indexLeavers(names.map((name, index) => visitor(`v${index}`, name, {}, NINE + index * 60_000)));
const labels = ({ leavers }) => leavers.map(({ label }) => label);

test('unsent sign-ins and sign-outs count at once', () => {
  const unsent = [
    { enters: visitor('b', 'Ben') },
    { enters: visitor('c', 'Cy') },
    { leaves: 'a' },
    { leaves: 'b' },
  ];
  assert.deepEqual(inside([visitor('a', 'Ana')], unsent), ['c']);
});

test('the server’s word on a visit outranks the unsent sign-in that made it', () => {
  const held = { ...visitor('a', 'Ana'), status: 'held' };
  assert.equal(statusOf(overlay([{ ...held, status: 'denied' }], [{ enters: held }]), 'a'), 'denied');
});

test('signing out an alias closes the visit that it belongs to', () => {
  const known = [visitor('a', 'Ana'), { ...visitor('twin', 'Ana'), aliasOf: 'a' }];
  assert.deepEqual([inside(known), inside(known, [{ leaves: 'twin' }])], [['a'], []]);
});

test('with no server, visitors leave the list at midnight and a night shift stays', () => {
  const known = [visitor('a', 'Ana'), enter('e', { employeeUserId: 'u' })];
  assert.deepEqual(inside(known, [], Date.parse('2027-01-12T00:00:00Z')), ['e']);
});

test('a delivery and a denial put nobody on site', () => {
  assert.equal(enter('a', { expressButtonId: 'parcel' }), null);
  assert.equal(enter('a', { visitorTypeId: 'guest', outcome: 'denied' }), null);
  assert.equal(enter('a', { expressButtonId: 'crew', name: 'Jo' }).name, 'Jo');
});

test('someone is already inside only with the same contact and the same name', () => {
  const people = [
    visitor('a', 'Ana Costa', { email: 'Office@example.com', phone: '020 7946 0123' }),
    visitor('l', 'Li'),
    { ...visitor('g', 'Gus', { email: 'gus@example.com' }), status: 'signedOut' },
    { ...visitor('d', 'Dee', { email: 'dee@example.com' }), dueOutAt: new Date(0).toISOString() },
  ];
  const find = (person) => openVisitOf(site, overlay(people, []), 1, person)?.visitId;
  assert.equal(find({ name: 'costa, ana', email: 'office@example.com' }), 'a');
  assert.equal(find({ name: 'Ana Costa', phone: '+442079460123' }), 'a');
  assert.equal(find({ name: 'Rui Costa', email: 'office@example.com' }), undefined);
  assert.equal(find({ name: 'Li' }), undefined);
  assert.equal(find({ name: 'Gus', email: 'gus@example.com' }), undefined);
  assert.equal(find({ name: 'Dee', email: 'dee@example.com' }), undefined);
});

test('a snapshot does not undo what was heard while it was on its way', () => {
  const [ana, ben, cy] = [visitor('a', 'Ana'), visitor('b', 'Ben'), visitor('c', 'Cy')];
  assert.deepEqual(inside(withSnapshot([ana, cy], [ana], [ben, { ...ana, status: 'signedOut' }])), ['b']);
});

test('those who have gone leave no name, and only the last hundred leave anything', () => {
  let known = [visitor('stays', 'Ana')];
  for (let n = 0; n < 500; n++)
    known = withChanges(known, [
      { ...visitor(`v${n}`, 'Mia', { email: 'mia@example.com' }), status: 'signedOut' },
    ]);
  assert.deepEqual([known.length, inside(known)], [101, ['stays']]);
  assert.ok(!JSON.stringify(known).includes('Mia'));
});

test('sign-out needs three letters, and shows a first name and an initial', () => {
  const find = search('Ana Costa', 'Łukasz Sørensen');
  assert.deepEqual(find('an'), { leavers: [], needsMore: true });
  assert.deepEqual(
    ['ana', 'COS', 'sorensen luk', 'osta'].map((query) => labels(find(query))),
    [['Ana C.'], ['Ana C.'], ['Łukasz S.'], []],
  );
});

test('a whole name is found however short it is', () => {
  const names = ['Sukarti', 'Li', 'O', '王', '🙂'];
  const find = search(...names, 'Lisa Oh');
  assert.deepEqual(
    names.flatMap((name) => labels(find(name))),
    names,
  );
});

test('two who look alike, or too many, are asked for more', () => {
  const find = search('Ana Costa', 'Ana Cruz', 'Mark One', 'Mary Two', 'Marc Three', 'Mara Four');
  assert.deepEqual([find('ana'), find('mar')], Array(2).fill({ leavers: [], needsMore: true }));
  assert.deepEqual(find('ana cr').leavers, [{ visitId: 'v1', label: 'Ana C.', inAt: null }]);
});

test('two of the very same name type it whole, and tell themselves apart by when they came', () => {
  const find = search('Jo Park', 'jo park', 'Jo Parker');
  assert.deepEqual(labels(find('jo par')), []);
  assert.deepEqual(
    find('Jo Park').leavers.map(({ visitId, inAt }) => [visitId, inAt]),
    [
      ['v0', '2027-01-11T09:00:00.000Z'],
      ['v1', '2027-01-11T09:01:00.000Z'],
    ],
  );
});

test('whoever else is inside, everyone finds themselves by their whole name', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'n', 'É', '王', '’'), minLength: 1, maxLength: 3 });
  const name = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(' '));
  const property = fc.property(fc.array(name, { maxLength: 30, size: 'max' }), (names) => {
    const find = search(...names);
    return names.every((own, index) => find(own).leavers.some(({ visitId }) => visitId === `v${index}`));
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
});
