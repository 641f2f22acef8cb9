import * as z from 'zod';
import { day, id, instant } from '../common/index.ts';
import { safetyNotice } from '../emergency/index.ts';
import { hostReply } from '../host-replies/index.ts';
import { visitStatus } from '../visits/index.ts';

/** What a phone is told of its own visit. Nothing in it says why someone is held. */
export const pass = z.object({
  /** Changes with any other member. */
  version: z.string(),
  visitId: id,
  status: visitStatus,
  name: z.string().nullable(),
  hostName: z.string().nullable(),
  /** The text of its QR code. */
  code: z.string(),
  /** When they signed in, by the building's clock, such as 09:05. */
  inTime: z.string(),
  inDay: day,
  outAt: instant.nullable(),
  emergency: safetyNotice.optional(),
  hostReply: hostReply.optional(),
});
export type Pass = z.output<typeof pass>;

export const issuedPass = z.object({
  /** Lets the phone follow this one visit, and sign it out. */
  token: z.string(),
  pass,
  /** Given if the visitor asked to be remembered. */
  memory: z.string().nullable(),
});
export type IssuedPass = z.output<typeof issuedPass>;
