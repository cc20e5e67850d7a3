import type { InboxAlert, InboxPage } from './types';

/** The server assigns ascending integers as alert ids. */
export function isNewerId(alertId: string, otherAlertId: string): boolean {
  return Number(alertId) > Number(otherAlertId);
}

export function countUnreadAlerts(alerts: readonly InboxAlert[]): number {
  return alerts.filter((alert) => !alert.isRead).length;
}

export function applyReadIds(alerts: readonly InboxAlert[], readIds: ReadonlySet<string>): InboxAlert[] {
  return alerts.map((alert) => (!alert.isRead && readIds.has(alert.alertId) ? { ...alert, isRead: true } : alert));
}

/** Replaces the start of `inbox` with `firstPage`. Older alerts stay, unless there could be a gap before them. */
export function mergeFirstPage(inbox: InboxPage, firstPage: InboxPage): InboxPage {
  const lastId = firstPage.alerts.at(-1)?.alertId;
  const lastIndex = inbox.alerts.findIndex((alert) => alert.alertId === lastId);
  const olderAlerts = inbox.alerts.slice(lastIndex + 1);
  if (firstPage.nextCursor === null || lastIndex === -1 || olderAlerts.length === 0) return firstPage;
  return { alerts: [...firstPage.alerts, ...olderAlerts], nextCursor: inbox.nextCursor };
}
