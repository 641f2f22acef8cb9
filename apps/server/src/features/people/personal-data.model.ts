import type { Hindrance, Identity } from '@visitor-sign/core/people';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Sql } from '../../db/tables.ts';
import type { Configuration } from '../configuration/index.ts';

export interface SubjectVisit {
  id: string;
  aliasOf: string | null;
  createdAt: number;
  outAt: number | null;
}

/** Whose data is meant: one person with all their visits, or for retention some visits and nothing else. */
export interface Subject extends Identity {
  accountId: string;
  personId: string | null;
  visits: SubjectVisit[];
  /** Those of the contacts that another person has given too. */
  shared: string[];
}

export interface Reading {
  ctx: Context;
  config: Configuration;
  /** Adds a file of the file store to the export, and gives its name there. */
  attach(file: string, as: string): string;
}

export interface Erasure {
  ctx: Context;
  tx: Transaction;
  config: Configuration;
  /** Has a file removed once the write is durable. `*` in the path stands for any characters. */
  discard(path: string): void;
  /** Has a kiosk's older sign-in that names this id recorded without a name. */
  disown(id: string): void;
}

/** How a feature gives up what it holds on visitors. */
export interface PersonalData {
  /** Named sections of a person's export. */
  gather?(reading: Reading, subject: Subject): Promise<Record<string, unknown>>;
  erase?(erasure: Erasure, subject: Subject): Promise<void>;
  /** The visits whose names are still needed to keep someone safe. */
  needed?(ctx: Context, sql: Sql, subject: Subject): Promise<{ id: string; reason: Hindrance }[]>;
  /** Removes one small batch of what is older than `before` and belongs to no visit. Gives how many. */
  expire?(erasure: Erasure, before: number): Promise<number>;
}

declare module '../../context.ts' {
  interface Feature {
    personalData?: PersonalData;
  }
}

export const EXPIRE_AT_ONCE = 10;

export const visitIdsOf = ({ visits }: Subject): string[] => visits.map(({ id }) => id);
