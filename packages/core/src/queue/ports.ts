import type { NewEmergencyFact } from '../emergency/index.ts';
import type { DeviceReport, FactInput, FactOrigin, Presence, SyncRequest, Uptime } from '../kiosks/index.ts';

type WithoutSeq<T> = T extends unknown ? Omit<T, 'seq'> : never;

/** A fact before the device's storage has numbered it. */
export type NewFact = WithoutSeq<FactInput> & { origin?: FactOrigin };

export interface Refusal {
  code: string;
  message: string;
}

/** All that stays in memory of a queued write. Its body, with any photo, is read only to be sent. */
export interface QueueEntry {
  seq: number;
  id: string;
  kind: NewFact['kind'];
  at: number;
  /** A tablet that is paired again elsewhere must not report these people there. */
  buildingId: string;
  bytes: number;
  /** Whom a sign-in puts on site. */
  enters: Presence | null;
  /** The visit that a sign-out closes. */
  leaves: string | null;
  /** What a warden needs of whoever enters. */
  contact?: { phone?: string; hostUserId?: string };
  /** The whole of a roll call's fact, which is small. */
  emergency?: NewEmergencyFact;
  /** Set while the write is parked. */
  refusal: Refusal | null;
}

/** Each call is atomic, and resolves only once its change is on disk. Several senders may share one. */
export interface QueueStorage {
  /** Answers with a sequence number higher than any that it has given before. */
  append(entry: Omit<QueueEntry, 'seq'>, body: string): Promise<number>;
  /** In order of their numbers. */
  entriesAfter(seq: number): Promise<QueueEntry[]>;
  /** Null for a write that is gone. */
  bodies(seqs: number[]): Promise<(string | null)[]>;
  /** Does nothing to a write that is gone. */
  update(entry: QueueEntry): Promise<void>;
  remove(seqs: number[]): Promise<void>;
}

export interface SyncReply {
  status: number;
  body: unknown;
  retryAfterMs?: number | null;
}

export interface Clock {
  now(): number;
  /** Answers with a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

export interface SenderPorts {
  buildingId: string;
  /** Rejects when no answer came. */
  send(request: SyncRequest): Promise<SyncReply>;
  clock: Clock;
  uptime?(): Uptime;
  random(): number;
  report(): DeviceReport;
  /** Writes leave the queue only once this has resolved, so that a crash takes nobody off the tablet's list. */
  keep(presence: Presence[], delivered: QueueEntry[]): Promise<void>;
  onLink(link: Link): void;
}

/** How the last attempt ended. `skew` is server time minus device time, and `more` whether writes still wait. */
export type Link =
  | { state: 'online'; at: number; skew: number; more: boolean }
  | { state: 'offline' }
  | { state: 'unauthorised' };
