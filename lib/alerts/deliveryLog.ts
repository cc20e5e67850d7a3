import { isNewerId } from './inbox';
import type { InboxAlert } from './types';

const DAY_MS = 86_400_000;
/** An older alert appears only in the inbox. */
const MAX_ALERT_AGE_MS = DAY_MS;
/** Twenty days at the server's daily limit. */
const MAX_NOTIFIED_ID_COUNT = 200;

/** What one device has notified one account of. */
export interface DeliveryLog {
  /** The newest alert at the first inbox check after sign-in. Null before that check. */
  baselineId: string | null;
  /** Oldest first. */
  notifiedIds: readonly string[];
}

export const EMPTY_DELIVERY_LOG: DeliveryLog = { baselineId: null, notifiedIds: [] };

export function addNotifiedIds(log: DeliveryLog, alertIds: readonly string[]): DeliveryLog {
  return { ...log, notifiedIds: [...new Set([...log.notifiedIds, ...alertIds])].slice(-MAX_NOTIFIED_ID_COUNT) };
}

/** Returns the `alerts` that need a local notification, oldest first. A pending one is decided at a later check. */
export function listDueAlerts(log: DeliveryLog, alerts: readonly InboxAlert[], now: number): InboxAlert[] {
  const { baselineId, notifiedIds } = log;
  if (baselineId === null) return [];
  return alerts
    .filter(({ pushStatus }) => pushStatus === 'failed' || pushStatus === 'absent')
    .filter(({ alertId, isRead }) => !isRead && isNewerId(alertId, baselineId) && !notifiedIds.includes(alertId))
    .filter(({ sentAt }) => now - Date.parse(sentAt) < MAX_ALERT_AGE_MS)
    .reverse();
}

/** Records an inbox check that found `alerts` and notifies of those that are due. */
export function recordInboxCheck(log: DeliveryLog, alerts: readonly InboxAlert[], now: number): DeliveryLog {
  const dueIds = listDueAlerts(log, alerts, now).map((alert) => alert.alertId);
  return { ...addNotifiedIds(log, dueIds), baselineId: log.baselineId ?? alerts[0]?.alertId ?? '0' };
}
