import {
  addNotifiedIds,
  type DeliveryLog,
  EMPTY_DELIVERY_LOG,
  listDueAlerts,
  recordInboxCheck,
} from '@/lib/alerts/deliveryLog';
import type { AlertPayload } from '@/lib/alerts/types';
import { createNotificationContent } from '@/services/alerts/notificationContent';
import type { Session } from '@/services/api/Session';
import type { DeliveredNotification } from '@/services/device/notifications';

import { createAlertInboxStore } from './alertInboxStore';
import { getNotificationLanguages } from './alertLanguages';
import type { Container } from './container';
import { getSession } from './sessionStore';
import { updateSessionValue } from './sessionValues';

const STORAGE_KEY = 'alertDeliveryLog';

/**
 * Resolves to the log before `update`, or to null when `session` has ended. Each route reads and writes the log in this
 * one transaction, so only one of them finds an alert missing from it.
 */
async function updateLog(container: Container, session: Session, update: (log: DeliveryLog) => DeliveryLog) {
  const result = await updateSessionValue<DeliveryLog>(container, session, STORAGE_KEY, (log) =>
    update(log ?? EMPTY_DELIVERY_LOG),
  );
  return result && (result.previousValue ?? EMPTY_DELIVERY_LOG);
}

async function recordPushedIds(container: Container, alertIds: string[]): Promise<DeliveryLog | null> {
  const session = getSession(container);
  return session && updateLog(container, session, (log) => addNotifiedIds(log, alertIds));
}

/**
 * Refreshes the inbox and raises a local notification for each new alert that push has not delivered. Resolves to false
 * when the inbox could not be loaded.
 */
export async function checkAlerts(container: Container): Promise<boolean> {
  const { notifications, system } = container.adapters;
  const session = getSession(container);
  if (!session) return true;

  const inboxStore = container.resolve(createAlertInboxStore);
  if (!(await inboxStore.getState().refreshInbox())) return false;

  // A message can arrive although its send timed out, and the server then reports it as failed.
  const presented = await notifications.listPresented();
  const pushedIds = presented.filter(({ isPush }) => isPush).map(({ payload }) => payload.alertId);
  if (pushedIds.length > 0) await recordPushedIds(container, pushedIds);

  const { alerts } = inboxStore.getState();
  const now = system.getCurrentTime().getTime();
  const previousLog = await updateLog(container, session, (log) => recordInboxCheck(log, alerts, now));
  if (!previousLog || (await notifications.getPermissionStatus()) !== 'granted') return true;

  for (const alert of listDueAlerts(previousLog, alerts, now)) {
    await notifications.showNotification(createNotificationContent(alert, getNotificationLanguages(container)));
  }
  return true;
}

/** Handles a push message in the foreground, and resolves to whether to show it. A guest is shown none. */
export async function handlePushMessage(container: Container, { alertId }: AlertPayload): Promise<boolean> {
  const previousLog = await recordPushedIds(container, [alertId]);
  void container.resolve(createAlertInboxStore).getState().refreshInbox();
  return previousLog !== null && !previousLog.notifiedIds.includes(alertId);
}

export async function recordNotificationPress(container: Container, { payload, isPush }: DeliveredNotification) {
  await Promise.all([
    container.resolve(createAlertInboxStore).getState().markRead([payload.alertId]),
    isPush && recordPushedIds(container, [payload.alertId]),
  ]);
}
