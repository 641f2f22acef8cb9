import { backoff } from '@visitor-sign/core/queue';
import { ApiError } from '@/api';
import { onWake } from '@/platform/wake';

/** Someone is standing at a door, so the waits stay short. */
const MOST_DOUBLINGS = 4;

/** Waits after a failure, but not past the moment when the phone is back online or in the hand. */
export function pause(failures: number, error: unknown, signal: AbortSignal): Promise<void> {
  const asked = error instanceof ApiError ? error.retryAfterMs : undefined;
  return new Promise((resolve) => {
    const timer = setTimeout(end, asked ?? backoff(Math.min(failures, MOST_DOUBLINGS), Math.random()));
    const stopListening = onWake(end);
    signal.addEventListener('abort', end);
    function end() {
      clearTimeout(timer);
      stopListening();
      signal.removeEventListener('abort', end);
      resolve();
    }
  });
}
