import { createHmac } from 'node:crypto';
import { toIso } from '@visitor-sign/core/time';
import { eventsOfChange } from '@visitor-sign/core/webhooks';
import { type Delivery, PermanentFailure } from '../../adapters/delivery.ts';
import { describeRefusal, isSuccess } from '../../adapters/http-post.ts';
import type { Context } from '../../context.ts';
import { openSecret } from '../../secrets.ts';
import { type Channel, ONE_AT_A_TIME, queueMessages } from '../notifications/index.ts';
import { findVisit, toVisit, type VisitChange, type VisitWrite } from '../visits/index.ts';
import {
  changeWebhook,
  findWebhook,
  SECRET_PREFIX,
  type StoredWebhook,
  webhooks,
} from './webhooks.service.ts';

export async function queueEvents(
  { ctx, tx, config }: VisitWrite,
  { before, after }: VisitChange,
): Promise<void> {
  const { all } = config.get(webhooks);
  if (all.length === 0) return;
  for (const kind of eventsOfChange(before, after))
    await queueMessages(
      ctx,
      tx,
      { accountId: after.accountId, kind, visitId: after.id },
      all
        .filter(({ enabled, events }) => enabled && events.includes(kind))
        .map(({ id, name }) => ({ channel: 'webhook', recipient: name, userId: null, lane: id })),
    );
}

/** By Standard Webhooks. Each attempt is signed afresh, since receivers refuse an old time. */
function signedHeaders(secret: string, id: string, now: number, body: string) {
  const timestamp = String(Math.floor(now / 1000));
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  const signature = createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64');
  return { 'webhook-id': id, 'webhook-timestamp': timestamp, 'webhook-signature': `v1,${signature}` };
}

export async function postEvent(
  ctx: Context,
  webhook: StoredWebhook,
  { id, kind, createdAt }: { id: string; kind: string; createdAt: number },
  data: object,
): Promise<Delivery> {
  const body = JSON.stringify({ type: kind, timestamp: toIso(createdAt), data });
  const headers = signedHeaders(openSecret(ctx, webhook.secret), id, ctx.now(), body);
  const answer = await ctx.messenger.post({ url: openSecret(ctx, webhook.url), body, headers });
  if (isSuccess(answer)) return { status: 'sent' };
  if (answer.status !== 410) throw new Error(describeRefusal(webhook.host, answer));
  await changeWebhook(ctx, webhook.accountId, webhook.id, { enabled: false });
  throw new PermanentFailure(`${webhook.host} answered 410 Gone, so the webhook has been turned off`);
}

export const webhookChannel: Channel = {
  capacity: () => ONE_AT_A_TIME,
  async deliver(ctx, config, row) {
    const webhook = findWebhook(config, row.lane);
    const visit = await findVisit(ctx.db.read, row.accountId, row.visitId ?? '');
    if (!webhook?.enabled || !visit) return { status: 'withdrawn' };
    // Answers can be long or confidential. A script that needs them asks the API.
    const { answers: _answers, screening: _screening, ...data } = toVisit(config, visit);
    return postEvent(ctx, webhook, row, data);
  },
};
