import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  countUploadedRecords,
  createAccountScenario,
  createListInput,
  createObservationInput,
  interceptFirstUpload,
  listNotes,
  runInFlight,
  saveObservation,
} from '../support/scenario';
import { dropRequest, dropResponse } from '../support/TestDevice';

export function describeRecordSync(getApiUrl: () => string): void {
  const createScenario = () => createAccountScenario(getApiUrl());

  describe('record sync', () => {
    it('delivers every field of an observation to a second device as synced', async () => {
      const { phone, tablet, syncDevices } = await createScenario();
      const saved = await saveObservation(phone, { note: 'Sjöng "fint" 🐦\n\'; --', count: null, isShared: true });

      await syncDevices(phone, tablet);

      assert.deepEqual(tablet.records.observations, [{ ...saved, syncState: 'synced' }]);
      assert.deepEqual(phone.records.observations, tablet.records.observations);
    });

    it('keeps a record waiting when the server is unreachable', async () => {
      const { phone } = await createScenario();
      await saveObservation(phone, {});

      await phone.syncThrough(dropRequest);

      assert.equal(phone.sync.failure?.code, 'unreachable');
      assert.equal(phone.sync.waitingCount, 1);
    });

    it('does not take a captive portal page for a response', async () => {
      const { phone } = await createScenario();

      await phone.syncThrough(async (config) => ({ config, status: 200, statusText: '', headers: {}, data: '<html>' }));

      assert.equal(phone.sync.failure?.code, 'unexpected_response');
    });

    it('uploads an edit that was made during the upload of the same record', async () => {
      const { phone, tablet } = await createScenario();
      const { id } = await saveObservation(phone, { note: 'first' });

      await phone.syncThrough(interceptFirstUpload(runInFlight(() => saveObservation(phone, { id, note: 'second' }))));
      await tablet.completeSync();

      assert.deepEqual([listNotes(phone), listNotes(tablet)], [['second'], ['second']]);
    });

    it('does not replace a later edit when it repeats an upload whose response was lost', async () => {
      const { phone, tablet, syncDevices } = await createScenario();
      const { id } = await saveObservation(phone, { note: 'first' });
      await phone.syncThrough(interceptFirstUpload(dropResponse));
      await tablet.completeSync();
      await saveObservation(tablet, { id, note: 'second' });

      await syncDevices(tablet, phone);

      assert.deepEqual(listNotes(phone), ['second']);
    });

    it('does not restore a deleted record with an earlier edit', async () => {
      const { clock, phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
      const { id } = await saveSyncedObservation();
      await saveObservation(tablet, { id, note: 'earlier' });
      clock.advanceTime();
      await phone.records.deleteObservations([id]);

      await syncDevices(phone, tablet, phone);

      assert.deepEqual([listNotes(phone), listNotes(tablet)], [[], []]);
    });

    it('restores a record when its synced deletion is undone', async () => {
      const { phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
      const observation = await saveSyncedObservation();
      await phone.records.deleteObservations([observation.id]);
      await syncDevices(phone, tablet);

      await phone.records.saveObservations([observation]);
      await syncDevices(phone, tablet);

      assert.deepEqual(listNotes(tablet), ['original']);
    });

    it('keeps both lists when two devices choose the same name', async () => {
      const { phone, tablet, syncDevices } = await createScenario();
      await phone.records.saveLists([createListInput()]);
      await tablet.records.saveLists([createListInput()]);

      await syncDevices(phone, tablet);

      assert.deepEqual(tablet.records.lists.map(({ name }) => name).sort(), ['Öland', 'Öland (2)']);
    });

    it('uploads in batches of at most 1,000 records', async () => {
      const { phone } = await createScenario();
      await phone.records.saveLists([createListInput()]);
      await phone.records.saveObservations(Array.from({ length: 2100 }, () => createObservationInput()));
      const uploadCounts: number[] = [];

      await phone.syncThrough((request, send) => {
        uploadCounts.push(countUploadedRecords(request));
        return send();
      });

      assert.deepEqual(uploadCounts, [0, 1000, 1000, 101]);
    });

    it('stores no part of a page whose cursor cannot be stored, and resumes there', async () => {
      const { phone, tablet } = await createScenario();
      await phone.records.saveObservations(Array.from({ length: 2100 }, () => createObservationInput()));
      await phone.completeSync();
      tablet.isStatementFailing = (sql) => sql.includes('stored_values') && tablet.records.observations.length > 0;

      await tablet.sync.syncNow();
      tablet.isStatementFailing = () => false;
      const countAfterCrash = (await tablet.start()).records.observations.length;
      await tablet.completeSync();

      assert.deepEqual([countAfterCrash, tablet.records.observations.length], [1000, 2100]);
    });

    it('leaves the array of observations untouched when a sync changes nothing', async () => {
      const { phone, saveSyncedObservation } = await createScenario();
      await saveSyncedObservation();
      const { observations } = phone.records;

      await phone.completeSync();

      assert.equal(phone.records.observations, observations);
    });

    it('accepts a species id from a newer release', async () => {
      const { tablet, saveSyncedObservation } = await createScenario();

      await saveSyncedObservation({ speciesId: 'avis-nova' });

      assert.equal(tablet.records.observations[0]?.speciesId, 'avis-nova');
    });
  });

  describe('rejected records', () => {
    it('keeps and reports an invalid record while the others sync', async () => {
      const { phone, tablet, syncDevices } = await createScenario();
      const { id } = await saveObservation(phone, { note: 'invalid', count: 0 });
      await saveObservation(phone, { note: 'valid' });

      await syncDevices(phone, tablet);

      assert.deepEqual([listNotes(phone), listNotes(tablet)], [['invalid', 'valid'], ['valid']]);
      assert.deepEqual(phone.sync.rejectedRecords, [{ kind: 'observation', id, code: 'invalid_count' }]);
      assert.equal(phone.sync.waitingCount, 0);
    });

    it('syncs a record that was corrected while its rejection was in flight', async () => {
      const { phone, tablet } = await createScenario();
      const { id } = await saveObservation(phone, { count: 0 });

      await phone.syncThrough(interceptFirstUpload(runInFlight(() => saveObservation(phone, { id, note: 'fixed' }))));
      await tablet.completeSync();

      assert.deepEqual(listNotes(tablet), ['fixed']);
    });

    it('stops reporting a rejected record after it is deleted', async () => {
      const { phone } = await createScenario();
      await saveObservation(phone, { id: 'not-a-uuid' });
      await phone.completeSync();

      await phone.records.deleteObservations(['not-a-uuid']);
      await phone.completeSync();

      assert.deepEqual([phone.sync.rejectedRecords, phone.sync.waitingCount], [[], 0]);
    });
  });
}
