import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createQueue } from '../queue/index.ts';
import { withItsEnd } from '../queue/roll-call.ts';
import { memoryQueueStorage } from '../testing/memory-queue-storage.ts';
import { HOUR } from '../time/index.ts';
import { ongoingIn, rowsIn } from './view.ts';

const NOW = Date.parse('2027-01-11T09:00:00Z');
const viewer = { kioskId: 'lobby', skew: 0, nameOf: () => null };
const person = (id, more = {}) => ({ id, kind: 'visitor', name: id, inAt: NOW - 30 * HOUR, ...more });
const START = { kind: 'emergencyStart', id: 'fire', message: 'Fire.', drill: false, evacuate: true };

function tablet(people, open = []) {
  const queue = createQueue(memoryQueueStorage(), () => {});
  const list = { building: { id: 'hq' }, asOf: NOW, people, open, silentKiosks: [] };
  const ongoing = () => ongoingIn(list, queue.entries(), viewer);
  return {
    queue,
    ongoing,
    add: (fact) => queue.add({ at: NOW, buildingId: 'hq', ...fact }, 'hq'),
    rows: () =>
      rowsIn(ongoing()).map(({ person, state }) => `${person.id} ${state}${person.unseenOut ? '?' : ''}`),
  };
}

test('a sign-out after an offline start removes nobody, even if the clock was put back between them', async () => {
  const { add, rows } = tablet([person('ana'), person('ben')]);
  await add({ kind: 'signOut', id: 'out1', visitId: 'ana', at: NOW + HOUR });
  await add(START);
  await add({ kind: 'signOut', id: 'out2', visitId: 'ben', at: NOW - HOUR });
  assert.deepEqual(rows(), ['ben missing']);
});

test('an old list applies the automatic sign-out up to the start, and never after it', async () => {
  const due = { ana: -13, ben: -9, cy: 1 };
  const { add, rows } = tablet(
    Object.entries(due).map(([id, hours]) => person(id, { dueOutAt: NOW + hours * HOUR })),
  );
  await add(START);
  assert.deepEqual(rows(), ['ben missing?', 'cy missing']);
});

test("an unsent start joins the server's emergency, with its marks", async () => {
  const log = [{ ...START, kind: 'start', id: 'drill', drill: true, serial: 1, at: NOW + 1, device: 'desk' }];
  const { add, rows, ongoing } = tablet(
    [],
    [{ id: 'drill', status: 'running', people: [person('ana')], log }],
  );
  await add(START);
  await add({
    kind: 'rollCallMark',
    id: 'm',
    emergencyId: 'fire',
    personId: 'ana',
    state: 'safe',
    replaces: [],
  });
  assert.deepEqual([ongoing().id, ongoing().drill, rows()], ['drill', false, ['ana safe']]);
});

test('a start is sent with the end that follows it, and with no other', async () => {
  const { add, queue, ongoing } = tablet([]);
  await add(START);
  await add({ kind: 'emergencyEnd', id: 'end', emergencyId: 'fire', offline: true, seen: 0, drill: false });
  assert.equal(ongoing(), null);
  await add({ ...START, id: 'again' });
  const sent = (await queue.read(queue.entries())).map(({ fact }) => withItsEnd(fact, queue.entries()));
  assert.deepEqual([sent[0].end.id, sent[2].end, ongoing().id], ['end', undefined, 'again']);
});
