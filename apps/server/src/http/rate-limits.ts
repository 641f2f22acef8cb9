import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Peers } from '../db/peers/peers.ts';
import { HttpError } from './errors.ts';

export interface RateLimit {
  /** Unique. Other processes know the limit by it. */
  name: string;
  tries: number;
  seconds: number;
}

export interface RateLimits {
  /** Counts one try, and refuses with a 429 once there have been too many. */
  spend(limit: RateLimit, key: string): Promise<void>;
  /** Gives one try back, for limits that count only failures. */
  refund(limit: RateLimit, key: string): Promise<void>;
  /** Each process keeps all the counts and tells the others of its own, so no request waits for a query. */
  shareWith(peers: Peers): void;
}

type Change = [limit: RateLimit, key: string, tries: 1 | -1];

function tooMany(msBeforeNext: number): HttpError {
  const seconds = Math.ceil(msBeforeNext / 1000);
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  const error = new HttpError(429, 'rate_limited', `Too many tries. Wait ${wait} and try again.`);
  error.headers['retry-after'] = String(seconds);
  return error;
}

export function createRateLimits(): RateLimits {
  const limiters = new Map<string, RateLimiterMemory>();
  let tell: ((change: Change) => void) | undefined;
  function limiterFor(limit: RateLimit) {
    const limiter =
      limiters.get(limit.name) ?? new RateLimiterMemory({ points: limit.tries, duration: limit.seconds });
    limiters.set(limit.name, limiter);
    return limiter;
  }
  return {
    async spend(limit, key) {
      try {
        await limiterFor(limit).consume(key);
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes ? tooMany(refusal.msBeforeNext) : refusal;
      }
      tell?.([limit, key, 1]);
    },
    async refund(limit, key) {
      await limiterFor(limit).reward(key);
      tell?.([limit, key, -1]);
    },
    shareWith(peers) {
      tell = (change) => peers.tell('limit', change);
      peers.listen<Change>('limit', ([limit, key, tries]) => {
        // A process that started after the try has nothing to give back.
        const limiter = limiterFor(limit);
        if (tries > 0) void limiter.penalty(key);
        else void limiter.get(key).then((count) => (count?.consumedPoints ? limiter.reward(key) : null));
      });
    },
  };
}
