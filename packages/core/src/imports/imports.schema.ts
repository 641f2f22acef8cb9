import * as z from 'zod';
import { day, text } from '../common/index.ts';

export const IMPORT_LIMITS = { bytes: 20 * 2 ** 20, rows: 50_000, unpackedBytes: 100 * 2 ** 20 };

/** A report counts everyone, and names this many of each sort. */
export const MAX_LISTED = 200;

const COLUMNS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'department',
  'buildings',
  'role',
  'status',
  'company',
  'day',
  'kind',
  'note',
] as const;
export type Column = (typeof COLUMNS)[number];

const flag = z.stringbool({ error: 'Must be true or false' }).default(false);

export const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1256',
  'gb18030',
] as const;

/** `encoding` is for a text file that is not in Unicode or Windows-1252. */
export const fileQuery = z.object({ sheet: text(100).optional(), encoding: z.enum(ENCODINGS).optional() });
export type FileQuery = z.output<typeof fileQuery>;

/** With `roles`, the file's Role column is followed, and so is its Building column for reception and admins. */
export const staffImportQuery = fileQuery.extend({ dryRun: flag, roles: flag });
export type StaffImportQuery = z.output<typeof staffImportQuery>;

/** `kind` is for new entries whose row names none. */
export const watchImportQuery = fileQuery.extend({
  dryRun: flag,
  kind: z.enum(['vip', 'blocked']).default('blocked'),
});
export type WatchImportQuery = z.output<typeof watchImportQuery>;

const problem = z.object({
  /** As a spreadsheet numbers it. Null for a person from a directory. */
  row: z.int().nullable(),
  name: z.string(),
  message: z.string(),
  /** Otherwise the person is taken, without the value at fault. */
  leftOut: z.boolean(),
});
export type Problem = z.output<typeof problem>;

const change = z.object({ field: z.enum(COLUMNS), from: z.string().nullable(), to: z.string().nullable() });
export type Change = z.output<typeof change>;

const listed = z.object({ name: z.string(), details: z.array(z.string()), changes: z.array(change) });
export type Listed = z.output<typeof listed>;

const sampleOf = <T extends z.ZodType>(item: T) => z.object({ count: z.int(), items: z.array(item) });
export const listedSample = sampleOf(listed);

export const changeReport = z.object({
  added: listedSample,
  changed: listedSample,
  unchanged: z.int(),
  problems: sampleOf(problem),
});
export type ChangeReport = z.output<typeof changeReport>;

/** How a file was understood. */
const source = z.object({
  sheet: z.string().nullable(),
  /** Every sheet that holds a list of people. */
  sheets: z.array(z.string()),
  columns: z.array(z.object({ column: z.enum(COLUMNS), heading: z.string() })),
  ignored: z.array(z.string()),
});
export type Source = z.output<typeof source>;

export const importReport = changeReport.extend({ dryRun: z.boolean(), source });
export type ImportReport = z.output<typeof importReport>;

export const inviteeFile = z.object({
  source,
  people: z.array(
    z.object({
      email: z.string(),
      name: z.string().nullable(),
      company: z.string().nullable(),
      day: day.nullable(),
    }),
  ),
  problems: sampleOf(problem),
});
export type InviteeFile = z.output<typeof inviteeFile>;

/** How many people a running import has saved. Both are 0 while it reads the file, or when none runs. */
export const importProgress = z.object({ done: z.int(), total: z.int() });
export type ImportProgress = z.output<typeof importProgress>;
