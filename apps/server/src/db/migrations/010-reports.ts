import { type Kysely, SqliteAdapter, sql } from 'kysely';
import { statements } from './statements.ts';

const RAISE = 'on conflict ("accountId", "utcDay") do update set version = visit_days.version + 1';
const SIDES = { insert: ['new'], update: ['old', 'new'], delete: ['old'] };

const tables = statements(`
  create table visit_days (
    "accountId" text not null,
    "utcDay" integer not null,
    version bigint not null,
    primary key ("accountId", "utcDay")
  );
  insert into visit_days select distinct "accountId", "inAt" / 86400000, 1 from visits;
`);

function sqliteTrigger(event: string, sides: string[]): string[] {
  const raise = (row: string) =>
    `insert into visit_days values (${row}."accountId", ${row}."inAt" / 86400000, 1) ${RAISE};`;
  return [
    `create trigger visit_days_${event} after ${event} on visits begin ${sides.map(raise).join(' ')} end`,
  ];
}

/** Once for each statement, since PostgreSQL slows down when one transaction changes a row again and again. */
function postgresTrigger(event: string, sides: string[]): string[] {
  const raise = (side: string) =>
    `insert into visit_days select distinct "accountId", "inAt" / 86400000, 1 from ${side}_rows ${RAISE};`;
  return [
    `create function visit_days_${event}() returns trigger language plpgsql
      as $$ begin ${sides.map(raise).join(' ')} return null; end $$`,
    `create trigger visit_days_${event} after ${event} on visits
      referencing ${sides.map((side) => `${side} table as ${side}_rows`).join(' ')}
      for each statement execute function visit_days_${event}()`,
  ];
}

/** Triggers, so that no write to a visit, whoever makes it, can leave the reports' index behind. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await tables(db);
  const trigger = db.getExecutor().adapter instanceof SqliteAdapter ? sqliteTrigger : postgresTrigger;
  for (const [event, sides] of Object.entries(SIDES))
    for (const statement of trigger(event, sides)) await sql.raw(statement).execute(db);
}
