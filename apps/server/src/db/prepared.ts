import { type Compilable, type CompiledQuery, InsertQueryNode, sql as raw, UpdateQueryNode } from 'kysely';
import type { Sql } from './tables.ts';

interface Template<Row> {
  query: CompiledQuery<Row>;
  /** For each of the query's parameters, how to get it from a call's values. */
  slots: ((values: Values) => unknown)[];
}

type Values = Record<string, unknown>;

/** No stored text holds a control character, so a stand-in cannot be mistaken for a constant. */
const STAND_IN = '\0';

const statements = new Map<string, { name: string; givesNoRows: boolean }>();

/** For a statement that is built once: the name under which a database may keep its plan, and whether it answers. */
export const builtOnce = (text: string) => statements.get(text);

const dialects = new WeakMap<Sql, string>();

/** The databases are told apart by how they write a parameter. */
function dialectOf(sql: Sql): string {
  const dialect = dialects.get(sql) ?? raw`${0}`.compile(sql).sql;
  dialects.set(sql, dialect);
  return dialect;
}

function compile<Params, Row>(build: (params: Params) => Compilable<Row>, sample: Values): Template<Row> {
  const getters = new Map<unknown, Template<Row>['slots'][number]>();
  function standIn(get: (values: Values) => unknown): string {
    const name = `${STAND_IN}${getters.size}`;
    getters.set(name, get);
    return name;
  }
  const standIns = Object.entries(sample).map(([key, value]) => [
    key,
    Array.isArray(value)
      ? value.map((_, index) => standIn((values) => (values[key] as unknown[])[index]))
      : standIn((values) => values[key]),
  ]);
  const query = build(Object.fromEntries(standIns)).compile();
  const { query: node, sql: text } = query;
  const givesNoRows = (InsertQueryNode.is(node) || UpdateQueryNode.is(node)) && !node.returning;
  if (!statements.has(text)) statements.set(text, { name: `prepared_${statements.size}`, givesNoRows });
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
  const byDialect = new Map<string, Template<Row>[]>();
  return async (sql, params) => {
    const values = params as Values;
    const dialect = dialectOf(sql);
    const templates = byDialect.get(dialect) ?? [];
    const length = listLength?.(params) ?? 0;
    let template = templates[length];
    if (!template) {
      template = compile((standIns: Params) => build(sql, standIns), values);
      templates[length] = template;
      byDialect.set(dialect, templates);
    }
    const parameters = template.slots.map((get) => get(values));
    return (await sql.executeQuery<Row>({ ...template.query, parameters })).rows;
  };
}
