import { MAX_FACTS_PER_SYNC, type SyncRequest, type SyncResponse } from '../kiosks/index.ts';
import { isWaiting, nextBatch } from './batch.ts';
import type { QueueEntry, SenderPorts } from './ports.ts';
import type { Queue } from './queue.ts';
import { createReceipts } from './receipts.ts';
import { FAULT, judgeReply, type Verdict } from './reply.ts';
import { withItsEnd } from './roll-call.ts';

/** Makes the function that sends one request: the oldest writes, or a heartbeat when there are none. */
export function createRound(queue: Queue, ports: SenderPorts): () => Promise<Verdict> {
  /** Halved by a failure and doubled by a success, so that a slow link or a strict proxy still gets its fill. */
  let limit = MAX_FACTS_PER_SYNC;
  const receipts = createReceipts(queue, ports);
  const isUnsent = (entry: QueueEntry) => isWaiting(entry, ports.buildingId) && !receipts.has(entry);

  function ask(facts: SyncRequest['facts']): Promise<Verdict> {
    const counts = {
      queueLength: queue.entries().filter(isUnsent).length - facts.length,
      parked: queue.entries().filter((entry) => !isWaiting(entry, ports.buildingId)).length,
    };
    const request = {
      sentAt: ports.clock.now(),
      uptime: ports.uptime?.(),
      facts,
      device: { ...ports.report(), ...counts },
    };
    return ports.send(request).then(judgeReply, () => FAULT);
  }

  /** Answers whether the server had something to say of every write. */
  async function settle(sent: QueueEntry[], { results }: SyncResponse): Promise<boolean> {
    const byId = new Map(results.map((result) => [result.id, result]));
    const presence = results.flatMap((result) => (result.status === 'applied' ? result.presence : []));
    const delivered = sent.filter(({ id }) => byId.get(id)?.status === 'applied');
    if (delivered.length > 0) receipts.add(delivered, presence);
    for (const entry of sent) {
      const result = byId.get(entry.id);
      if (result?.status === 'refused')
        await queue.park(entry, { code: result.code, message: result.message });
    }
    return sent.every(({ id }) => byId.has(id));
  }

  async function sendBatch(): Promise<Verdict> {
    const batch = await queue.read(nextBatch((await queue.scan()).filter(isUnsent), limit));
    const sent = batch.map(({ entry }) => entry);
    const verdict = await ask(batch.map(({ fact }) => withItsEnd(fact, queue.entries())));
    if (verdict.kind === 'answered') {
      limit = Math.min(MAX_FACTS_PER_SYNC, limit * 2);
      return (await settle(sent, verdict.response)) ? verdict : FAULT;
    }
    const [first] = sent;
    if (!first) return verdict;
    limit = Math.ceil(sent.length / 2);
    if (verdict.kind !== 'refused') return verdict;

    // If a request with no writes is refused too, the fault is not in the writes and none is parked.
    const probe = await ask([]);
    if (probe.kind === 'answered' && sent.length === 1) await queue.park(first, verdict.refusal);
    return probe;
  }

  return async () => {
    const verdict = await sendBatch();
    await receipts.clear(verdict.kind === 'answered' && queue.entries().some(isUnsent));
    return verdict;
  };
}
