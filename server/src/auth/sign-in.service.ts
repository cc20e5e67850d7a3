import { Inject, Injectable, Logger } from '@nestjs/common';
import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import type { Language } from '../common/field-schemas.js';
import { HmacService } from '../common/hmac.service.js';
import { addMilliseconds, getSecondsUntil, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { API_CONFIG, type ApiConfig } from '../config/config.js';
import { Mailer } from '../mail/mailer.js';
import { createRateLimitError, RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { AuthTokens } from './dto/auth.dto.js';
import { SessionService } from './session.service.js';
import { SignInChallenge } from './sign-in-challenge.entity.js';
import { composeSignInEmail } from './sign-in-email.js';

const CODE_TTL_MS = 10 * MINUTE_MS;
const MAX_WRONG_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 10 * MINUTE_MS;

export function createSignInCode(): string {
  return randomInt(1_000_000).toString().padStart(6, '0');
}

@Injectable()
export class SignInService {
  private readonly logger = new Logger(SignInService.name);

  constructor(
    @Inject(API_CONFIG) private readonly config: ApiConfig,
    private readonly dataSource: DataSource,
    private readonly sessions: SessionService,
    private readonly rateLimits: RateLimitService,
    private readonly hmac: HmacService,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  async sendCode(email: string, language: Language): Promise<void> {
    const counter = await this.rateLimits.increment(email, HOUR_MS, this.config.CODE_REQUESTS_PER_ADDRESS_PER_HOUR);
    if (counter.isBlocked) throw createRateLimitError(counter.timeToBlockExpire);

    const code = createSignInCode();
    await this.dataSource.manager.upsert(
      SignInChallenge,
      {
        addressHash: this.hashAddress(email),
        codeHash: this.hashCode(email, code),
        codeExpiresAt: addMilliseconds(this.clock.getNow(), CODE_TTL_MS),
      },
      ['addressHash'],
    );
    try {
      await this.mailer.send(composeSignInEmail(email, code, language));
    } catch (error) {
      this.logger.error(`Sending a sign-in code failed: ${describeError(error)}`);
      throw new ApiError('mail_unavailable', 'The mail server did not accept the message.');
    }
  }

  async verifyCode(email: string, code: string): Promise<AuthTokens> {
    // A refusal is returned rather than thrown, so that the wrong attempt is committed.
    const result = await this.dataSource.transaction(async (transaction) => {
      const refusal = await this.consumeCode(transaction, email, code);
      return refusal ?? this.sessions.createSession(transaction, await this.findOrCreateUser(transaction, email));
    });
    if (result instanceof ApiError) throw result;
    return result;
  }

  async deleteAddressRows(transaction: EntityManager, email: string): Promise<void> {
    await transaction.delete(SignInChallenge, { addressHash: this.hashAddress(email) });
    await this.rateLimits.deleteCounter(transaction, email);
  }

  private async consumeCode(transaction: EntityManager, email: string, code: string): Promise<ApiError | null> {
    const now = this.clock.getNow();
    const addressHash = this.hashAddress(email);
    const challenge = await transaction.findOne(SignInChallenge, {
      where: { addressHash },
      lock: { mode: 'pessimistic_write' },
    });
    if (!challenge) return createInvalidCodeError();

    const previousAttemptCount = challenge.wrongAttemptsExpireAt > now ? challenge.wrongAttemptCount : 0;
    if (previousAttemptCount >= MAX_WRONG_ATTEMPT_COUNT)
      return createLockoutError(challenge.wrongAttemptsExpireAt, now);

    if (timingSafeEqual(Buffer.from(challenge.codeHash), Buffer.from(this.hashCode(email, code)))) {
      if (challenge.codeExpiresAt <= now) return new ApiError('expired_code', 'The code has expired.');
      await transaction.delete(SignInChallenge, { addressHash });
      return null;
    }

    const wrongAttemptCount = previousAttemptCount + 1;
    const wrongAttemptsExpireAt = addMilliseconds(now, LOCKOUT_MS);
    await transaction.update(SignInChallenge, { addressHash }, { wrongAttemptCount, wrongAttemptsExpireAt });
    return wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT
      ? createInvalidCodeError()
      : createLockoutError(wrongAttemptsExpireAt, now);
  }

  private async findOrCreateUser(transaction: EntityManager, email: string): Promise<string> {
    // The no-op update makes the statement return and lock an existing row.
    const [user] = await transaction.query<[{ id: string }]>(
      `INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET created_at = users.created_at RETURNING id`,
      [randomUUID(), email, this.clock.getNow()],
    );
    return user.id;
  }

  private hashAddress(email: string): string {
    return this.hmac.computeDigest('address', email);
  }

  private hashCode(email: string, code: string): string {
    return this.hmac.computeDigest('code', `${email}:${code}`);
  }
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong or has been used.');
}

function createLockoutError(lockoutEnd: Date, now: Date): ApiError {
  const retryAfterSeconds = getSecondsUntil(lockoutEnd, now);
  return new ApiError('too_many_attempts', `Too many wrong codes. Retry in ${retryAfterSeconds} s.`, retryAfterSeconds);
}
