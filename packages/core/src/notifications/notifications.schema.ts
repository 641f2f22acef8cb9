import * as z from 'zod';
import { id, instant, pageQuery, recordMeta, requiredText, text } from '../common/index.ts';

const notificationChannel = z.enum(['email', 'sms', 'push', 'slack', 'teams', 'webhook']);
export type NotificationChannel = z.output<typeof notificationChannel>;

/**
 * `waiting` is a message that lies in the outbox folder, and that nothing has collected yet.
 * `withdrawn` is one that was no longer needed when its turn came.
 */
const notificationStatus = z.enum(['queued', 'waiting', 'sent', 'failed', 'withdrawn']);
export type NotificationStatus = z.output<typeof notificationStatus>;

export const notification = z.object({
  ...recordMeta,
  visitId: id.nullable(),
  /** What it tells of, such as `arrival`, `departure`, `held` or `vip`. */
  kind: z.string(),
  channel: notificationChannel,
  to: z.string(),
  status: notificationStatus,
  attempts: z.int(),
  error: z.string().nullable(),
  updatedAt: instant,
});
export type Notification = z.output<typeof notification>;

export const notificationQuery = pageQuery.extend({
  status: notificationStatus.optional(),
  visitId: id.optional(),
});
export type NotificationQuery = z.output<typeof notificationQuery>;

export const inboundSms = z.object({ from: requiredText(40), body: text(2000) });
