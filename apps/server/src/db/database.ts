import type { Peers } from './peers/peers.ts';
import type { Sql } from './tables.ts';

export interface Transaction {
  sql: Sql;
  /** Runs once the write is durable, and never if it is rolled back. */
  afterCommit(effect: () => void): void;
  /**
   * Leaves an item to a step that runs once, at the end of the commit, with the items of all of its jobs that
   * did not fail. If the step fails, they all do.
   */
  gather<Item>(step: Gathering<Item>, item: Item): void;
}

export type Gathering<Item> = (tx: Transaction, items: Item[]) => Promise<void>;

/** Clears the database's files of what has been deleted from it. */
export interface Scrubber {
  bytes(): number;
  /** False if a reader still needs the write-ahead log. */
  emptyLog(): Promise<boolean>;
  /** Writes every page anew, since one that was split can keep old bytes in its unused part. Writes wait for it. */
  rebuild(): Promise<void>;
}

export interface Database {
  engine: 'sqlite' | 'postgres';
  /** Sees only what is committed. */
  read: Sql;
  /**
   * Runs a job atomically, after all earlier ones, and resolves once it is durable. Jobs share a commit,
   * so a job must await nothing but its own SQL, and must not call `write`.
   */
  write<T>(job: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Left out where the files are not this server's own. */
  scrubber?: Scrubber;
  /** Left out where no other server can use the database. */
  peers?: Peers;
  close(): Promise<void>;
}
