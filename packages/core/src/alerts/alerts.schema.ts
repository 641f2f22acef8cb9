import * as z from 'zod';
import { id } from '../common/index.ts';
import { PERSONAL_CHANNELS } from './personal-channels.ts';

const channels = z.array(z.enum(PERSONAL_CHANNELS)).max(PERSONAL_CHANNELS.length);

/** How one user wants to hear of their visitors. */
export const alertPreferences = z.object({
  channels: channels.min(1, 'Must hold at least one channel').default([...PERSONAL_CHANNELS]),
  departures: z.boolean().default(true),
  deputyUserId: id.nullable().default(null),
  /** While true, the deputy is told at once, and not only when there is no answer. */
  away: z.boolean().default(false),
});
export type AlertPreferences = z.output<typeof alertPreferences>;

export const colleague = z.object({ id, name: z.string(), department: z.string().nullable() });
export type Colleague = z.output<typeof colleague>;

export const userAlerts = alertPreferences.extend({
  /** The channels for which the user has an address or a device. */
  reachableBy: channels,
  deputy: colleague.nullable(),
});
export type UserAlerts = z.output<typeof userAlerts>;

const MINUTES_RANGE = 'Must be a number from 1 to 120';

/** An account's rules for all of its alerts. */
export const alertRules = z.object({
  answerWithinMinutes: z.int(MINUTES_RANGE).min(1, MINUTES_RANGE).max(120, MINUTES_RANGE).default(5),
  /** Off at first, since most hosts walk down without answering. */
  tellReceptionIfUnanswered: z.boolean().default(false),
  /** Whether texts sent back reach this server, so that an alert may invite them. */
  repliesBySms: z.boolean().default(false),
  departuresInChat: z.boolean().default(true),
});
export type AlertRules = z.output<typeof alertRules>;
