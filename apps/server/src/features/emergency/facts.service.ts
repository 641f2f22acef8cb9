import { normalisePhone } from '@visitor-sign/core/contacts';
import {
  type EmergencyFact,
  type EmergencyFactOf,
  entryOf,
  isTimely,
  joins,
  type LogEntry,
  type Mark,
  personAdded,
} from '@visitor-sign/core/emergency';
import { SKEW_TOLERANCE } from '@visitor-sign/core/kiosks';
import { bit, newId } from '../../db/tables.ts';
import { conflict, notFound } from '../../http/errors.ts';
import { buildings } from '../configuration/index.ts';
import { findVisit, type VisitWrite } from '../visits/index.ts';
import { settle } from './course.service.ts';
import * as repository from './emergencies.repository.ts';
import { newRow } from './people.model.ts';
import { findPerson, insertPeople } from './people.repository.ts';
import { enrol, publishPerson, restate } from './people.service.ts';
import { publishChange } from './publish.service.ts';

type EmergencyRow = repository.EmergencyRow;

/** Who made a fact, on which device, and when by the server's clock. */
export interface Origin {
  device: string;
  userId: string | null;
  byName: string;
  at: number;
}

const stampOf = ({ device, byName, at }: Origin) => ({ serial: 0, device, byName, at });

async function log(write: VisitWrite, { id, accountId, buildingId }: EmergencyRow, entry: LogEntry) {
  const numbered = await repository.appendEntry(write.tx.sql, id, entry);
  publishChange(write, accountId, { buildingId, emergencyId: id, log: [numbered] });
}

/** It begins as over, so that whatever it turns out to be is a change. */
function open({ tx, config }: VisitWrite, fact: EmergencyFactOf<'emergencyStart'>, origin: Origin) {
  return repository.insertEmergency(tx.sql, {
    id: fact.id,
    accountId: config.account.id,
    buildingId: fact.buildingId,
    status: 'ended',
    message: fact.message,
    drill: bit(fact.drill),
    evacuate: bit(fact.evacuate),
    startedBy: origin.userId,
    startedByName: origin.byName,
    startedAt: origin.at,
    alarmedAt: null,
    endedAt: null,
    endedByName: null,
    serial: 0,
  });
}

async function start(write: VisitWrite, fact: EmergencyFactOf<'emergencyStart'>, origin: Origin) {
  const { ctx, tx } = write;
  const now = ctx.now();
  const { end, drill, buildingId } = fact;
  const endedAt = end ? Math.min(now, origin.at + Math.max(0, end.at - fact.at)) : null;
  const fresh = { drill, at: origin.at, endedAt };
  const timely = isTimely(fresh, now);
  const known = await repository.listSince(tx.sql, { buildingId, since: origin.at });
  const running = known.find(({ status }) => status === 'running');
  const asked = known.find(({ id, status }) => id === fact.confirms && status === 'unconfirmed');

  // After an all-clear people have gone back in, so its marks cannot be carried over.
  const revived = !running && asked?.alarmedAt === null ? asked : undefined;
  const joined = [...(running ? [running] : []), ...known.filter((one) => one !== asked)].find((one) =>
    joins(fresh, { ...one, drill: one.drill === 1 }, now),
  );
  const emergency = revived ?? joined ?? (await open(write, fact, origin));
  await log(write, emergency, entryOf(fact, stampOf(origin)));
  if (end && endedAt !== null && !(await repository.findByEntry(tx.sql, end.id)))
    await log(write, emergency, entryOf(end, stampOf({ ...origin, at: endedAt })));

  if (asked && !revived) {
    const closing = {
      kind: 'end',
      id: newId(),
      seq: 0,
      offline: false,
      seen: asked.serial,
      drill: false,
    } as const;
    await log(write, asked, { ...closing, ...stampOf(origin) });
    await settle(write, asked);
  }
  return settle(write, emergency, timely && !running && emergency.alarmedAt === null);
}

/** A device may list someone whom the server thought gone, and a mark on them must not be lost. */
export async function recordMark(write: VisitWrite, emergency: EmergencyRow, mark: Mark): Promise<void> {
  const { sql } = write.tx;
  await log(write, emergency, mark);
  const row = await findPerson(sql, emergency.id, mark.personId);
  if (row) return void (await restate(write, emergency, row));
  const visit = await findVisit(sql, emergency.accountId, mark.personId);
  if (visit?.buildingId === emergency.buildingId) await enrol(write, emergency, visit);
}

async function addPerson(
  write: VisitWrite,
  emergency: EmergencyRow,
  fact: EmergencyFactOf<'rollCallAdd'>,
  at: number,
) {
  const { tx, config } = write;
  if (await findPerson(tx.sql, emergency.id, fact.id)) throw conflict('id_taken', 'This id is in use');
  const country = config.find(buildings, emergency.buildingId)?.country ?? null;
  const phone = fact.phone && normalisePhone(fact.phone, country);
  const contact = { subjectId: fact.id, employeeUserId: null, email: null, phone, language: 'en' } as const;
  const row = newRow(emergency.id, personAdded(fact, at), contact);
  await insertPeople(tx.sql, [row]);
  await restate(write, emergency, row);
  await publishPerson(write, emergency, row.id);
}

/** Applies a fact once, however often it comes. The caller has checked that its maker may act in its building. */
export async function applyFact(
  write: VisitWrite,
  fact: EmergencyFact,
  origin: Origin,
): Promise<EmergencyRow> {
  const { sql } = write.tx;
  const applied = await repository.findByEntry(sql, fact.id);
  if (applied && applied.buildingId !== fact.buildingId) throw conflict('id_taken', 'This id is in use');
  if (applied) return applied;
  if (fact.kind === 'emergencyStart') return start(write, fact, origin);

  const emergency = await repository.findByEntry(sql, fact.emergencyId);
  if (emergency?.buildingId !== fact.buildingId) throw notFound('emergency in this building');
  const entry = entryOf(fact, stampOf({ ...origin, at: Math.max(origin.at, emergency.startedAt) }));
  // A device can be cut off without knowing it yet.
  if (entry.kind === 'end' && write.ctx.now() - origin.at > SKEW_TOLERANCE) entry.offline = true;
  if (fact.kind === 'rollCallAdd') await addPerson(write, emergency, fact, entry.at);
  if (entry.kind === 'mark') await recordMark(write, emergency, entry);
  else await log(write, emergency, entry);
  // A mark can show that an emergency which one device ended offline was still in use on another.
  return entry.kind === 'end' || emergency.status === 'ended' ? settle(write, emergency) : emergency;
}
