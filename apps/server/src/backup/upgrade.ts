import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { appliedMigrations, isBehind, unknownMigration } from '../db/migrate.ts';
import { addressOf, openReader, sqliteFile } from '../db/reader.ts';
import { type Settings, StartupError } from '../settings.ts';
import { upgradeName } from './folder.ts';

/** Lies in the data folder while a restore puts the old data aside and the new in its place. */
export const restoreMarker = (dataFolder: string): string => join(dataFolder, 'restore-unfinished');

/** Refuses data that this version must not touch, and backs up data that it is about to migrate. */
export async function guardUpgrade(settings: Settings): Promise<void> {
  if (existsSync(restoreMarker(settings.dataFolder)))
    throw new StartupError(
      `A restore into ${settings.dataFolder} has not finished. Run it again with --replace.`,
    );
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataFolder))) return;
  const reader = await openReader(settings);
  const applied = await appliedMigrations(reader).finally(() => reader.destroy());

  const unknown = unknownMigration(applied);
  if (unknown)
    throw new StartupError(
      `This data is from a newer version of Visitor Sign: its database has the migration ${unknown}. Run that version, or restore the backup from before the upgrade, which is in ${settings.backupFolder}.`,
    );
  if (!isBehind(applied)) return;

  const file = join(settings.backupFolder, upgradeName(applied.at(-1) ?? ''));
  console.log(`Backing up to ${file} before upgrading the database.`);
  const { createBackup } = await import('./create.ts');
  await createBackup({ ...addressOf(settings), file, madeAt: Date.now() }).catch((error: Error) => {
    throw new StartupError(
      `The database is not upgraded, since its backup failed (${error.message}). Make room, or set VISITOR_SIGN_BACKUPS to another folder.`,
    );
  });
}
