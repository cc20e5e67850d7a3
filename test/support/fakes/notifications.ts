import type { AlertPayload } from '@/lib/alerts/types';
import type { PermissionStatus } from '@/services/device/location';
import type { DeliveredNotification, NotificationsAdapter } from '@/services/device/notifications';

export const TEST_PUSH_TOKEN = 'test-push-token';

export interface FakeNotifications extends NotificationsAdapter {
  /** Delivers a push message in the foreground, and resolves to whether the app lets it show. */
  receivePush(payload: AlertPayload): Promise<boolean>;
  /** A press before the app listens starts the app. */
  pressNotification(notification: DeliveredNotification): void;
  changeToken(token: string): void;
  setPermission(status: PermissionStatus): void;
}

export function createFakeNotifications(overrides: Partial<NotificationsAdapter> = {}): FakeNotifications {
  let token = TEST_PUSH_TOKEN;
  let permission: PermissionStatus = 'granted';
  let launchPress: DeliveredNotification | null = null;
  let receiveListener: ((payload: AlertPayload) => Promise<boolean>) | null = null;
  let pressListener: ((notification: DeliveredNotification) => void) | null = null;
  let tokenListener: (() => void) | null = null;

  return {
    register: async () => token,
    getPermissionStatus: async () => permission,
    requestPermission: jest.fn(async () => (permission = permission === 'undetermined' ? 'granted' : permission)),
    configureChannel: jest.fn(async () => undefined),
    showNotification: jest.fn(async () => undefined),
    listPresented: jest.fn(async () => []),
    dismissAll: jest.fn(async () => undefined),
    setBackgroundCheckEnabled: jest.fn(async () => undefined),
    onReceive(listener) {
      receiveListener = listener;
      return () => (receiveListener = null);
    },
    onTokenChange(listener) {
      tokenListener = listener;
      return () => (tokenListener = null);
    },
    onPress(listener) {
      pressListener = listener;
      if (launchPress) listener(launchPress);
      launchPress = null;
      return () => (pressListener = null);
    },
    ...overrides,

    receivePush: async (payload) => (await receiveListener?.(payload)) ?? false,
    pressNotification(notification) {
      if (pressListener) pressListener(notification);
      else launchPress = notification;
    },
    changeToken(newToken) {
      token = newToken;
      tokenListener?.();
    },
    setPermission(status) {
      permission = status;
    },
  };
}
