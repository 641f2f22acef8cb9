import * as z from 'zod';
import { branding } from '../branding/index.ts';
import { day, id, language, text } from '../common/index.ts';
import { answers, form, personDetails } from '../forms/index.ts';
import { agreementVersions, arrival } from '../visits/index.ts';

/** What the server can supply for an invited visitor. Of their details it gives the name alone. */
export const prepared = z.object({
  name: z.string().nullable(),
  /** Whether the rest was given under that name, which the door then cannot change. */
  vouched: z.boolean(),
  /** The paths of the details and answers that need not be asked. */
  settled: z.array(z.string()),
  agreementVersions,
  signed: z.boolean(),
  hasPhoto: z.boolean(),
  remember: z.boolean(),
});
export type Prepared = z.output<typeof prepared>;

/** An invitation as a tablet holds it. One that cannot be used here has no `guest`, and so names nobody. */
export const doorInvitation = z.object({
  codeHash: z.string(),
  validFrom: day,
  validTo: day,
  cancelled: z.boolean(),
  /** The building's name, if it is not the tablet's. */
  elsewhere: z.string().optional(),
  guest: z
    .object({
      invitationId: id,
      visitorTypeId: id,
      hostUserId: id,
      /** `contactHash` and `watchHash` of their e-mail address. */
      contactHash: z.string(),
      watchHash: z.string(),
      prepared,
    })
    .optional(),
});
export type DoorInvitation = z.output<typeof doorInvitation>;
export type Guest = NonNullable<DoorInvitation['guest']>;

/** A scanned code, or a typed e-mail address. */
export const doorQuery = z.union([z.object({ code: text(64) }), z.object({ email: text(254) })]);
export type DoorQuery = z.output<typeof doorQuery>;

export const linksOfPhone = z.object({ links: z.array(id).max(20) });

/** What a phone at the door gets for the link of an invitation that was filled in beforehand. */
export const expectedGuest = z.object({ link: id, visitorTypeId: id, hostName: z.string(), prepared });
export type ExpectedGuest = z.output<typeof expectedGuest>;

export const registrationInput = arrival
  .pick({
    answers: true,
    agreementVersions: true,
    signature: true,
    photo: true,
    remember: true,
    language: true,
  })
  .extend({ person: personDetails });
export type RegistrationInput = z.output<typeof registrationInput>;

/** What the holder of an invitation's link sees. */
export const invitationPage = z.object({
  accountName: z.string(),
  buildingName: z.string(),
  country: z.string().nullable(),
  branding,
  /** For `/privacy-notices/{id}`. Null where the site has no notice. */
  privacyNoticeId: z.string().nullable(),
  hostName: z.string(),
  validFrom: day,
  validTo: day,
  time: z.string().nullable(),
  note: z.string().nullable(),
  language,
  standing: z.enum(['valid', 'early', 'expired', 'cancelled']),
  /** Null once the invitation is cancelled or over. */
  open: z
    .object({
      /** The text of the QR code. */
      code: z.string(),
      /** What can be filled in beforehand. Null while the building has no visitor type. */
      form: form.nullable(),
      person: personDetails,
      answers,
      /** `outdated`: the form asks for more than it did when they filled it in. */
      registration: z.enum(['none', 'outdated', 'done']),
      /** Whether the door will still ask something. */
      asksAtDoor: z.boolean(),
    })
    .nullable(),
});
export type InvitationPage = z.output<typeof invitationPage>;
