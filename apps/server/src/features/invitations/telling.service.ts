import { hasRole } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Sql } from '../../db/tables.ts';
import { addressesOf, PRIORITY, queueMessages } from '../notifications/index.ts';
import { findUsersEver, receptionOf } from '../users/index.ts';
import { matchEach, matchWatchlist } from '../watchlist/index.ts';
import type { StoredInvitation } from './invitations.model.ts';

/** With the invitation's id as the key, an erasure finds its messages. */
export const INVITATION_TOPIC = 'invitation';

export interface Letter {
  invitationId: string;
  sequence: number;
  news: 'invited' | 'changed' | 'cancelled';
}

/** Has the desk's and the hosts' lists, and the tablets' caches, loaded again. */
export function publishChange(ctx: Context, tx: Transaction, ...invitations: StoredInvitation[]): void {
  const accountId = invitations[0]?.accountId;
  if (!accountId) return;
  tx.afterCommit(() => {
    ctx.bus.changed(accountId, 'pre-auths');
    ctx.bus.refreshKiosks(accountId, 'invitations');
    for (const userId of new Set(invitations.map(({ hostUserId }) => hostUserId)))
      ctx.bus.publish(
        accountId,
        { to: 'user', userId, only: 'employee' },
        { type: 'changed', resource: 'pre-auths' },
      );
  });
}

/** The invitations are all of one building. */
export async function tellVisitors(
  ctx: Context,
  tx: Transaction,
  news: Letter['news'],
  invitations: StoredInvitation[],
) {
  const [first] = invitations;
  if (!first) return;
  const { accountId, buildingId } = first;
  await queueMessages(
    ctx,
    tx,
    // A long list must not hold up the alert for someone who is at the door.
    { accountId, buildingId, kind: 'invitation', topic: INVITATION_TOPIC, priority: PRIORITY.low },
    invitations.map(({ id, sequence, personEmail }) => ({
      channel: 'email',
      recipient: personEmail,
      userId: null,
      personKey: id,
      payload: { invitationId: id, sequence, news } satisfies Letter,
    })),
  );
}

const visitorOf = ({ personName, personEmail }: StoredInvitation) => ({
  name: personName ?? '',
  email: personEmail,
});

export const watchMatchesOf = (sql: Sql, invitation: StoredInvitation) =>
  matchWatchlist(sql, invitation.accountId, visitorOf(invitation));

export const watchMatchesOfEach = (sql: Sql, accountId: string, invitations: StoredInvitation[]) =>
  matchEach(sql, accountId, invitations.map(visitorOf));

/** Alerts reception to a watchlist match that `before` did not have, and gives the invitation flagged if so. */
export async function screened(
  ctx: Context,
  tx: Transaction,
  invitation: StoredInvitation,
  before?: StoredInvitation,
): Promise<StoredInvitation> {
  const { id: invitationId, accountId, buildingId, hostUserId } = invitation;
  const heardOf = before?.buildingId === buildingId ? await watchMatchesOf(tx.sql, before) : [];
  const entries = (await watchMatchesOf(tx.sql, invitation)).filter(
    ({ id }) => !heardOf.some((old) => old.id === id),
  );
  if (entries.length === 0) return invitation;

  const named = await findUsersEver(
    tx.sql,
    accountId,
    entries.flatMap(({ notifyUserIds }) => notifyUserIds),
  );
  const users = new Map(
    [...named, ...(await receptionOf(tx.sql, accountId, buildingId))].map((user) => [user.id, user]),
  );
  const told = [...users.values()].filter(
    (user) => user.archivedAt === null && (user.id !== hostUserId || hasRole(user, 'reception')),
  );
  const alert = {
    accountId,
    buildingId,
    kind: 'invitationWatch',
    topic: INVITATION_TOPIC,
    priority: PRIORITY.urgent,
  };
  await queueMessages(
    ctx,
    tx,
    { ...alert, payload: { invitationId } },
    addressesOf(told).map((one) => ({ ...one, personKey: invitationId })),
  );
  return { ...invitation, flagged: 1 };
}

/** The same for a list of new invitations. */
export async function allScreened(
  ctx: Context,
  tx: Transaction,
  accountId: string,
  invitations: StoredInvitation[],
) {
  const matches = await watchMatchesOfEach(tx.sql, accountId, invitations);
  const all: StoredInvitation[] = [];
  for (const [place, one] of invitations.entries())
    all.push(matches[place]?.length ? await screened(ctx, tx, one) : one);
  return all;
}
