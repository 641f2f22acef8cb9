import * as z from 'zod';
import { emergencyTemplate } from '../buildings/index.ts';
import { id, optionalText, requiredText } from '../common/index.ts';

/** `left` is "left earlier", and `missing` undoes another mark. */
export const safety = z.enum(['safe', 'left', 'missing', 'needsHelp']);
export type Safety = z.output<typeof safety>;

export const MAX_REPLACED = 200;

export const alarm = emergencyTemplate.omit({ name: true }).extend({ drill: z.boolean() });
export type Alarm = z.output<typeof alarm>;

export const markContent = z.object({
  personId: id,
  /** Null for a text that decides nothing, and for a warden's word that they have read one. */
  state: safety.nullable(),
  /** The marks that its maker had before them. It overrules these, and no others. */
  replaces: z.array(id).max(MAX_REPLACED),
});

export const addedPerson = z.object({ name: requiredText(200), phone: optionalText(40) });

export const endContent = z.object({
  /** Made without the server, so in ignorance of what others were doing. */
  offline: z.boolean(),
  /** The serial number of the last log entry that the device had. */
  seen: z.int().min(0),
  /** What the device took the emergency for. */
  drill: z.boolean(),
});

/** `byUserId` is whose PIN opened the tablet. */
const envelope = z.object({ id, seq: z.int().min(0), at: z.int(), buildingId: id, byUserId: id.optional() });
/** The id of any of an emergency's starts names it. */
const within = envelope.extend({ emergencyId: id });

const endFact = within.extend({ kind: z.literal('emergencyEnd'), ...endContent.shape });

export const emergencyFact = z.discriminatedUnion('kind', [
  envelope.extend({
    kind: z.literal('emergencyStart'),
    ...alarm.shape,
    /** The unconfirmed emergency for which staff now raise the alarm. */
    confirms: id.optional(),
    /** Its end, if that waits further back in the device's queue. */
    end: endFact.optional(),
  }),
  within.extend({ kind: z.literal('rollCallMark'), ...markContent.shape }),
  /** The fact's id becomes the person's. */
  within.extend({ kind: z.literal('rollCallAdd'), ...addedPerson.shape }),
  endFact,
]);
export type EmergencyFact = z.output<typeof emergencyFact>;
export type EmergencyFactOf<Kind> = Extract<EmergencyFact, { kind: Kind }>;

type Without<T, Keys extends string> = T extends unknown ? Omit<T, Keys> : never;
/** What a warden decides. The device adds the rest. */
export type EmergencyAction = Without<EmergencyFact, keyof z.output<typeof envelope>>;
export type NewEmergencyFact = Without<EmergencyFact, 'seq'>;

const KINDS = new Set<string>(emergencyFact.options.map((option) => option.shape.kind.value));
export const isEmergencyFact = <Fact extends { kind: string }>(
  fact: Fact,
): fact is Extract<Fact, { kind: EmergencyFact['kind'] }> => KINDS.has(fact.kind);
