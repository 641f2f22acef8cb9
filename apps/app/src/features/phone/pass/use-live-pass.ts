import type { Pass } from '@visitor-sign/core/phone';
import { useEffect, useState } from 'react';
import { isPassing } from '@/api';
import { onWake } from '@/platform/wake';
import { pause } from '../keep-trying';
import { clientWith, entryOf, putPass, type Sitting } from '../sitting/sitting';

/** Longer than the server holds a request when nothing changes. */
const TIMEOUT_MS = 35_000;

/** Follows one pass by long polling. Says whether what it shows may be out of date. */
export function useLivePass(sitting: Sitting, id: string, token: string): { stale: boolean } {
  const [stale, setStale] = useState(false);
  // A request that was open while the phone slept may never be answered, so waking starts a new one.
  const [wakes, setWakes] = useState(0);
  useEffect(() => onWake(() => setWakes((count) => count + 1)), []);

  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    async function follow() {
      for (let failures = 0, waits = wakes === 0; !signal.aborted; ) {
        const query = { after: waits ? entryOf(sitting, id)?.issued?.pass.version : null };
        try {
          const pass = await clientWith(token).get<Pass>('/phone/pass', {
            query,
            signal,
            timeoutMs: TIMEOUT_MS,
          });
          await putPass(sitting, id, pass);
          setStale(false);
          [failures, waits] = [0, true];
        } catch (error) {
          if (signal.aborted) return;
          setStale(true);
          if (!isPassing(error)) return;
          waits = false;
          await pause(++failures, error, signal);
        }
      }
    }
    void follow();
    return () => stop.abort();
  }, [sitting, id, token, wakes]);
  return { stale };
}
