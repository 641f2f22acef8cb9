import * as z from 'zod';
import { id, instant } from '../common/index.ts';
import { notification } from '../notifications/index.ts';

/** A write that the server turned down: one that was not permitted, or a kiosk's fact that it could not apply. */
export const refusal = z.object({
  id,
  at: instant,
  /** The user's name or the kiosk's label. */
  actor: z.string(),
  action: z.string(),
  code: z.string(),
  message: z.string(),
});
export type Refusal = z.output<typeof refusal>;

/** Where messages go, and how many have not arrived. */
export const messagingState = z.object({
  email: z.enum(['smtp', 'outbox']),
  sms: z.enum(['twilio', 'outbox']),
  queued: z.int(),
  waiting: z.int(),
  failed: z.int(),
});
export type MessagingState = z.output<typeof messagingState>;

export const serverInfo = z.object({
  version: z.string(),
  database: z.enum(['sqlite', 'postgres']),
  now: z.number(),
  publicUrl: z.string().nullable(),
});
export type ServerInfo = z.output<typeof serverInfo>;

/** What a tablet in a public place may know of a message that did not arrive. */
export const failedMessage = z.object({ id, channel: notification.shape.channel, at: instant });
export type FailedMessage = z.output<typeof failedMessage>;
