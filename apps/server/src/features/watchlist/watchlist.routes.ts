import { pageOf, pageQuery, text } from '@visitor-sign/core/common';
import { kioskWatchlist, watchEntry, watchEntryInput } from '@visitor-sign/core/watchlist';
import { changes, route } from '../../http/route.ts';
import { pairedKiosk, staff } from '../access/index.ts';
import { listBlockedHashes, pageWatchEntries } from './watchlist.repository.ts';
import { removeEntry, requireEntry, saveEntry } from './watchlist.service.ts';

export const watchlistRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/watch-entries',
    summary: 'List the watchlist by name',
    access: staff('reception'),
    query: pageQuery.extend({ q: text(200).optional() }),
    response: pageOf(watchEntry),
    handle: ({ ctx, caller, query }) => pageWatchEntries(ctx.db.read, caller.accountId, query),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/watch-entries/:id',
    summary: 'Read one watchlist entry',
    access: staff('reception'),
    response: watchEntry,
    handle: ({ ctx, caller, params }) => requireEntry(ctx.db.read, caller.accountId, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/watch-entries',
    summary: 'Add to the watchlist',
    access: staff('admin'),
    body: watchEntryInput,
    response: watchEntry,
    status: 201,
    handle: ({ ctx, caller, body }) => saveEntry(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/watch-entries/:id',
    summary: 'Change any fields of one watchlist entry',
    access: staff('admin'),
    body: changes,
    response: watchEntry,
    handle: ({ ctx, caller, params, body }) => saveEntry(ctx, caller, body, params.id),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/watch-entries/:id',
    summary: 'Remove one watchlist entry',
    access: staff('admin'),
    handle: ({ ctx, caller, params }) => removeEntry(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    path: '/device/watchlist',
    summary: 'Fetch the blocked entries as keyed hashes',
    access: pairedKiosk,
    response: kioskWatchlist,
    handle: async ({ ctx, caller }) => ({ hashes: await listBlockedHashes(ctx.db.read, caller.accountId) }),
  }),
];
