import * as z from 'zod';
import { userAlerts } from '../alerts/index.ts';
import { branding } from '../branding/index.ts';
import { instant } from '../common/index.ts';
import { HOST_ANSWERS } from './answers.ts';

export const hostReplyInput = z.object({ answer: z.enum(HOST_ANSWERS) });

/** `byName` is the host, or whoever answered for them. */
export const hostReply = hostReplyInput.extend({ byName: z.string(), at: instant });
export type HostReply = z.output<typeof hostReply>;

/** An alert in full, for its recipient, who may have no login. */
export const alertPage = z.object({
  accountName: z.string(),
  branding,
  subject: z.string(),
  lead: z.string(),
  details: z.array(z.object({ label: z.string(), value: z.string() })),
  /** A data address. */
  photo: z.string().nullable(),
  /** False once the visitor has left, and for an alert that asks nothing. */
  canAnswer: z.boolean(),
  hasLeft: z.boolean(),
  reply: hostReply.nullable(),
  alerts: userAlerts.pick({ channels: true, reachableBy: true, departures: true }),
});
export type AlertPage = z.output<typeof alertPage>;
