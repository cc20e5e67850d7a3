import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createAccountScenario, listNotes, saveObservation } from '../support/scenario';
import { DAY_MS } from '../support/VirtualClock';

const SKEW_MS_BY_DIRECTION = { ahead: 3650 * DAY_MS, behind: -3650 * DAY_MS };

export function describeClockCorrection(getApiUrl: () => string): void {
  const createScenario = () => createAccountScenario(getApiUrl());

  for (const [direction, skewMs] of Object.entries(SKEW_MS_BY_DIRECTION)) {
    describe(`a clock that is ten years ${direction}`, () => {
      it('loses to a later edit on another device', async () => {
        const { clock, phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
        const { id } = await saveSyncedObservation();
        phone.clockSkewMs = skewMs;
        await saveObservation(phone, { id, note: 'earlier' });
        clock.advanceTime();
        await saveObservation(tablet, { id, note: 'later' });

        await syncDevices(tablet, phone, tablet);

        assert.deepEqual([listNotes(phone), listNotes(tablet)], [['later'], ['later']]);
      });

      it('wins over an earlier edit on another device', async () => {
        const { clock, phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
        const { id } = await saveSyncedObservation();
        await saveObservation(tablet, { id, note: 'earlier' });
        clock.advanceTime();
        phone.clockSkewMs = skewMs;
        await saveObservation(phone, { id, note: 'later' });

        await syncDevices(tablet, phone, tablet);

        assert.deepEqual([listNotes(phone), listNotes(tablet)], [['later'], ['later']]);
      });

      it('keeps its edit when the clock is corrected before the next sync', async () => {
        const { clock, phone, tablet, syncDevices, saveSyncedObservation } = await createScenario();
        const { id } = await saveSyncedObservation();
        await saveObservation(tablet, { id, note: 'earlier' });
        clock.advanceTime();
        phone.clockSkewMs = skewMs;
        await saveObservation(phone, { id, note: 'later' });
        phone.clockSkewMs = 0;

        await syncDevices(tablet, phone, tablet);

        assert.deepEqual(listNotes(tablet), ['later']);
      });

      it('gives the true time to an edit made before the first sync', async () => {
        const { clock, email, startGuestDevice } = await createScenario();
        const guest = await startGuestDevice();
        guest.clockSkewMs = skewMs;
        const trueEditTime = new Date(clock.timeMs).toISOString();
        await saveObservation(guest, {});
        clock.advanceTime(DAY_MS);

        await guest.signIn(email);
        await guest.completeSync();

        assert.equal(guest.records.observations[0]?.updatedAt, trueEditTime);
      });
    });
  }

  describe('a timestamp that the server rejects as in the future', () => {
    it('is corrected and sent again in the same sync', async () => {
      const { phone, tablet, syncDevices } = await createScenario();
      await saveObservation(phone, { note: 'corrected' });
      await phone.container.database.runTransaction((transaction) =>
        transaction.run("UPDATE observations SET updated_at = '2999-01-01T00:00:00.000Z', edited_at_ms = NULL"),
      );

      await syncDevices(phone, tablet);

      assert.deepEqual(listNotes(tablet), ['corrected']);
    });
  });
}
