import { CompiledQuery } from 'kysely';
import type { Transaction } from './database.ts';
import type { Sql } from './tables.ts';

/** Keeps one commit short enough that requests behind it are not kept waiting. */
const MAX_BATCH = 200;

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');
export const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
export const UNDO = CompiledQuery.raw('rollback to savepoint job');

interface Job {
  /** Gives what is to be done after the commit. */
  run(sql: Sql): Promise<() => void>;
  reject(error: unknown): void;
}

/** Runs a commit's effects. It is given the first row of the last statement that began the transaction. */
type Settle<Row> = (opening: Row, effects: () => void) => void;

async function runBatch<Row>(sql: Sql, begin: readonly CompiledQuery[], batch: Job[], settle: Settle<Row>) {
  const outcomes: (() => void)[] = [];
  try {
    let opening: unknown;
    for (const statement of begin) [opening] = (await sql.executeQuery(statement)).rows;
    for (const job of batch) {
      await sql.executeQuery(SAVEPOINT);
      try {
        const outcome = await job.run(sql);
        // On PostgreSQL, this is where the failure of a job's last statement shows.
        await sql.executeQuery(RELEASE);
        outcomes.push(outcome);
      } catch (error) {
        // A full disk ends the whole transaction, and then the job's own error is the one to report.
        await sql.executeQuery(UNDO).catch(() => Promise.reject(error));
        await sql.executeQuery(RELEASE);
        outcomes.push(() => job.reject(error));
      }
    }
    await sql.executeQuery(COMMIT);
    return () =>
      settle(opening as Row, () => {
        for (const outcome of outcomes) outcome();
      });
  } catch (error) {
    // There is nothing to roll back if the database has already done so.
    await sql.executeQuery(ROLLBACK).catch(() => {});
    throw error;
  }
}

/**
 * One writer that gathers the jobs of an event-loop turn into one transaction, so that they share the wait
 * for the disk. Each has a savepoint, so one that fails takes no other with it.
 */
export function groupCommit<Row>(
  writer: Sql,
  beginStatements: readonly string[],
  onError: (error: Error) => void,
  settle: Settle<Row> = (_opening, effects) => effects(),
) {
  const begin = beginStatements.map((statement) => CompiledQuery.raw(statement));
  const queue: Job[] = [];
  let draining: Promise<void> | undefined;

  /** The write stands whatever its effect does, and so must the others of its commit. */
  function runEffect(effect: () => void): void {
    try {
      effect();
    } catch (error) {
      onError(error as Error);
    }
  }

  async function drain(): Promise<void> {
    do {
      await new Promise(setImmediate);
      const batch = queue.splice(0, MAX_BATCH);
      const finish = await writer
        .connection()
        .execute((sql) => runBatch(sql, begin, batch, settle))
        .catch((error) => () => {
          for (const job of batch) job.reject(error);
        });
      finish();
    } while (queue.length > 0);
    draining = undefined;
  }

  function write<T>(job: (tx: Transaction) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      async function run(sql: Sql) {
        const effects: (() => void)[] = [];
        const result = await job({ sql, afterCommit: (effect) => effects.push(effect) });
        return () => {
          resolve(result);
          for (const effect of effects) runEffect(effect);
        };
      }
      queue.push({ run, reject });
      draining ??= drain();
    });
  }

  return { write, idle: async () => draining };
}
