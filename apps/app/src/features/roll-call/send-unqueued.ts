import type { NewEmergencyFact } from '@visitor-sign/core/emergency';
import type { SyncResponse } from '@visitor-sign/core/kiosks';
import type { Client } from '@/api';

/** For when the queue cannot be written: a full disk must not stop an alarm that the server could raise. */
export async function sendUnqueued(api: Client, path: string, fact: NewEmergencyFact): Promise<void> {
  const { results } = await api.post<SyncResponse>(path, {
    sentAt: Date.now(),
    facts: [{ ...fact, seq: 0 }],
  });
  if (results[0]?.status !== 'applied') throw new Error('The server did not take it');
}
