import { constants, setPriority } from 'node:os';
import { serve } from '../jobs/thread.ts';
import { type BackupOrder, createBackup } from './create.ts';

// Only Linux gives a thread a priority of its own. Elsewhere this would slow the whole server.
if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

const maker = {
  /** A failure is answered and not thrown, since an error loses its code between threads. */
  make: (order: BackupOrder) =>
    createBackup(order).then(
      (bytes) => ({ bytes }),
      ({ code, stack }: NodeJS.ErrnoException) => ({ code, stack }),
    ),
};
export type BackupMaker = typeof maker;

serve(maker);
