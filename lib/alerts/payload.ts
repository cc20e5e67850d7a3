import { z } from 'zod';

import { parseSightingParams } from '../explore/sightingLink';
import type { AlertPayload } from './types';

// Firebase delivers every value as a string, and APNs keeps numbers.
const textSchema = z.union([z.string(), z.number()]).transform(String);
const payloadSchema = z.looseObject({
  alertId: textSchema.pipe(z.string().regex(/^\d+$/)),
  lat: textSchema,
  lng: textSchema,
});

/** Returns the alert in a notification's `data`, or null when it holds none. */
export function parseAlertPayload(data: unknown): AlertPayload | null {
  const payload = payloadSchema.safeParse(data).data;
  const sighting = parseSightingParams(payload);
  if (!payload || !sighting) return null;
  const { count: _count, ...sightingFields } = sighting;
  return { alertId: payload.alertId, ...sightingFields };
}
