import { isAxiosError, isCancel } from 'axios';

import type { Schemas } from './types';

/**
 * The server's codes, and four of the app's own: `unreachable` (no connection, or a timeout), `cancelled` (the request's
 * signal was aborted), `signed_out` (the request's session has ended) and `unexpected_response` (not from our API).
 */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable' | 'cancelled' | 'signed_out' | 'unexpected_response';

/** The error of every failed API call. It holds no part of the request, so it cannot leak a token. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Converts an axios error to an `ApiError`. Any other error is returned unchanged. */
export function convertToApiError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('cancelled', 'The request was aborted.');
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | null>(error)) return error;
  if (!error.response) return new ApiError('unreachable', error.message);

  const { data, headers, status } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(
    data?.code ?? (status === 429 ? 'rate_limited' : 'unexpected_response'),
    data?.message ?? `The response has status ${status}.`,
    retryAfterSeconds > 0 ? retryAfterSeconds : null,
  );
}
