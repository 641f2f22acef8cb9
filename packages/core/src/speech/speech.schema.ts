import * as z from 'zod';
import { MAX_CLIP_CHARACTERS, MAX_CLIP_SECONDS } from './clip.ts';

/** The model understands no other. */
export const SPEECH_LANGUAGE = 'en';

export const SPEECH_COMMANDS = ['back', 'repeat', 'skip'] as const;
export type SpeechCommand = (typeof SPEECH_COMMANDS)[number];

/** What the question on the screen allows as an answer. The commands are always allowed. */
export const speechField = z.discriminatedUnion('kind', [
  /** One of the staff of the kiosk's building. The value is their id. */
  z.object({ kind: z.literal('host') }),
  /** The value is the option as it was sent. */
  z.object({ kind: z.literal('options'), options: z.array(z.string().min(1).max(200)).min(1).max(500) }),
  /** The value is `yes` or `no`. */
  z.object({ kind: z.literal('yesNo') }),
  /** The value is digits, after a `+` if one was said. */
  z.object({ kind: z.literal('phone') }),
  /** An address made of the visitor's name, at their company or at a large provider. */
  z.object({ kind: z.literal('email'), name: z.string().max(200), company: z.string().max(200).optional() }),
  /** Dictation, which is only ever a draft. A name or a company loses its lead-in, such as "My name is". */
  z.object({ kind: z.literal('text'), of: z.enum(['name', 'company']).optional() }),
]);
export type SpeechField = z.output<typeof speechField>;

export const speechRequest = z.object({
  field: speechField,
  /** From `encodeClip`. */
  audio: z
    .string()
    .max(MAX_CLIP_CHARACTERS, `Must be at most ${MAX_CLIP_SECONDS} seconds long`)
    .regex(/^[A-Za-z0-9+/]*={0,2}$/, 'Must be base64'),
});
export type SpeechRequest = z.output<typeof speechRequest>;

export const speechResult = z.discriminatedUnion('kind', [
  /** One answer stands out. The visitor still confirms it. */
  z.object({ kind: z.literal('proposal'), value: z.string() }),
  /** None does. These are the likeliest, best first. */
  z.object({ kind: z.literal('choices'), values: z.array(z.string()).min(1).max(3) }),
  z.object({ kind: z.literal('command'), command: z.enum(SPEECH_COMMANDS) }),
  /** Silence, or nothing like what the field allows. */
  z.object({ kind: z.literal('nothing') }),
]);
export type SpeechResult = z.output<typeof speechResult>;
