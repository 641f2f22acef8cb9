import type { RollCallChange } from '../emergency/index.ts';
import type { HostReply } from '../host-replies/index.ts';
import type { Presence } from '../kiosks/index.ts';
import type { Push } from '../notifications/index.ts';
import type { PrintJob } from '../printing/index.ts';
import type { Visit } from '../visits/index.ts';

/** The socket's close code for a credential that is wrong, expired or revoked. */
export const CLOSE_UNAUTHORISED = 4401;

export type LiveEvent =
  | { type: 'ready' }
  | { type: 'ping' }
  /** To staff who may see the visit. */
  | { type: 'visit'; visit: Visit }
  /** To the building's kiosks. */
  | { type: 'presence'; presence: Presence }
  | { type: 'print'; job: PrintJob }
  | { type: 'hostReply'; visitId: string; reply: HostReply }
  /** To the building's kiosks and reception. */
  | ({ type: 'rollCall' } & RollCallChange)
  /** To one user, whose device raises a notification and confirms it. */
  | ({ type: 'push' } & Push)
  /** Something under this API path changed, such as `buildings`, `users` or `watch-entries`. */
  | { type: 'changed'; resource: string };
