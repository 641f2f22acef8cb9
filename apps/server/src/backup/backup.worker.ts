import { giveWay, serve } from '../jobs/thread.ts';
import { type BackupOrder, createBackup } from './create.ts';

const maker = {
  /** A failure is answered and not thrown, since an error loses its code between threads. */
  make: (order: BackupOrder) =>
    createBackup(order).then(
      (bytes) => ({ bytes }),
      ({ code, message, stack }: NodeJS.ErrnoException) => ({ code, message, stack }),
    ),
};
export type BackupMaker = typeof maker;

giveWay();
serve(maker);
