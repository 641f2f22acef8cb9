import * as z from 'zod';
import { account } from '../accounts/index.ts';
import { branding } from '../branding/index.ts';
import { building, entryPoint } from '../buildings/index.ts';
import { id, instant } from '../common/index.ts';
import { form } from '../forms/index.ts';
import { publicNotice } from '../privacy/index.ts';
import { trustKey } from '../trust-lists/index.ts';
import { expressButton } from '../visitor-types/index.ts';
import { visitKind, visitStatus } from '../visits/index.ts';
import { kiosk } from './kiosks.schema.ts';

export const kioskConfig = z.object({
  kiosk: kiosk.pick({ id: true, label: true, unattended: true }),
  account,
  building,
  entryPoint,
  branding,
  privacyNotice: publicNotice.optional(),
  /** In the order in which Welcome shows them. */
  forms: z.array(form),
  expressButtons: z.array(expressButton.omit({ notifyUserIds: true })),
  /** Left out unless one of the forms checks the signatures of vaccination passes. */
  trustKeys: z.array(trustKey).optional(),
  /** The key of every keyed hash that the tablet holds. */
  hashKey: z.string(),
  /** This kiosk's own key, with which it seals the codes that it shows to phones. */
  doorKey: z.string(),
  /** Where phones reach the server. Null if that is where the kiosk does. */
  publicUrl: z.string().nullable(),
  /** The server has the model with which it recognises speech. */
  speech: z.boolean().optional(),
});
export type KioskConfig = z.output<typeof kioskConfig>;

/** A host or employee of the kiosk's building. What does not apply is left out, since the list can be long. */
const staffMember = z.object({
  id,
  name: z.string(),
  department: z.string().optional(),
  pinHash: z.string().optional(),
  passHash: z.string().optional(),
  /** Reception and above: their PIN opens the tablet's staff menu. */
  canUnlock: z.literal(true).optional(),
});
export type StaffMember = z.output<typeof staffMember>;

export const staffList = z.object({
  /** Sent back as `held`, it spares the list for as long as that is unchanged. */
  version: z.string(),
  items: z.array(staffMember),
});
export type StaffList = z.output<typeof staffList>;

export const staffQuery = z.object({ held: z.string().max(64).optional() });

/** Someone who is, or just was, in the kiosk's building. */
export const presence = z.object({
  visitId: id,
  aliasOf: id.nullable(),
  kind: visitKind,
  status: visitStatus,
  name: z.string().nullable(),
  employeeUserId: id.nullable(),
  /** `contactHash` of their e-mail address and phone number. */
  contactHashes: z.array(z.string()),
  inAt: instant,
  dueOutAt: instant.nullable(),
  /** When they were signed out automatically. They may still be inside, and can still sign out. */
  autoOutAt: instant.optional(),
});
export type Presence = z.output<typeof presence>;
