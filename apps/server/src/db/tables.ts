import type { Kysely } from 'kysely';
import { v7 } from 'uuid';

/** Each repository adds its own tables here. Times are milliseconds since 1970, and JSON is text. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Tables {}

export type Sql = Kysely<Tables>;

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** Ids that rise with time keep new rows together in every index. */
export const newId = (): string => v7();
