import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { defineBackgroundCheck, setBackgroundCheckEnabled } from '@/services/device/backgroundCheck';
import { createAccountStore } from '@/stores/accountStore';
import { checkAlerts, handlePushMessage, recordNotificationPress } from '@/stores/alertDelivery';
import { createAlertInboxStore } from '@/stores/alertInboxStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { startApp } from '@/stores/startApp';
import { signInTestUser } from '@/test/account/support';
import { installFakeApi } from '@/test/support/fakeApi';
import { createFakeNotifications } from '@/test/support/fakes/notifications';
import { openMemoryConnection } from '@/test/support/sqlite';
import { createTestAdapters } from '@/test/support/testAdapters';

import { createAlertEvent, createAlertServer, createPayload } from './support';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

/** Signs in and runs the first check. `restartApp` starts another process on the same database and keychain. */
async function startDevice(server = createAlertServer()) {
  installFakeApi(server.routes);
  const connection = await openMemoryConnection();
  const notifications = createFakeNotifications();
  const adapters = createTestAdapters({ notifications, openConnection: async () => connection });
  const container = await startApp(adapters);
  await signInTestUser(container);
  await checkAlerts(container);
  return {
    server,
    adapters,
    container,
    notifications,
    restartApp: () => startApp({ ...adapters }),
    listShownIds: () => jest.mocked(notifications.showNotification).mock.calls.map(([{ payload }]) => payload.alertId),
  };
}

describe('the inbox check', () => {
  it('notifies of none of the alerts that exist at sign-in', async () => {
    const device = await startDevice(createAlertServer({ alerts: [createAlertEvent(2), createAlertEvent(1)] }));

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual([]);
  });

  it('notifies of new alerts, oldest first', async () => {
    const device = await startDevice(createAlertServer({ alerts: [createAlertEvent(9)] }));
    device.server.alerts.unshift(createAlertEvent(11), createAlertEvent(10));

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual(['10', '11']);
  });

  it('writes the notification in the chosen language', async () => {
    const { server, container, notifications } = await startDevice();
    await container.resolve(createSettingsStore).getState().updateSettings({ language: 'sv' });
    server.alerts = [createAlertEvent(1)];

    await checkAlerts(container);

    expect(notifications.showNotification).toHaveBeenCalledWith({
      title: 'Raritet: Rosenstare',
      body: 'Ottenby, 15 maj',
      payload: createPayload(1),
    });
  });

  it.each([
    ['was read on another device', { read: true }],
    ['is more than a day old', { sentAt: '2026-05-13T12:00:00.000Z' }],
  ])('does not notify of an alert that %s', async (_description, overrides) => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1, overrides)];

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual([]);
  });

  it('shows nothing without the permission', async () => {
    const device = await startDevice();
    device.notifications.setPermission('denied');
    device.server.alerts = [createAlertEvent(1)];

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual([]);
  });
});

describe('an alert notifies once', () => {
  it('across a restart', async () => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1)];
    await checkAlerts(device.container);

    await checkAlerts(await device.restartApp());

    expect(device.listShownIds()).toEqual(['1']);
  });

  it('when two checks and a push message coincide', async () => {
    const { server, container, listShownIds } = await startDevice();
    server.alerts = [createAlertEvent(1)];

    const [, , isPushShown] = await Promise.all([
      checkAlerts(container),
      checkAlerts(container),
      handlePushMessage(container, createPayload(1)),
    ]);

    expect(listShownIds().length + Number(isPushShown)).toBe(1);
  });

  it('when its push message follows the local notification', async () => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1)];
    await checkAlerts(device.container);

    expect(await handlePushMessage(device.container, createPayload(1))).toBe(false);
  });

  it('when its push message is in the notification centre', async () => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1)];
    jest.mocked(device.notifications.listPresented).mockResolvedValue([{ payload: createPayload(1), isPush: true }]);

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual([]);
  });

  it('when its first push message was delivered and dismissed unseen', async () => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1, { pushStatus: 'delivered' })];

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual([]);
  });

  it('when its push message failed, on a device where an earlier one arrived', async () => {
    const device = await startDevice();
    await handlePushMessage(device.container, createPayload(1));
    device.server.alerts = [createAlertEvent(2, { pushStatus: 'failed' })];

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual(['2']);
  });

  it('when its push message was pressed, although the server reports a failure', async () => {
    const device = await startDevice();
    await recordNotificationPress(device.container, { payload: createPayload(1), isPush: true });
    device.server.alerts = [createAlertEvent(1, { pushStatus: 'failed' })];

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual([]);
  });

  it.each([
    ['delivered', []],
    ['failed', ['1']],
    [undefined, ['1']],
  ] as const)('when its push message is pending at one check and %s at the next', async (pushStatus, expectedIds) => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1, { pushStatus: 'pending' })];
    await checkAlerts(device.container);
    device.server.alerts = [createAlertEvent(1, { pushStatus })];

    await checkAlerts(device.container);

    expect(device.listShownIds()).toEqual(expectedIds);
  });
});

describe('after sign-out', () => {
  async function startSignedOutDevice() {
    const device = await startDevice(createAlertServer({ alerts: [createAlertEvent(1)] }));
    await device.container.resolve(createAccountStore).getState().signOut({ discardsUnsynced: true });
    return device;
  }

  it('a push message is not shown', async () => {
    const { container } = await startSignedOutDevice();

    expect(await handlePushMessage(container, createPayload(2))).toBe(false);
  });

  it('no alert remains in memory or in the database', async () => {
    const { container } = await startSignedOutDevice();

    expect(container.resolve(createAlertInboxStore).getState().alerts).toEqual([]);
    expect(await container.database.query("SELECT key FROM stored_values WHERE key LIKE 'alert%'")).toEqual([]);
  });
});

describe('read marks made offline', () => {
  async function markReadOffline() {
    const device = await startDevice(createAlertServer({ alerts: [createAlertEvent(2), createAlertEvent(1)] }));
    installFakeApi({});
    await (await device.restartApp()).resolve(createAlertInboxStore).getState().markRead(['1']);
    return device;
  }

  it('are in the cached inbox after a restart', async () => {
    const inboxStore = (await (await markReadOffline()).restartApp()).resolve(createAlertInboxStore);

    await inboxStore.getState().refreshInbox();

    expect(inboxStore.getState().alerts.map((alert) => alert.isRead)).toEqual([false, true]);
  });

  it('reach the server at the next check', async () => {
    const { server, restartApp } = await markReadOffline();
    installFakeApi(server.routes);

    await checkAlerts(await restartApp());

    expect(server.alerts.map((alert) => alert.read)).toEqual([false, true]);
  });
});

describe('the background task', () => {
  function runTask(runCheck: () => Promise<boolean>) {
    defineBackgroundCheck(runCheck);
    const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall ?? [];
    return executeTask?.({ data: {}, error: null, executionInfo: { eventId: '1', taskName: String(taskName) } });
  }

  it('starts the app without a screen and raises a local notification', async () => {
    const device = await startDevice();
    device.server.alerts = [createAlertEvent(1)];

    const result = await runTask(async () => checkAlerts(await device.restartApp()));

    expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
    expect(device.listShownIds()).toEqual(['1']);
  });

  it('reports a failure when the server is unreachable', async () => {
    const device = await startDevice();
    delete device.server.routes['GET /alerts'];

    expect(await runTask(() => checkAlerts(device.container))).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });

  it('is registered under the name that it is defined with', async () => {
    defineBackgroundCheck(async () => true);

    await setBackgroundCheckEnabled(true);

    const taskName = jest.mocked(TaskManager.defineTask).mock.lastCall?.[0];
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });
});
