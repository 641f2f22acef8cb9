import { DatabaseSync } from 'node:sqlite';
import { deviceStorage } from './storage';

const databases = new Map<string, DatabaseSync>();
const named = (name: string) =>
  databases.get(name) ?? databases.set(name, new DatabaseSync(':memory:')).get(name)!;

/** expo-sqlite's calls on a real SQLite, which lasts for one test file. */
export const sqlite = {
  openDatabaseAsync: async (name: string) => ({
    execAsync: async (sql: string) => named(name).exec(sql),
    getAllAsync: async (sql: string, values) =>
      named(name)
        .prepare(sql)
        .all(...values),
    async runAsync(sql: string, values) {
      if (deviceStorage.full) throw new Error('Error code 13: database or disk is full');
      return {
        lastInsertRowId: named(name)
          .prepare(sql)
          .run(...values).lastInsertRowid,
      };
    },
  }),
};
