import { z } from 'zod';

import { isCalendarDate } from '../dates';
import type { Sighting } from './types';

function createDegreesSchema(maxDegrees: number) {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(-maxDegrees).max(maxDegrees));
}

const sightingParamsSchema = z.object({
  sightingId: z.string().min(1),
  speciesId: z.string().min(1),
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  observedOn: z.string().refine(isCalendarDate),
  placeName: z.string().default(''),
});

/** Returns the route that opens Explore on `sighting`. It carries the whole sighting, so it needs no feed. */
export function getSightingHref({ sightingId, speciesId, lat, lng, observedOn, placeName }: Omit<Sighting, 'count'>) {
  const params = { sightingId, speciesId, lat: String(lat), lng: String(lng), observedOn, placeName };
  return { pathname: '/', params } as const;
}

/** The inverse of `getSightingHref`. Returns null when a parameter is missing or invalid. */
export function parseSightingParams(params: unknown): Sighting | null {
  const result = sightingParamsSchema.safeParse(params);
  return result.success ? { ...result.data, count: null } : null;
}

/** Route parameters that remove the sighting from the current route. */
export const EMPTY_SIGHTING_PARAMS = Object.fromEntries(
  Object.keys(sightingParamsSchema.shape).map((name) => [name, undefined]),
);
