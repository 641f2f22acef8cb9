/** How long a commit's news may be behind, before its process is taken to have died without sending it. */
export const PATIENCE_MS = 3000;

/**
 * Commits are numbered without gaps, and each process sends the news of its own after the commit. This passes
 * the news on in the order of the numbers, and says so when some never comes.
 */
export class CommitOrder<News> {
  readonly #waiting = new Map<number, News>();
  readonly #pass: (news: News) => void;
  readonly #onGap: () => void;
  #passed = 0;
  #latest = 0;
  #timer: NodeJS.Timeout | undefined;

  constructor(pass: (news: News) => void, onGap: () => void) {
    this.#pass = pass;
    this.#onGap = onGap;
  }

  /** News that comes after its gap is dropped, since whoever loaded afresh then has seen that commit. */
  add(commit: number, news: News): void {
    if (commit > this.#passed) this.#waiting.set(commit, news);
    this.expect(commit);
  }

  /** Notes that this commit has been made. */
  expect(commit: number): void {
    this.#latest = Math.max(this.#latest, commit);
    while (this.#waiting.has(this.#passed + 1)) {
      this.#stopTimer();
      this.#passed += 1;
      const news = this.#waiting.get(this.#passed) as News;
      this.#waiting.delete(this.#passed);
      this.#pass(news);
    }
    if (this.#latest > this.#passed)
      this.#timer ??= setTimeout(() => this.startAfter(this.#latest), PATIENCE_MS).unref();
  }

  /** Gives up on everything up to this commit, as a gap. */
  startAfter(commit: number): void {
    this.#stopTimer();
    for (const number of this.#waiting.keys()) if (number <= commit) this.#waiting.delete(number);
    this.#passed = commit;
    this.#latest = commit;
    this.#onGap();
    this.expect(Math.max(commit, ...this.#waiting.keys()));
  }

  /** A database that comes back from a standby or a backup may count from an earlier number. */
  forget(): void {
    this.#waiting.clear();
    this.startAfter(0);
  }

  #stopTimer(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
  }
}
