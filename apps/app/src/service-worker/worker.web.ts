import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
/** The app is checked against the DOM's types, which lack a worker's. */
declare const self: EventTarget & { skipWaiting(): Promise<void>; clients: { claim(): Promise<void> } };
/** Not every browser has `addRoutes`. */
type InstallEvent = Event & { addRoutes?(routes: object[]): Promise<void> };

const PAGES = { '/kiosk.html': /^\/kiosk\/?(\?|$)/, '/index.html': /^\/admin([/?]|$)/ };

// Nothing else is routed, so API answers and visitors' pages always come from the server.
precacheAndRoute(APP_FILES);
for (const [page, address] of Object.entries(PAGES))
  registerRoute(new NavigationRoute(createHandlerBoundToURL(page), { allowlist: [address] }));

// An old version that is woken for API calls can keep the new one from taking over for minutes.
self.addEventListener('install', (event) => {
  const routes = ['/device/*', '/accounts/*'].map((urlPattern) => ({
    condition: { urlPattern },
    source: 'network',
  }));
  void (event as InstallEvent).addRoutes?.(routes);
});

// A new version waits until a page says that now is a good moment.
self.addEventListener('message', () => void self.skipWaiting());
// The page that installed the first version then gets its later chunks from here too.
self.addEventListener('activate', () => void self.clients.claim());
