import type { Coordinates } from '../../lib/catalog/types';
import { getDistanceKm } from '../../lib/geography';

/** Returns the compass octant of `target` as seen from `origin`: 0 is north, 2 is east. */
export function getCompassOctant(origin: Coordinates, target: Coordinates): number {
  const eastOffset = (target.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180);
  const bearingRadians = Math.atan2(eastOffset, target.lat - origin.lat);
  return (Math.round(bearingRadians / (Math.PI / 4)) + 8) % 8;
}

export function findNearest<Item extends Coordinates>(origin: Coordinates, items: Item[]): Item {
  return items.reduce((nearest, item) =>
    getDistanceKm(origin, item) < getDistanceKm(origin, nearest) ? item : nearest,
  );
}
