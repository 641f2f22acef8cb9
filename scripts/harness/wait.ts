import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until there is an answer. `describe` says what was awaited, for when none comes. */
export async function waitFor<T>(
  find: () => T | undefined | Promise<T | undefined>,
  describe: () => string,
  timeoutMs = 30_000,
): Promise<T> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const found = await find();
    if (found !== undefined) return found;
    await sleep(25);
  }
  throw new Error(`Waited ${timeoutMs / 1000} s for ${describe()}`);
}
