import * as z from 'zod';
import { id, instant, language, pageQuery } from '../common/index.ts';
import { alarm, MAX_REPLACED, markContent, safety } from './facts.schema.ts';
import { emergencyStatus, listedPerson, logEntry } from './roll-call.schema.ts';
import { DEFAULT_MESSAGE } from './templates.ts';

export const emergencyInput = z.object({
  /** Sending the same id again starts nothing new. */
  id: id.optional(),
  buildingId: id,
  message: alarm.shape.message.default(DEFAULT_MESSAGE),
  drill: z.boolean().default(false),
  evacuate: z.boolean().default(true),
  /** Raises the alarm for this unconfirmed emergency. */
  confirms: id.optional(),
});
export type EmergencyInput = z.output<typeof emergencyInput>;

/** `safe` includes those who left earlier, and `missing` those who need help. */
const headCount = z.object({ safe: z.int(), missing: z.int(), needsHelp: z.int() });
export type HeadCount = z.output<typeof headCount>;

export const emergency = alarm.extend({
  id,
  accountId: id,
  buildingId: id,
  status: emergencyStatus,
  startedBy: id.nullable(),
  startedByName: z.string().nullable(),
  startedAt: instant,
  /** When people were first messaged. Null if they never were. */
  alarmedAt: instant.nullable(),
  endedAt: instant.nullable(),
  endedByName: z.string().nullable(),
  counts: headCount,
});
export type Emergency = z.output<typeof emergency>;

export const emergencyDetail = emergency.extend({
  people: z.array(listedPerson.extend({ state: safety })),
  log: z.array(logEntry),
});
export type EmergencyDetail = z.output<typeof emergencyDetail>;

export const emergencyQuery = pageQuery.extend({
  buildingId: id.optional(),
  status: emergencyStatus.optional(),
});
export type EmergencyQuery = z.output<typeof emergencyQuery>;

/** Without `replaces` it overrules every mark that the server has. */
export const markInput = markContent.partial({ replaces: true }).extend({ state: safety });

const ending = z.object({ confirmMissing: z.boolean().default(false) });
export const endInput = ending.nullish();

/** Any `endedAt` ends it now. A record of a roll call is not backdated. */
export const emergencyPatch = ending.extend({ endedAt: instant });

/** What someone's personal link, or their open pass, tells them. */
export const safetyNotice = alarm.extend({
  code: z.string(),
  over: z.boolean(),
  name: z.string(),
  language,
  buildingName: z.string(),
  assemblyPoint: z.string().nullable(),
  exitDiagramUrl: z.string().nullable(),
  state: safety,
  /** To be sent back with an answer, which then overrules only these. */
  marks: z.array(id),
});
export type SafetyNotice = z.output<typeof safetyNotice>;

export const safetyAnswer = z.object({
  state: z.enum(['safe', 'needsHelp']),
  replaces: z.array(id).max(MAX_REPLACED).default([]),
});
export type SafetyAnswer = z.output<typeof safetyAnswer>;
