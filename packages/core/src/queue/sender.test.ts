import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_FACTS_PER_SYNC, MAX_SYNC_BYTES } from '../kiosks/index.ts';
import { manualClock } from '../testing/manual-clock.ts';
import { memoryQueueStorage } from '../testing/memory-queue-storage.ts';
import { createQueue, HEARTBEAT, startSender } from './index.ts';

const HOUR = 3_600_000;
const signIn = (id, arrival = {}) => ({ kind: 'signIn', id, at: 1, arrival });
const applied = ({ id }) => ({ id, status: 'applied', presence: [] });
const answer = (request, judge = applied) => ({
  status: 200,
  body: { serverTime: request.sentAt, results: request.facts.map(judge) },
});
const refusal = (status, code) => ({ status, body: { code, message: 'No' } });

function tablet(reply = answer, { storage = memoryQueueStorage(), clock = manualClock(), ...ports } = {}) {
  const [requests, links] = [[], []];
  const queue = createQueue(storage, () => {});
  const sender = startSender(queue, {
    buildingId: 'hq',
    clock,
    random: () => 0.5,
    report: () => ({ appVersion: '1' }),
    keep: async () => {},
    onLink: (link) => links.push(link),
    async send(request) {
      requests.push(request);
      return reply(request);
    },
    ...ports,
  });
  const add = async (fact, buildingId = 'hq') => {
    await queue.add(fact, buildingId);
    sender.wake();
  };
  return {
    queue,
    sender,
    clock,
    storage,
    requests,
    links,
    add,
    left: () => queue.entries().map((e) => e.id),
  };
}

test('an idle tablet reports itself once a minute', async () => {
  const { clock, requests } = tablet();
  await clock.pass(3 * HEARTBEAT);
  assert.equal(requests.length, 4);
  assert.deepEqual(requests[3].device, { appVersion: '1', queueLength: 0, parked: 0 });
});

test('a write that the disk refuses is rejected and never sent', async () => {
  const storage = { ...memoryQueueStorage(), append: () => Promise.reject(new Error('full')) };
  const { add, left } = tablet(answer, { storage });
  await assert.rejects(add(signIn('a')), /full/);
  assert.deepEqual(left(), []);
});

test('a backlog goes in order, within the limits of count and size, and no photo stays in memory', async () => {
  const { add, clock, requests, queue } = tablet();
  const ids = Array.from({ length: 450 }, (_, index) => `v${index}`);
  for (const [index, id] of ids.entries()) {
    await add(signIn(id, index < 9 ? { photo: 'A'.repeat(1_900_000) } : { name: '王'.repeat(200) }));
  }
  assert.ok(JSON.stringify(queue.entries()).length < 100_000);
  await clock.pass(0);
  assert.deepEqual(
    requests.flatMap(({ facts }) => facts.map(({ id }) => id)),
    ids,
  );
  for (const request of requests) {
    assert.ok(request.facts.length <= MAX_FACTS_PER_SYNC);
    assert.ok(Buffer.byteLength(JSON.stringify(request)) <= MAX_SYNC_BYTES);
  }
});

for (const [what, fault] of Object.entries({
  'no answer': () => Promise.reject(new Error('down')),
  'a 503': () => refusal(503, 'busy'),
  'a guest network’s portal': () => ({ status: 200, body: '<html>' }),
  'a proxy that wants a password': () => ({ status: 401, body: null }),
  'a proxy that refuses everything': () => ({ status: 404, body: null }),
  'an answer that leaves the write out': (request) => answer({ ...request, facts: [] }),
})) {
  test(`${what} is retried for hours, with growing waits, and parks nothing`, async () => {
    let broken = true;
    const { add, clock, requests, left, links } = tablet((request) => (broken ? fault : answer)(request));
    await add(signIn('a'));
    await clock.pass(2 * HOUR);
    const times = requests.filter(({ facts }) => facts.length > 0).map(({ sentAt }) => sentAt);
    const waits = times.slice(1).map((time, index) => time - times[index]);
    assert.deepEqual(waits.slice(0, 7), [750, 1500, 3000, 6000, 12_000, 22_500, 22_500]);
    assert.equal(links.at(-1).state, 'offline');
    broken = false;
    await clock.pass(30_000);
    assert.deepEqual(left(), []);
  });
}

test('Retry-After is waited out, even when another visitor signs in', async () => {
  const { add, clock, requests } = tablet(() => ({ ...refusal(429, 'rate_limited'), retryAfterMs: 20_000 }));
  await clock.pass(0);
  await add(signIn('a'));
  await clock.pass(20_000);
  assert.equal(requests.length, 1);
  await clock.pass(1000);
  assert.equal(requests.length, 2);
});

test('a refused credential stops the sender and keeps the writes', async () => {
  const { add, clock, requests, left, links } = tablet(() => refusal(401, 'kiosk_revoked'));
  await add(signIn('a'));
  await clock.pass(HOUR);
  await add(signIn('b'));
  await clock.pass(HOUR);
  assert.deepEqual([requests.length, left(), links], [1, ['a', 'b'], [{ state: 'unauthorised' }]]);
});

for (const [what, refuse] of Object.entries({
  'by name': (request) =>
    answer(request, (fact) =>
      fact.id === 'bad' ? { id: 'bad', status: 'refused', code: 'too_large', message: 'No' } : applied(fact),
    ),
  'with its whole request': (request) =>
    request.facts.some(({ id }) => id === 'bad') ? refusal(413, 'too_large') : answer(request),
})) {
  test(`a write refused ${what} is parked, holds up no other, and can be retried after a restart`, async () => {
    const first = tablet(refuse);
    for (const id of ['a', 'b', 'bad', 'c', 'd']) await first.add(signIn(id));
    await first.clock.pass(HEARTBEAT);
    first.sender.stop();
    assert.deepEqual(first.requests.at(-1).device, { appVersion: '1', queueLength: 0, parked: 1 });

    const { queue, sender, clock, left } = tablet(answer, { storage: first.storage });
    await clock.pass(HOUR);
    assert.deepEqual(
      queue.entries().map((entry) => [entry.id, entry.refusal.code]),
      [['bad', 'too_large']],
    );
    await queue.unparkAll();
    sender.wake();
    await clock.pass(0);
    assert.deepEqual(left(), []);
  });
}

