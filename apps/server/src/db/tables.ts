import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';

/** Each repository adds its own tables here. Times are milliseconds since 1970, and JSON is text. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Tables {}

export type Sql = Kysely<Tables>;

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

const latest = { at: 0, count: 0 };
const MAX_COUNT = 0xfff;

/**
 * A version 7 UUID, greater than this process's last. Ids that rise with time keep new rows together in every
 * index. Node's own do not rise within a millisecond, and the `uuid` package asks the system for each one's bytes.
 */
export function newId(): string {
  const at = Math.max(Date.now(), latest.at + Number(latest.count === MAX_COUNT));
  latest.count = at > latest.at ? 0 : latest.count + 1;
  latest.at = at;
  const time = at.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-${(0x7000 + latest.count).toString(16)}${randomUUID().slice(18)}`;
}
