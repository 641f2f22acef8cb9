import type { Sql } from './tables.ts';

export interface Transaction {
  sql: Sql;
  /** Runs once the write is durable, and never if it is rolled back. */
  afterCommit(effect: () => void): void;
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
  close(): Promise<void>;
}
