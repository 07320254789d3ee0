import { RATE_LIMITS, type RateClass } from '@student-social/contract/limits';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './errors.ts';

/**
 * Reads and chat messages are counted in memory, because counting must not cost as much as they do.
 * The rest hold across servers.
 */
export class RateLimiter {
  private readonly counters = new Map<RateClass, RateLimiterMemory | RateLimiterPostgres>();

  constructor(private readonly pool: pg.Pool) {}

  /** Counts one use by `key` (an account, e-mail or address), and refuses it past the limit. */
  async consume(rate: RateClass, key: string): Promise<void> {
    try {
      await this.counter(rate).consume(key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const wait = formatDistanceStrict(0, outcome.msBeforeNext, { roundingMethod: 'ceil' });
      throw new Refusal('rate_limited', `Too many tries. Try again in ${wait}`);
    }
  }

  /** Takes back a use that failed through no fault of the caller. */
  async refund(rate: RateClass, key: string): Promise<void> {
    await this.counter(rate).reward(key);
  }

  async reset(rate: RateClass, key: string): Promise<void> {
    await this.counter(rate).delete(key);
  }

  private counter(rate: RateClass): RateLimiterMemory | RateLimiterPostgres {
    const existing = this.counters.get(rate);
    if (existing) return existing;
    const options = { keyPrefix: rate, points: RATE_LIMITS[rate].points, duration: RATE_LIMITS[rate].seconds };
    const counter =
      rate === 'read' || rate === 'message'
        ? new RateLimiterMemory(options)
        : new RateLimiterPostgres({
            ...options,
            storeClient: this.pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
          });
    this.counters.set(rate, counter);
    return counter;
  }
}
