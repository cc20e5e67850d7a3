import type { Coordinates, Language } from '../catalog/types';
import type { CalendarDate } from '../dates';

export const ALERT_LEVELS = ['rare', 'unusual_and_rare'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const MIN_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 100;

/** The account's settings, which all of its devices share. */
export interface AlertSettings {
  enabled: boolean;
  level: AlertLevel;
  home: Coordinates | null;
  radiusKm: number;
}

/** The languages of this device's notifications. */
export interface NotificationLanguages {
  language: Language;
  speciesNameLanguage: Language;
}

/** What a notification carries, which is enough to open Explore on the sighting. */
export interface AlertPayload extends Coordinates {
  alertId: string;
  sightingId: string;
  speciesId: string;
  observedOn: CalendarDate;
  placeName: string;
}

export interface InboxAlert extends AlertPayload {
  /** An ISO 8601 instant. */
  sentAt: string;
  isRead: boolean;
  /** The server's report on the push message to this device. After `failed` or `absent`, none will arrive. */
  pushStatus: 'pending' | 'delivered' | 'failed' | 'absent';
}

export interface InboxPage {
  /** Newest first. */
  alerts: readonly InboxAlert[];
  nextCursor: string | null;
}
