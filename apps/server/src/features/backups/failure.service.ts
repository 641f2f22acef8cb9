import { type BackupState, backupState } from '@visitor-sign/core/diagnostics';
import { toIso } from '@visitor-sign/core/time';
import { FileStore } from '../../adapters/file-store.ts';
import { type Context, perServer } from '../../context.ts';

type Failure = NonNullable<BackupState['failure']>;

/** In the data folder, where other processes see it and no restore brings an old one back. */
const NOTE = 'backup-failure.json';

const CAUSES: Record<string, Failure['cause']> = {
  ENOSPC: 'diskFull',
  EDQUOT: 'diskFull',
  EACCES: 'notWritable',
  EPERM: 'notWritable',
  EROFS: 'notWritable',
  ENOTDIR: 'notWritable',
};

/** A full disk may have no room for the note either. */
const unwritten = perServer((): { failure?: Failure } => ({}));

const folderOf = ({ settings }: Context) => new FileStore(settings.dataFolder);

export async function noteFailure(ctx: Context, { code = '' }: NodeJS.ErrnoException, at: number) {
  const failure = { at: toIso(at), cause: CAUSES[code] ?? 'other' };
  unwritten(ctx).failure = failure;
  await folderOf(ctx)
    .put(NOTE, JSON.stringify(failure))
    .then(
      () => delete unwritten(ctx).failure,
      () => {},
    );
}

export async function lastFailure(ctx: Context): Promise<Failure | null> {
  const read = async () =>
    backupState.shape.failure.parse(JSON.parse(String(await folderOf(ctx).read(NOTE))));
  return unwritten(ctx).failure ?? read().catch(() => null);
}
