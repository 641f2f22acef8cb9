import type { Feature } from '../../context.ts';
import { personalData } from './personal-data.ts';
import { watchlistRoutes } from './watchlist.routes.ts';

export { entriesMatching } from './personal-data.ts';
export {
  findWatchEntries,
  matchEach,
  matchWatchlist,
  pageWatchEntries,
  saveWatchEntry,
} from './watchlist.repository.ts';

export const watchlistFeature: Feature = { routes: watchlistRoutes, personalData };
