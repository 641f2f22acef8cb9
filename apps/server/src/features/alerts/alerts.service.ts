import { MINUTE } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { expressButtons } from '../configuration/index.ts';
import { addressesOf, chatAddressesOf, PRIORITY, rescheduleMessages } from '../notifications/index.ts';
import { findUsersEver, receptionOf, type UserRow } from '../users/index.ts';
import type { StoredVisit, VisitChange, VisitWrite } from '../visits/index.ts';
import { findWatchEntries } from '../watchlist/index.ts';
import { alertRules, isLetIn } from './alerts.model.ts';
import { cancelEscalation, escalateNow, planEscalation } from './escalation.service.ts';
import { queueAlert } from './flood.service.ts';
import { deputyOf, preferencesOf, preferredAddressesOf } from './preferences.service.ts';

/** How long a group's alert waits for its next member, should the tablet never say that the group is over. */
const GROUP_PATIENCE = 3 * MINUTE;

const groupTopic = (accountId: string, groupId: string) => `group:${accountId}:${groupId}`;

/** Whether a visitor caused the change, and not a member of staff or a script with a key. */
const byVisitor = ({ before, after }: VisitChange) => !before && after.channel !== 'desk';

const isActive = ({ archivedAt }: UserRow) => archivedAt === null;

async function activeUsers({ tx }: VisitWrite, { accountId }: StoredVisit, userIds: string[]) {
  return (await findUsersEver(tx.sql, accountId, userIds)).filter(isActive);
}

async function namedOrReception(write: VisitWrite, visit: StoredVisit, userIds: string[]) {
  const named = await activeUsers(write, visit, userIds);
  return addressesOf(named).length > 0 ? named : receptionOf(write.tx.sql, visit.accountId, visit.buildingId);
}

/** Whoever is expecting this arrival: an express button's contacts, or the host, with the deputy of one who is away. */
async function contactsOf(write: VisitWrite, { after: visit, host: read }: VisitChange): Promise<UserRow[]> {
  if (visit.kind === 'express')
    return namedOrReception(
      write,
      visit,
      write.config.find(expressButtons, visit.expressButtonId)?.notifyUserIds ?? [],
    );
  const [host] = read
    ? [read].filter(isActive)
    : await activeUsers(write, visit, visit.hostUserId ? [visit.hostUserId] : []);
  const deputy = host && preferencesOf(host).away ? await deputyOf(write.tx.sql, host) : undefined;
  return [host, deputy].filter((user) => user !== undefined);
}

const chatsOf = ({ config }: VisitWrite, visit: StoredVisit) =>
  visit.kind === 'employee' ? [] : chatAddressesOf(config, visit.buildingId);

async function alertWatchers(write: VisitWrite, change: VisitChange, kind: 'held' | 'vip'): Promise<void> {
  const { after: visit } = change;
  const entries = await findWatchEntries(write.tx.sql, visit.accountId, visit.watchEntryIds);
  const watchers = entries
    .filter((entry) => (entry.kind === 'vip') === (kind === 'vip'))
    .flatMap((entry) => entry.notifyUserIds);
  const addressees = preferredAddressesOf(await namedOrReception(write, visit, watchers));
  await queueAlert(write, visit, { kind, priority: PRIORITY.urgent }, addressees, byVisitor(change));
}

async function alertArrival(write: VisitWrite, change: VisitChange): Promise<void> {
  const { ctx, tx } = write;
  const { after: visit, arrival } = change;
  const topic = arrival?.group ? groupTopic(visit.accountId, arrival.group.id) : undefined;
  const dueAt = ctx.now() + (topic ? GROUP_PATIENCE : 0);
  if (topic && (await rescheduleMessages(ctx, tx, topic, dueAt)).includes(visit.hostUserId)) return;

  const contacts = await contactsOf(write, change);
  const people = preferredAddressesOf(contacts);
  const addressees = [...people, ...chatsOf(write, visit)];
  const alone = await queueAlert(
    write,
    visit,
    { kind: 'arrival', topic, dueAt },
    addressees,
    byVisitor(change),
  );
  const host = contacts.find(({ id }) => id === visit.hostUserId);
  if (people.length === 0) await escalateNow(write, visit, 'unreachable');
  else if (host && alone.some(({ userId }) => userId === host.id))
    await planEscalation(write, visit, host, dueAt);
}

async function alertDeparture(write: VisitWrite, change: VisitChange): Promise<void> {
  const { after: visit } = change;
  const contacts = (await contactsOf(write, change)).filter((user) => preferencesOf(user).departures);
  const chats = write.config.get(alertRules).departuresInChat ? chatsOf(write, visit) : [];
  const addressees = [...preferredAddressesOf(contacts), ...chats];
  await queueAlert(write, visit, { kind: 'departure' }, addressees, visit.signedOutBy !== 'staff');
}

/** Whether the host has yet to hear that this person is here. */
function isNews({ before, after, others }: VisitChange): boolean {
  if (!isLetIn(after)) return false;
  if (!before) return !others.some((other) => other.hostUserId === after.hostUserId);
  return (
    after.status === 'signedIn' &&
    after.aliasOf === null &&
    (before.held || before.hostUserId !== after.hostUserId)
  );
}

/** Sends the one alert for a group's members now. */
export async function endGroup(
  ctx: Context,
  tx: Transaction,
  accountId: string,
  groupId: string,
): Promise<void> {
  await rescheduleMessages(ctx, tx, groupTopic(accountId, groupId), ctx.now());
}

/** Decides who is told of a change to a visit. A held visitor's host hears nothing until they are admitted. */
export async function alertOfChange(write: VisitWrite, change: VisitChange): Promise<void> {
  const { before, after, arrival } = change;
  if (after.held && !before?.held) await alertWatchers(write, change, 'held');
  if (after.watchEntryIds.length > 0 && !before?.watchEntryIds.length && after.screening !== 'blocked')
    await alertWatchers(write, change, 'vip');
  if (before && before.hostUserId !== after.hostUserId) await cancelEscalation(write, after);
  if (isNews(change)) await alertArrival(write, change);
  if (arrival?.group?.last) await endGroup(write.ctx, write.tx, after.accountId, arrival.group.id);

  const left = before?.status === 'signedIn' && after.status === 'signedOut' && after.signedOutBy !== 'auto';
  if (left && after.aliasOf === null) await alertDeparture(write, change);
}
