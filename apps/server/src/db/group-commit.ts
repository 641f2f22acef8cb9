import type { CompiledQuery } from 'kysely';
import type { Gathering, Transaction } from './database.ts';
import { execute, holdConnection } from './held-connection.ts';
import { fixed } from './prepared.ts';
import type { Sql } from './tables.ts';

/** Keeps one commit short enough that requests behind it are not kept waiting. */
const MAX_BATCH = 200;
const MAX_TURNS = 4;

const COMMIT = fixed('commit');
const ROLLBACK = fixed('rollback');

const savepoint = (name: string) => ({
  set: fixed(`savepoint ${name}`, { givesNoRows: true }),
  release: fixed(`release savepoint ${name}`),
  undo: fixed(`rollback to savepoint ${name}`),
});

/** Jobs have them by turns, so that one can never undo the job before it, should that one's release have failed. */
const [EVEN, ODD] = [savepoint('even'), savepoint('odd')];

interface Job {
  run(tx: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** What a job leaves for the end of its commit, and for after it. */
class Unit implements Transaction {
  readonly sql: Sql;
  readonly effects: (() => void)[] = [];
  readonly gathered: [step: Gathering<never>, item: unknown][] = [];

  constructor(sql: Sql) {
    this.sql = sql;
  }

  afterCommit(effect: () => void): void {
    this.effects.push(effect);
  }

  gather<Item>(step: Gathering<Item>, item: Item): void {
    this.gathered.push([step, item]);
  }
}

/** Runs a commit's effects. It is given the first row of the last statement that began the transaction. */
type Settle<Row> = (opening: Row, effects: () => void) => void;

async function runJob(whole: Unit, job: Job, { set, release, undo }: typeof EVEN): Promise<void> {
  const { sql } = whole;
  const unit = new Unit(sql);
  await execute(sql, set);
  try {
    const result = await job.run(unit);
    // On PostgreSQL, this is where the failure of a job's last statement shows.
    await execute(sql, release);
    whole.afterCommit(() => job.resolve(result));
    for (const effect of unit.effects) whole.afterCommit(effect);
    for (const pair of unit.gathered) whole.gathered.push(pair);
  } catch (error) {
    // A full disk ends the whole transaction, and then the job's own error is the one to report.
    await execute(sql, undo).catch(() => Promise.reject(error));
    await execute(sql, release);
    whole.afterCommit(() => job.reject(error));
  }
}

async function runBatch<Row>(sql: Sql, begin: readonly CompiledQuery[], batch: Job[]) {
  const whole = new Unit(sql);
  try {
    const opening = (await Promise.all(begin.map((statement) => execute(sql, statement)))).at(-1)?.rows[0];
    for (const [place, job] of batch.entries()) await runJob(whole, job, place % 2 === 0 ? EVEN : ODD);
    while (whole.gathered.length > 0)
      for (const [step, pairs] of Map.groupBy(whole.gathered.splice(0), ([step]) => step))
        await step(whole, pairs.map(([, item]) => item) as never[]);
    await execute(sql, COMMIT);
    return { opening: opening as Row, effects: whole.effects };
  } catch (error) {
    // There is nothing to roll back if the database has already done so.
    await execute(sql, ROLLBACK).catch(() => {});
    throw error;
  }
}

/**
 * One writer that gathers the jobs that come together into one transaction, so that they share the wait
 * for the disk. Each has a savepoint, so one that fails takes no other with it.
 */
export function groupCommit<Row>(
  writer: Sql,
  beginStatements: readonly string[],
  onError: (error: Error) => void,
  settle: Settle<Row> = (_opening, effects) => effects(),
) {
  const begin = beginStatements.map((statement) => fixed(statement));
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

  /** A commit costs as much as several jobs, so it waits for a few turns while each of them brings more. */
  async function gatherJobs(): Promise<void> {
    for (let turn = 0, seen = 0; turn < MAX_TURNS && queue.length > seen && seen < MAX_BATCH; turn++) {
      seen = queue.length;
      await new Promise(setImmediate);
    }
  }

  async function drain(): Promise<void> {
    do {
      await gatherJobs();
      const batch = queue.splice(0, MAX_BATCH);
      await holdConnection(writer, (sql) => runBatch<Row>(sql, begin, batch)).then(
        ({ opening, effects }) => settle(opening, () => effects.forEach(runEffect)),
        (error) => {
          for (const job of batch) job.reject(error);
        },
      );
    } while (queue.length > 0);
    draining = undefined;
  }

  function write<T>(run: (tx: Transaction) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      queue.push({ run, resolve, reject });
      draining ??= drain();
    });
  }

  return { write, idle: async () => draining };
}
