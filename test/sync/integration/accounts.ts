import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { writeStoredValue } from '@/services/database/storedValues';

import {
  createAccountScenario,
  createEmail,
  createListInput,
  interceptFirstUpload,
  listNotes,
  runInFlight,
  saveObservation,
} from '../support/scenario';
import { dropRequest, type TestDevice } from '../support/TestDevice';

async function countAccountRows({ container }: TestDevice): Promise<number> {
  const rows = await container.database.query(
    `SELECT owner_key FROM (
       SELECT owner_key FROM observations UNION ALL SELECT owner_key FROM custom_lists
       UNION ALL SELECT owner_key FROM stored_values
     ) WHERE owner_key != ''`,
  );
  return rows.length;
}

async function forceSignOut(device: TestDevice): Promise<void> {
  await device.revokeSession();
  await device.sync.syncNow();
}

export function describeAccountBoundaries(getApiUrl: () => string): void {
  const createScenario = () => createAccountScenario(getApiUrl());

  describe('sign-in', () => {
    it("uploads the guest's records", async () => {
      const { email, tablet, startGuestDevice, syncDevices } = await createScenario();
      const guest = await startGuestDevice();
      await saveObservation(guest, { note: 'guest' });
      await guest.records.saveLists([createListInput()]);

      await guest.signIn(email);
      await syncDevices(guest, tablet);

      assert.deepEqual([listNotes(tablet), tablet.records.lists.length], [['guest'], 1]);
    });

    it("keeps the account's edit when the guest has imported the same record", async () => {
      const { email, phone, startGuestDevice, syncDevices, saveSyncedObservation } = await createScenario();
      const { id } = await saveSyncedObservation({ note: 'edited in the account' });
      const guest = await startGuestDevice();
      await saveObservation(guest, { id, note: 'as imported' });

      await guest.signIn(email);
      await syncDevices(guest, phone);

      assert.deepEqual([listNotes(guest), listNotes(phone)], [['edited in the account'], ['edited in the account']]);
    });

    it("keeps the guest's later edit of a record that the account also has", async () => {
      const { email, phone, startGuestDevice, syncDevices, saveSyncedObservation } = await createScenario();
      const { id } = await saveSyncedObservation();
      const guest = await startGuestDevice();
      await saveObservation(guest, { id, note: 'as imported' });
      await saveObservation(guest, { id, note: 'edited by the guest' });

      await guest.signIn(email);
      await syncDevices(guest, phone);

      assert.deepEqual(listNotes(phone), ['edited by the guest']);
    });

    it('leaves the guest as before after a crash between storing the tokens and moving the records', async () => {
      const { email, startGuestDevice } = await createScenario();
      const guest = await startGuestDevice();
      await saveObservation(guest, { note: 'guest' });
      guest.isStatementFailing = (sql) => sql.includes('stored_values');

      await assert.rejects(guest.signIn(email), /disk I\/O error/);
      await guest.start();

      assert.deepEqual([guest.records.userId, listNotes(guest), guest.tokens], [null, ['guest'], null]);
    });

    it('moves a guest edit that was queued behind the sign-in', async () => {
      const { email, startGuestDevice } = await createScenario();
      const guest = await startGuestDevice();
      let queuedSave: Promise<unknown> | undefined;
      guest.isStatementFailing = () => {
        queuedSave ??= saveObservation(guest, { note: 'queued' });
        return false;
      };

      await guest.signIn(email);
      await queuedSave;

      assert.deepEqual(listNotes(await guest.start()), ['queued']);
    });
  });

  describe('forced sign-out', () => {
    it('neither shows nor uploads the unsynced records to the next account', async () => {
      const { phone, startSignedInDevice } = await createScenario();
      await saveObservation(phone, { note: 'private' });
      await forceSignOut(phone);
      const nextEmail = createEmail();

      await phone.signIn(nextEmail);
      await phone.completeSync();

      assert.deepEqual([listNotes(phone), listNotes(await startSignedInDevice(nextEmail))], [[], []]);
    });

    it('uploads the unsynced edits and deletions when their account returns', async () => {
      const { email, phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
      await saveSyncedObservation({ note: 'synced' });
      const { id } = await saveSyncedObservation({ note: 'deleted' });
      await phone.records.deleteObservations([id]);
      await saveObservation(phone, { note: 'unsynced' });
      await forceSignOut(phone);
      await phone.signIn(createEmail());
      await phone.account.signOut({ discardsUnsynced: false });

      await phone.signIn(email);
      await syncDevices(phone, tablet);

      assert.deepEqual(listNotes(tablet), ['synced', 'unsynced']);
      assert.deepEqual(listNotes(phone), ['synced', 'unsynced']);
    });

    it('saves an edit from a form that was still open for the account that owns the record', async () => {
      const { email, phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
      const original = await saveSyncedObservation();
      await forceSignOut(phone);

      await phone.records.saveObservations([{ ...original, note: 'edited' }]);
      const guestNotes = listNotes(phone);
      await phone.signIn(email);
      await syncDevices(phone, tablet);

      assert.deepEqual([guestNotes, listNotes(tablet)], [[], ['edited']]);
    });

    it("keeps the account's unsynced edit when the guest has since imported the same record", async () => {
      const { email, phone } = await createScenario();
      const { id } = await saveObservation(phone, { note: 'unsynced edit' });
      await forceSignOut(phone);
      await saveObservation(phone, { id, note: 'as imported' });

      await phone.signIn(email);

      assert.deepEqual(listNotes(phone), ['unsynced edit']);
    });
  });

  describe('sign-out', () => {
    it("uploads waiting records and then removes all of the account's rows", async () => {
      const { phone, tablet } = await createScenario();
      await saveObservation(phone, { note: 'waiting' });
      await phone.container.database.runTransaction((transaction) =>
        writeStoredValue(transaction, phone.records.userId, 'cache', [1]),
      );

      await phone.account.signOut({ discardsUnsynced: false });
      await tablet.completeSync();

      assert.deepEqual([listNotes(tablet), await countAccountRows(phone)], [['waiting'], 0]);
    });

    it('refuses while records would be lost', async () => {
      const { phone } = await createScenario();
      await saveObservation(phone, { note: 'waiting' });
      phone.interceptor = dropRequest;

      const result = await phone.account.signOut({ discardsUnsynced: false });

      assert.deepEqual([result, listNotes(phone)], [{ isSignedOut: false, unsyncedCount: 1 }, ['waiting']]);
    });

    it('counts a rejected record as one that would be lost', async () => {
      const { phone } = await createScenario();
      await saveObservation(phone, { count: 0 });

      const result = await phone.account.signOut({ discardsUnsynced: false });

      assert.deepEqual(result, { isSignedOut: false, unsyncedCount: 1 });
    });

    it('discards a response that arrives after the next account has signed in', async () => {
      const { phone } = await createScenario();
      await saveObservation(phone, { note: 'private' });
      async function switchAccount() {
        await phone.account.signOut({ discardsUnsynced: true });
        await phone.signIn(createEmail());
      }

      await phone.syncThrough(interceptFirstUpload(runInFlight(switchAccount)));

      assert.deepEqual([listNotes(phone), await countAccountRows(phone), phone.sync.failure], [[], 0, null]);
    });
  });

  describe('account deletion', () => {
    it('removes the data from this device, and from another at its next sync', async () => {
      const { phone, tablet, saveSyncedObservation } = await createScenario();
      await saveSyncedObservation();

      await phone.account.deleteAccount();
      await tablet.sync.syncNow();

      assert.deepEqual([await countAccountRows(phone), phone.keychain.size], [0, 0]);
      assert.deepEqual(await tablet.container.database.query('SELECT id FROM observations'), []);
    });

    async function deleteAccountWithUnsyncedTablet() {
      const scenario = await createScenario();
      const { phone, tablet, saveSyncedObservation } = scenario;
      await saveSyncedObservation({ note: 'synced' });
      await tablet.records.deleteObservations([(await saveSyncedObservation({ note: 'deleted' })).id]);
      await saveObservation(tablet, { note: 'unsynced' });
      await tablet.records.saveLists([createListInput()]);
      await phone.account.deleteAccount();
      await tablet.sync.syncNow();
      return scenario;
    }

    it("uploads another device's unsynced records, and only those, when the address signs in again", async () => {
      const { email, tablet, startSignedInDevice } = await deleteAccountWithUnsyncedTablet();

      await tablet.signIn(email);
      await tablet.completeSync();

      const newDevice = await startSignedInDevice();
      assert.deepEqual([listNotes(newDevice), newDevice.records.lists.length], [['unsynced'], 1]);
    });

    it('leaves no row of the deleted account once the address has signed in and out again', async () => {
      const { email, tablet } = await deleteAccountWithUnsyncedTablet();

      await tablet.signIn(email);
      await tablet.account.signOut({ discardsUnsynced: false });

      assert.equal(await countAccountRows(tablet), 0);
    });

    it('keeps everything when the server is unreachable', async () => {
      const { phone, saveSyncedObservation } = await createScenario();
      await saveSyncedObservation();
      phone.interceptor = dropRequest;

      await assert.rejects(phone.account.deleteAccount(), { code: 'unreachable' });

      assert.deepEqual(listNotes(phone), ['original']);
    });
  });
}
