import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Sql } from '../db/tables.ts';
import { type Column, type Engine, type Fitting, nameList, rowsOf } from './engine.ts';

const HERE = sql`(select oid from pg_namespace where nspname = current_schema())`;
const NO_EXTENSIONS = sql`oid not in (select objid from pg_depend where deptype = 'e')`;
const TABLES = sql`(select oid from pg_class where relnamespace = ${HERE} and relkind = 'r' and ${NO_EXTENSIONS})`;

export const postgresEngine: Engine = {
  holdStill: (db) => sql`set transaction isolation level repeatable read read only`.execute(db),

  columns: (db) =>
    rowsOf(
      db,
      sql<Column>`
        select relname as "table", attname as name, format_type(atttypid, atttypmod) as type
        from pg_attribute join pg_class on pg_class.oid = attrelid
        where attrelid in ${TABLES} and attnum > 0 and not attisdropped order by relname, attnum`,
    ),

  async *rows(db, table, columns) {
    await sql`
      declare backup no scroll cursor for
      select json_build_array(${nameList(columns)})::text as row from ${sql.id(table)}`.execute(db);
    for (;;) {
      const rows = await rowsOf(db, sql<{ row: string }>`fetch 500 from backup`);
      if (rows.length === 0) break;
      yield* rows;
    }
    await sql`close backup`.execute(db);
  },

  fittings: (db) =>
    rowsOf(
      db,
      sql<Fitting>`
        select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as refit
        from pg_constraint where contype = 'f' and conrelid in ${TABLES}
        union all
        select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
        from pg_index where indrelid in ${TABLES} and indexrelid not in (select conindid from pg_constraint)
        union all
        select format('drop trigger %I on %s', tgname, tgrelid::regclass), pg_get_triggerdef(oid)
        from pg_trigger where tgrelid in ${TABLES} and not tgisinternal`,
    ),

  insert(db, table, columns, rows) {
    // SQLite lets an integer column hold a fraction, which only `numeric` will round.
    const values = columns.map(({ type }, index) =>
      sql.raw(`(value ->> ${index})${/^(integer|bigint)$/.test(type) ? '::numeric' : ''}::${type}`),
    );
    return sql`
      insert into ${sql.id(table)} (${nameList(columns.map(({ name }) => name))})
      select ${sql.join(values)} from jsonb_array_elements(${rows}::jsonb)`.execute(db);
  },
};

/** Also what a later version added, so that going back leaves nothing in the way of upgrading again. */
export async function dropEverything(db: Sql): Promise<void> {
  const drops = sql<{ drop: string }>`
    select format('drop table %s cascade', oid::regclass) as drop from pg_class where oid in ${TABLES}
    union all
    select format('drop routine %s cascade', oid::regprocedure)
    from pg_proc where pronamespace = ${HERE} and ${NO_EXTENSIONS}`;
  for (const { drop } of await rowsOf(db, drops)) await sql.raw(drop).execute(db);
}

/** A running server always has a connection. That of one which has just stopped gets a second to close. */
export async function hasOtherClients(db: Sql): Promise<boolean> {
  const others = sql`
    select 1 from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and usesysid is not null`;
  for (let looks = 0; looks < 20; looks++) {
    await sql`select pg_stat_clear_snapshot()`.execute(db);
    if ((await rowsOf(db, others)).length === 0) return false;
    await sleep(50);
  }
  return true;
}
