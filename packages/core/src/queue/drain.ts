import { isWaiting } from './batch.ts';
import type { SenderPorts } from './ports.ts';
import type { Queue } from './queue.ts';
import { createRound } from './round.ts';

/** Sends a building's waiting writes now, without retrying. Answers false if the server stopped answering. */
export async function drain(queue: Queue, ports: SenderPorts): Promise<boolean> {
  const round = createRound(queue, ports);
  while (queue.entries().some((entry) => isWaiting(entry, ports.buildingId)))
    if ((await round()).kind !== 'answered') return false;
  return true;
}
