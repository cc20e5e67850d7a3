import { createAccountStore } from '@/stores/accountStore';
import type { Container } from '@/stores/container';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { TEST_TIME } from '@/test/support/fakes/device';

export const TEST_EMAIL = 'birder@example.com';
export const TEST_TOKENS = { accessToken: 'access', refreshToken: 'refresh', userId: 'user-1' };

export const EMPTY_SYNC_RESPONSE = {
  cursor: '0',
  hasMore: false,
  serverTime: TEST_TIME.toISOString(),
  observations: [],
  lists: [],
  rejectedRecords: [],
};

/** A server that accepts every code and every upload. */
export const ACCOUNT_ROUTES: FakeRoutes = {
  'POST /auth/request-code': () => ({ status: 204 }),
  'POST /auth/verify': () => ({ data: TEST_TOKENS }),
  'POST /sync': ({ body }) => ({ data: { ...EMPTY_SYNC_RESPONSE, ...(body as object), cursor: '0' } }),
};

/** Pass it as `prepare` to `renderApp`, with `ACCOUNT_ROUTES` in `api`. */
export function signInTestUser(container: Container): Promise<void> {
  return container.resolve(createAccountStore).getState().signIn(TEST_EMAIL, '123456');
}
