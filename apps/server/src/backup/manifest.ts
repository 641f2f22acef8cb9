import * as z from 'zod';
import { unknownMigration } from '../db/migrate.ts';
import { StartupError } from '../settings.ts';

export const PRODUCT = 'visitor-sign-backup';
/** Raised when an archive's layout changes. Tables change through migrations, which the manifest names. */
export const FORMAT = 1;

export const ENTRY = {
  manifest: 'manifest.json',
  secret: 'secret',
  tables: 'tables/',
  files: 'files/',
  digest: 'sha256',
} as const;

const stamp = z.object({ product: z.literal(PRODUCT), format: z.int(), version: z.string() });

const manifest = stamp.extend({
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
  /** Each table's columns, in the order that its rows have them. */
  tables: z.record(z.string(), z.array(z.string())),
});
export type Manifest = z.output<typeof manifest>;

export const foreign = (file: string) => new StartupError(`${file} is not a backup of Visitor Sign.`);

export const damaged = (file: string, why: string) =>
  new StartupError(`${file} is damaged: ${why}. Use another copy, or an earlier backup.`);

export function parseManifest(file: string, text: string): Manifest {
  const value: unknown = JSON.parse(text);
  const maker = stamp.safeParse(value).data;
  if (!maker) throw foreign(file);
  const parsed = manifest.safeParse(value).data;
  if (maker.format > FORMAT || unknownMigration(parsed?.migrations ?? []))
    throw new StartupError(
      `${file} was made by a newer version of Visitor Sign (${maker.version}). Restore it with that version or a later one.`,
    );
  if (!parsed) throw damaged(file, 'its manifest is incomplete');
  return parsed;
}
