import { cache } from '@/platform/cache';

let turn: Promise<unknown> = Promise.resolve();
let written = turn;

/** In the order asked. A browser that refuses storage still signs in, and only forgets on a reload. */
function inTurn<T>(work: () => Promise<T>): Promise<T | undefined> {
  const done = turn.then(work).catch(() => undefined);
  turn = done;
  written = done;
  return done;
}

/** Reads wait for earlier writes but not for each other, since the first question waits for several. */
function afterWrites<T>(read: () => Promise<T>): Promise<T | undefined> {
  const done = written.then(read).catch(() => undefined);
  turn = turn.then(() => done);
  return done;
}

/** One value in the phone's storage. */
export function kept<T>(name: string) {
  const key = `phone/${name}`;
  let latest: T | undefined;
  return {
    read: () => afterWrites(() => cache.get<T>(key)),
    /** Of a burst of keystrokes, only the last is written. */
    write(value: T | undefined) {
      latest = value;
      return inTurn(async () => {
        if (latest === value) await (value === undefined ? cache.remove(key) : cache.set(key, value));
      });
    },
    /** Starts from what is stored, which another tab may have changed. */
    change: (change: (stored: T | undefined) => T) =>
      inTurn(async () => cache.set(key, change(await cache.get<T>(key)))),
  };
}
