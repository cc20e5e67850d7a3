import assert from 'node:assert/strict';

import { readUserRecords, type UserRecords } from '@/services/database/records';

import { createEmail, expireAccessToken, interceptFirstUpload, runInFlight } from '../support/scenario';
import { dropRequest, dropResponse, type Interceptor, TestDevice } from '../support/TestDevice';
import { HOUR_MS, VirtualClock } from '../support/VirtualClock';
import { EditHistory } from './EditHistory';
import { createRecordId, readLabels, SimulatedUser } from './SimulatedUser';
import { CLOCK_SKEWS_MS, createPlan, DEVICE_COUNT, type Step, type StepKind } from './steps';

function sortRecords({ observations, lists }: UserRecords) {
  return [...observations, ...lists].sort((first, second) => first.id.localeCompare(second.id));
}

async function assertMemoryEqualsSqlite({ container, records }: TestDevice): Promise<void> {
  const stored = await container.database.runTransaction((transaction) => readUserRecords(transaction, records.userId));
  assert.deepEqual(sortRecords(records), sortRecords(stored));
}

/** Runs the random steps of `seed` on three devices, which start as guests, and checks the converged state. */
export async function runSimulation(apiUrl: string, seed: number): Promise<void> {
  const { initialSkewsMs, steps } = createPlan(seed);
  const clock = new VirtualClock();
  const history = new EditHistory();
  const email = createEmail();
  const importIds = [createRecordId('observation'), createRecordId('observation')];
  const users: SimulatedUser[] = [];
  for (const skewMs of initialSkewsMs) {
    const device = await new TestDevice(apiUrl, clock).start();
    device.clockSkewMs = skewMs;
    users.push(new SimulatedUser(device, clock, history));
  }

  const isGuest = (user: SimulatedUser) => user.device.records.userId === null;

  async function signInIfGuest(user: SimulatedUser) {
    if (isGuest(user)) await user.device.signIn(email);
  }

  async function completeSync(user: SimulatedUser) {
    await signInIfGuest(user);
    await user.device.completeSync();
    user.recordCompletedSync();
    user.recordSyncedVersions();
  }

  async function syncThrough(user: SimulatedUser, interceptor: Interceptor) {
    await signInIfGuest(user);
    await user.device.syncThrough(interceptor);
  }

  async function editRecord(user: SimulatedUser, selector: number) {
    const id = user.selectRecordId(selector);
    clock.advanceTime(1000);
    if (id) await user.saveRecord(id);
  }

  const stepActions: Record<StepKind, (user: SimulatedUser, step: Step) => Promise<unknown>> = {
    create: (user, { selector }) => user.saveRecord(createRecordId(selector % 2 ? 'list' : 'observation')),
    async import(user, { selector }) {
      const id = importIds[selector % importIds.length]!;
      if (!readLabels(user.device).has(id)) await user.saveRecord(id, { isImport: true });
    },
    edit: (user, { selector }) => editRecord(user, selector),
    async delete(user, { selector }) {
      const id = user.selectRecordId(selector);
      // A guest's deletion concerns that device alone.
      if (id && !isGuest(user)) await user.deleteRecord(id);
    },
    async undoDeletion(user) {
      if (user.lastDeletedId) await user.saveRecord(user.lastDeletedId);
    },
    sync: completeSync,
    syncWithDroppedRequest: (user) => syncThrough(user, interceptFirstUpload(dropRequest)),
    syncWithDroppedResponse: (user, { selector }) =>
      syncThrough(user, selector % 4 ? interceptFirstUpload(dropResponse) : dropResponse),
    syncWithEditInFlight: (user, { selector }) =>
      syncThrough(
        user,
        interceptFirstUpload(async (_request, send) => (await Promise.all([editRecord(user, selector), send()]))[1]),
      ),
    async syncWithOtherDeviceInFlight(user, { deviceIndex, selector }) {
      const syncOtherDevice = () => completeSync(users[(deviceIndex + 1) % DEVICE_COUNT]!);
      const syncBeforeUpload: Interceptor = (_request, send) => syncOtherDevice().then(send);
      await syncThrough(user, interceptFirstUpload(selector % 2 ? runInFlight(syncOtherDevice) : syncBeforeUpload));
    },
    async syncWithCrash(user, { selector }) {
      await signInIfGuest(user);
      let remainingStatementCount = selector % 10;
      user.device.isStatementFailing = () => remainingStatementCount-- <= 0;
      await user.device.sync.syncNow();
      user.device.isStatementFailing = () => false;
      await user.device.start();
    },
    async syncWithExpiredToken(user) {
      await signInIfGuest(user);
      await user.device.syncThrough(expireAccessToken(user.device));
      assert.equal(user.device.sync.failure, null);
    },
    restart: (user) => user.device.start(),
    setClock: async (user, { selector }) => user.setClock(CLOCK_SKEWS_MS[selector % CLOCK_SKEWS_MS.length]!),
    // Random steps seldom put edits on both sides of a single clock change, which is the hardest case to correct.
    async editAroundClockChange(user, step) {
      await completeSync(user);
      for (const kind of ['create', 'setClock', 'create', 'sync'] as const) {
        clock.advanceTime(2 * HOUR_MS);
        await stepActions[kind](user, step);
      }
    },
    async forceSignOut(user) {
      if (isGuest(user)) return;
      await user.device.revokeSession();
      await user.device.sync.syncNow();
      // The sign-out hides the toast that offers the undo.
      user.lastDeletedId = null;
      assert.ok(isGuest(user));
    },
  };

  for (const step of steps) {
    const user = users[step.deviceIndex]!;
    clock.advanceTime(step.delayMs);
    await stepActions[step.kind](user, step);
    await assertMemoryEqualsSqlite(user.device);
    user.recordSyncedVersions();
  }

  const newDevice = await new TestDevice(apiUrl, clock).start();
  for (const user of [...users, ...users, new SimulatedUser(newDevice, clock, history)]) await completeSync(user);

  for (const { device } of users) {
    assert.deepEqual(sortRecords(device.records), sortRecords(newDevice.records));
    assert.deepEqual([device.sync.waitingCount, device.sync.rejectedRecords], [0, []]);
  }
  const { lists } = newDevice.records;
  assert.equal(new Set(lists.map(({ name }) => name)).size, lists.length, 'List names must be unique.');
  history.assertEditTimes();
  history.assertFinalState(readLabels(newDevice));

  for (const device of [newDevice, ...users.map((user) => user.device)]) await device.releaseDatabase();
}
