import { MINUTE } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { configurationOf } from '../configuration/index.ts';
import {
  listOfVisit,
  type NotificationRow,
  queueMessages,
  withdrawMessages,
} from '../notifications/index.ts';
import { findUser, receptionOf, type UserRow } from '../users/index.ts';
import { findVisit, type StoredVisit, type VisitWrite } from '../visits/index.ts';
import { alertRules } from './alerts.model.ts';
import { queueAlert } from './flood.service.ts';
import { deputyOf, preferencesOf, preferredAddressesOf } from './preferences.service.ts';

/** Someone whose sign-in is heard of this late is no longer standing in the lobby. */
const STILL_WAITING = 30 * MINUTE;

const topicOf = (visit: StoredVisit) => `unanswered:${visit.id}`;

const mayBeWaiting = ({ ctx }: VisitWrite, visit: StoredVisit) =>
  visit.status === 'signedIn' && ctx.now() - visit.inAt < STILL_WAITING;

async function receptionWithout({ tx }: VisitWrite, visit: StoredVisit, told: (UserRow | undefined)[]) {
  const reception = await receptionOf(tx.sql, visit.accountId, visit.buildingId);
  return reception.filter(({ id }) => !told.some((user) => user?.id === id));
}

/** Plans who is told if nobody answers: the deputy, and after them reception, if the account wants that. */
export async function planEscalation(
  write: VisitWrite,
  visit: StoredVisit,
  host: UserRow,
  alertedAt: number,
) {
  const { ctx, tx, config } = write;
  const { answerWithinMinutes, tellReceptionIfUnanswered } = config.get(alertRules);
  if (!mayBeWaiting(write, visit)) return;
  const deputy = await deputyOf(tx.sql, host);
  const rounds = deputy && !preferencesOf(host).away ? [[deputy]] : [];
  if (tellReceptionIfUnanswered) rounds.push(await receptionWithout(write, visit, [host, deputy]));
  const outgoing = {
    accountId: visit.accountId,
    kind: 'unanswered',
    visitId: visit.id,
    topic: topicOf(visit),
  };
  for (const [round, users] of rounds.entries()) {
    const dueAt = alertedAt + (round + 1) * answerWithinMinutes * MINUTE;
    await queueMessages(ctx, tx, { ...outgoing, dueAt }, preferredAddressesOf(users));
  }
}

export const cancelEscalation = ({ ctx, tx }: VisitWrite, visit: StoredVisit) =>
  withdrawMessages(ctx, tx, topicOf(visit));

/** Tells the host's deputy at once, or reception if there is none or the deputy has already been asked. */
export async function escalateNow(write: VisitWrite, visit: StoredVisit, kind: 'unreachable' | 'declined') {
  const { sql } = write.tx;
  if (!visit.hostUserId || !mayBeWaiting(write, visit)) return;
  await cancelEscalation(write, visit);
  const host = await findUser(sql, visit.accountId, visit.hostUserId);
  const earlier = (await listOfVisit(sql, visit.id)).filter(({ status }) => status !== 'withdrawn');
  const told = (user: UserRow, how?: string) =>
    earlier.some((row) => row.userId === user.id && (!how || row.kind === how));
  const deputy = host && (await deputyOf(sql, host));
  const next = deputy && !told(deputy) ? [deputy] : await receptionWithout(write, visit, [host, deputy]);
  const addressees = preferredAddressesOf(next.filter((user) => !told(user, kind)));
  await queueAlert(write, visit, { kind }, addressees, true);
}

/** Escalates once every channel to the person who was to fetch a visitor has failed. */
export async function escalateFailure(ctx: Context, failed: NotificationRow): Promise<void> {
  const { accountId, visitId, userId, kind } = failed;
  if (!visitId || !userId || (kind !== 'arrival' && kind !== 'unreachable')) return;
  const config = await configurationOf(ctx, { accountId });
  await ctx.db.write(async (tx) => {
    const visit = await findVisit(tx.sql, accountId, visitId);
    const alerts = (await listOfVisit(tx.sql, visitId)).filter((row) => row.userId && row.kind === kind);
    if (visit && !visit.hostReply && alerts.every(({ status }) => status === 'failed'))
      await escalateNow({ ctx, tx, config }, visit, 'unreachable');
  });
}
