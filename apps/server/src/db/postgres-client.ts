import pg from 'pg';
import { SAVEPOINT, UNDO } from './group-commit.ts';
import { builtOnce } from './prepared.ts';

const NO_ROWS = { rows: [] };

/**
 * Saves round trips, which are most of what a write costs. Statements that are built once keep their plans.
 * Inside a transaction, those that give no rows are not waited for: the next one that is, at the latest the
 * commit, fails with their error. It needs the `pipeline` option, and takes only text and values.
 */
export class PipeliningClient extends pg.Client {
  #unanswered: Promise<unknown>[] = [];

  override query = (async (text: string, values?: unknown[]) => {
    const statement = builtOnce(text);
    const answer = super.query({ name: statement?.name, text, values });
    if ((text === SAVEPOINT.sql || statement?.givesNoRows) && this.getTransactionStatus() === 'T') {
      answer.catch(() => {});
      this.#unanswered.push(answer);
      return NO_ROWS;
    }
    const earlier = this.#unanswered.splice(0);
    // What is being undone no longer matters.
    if (earlier.length > 0 && text !== UNDO.sql) {
      for (const outcome of await Promise.allSettled([...earlier, answer]))
        if (outcome.status === 'rejected') throw outcome.reason;
    }
    return answer;
  }) as pg.Client['query'];
}
