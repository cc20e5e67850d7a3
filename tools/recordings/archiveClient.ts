import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import pRetry, { AbortError } from 'p-retry';

import { getErrorMessage } from './errors';

export const MAX_DOWNLOAD_BYTES = 100_000_000;

const RETRY_COUNT = 4;
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;
const REQUEST_TIMEOUT_MS = 300_000;

export interface ArchiveClientOptions {
  userAgent: string;
  /** Minimum time between two requests, and the first delay of the exponential backoff. */
  requestIntervalMs: number;
  /** Replaces the timer, so that tests can record delays. */
  wait?: (delayMs: number) => Promise<void>;
}

/** A failure of the archive as a whole, as opposed to one of its files. */
class ArchiveUnavailableError extends Error {}

/** Sequential, rate-limited HTTP client for one archive. Its errors omit URLs, which can hold an API key. */
export class ArchiveClient {
  private nextRequestTime = 0;
  private consecutiveFailureCount = 0;
  private lastFailureMessage = '';

  constructor(private readonly options: ArchiveClientOptions) {}

  getJson(url: URL): Promise<unknown> {
    return this.request(url, (response) => response.json());
  }

  /** `destinationPath` is created only when the download is complete. */
  async download(url: URL, destinationPath: string): Promise<void> {
    const temporaryPath = `${destinationPath}.partial`;
    try {
      await this.request(url, (response) => saveAudioResponse(response, temporaryPath));
      await rename(temporaryPath, destinationPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  private async request<T>(url: URL, readBody: (response: Response) => Promise<T>): Promise<T> {
    if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      throw new Error(
        `not requested after ${this.consecutiveFailureCount} consecutive failures (${this.lastFailureMessage})`,
      );
    }
    try {
      const result = await pRetry((attemptNumber) => this.sendAttempt(url, attemptNumber, readBody), {
        retries: RETRY_COUNT,
        // sendAttempt schedules the backoff, together with the rate limit and Retry-After.
        minTimeout: 0,
      });
      this.consecutiveFailureCount = 0;
      return result;
    } catch (error) {
      this.consecutiveFailureCount = error instanceof ArchiveUnavailableError ? this.consecutiveFailureCount + 1 : 0;
      this.lastFailureMessage = getErrorMessage(error);
      throw error;
    }
  }

  private async sendAttempt<T>(
    url: URL,
    attemptNumber: number,
    readBody: (response: Response) => Promise<T>,
  ): Promise<T> {
    const { userAgent, requestIntervalMs, wait = sleep } = this.options;
    await wait(Math.max(0, this.nextRequestTime - Date.now()));
    let delayMs = requestIntervalMs * 2 ** (attemptNumber - 1);
    try {
      const response = await fetch(url, {
        headers: { 'User-Agent': userAgent },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        delayMs = Math.max(delayMs, parseRetryAfterMs(response.headers.get('Retry-After')));
        await response.body?.cancel();
        throw createStatusError(response.status);
      }
      const body = await readBody(response);
      delayMs = requestIntervalMs;
      return body;
    } catch (error) {
      if (error instanceof AbortError || error instanceof ArchiveUnavailableError) throw error;
      const cause = error instanceof TypeError && error.cause ? error.cause : error;
      throw new ArchiveUnavailableError(`request failed: ${getErrorMessage(cause)}`);
    } finally {
      this.nextRequestTime = Date.now() + delayMs;
    }
  }
}

function createStatusError(status: number): Error {
  if (status === 401 || status === 403) {
    const message = `HTTP ${status}: the archive denied access; it may require an API key or reject the User-Agent`;
    return new AbortError(new ArchiveUnavailableError(message));
  }
  return status === 429 || status >= 500
    ? new ArchiveUnavailableError(`HTTP ${status}`)
    : new AbortError(`HTTP ${status}`);
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  if (!header) return 0;
  return /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now() || 0;
}

async function saveAudioResponse(response: Response, filePath: string): Promise<void> {
  const { body, headers } = response;
  if (!body || headers.get('Content-Type')?.startsWith('text/html')) {
    await body?.cancel();
    throw new AbortError('the archive returned an HTML page or an empty response instead of audio');
  }
  await pipeline(async function* () {
    let receivedBytes = 0;
    for await (const chunk of body) {
      receivedBytes += chunk.length;
      if (Math.max(receivedBytes, Number(headers.get('Content-Length'))) > MAX_DOWNLOAD_BYTES) {
        throw new AbortError(`the file exceeds ${MAX_DOWNLOAD_BYTES} bytes`);
      }
      yield chunk;
    }
  }, createWriteStream(filePath));
}
