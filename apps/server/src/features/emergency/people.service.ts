import {
  isAccountedFor,
  isListed,
  mergeMarks,
  type Safety,
  type Standing,
} from '@visitor-sign/core/emergency';
import { MAY_STILL_BE_INSIDE } from '@visitor-sign/core/visits';
import type { Sql } from '../../db/tables.ts';
import { withdrawMessages } from '../notifications/index.ts';
import { refreshPasses } from '../phone/index.ts';
import type { StoredVisit, VisitChange, VisitWrite } from '../visits/index.ts';
import { alarmTopic, contact } from './contacts.service.ts';
import { type EmergencyRow, listMarks, listSince } from './emergencies.repository.ts';
import { detailsOf, newRow, personOf, pickListed, toListed, wasInside } from './people.model.ts';
import * as people from './people.repository.ts';
import { publishChange } from './publish.service.ts';
import { listStays } from './stays.repository.ts';

export const safetyStatusOf = (state: Safety) => (isAccountedFor(state) ? 'safe' : 'missing');

/** Whoever is on the roll call, and rows to be stored for whoever belongs on it and is not yet. */
export async function findEveryone({ tx, config }: VisitWrite, emergency: EmergencyRow) {
  const { id, accountId, buildingId, startedAt, endedAt } = emergency;
  const earlier = await people.listPeople(tx.sql, id);
  const known = new Set(earlier.map((row) => row.id));
  const stays = await listStays(tx.sql, accountId, buildingId, startedAt - MAY_STILL_BE_INSIDE);
  const added = pickListed(config, stays, startedAt, endedAt)
    .filter(({ stay }) => !known.has(stay.id))
    .map(({ stay, person }) => newRow(id, person, stay));
  return { earlier, added };
}

/** Where a person stands, and their rows: the one that is shown first, then those of their aliases. */
export async function standingOf(sql: Sql, named: people.PersonRow) {
  const { emergencyId, aliasOf } = named;
  const main = (aliasOf && (await people.findPerson(sql, emergencyId, aliasOf))) || named;
  const rows = [main, ...(await people.listAliasRows(sql, emergencyId, main.id))];
  const ids = rows.map(({ id }) => id);
  const standing: Standing = mergeMarks(await listMarks(sql, emergencyId, ids));
  return { ...standing, main, rows, ids };
}

/** Brings a person's rows, visits and messages in line with their marks. */
export async function restate(write: VisitWrite, emergency: EmergencyRow, named: people.PersonRow) {
  const { ctx, tx } = write;
  const { state, main, rows, ids } = await standingOf(tx.sql, named);
  await people.updatePeople(tx.sql, emergency.id, ids, { state });
  if (emergency.status !== 'running') return state;

  await people.setSafetyStatus(tx.sql, emergency.accountId, ids, safetyStatusOf(state));
  if (isAccountedFor(state)) await withdrawMessages(ctx, tx, alarmTopic(emergency), ids);
  else if (main.contactedAt === null) await contact(write, emergency, rows);
  // The mark that is now undone may have withdrawn their message, so they do not wait for the next round.
  else if (state === 'missing' && isAccountedFor(main.state))
    await people.updatePeople(tx.sql, emergency.id, ids, { contactedAt: 0 });
  // There are no rounds for those who need help.
  else if (isAccountedFor(main.state) && main.reach !== 'sent') await contact(write, emergency, rows);
  tx.afterCommit(() => {
    for (const id of ids) refreshPasses(ctx, emergency.accountId, id);
  });
  return state;
}

export async function publishPerson(write: VisitWrite, emergency: EmergencyRow, id: string): Promise<void> {
  const row = await people.findPerson(write.tx.sql, emergency.id, id);
  const { accountId, buildingId } = emergency;
  if (row)
    publishChange(write, accountId, { buildingId, emergencyId: emergency.id, people: [personOf(row)] });
}

/** Puts a visit on the roll call, or brings its row up to date. */
export async function enrol(
  write: VisitWrite,
  emergency: EmergencyRow,
  visit: StoredVisit,
  row?: people.PersonRow,
) {
  const { sql } = write.tx;
  const person = toListed(write.config, visit);
  const details = detailsOf(person, visit);
  // A corrected address has had no message yet.
  const readdressed = row && (row.phone !== details.phone || row.email !== details.email);
  const changes = { ...details, ...(readdressed && { contactedAt: null }) };
  const current = { ...(row ?? newRow(emergency.id, person, visit)), ...changes };
  if (row) await people.updatePeople(sql, emergency.id, [row.id], changes);
  else await people.insertPeople(sql, [current]);
  if (row && !row.aliasOf && current.aliasOf)
    await withdrawMessages(write.ctx, write.tx, alarmTopic(emergency), [row.id]);

  const state = await restate(write, emergency, current);
  await publishPerson(write, emergency, visit.id);
  return state;
}

/** Keeps devices' lists fresh, and has late arrivals and late syncs join every roll call that they belong on. */
export async function followVisit(write: VisitWrite, { after }: VisitChange): Promise<void> {
  if (!wasInside(after)) return;
  const { accountId, buildingId } = after;
  const person = toListed(write.config, after);
  const emergencies = await listSince(write.tx.sql, { buildingId, since: after.inAt });
  if (!emergencies.some(({ status }) => status === 'running'))
    publishChange(write, accountId, { buildingId, people: [person] });

  for (const emergency of emergencies) {
    const row = await people.findPerson(write.tx.sql, emergency.id, after.id);
    // What happens after the end is no part of the record.
    const due = row
      ? emergency.status !== 'ended' || row.aliasOf !== after.aliasOf
      : isListed(person, emergency.startedAt, emergency.endedAt);
    if (!due) continue;
    const state = await enrol(write, emergency, after, row);
    if (emergency.status === 'running') after.safetyStatus = safetyStatusOf(state);
  }
}
