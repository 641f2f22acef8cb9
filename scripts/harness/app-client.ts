import { registerHooks } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { LiveEvent } from '@visitor-sign/core/live';
import { appDir } from '../lib/paths.ts';

// The app's own socket client and retries, loaded into Node, so that a load behaves as real tablets do.

type OpenLive = (options: {
  token: string;
  onEvent(event: LiveEvent): void;
  onStatus(status: 'connecting' | 'live' | 'stale' | 'refused'): void;
  onHeard?(): void;
}) => { close(): void };
type Refresher = (load: () => Promise<void>, signal: AbortSignal) => () => void;
type Poll = (refresh: () => void, serverAnswers: () => boolean, signal: AbortSignal) => () => void;

const source = pathToFileURL(join(appDir, 'src/')).href;

const hooks = registerHooks({
  resolve(specifier, context, next) {
    if (specifier === '@/platform/server-address')
      return next(new URL('server-address.ts', import.meta.url).href, context);
    const found = next(specifier, context);
    return found.url.startsWith(source) ? { ...found, format: 'module-typescript' } : found;
  },
});
export const { openLive }: { openLive: OpenLive } = await import(`${source}api/live.ts`);
export const { refresher }: { refresher: Refresher } = await import(`${source}features/device/refresher.ts`);
export const { pollWithoutSocket }: { pollWithoutSocket: Poll } = await import(
  `${source}features/device/poll.ts`
);
hooks.deregister();
