import type { AxiosInstance } from 'axios';

import type { SecureStorageAdapter } from '@/services/device/secureStorage';

import { ApiError, hasErrorCode } from './ApiError';
import { refreshTokens } from './auth';
import { type AuthTokens, readTokens, writeTokens } from './tokenStorage';

interface SessionDependencies {
  publicClient: AxiosInstance;
  secureStorage: SecureStorageAdapter;
  /** Called when the session cannot continue: the server rejected its tokens, or they are gone. */
  onExpired(): Promise<void>;
}

export function createSignedOutError(): ApiError {
  return new ApiError('signed_out', 'The request has no active session.');
}

/** One sign-in on this device, from the verified code to the sign-out. It holds the tokens and rotates them. */
export class Session {
  /** Grows with each refresh, and so identifies the tokens that a request was sent with. */
  tokenVersion = 0;
  private tokens: AuthTokens | null = null;
  private runningRefresh: Promise<void> | null = null;
  private readonly abortController = new AbortController();

  constructor(
    readonly userId: string,
    readonly email: string,
    private readonly dependencies: SessionDependencies,
  ) {}

  /** Aborted when the session ends. A request that carries it can never be sent in a later session. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  assertActive(): void {
    if (this.signal.aborted) throw createSignedOutError();
  }

  end(): void {
    this.abortController.abort();
  }

  async getAccessToken(): Promise<string> {
    return (await this.getTokens()).accessToken;
  }

  /** Replaces the tokens of `rejectedVersion`, unless that has happened already. Parallel calls share one request. */
  refreshAccessToken(rejectedVersion: number | undefined): Promise<void> {
    if (this.tokenVersion !== rejectedVersion) return Promise.resolve();
    this.runningRefresh ??= this.rotateTokens().finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  /** Signs out to guest, and rejects with `signed_out`. */
  async expire(): Promise<never> {
    this.assertActive();
    await this.dependencies.onExpired();
    throw createSignedOutError();
  }

  /** Reads the keychain on first use, so that a keychain error fails one request and signs no one out. */
  private async getTokens(): Promise<AuthTokens> {
    if (!this.tokens) {
      const storedTokens = await readTokens(this.dependencies.secureStorage);
      if (storedTokens?.userId === this.userId) this.tokens ??= storedTokens;
    }
    this.assertActive();
    return this.tokens ?? this.expire();
  }

  private async rotateTokens(): Promise<void> {
    const { publicClient, secureStorage } = this.dependencies;
    const { refreshToken } = await this.getTokens();
    const tokens = await refreshTokens(publicClient, refreshToken).catch((error: unknown) =>
      hasErrorCode(error, 'invalid_refresh_token') ? this.expire() : Promise.reject(error),
    );
    this.assertActive();
    // Stored before use: the first use of the new refresh token invalidates the old one.
    await writeTokens(secureStorage, tokens);
    this.tokens = tokens;
    this.tokenVersion += 1;
  }
}
