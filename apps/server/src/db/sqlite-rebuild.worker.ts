import BetterSqlite from 'better-sqlite3';
import { serve } from '../jobs/thread.ts';

const rebuilder = {
  /** Lets the thread load before writes are held up for it. */
  async wake(_: undefined) {},
  async rebuild(file: string) {
    const connection = new BetterSqlite(file);
    try {
      connection.pragma('synchronous = FULL');
      connection.pragma('secure_delete = ON');
      connection.exec('vacuum');
      connection.pragma('wal_checkpoint(truncate)');
    } finally {
      connection.close();
    }
  },
};
export type Rebuilder = typeof rebuilder;

serve(rebuilder);
