/** Lower goes first, on every channel and in the modem's folder. */
export const PRIORITY = { emergency: 0, emergencyRepeat: 1, urgent: 10, usual: 20, low: 25 } as const;

/** A rush is this many new messages since the lane last started some, and it is over after this much quiet. */
const RUSH_MESSAGES = 20;
export const RUSH_QUIET_MS = 50;
const LONGEST_WAIT_MS = 500;

/**
 * While sign-ins come faster than their alerts can be written, the sign-ins go first, since the list of who is
 * inside depends on them. The last alert is sent no later for it. Urgent messages never wait.
 */
export class Rush {
  #messages = 0;
  #latestAt = 0;
  #startedAt = Number.NEGATIVE_INFINITY;

  noteQueued(now: number): void {
    this.#messages++;
    this.#latestAt = now;
  }

  noteStarted(now: number): void {
    this.#messages = 0;
    this.#startedAt = now;
  }

  holdsBack(priority: number, now: number): boolean {
    return (
      priority >= PRIORITY.usual &&
      this.#messages >= RUSH_MESSAGES &&
      now - this.#latestAt < RUSH_QUIET_MS &&
      now - this.#startedAt < LONGEST_WAIT_MS
    );
  }
}
