import * as z from 'zod';
import {
  id,
  idList,
  optionalText,
  recordMeta,
  requiredText,
  text,
  timeOfDay,
  translationsOf,
} from '../common/index.ts';
import { labelSettings } from '../printers/index.ts';

export const askMode = z.enum(['off', 'optional', 'required']);
export type AskMode = z.output<typeof askMode>;

const askModeOrToggle = z.union(
  [askMode, z.boolean().transform((on): AskMode => (on ? 'optional' : 'off'))],
  {
    error: 'Must be off, optional or required',
  },
);

export const visitorTypeInput = z.object({
  buildingId: id,
  name: requiredText(100),
  order: z.int().min(0).max(10_000).default(0),
  host: askMode.default('optional'),
  email: askMode.default('optional'),
  phone: askMode.default('optional'),
  company: askMode.default('optional'),
  fieldIds: idList(50),
  agreementIds: idList(20),
  photo: askModeOrToggle.default('off'),
  signature: z.boolean().default(false),
  badge: z.boolean().default(false),
  gateSlip: z.enum(['none', 'signIn', 'signOut', 'both']).default('none'),
  ...labelSettings.shape,
  vaccCheck: z.boolean().default(false),
  vaccToleranceDays: z.int().min(0).max(36_500).default(180),
  /** Whether a pass must be signed by a key of a trust list. Without a choice it must, once a list is loaded. */
  vaccTrust: z.enum(['list', 'date']).nullable().default(null),
  /** What a visitor reads under "Denied". */
  vaccMessage: optionalText(500),
  followUpTemplate: optionalText(10_000),
  followUpSubject: optionalText(200),
  /** Counted from the sign-out. */
  followUpDelayMinutes: z.int().min(0).max(43_200).default(0),
  autoSignOut: z.enum(['midnight', 'time', 'hours', 'never']).default('midnight'),
  autoSignOutTime: timeOfDay.default('20:00'),
  autoSignOutHours: z.int().min(1).max(720).default(12),
  translations: translationsOf({ name: text(100), vaccMessage: text(500) }),
});

export const visitorType = visitorTypeInput.extend({ ...recordMeta, photo: askMode });
export type VisitorType = z.output<typeof visitorType>;

/** As the API has it: `photo` is a toggle like the others, and `photoRequired` says whether it can be skipped. */
export const visitorTypeRecord = visitorType.extend({ photo: z.boolean(), photoRequired: z.boolean() });
export type VisitorTypeRecord = z.output<typeof visitorTypeRecord>;

export const visitorTypeBody = visitorTypeInput.extend({
  photo: z.union([z.boolean(), askMode], { error: 'Must be true or false' }).optional(),
  photoRequired: z.boolean().optional(),
});

export const copyVisitorTypeInput = z.object({ buildingId: id });

export const expressButtonInput = z.object({
  visitorTypeId: id,
  label: requiredText(40),
  /** With nobody named, reception is told. */
  notifyUserIds: idList(50),
  /** A courier who stays at the door does not belong in a roll call. */
  countsAsOnSite: z.boolean().default(false),
  translations: translationsOf({ label: text(40) }),
});

export const expressButton = expressButtonInput.extend(recordMeta);
export type ExpressButton = z.output<typeof expressButton>;
