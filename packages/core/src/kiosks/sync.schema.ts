import * as z from 'zod';
import { id } from '../common/index.ts';
import { emergencyFact } from '../emergency/index.ts';
import { printReport } from '../printing/index.ts';
import { arrival } from '../visits/index.ts';
import { presence } from './cache.schema.ts';
import { deviceReport } from './kiosks.schema.ts';
import { factOrigin, uptime } from './origin.schema.ts';

export const MAX_FACTS_PER_SYNC = 200;
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;

/** The code of a refusal that is the server's own fault. The tablet sends that fact again by itself. */
export const SERVER_FAULT = 'server_fault';

/** `seq` counts up on one device. `at` is that device's own clock, in milliseconds, uncorrected. */
const envelope = z.object({ id, seq: z.int().min(0), at: z.int() });

/** What every kind of fact says of when and where it happened. */
export const factStamp = envelope.extend({ kind: z.string(), origin: factOrigin.optional() });

/** Something that happened at the door. A sign-in's id becomes the visit's. */
export const fact = z.discriminatedUnion('kind', [
  envelope.extend({ kind: z.literal('signIn'), arrival }),
  envelope.extend({ kind: z.literal('signOut'), visitId: id }),
  /** A group stopped before the person who was to be its last. */
  envelope.extend({ kind: z.literal('groupEnd'), groupId: id }),
  ...emergencyFact.options,
  envelope.extend({ kind: z.literal('print'), report: printReport }),
]);
export type Fact = z.output<typeof fact>;
export type FactInput = z.input<typeof fact>;

export const syncRequest = z.object({
  /** The device's clock as it sends, from which the server measures its skew. */
  sentAt: z.int(),
  uptime: uptime.optional(),
  /** Each is checked by itself, so that a bad one holds up no other. */
  facts: z.array(z.looseObject({ id })).max(MAX_FACTS_PER_SYNC).default([]),
  device: deviceReport.default({}),
});
export type SyncRequest = z.output<typeof syncRequest>;

export const factResult = z.discriminatedUnion('status', [
  /** `presence` is the present state of the visit that the fact made or named, and of any that it changed. */
  z.object({ id, status: z.literal('applied'), presence: z.array(presence) }),
  z.object({ id, status: z.literal('refused'), code: z.string(), message: z.string() }),
]);
export type FactResult = z.output<typeof factResult>;

export const syncResponse = z.object({ serverTime: z.int(), results: z.array(factResult) });
export type SyncResponse = z.output<typeof syncResponse>;
