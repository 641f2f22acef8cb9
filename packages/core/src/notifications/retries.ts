export const MAX_ATTEMPTS = 3;

const WAITS_MS = [5000, 20_000];
const LONGEST_WAIT_MS = 30_000;

/** How long to wait after a message's nth attempt has failed. Null if that was its last. */
export function waitAfterAttempt(attempts: number, persistent: boolean): number | null {
  if (attempts >= MAX_ATTEMPTS && !persistent) return null;
  return WAITS_MS[attempts - 1] ?? LONGEST_WAIT_MS;
}

const [SHORTEST_PAUSE_MS, USUAL_PAUSE_MS, LONGEST_PAUSE_MS] = [1000, 5000, 600_000];

/** The pause that a Retry-After header asks for, in seconds or as a date, within reason. */
export function pauseAskedBy(header: string | undefined, now: number): number {
  const asked = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - now;
  return Number.isNaN(asked)
    ? USUAL_PAUSE_MS
    : Math.min(Math.max(asked, SHORTEST_PAUSE_MS), LONGEST_PAUSE_MS);
}
