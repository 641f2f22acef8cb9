import assert from 'node:assert/strict';
import { peopleInside } from '@visitor-sign/core/presence';
import { MINUTE } from '@visitor-sign/core/time';
import { hasContact } from './moves.ts';
import { LONGEST_DELAY } from './network.ts';
import type { Deed, Site } from './site.ts';

/** A skew of up to a minute is left alone, and a late request looks like one. */
const TIME_ERROR = MINUTE + LONGEST_DELAY;

/** With more jumps, or a restart as well, a device no longer has the evidence from which to tell the time. */
const isWellTimed = ({ device }: Deed) => device.jumps === 0 || (device.jumps === 1 && device.restarts === 0);

function checkSignIn(site: Site, deed: Deed, visit, alerts) {
  const { id } = deed.fact;
  if (deed.saved) assert.ok(visit, `Visit ${id} is lost`);
  if (!visit) return;
  assert.equal(visit.entryPointId, deed.entryPointId, `Visit ${id} is at the wrong door`);
  assert.ok(alerts.length <= 1, `Visit ${id} is announced twice`);
  assert.ok(visit.inAt <= site.world.now, `Visit ${id} is in the future`);
  const error = Math.abs(visit.inAt - deed.at);
  if (isWellTimed(deed)) assert.ok(error <= TIME_ERROR, `Visit ${id} is ${error} ms from its door time`);
}

/** Where the order of a person's deeds can be known, the last one says whether they are inside. */
function checkPerson(name: string, deeds: Deed[], visits) {
  const open = visits.filter(({ outAt, aliasOf }) => outAt === null && aliasOf === null);
  assert.ok(open.length <= 1, `${name} is on site twice`);
  const last = deeds.at(-1)!;
  const isClearlyEarlier = (deed) => deed.device === last.device || last.at - deed.at > 2 * TIME_ERROR;
  if (!deeds.every((deed) => deed.saved && isWellTimed(deed) && isClearlyEarlier(deed))) return;
  if (last.fact.kind === 'signOut') return assert.equal(open.length, 0, `${name} signed out, and is on site`);
  const { signedOutBy } = visits.find(({ id }) => id === last.fact.id);
  assert.ok(signedOutBy === null || signedOutBy === 'auto', `${name} is inside, and was signed out`);
}

export async function checkDoors(site: Site) {
  const { world, backend, buildingId, deeds, host } = site;
  const { read } = backend.ctx.db;
  const visits = await read.selectFrom('visits').selectAll().where('buildingId', '=', buildingId).execute();
  const alerts = await read
    .selectFrom('notifications')
    .select('visitId')
    .where('userId', '=', host.id)
    .where('kind', '=', 'arrival')
    .execute();

  const signIns = deeds.filter(({ fact }) => fact.kind === 'signIn');
  for (const deed of signIns) {
    const { id } = deed.fact;
    checkSignIn(
      site,
      deed,
      visits.find((one) => one.id === id),
      alerts.filter((one) => one.visitId === id),
    );
  }
  for (const { id } of visits)
    assert.ok(
      signIns.some(({ fact }) => fact.id === id),
      `Visit ${id} is doubled`,
    );

  const atDoors = deeds.filter(({ who }) => who);
  const personOf = ({ who, fact }: Deed) => (hasContact(who) ? who! : (fact.visitId ?? fact.id));
  for (const [person, theirs] of Map.groupBy(atDoors, personOf))
    checkPerson(
      person,
      theirs,
      visits.filter(({ id, name }) => person === name || person === id),
    );

  // An emergency keeps people on the server's list beyond the time at which they are due out.
  const due = ({ closesAt }) => closesAt !== null && closesAt <= world.now;
  const inside = visits
    .filter((one) => one.outAt === null && one.aliasOf === null && !due(one))
    .map(({ id }) => id);
  for (const { name, run } of site.tablets) {
    const shown = peopleInside(run!.visits(), world.now).map(({ visitId }) => visitId);
    assert.deepEqual(shown.sort(), inside.sort(), `${name} and the server differ on who is inside`);
  }
  for (const { name, run } of site.devices) {
    const listed = run!.wouldList().filter(({ outAt, aliasOf }) => outAt === undefined && !aliasOf);
    assert.deepEqual(
      listed.map(({ id }) => id).sort(),
      inside,
      `${name} would start a roll call with the wrong people`,
    );
  }
  return visits;
}
