import * as z from 'zod';
import {
  day,
  id,
  instant,
  language,
  optional,
  optionalText,
  pageQuery,
  recordMeta,
  timeOfDay,
} from '../common/index.ts';
import { email } from '../contacts/index.ts';
import { offsets } from '../time/index.ts';
import { watchEntry } from '../watchlist/index.ts';
import { MAX_INVITEES } from './invitees.ts';
import { prepared } from './visitor.schema.ts';

const invitee = z.object({ email, name: optionalText(200), company: optionalText(200) });
export type Invitee = z.output<typeof invitee>;

/** What the people of one list share. */
const occasion = z.object({
  /** Left out, it is the caller. */
  hostUserId: id.nullish(),
  /** Left out, it is the visitor type's, or else the first that the host works in. */
  buildingId: id.nullish(),
  /** Left out, it is the building's first. */
  visitorTypeId: id.nullish(),
  /** Left out, it is today at the building. */
  validFrom: day.nullish(),
  /** Left out, it is the first day. */
  validTo: day.nullish(),
  /** When they are expected. The invitation is good for the whole day. */
  time: optional(timeOfDay),
  /** The host's words to the visitor. */
  note: optionalText(500),
  language: language.default('en'),
});
export type Occasion = z.output<typeof occasion>;

export const invitationInput = occasion.extend({
  personEmail: email,
  personName: optionalText(200),
  company: optionalText(200),
});
export type InvitationInput = z.output<typeof invitationInput>;

export const batchInput = occasion.extend({
  people: z
    .array(invitee)
    .min(1, 'Must name someone')
    .max(MAX_INVITEES, `Must name at most ${MAX_INVITEES} people`),
});
export type BatchInput = z.output<typeof batchInput>;

export const invitation = z.object({
  ...recordMeta,
  personEmail: z.string(),
  personName: z.string().nullable(),
  company: z.string().nullable(),
  hostUserId: id,
  hostName: z.string(),
  buildingId: id,
  buildingName: z.string(),
  visitorTypeId: id.nullable(),
  validFrom: day,
  validTo: day,
  time: timeOfDay.nullable(),
  note: z.string().nullable(),
  language,
  /** For today at the building. To a host, someone who is held or denied is still `expected`. */
  status: z.enum(['upcoming', 'expected', 'held', 'denied', 'arrived', 'left', 'missed', 'cancelled']),
  /** False once it is cancelled, or its last day is over. */
  usable: z.boolean(),
  /** When the visit that the status speaks of began. */
  arrivedAt: instant.nullable(),
  /** Whether the visitor has filled in their details beforehand. */
  registered: z.boolean(),
  /** For reception and above only. */
  desk: z
    .object({ prepared, watchMatches: z.array(watchEntry.pick({ id: true, kind: true, note: true })) })
    .optional(),
});
export type Invitation = z.output<typeof invitation>;

export const batchResult = z.object({
  items: z.array(invitation),
  skipped: z.array(
    z.object({
      email: z.string(),
      code: z.enum(['already_invited', 'recipient_limit']),
      message: z.string(),
    }),
  ),
});
export type BatchResult = z.output<typeof batchResult>;

export const invitationQuery = pageQuery.extend({
  buildingId: id.optional(),
  hostUserId: id.optional(),
  /** By each building's own day. `today` and `upcoming` (which includes today) leave out cancelled ones. */
  when: z.enum(['today', 'upcoming', 'past']).optional(),
  /** Those that matched the watchlist, and that nobody has acknowledged. For reception and above. */
  flagged: z.stringbool().optional(),
});
export type InvitationQuery = z.output<typeof invitationQuery>;

/** What an employee, who may read no configuration, needs in order to invite. */
export const invitingPlace = z.object({
  id,
  name: z.string(),
  offsets,
  types: z.array(z.object({ id, name: z.string() })),
});
export type InvitingPlace = z.output<typeof invitingPlace>;
