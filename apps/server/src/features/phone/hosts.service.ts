import type { Host } from '@visitor-sign/core/flow';
import { ARABIC, foldName, indexBySound, type NameSearch } from '@visitor-sign/core/names';
import { isAskedFor, isEnoughOfName } from '@visitor-sign/core/phone';
import { MINUTE } from '@visitor-sign/core/time';
import { LRUCache } from 'lru-cache';
import { topic } from '../../cluster/topic.ts';
import { type Context, perServer } from '../../context.ts';
import { listBuildingStaff, pageUsers } from '../users/index.ts';
import type { PhoneCaller } from './door.service.ts';
import { NEW_SEARCHES_PER_ADDRESS, SEARCHES_PER_SCAN } from './limits.ts';

const MAX_HOSTS = 5;
/** The database finds the letters anywhere in a name, so it finds more than is shown. */
const MAX_CANDIDATES = 1000;

const askedLately = perServer(
  () => new LRUCache<string, true>({ max: 5000, ttl: NEW_SEARCHES_PER_ADDRESS.seconds * 1000 }),
);

/** By building. The database cannot compare sounds, and working them out for every key would hold up the server. */
const staffBySound = perServer(
  (ctx) =>
    new LRUCache<string, NameSearch<Host>, { accountId: string }>({
      max: 20,
      ttl: MINUTE,
      ttlAutopurge: true,
      ignoreFetchAbort: true,
      async fetchMethod(buildingId, _stale, { context }) {
        const staff = await listBuildingStaff(ctx.db.read, context.accountId, buildingId);
        return indexBySound(staff.map(({ id, name }) => ({ id, name })));
      },
    }),
);

export const searchTopic = topic<string>('host-search', (ctx, search) => askedLately(ctx).set(search, true));

export async function searchHosts(ctx: Context, phone: PhoneCaller, q: string) {
  const { config, building, scanId, address } = phone;
  await ctx.limits.spend(SEARCHES_PER_SCAN, scanId);
  if (config.forms(building.id).every(({ type }) => type.host === 'off')) return [];

  const search = `${address} ${foldName(q)}`;
  if (!askedLately(ctx).has(search)) {
    await ctx.limits.spend(NEW_SEARCHES_PER_ADDRESS, address);
    askedLately(ctx).set(search, true);
    searchTopic.tell(ctx, search);
  }
  const query = { q, buildingId: building.id, limit: MAX_CANDIDATES };
  const found = (await pageUsers(ctx.db.read, config.account.id, query)).items
    .filter(({ name }) => isAskedFor(name, q))
    .slice(0, MAX_HOSTS)
    .map(({ id, name }) => ({ id, name }));
  if (found.length > 0 || !ARABIC.test(q) || !isEnoughOfName(q)) return found;
  const context = { accountId: config.account.id };
  return (await staffBySound(ctx).forceFetch(building.id, { context }))(q, MAX_HOSTS);
}
