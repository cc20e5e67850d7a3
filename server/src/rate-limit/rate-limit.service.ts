import { Injectable } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { HmacService } from '../common/hmac.service.js';
import { addMilliseconds, getSecondsUntil } from '../common/time.js';
import { RateLimitCounter } from './rate-limit-counter.entity.js';

export function createRateLimitError(retryAfterSeconds: number): ApiError {
  return new ApiError('rate_limited', `Too many requests. Retry in ${retryAfterSeconds} s.`, retryAfterSeconds);
}

/** Fixed-window counters in PostgreSQL, shared by all API processes. */
@Injectable()
export class RateLimitService implements ThrottlerStorage {
  constructor(
    private readonly dataSource: DataSource,
    private readonly hmac: HmacService,
    private readonly clock: Clock,
  ) {}

  async increment(key: string, windowMs: number, limit: number) {
    const now = this.clock.getNow();
    const [counter] = await this.dataSource.query<[{ hitCount: number; expiresAt: Date }]>(
      `INSERT INTO rate_limit_counters AS counter (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key_hash) DO UPDATE SET
         hit_count = CASE WHEN counter.expires_at > $2 THEN counter.hit_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
       RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`,
      [this.hmac.computeDigest('rate-limit', key), now, addMilliseconds(now, windowMs)],
    );
    const timeToExpire = getSecondsUntil(counter.expiresAt, now);
    return {
      totalHits: counter.hitCount,
      timeToExpire,
      isBlocked: counter.hitCount > limit,
      timeToBlockExpire: timeToExpire,
    };
  }

  async deleteCounter(transaction: EntityManager, key: string): Promise<void> {
    await transaction.delete(RateLimitCounter, { keyHash: this.hmac.computeDigest('rate-limit', key) });
  }
}
