import type { Coordinates, Site, Town } from '../catalog/types';
import { listWithinRadius } from '../geography';
import type { ObservationPlace } from '../observations/types';

/** A position this close to a site is an observation at that site. */
const AT_SITE_RADIUS_KM = 0.3;
/** A position this close to a site takes its name, unless a town is nearer. */
const NEAR_SITE_RADIUS_KM = 2;
/** Beyond this distance from every site and town, a position is named by its coordinates. */
const NAMING_RADIUS_KM = 40;
/** No point in Sweden is farther than this from a town. */
const COUNTY_RADIUS_KM = 150;

/** Six decimals are 11 cm, and survive every conversion between text and number unchanged. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function createSitePlace(site: Site): ObservationPlace {
  return { lat: site.lat, lng: site.lng, siteId: site.id, placeName: site.name };
}

export function createTownPlace(town: Coordinates & { name: string }): ObservationPlace {
  return { lat: town.lat, lng: town.lng, siteId: null, placeName: town.name };
}

/** Names a GPS or map position after the nearest site or town. */
export function createPositionPlace(
  position: Coordinates,
  sites: readonly Site[],
  towns: readonly Town[],
): ObservationPlace {
  const coordinates = { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) };
  const [nearestSite] = listWithinRadius(sites, position, NAMING_RADIUS_KM);
  const [nearestTown] = listWithinRadius(towns, position, NAMING_RADIUS_KM);
  const siteDistanceKm = nearestSite?.distanceKm ?? Infinity;
  const townDistanceKm = nearestTown?.distanceKm ?? Infinity;

  if (nearestSite && siteDistanceKm <= AT_SITE_RADIUS_KM)
    return { ...createSitePlace(nearestSite.item), ...coordinates };

  const isSiteNearer = siteDistanceKm < townDistanceKm;
  const usesSiteName = isSiteNearer && (siteDistanceKm <= NEAR_SITE_RADIUS_KM || townDistanceKm > 2 * siteDistanceKm);
  const name = (usesSiteName ? nearestSite : nearestTown)?.item.name;
  return { ...coordinates, siteId: null, placeName: name ?? `${position.lat.toFixed(3)}, ${position.lng.toFixed(3)}` };
}

/** Returns the county of the nearest town, or null far outside Sweden. */
export function findCountyCode(position: Coordinates, towns: readonly Town[]): string | null {
  return listWithinRadius(towns, position, COUNTY_RADIUS_KM)[0]?.item.countyCode ?? null;
}
