import { randomUUID } from 'node:crypto';
import { MAX_FACTS_PER_SYNC, type SyncResponse } from '@visitor-sign/core/kiosks';
import type { ArrivalInput } from '@visitor-sign/core/visits';
import type { Api } from '../harness/api.ts';
import { pairKiosk } from '../harness/site.ts';

export type Stay = { arrival: ArrivalInput; inAt: number; outAt?: number };

export async function sendFacts(kiosk: Api, facts: object[]) {
  for (let at = 0; at < facts.length; at += MAX_FACTS_PER_SYNC) {
    const batch = { sentAt: Date.now(), facts: facts.slice(at, at + MAX_FACTS_PER_SYNC) };
    const { results } = await kiosk.post<SyncResponse>('/device/sync', batch);
    const refused = results.find((result) => result.status === 'refused');
    if (refused) throw new Error(`The server refused a sample record: ${refused.message}`);
  }
}

/** Sends stays through a kiosk that is paired for the purpose, so that they keep their times at the door. */
export async function replayStays(api: Api, entryPointId: string, stays: Stay[]) {
  const kiosk = await pairKiosk(api, entryPointId);
  const facts = stays
    .flatMap(({ arrival, inAt, outAt }) => {
      const signIn = { id: randomUUID(), kind: 'signIn', at: inAt, arrival };
      return outAt
        ? [signIn, { id: randomUUID(), kind: 'signOut', at: outAt, visitId: signIn.id }]
        : [signIn];
    })
    .toSorted((a, b) => a.at - b.at)
    .map((fact, seq) => ({ ...fact, seq }));
  await sendFacts(kiosk, facts);
  await kiosk.delete('/device');
}
