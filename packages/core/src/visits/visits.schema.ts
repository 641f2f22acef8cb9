import * as z from 'zod';
import { id, instant, language } from '../common/index.ts';
import { answers, personDetails } from '../forms/index.ts';
import { hostReply } from '../host-replies/index.ts';
import { watchEntry } from '../watchlist/index.ts';
import { agreementVersions, visitChannel } from './sign-in.schema.ts';

export const visitStatus = z.enum(['signedIn', 'held', 'signedOut', 'denied']);
export type VisitStatus = z.output<typeof visitStatus>;

export const visitKind = z.enum(['visitor', 'employee', 'express']);
export type VisitKind = z.output<typeof visitKind>;

export const signOutSource = z.enum(['kiosk', 'phone', 'staff', 'auto']);
export type SignOutSource = z.output<typeof signOutSource>;

/** Why a visit needs a look from reception. */
export const visitFlag = z.enum([
  /** Nobody saw them leave. */
  'autoSignedOut',
  /** The tablet's clock was wrong, and the time is corrected. */
  'clockCorrected',
  /** The sign-in broke its form's rules, or named something that no longer exists. */
  'failedCheck',
  /** An agreement, signature or photo that the type asks for is missing. */
  'incomplete',
  /** The person was signed in on two devices. */
  'signedInTwice',
  /** The server held them after the kiosk had let them in, so they may be anywhere in the building. */
  'heldLate',
]);
export type VisitFlag = z.output<typeof visitFlag>;

export const visit = z.object({
  id,
  accountId: id,
  kind: visitKind,
  status: visitStatus,
  /** What to show in a list. Null where no name was given or kept. */
  name: z.string().nullable(),
  person: personDetails.nullable(),
  personId: id.nullable(),
  employeeUserId: id.nullable(),
  expressButtonId: id.nullable(),
  buildingId: id,
  entryPointId: id,
  entryPointName: z.string(),
  visitorTypeId: id.nullable(),
  /** The visitor type's name or the express button's label. Null for an employee. */
  typeName: z.string().nullable(),
  hostUserId: id.nullable(),
  hostName: z.string().nullable(),
  hostReply: hostReply.nullable(),
  answers,
  agreementVersions,
  /** Both need the caller's bearer token. The signature is an SVG. */
  photoUrl: z.string().nullable(),
  signatureUrl: z.string().nullable(),
  channel: visitChannel,
  language,
  groupId: id.nullable(),
  inAt: instant,
  outAt: instant.nullable(),
  signedOutBy: signOutSource.nullable(),
  /** What screening found. A host sees neither this nor the flags. */
  screening: z.enum(['vip', 'blocked', 'answer']).nullable(),
  flags: z.array(visitFlag),
  needsReview: z.boolean(),
  /** Where they stand in the building's running emergency. */
  safetyStatus: z.enum(['none', 'missing', 'safe']),
  /** Set where this sign-in is part of another visit. Lists leave such ones out. */
  aliasOf: id.nullable(),
});
export type Visit = z.output<typeof visit>;

export const visitEventKind = z.enum(['signedOut', 'admitted', 'denied', 'corrected', 'reviewed']);
export type VisitEventKind = z.output<typeof visitEventKind>;

export const visitDetail = visit.extend({
  /** The form's questions as the visitor saw them. `triggered` marks an answer that holds or denies. */
  questions: z.array(
    z.object({ fieldId: id, label: z.string(), answer: z.array(z.string()), triggered: z.boolean() }),
  ),
  agreements: z.array(z.object({ id, title: z.string(), version: z.int() })),
  watchMatches: z.array(watchEntry.pick({ id: true, name: true, email: true, kind: true, note: true })),
  events: z.array(z.object({ kind: visitEventKind, at: instant, byName: z.string().nullable() })),
});
export type VisitDetail = z.output<typeof visitDetail>;

/** A change of status, a correction, or both. */
export const visitPatch = z.object({
  /** `signedIn` admits a held visitor, or reopens a visit that was closed by mistake. */
  status: z.enum(['signedIn', 'signedOut', 'denied']).optional(),
  /** Needed to deny someone flagged `heldLate`, who stays listed until staff have seen them go. */
  hasLeft: z.boolean().optional(),
  inAt: instant.optional(),
  outAt: instant.optional(),
  person: personDetails.optional(),
  hostUserId: id.nullable().optional(),
  answers: answers.optional(),
  needsReview: z.literal(false).optional(),
  /** Marks them on the running roll call. `none` changes nothing. */
  safetyStatus: visit.shape.safetyStatus.optional(),
});
export type VisitPatch = z.output<typeof visitPatch>;
