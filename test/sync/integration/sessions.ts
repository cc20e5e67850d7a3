import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { provideAuthenticatedClient } from '@/stores/sessionStore';

import { createAccountScenario, expireAccessToken, listNotes, runInFlight, saveObservation } from '../support/scenario';
import { dropRequest, dropResponse, type Interceptor, passRequest, type TestDevice } from '../support/TestDevice';

function respondWithStatus(status: number): Interceptor {
  return (config: InternalAxiosRequestConfig) => {
    const response = { config, status, statusText: '', headers: {}, data: '' };
    return Promise.reject(new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response));
  };
}

/** Forces a refresh, and applies `interceptor` to the refresh request. */
function interceptRefresh(device: TestDevice, interceptor: Interceptor): Interceptor {
  const interceptOthers = expireAccessToken(device);
  return (request, send) => (request.url === '/auth/refresh' ? interceptor : interceptOthers)(request, send);
}

const REFRESH_FAILURES: Record<string, Interceptor> = {
  'no connection': dropRequest,
  'a lost response': dropResponse,
  'status 429': respondWithStatus(429),
  'status 503': respondWithStatus(503),
  "a proxy's status 401": respondWithStatus(401),
};

export function describeSessions(getApiUrl: () => string): void {
  const createScenario = () => createAccountScenario(getApiUrl());

  async function fetchRefreshStatus(refreshToken: string): Promise<number> {
    const headers = { 'Content-Type': 'application/json' };
    const body = JSON.stringify({ refreshToken });
    return (await fetch(`${getApiUrl()}/auth/refresh`, { method: 'POST', headers, body })).status;
  }

  describe('sessions', () => {
    it('answers parallel 401s with one refresh', async () => {
      const { phone } = await createScenario();
      let refreshCount = 0;
      phone.interceptor = interceptRefresh(phone, (_request, send) => {
        refreshCount += 1;
        return send();
      });
      const client = phone.container.resolve(provideAuthenticatedClient);

      await Promise.all(Array.from({ length: 5 }, () => client.get('/alert-settings')));

      assert.equal(refreshCount, 1);
    });

    for (const [failureName, interceptor] of Object.entries(REFRESH_FAILURES)) {
      it(`stays signed in when a refresh fails with ${failureName}`, async () => {
        const { phone } = await createScenario();
        const { userId } = phone.records;

        await phone.syncThrough(interceptRefresh(phone, interceptor));
        await phone.start();
        await phone.syncThrough(interceptRefresh(phone, passRequest));

        assert.deepEqual([phone.records.userId, phone.sync.failure], [userId, null]);
      });
    }

    it('signs out to guest with a notice when the refresh is rejected', async () => {
      const { email, phone } = await createScenario();
      await saveObservation(phone, {});
      await phone.revokeSession();

      await phone.sync.syncNow();
      await phone.start();

      assert.equal(phone.records.userId, null);
      assert.deepEqual(phone.account.forcedSignOut, { email, unsyncedCount: 1, isAcknowledged: false });
    });

    it('signs out to guest when the API refuses the retry after a refresh', async () => {
      const { phone } = await createScenario();

      await phone.syncThrough(
        interceptRefresh(
          phone,
          runInFlight(() => phone.revokeSession()),
        ),
      );

      assert.equal(phone.records.userId, null);
    });

    it("stays signed in when the retry after a refresh gets a proxy's status 401", async () => {
      const { phone } = await createScenario();

      await phone.syncThrough((request, send) =>
        request.url === '/sync' ? respondWithStatus(401)(request, send) : send(),
      );

      assert.notEqual(phone.records.userId, null);
    });

    it('does not store tokens that arrive after a sign-out', async () => {
      const { phone } = await createScenario();
      const signOut = () => phone.account.signOut({ discardsUnsynced: true });
      let isFirstRefresh = true;

      await phone.syncThrough(
        interceptRefresh(phone, (request, send) => {
          if (!isFirstRefresh) return send();
          isFirstRefresh = false;
          return runInFlight(signOut)(request, send);
        }),
      );

      assert.equal(phone.tokens, null);
    });

    it('starts as a guest after a reinstall, and ends the session left in the keychain', async () => {
      const { phone } = await createScenario();
      const { refreshToken } = phone.tokens;

      await phone.reinstall();
      await phone.account.revokeEndedSessions();

      assert.deepEqual([phone.records.userId, phone.keychain.size], [null, 0]);
      assert.equal(await fetchRefreshStatus(refreshToken), 401);
    });

    it('keeps unsynced records for their owner when a restored backup lacks the tokens', async () => {
      const { email, phone, tablet, syncDevices } = await createScenario();
      await saveObservation(phone, { note: 'unsynced' });
      phone.keychain.clear();

      await (await phone.start()).sync.syncNow();
      await phone.signIn(email);
      await syncDevices(phone, tablet);

      assert.deepEqual(listNotes(tablet), ['unsynced']);
    });

    it('ends the session on the server once the connection returns after an offline sign-out', async () => {
      const { phone } = await createScenario();
      const { refreshToken } = phone.tokens;
      phone.interceptor = dropRequest;
      await phone.account.signOut({ discardsUnsynced: false });

      phone.interceptor = passRequest;
      await (await phone.start()).account.revokeEndedSessions();

      assert.equal(await fetchRefreshStatus(refreshToken), 401);
    });
  });
}