test('writes made for another building are kept and not sent', async () => {
  const { add, clock, left } = tablet();
  await add(signIn('old'), 'depot');
  await add(signIn('new'));
  await clock.pass(HOUR);
  assert.deepEqual(left(), ['old']);
});

test('a write stays queued until the tablet has stored who it put on site', async () => {
  const presence = {
    visitId: 'a',
    aliasOf: null,
    kind: 'visitor',
    status: 'signedIn',
    name: 'Ana',
    employeeUserId: null,
    contactHashes: [],
    inAt: '2027-01-11T09:00:00Z',
    dueOutAt: null,
  };
  const { add, clock, left } = tablet(
    (request) => answer(request, (fact) => ({ ...applied(fact), presence: [presence] })),
    { keep: () => Promise.reject(new Error('full')) },
  );
  await add(signIn('a'));
  await clock.pass(HEARTBEAT);
  assert.deepEqual(left(), ['a']);
});

test('whatever is lost, repeated or crashes, two tabs deliver every write, first in the order made', async () => {
  const step = fc.oneof(
    { arbitrary: fc.record({ add: fc.nat(1) }), weight: 3 },
    fc.record({ crash: fc.nat(1) }),
    { arbitrary: fc.record({ pass: fc.nat(5000) }), weight: 2 },
  );
  const fate = fc.constantFrom('ok', 'lostRequest', 'lostAnswer', 'repeated', 'slow', 'busy', 'diskFault');
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: 'max' }),
    fc.array(fate, { maxLength: 40, size: 'max' }),
    async (steps, givenFates) => {
      const fates = [...givenFates];
      const [disk, clock, seqs, made] = [memoryQueueStorage(), manualClock(), new Map(), []];
      let diskFault = false;
      const receive = (request) => {
        for (const { id, seq } of request.facts) seqs.set(id, [...(seqs.get(id) ?? []), seq]);
        return answer(request);
      };
      async function network(request) {
        const next = fates.shift() ?? 'ok';
        diskFault = next === 'diskFault';
        if (next === 'lostRequest') throw new Error(next);
        if (next === 'busy') return refusal(500, 'internal');
        if (next === 'repeated') clock.after(4000, () => receive(request));
        const reply = receive(request);
        if (next === 'lostAnswer') throw new Error(next);
        if (next === 'slow') await new Promise((resolve) => clock.after(3000, resolve));
        return reply;
      }
      function openTab() {
        let alive = true;
        const remove = (gone) =>
          alive && !diskFault ? disk.remove(gone) : Promise.reject(new Error('disk'));
        const tab = tablet(network, { storage: { ...disk, remove }, clock });
        const crash = () => {
          alive = false;
          tab.sender.stop();
        };
        return { ...tab, crash };
      }

      const tabs = [openTab(), openTab()];
      for (const { add, crash, pass } of steps) {
        if (add !== undefined) {
          made.push(`v${made.length}`);
          await tabs[add].add(signIn(made.at(-1)));
        } else if (crash !== undefined) {
          tabs[crash].crash();
          tabs[crash] = openTab();
        } else await clock.pass(pass);
      }
      await clock.pass(HOUR / 2);

      assert.deepEqual([...seqs.keys()], made);
      assert.deepEqual(
        [...seqs.values()].map((given) => [...new Set(given)]),
        made.map((_, index) => [index + 1]),
      );
      assert.deepEqual([await disk.entriesAfter(0), tabs[0].left(), tabs[1].left()], [[], [], []]);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 200 });
});

test('a write that the server failed on is sent again by itself, with those refused for want of it', async () => {
  let broken = true;
  const judge = ({ id }) =>
    broken && id !== 'c'
      ? { id, status: 'refused', code: id === 'a' ? 'server_fault' : 'not_found', message: 'No' }
      : applied({ id });
  const { add, clock, left, requests } = tablet((request) => answer(request, judge));
  for (const id of ['a', 'b', 'c']) await add(signIn(id));
  await clock.pass(3 * HEARTBEAT);
  assert.deepEqual([left(), requests.length], [['a', 'b'], 4]);
  broken = false;
  await clock.pass(HEARTBEAT);
  assert.deepEqual(left(), []);
});

async function backlog(count, reply, ports) {
  const device = tablet(reply, ports);
  for (let index = 0; index < count; index++) await device.add(signIn(`v${index}`));
  await device.clock.pass(0);
  return device;
}

test('a backlog is sent once, and leaves the queue in lots that double', async () => {
  const lots = [];
  const { requests, left } = await backlog(2000, answer, { keep: async (_, lot) => lots.push(lot.length) });
  assert.deepEqual(lots, [200, 200, 400, 800, 400]);
  assert.deepEqual(
    requests.map(({ device }) => [device.queueLength, device.parked]),
    Array.from({ length: 10 }, (_, index) => [1800 - 200 * index, 0]),
  );
  assert.deepEqual(left(), []);
});

test('when the link fails in a backlog, all that the server has taken leaves the queue', async () => {
  let answers = 3;
  const { left } = await backlog(1000, (request) => (answers-- > 0 ? answer(request) : { status: 503 }));
  assert.deepEqual([left().length, left()[0]], [400, 'v600']);
});
