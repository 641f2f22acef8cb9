import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { createJoiner, toParts } from './parcels.ts';

const CHANNEL = 'visitor_sign';
const BEAT_MS = 2000;
const RETRY_MS = 250;
const PATIENCE_MS = 10_000;
/** PostgreSQL ends the session of a process that has frozen or vanished, which frees its duties. */
const OPENING = `set idle_session_timeout = '20s'; set synchronous_commit = off; listen ${CHANNEL}`;

export interface LinkEvents {
  /** Each time that the connection is made, before it counts as up. */
  opened(query: Link['query']): Promise<void>;
  beat(): Promise<void>;
  heard(text: string): void;
  lost(error: Error): void;
}

/** One connection outside the pool, which listens and holds this process's locks. It is made again if it breaks. */
export class Link {
  readonly #self = randomUUID();
  readonly #url: string;
  readonly #events: LinkEvents;
  readonly #closing = new AbortController();
  #client: pg.Client | undefined;
  #isUp = false;
  #turn: Promise<unknown> = Promise.resolve();
  #keeping: Promise<void> | undefined;

  constructor(url: string, events: LinkEvents) {
    this.#url = url;
    this.#events = events;
  }

  get isUp(): boolean {
    return this.#isUp;
  }

  async open(): Promise<void> {
    await this.#connect();
    this.#keeping = this.#keep();
  }

  /** Queries take turns. Any failure ends the connection, since what it holds is then unknown. */
  query = <Row extends object>(text: string, values?: unknown[]): Promise<Row[]> => {
    const client = this.#client;
    if (!client) return Promise.reject(new Error('Not connected'));
    const result = this.#turn.then(() => client.query<Row>(text, values));
    this.#turn = result.catch((error) => this.#drop(client, error));
    return result.then(({ rows }) => rows);
  };

  async send(text: string): Promise<void> {
    const parts = toParts(this.#self, text);
    await this.query(`select pg_notify('${CHANNEL}', part) from unnest($1::text[]) as part`, [parts]);
  }

  async close(): Promise<void> {
    this.#closing.abort();
    await this.#keeping;
    // The session's end would free them too, but maybe not before a successor asks.
    await this.query('select pg_advisory_unlock_all()').catch(() => {});
    const client = this.#client;
    [this.#client, this.#isUp] = [undefined, false];
    await client?.end();
  }

  async #connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#url,
      application_name: `visitor-sign ${process.pid}@${hostname()}`,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    const join = createJoiner(this.#self);
    client.on('error', (error) => this.#drop(client, error));
    client.on('notification', ({ payload = '' }) => {
      const text = join(payload);
      if (text !== undefined && client === this.#client) this.#events.heard(text);
    });
    await client.connect();
    this.#client = client;
    await this.query(OPENING);
    await this.#events.opened(this.query);
    this.#isUp = this.#client === client;
  }

  #drop(client: pg.Client, error: Error): void {
    if (client !== this.#client) return;
    const wasUp = this.#isUp;
    [this.#client, this.#isUp] = [undefined, false];
    client.connection.stream.destroy();
    if (wasUp) this.#events.lost(error);
  }

  async #keep(): Promise<void> {
    const { signal } = this.#closing;
    for (let beatAt = 0; !signal.aborted; await sleep(RETRY_MS, null, { signal }).catch(() => {})) {
      if (this.#isUp && performance.now() < beatAt) continue;
      beatAt = performance.now() + BEAT_MS;
      // The loss has been reported once, and each failure after it says nothing new.
      await (this.#isUp ? this.#events.beat() : this.#connect()).catch(() => {});
    }
  }
}
