import { type Compilable, CompiledQuery, type Insertable, InsertQueryNode, UpdateQueryNode } from 'kysely';
import { execute } from './held-connection.ts';
import type { Sql, Tables } from './tables.ts';

interface Template<Row> {
  query: CompiledQuery<Row>;
  /** For each of the query's parameters, how to get it from a call's values. */
  slots: Getter[];
}

type Values = Record<string, unknown>;
type Getter = (values: Values) => unknown;

/** No stored text holds a control character, so a stand-in cannot be mistaken for a constant. */
const STAND_IN = '\0';

const statements = new Map<string, { name: string; givesNoRows: boolean }>();

/** For a statement that is built once: the name under which a database may keep its plan, and whether it answers. */
export const builtOnce = (text: string) => statements.get(text);

function register(text: string, givesNoRows: boolean): void {
  if (!statements.has(text)) statements.set(text, { name: `prepared_${statements.size}`, givesNoRows });
}

/** A statement with no parameters. One that `givesNoRows` need not be waited for. */
export function fixed(text: string, { givesNoRows = false } = {}): CompiledQuery {
  register(text, givesNoRows);
  return CompiledQuery.raw(text);
}

function compile<Params, Row>(build: (params: Params) => Compilable<Row>, sample: Values): Template<Row> {
  const getters = new Map<unknown, Getter>();
  function standInsFor(value: unknown, get: Getter): unknown {
    if (typeof value === 'object' && value !== null) {
      const entries = Object.entries(value).map(([key, part]) => [
        key,
        standInsFor(part, (values) => (get(values) as Values)[key]),
      ]);
      return Array.isArray(value) ? entries.map(([, part]) => part) : Object.fromEntries(entries);
    }
    const name = `${STAND_IN}${getters.size}`;
    getters.set(name, get);
    return name;
  }
  const query = build(standInsFor(sample, (values) => values) as Params).compile();
  const { query: node, sql: text } = query;
  register(text, (InsertQueryNode.is(node) || UpdateQueryNode.is(node)) && !node.returning);
  return { query, slots: query.parameters.map((parameter) => getters.get(parameter) ?? (() => parameter)) };
}

/**
 * For the queries that every sign-in makes, where building the SQL costs as much as running it. It is built
 * once, from stand-ins, so `build` must only pass its parameters on, and every call must give the same keys.
 * `listLength` is needed if one of them is a list.
 */
export function prepared<Params extends object, Row>(
  build: (sql: Sql, params: Params) => Compilable<Row>,
  listLength?: (params: Params) => number,
): (sql: Sql, params: Params) => Promise<Row[]> {
  const byDialect = new Map<unknown, Template<Row>[]>();
  return async (sql, params) => {
    const values = params as Values;
    const dialect = sql.getExecutor().adapter.constructor;
    const templates = byDialect.get(dialect) ?? [];
    const length = listLength?.(params) ?? 0;
    let template = templates[length];
    if (!template) {
      template = compile((standIns: Params) => build(sql, standIns), values);
      templates[length] = template;
      byDialect.set(dialect, templates);
    }
    const parameters = template.slots.map((get) => get(values));
    return (await execute<Row>(sql, { ...template.query, parameters })).rows;
  };
}

const ROWS_AT_ONCE = [100, 10, 2, 1];

/** Inserts any number of rows, which must all have the same keys, with a few statements that are built once. */
export function preparedInsert<Table extends keyof Tables>(table: Table) {
  type Row = Insertable<Tables[Table]>;
  const insert = prepared(
    (sql, { rows }: { rows: Row[] }) => sql.insertInto(table).values(rows),
    ({ rows }) => rows.length,
  );
  return async (sql: Sql, rows: Row[]): Promise<void> => {
    let done = 0;
    for (const size of ROWS_AT_ONCE)
      for (; done + size <= rows.length; done += size)
        await insert(sql, { rows: rows.slice(done, done + size) });
  };
}
