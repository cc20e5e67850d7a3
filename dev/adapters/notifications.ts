import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { parseAlertPayload } from '@/lib/alerts/payload';
import type { AlertPayload } from '@/lib/alerts/types';
import type { DeliveredNotification, NotificationContent, NotificationsAdapter } from '@/services/device/notifications';

import { answerPermissionPrompt, useDevSettings } from '../devSettings';
import { fetchPushPayloads } from '../menu/devApi';

const POLL_INTERVAL_MS = 1000;

export type DevNotification = NotificationContent & DeliveredNotification;

/** The simulated phone's push token, and the messages that the push network has already handed to it. */
const usePushNetwork = create<{ token: string | null; receivedIds: string[] }>()(
  persist(() => ({ token: null as string | null, receivedIds: [] as string[] }), { name: 'dev-push' }),
);

/** The banners on the simulated phone's screen, newest first. */
export const useDevNotifications = create<{ notifications: DevNotification[] }>(() => ({ notifications: [] }));

const pressListeners = new Set<(notification: DeliveredNotification) => void>();

function presentNotification(notification: DevNotification): void {
  if (useDevSettings.getState().notificationPermission !== 'granted') return;
  useDevNotifications.setState(({ notifications }) => ({ notifications: [notification, ...notifications] }));
}

export function dismissNotification(notification: DevNotification): void {
  useDevNotifications.setState(({ notifications }) => ({
    notifications: notifications.filter((other) => other !== notification),
  }));
}

export function pressNotification(notification: DevNotification): void {
  dismissNotification(notification);
  pressListeners.forEach((listener) => listener(notification));
}

async function pollMessages(listener: (payload: AlertPayload) => Promise<boolean>): Promise<void> {
  const { token } = usePushNetwork.getState();
  if (!token || !navigator.onLine || useDevSettings.getState().isOffline) return;
  // While the API is down, the messages wait for a later poll.
  for (const message of await fetchPushPayloads(token).catch(() => [])) {
    const { receivedIds } = usePushNetwork.getState();
    const payload = parseAlertPayload(message);
    if (!payload || receivedIds.includes(payload.alertId)) continue;
    usePushNetwork.setState({ receivedIds: [...receivedIds, payload.alertId] });
    if (await listener(payload))
      presentNotification({ title: message.title, body: message.body, payload, isPush: true });
  }
}

/** Receives what the development API's fake sender has recorded. A browser has no channels and no background tasks. */
export const devNotificationsAdapter: NotificationsAdapter = {
  async register() {
    const token = usePushNetwork.getState().token ?? `dev-${randomUUID()}`;
    usePushNetwork.setState({ token });
    return token;
  },
  onReceive(listener) {
    const timer = setInterval(() => void pollMessages(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  onTokenChange: () => () => undefined,
  getPermissionStatus: async () => useDevSettings.getState().notificationPermission,
  requestPermission: async () => answerPermissionPrompt('notificationPermission'),
  configureChannel: async () => undefined,
  showNotification: async (content) => presentNotification({ ...content, isPush: false }),
  listPresented: async () => useDevNotifications.getState().notifications,
  dismissAll: async () => useDevNotifications.setState({ notifications: [] }),
  setBackgroundCheckEnabled: async () => undefined,
};
