import { readUserRecords } from '@/services/database/records';
import { createRecordsStore } from '@/stores/recordsStore';
import { startApp } from '@/stores/startApp';
import { createCustomList, createObservation } from '@/test/support/factories';
import { TEST_TIME } from '@/test/support/fakes/device';
import { createTestAdapters } from '@/test/support/testAdapters';

async function openRecords(userId: string | null) {
  const { database, resolve, adapters } = await startApp(createTestAdapters());
  const getRecords = resolve(createRecordsStore).getState;
  await getRecords().loadRecords(userId);
  return { database, getRecords, adapters };
}

it('reads back every field of observations and lists', async () => {
  const { database, getRecords } = await openRecords('user-1');
  const observation = createObservation({
    note: '{"a": 1} 🐦\n\'',
    placeName: '007',
    isShared: true,
    observedOn: null,
  });

  const observations = await getRecords().saveObservations([observation]);
  const lists = await getRecords().saveLists([createCustomList({ speciesIds: ['parus-major'] }), createCustomList()]);

  const storedRecords = await database.runTransaction((transaction) => readUserRecords(transaction, 'user-1'));
  expect(storedRecords).toEqual({ observations, lists });
});

it('saves none of the records when one of them cannot be written', async () => {
  const { database, getRecords } = await openRecords(null);
  const inputs = Array.from({ length: 5001 }, () => createObservation());

  const saving = getRecords().saveObservations([...inputs, createObservation({ speciesId: undefined })]);

  await expect(saving).rejects.toThrow('CHECK constraint failed');
  expect([await database.query('SELECT id FROM observations'), getRecords().observations]).toEqual([[], []]);
});

it('keeps writing after a transaction has failed', async () => {
  const { database, getRecords } = await openRecords(null);

  await Promise.allSettled([
    database.runTransaction((transaction) => transaction.run('DROP TABLE missing')),
    getRecords().saveObservations([createObservation()]),
  ]);

  expect(await database.query('SELECT id FROM observations')).toHaveLength(1);
});

it("erases the content of an account's deleted record and keeps a tombstone", async () => {
  const { database, getRecords } = await openRecords('user-1');
  const [{ id }] = await getRecords().saveObservations([createObservation({ note: 'Nest site' })]);

  await getRecords().deleteObservations([id]);

  expect(await database.query('SELECT id, species_id, lat, note, sync_state FROM observations')).toEqual([
    { id, species_id: null, lat: null, note: null, sync_state: 'pending_delete' },
  ]);
});

it("leaves no row of a guest's deleted record", async () => {
  const { database, getRecords } = await openRecords(null);
  const [{ id }] = await getRecords().saveObservations([createObservation()]);

  await getRecords().deleteObservations([id]);

  expect(await database.query('SELECT id FROM observations')).toEqual([]);
});

it('dates an edit after the version it replaces when the clock has moved back', async () => {
  const { getRecords, adapters } = await openRecords(null);
  const [original] = await getRecords().saveObservations([createObservation()]);
  jest.mocked(adapters.system.getCurrentTime).mockReturnValue(new Date(2001, 0));

  const [edited] = await getRecords().saveObservations([original]);

  expect(Date.parse(edited.updatedAt)).toBe(TEST_TIME.getTime() + 1);
});
