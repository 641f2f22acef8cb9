import { setImmediate } from 'node:timers/promises';

/** Time that passes only when a test says so. */
export function manualClock(start = Date.parse('2027-01-11T09:00:00Z')) {
  let now = start;
  const timers = new Set<{ at: number; call: () => void }>();
  return {
    now: () => now,
    after(ms: number, call: () => void) {
      const timer = { at: now + ms, call };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async pass(ms: number) {
      const until = now + ms;
      for (;;) {
        await setImmediate();
        const [next] = [...timers].sort((a, b) => a.at - b.at);
        if (!next || next.at > until) break;
        timers.delete(next);
        now = next.at;
        next.call();
      }
      now = until;
    },
  };
}
