import { parseSightingParams } from '../explore/sightingLink';
import type { AlertPayload } from './types';

/** Returns the alert in a notification's `data`, or null when it holds none. */
export function parseAlertPayload(data: unknown): AlertPayload | null {
  if (typeof data !== 'object' || data === null) return null;
  // Firebase delivers every value as a string, and APNs keeps numbers.
  const { alertId, lat, lng, ...fields } = data as Record<string, unknown>;
  const sighting = parseSightingParams({ ...fields, lat: String(lat), lng: String(lng) });
  if (!sighting || !/^\d+$/.test(String(alertId))) return null;
  const { count, ...sightingFields } = sighting;
  return { ...sightingFields, alertId: String(alertId) };
}
