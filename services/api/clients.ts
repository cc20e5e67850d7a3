import { type AxiosInstance, type AxiosResponse, create, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError, convertToApiError, hasErrorCode } from './ApiError';
import { createSignedOutError, type Session } from './Session';

const DEFAULT_TIMEOUT_MS = 10_000;

interface AuthenticatedRequest extends InternalAxiosRequestConfig {
  /** The session that the request was first sent in. A retry never moves to another one. */
  session?: Session;
  tokenVersion?: number;
  isRetry?: boolean;
}

/** A captive portal answers 200 with its own page, which must not count as success. */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  if (response.status === 204 || typeof response.data === 'object') return response;
  throw new ApiError('unexpected_response', `The response has status ${response.status} but no JSON body.`);
}

function addErrorConversion(client: AxiosInstance): AxiosInstance {
  client.interceptors.response.use(requireApiResponse, (error) => Promise.reject(convertToApiError(error)));
  return client;
}

export function createPublicClient(baseURL: string): AxiosInstance {
  return addErrorConversion(create({ baseURL, timeout: DEFAULT_TIMEOUT_MS }));
}

/**
 * Sends the session's access token, and after a 401 refreshes it and retries once. A call rejects with `signed_out`
 * when there is no session, when its session ends before the response arrives, or when the API refuses the retry.
 */
export function createAuthenticatedClient(baseURL: string, getSession: () => Session | null): AxiosInstance {
  const client = create({ baseURL, timeout: DEFAULT_TIMEOUT_MS });

  client.interceptors.request.use(async (request: AuthenticatedRequest) => {
    const session = request.session ?? getSession();
    if (!session) throw createSignedOutError();
    request.session = session;
    request.tokenVersion = session.tokenVersion;
    request.headers.setAuthorization(`Bearer ${await session.getAccessToken()}`);
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      const request: AuthenticatedRequest = response.config;
      request.session?.assertActive();
      return response;
    },
    async (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      const request: AuthenticatedRequest | undefined = error.config;
      request?.session?.assertActive();
      if (error.response?.status !== 401 || !request?.session) throw error;
      if (request.isRetry) {
        // A proxy's 401 lacks the API's error code, and says nothing about the session.
        if (hasErrorCode(convertToApiError(error), 'unauthorized')) await request.session.expire();
        throw error;
      }

      await request.session.refreshAccessToken(request.tokenVersion);
      request.isRetry = true;
      return client.request(request);
    },
  );

  return addErrorConversion(client);
}
