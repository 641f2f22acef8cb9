import { SERVER_FAULT } from '../kiosks/index.ts';
import { MINUTE } from '../time/index.ts';
import { backoff } from './backoff.ts';
import { isWaiting } from './batch.ts';
import type { SenderPorts } from './ports.ts';
import type { Queue } from './queue.ts';
import { FAULT } from './reply.ts';
import { createRound } from './round.ts';

export const HEARTBEAT = MINUTE;
const LONGEST_RETRY_AFTER = 10 * MINUTE;

export interface Sender {
  /** Tries now instead of waiting, unless the server has asked for a pause. */
  wake(): void;
  stop(): void;
}

/** Delivers the queue, one request at a time, until it is stopped or its credential is refused. */
export function startSender(queue: Queue, ports: SenderPorts): Sender {
  const { clock } = ports;
  const round = createRound(queue, ports);
  let state: 'idle' | 'sending' | 'woken' | 'holding' | 'stopped' = 'idle';
  let failures = 0;
  let cancel = () => {};
  let faultsRetriedAt = clock.now();

  function schedule(ms: number) {
    cancel();
    cancel = clock.after(ms, () => {
      state = 'sending';
      void attempt();
    });
  }

  /** A write that the server failed on waits beside the line, so that it holds up no other. */
  async function retryFaults() {
    if (Math.abs(clock.now() - faultsRetriedAt) < HEARTBEAT) return;
    faultsRetriedAt = clock.now();
    if (queue.entries().some(({ refusal }) => refusal?.code === SERVER_FAULT)) await queue.unparkAll();
  }

  async function attempt() {
    // A failing disk is waited out like a failing network.
    const verdict = await retryFaults()
      .then(round)
      .catch(() => FAULT);
    if (state === 'stopped') return;
    const woken = state === 'woken';
    state = 'idle';

    if (verdict.kind === 'unauthorised') {
      state = 'stopped';
      ports.onLink({ state: 'unauthorised' });
    } else if (verdict.kind === 'answered') {
      failures = 0;
      const more = queue.entries().some((entry) => isWaiting(entry, ports.buildingId));
      schedule(more ? 0 : HEARTBEAT);
      const at = verdict.response.serverTime;
      ports.onLink({ state: 'online', at, skew: at - clock.now(), more });
    } else {
      failures += 1;
      const pause = verdict.kind === 'fault' ? Math.min(verdict.retryAfterMs, LONGEST_RETRY_AFTER) : 0;
      if (pause > 0) state = 'holding';
      schedule(pause + backoff(woken ? 1 : failures, ports.random()));
      ports.onLink({ state: 'offline' });
    }
  }

  schedule(0);
  return {
    wake() {
      if (state === 'sending') state = 'woken';
      else if (state === 'idle') schedule(0);
    },
    stop() {
      state = 'stopped';
      cancel();
    },
  };
}
