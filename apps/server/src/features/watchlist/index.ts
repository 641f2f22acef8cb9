import type { Feature } from '../../context.ts';
import { watchlistRoutes } from './watchlist.routes.ts';

export { findWatchEntries, matchWatchlist } from './watchlist.repository.ts';

export const watchlistFeature: Feature = { routes: watchlistRoutes };
