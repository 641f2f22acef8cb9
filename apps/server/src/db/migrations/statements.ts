import { type Kysely, sql } from 'kysely';

/** A migration step from SQL that SQLite and PostgreSQL read alike. Statements end in a semicolon. */
export const statements = (script: string) => async (db: Kysely<unknown>) => {
  for (const statement of script.split(';')) if (statement.trim()) await sql.raw(statement).execute(db);
};
