import { startThread } from '../jobs/thread.ts';
import type { BackupMaker } from './backup.worker.ts';
import type { BackupOrder } from './create.ts';

/** `createBackup` for use beside a running server: at a low priority, and in little memory. */
export async function backUpInThread(
  order: BackupOrder,
  until = new AbortController().signal,
): Promise<number> {
  const thread = startThread<BackupMaker>(new URL('./backup.worker.ts', import.meta.url), until);
  const made = await thread.call('make', order).finally(thread.stop);
  if ('bytes' in made) return made.bytes;
  throw Object.assign(new Error(made.message), made);
}
