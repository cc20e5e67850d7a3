import { createInputs } from '@/lib/import/createInputs';
import { planImport } from '@/lib/import/planImport';
import { createAccountStore } from '@/stores/accountStore';
import { createImportHistoryStore } from '@/stores/importHistoryStore';
import { createRecordsStore } from '@/stores/recordsStore';
import { startApp } from '@/stores/startApp';
import { createSyncStore } from '@/stores/syncStore';

import { ACCOUNT_ROUTES, EMPTY_SYNC_RESPONSE, signInTestUser } from '../account/support';
import { installFakeApi } from '../support/fakeApi';
import { createTestAdapters } from '../support/testAdapters';
import { parseFixture } from './support';

async function startDevice(routes = {}) {
  installFakeApi({ ...ACCOUNT_ROUTES, 'DELETE /account': () => ({ status: 204 }), ...routes });
  const container = await startApp(createTestAdapters());
  const getRecords = container.resolve(createRecordsStore).getState;
  const getHistory = container.resolve(createImportHistoryStore).getState;
  return {
    container,
    getRecords,
    getHistory,
    getAccount: container.resolve(createAccountStore).getState,
    signIn: () => signInTestUser(container),
    syncNow: () => container.resolve(createSyncStore).getState().syncNow(),
    async importFixture(fileName: string) {
      const file = await parseFixture(fileName);
      const { observations } = planImport(file, getRecords().observations);
      await getHistory().saveImport(fileName, createInputs(observations, file.source, { sites: [], towns: [] }));
    },
    async loadFileNames() {
      await getHistory().loadImports();
      return getHistory().imports.map(({ fileName }) => fileName);
    },
  };
}

describe.each([
  ['sign-out', (account) => account.signOut({ discardsUnsynced: true })],
  ['account deletion', (account) => account.deleteAccount()],
])('after %s', (_, leaveAccount) => {
  it('the import history is gone from memory and storage', async () => {
    const device = await startDevice();
    await device.signIn();
    await device.importFixture('spreadsheet.csv');

    await leaveAccount(device.getAccount());

    expect(device.getHistory().imports).toEqual([]);
    expect(await device.container.database.query("SELECT 1 FROM stored_values WHERE value LIKE '%.csv%'")).toEqual([]);
  });

  it('the exported files are deleted', async () => {
    const device = await startDevice();
    await device.signIn();

    await leaveAccount(device.getAccount());

    expect(device.container.adapters.files.deleteExportedFiles).toHaveBeenCalled();
  });
});

it('moves a guest’s import history to the account', async () => {
  const device = await startDevice();
  await device.importFixture('spreadsheet.csv');

  await device.signIn();
  expect(await device.loadFileNames()).toEqual(['spreadsheet.csv']);

  await device.getAccount().signOut({ discardsUnsynced: true });
  expect(await device.loadFileNames()).toEqual([]);
});

it.each(['spreadsheet.csv', 'ebird.csv', 'artportalen.xlsx'])(
  'adds nothing from %s when its records arrived by sync',
  async (fileName) => {
    const serverObservations = [];
    const routes = {
      'POST /sync': ({ body }) => {
        serverObservations.push(...body.observations);
        return { data: { ...EMPTY_SYNC_RESPONSE, observations: serverObservations } };
      },
    };
    const firstDevice = await startDevice(routes);
    await firstDevice.signIn();
    await firstDevice.importFixture(fileName);
    await firstDevice.syncNow();
    const secondDevice = await startDevice(routes);
    await secondDevice.signIn();
    await secondDevice.syncNow();
    const file = await parseFixture(fileName);

    const plan = planImport(file, secondDevice.getRecords().observations);

    expect(plan).toMatchObject({ observations: [], duplicateCount: file.observations.length });
  },
);
