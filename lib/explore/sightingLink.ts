import * as v from 'valibot';

import { isCalendarDate } from '../dates';
import type { Sighting } from './types';

function createDegreesSchema(maxDegrees: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.transform(Number),
    v.number(),
    v.minValue(-maxDegrees),
    v.maxValue(maxDegrees),
  );
}

const sightingParamsSchema = v.object({
  sightingId: v.pipe(v.string(), v.nonEmpty()),
  speciesId: v.pipe(v.string(), v.nonEmpty()),
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  observedOn: v.pipe(v.string(), v.check(isCalendarDate)),
  placeName: v.optional(v.string(), ''),
});

/**
 * Returns the route that opens Explore on a sighting. It carries the whole sighting, so it needs no feed.
 * A new `focusId` centres the map again when that sighting is already open.
 */
export function getSightingHref(
  { sightingId, speciesId, lat, lng, observedOn, placeName }: Omit<Sighting, 'count'>,
  focusId = '',
) {
  const params = { sightingId, speciesId, lat: String(lat), lng: String(lng), observedOn, placeName, focusId };
  return { pathname: '/', params } as const;
}

/** The inverse of `getSightingHref`. Returns null when a parameter is missing or invalid. */
export function parseSightingParams(params: unknown): Sighting | null {
  const result = v.safeParse(sightingParamsSchema, params);
  return result.success ? { ...result.output, count: null } : null;
}

/** Route parameters that remove the sighting from the current route. */
export const EMPTY_SIGHTING_PARAMS = Object.fromEntries(
  [...Object.keys(sightingParamsSchema.entries), 'focusId'].map((name) => [name, undefined]),
);
