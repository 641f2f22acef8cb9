import { isAccountedFor } from '@visitor-sign/core/emergency';
import {
  type Addressee,
  addressesOf,
  chatAddressesOf,
  PRIORITY,
  queueMessages,
  withdrawMessages,
} from '../notifications/index.ts';
import { listUsersWithRole } from '../users/index.ts';
import type { VisitWrite } from '../visits/index.ts';
import type { EmergencyRow } from './emergencies.repository.ts';
import { listPushUsers, type PersonRow, updatePeople } from './people.repository.ts';

export const alarmTopic = ({ id }: { id: string }) => `emergency:${id}`;
export const allClearTopic = ({ buildingId }: { buildingId: string }) => `all-clear:${buildingId}`;

export interface ContactPayload {
  emergencyId: string;
  /** A drill has become real, which those who are already safe must hear too. */
  evenIfSafe?: true;
}

/** Where a person signed in twice, the second sign-in is messaged only at addresses that the first lacks. */
async function addresseesOf({ tx, config }: VisitWrite, rows: PersonRow[]): Promise<Addressee[]> {
  const anyEmployee = rows.some(({ userId }) => userId);
  const pushUsers = anyEmployee ? await listPushUsers(tx.sql, config.account.id) : new Set();
  const addressees = new Map<string, Addressee>();
  for (const { id, aliasOf, userId, email, phone } of rows) {
    const personKey = aliasOf ?? id;
    const pushSince = pushUsers.has(userId) ? 1 : null;
    for (const address of addressesOf([{ id: userId ?? id, email, phone, pushSince }]))
      addressees.set(`${personKey} ${address.channel} ${address.recipient}`, {
        ...address,
        userId,
        personKey,
      });
  }
  return [...addressees.values()];
}

type Round = { repeat?: true; evenIfSafe?: true };

/** Queues the alarm for these people, and notes on their rows, as given and as stored, that it has. */
export async function contact(
  write: VisitWrite,
  emergency: EmergencyRow,
  rows: PersonRow[],
  round: Round = {},
) {
  const { ctx, tx } = write;
  const { id: emergencyId, accountId, buildingId } = emergency;
  const addressees = await addresseesOf(write, rows);
  const outgoing = {
    accountId,
    buildingId,
    kind: 'emergency',
    payload: { emergencyId, evenIfSafe: round.evenIfSafe } satisfies ContactPayload,
    topic: alarmTopic(emergency),
    priority: round.repeat ? PRIORITY.emergencyRepeat : PRIORITY.emergency,
    persistent: true,
    onePending: round.repeat,
  };
  await queueMessages(ctx, tx, outgoing, addressees);

  const reachable = new Set(addressees.map(({ personKey }) => personKey));
  const reachOf = ({ id, reach }: PersonRow) =>
    round.repeat && reach ? reach : reachable.has(id) ? 'waiting' : 'noContact';
  for (const [reach, group] of Map.groupBy(rows, reachOf)) {
    const changes = { reach, contactedAt: ctx.now() };
    const ids = group.map((row) => Object.assign(row, changes).id);
    await updatePeople(tx.sql, emergencyId, ids, changes);
  }
}

/** Tells those who run emergencies, wherever they are, and the building's chat channels. */
export async function tellStaff(write: VisitWrite, emergency: EmergencyRow): Promise<void> {
  const { ctx, tx, config } = write;
  const { id: emergencyId, accountId, buildingId, status } = emergency;
  const staff = await listUsersWithRole(tx.sql, accountId, ['reception', 'admin', 'owner'], buildingId);
  const asks = status === 'unconfirmed';
  const addressees = asks
    ? addressesOf(staff)
    : [
        ...addressesOf(staff).filter(({ channel }) => channel === 'push'),
        ...chatAddressesOf(config, buildingId),
      ];
  const outgoing = { accountId, buildingId, kind: 'emergencyStaff', priority: PRIORITY.emergency };
  await queueMessages(ctx, tx, { ...outgoing, payload: { emergencyId, status } }, addressees);
}

/** `again` is for a drill that has become real. */
export async function raiseAlarm(
  write: VisitWrite,
  emergency: EmergencyRow,
  rows: PersonRow[],
  again: boolean,
) {
  const { ctx, tx } = write;
  await withdrawMessages(ctx, tx, again ? alarmTopic(emergency) : allClearTopic(emergency));
  const due = again ? rows : rows.filter(({ state }) => !isAccountedFor(state));
  await contact(write, emergency, due, again ? { evenIfSafe: true } : {});
  await tellStaff(write, emergency);
}

export async function giveAllClear(write: VisitWrite, emergency: EmergencyRow, rows: PersonRow[]) {
  const { ctx, tx } = write;
  const { id: emergencyId, accountId, buildingId } = emergency;
  await withdrawMessages(ctx, tx, alarmTopic(emergency));
  const outgoing = {
    accountId,
    buildingId,
    kind: 'allClear',
    payload: { emergencyId } satisfies ContactPayload,
    topic: allClearTopic(emergency),
    priority: PRIORITY.urgent,
  };
  await queueMessages(ctx, tx, outgoing, await addresseesOf(write, rows));
  await tellStaff(write, emergency);
}
