import type { Coordinates, Site } from '../catalog/types';
import { listWithinRadius } from '../geography';
import { compareObservations } from '../observations/ticks';
import type { Observation } from '../observations/types';
import { sortByName } from '../text';

const NEARBY_RADIUS_KM = 40;
const NEARBY_SITE_COUNT = 30;

/** Identifies an observation's place: its site, or else its place name. Null when it has neither. */
export function getPlaceKey({ siteId, placeName }: Pick<Observation, 'siteId' | 'placeName'>): string | null {
  if (siteId !== null) return `site:${siteId}`;
  return placeName === '' ? null : `name:${placeName}`;
}

/** Returns the latest observation at each of the user's `limit` most recent places that have a position. */
export function listRecentPlaces(observations: readonly Observation[], limit: number): Observation[] {
  const latestByPlace = new Map<string, Observation>();
  for (const observation of observations) {
    const placeKey = observation.lat === null ? null : getPlaceKey(observation);
    if (placeKey === null) continue;
    const latest = latestByPlace.get(placeKey);
    if (!latest || compareObservations(observation, latest) > 0) latestByPlace.set(placeKey, observation);
  }
  return [...latestByPlace.values()].sort((first, second) => compareObservations(second, first)).slice(0, limit);
}

/** Returns the sites nearest to `position`, or the best-known sites when there is no position or none is near. */
export function suggestSites(
  sites: readonly Site[],
  position: Coordinates | null,
): { isNearby: boolean; sites: Site[] } {
  const nearbySites = position ? listWithinRadius(sites, position, NEARBY_RADIUS_KM) : [];
  if (nearbySites.length > 0) {
    return { isNearby: true, sites: nearbySites.slice(0, NEARBY_SITE_COUNT).map(({ item }) => item) };
  }
  const featuredSites = sites.filter((site) => site.isFeatured);
  return { isNearby: false, sites: sortByName(featuredSites, (site) => site.name) };
}
