import type { Capacity } from './channel.model.ts';

/** A recipient whose message has been on its way for this long is passed over until it is through. */
const SLOW_AFTER_MS = 500;

/** What this process is sending on one channel for one account, chat or webhook. */
export class Lane {
  pausedUntil = 0;
  /** Taken, with no outcome stored yet. A lease alone would not do, since a clock can jump past it. */
  readonly unrecorded = new Set<string>();
  readonly #sending = new Set<{ recipient: string; since: number }>();
  #slots = 1;
  #busy = false;
  #again = false;

  get isFull(): boolean {
    return this.#sending.size >= this.#slots;
  }

  /** Gives the way to say that it is over. */
  begin(recipient: string): () => void {
    const entry = { recipient, since: performance.now() };
    this.#sending.add(entry);
    return () => this.#sending.delete(entry);
  }

  slowRecipients(): string[] {
    const before = performance.now() - SLOW_AFTER_MS;
    return [...this.#sending].filter(({ since }) => since < before).map(({ recipient }) => recipient);
  }

  /** Those of the next messages for which there is room. */
  pick<Row extends { id: string; recipient: string }>(head: Row[], { slots, perRecipient }: Capacity): Row[] {
    this.#slots = slots;
    const taken = [...this.#sending].map(({ recipient }) => recipient);
    return head.filter(({ id, recipient }) => {
      if (this.unrecorded.has(id)) return false;
      const fits = taken.length < slots && taken.filter((other) => other === recipient).length < perRecipient;
      if (fits) taken.push(recipient);
      return fits;
    });
  }

  /** Runs the step now. If it is already running, it runs once more afterwards, and this gives nothing. */
  takeTurn(step: () => Promise<void>): Promise<void> | undefined {
    this.#again = true;
    return this.#busy ? undefined : this.#run(step);
  }

  async #run(step: () => Promise<void>): Promise<void> {
    this.#busy = true;
    try {
      while (this.#again) {
        this.#again = false;
        await step();
      }
    } finally {
      this.#busy = false;
    }
  }
}
