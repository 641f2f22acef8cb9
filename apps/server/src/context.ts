import type { FastifyBaseLogger } from 'fastify';
import type { FileStore } from './adapters/file-store.ts';
import type { Messenger } from './adapters/messenger.ts';
import type { Bus } from './bus.ts';
import type { Database } from './db/database.ts';
import type { RateLimits } from './http/rate-limits.ts';
import type { Route } from './http/route.ts';
import type { Tokens } from './http/tokens.ts';
import type { Job, Scheduler } from './jobs/scheduler.ts';
import type { Settings } from './settings.ts';

/** What one running server has for its features to work with. */
export interface Context {
  settings: Settings;
  /** The address that people reach the server by, with no slash at the end. */
  publicUrl: string;
  now(): number;
  log: FastifyBaseLogger;
  db: Database;
  files: FileStore;
  messenger: Messenger;
  tokens: Tokens;
  limits: RateLimits;
  bus: Bus;
  jobs: Scheduler;
  features: readonly Feature[];
  /** Aborted when the server begins to stop, so that requests that wait for something answer at once. */
  closing: AbortSignal;
}

/** How a feature joins the server. A feature that others can plug into adds its own members here. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
}

/** State, such as a cache, of which each running server has its own. */
export function perServer<T>(create: (ctx: Context) => T): (ctx: Context) => T {
  const states = new WeakMap<Context, T>();
  return (ctx) => {
    const state = states.get(ctx) ?? create(ctx);
    states.set(ctx, state);
    return state;
  };
}
