import * as z from 'zod';
import { branding } from '../branding/index.ts';
import { id } from '../common/index.ts';
import { answers, form, personDetails } from '../forms/index.ts';
import { agreementVersions, arrival } from '../visits/index.ts';

/** All that a scanned code gives a phone. */
export const door = z.object({
  /** Lets this phone search for a host and sign in at this entry point. */
  token: z.string(),
  accountId: id,
  accountName: z.string(),
  buildingId: id,
  /** The building and the entry point. */
  place: z.string(),
  country: z.string().nullable(),
  receptionPhone: z.string().nullable(),
  branding,
  /** The notice itself is fetched only if the visitor opens it. */
  hasPrivacyNotice: z.boolean(),
  forms: z.array(form),
});
export type Door = z.output<typeof door>;

export const hostName = z.object({ id, name: z.string() });

/** Proves that this phone made an earlier visit. */
export const memoryToken = z.string().max(500);

export const phoneSignIn = z.object({
  /** A secret of the phone's, from which the server makes the visit's id. Sending it again changes nothing. */
  id: id.min(20, 'Must be at least 20 random characters'),
  arrival: arrival.omit({
    employeeUserId: true,
    expressButtonId: true,
    name: true,
    returning: true,
    channel: true,
  }),
  memory: memoryToken.nullish(),
});
export type PhoneSignIn = z.output<typeof phoneSignIn>;

/** What a visitor gave on an earlier visit, for whoever can prove that it was theirs. */
export const earlierVisit = z.object({
  person: personDetails,
  visitorTypeId: id.nullable(),
  host: hostName.nullable(),
  answers,
  agreementVersions,
});
export type EarlierVisit = z.output<typeof earlierVisit>;
