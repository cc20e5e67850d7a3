import { isNewerId } from './inbox';
import type { InboxAlert } from './types';

const DAY_MS = 86_400_000;
/** An older alert appears only in the inbox. */
const MAX_ALERT_AGE_MS = DAY_MS;
/** After this long without a push message, the gateway may be gone, so the inbox check notifies again. */
const PUSH_CONFIRMATION_TTL_MS = 30 * DAY_MS;
/** Twenty days at the server's daily limit. */
const MAX_NOTIFIED_ID_COUNT = 200;

/** What one device has notified one account of. */
export interface DeliveryLog {
  /** The newest alert at the first inbox check after sign-in. Null before that check. */
  baselineId: string | null;
  /** Oldest first. */
  notifiedIds: readonly string[];
  /** When a push message was last seen on this device, in milliseconds since the epoch. */
  lastPushTime: number | null;
}

export const EMPTY_DELIVERY_LOG: DeliveryLog = { baselineId: null, notifiedIds: [], lastPushTime: null };

function addNotifiedIds(log: DeliveryLog, alertIds: readonly string[]): DeliveryLog {
  return { ...log, notifiedIds: [...new Set([...log.notifiedIds, ...alertIds])].slice(-MAX_NOTIFIED_ID_COUNT) };
}

export function recordPushMessages(log: DeliveryLog, alertIds: readonly string[], now: number): DeliveryLog {
  return alertIds.length === 0 ? log : { ...addNotifiedIds(log, alertIds), lastPushTime: now };
}

/**
 * Returns the `alerts` that need a local notification, oldest first. The system shows a push message without starting
 * the app, and one that the user has dismissed leaves no trace. So while push is known to work, none needs one.
 */
export function listDueAlerts(log: DeliveryLog, alerts: readonly InboxAlert[], now: number): InboxAlert[] {
  const { baselineId, notifiedIds, lastPushTime } = log;
  const isPushWorking = lastPushTime !== null && now - lastPushTime < PUSH_CONFIRMATION_TTL_MS;
  if (baselineId === null || isPushWorking) return [];
  return alerts
    .filter(({ alertId, isRead }) => !isRead && isNewerId(alertId, baselineId) && !notifiedIds.includes(alertId))
    .filter(({ sentAt }) => now - Date.parse(sentAt) < MAX_ALERT_AGE_MS)
    .reverse();
}

/** Records an inbox check that found `alerts` and notifies of those that are due. */
export function recordInboxCheck(log: DeliveryLog, alerts: readonly InboxAlert[], now: number): DeliveryLog {
  const dueIds = listDueAlerts(log, alerts, now).map((alert) => alert.alertId);
  return { ...addNotifiedIds(log, dueIds), baselineId: log.baselineId ?? alerts[0]?.alertId ?? '0' };
}
