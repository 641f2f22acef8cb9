import { type Kysely, sql } from 'kysely';
import { type Column, type Engine, type Fitting, nameList, rowsOf } from './engine.ts';

export const sqliteEngine: Engine = {
  holdStill: async () => {},

  columns: (db) =>
    rowsOf(
      db,
      sql<Column>`
        select t.name as "table", c.name, lower(c.type) as type
        from sqlite_schema t, pragma_table_info(t.name) c
        where t.type = 'table' and t.name not glob 'sqlite_*' order by t.name, c.cid`,
    ),

  rows: (db, table, columns) =>
    (db as unknown as Kysely<Record<string, object>>)
      .selectFrom(table)
      .select(sql<string>`json_array(${nameList(columns)})`.as('row'))
      .stream(),

  fittings: (db) =>
    rowsOf(
      db,
      sql<Fitting>`
        select format('drop %s "%w"', type, name) as remove, sql as refit
        from sqlite_schema where type in ('index', 'trigger') and sql is not null`,
    ),

  insert(db, table, columns, rows) {
    const values = columns.map((_, index) => sql`value ->> ${sql.lit(index)}`);
    return sql`
      insert into ${sql.id(table)} (${nameList(columns.map(({ name }) => name))})
      select ${sql.join(values)} from jsonb_each(${rows})`.execute(db);
  },
};
