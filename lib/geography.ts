import type { Coordinates } from './catalog/types';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export interface WithDistance<Item> {
  item: Item;
  distanceKm: number;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm));
}

/** The boundary is inclusive. The latitude comparison skips the trigonometry for most distant points. */
export function isWithinRadius(point: Coordinates, centre: Coordinates, radiusKm: number): boolean {
  const latitudeDistanceKm = Math.abs(point.lat - centre.lat) * KM_PER_LATITUDE_DEGREE;
  return latitudeDistanceKm <= radiusKm * 1.001 && getDistanceKm(centre, point) <= radiusKm;
}

/** Returns the `items` within `radiusKm` of `centre`, nearest first. */
export function listWithinRadius<Item extends Coordinates>(
  items: readonly Item[],
  centre: Coordinates,
  radiusKm: number,
): WithDistance<Item>[] {
  return items
    .filter((item) => isWithinRadius(item, centre, radiusKm))
    .map((item) => ({ item, distanceKm: getDistanceKm(centre, item) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

export function hasCoordinates<Item extends { lat: number | null; lng: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lng !== null;
}

/** A fix with a larger error comes from the system's "approximate location" permission or from cell towers. */
export function isApproximateAccuracy(accuracyMeters: number): boolean {
  return accuracyMeters > 1000;
}
