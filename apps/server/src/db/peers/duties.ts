import type { Link } from './link.ts';

const KEY = 'hashtextextended(duty, 7419)';
/** After the database's restart, each process gets this long to take back what it had under way. */
const HOLDERS_FIRST_MS = 3000;

async function lock(query: Link['query'], duties: string[]): Promise<string[]> {
  const taken = await query<{ duty: string }>(
    `select duty from unnest($1::text[]) as duty where pg_try_advisory_lock(${KEY})`,
    [duties],
  );
  return taken.map(({ duty }) => duty);
}

/** Work that one process at a time may do. Each is a lock of the link's session, so it ends with the process. */
export class Duties {
  readonly #link: Link;
  readonly #asking = new Map<string, Promise<boolean>>();
  #held = new Set<string>();
  #opened = false;
  #freeFrom = 0;

  constructor(link: Link) {
    this.#link = link;
  }

  async takeBack(query: Link['query']): Promise<void> {
    if (this.#opened) {
      this.#freeFrom = performance.now() + HOLDERS_FIRST_MS;
      const wanted = this.#held;
      const taken = await lock(query, [...wanted]);
      this.#held = new Set(taken);
      for (const duty of taken) if (!wanted.has(duty)) this.release(duty);
    }
    this.#opened = true;
  }

  async claim(duty: string): Promise<boolean> {
    if (!this.#link.isUp) return false;
    if (this.#held.has(duty)) return true;
    if (performance.now() < this.#freeFrom) return false;
    // A session's locks stack, so one that was taken twice would outlive its release.
    const asking = this.#asking.get(duty) ?? this.#ask(duty).finally(() => this.#asking.delete(duty));
    this.#asking.set(duty, asking);
    return asking;
  }

  release(duty: string): void {
    if (!this.#held.delete(duty)) return;
    // A failure ends the session, and the lock with it.
    this.#link
      .query(`select pg_advisory_unlock(${KEY}) from (select $1::text as duty) as one`, [duty])
      .catch(() => {});
  }

  async #ask(duty: string): Promise<boolean> {
    const [taken] = await lock(this.#link.query, [duty]).catch(() => []);
    if (taken) this.#held.add(duty);
    return taken !== undefined;
  }
}
