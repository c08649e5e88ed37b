import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { hashToken } from '../tokens.ts';
import { ApiError } from './errors.ts';
import type { RateLimitName } from './operation.ts';

export type RateLimits = Record<RateLimitName, { maxRequestCount: number; windowS: number }>;

/** Counted per account, or per IP address for a caller without a session. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  signIn: { maxRequestCount: 300, windowS: 600 },
  write: { maxRequestCount: 600, windowS: 600 },
  upload: { maxRequestCount: 200, windowS: 600 },
};

export interface RateLimiter {
  /** Counts one request, and throws `rate_limited` past the limit. */
  countRequest(name: RateLimitName, callerKey: string): Promise<void>;
}

/** With a pool, all instances share the counters. Without one, they are in memory. */
export function createRateLimiter(pool: Pool | null, limits = DEFAULT_RATE_LIMITS): RateLimiter {
  function createCounter(name: RateLimitName): RateLimiterAbstract {
    const { maxRequestCount, windowS } = limits[name];
    const options = { keyPrefix: name, points: maxRequestCount, duration: windowS };
    if (!pool) return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  const counters = {
    signIn: createCounter('signIn'),
    write: createCounter('write'),
    upload: createCounter('upload'),
  };

  return {
    async countRequest(name, callerKey) {
      try {
        await counters[name].consume(hashToken(callerKey));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { maxRequestCount, windowS } = limits[name];
        throw new ApiError(
          'rate_limited',
          `The limit is ${maxRequestCount} ${name} requests per ${windowS} s`,
          { retryAfterS: Math.ceil(rejection.msBeforeNext / 1000) },
        );
      }
    },
  };
}
