import * as z from 'zod';
import { id, instant, pageQuery, recordMeta } from '../common/index.ts';

export const notificationChannel = z.enum(['email', 'sms']);
export type NotificationChannel = z.output<typeof notificationChannel>;

/** `waiting` is a message that lies in the outbox folder, and that nothing has collected yet. */
export const notificationStatus = z.enum(['queued', 'waiting', 'sent', 'failed']);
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
