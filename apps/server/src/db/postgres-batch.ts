import pg from 'pg';

export interface Statement {
  text: string;
  values: readonly unknown[];
  /** The name under which the connection keeps its plan. */
  name?: string;
}

export interface Answer {
  command: string;
  rowCount: number;
  rows: object[];
}

interface Columns {
  /** Rows that are copied from one object share its layout, which makes them quick to fill and to read. */
  blank: Record<string, unknown>;
  readers: { name: string; parse: (text: string) => unknown }[];
}

/** The columns of each statement that a connection keeps, or has been told to. */
export type Kept = Map<string, Columns>;

const NO_COLUMNS: Columns = { blank: {}, readers: [] };

const toText = (value: unknown) => (value === null || value === undefined ? null : String(value));

/**
 * Statements that travel in one packet and are answered in one, which the driver's own queries never do. The
 * first that fails ends the batch. Values are text, numbers and nulls. The driver calls the `handle` methods.
 */
export class Batch extends pg.Query {
  readonly statements: Statement[] = [];
  readonly #kept: Kept;
  readonly #outcome = Promise.withResolvers<Answer[]>();
  readonly #answers: Answer[] = [];
  readonly #newNames: string[] = [];
  #rows: object[] = [];
  #described: Columns | undefined;

  constructor(kept: Kept) {
    super('');
    this.#kept = kept;
  }

  get answers(): Promise<Answer[]> {
    return this.#outcome.promise;
  }

  override submit = (connection: pg.Connection): void => {
    connection.stream.cork();
    for (const { text, values, name = '' } of this.statements) {
      const isNew = !this.#kept.has(name);
      if (isNew && name) {
        // A batch that failed may have left it prepared.
        connection.close({ type: 'S', name }, true);
        this.#kept.set(name, NO_COLUMNS);
        this.#newNames.push(name);
      }
      if (isNew) connection.parse({ name, text, types: [] }, true);
      connection.bind({ statement: name, values: values.map(toText) }, true);
      if (isNew) connection.describe({ type: 'P', name: '' }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork();
  };

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.#described = {
      blank: Object.fromEntries(fields.map(({ name }) => [name, null])),
      readers: fields.map(({ name, dataTypeID }) => ({ name, parse: pg.types.getTypeParser(dataTypeID) })),
    };
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const { blank, readers } = this.#columns();
    const row = { ...blank };
    readers.forEach(({ name, parse }, index) => {
      const text = fields[index];
      if (typeof text === 'string') row[name] = parse(text);
    });
    this.#rows.push(row);
  }

  /** The text is such as `COMMIT`, `UPDATE 2` or `INSERT 0 1`. */
  handleCommandComplete({ text }: { text: string }): void {
    const name = this.#current()?.name;
    if (name) this.#kept.set(name, this.#columns());
    const words = text.split(' ');
    this.#answers.push({ command: words[0] ?? '', rowCount: Number(words.at(-1)), rows: this.#rows });
    this.#rows = [];
    this.#described = undefined;
  }

  handleReadyForQuery(): void {
    this.#outcome.resolve(this.#answers);
  }

  /** Batches that are already on their way behind it are of its transaction, and fail too. */
  handleError(error: Error): void {
    for (const name of this.#newNames) this.#kept.delete(name);
    this.#outcome.reject(error);
  }

  #current(): Statement | undefined {
    return this.statements[this.#answers.length];
  }

  #columns(): Columns {
    return this.#described ?? this.#kept.get(this.#current()?.name ?? '') ?? NO_COLUMNS;
  }
}
