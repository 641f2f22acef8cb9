import assert from 'node:assert/strict';
import { isAccountedFor, rowsIn } from '@visitor-sign/core/emergency';
import type { Deed, Site } from './site.ts';

const isMark = ({ fact }: Deed) => fact.kind === 'rollCallMark';

/** Judges one list by what wardens really did and saw, and not by what their marks claim to replace. */
function checkStates({ deeds }: Site, where: string, { people, log }, states: Map<string, string>) {
  const logged = deeds.filter((deed) => isMark(deed) && log.some(({ id }) => id === deed.fact.id));
  for (const [id, state] of states) {
    const ids = [id, ...people.filter(({ aliasOf }) => aliasOf === id).map((alias) => alias.id)];
    const marks = logged.filter(({ fact }) => ids.includes(fact.personId));
    if (isAccountedFor(state as any))
      assert.ok(
        marks.some(({ fact }) => fact.state === state),
        `${where}: ${id} is ${state} without a mark`,
      );
    const unanswered = marks.find(
      ({ fact }) =>
        fact.state === 'needsHelp' &&
        !deeds.some((later) => isMark(later) && later.seen!.includes(fact.id) && mayBeSame(later, ids)),
    );
    if (unanswered) assert.equal(state, 'needsHelp', `${where}: ${id} needs help, and shows as ${state}`);
  }
}

const mayBeSame = ({ fact }: Deed, ids: string[]) => ids.includes(fact.personId);

const statesIn = (ongoing) => new Map(rowsIn(ongoing).map(({ person, state }) => [person.id, state]));

/** Holds at every moment, however little a device has heard. */
export function checkScreens(site: Site) {
  for (const { name, run } of site.devices) {
    const ongoing = run?.ongoing();
    if (ongoing) checkStates(site, name, ongoing, statesIn(ongoing));
  }
}

export async function checkRollCalls(site: Site, visits) {
  const { world, backend, buildingId, deeds } = site;
  const all = [];
  for (const { id } of (await backend.must(world, 'GET emergencies', { query: { buildingId } })).items) {
    const emergency = await backend.must(world, 'GET emergencies/:id', { id });
    const rows = emergency.people.filter(
      ({ aliasOf }) => !emergency.people.some((one) => one.id === aliasOf),
    );
    const states = new Map<string, string>(rows.map((one) => [one.id, one.state]));
    checkStates(site, 'The server', emergency, states);
    all.push({ ...emergency, states });
  }

  const entries = all.flatMap(({ log }) => log.map(({ id }) => id));
  for (const { fact, saved } of deeds.filter(({ who }) => !who)) {
    const count = entries.filter((id) => id === fact.id).length;
    assert.ok(count === 1 || (count === 0 && !saved), `${fact.kind} ${fact.id} is logged ${count} times`);
  }

  const [running, second] = all.filter(({ status }) => status === 'running');
  assert.ok(!second, 'Two emergencies run in one building');
  for (const { id, outAt, aliasOf } of running ? visits : [])
    if (outAt === null && aliasOf === null)
      assert.ok(running.states.has(id), `${id} is inside, and not listed`);
  for (const { name, run } of site.devices) {
    const ongoing = run!.ongoing();
    const shown = ongoing && ongoing.status !== 'unconfirmed' ? ongoing : undefined;
    assert.equal(shown?.id, running?.id, `${name} and the server differ on which emergency is running`);
    if (shown)
      assert.deepEqual(statesIn(shown), running.states, `${name} and the server differ on the roll call`);
  }
}
