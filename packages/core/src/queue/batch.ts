import { MAX_SYNC_BYTES } from '../kiosks/index.ts';
import type { QueueEntry } from './ports.ts';

/** Room for the request's envelope and the facts' sequence numbers. */
const ENVELOPE_BYTES = 16 * 1024;

/** Whether a write is in line to be sent. Any other is parked, and waits for staff. */
export const isWaiting = (entry: QueueEntry, buildingId: string): boolean =>
  entry.refusal === null && entry.buildingId === buildingId;

/** The oldest writes that fit one request. The first always goes, so that the server can refuse it by name. */
export function nextBatch(waiting: readonly QueueEntry[], limit: number): QueueEntry[] {
  const batch: QueueEntry[] = [];
  let bytes = ENVELOPE_BYTES;
  for (const entry of waiting.slice(0, limit)) {
    bytes += entry.bytes;
    if (batch.length > 0 && bytes > MAX_SYNC_BYTES) break;
    batch.push(entry);
  }
  return batch;
}
