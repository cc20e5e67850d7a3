import { createRecordsStore } from '@/stores/recordsStore';
import { startApp } from '@/stores/startApp';
import { startSyncScheduling } from '@/stores/syncScheduling';
import { ACCOUNT_ROUTES, signInTestUser } from '@/test/account/support';
import { createObservation } from '@/test/support/factories';
import { type FakeRoutes, installFakeApi } from '@/test/support/fakeApi';
import { createFakeConnectivity } from '@/test/support/fakes/device';
import { createTestAdapters } from '@/test/support/testAdapters';

const HOUR_MS = 3_600_000;
const acceptSync = ACCOUNT_ROUTES['POST /sync'];

async function startScheduling(
  handleSync: FakeRoutes[string] = acceptSync,
  { isSignedIn = true, isOnline = true } = {},
) {
  const syncRoute = jest.fn(handleSync);
  installFakeApi({ ...ACCOUNT_ROUTES, 'POST /sync': syncRoute });
  const connectivity = createFakeConnectivity(isOnline);
  const container = await startApp(createTestAdapters({ connectivity }));
  if (isSignedIn) await signInTestUser(container);
  jest.useFakeTimers();
  const scheduling = startSyncScheduling(container);
  await jest.advanceTimersByTimeAsync(0);
  return { syncRoute, connectivity, container, scheduling, getRecords: container.resolve(createRecordsStore).getState };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('syncs once on start, and not again without a reason', async () => {
  const { syncRoute } = await startScheduling();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(syncRoute).toHaveBeenCalledTimes(1);
});

it("uploads a guest's records only after a sign-in", async () => {
  const { syncRoute, container, getRecords } = await startScheduling(acceptSync, { isSignedIn: false });
  await getRecords().saveObservations([createObservation()]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(syncRoute).not.toHaveBeenCalled();

  await signInTestUser(container);
  await jest.advanceTimersByTimeAsync(0);

  expect(getRecords().observations).toMatchObject([{ syncState: 'synced' }]);
});

it('syncs after an edit', async () => {
  const { getRecords } = await startScheduling();

  await getRecords().saveObservations([createObservation()]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getRecords().observations).toMatchObject([{ syncState: 'synced' }]);
});

it('waits while offline and syncs on reconnect', async () => {
  const { syncRoute, connectivity } = await startScheduling(acceptSync, { isOnline: false });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(syncRoute).not.toHaveBeenCalled();

  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(syncRoute).toHaveBeenCalledTimes(1);
});

it('runs one sync at a time, and one more for all requests made meanwhile', async () => {
  const { syncRoute, scheduling } = await startScheduling(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return acceptSync(request);
  });

  for (let requestCount = 0; requestCount < 3; requestCount += 1) {
    scheduling.requestSync();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(syncRoute).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(syncRoute).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure, up to five minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const requestTimes: number[] = [];
  await startScheduling(() => {
    requestTimes.push(Date.now());
    return { status: 503 };
  });

  await jest.advanceTimersByTimeAsync(1_200_000);

  const delaysSeconds = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / 1000);
  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('waits for Retry-After, even after an edit', async () => {
  const { syncRoute, getRecords } = await startScheduling(() => ({ status: 429, headers: { 'retry-after': '90' } }));

  await getRecords().saveObservations([createObservation()]);
  await jest.advanceTimersByTimeAsync(89_000);
  expect(syncRoute).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(syncRoute).toHaveBeenCalledTimes(2);
});
