import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

export const START = Date.parse('2027-01-11T09:00:00Z');

const MODULUS = 2 ** 31 - 1;

type Timer = { at: number; call: () => unknown };
export type World = ReturnType<typeof createWorld>;

/** The true time, and all the chance, of one schedule. Nothing happens in it but what it is told to run. */
export function createWorld(seed: number) {
  // Neighbouring seeds would otherwise begin with much the same draws.
  let state = (hash('sha1', `${seed}`, 'buffer').readUInt32BE() % (MODULUS - 1)) + 1;
  function random() {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }
  const timers = new Set<Timer>();

  const world = {
    seed,
    now: START,
    /** While it lasts, networks, disks and the server fail. */
    storm: true,
    story: [] as string[],
    tell: (line: string) => world.story.push(`${new Date(world.now).toISOString().slice(8, 23)} ${line}`),
    random,
    id: () => `${world.between(36 ** 4, 36 ** 5).toString(36)}-${seed}-${state % 1000}`,
    chance: (odds: number) => random() < odds,
    mishap: (odds: number) => world.storm && random() < odds,
    between: (low: number, high: number) => Math.floor(low + random() * (high - low)),
    pick: <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)],

    after(ms: number, call: () => unknown) {
      const timer = { at: world.now + Math.ceil(ms), call };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async pass(ms: number) {
      const until = world.now + ms;
      for (;;) {
        await setImmediate();
        let next: Timer | undefined;
        for (const timer of timers) if (timer.at <= until && (!next || timer.at < next.at)) next = timer;
        if (!next) break;
        timers.delete(next);
        world.now = Math.max(world.now, next.at);
        await next.call();
      }
      world.now = until;
    },
  };
  return world;
}
