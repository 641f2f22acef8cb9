import * as z from 'zod';
import { id, idList, instant, language, optionalText, requiredText, text } from '../common/index.ts';
import { answers, personDetails } from '../forms/index.ts';
import { MAX_SIGNATURE_POINTS } from './signature.ts';

export const MAX_PHOTO_BASE64 = 2_000_000;

export const visitChannel = z.enum(['kiosk', 'phone', 'voice', 'express', 'desk']);
export type VisitChannel = z.output<typeof visitChannel>;

const coordinate = z.number().min(-5000).max(5000);

export const signature = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('drawn'),
    width: z.number().min(1).max(5000),
    height: z.number().min(1).max(5000),
    /** Each stroke is x, y, x, y and so on. */
    strokes: z
      .array(z.array(coordinate).min(2))
      .min(1)
      .refine(
        (strokes) => strokes.reduce((sum, stroke) => sum + stroke.length, 0) <= 2 * MAX_SIGNATURE_POINTS,
        `Must hold at most ${MAX_SIGNATURE_POINTS} points`,
      ),
  }),
  z.object({ kind: z.literal('typed'), text: requiredText(200) }),
]);
export type Signature = z.output<typeof signature>;

export const agreementVersions = z.record(id, z.int().min(1));

/**
 * One arrival. A visitor has `person` and `visitorTypeId`, an employee `employeeUserId`, and an express
 * arrival `expressButtonId`. Someone turned away by a check on the device has only `visitorTypeId`
 * and the outcome `denied`.
 */
export const arrival = z.object({
  person: personDetails.nullish(),
  visitorTypeId: id.nullish(),
  employeeUserId: id.nullish(),
  expressButtonId: id.nullish(),
  /** The name that an express arrival gave, if any. */
  name: optionalText(200),
  hostUserId: id.nullable().default(null),
  answers: answers.default({}),
  /** The form that the visitor saw. Left out, it is the type's current one. */
  formVersion: id.nullish(),
  /** The agreements accepted during this sign-in. */
  agreementVersions: agreementVersions.default({}),
  signature: signature.nullish(),
  /** A JPEG, PNG or WebP picture in base64. */
  photo: z.string().max(MAX_PHOTO_BASE64, 'Must be at most 1.5 MB').nullish(),
  remember: z.boolean().default(true),
  /** From the returning check: whose masked details and answers to keep where none are given. */
  returning: z.object({ token: z.string().max(500), keptFieldIds: idList(100) }).nullish(),
  /** The server adds what this invitation holds. A phone gives the code of its link, since an id is no proof. */
  invitationId: id.nullish(),
  /** People who arrive together share an id. Their host is told once, when the last has signed in. */
  group: z.object({ id, last: z.boolean() }).nullish(),
  language: language.default('en'),
  channel: visitChannel.optional(),
  /** What the device told the visitor. */
  outcome: z.enum(['signedIn', 'held', 'denied']).default('signedIn'),
});
export type Arrival = z.output<typeof arrival>;
export type ArrivalInput = z.input<typeof arrival>;

export const visitInput = arrival.extend({
  id: id.optional(),
  entryPointId: id,
  inAt: instant.optional(),
  /** Someone who is on record, in place of `person`. */
  personId: id.nullish(),
  /** The record's own name for `outcome`. */
  status: arrival.shape.outcome.unwrap().optional(),
});
export type VisitInput = z.output<typeof visitInput>;

export const returningQuery = z.object({ contact: text(254), visitorTypeId: id });
export type ReturningQuery = z.output<typeof returningQuery>;

/** What a kiosk may show to someone who has typed a known contact, and so may be anyone. */
export const returningMatch = z.object({
  token: z.string(),
  name: z.string(),
  company: z.string().nullable(),
  /** Only for someone who has shown their own pass. */
  contacts: personDetails.pick({ email: true, phone: true }).optional(),
  /** Stand-ins for the contact details that were not typed. */
  maskedEmail: z.string().nullable(),
  maskedPhone: z.string().nullable(),
  /** Saved choices that the form still offers. */
  answers,
  /** Typed answers that the server holds and does not show. */
  maskedFieldIds: z.array(id),
  agreementVersions,
});
export type ReturningMatch = z.output<typeof returningMatch>;
