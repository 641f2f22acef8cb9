import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors.ts';

export interface RateLimit {
  tries: number;
  seconds: number;
}

export interface RateLimits {
  /** Counts one try, and refuses with a 429 once there have been too many. */
  spend(limit: RateLimit, key: string): Promise<void>;
  /** Gives one try back, for limits that count only failures. */
  refund(limit: RateLimit, key: string): Promise<void>;
}

function tooMany(msBeforeNext: number): HttpError {
  const seconds = Math.ceil(msBeforeNext / 1000);
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  const error = new HttpError(429, 'rate_limited', `Too many tries. Wait ${wait} and try again.`);
  error.headers['retry-after'] = String(seconds);
  return error;
}

export function createRateLimits(): RateLimits {
  const limiters = new Map<RateLimit, RateLimiterMemory>();
  function limiterFor(limit: RateLimit) {
    const limiter =
      limiters.get(limit) ?? new RateLimiterMemory({ points: limit.tries, duration: limit.seconds });
    limiters.set(limit, limiter);
    return limiter;
  }
  return {
    async spend(limit, key) {
      try {
        await limiterFor(limit).consume(key);
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes ? tooMany(refusal.msBeforeNext) : refusal;
      }
    },
    async refund(limit, key) {
      await limiterFor(limit).reward(key);
    },
  };
}
