import { statSync } from 'node:fs';
import { sql } from 'kysely';
import { startThread } from '../jobs/thread.ts';
import type { Scrubber } from './database.ts';
import type { Rebuilder } from './sqlite-rebuild.worker.ts';
import type { Sql } from './tables.ts';

const BUSY_TIMEOUT_MS = 5000;

/** Waiting for a reader here would block the whole thread, so a busy log is left for the next try. */
async function emptyLog(connection: Sql): Promise<boolean> {
  await sql`pragma busy_timeout = 0`.execute(connection);
  try {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(connection);
    return rows[0]?.busy === 0;
  } finally {
    await sql`pragma busy_timeout = ${sql.lit(BUSY_TIMEOUT_MS)}`.execute(connection);
  }
}

/** Each step holds the one writing connection, so it falls between two commits. */
export function sqliteScrubber(file: string, writer: Sql): Scrubber {
  return {
    bytes: () => statSync(file).size,
    emptyLog: () => writer.connection().execute(emptyLog),
    async rebuild() {
      const url = new URL('./sqlite-rebuild.worker.ts', import.meta.url);
      const thread = startThread<Rebuilder>(url, new AbortController().signal);
      try {
        await thread.call('wake', undefined);
        await writer.connection().execute(() => thread.call('rebuild', file));
      } finally {
        await thread.stop();
      }
    },
  };
}
