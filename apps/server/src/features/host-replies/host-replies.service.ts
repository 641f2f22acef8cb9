import { type HostAnswer, readHostAnswer } from '@visitor-sign/core/host-replies';
import { HOUR, toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { conflict } from '../../http/errors.ts';
import { cancelEscalation, escalateNow } from '../alerts/index.ts';
import { configurationOf } from '../configuration/index.ts';
import type { ReceivedSms } from '../notifications/index.ts';
import { findUser } from '../users/index.ts';
import { findVisit, listGroup, type StoredVisit, saveVisits } from '../visits/index.ts';
import { findLatestAsking } from './host-replies.repository.ts';

/** A bare "1" means a recent alert, and not one from this morning. */
const SMS_ANSWERS_WITHIN = 2 * HOUR;

export const hasLeft = () => conflict('visitor_left', 'This visitor is no longer waiting');

interface Answerer {
  accountId: string;
  name: string;
}

/** Records an answer for the visit and its group, and shows it at the door. False if nobody is waiting. */
export async function recordAnswer(
  ctx: Context,
  by: Answerer,
  visitId: string,
  answer: HostAnswer,
): Promise<boolean> {
  const { accountId } = by;
  const config = await configurationOf(ctx, { accountId });
  return ctx.db.write(async (tx) => {
    const write = { ctx, tx, config };
    const visit = await findVisit(tx.sql, accountId, visitId);
    if (visit?.status !== 'signedIn') return false;
    // Declining twice must not pass the visitor on twice.
    const declinedBy = visit.hostReply?.answer === 'cannotCome' && visit.hostReply.byName;
    if (answer === 'cannotCome' && declinedBy === by.name) return true;
    const hostReply = { answer, byName: by.name, at: toIso(ctx.now()) };
    const together = (one: StoredVisit) => one.status === 'signedIn' && one.hostUserId === visit.hostUserId;
    const party = visit.groupId
      ? (await listGroup(tx.sql, accountId, visit.groupId)).filter(together)
      : [visit];
    for (const before of party) {
      await saveVisits(write, [{ before, after: { ...before, hostReply } }], { since: before.inAt });
      await cancelEscalation(write, before);
      const event = { type: 'hostReply', visitId: before.id, reply: hostReply } as const;
      tx.afterCommit(() =>
        ctx.bus.publish(accountId, { to: 'kiosks', buildingId: before.buildingId }, event),
      );
    }
    if (answer === 'cannotCome') await escalateNow(write, visit, 'declined');
    return true;
  });
}

export async function answerBySms(ctx: Context, { from, body, accountId }: ReceivedSms): Promise<void> {
  const answer = readHostAnswer(body);
  if (!answer) return;
  const alert = await findLatestAsking(ctx.db.read, from, accountId, ctx.now() - SMS_ANSWERS_WITHIN);
  const user = alert?.userId && (await findUser(ctx.db.read, alert.accountId, alert.userId));
  if (user && alert.visitId) await recordAnswer(ctx, user, alert.visitId, answer);
}
