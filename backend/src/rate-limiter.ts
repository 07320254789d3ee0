import { RATE_LIMITS, type RateClass } from '@student-social/contract/limits';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './errors.ts';

/** Long enough for a message to have been delivered. */
const SHARE_AFTER_MS = 250;

function limitsOf(rate: RateClass): { keyPrefix: string; points: number; duration: number } {
  return { keyPrefix: rate, points: RATE_LIMITS[rate].points, duration: RATE_LIMITS[rate].seconds };
}

/**
 * Limits hold across servers, in the database. Reads are counted only in memory, because counting must not cost
 * as much as they do. Chat messages are checked in memory, and added to the shared count a moment later.
 */
export class RateLimiter {
  private readonly reads = new RateLimiterMemory(limitsOf('read'));
  private readonly messages = new RateLimiterMemory(limitsOf('message'));
  private readonly counters = new Map<RateClass, RateLimiterPostgres>();

  constructor(private readonly pool: pg.Pool) {}

  /** Counts one use by `key` (an account, e-mail or address), and refuses it past the limit, with any `wayOut`. */
  async consume(rate: RateClass, key: string, wayOut?: string): Promise<void> {
    try {
      await (rate === 'read' ? this.reads : rate === 'message' ? this.messages : this.shared(rate)).consume(key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const wait = formatDistanceStrict(0, outcome.msBeforeNext, { roundingMethod: 'ceil' });
      throw new Refusal('rate_limited', `Too many tries. Try again in ${wait}${wayOut ? `, or ${wayOut}` : ''}`);
    }
    if (rate === 'message') setTimeout(() => void this.shareMessage(key), SHARE_AFTER_MS).unref();
  }

  async isUsedUp(rate: RateClass, key: string): Promise<boolean> {
    return (await this.shared(rate).get(key))?.remainingPoints === 0;
  }

  /** Takes back a use that failed through no fault of the caller. */
  async refund(rate: RateClass, key: string): Promise<void> {
    await this.shared(rate).reward(key);
  }

  async reset(rate: RateClass, key: string): Promise<void> {
    await this.shared(rate).delete(key);
  }

  private async shareMessage(key: string): Promise<void> {
    // If the database is away, this server's own count still holds.
    const outcome: unknown = await this.shared('message')
      .consume(key)
      .catch((failure: unknown) => failure);
    if (outcome instanceof RateLimiterRes && outcome.remainingPoints === 0)
      await this.messages.block(key, Math.max(1, outcome.msBeforeNext / 1000));
  }

  private shared(rate: RateClass): RateLimiterPostgres {
    const counter =
      this.counters.get(rate) ??
      new RateLimiterPostgres({
        ...limitsOf(rate),
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      });
    this.counters.set(rate, counter);
    return counter;
  }
}
