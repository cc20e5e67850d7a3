import { useCallback, useEffect, useEffectEvent } from 'react';

import type { DeliveredNotification } from '@/services/device/notifications';
import { checkAlerts, handlePushMessage, recordNotificationPress } from '@/stores/alertDelivery';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import { createConnectivityStore } from '@/stores/connectivityStore';

import { useAppStore, useContainer } from './useContainer';
import { useLanguage } from './useFormatters';
import { useOnForeground } from './useOnForeground';
import { useOpenAlert } from './useOpenAlert';
import { useUserId } from './useRecords';

function logFailure(error: unknown): void {
  console.warn('An alert operation failed.', error);
}

/** Returns a function that reloads the permission, the settings and the inbox. It never rejects. */
export function useRefreshAlerts(): () => Promise<void> {
  const container = useContainer();
  return useCallback(async () => {
    const { refreshPermission, refreshSettings } = container.resolve(createAlertSettingsStore).getState();
    await Promise.all([refreshPermission(), refreshSettings(), checkAlerts(container)]).catch(logFailure);
  }, [container]);
}

/** Keeps this device registered, and handles its notifications, for as long as the caller is mounted. Mount it once. */
export function useAlertDelivery(): void {
  const container = useContainer();
  const { notifications } = container.adapters;
  const userId = useUserId();
  const language = useLanguage();
  const isOnline = useAppStore(createConnectivityStore, (state) => state.isOnline);
  const areAlertsEnabled = useAppStore(createAlertSettingsStore, (state) => state.settings?.enabled);
  const refreshSettings = useAppStore(createAlertSettingsStore, (state) => state.refreshSettings);
  const refreshAlerts = useRefreshAlerts();
  const openAlert = useOpenAlert();

  const handlePress = useEffectEvent((notification: DeliveredNotification) => {
    openAlert(notification.payload);
    recordNotificationPress(container, notification).catch(logFailure);
  });
  useEffect(() => notifications.onPress((notification) => handlePress(notification)), [notifications]);
  useEffect(() => notifications.onTokenChange(() => void refreshSettings()), [notifications, refreshSettings]);
  useEffect(
    () => notifications.onReceive((payload) => handlePushMessage(container, payload)),
    [container, notifications],
  );

  useOnForeground(() => {
    if (userId !== null) void refreshAlerts();
  });
  // The language names the channel and the push messages. Offline, a refresh still loads the caches.
  useEffect(() => {
    if (userId !== null) void refreshAlerts();
  }, [isOnline, language, refreshAlerts, userId]);

  useEffect(() => {
    if (userId === null) notifications.dismissAll().catch(logFailure);
  }, [notifications, userId]);

  // Undefined while the account's settings are unknown.
  const needsBackgroundCheck = userId !== null && areAlertsEnabled;
  useEffect(() => {
    if (needsBackgroundCheck === undefined) return;
    notifications.setBackgroundCheckEnabled(needsBackgroundCheck).catch(logFailure);
  }, [needsBackgroundCheck, notifications]);
}
