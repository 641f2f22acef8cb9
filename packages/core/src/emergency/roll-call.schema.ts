import * as z from 'zod';
import { building } from '../buildings/index.ts';
import { id, instant } from '../common/index.ts';
import { alarm, endContent, markContent } from './facts.schema.ts';

/** Times here are milliseconds since 1970, by the server's clock. */
const time = z.int();

const entry = z.object({
  id,
  /** The order in which the server heard of it. */
  serial: z.int(),
  at: time,
  /** The staff device that it was made on, and its number there. Null for a person's own word. */
  device: z.string().nullable(),
  seq: z.int(),
  byName: z.string().nullable(),
});

export const logEntry = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('start'), ...alarm.shape }),
  entry.extend({
    kind: z.literal('mark'),
    ...markContent.shape,
    via: z.enum(['staff', 'sms', 'link']),
    /** A reply, word for word. */
    text: z.string().optional(),
    /** A warden must read it. */
    attention: z.literal(true).optional(),
    /** It came from a number that several people on the list share. */
    shared: z.literal(true).optional(),
  }),
  entry.extend({ kind: z.literal('add'), name: z.string() }),
  entry.extend({ kind: z.literal('end'), ...endContent.shape }),
]);
export type LogEntry = z.output<typeof logEntry>;
export type LogEntryOf<Kind> = Extract<LogEntry, { kind: Kind }>;
export type Mark = LogEntryOf<'mark'>;

/** `waiting` is a message in the queue or the outbox folder: it has reached nobody. */
const reach = z.enum(['noContact', 'waiting', 'failed', 'sent']);
export type Reach = z.output<typeof reach>;

/** A visit, or someone whom a warden added. What does not apply is left out, since the list can be long. */
export const listedPerson = z.object({
  id,
  /** Their marks count for that row, and this one is not shown. */
  aliasOf: id.optional(),
  kind: z.enum(['visitor', 'employee', 'express', 'added']),
  name: z.string(),
  company: z.string().optional(),
  hostName: z.string().optional(),
  phone: z.string().optional(),
  hasPhoto: z.literal(true).optional(),
  held: z.literal(true).optional(),
  inAt: time,
  dueOutAt: time.optional(),
  outAt: time.optional(),
  /** Signed out automatically, and no member of staff has confirmed that they left. */
  unseenOut: z.literal(true).optional(),
  reach: reach.optional(),
});
export type ListedPerson = z.output<typeof listedPerson>;

/** `unconfirmed` alarms nobody until staff say so. */
export const emergencyStatus = z.enum(['running', 'unconfirmed', 'ended']);
export type EmergencyStatus = z.output<typeof emergencyStatus>;

const rollCall = z.object({
  id,
  status: emergencyStatus,
  people: z.array(listedPerson),
  log: z.array(logEntry),
});
export type RollCall = z.output<typeof rollCall>;

const silentKiosk = z.object({ id, label: z.string(), lastSeenAt: instant.nullable() });
export type SilentKiosk = z.output<typeof silentKiosk>;

/** All that a device needs to run one building's roll call without the server. */
export const buildingList = z.object({
  building: building.pick({
    id: true,
    name: true,
    offsets: true,
    exitDiagramUrl: true,
    assemblyPoint: true,
    emergencyTemplates: true,
  }),
  asOf: time,
  /** Whom a start would list. Empty while an emergency runs, since its roll call has them. */
  people: z.array(listedPerson),
  open: z.array(rollCall),
  silentKiosks: z.array(silentKiosk),
  /** When the backup was made that the server was restored from, until an admin has checked the list. */
  restoredFrom: time.optional(),
});
export type BuildingList = z.output<typeof buildingList>;

/** Without `emergencyId`, `people` is news for the building's own list. */
export interface RollCallChange {
  buildingId: string;
  emergencyId?: string;
  people?: ListedPerson[];
  log?: LogEntry[];
  silentKiosks?: SilentKiosk[];
  /** An emergency began, ended or became real: the list must be fetched again. */
  reload?: true;
}
