import { MINUTE } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { expressButtons } from '../configuration/index.ts';
import { addressesOf, PRIORITY, queueMessages, rescheduleMessages } from '../notifications/index.ts';
import { findUsersEver, receptionOf } from '../users/index.ts';
import type { StoredVisit, VisitChange, VisitWrite } from '../visits/index.ts';
import { findWatchEntries } from '../watchlist/index.ts';

/** How long a group's alert waits for its next member, should the tablet never say that the group is over. */
const GROUP_PATIENCE = 3 * MINUTE;

const groupTopic = (accountId: string, groupId: string) => `group:${accountId}:${groupId}`;

export const isLetIn = (visit: StoredVisit): boolean =>
  !visit.held && visit.status !== 'held' && visit.status !== 'denied';

async function addressesOfUsers({ tx }: VisitWrite, { accountId }: StoredVisit, userIds: string[]) {
  const users = await findUsersEver(tx.sql, accountId, userIds);
  return addressesOf(users.filter(({ archivedAt }) => archivedAt === null));
}

async function namedOrReception(write: VisitWrite, visit: StoredVisit, userIds: string[]) {
  const named = await addressesOfUsers(write, visit, userIds);
  return named.length > 0
    ? named
    : addressesOf(await receptionOf(write.tx.sql, visit.accountId, visit.buildingId));
}

/** Whoever is expecting this arrival: the host, or an express button's contacts. */
function contactsOf(write: VisitWrite, visit: StoredVisit) {
  if (visit.kind === 'express')
    return namedOrReception(
      write,
      visit,
      write.config.find(expressButtons, visit.expressButtonId)?.notifyUserIds ?? [],
    );
  return addressesOfUsers(write, visit, visit.hostUserId ? [visit.hostUserId] : []);
}

async function alertWatchers(write: VisitWrite, visit: StoredVisit, kind: 'held' | 'vip'): Promise<void> {
  const { accountId } = visit;
  const entries = await findWatchEntries(write.tx.sql, accountId, visit.watchEntryIds);
  const watchers = entries
    .filter((entry) => (entry.kind === 'vip') === (kind === 'vip'))
    .flatMap((entry) => entry.notifyUserIds);
  const outgoing = { accountId, kind, visitId: visit.id, priority: PRIORITY.urgent };
  await queueMessages(write.ctx, write.tx, outgoing, await namedOrReception(write, visit, watchers));
}

async function alertArrival(write: VisitWrite, { after: visit, arrival }: VisitChange): Promise<void> {
  const { ctx, tx } = write;
  const outgoing = { accountId: visit.accountId, kind: 'arrival', visitId: visit.id };
  if (!arrival?.group) return queueMessages(ctx, tx, outgoing, await contactsOf(write, visit));

  const topic = groupTopic(visit.accountId, arrival.group.id);
  const dueAt = ctx.now() + GROUP_PATIENCE;
  if ((await rescheduleMessages(ctx, tx, topic, dueAt)).includes(visit.hostUserId)) return;
  await queueMessages(ctx, tx, { ...outgoing, topic, dueAt }, await contactsOf(write, visit));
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
  const { accountId } = after;
  if (after.held && !before?.held) await alertWatchers(write, after, 'held');
  if (after.watchEntryIds.length > 0 && !before?.watchEntryIds.length && after.screening !== 'blocked')
    await alertWatchers(write, after, 'vip');
  if (isNews(change)) await alertArrival(write, change);
  if (arrival?.group?.last) await endGroup(write.ctx, write.tx, accountId, arrival.group.id);

  const left = before?.status === 'signedIn' && after.status === 'signedOut' && after.signedOutBy !== 'auto';
  if (left && after.aliasOf === null)
    await queueMessages(
      write.ctx,
      write.tx,
      { accountId, kind: 'departure', visitId: after.id },
      await contactsOf(write, after),
    );
}
