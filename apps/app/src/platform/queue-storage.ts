import type { QueueStorage } from '@visitor-sign/core/queue';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { withStorage } from './storage-error';

// AUTOINCREMENT, or a number would be given again once the queue had emptied.
const SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS writes (seq INTEGER PRIMARY KEY AUTOINCREMENT, entry TEXT NOT NULL, body TEXT NOT NULL);
`;

const among = (seqs: number[]) => `seq IN (${seqs.map(() => '?').join()})`;

export function openQueueStorage(name: string): QueueStorage {
  let opening: Promise<SQLiteDatabase> | undefined;

  async function open() {
    try {
      const database = await openDatabaseAsync(`${name}.db`);
      await database.execAsync(SCHEMA);
      return database;
    } catch (error) {
      opening = undefined;
      throw error;
    }
  }

  const using = <T>(work: (database: SQLiteDatabase) => Promise<T>) =>
    withStorage(async () => {
      opening ??= open();
      return work(await opening);
    });

  return {
    append: (entry, body) =>
      using(async (database) => {
        const sql = 'INSERT INTO writes (entry, body) VALUES (?, ?)';
        return (await database.runAsync(sql, [JSON.stringify(entry), body])).lastInsertRowId;
      }),
    entriesAfter: (after) =>
      using(async (database) => {
        const sql = 'SELECT seq, entry FROM writes WHERE seq > ? ORDER BY seq';
        const rows = await database.getAllAsync<{ seq: number; entry: string }>(sql, [after]);
        return rows.map(({ seq, entry }) => ({ ...JSON.parse(entry), seq }));
      }),
    bodies: (seqs) =>
      using(async (database) => {
        const sql = `SELECT seq, body FROM writes WHERE ${among(seqs)}`;
        const rows = await database.getAllAsync<{ seq: number; body: string }>(sql, seqs);
        return seqs.map((seq) => rows.find((row) => row.seq === seq)?.body ?? null);
      }),
    update: ({ seq, ...entry }) =>
      using(async (database) => {
        await database.runAsync('UPDATE writes SET entry = ? WHERE seq = ?', [JSON.stringify(entry), seq]);
      }),
    remove: (seqs) =>
      using(async (database) => {
        await database.runAsync(`DELETE FROM writes WHERE ${among(seqs)}`, seqs);
      }),
  };
}

/** Whether the system promises not to clear the queue when it runs short of room. An app's files are safe. */
export async function askToPersistStorage(): Promise<boolean> {
  return true;
}
