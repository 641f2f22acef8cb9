import type { Capacity } from './channel.model.ts';
import { Rush } from './priority.model.ts';

/** A recipient whose message has been on its way for this long is passed over while they have no room. */
const SLOW_AFTER_MS = 500;

/** What this process is sending on one channel for one account, chat or webhook. */
export class Lane {
  pausedUntil = 0;
  /** Whether this process had the lane when it last asked. */
  isServed = false;
  /** False while the lane may hold leases that nobody will act on, such as those of a process that died. */
  isTidy = false;
  /** Taken, with no outcome stored yet. A lease alone would not do, since a clock can jump past it. */
  readonly unrecorded = new Set<string>();
  readonly rush = new Rush();
  /** Looks again at messages that a rush held back. */
  lookAgain: NodeJS.Timeout | undefined;
  readonly #sending = new Set<{ recipient: string; since: number }>();
  #capacity: Capacity = { slots: 1, perRecipient: 1 };
  #busy = false;
  #again = false;

  get isFull(): boolean {
    return this.#sending.size >= this.#capacity.slots;
  }

  hasRoomFor(recipient: string): boolean {
    return this.#fits(this.#recipients(), recipient);
  }

  /** Gives the way to say that it is over. */
  begin(recipient: string): () => void {
    const entry = { recipient, since: performance.now() };
    this.#sending.add(entry);
    return () => this.#sending.delete(entry);
  }

  /** Passing someone over means reading through all of their queue, so it is done only when nothing else helps. */
  slowRecipients(): string[] {
    const before = performance.now() - SLOW_AFTER_MS;
    const slow = [...this.#sending].filter(({ since }) => since < before).map(({ recipient }) => recipient);
    return [...new Set(slow)].filter((recipient) => !this.hasRoomFor(recipient));
  }

  /** Those of the next messages for which there is room. */
  pick<Row extends { id: string; recipient: string }>(head: Row[], capacity: Capacity): Row[] {
    this.#capacity = capacity;
    const taken = this.#recipients();
    return head.filter(({ id, recipient }) => {
      if (this.unrecorded.has(id)) return false;
      const fits = this.#fits(taken, recipient);
      if (fits) taken.push(recipient);
      return fits;
    });
  }

  /** Runs the step now. If it is already running, it runs once more afterwards, and this gives nothing. */
  takeTurn(step: () => Promise<void>): Promise<void> | undefined {
    this.#again = true;
    return this.#busy ? undefined : this.#run(step);
  }

  #recipients(): string[] {
    return [...this.#sending].map(({ recipient }) => recipient);
  }

  #fits(taken: string[], recipient: string): boolean {
    const { slots, perRecipient } = this.#capacity;
    return taken.length < slots && taken.filter((other) => other === recipient).length < perRecipient;
  }

  async #run(step: () => Promise<void>): Promise<void> {
    this.#busy = true;
    try {
      while (this.#again) {
        // Answers and live events go first, and the wakes of one commit make one step.
        await new Promise(setImmediate);
        this.#again = false;
        await step();
      }
    } finally {
      this.#busy = false;
    }
  }
}
