import * as z from 'zod';
import { instant } from '../common/index.ts';
import { DAY, HOUR } from '../time/index.ts';

const NIGHTLY_AT = 2 * HOUR;

/** Allows for the backup's own time, a change of the clocks, and a restart. */
const OVERDUE_AFTER = DAY + 3 * HOUR;

export const backupState = z.object({
  /** How many daily backups are kept. 0 when they are turned off. */
  keeps: z.int(),
  stored: z.int(),
  last: z.object({ at: instant, bytes: z.int() }).nullable(),
  overdue: z.boolean(),
  /** Of the latest attempt, if none has succeeded since. */
  failure: z.object({ at: instant, cause: z.enum(['diskFull', 'notWritable', 'other']) }).nullable(),
});
export type BackupState = z.output<typeof backupState>;

export const restoreNote = z.object({
  /** When the backup was made. */
  madeAt: instant,
  /** Whether the users, keys and kiosks that were removed after it have stayed removed. */
  revocationsKept: z.boolean(),
  /** Whether whoever was erased after it has been erased again. */
  erasuresKept: z.boolean().default(false),
});
export type RestoreNote = z.output<typeof restoreNote>;

export const restoreState = z.object({ restored: restoreNote.nullable() });
export type RestoreState = z.output<typeof restoreState>;

/** One is due from two each night, so a machine that is off by night makes it when it is next on. */
export function isBackupDue(lastAt: number | undefined, now: number, utcOffset: number): boolean {
  const nightOf = (at: number) => Math.floor((at + utcOffset - NIGHTLY_AT) / DAY);
  return lastAt === undefined || nightOf(lastAt) < nightOf(now);
}

export const isBackupOverdue = (since: number, now: number): boolean => now - since > OVERDUE_AFTER;
