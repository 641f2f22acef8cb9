import pg from 'pg';
import { type Answer, Batch, type Kept } from './postgres-batch.ts';
import { builtOnce } from './prepared.ts';

const NO_ANSWER: Answer = { command: '', rowCount: 0, rows: [] };

/** With this many values it is sent at once, so that the database stores it while the next is made. */
const LARGE_STATEMENT = 1000;

/**
 * Saves round trips, which are most of what a write costs. Statements that are built once keep their plans, and
 * those that are asked for together travel together. Inside a transaction, those that give no rows go with the
 * next one that is waited for, which fails with their error. It needs the `pipeline` option.
 */
export class BatchingClient extends pg.Client {
  readonly #kept: Kept = new Map();
  #unsent: Batch | undefined;
  #unanswered: Promise<Answer[]>[] = [];

  override query = ((text: string, values: readonly unknown[] = []) => {
    if (text.startsWith('rollback')) this.#forgetUnanswered();
    const statement = builtOnce(text);
    this.#unsent ??= new Batch(this.#kept);
    const batch = this.#unsent;
    const place = batch.statements.push({ text, values, name: statement?.name }) - 1;
    // A savepoint's release is waited for only to hear of the statements before it.
    const isIdleRelease = place === 0 && this.#unanswered.length === 0 && text.startsWith('release');
    if (!(statement?.givesNoRows || isIdleRelease) || this.getTransactionStatus() !== 'T')
      return this.#answerOf(batch, place);
    if (values.length >= LARGE_STATEMENT) this.#sendAhead();
    return NO_ANSWER;
  }) as unknown as pg.Client['query'];

  async #answerOf(batch: Batch, place: number): Promise<Answer | undefined> {
    process.nextTick(() => this.#unsent === batch && this.#send());
    if (this.#unanswered.length > 0) {
      batch.answers.catch(() => {});
      for (const earlier of this.#unanswered.splice(0)) await earlier;
    }
    return (await batch.answers)[place];
  }

  #send(): void {
    if (this.#unsent) super.query(this.#unsent);
    this.#unsent = undefined;
  }

  #sendAhead(): void {
    if (!this.#unsent) return;
    this.#unsent.answers.catch(() => {});
    this.#unanswered.push(this.#unsent.answers);
    this.#send();
  }

  /** What is being undone no longer matters. It travels apart, since its failure would skip the undoing. */
  #forgetUnanswered(): void {
    this.#sendAhead();
    this.#unanswered = [];
  }
}
