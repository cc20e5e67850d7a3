import type { Site } from '../catalog/types';
import { hasCoordinates, isWithinRadius } from '../geography';
import type { Observation } from '../observations/types';

export const SITE_RADIUS_KM = 2;

export function isObservedAtSite(observation: Observation, site: Site): boolean {
  return (
    observation.siteId === site.id || (hasCoordinates(observation) && isWithinRadius(observation, site, SITE_RADIUS_KM))
  );
}
