import * as Notifications from 'expo-notifications';

import { parseAlertPayload } from '@/lib/alerts/payload';
import type { AlertPayload } from '@/lib/alerts/types';
import { awaitWithTimeout } from '@/lib/async';

import { setBackgroundCheckEnabled } from './backgroundCheck';
import type { PermissionStatus } from './location';

type Unsubscribe = () => void;

export interface NotificationContent {
  title: string;
  body: string;
  payload: AlertPayload;
}

export interface DeliveredNotification {
  payload: AlertPayload;
  /** False for a local notification. */
  isPush: boolean;
}

export interface PushService {
  /** Resolves to the device's push token, or to null when the build or the network gives none. Never rejects. */
  register(): Promise<string | null>;
  /** Sets the one listener for push messages that arrive in the foreground. It resolves to whether to show each. */
  onReceive(listener: (payload: AlertPayload) => Promise<boolean>): Unsubscribe;
}

export interface NotificationsAdapter extends PushService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channel. Android 13 shows no permission prompt before a channel exists. */
  configureChannel(name: string): Promise<void>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Calls `listener` once for each pressed notification, including the one that started the app. */
  onPress(listener: (notification: DeliveredNotification) => void): Unsubscribe;
  showNotification(content: NotificationContent): Promise<void>;
  /** The alerts that are in the notification centre. */
  listPresented(): Promise<DeliveredNotification[]>;
  dismissAll(): Promise<void>;
  setBackgroundCheckEnabled(isEnabled: boolean): Promise<void>;
}

/** The app config names it as the default channel, so that push messages use it too. */
const CHANNEL_ID = 'rarity-alerts';
/** Without a connection, iOS neither returns a token nor fails. */
const TOKEN_TIMEOUT_MS = 5000;

function parseNotification({ request }: Notifications.Notification): DeliveredNotification | null {
  const { content, trigger } = request;
  const pushTrigger = trigger && 'type' in trigger && trigger.type === 'push' ? trigger : null;
  // On iOS, `data` holds only the message's `body` object, and `payload` the whole message.
  const payload = parseAlertPayload(content.data) ?? parseAlertPayload(pushTrigger?.payload);
  return payload && { payload, isPush: pushTrigger !== null };
}

let latestToken: string | null = null;

async function requestToken(): Promise<string | null> {
  try {
    const token = await awaitWithTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
    return token && String(token.data);
  } catch {
    // The build has no Firebase configuration or no push entitlement.
    return null;
  }
}

export const notificationsAdapter: NotificationsAdapter = {
  async register() {
    latestToken ??= await requestToken();
    return latestToken;
  },

  onTokenChange(listener) {
    // The library also emits an unchanged token each time that it is requested.
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      if (data === latestToken) return;
      latestToken = String(data);
      listener();
    });
    return () => subscription.remove();
  },

  onReceive(listener) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const delivered = parseNotification(notification);
        const isShown = delivered?.isPush ? await listener(delivered.payload) : true;
        // Android shows no banner for a silent notification.
        return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  onPress(listener) {
    let handledKey: string | null = null;
    function handleResponse(response: Notifications.NotificationResponse | null) {
      // At a cold start, one press can be both the last response and an event.
      if (!response || response.notification.request.identifier === handledKey) return;
      handledKey = response.notification.request.identifier;
      Notifications.clearLastNotificationResponse();
      const delivered = parseNotification(response.notification);
      if (delivered) listener(delivered);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async getPermissionStatus() {
    // Android 13 reports the status `denied` before the first prompt.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return status === 'granted' ? 'granted' : 'denied';
  },

  async configureChannel(name) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async showNotification({ title, body, payload }) {
    await Notifications.scheduleNotificationAsync({
      identifier: `alert-${payload.alertId}`,
      content: { title, body, data: { ...payload }, sound: true },
      // A trigger with only a channel shows the notification at once on both systems.
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async listPresented() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(parseNotification).filter((delivered) => delivered !== null);
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,
  setBackgroundCheckEnabled,
};
