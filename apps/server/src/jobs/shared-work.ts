import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets callers with one key share a run of the work. Each gets a run that began after they asked, so a result
 * is never older than the request for it.
 */
export function sharedWork<Result>(): (key: string, work: () => Promise<Result>) => Promise<Result> {
  const latest = new Map<string, { result: Promise<Result>; begun: boolean }>();
  return (key, work) => {
    const before = latest.get(key);
    if (before && !before.begun) return before.result;
    async function afterTheLast() {
      await before?.result.catch(() => {});
      await nextTurn();
      run.begun = true;
      try {
        return await work();
      } finally {
        if (latest.get(key) === run) latest.delete(key);
      }
    }
    const run = { result: afterTheLast(), begun: false };
    latest.set(key, run);
    return run.result;
  };
}
