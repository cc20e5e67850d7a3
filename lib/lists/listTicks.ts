import type { Coordinates } from '../catalog/types';
import { hasCoordinates, isWithinRadius } from '../geography';
import type { Observation } from '../observations/types';
import type { CustomListFields } from './types';

export const SITE_RADIUS_KM = 2;

/** An observation belongs to a site when it was logged at it or within 2 km of it. */
export function isAtSite(observation: Observation, siteId: string, site: Coordinates | undefined): boolean {
  if (observation.siteId === siteId) return true;
  return site !== undefined && hasCoordinates(observation) && isWithinRadius(observation, site, SITE_RADIUS_KM);
}

/** Returns the observations that match every filter that `list` sets. `site` is the position of `list.siteId`. */
export function selectListObservations(
  list: CustomListFields,
  observations: readonly Observation[],
  site: Coordinates | undefined,
): Observation[] {
  const { startDate, endDate, siteId } = list;
  const speciesIds = list.speciesIds && new Set(list.speciesIds);
  return observations.filter((observation) => {
    const { observedOn } = observation;
    if (startDate !== null && (observedOn === null || observedOn < startDate)) return false;
    if (endDate !== null && (observedOn === null || observedOn > endDate)) return false;
    if (speciesIds !== null && !speciesIds.has(observation.speciesId)) return false;
    return siteId === null || isAtSite(observation, siteId, site);
  });
}
