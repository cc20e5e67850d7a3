import type { NotificationsAdapter } from '@/services/device/notifications';

import { createPayload } from './support';

const mockLibrary = {
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
};
jest.mock('expo-notifications', () => mockLibrary);
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));

const PAYLOAD = createPayload(7);
const PUSH_TRIGGER = { type: 'push' };

let adapter: NotificationsAdapter;

beforeEach(() => {
  jest.useRealTimers();
  for (const member of Object.values(mockLibrary)) if (jest.isMockFunction(member)) member.mockReset();
  // The module remembers the token.
  jest.isolateModules(() => (adapter = jest.requireActual('@/services/device/notifications').notificationsAdapter));
});

function createNotification(data: unknown, trigger: object | null = PUSH_TRIGGER) {
  return { request: { identifier: 'notification-1', content: { data }, trigger } };
}

function presentInForeground(notification: object) {
  return mockLibrary.setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}

describe('the token', () => {
  it('is the native device token', async () => {
    mockLibrary.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });

    expect(await adapter.register()).toBe('native-token');
  });

  it('is null in a build without push credentials', async () => {
    mockLibrary.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

    expect(await adapter.register()).toBeNull();
  });

  it('is null when the system does not answer', async () => {
    jest.useFakeTimers();
    mockLibrary.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

    const token = adapter.register();
    await jest.runAllTimersAsync();

    expect(await token).toBeNull();
  });

  it('is reported as changed only when it differs', async () => {
    const listener = jest.fn();
    adapter.onTokenChange(listener);
    const emitToken = mockLibrary.addPushTokenListener.mock.lastCall[0];

    for (const data of ['first', 'first', 'second']) emitToken({ type: 'android', data });

    expect(listener).toHaveBeenCalledTimes(2);
    expect(await adapter.register()).toBe('second');
  });
});

describe('the permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('with status %s and canAskAgain %s is %s', async (status, canAskAgain, expectedStatus) => {
    mockLibrary.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await adapter.getPermissionStatus()).toBe(expectedStatus);
  });

  it('is denied after a refusal that Android would let the app repeat', async () => {
    mockLibrary.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await adapter.requestPermission()).toBe('denied');
  });
});

describe('in the foreground', () => {
  it.each([true, false])('a push message follows the answer %s of the listener', async (isShown) => {
    adapter.onReceive(async () => isShown);

    const behavior = await presentInForeground(createNotification(PAYLOAD));

    expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown });
  });

  it('a local notification is always shown', async () => {
    adapter.onReceive(async () => false);

    expect(await presentInForeground(createNotification(PAYLOAD, null))).toMatchObject({ shouldShowBanner: true });
  });
});

describe('presented notifications', () => {
  it.each([
    ['Firebase strings', createNotification({ ...PAYLOAD, lat: '56.2', lng: '16.4', title: 'Rarity' })],
    ['the top level of an APNs message', createNotification(null, { type: 'push', payload: { aps: {}, ...PAYLOAD } })],
  ])('are read from %s', async (_description, notification) => {
    mockLibrary.getPresentedNotificationsAsync.mockResolvedValue([notification]);

    expect(await adapter.listPresented()).toEqual([{ payload: PAYLOAD, isPush: true }]);
  });

  it.each([undefined, {}, { ...PAYLOAD, lat: 91 }, { ...PAYLOAD, lng: '' }, { ...PAYLOAD, alertId: 'x' }])(
    'leave out the invalid data %j',
    async (data) => {
      mockLibrary.getPresentedNotificationsAsync.mockResolvedValue([createNotification(data)]);

      expect(await adapter.listPresented()).toEqual([]);
    },
  );
});

it('shows a local notification on the named channel', async () => {
  await adapter.configureChannel('Raritetslarm');
  await adapter.showNotification({ title: 'Title', body: 'Body', payload: PAYLOAD });

  const [channelId, channel] = mockLibrary.setNotificationChannelAsync.mock.lastCall;
  expect(channel.name).toBe('Raritetslarm');
  expect(mockLibrary.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Title', body: 'Body', data: PAYLOAD },
    trigger: { channelId },
  });
});

it('reports the press that started the app once', () => {
  const response = { notification: createNotification(PAYLOAD) };
  mockLibrary.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  adapter.onPress(listener);
  mockLibrary.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ payload: PAYLOAD, isPush: true }]]);
  expect(mockLibrary.clearLastNotificationResponse).toHaveBeenCalled();
});
