import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import type { Sql } from '../../../db/tables.ts';
import { quickOffsets } from '../offsets.ts';
import type { Search } from '../search.model.ts';
import { type DayRow, listDay, listDayVersions, readTraits, type Traits } from './days.repository.ts';
import { Lexicon } from './lexicon.ts';

export const STILL_INSIDE = -1;

/** The visits that began on one UTC day, latest first, as columns: some 30 bytes for each. */
export interface Shard {
  utcDay: number;
  /** Milliseconds into the day. */
  arrivals: Int32Array;
  /** Milliseconds, or `STILL_INSIDE`. */
  stays: Float64Array;
  /** The building's day less the UTC day. */
  dayShifts: Int8Array;
  hours: Int8Array;
  /** Places in the account's lists of traits and hosts. */
  traits: Int32Array;
  hosts: Int32Array;
  /** Places in its lexicon. */
  names: Int32Array;
  companies: Int32Array;
}

/** Numbers distinct texts in the order in which they are first seen. */
class Numbering<T> {
  readonly values: T[] = [];
  readonly places = new Map<string, number>();
  readonly #read: (text: string) => T;

  constructor(read: (text: string) => T) {
    this.#read = read;
  }

  placeOf(text: string): number {
    let place = this.places.get(text);
    if (place === undefined) {
      place = this.values.push(this.#read(text)) - 1;
      this.places.set(text, place);
    }
    return place;
  }
}

/** One account's visits in memory. A day is read when it is first needed, and again once it has changed. */
export class AccountIndex {
  readonly traits = new Numbering<Traits>(readTraits);
  readonly hosts = new Numbering((id) => id);
  readonly lexicon = new Lexicon();
  readonly #sql: Sql;
  readonly #days = new Map<number, { version: number; shard: Promise<Shard> }>();
  #zones: Search['zones'] = {};

  constructor(sql: Sql) {
    this.#sql = sql;
  }

  #build(utcDay: number, rows: DayRow[], zones: Search['zones']): Shard {
    const date = new Date(utcDay * DAY).toISOString().slice(0, 10);
    const traits = rows.map((row) => this.traits.placeOf(row.traits));
    const hourOf = ({ inAt }: DayRow, index: number) => {
      const zone = zones[this.traits.values[traits[index] ?? 0]?.buildingId ?? ''];
      return ((inAt + quickOffsets(zone)(inAt) * MINUTE) % DAY) / HOUR;
    };
    const searched = rows.map(({ search }) => search.split(' '));
    return {
      utcDay,
      arrivals: new Int32Array(rows.map(({ inAt }) => inAt - utcDay * DAY)),
      stays: new Float64Array(
        rows.map(({ inAt, outAt }) => (outAt === null ? STILL_INSIDE : Math.max(0, outAt - inAt))),
      ),
      dayShifts: new Int8Array(rows.map(({ day }) => (day === date ? 0 : day > date ? 1 : -1))),
      hours: new Int8Array(rows.map(hourOf)),
      traits: new Int32Array(traits),
      hosts: new Int32Array(rows.map(({ hostUserId }) => this.hosts.placeOf(hostUserId ?? ''))),
      names: new Int32Array(searched.map(([name = '']) => this.lexicon.placeOf(name))),
      companies: new Int32Array(searched.map(([, company = '']) => this.lexicon.placeOf(company))),
    };
  }

  async #read(accountId: string, utcDay: number, zones: Search['zones']): Promise<Shard> {
    // Reading years takes seconds, and others' searches go on meanwhile.
    await nextTurn();
    return this.#build(utcDay, await listDay(this.#sql, accountId, utcDay), zones);
  }

  /** The days between two instants as they are now, latest first. */
  async *shards({ accountId, zones }: Search, { earliest, latest }: { earliest: number; latest: number }) {
    if (Object.entries(this.#zones).some(([id, zone]) => (zones[id] ?? zone) !== zone)) this.#days.clear();
    this.#zones = zones;
    for (const { utcDay, version } of await listDayVersions(this.#sql, accountId)) {
      if ((this.#days.get(utcDay)?.version ?? version) < version) this.#days.delete(utcDay);
      if (utcDay * DAY > latest || (utcDay + 1) * DAY <= earliest) continue;
      let day = this.#days.get(utcDay);
      if (!day) {
        // Kept as a promise, so that searches which run together read each day once.
        day = { version, shard: this.#read(accountId, utcDay, zones) };
        this.#days.set(utcDay, day);
        day.shard.catch(() => this.#days.delete(utcDay));
      }
      yield await day.shard;
    }
  }
}
