import { browserStore } from './browser-store.web';
import type { cache as deviceCache } from './cache';

export const cache: typeof deviceCache = browserStore('visitor-sign-cache');
