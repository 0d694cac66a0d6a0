/** Rate limits, counted in PostgreSQL so that they hold across servers. */
import { hash } from 'node:crypto';
import { MINUTE_MS } from '@runback/core/calendar';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** Gives a function that spends one of a key's uses, and refuses with 429 when none is left. */
export function hourlyLimit(pool: Pool, what: string, uses: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: what,
    points: uses,
    duration: 3600,
  });
  return async (key) => {
    try {
      // Hashed, so that the table holds no address or id of a deleted account.
      await limiter.consume(hash('sha256', key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const minutes = Math.ceil(error.msBeforeNext / MINUTE_MS);
      throw new Refusal(429, 'rate_limited', `Too many ${what}. Try again in ${minutes} min.`);
    }
  };
}
