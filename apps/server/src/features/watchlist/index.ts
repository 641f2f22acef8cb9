import type { Feature } from '../../context.ts';
import { watchlistRoutes } from './watchlist.routes.ts';

export {
  findWatchEntries,
  matchWatchlist,
  pageWatchEntries,
  saveWatchEntry,
} from './watchlist.repository.ts';

export const watchlistFeature: Feature = { routes: watchlistRoutes };
