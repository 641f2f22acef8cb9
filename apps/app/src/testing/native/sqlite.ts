import { DatabaseSync } from 'node:sqlite';
import { deviceStorage } from './storage';

const database = new DatabaseSync(':memory:');

/** expo-sqlite's calls on a real SQLite, which lasts for one test file. */
export const sqlite = {
  openDatabaseAsync: async () => ({
    execAsync: async (sql: string) => database.exec(sql),
    getAllAsync: async (sql: string, values) => database.prepare(sql).all(...values),
    async runAsync(sql: string, values) {
      if (deviceStorage.full) throw new Error('Error code 13: database or disk is full');
      return { lastInsertRowId: database.prepare(sql).run(...values).lastInsertRowid };
    },
  }),
};
