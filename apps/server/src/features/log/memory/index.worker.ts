import { workerData } from 'node:worker_threads';
import type { Period } from '@visitor-sign/core/log';
import { DAY } from '@visitor-sign/core/time';
import { LRUCache } from 'lru-cache';
import { openReader } from '../../../db/reader.ts';
import { serve } from '../../../jobs/thread.ts';
import { reachOf, type Search } from '../search.model.ts';
import { AccountIndex } from './account-index.ts';
import { matcherOf } from './matcher.ts';
import { tally } from './tally.ts';

const sql = await openReader(workerData);
const indexes = new LRUCache<string, AccountIndex>({ max: 50, memoMethod: () => new AccountIndex(sql) });

const api = {
  /** The latest distinct times of arrival, up to `latest`, at which a visit matches. */
  async arrivals({ search, latest, limit }: { search: Search; latest: number; limit: number }) {
    const index = indexes.memo(search.accountId);
    const match = matcherOf(index, search);
    const times: number[] = [];
    for await (const shard of index.shards(search, { ...reachOf(search.filter), latest })) {
      for (const row of match(shard)) {
        const time = shard.utcDay * DAY + (shard.arrivals[row] ?? 0);
        if (time <= latest && time !== times.at(-1) && times.push(time) === limit) return times;
      }
    }
    return times;
  },

  async count(search: Search) {
    const index = indexes.memo(search.accountId);
    const match = matcherOf(index, search);
    let count = 0;
    for await (const shard of index.shards(search, reachOf(search.filter))) count += match(shard).length;
    return count;
  },

  async compare({ search, period, before }: { search: Search; period: Period; before: Period }) {
    const index = indexes.memo(search.accountId);
    const current = await tally(index, search, period);
    const hostIds = current.hosts.map(([id]) => id);
    return { current, previous: await tally(index, search, before, hostIds) };
  },
};

export type IndexApi = typeof api;
serve(api);
