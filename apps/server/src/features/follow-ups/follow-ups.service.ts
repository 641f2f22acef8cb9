import type { Language } from '@visitor-sign/core/common';
import { writeFollowUp } from '@visitor-sign/core/follow-ups';
import { DAY, HOUR, localTime, MINUTE } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { buildings, configurationOf, visitorTypes } from '../configuration/index.ts';
import { type Composer, listTopic, PRIORITY, queueMessages } from '../notifications/index.ts';
import { findVisit, type VisitChange, type VisitWrite } from '../visits/index.ts';
import { isSubscribed, type Subscriber } from './unsubscribes.repository.ts';

/** Anyone can type a stranger's address, so an address gets one follow-up a day. */
const AT_MOST_EVERY = 20 * HOUR;
/** A visit that is entered or synced this long after its follow-up was due gets none. */
const STALE_AFTER = 7 * DAY;

export const UNSUBSCRIBE = 'unsubscribe';

const UNSUBSCRIBE_LABELS: Record<Language, string> = {
  en: 'Unsubscribe',
  es: 'Darse de baja',
  fr: 'Se désabonner',
  de: 'Abbestellen',
  zh: '退订',
  ar: 'إلغاء الاشتراك',
};

export const subscriberOf = (ctx: Context, accountId: string, email: string): Subscriber => ({
  accountId,
  address: ctx.tokens.digest(UNSUBSCRIBE, `${accountId} ${email}`),
});

export async function planFollowUp(
  { ctx, tx, config }: VisitWrite,
  { before, after }: VisitChange,
): Promise<void> {
  const { accountId, email, outAt } = after;
  const left = after.status === 'signedOut' && before?.status !== 'signedOut' && after.aliasOf === null;
  if (!left || !email || outAt === null || after.held) return;
  const type = config.find(visitorTypes, after.visitorTypeId);
  if (!type?.followUpTemplate) return;
  const plannedAt = outAt + type.followUpDelayMinutes * MINUTE;
  if (ctx.now() - plannedAt > STALE_AFTER) return;

  const dueAt = Math.max(plannedAt, ctx.now());
  const topic = `follow-up:${subscriberOf(ctx, accountId, email).address}`;
  const earlier = (await listTopic(tx.sql, topic)).filter(({ status }) => status !== 'withdrawn');
  if (earlier.some((row) => Math.abs(dueAt - row.dueAt) < AT_MOST_EVERY)) return;
  const outgoing = { accountId, kind: 'followUp', visitId: after.id, topic, dueAt, priority: PRIORITY.low };
  await queueMessages(ctx, tx, outgoing, [{ channel: 'email', recipient: email, userId: null }]);
}

export const composeFollowUp: Composer = async (ctx, { accountId, visitId, recipient }) => {
  const visit = await findVisit(ctx.db.read, accountId, visitId ?? '');
  const subscriber = subscriberOf(ctx, accountId, recipient);
  if (visit?.status !== 'signedOut' || visit.email !== recipient) return null;
  const config = await configurationOf(ctx, { accountId });
  const type = config.find(visitorTypes, visit.visitorTypeId);
  if (!type?.followUpTemplate || !(await isSubscribed(ctx.db.read, subscriber))) return null;

  const { subject, paragraphs } = writeFollowUp(type, {
    name: visit.name ?? '',
    company: visit.company,
    host: visit.hostName,
    building: config.find(buildings, visit.buildingId)?.name ?? config.account.name,
    date: localTime(config.offsetsOf(visit.buildingId), visit.inAt).format('D MMMM YYYY'),
  });
  const [lead = '', ...rest] = paragraphs;
  const token = ctx.tokens.sign(UNSUBSCRIBE, { sub: subscriber.address, accountId });
  const unsubscribe = {
    label: UNSUBSCRIBE_LABELS[visit.language],
    url: `${ctx.publicUrl}/u/${token}`,
    oneClickUrl: `${ctx.publicUrl}/unsubscribes/${token}`,
  };
  return { subject, lead, paragraphs: rest, unsubscribe };
};
