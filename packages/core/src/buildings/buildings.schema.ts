import * as z from 'zod';
import {
  id,
  mediaUrl,
  optional,
  optionalText,
  recordMeta,
  requiredText,
  timeOfDay,
} from '../common/index.ts';
import { phoneCountries } from '../contacts/index.ts';
import { printerSettings } from '../printers/index.ts';
import { offsets, timeZone } from '../time/index.ts';

const country = z
  .string()
  .toUpperCase()
  .refine((code) => phoneCountries().includes(code), 'Must be a two-letter country code such as GB');

/** `day` is 0 for Sunday. A span whose end is not after its start runs past midnight. */
const openingSpan = z.object({ day: z.int().min(0).max(6), from: timeOfDay, to: timeOfDay });
export type OpeningSpan = z.output<typeof openingSpan>;

export const MAX_EMERGENCY_MESSAGE = 300;
export const MAX_EMERGENCY_TEMPLATES = 6;

export const emergencyTemplate = z.object({
  name: requiredText(40),
  message: requiredText(MAX_EMERGENCY_MESSAGE),
  /** False where people must stay inside, so that nothing sends them to the exits. */
  evacuate: z.boolean().default(true),
});
export type EmergencyTemplate = z.output<typeof emergencyTemplate>;

export const buildingInput = z.object({
  name: requiredText(100),
  timezone: timeZone,
  /** For phone numbers typed without a country code. */
  country: optional(country),
  /** Shown to a visitor who must wait while the tablet cannot reach the server. */
  receptionPhone: optionalText(40),
  /** Whether employees who pick their name must also type their PIN. */
  employeePin: z.boolean().default(false),
  /** Whether visitors may sign in on their own phones, by a kiosk's or a poster's code. */
  phoneSignIn: z.boolean().default(true),
  /** Whether kiosks offer the spoken sign-in. They do so only while the server has the speech model. */
  voiceSignIn: z.boolean().default(true),
  openingHours: z
    .array(openingSpan)
    .max(28)
    .default(() => [1, 2, 3, 4, 5].map((day) => ({ day, from: '08:00', to: '18:00' }))),
  exitDiagramUrl: optional(mediaUrl),
  assemblyPoint: optionalText(100),
  emergencyTemplates: z.array(emergencyTemplate).max(MAX_EMERGENCY_TEMPLATES).default([]),
});

export const building = buildingInput.extend({ ...recordMeta, offsets });
export type Building = z.output<typeof building>;

export const entryPointInput = z.object({
  buildingId: id,
  name: requiredText(100),
  ...printerSettings.shape,
});

export const entryPoint = entryPointInput.extend(recordMeta);
export type EntryPoint = z.output<typeof entryPoint>;
