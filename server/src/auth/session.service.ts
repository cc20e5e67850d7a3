import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { randomBytes, randomUUID } from 'node:crypto';
import { DataSource, type EntityManager, MoreThan } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { HmacService } from '../common/hmac.service.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { API_CONFIG, type ApiConfig } from '../config/config.js';
import type { AuthTokens } from './dto/auth.dto.js';
import { Session } from './session.entity.js';

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

export interface AuthenticatedSession {
  id: string;
  userId: string;
}

interface AccessTokenClaims {
  sub: string;
  sid: string;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The access token is missing, invalid or expired, or its session has ended.');
}

@Injectable()
export class SessionService {
  constructor(
    @Inject(API_CONFIG) private readonly config: ApiConfig,
    private readonly dataSource: DataSource,
    private readonly jwt: JwtService,
    private readonly hmac: HmacService,
    private readonly clock: Clock,
  ) {}

  async createSession(transaction: EntityManager, userId: string): Promise<AuthTokens> {
    const session = { id: randomUUID(), userId };
    const refreshToken = randomBytes(32).toString('base64url');
    await transaction.insert(Session, {
      ...session,
      refreshTokenHash: this.hashRefreshToken(refreshToken),
      expiresAt: this.getSessionExpiry(),
    });
    return this.issueTokens(session, refreshToken);
  }

  /**
   * Accepts the session's current refresh token or its predecessor. The successor is derived from the presented
   * token, so a repeated or delayed request yields the same one and never invalidates what the device holds.
   */
  async rotateRefreshToken(refreshToken: string): Promise<AuthTokens> {
    const successor = this.hmac.computeDigest('refresh-token-successor', refreshToken);
    const [[session]] = await this.dataSource.query<[AuthenticatedSession[], number]>(
      `UPDATE sessions SET previous_refresh_token_hash = $1, refresh_token_hash = $2, expires_at = $3
       WHERE (refresh_token_hash = $1 OR previous_refresh_token_hash = $1) AND expires_at > $4
       RETURNING id, user_id AS "userId"`,
      [
        this.hashRefreshToken(refreshToken),
        this.hashRefreshToken(successor),
        this.getSessionExpiry(),
        this.clock.getNow(),
      ],
    );
    if (!session) throw new ApiError('invalid_refresh_token', 'refreshToken belongs to no live session.');
    return this.issueTokens(session, successor);
  }

  async authenticate(accessToken: string): Promise<AuthenticatedSession> {
    const claims = this.verifyAccessToken(accessToken);
    const session = { id: claims.sid, userId: claims.sub };
    const isLive = await this.dataSource.manager.existsBy(Session, {
      ...session,
      expiresAt: MoreThan(this.clock.getNow()),
    });
    if (!isLive) throw createUnauthorizedError();
    return session;
  }

  async endSession(sessionId: string): Promise<void> {
    await this.dataSource.manager.delete(Session, { id: sessionId });
  }

  private verifyAccessToken(accessToken: string): AccessTokenClaims {
    try {
      return this.jwt.verify<AccessTokenClaims>(accessToken, { clockTimestamp: this.getUnixTime() });
    } catch {
      throw createUnauthorizedError();
    }
  }

  private issueTokens(session: AuthenticatedSession, refreshToken: string): AuthTokens {
    const accessToken = this.jwt.sign(
      { sub: session.userId, sid: session.id, iat: this.getUnixTime() },
      { expiresIn: this.config.ACCESS_TOKEN_TTL_SECONDS },
    );
    return { accessToken, refreshToken, userId: session.userId };
  }

  private hashRefreshToken(refreshToken: string): string {
    return this.hmac.computeDigest('refresh-token', refreshToken);
  }

  private getSessionExpiry(): Date {
    return addMilliseconds(this.clock.getNow(), SESSION_IDLE_TIMEOUT_MS);
  }

  private getUnixTime(): number {
    return Math.floor(this.clock.getNow().getTime() / 1000);
  }
}
