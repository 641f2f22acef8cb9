import { performance } from 'node:perf_hooks';

/** A site with up to this many kiosks never waits. */
export const AT_ONCE = 50;
export const TICK_MS = 100;
const A_TICK = { calm: 15, busy: 1 };
const BUSY_ABOVE = 0.9;

/** Gives the share of the time since it was last asked in which this thread was working. */
function loadMeter(): () => number {
  let mark = performance.eventLoopUtilization();
  return () => {
    const before = mark;
    mark = performance.eventLoopUtilization();
    return performance.eventLoopUtilization(mark, before).utilization;
  };
}

/**
 * A kiosk fetches all its lists as soon as it is told that its socket is ready. Thousands at once would wait
 * longer than they are willing to, and all ask again, so they are told only as fast as the server keeps up.
 */
export function createTurnstile(load = loadMeter()) {
  const waiting = new Set<() => void>();
  let allowance = AT_ONCE;
  let timer: NodeJS.Timeout | undefined;

  function tick() {
    allowance = Math.min(AT_ONCE, allowance + (load() > BUSY_ABOVE ? A_TICK.busy : A_TICK.calm));
    for (const pass of waiting.values().take(allowance)) {
      waiting.delete(pass);
      allowance -= 1;
      pass();
    }
    timer = allowance < AT_ONCE ? setTimeout(tick, TICK_MS).unref() : undefined;
  }

  /** Calls `pass` now or in its turn. If it must wait, this gives the way to leave the line. */
  return (pass: () => void): (() => void) | undefined => {
    if (!timer) timer = setTimeout(tick, TICK_MS).unref();
    if (allowance === 0) {
      waiting.add(pass);
      return () => waiting.delete(pass);
    }
    allowance -= 1;
    pass();
    return undefined;
  };
}
