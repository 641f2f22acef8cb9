import { EventEmitter } from 'node:events';
import { CommitOrder } from './commit-order.ts';
import { Duties } from './duties.ts';
import { Link } from './link.ts';
import type { Peers } from './peers.ts';

type Note = [topic: string, data: unknown];
/** One commit's broadcasts, or with no number, what belongs to no commit. */
type Letter = { commit?: number; notes: Note[] };

/** Every process is heard at each beat. One that has heard nobody for this long sends only its beats. */
const ALONE_AFTER_MS = 20_000;
const GAP = Symbol('gap');

export class PostgresPeers implements Peers {
  readonly #listeners = new EventEmitter();
  readonly #order = new CommitOrder<Note[]>(
    (notes) => this.#pass(notes),
    () => this.#listeners.emit(GAP),
  );
  readonly #link: Link;
  readonly #duties: Duties;
  readonly #onError: (error: Error) => void;
  #ofCommit: Note[] | undefined;
  #unsent: Letter[] = [];
  #sending: Promise<void> | undefined;
  #heardAt = performance.now();

  constructor(url: string, onError: (error: Error) => void) {
    this.#onError = onError;
    this.#link = new Link(url, {
      opened: async (query) => {
        this.#heardAt = performance.now();
        await this.#duties.takeBack(query);
        this.#order.startAfter(await this.#greet());
      },
      beat: async () => this.#order.expect(await this.#greet()),
      heard: (text) => this.#hear(text),
      lost: (error) => {
        onError(error);
        this.#order.forget();
      },
    });
    this.#duties = new Duties(this.#link);
  }

  open = () => this.#link.open();
  claim = (duty: string) => this.#duties.claim(duty);
  release = (duty: string) => this.#duties.release(duty);

  get isLinked(): boolean {
    return this.#link.isUp;
  }

  listen<Data>(topic: string, listener: (data: Data) => void): void {
    this.#listeners.on(topic, listener);
  }

  onGap(listener: () => void): void {
    this.#listeners.on(GAP, listener);
  }

  tell(topic: string, data: unknown): void {
    this.#post({ notes: [[topic, data]] });
  }

  broadcast(topic: string, data: unknown): void {
    if (this.#ofCommit) return void this.#ofCommit.push([topic, data]);
    this.tell(topic, data);
    this.#listeners.emit(topic, data);
  }

  /** Runs a commit's effects. Even one with no news is posted, since the others wait for its number. */
  settle(commit: number, effects: () => void): void {
    const notes: Note[] = [];
    this.#ofCommit = notes;
    effects();
    this.#ofCommit = undefined;
    this.#post({ commit, notes });
    this.#order.add(commit, notes);
  }

  async close(): Promise<void> {
    await this.#sending;
    await this.#link.close();
  }

  /** Lets the others know that they have company, and gives the latest commit's number. */
  async #greet(): Promise<number> {
    await this.#link.send('[]');
    const [row] = await this.#link.query<{ commits: number }>('select commits from commit_count');
    return row?.commits ?? 0;
  }

  #pass(notes: Note[]): void {
    for (const [topic, data] of notes) this.#listeners.emit(topic, data);
  }

  #hear(text: string): void {
    this.#heardAt = performance.now();
    try {
      for (const { commit, notes } of JSON.parse(text) as Letter[])
        if (commit === undefined) this.#pass(notes);
        else this.#order.add(commit, notes);
    } catch (error) {
      this.#onError(error as Error);
    }
  }

  /** A commit that goes unsent is missed by its number, so nothing need be kept for later. */
  #post(letter: Letter): void {
    if (!this.#link.isUp || performance.now() - this.#heardAt > ALONE_AFTER_MS) return;
    this.#unsent.push(letter);
    this.#sending ??= this.#send();
  }

  /** What gathers during one query goes together in the next. */
  async #send(): Promise<void> {
    // The rest of this turn's letters join the first.
    await null;
    while (this.#unsent.length > 0)
      await this.#link.send(JSON.stringify(this.#unsent.splice(0))).catch(() => {});
    this.#sending = undefined;
  }
}
