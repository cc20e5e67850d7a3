import type { Coordinates } from '../catalog/types';
import { groupItems } from '../collections';
import { getYear } from '../dates';
import { hasCoordinates, isWithinRadius } from '../geography';
import { memoizeByIdentity } from '../memoize';
import { collectTicks, getLifeList, groupByYear, type Ticks } from '../observations/ticks';
import type { Observation } from '../observations/types';
import type { CustomListFields } from './types';

export const SITE_RADIUS_KM = 2;

/** A band is 2.2 km from south to north, so a site's radius lies within its own band and the two beside it. */
const BANDS_PER_DEGREE = 50;

/** Tells whether an observation is within 2 km of a site. A site from a newer release is known only by its id. */
export function isAtSite(observation: Observation, siteId: string, site: Coordinates | undefined): boolean {
  if (site === undefined) return observation.siteId === siteId;
  return hasCoordinates(observation) && isWithinRadius(observation, site, SITE_RADIUS_KM);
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

function getLatitudeBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

const groupByLatitudeBand = memoizeByIdentity((observations: readonly Observation[]) =>
  groupItems(observations, ({ lat }) => (lat === null ? null : getLatitudeBand(lat))),
);

/** Narrows `observations` by an index, so that many lists do not each scan the whole history. */
function selectCandidates(
  list: CustomListFields,
  observations: readonly Observation[],
  site: Coordinates | undefined,
): readonly Observation[] {
  const { startDate, endDate, siteId } = list;
  if (startDate !== null || endDate !== null) {
    const firstYear = startDate === null ? -Infinity : getYear(startDate);
    const lastYear = endDate === null ? Infinity : getYear(endDate);
    return [...groupByYear(observations)].flatMap(([year, group]) =>
      year >= firstYear && year <= lastYear ? group : [],
    );
  }
  if (siteId === null) return [...getLifeList(observations).values()];
  if (site === undefined) return observations;
  const band = getLatitudeBand(site.lat);
  return [band - 1, band, band + 1].flatMap((nearBand) => groupByLatitudeBand(observations).get(nearBand) ?? []);
}

export function getCustomListTicks(
  list: CustomListFields,
  observations: readonly Observation[],
  site: Coordinates | undefined,
): Ticks {
  return collectTicks(selectListObservations(list, selectCandidates(list, observations, site), site));
}
