import { backoff } from '@visitor-sign/core/queue';

/** Gives a function that runs `load`: one at a time, once more if asked meanwhile, and until it works. */
export function refresher(load: () => Promise<void>, signal: AbortSignal): () => void {
  let running = false;
  let wanted = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function run() {
    running = true;
    while (wanted && !signal.aborted) {
      wanted = false;
      failures = await load().then(
        () => 0,
        () => failures + 1,
      );
    }
    running = false;
    if (failures > 0 && !signal.aborted) timer = setTimeout(refresh, backoff(failures, Math.random()));
  }

  function refresh() {
    clearTimeout(timer);
    wanted = true;
    if (!running) void run();
  }
  return refresh;
}
