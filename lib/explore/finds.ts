import { subDays } from 'date-fns/subDays';

import { type Coordinates, RARITY_CLASSES, type RarityClass } from '../catalog/types';
import { type CalendarDate, toCalendarDate, toLocalDate } from '../dates';
import { getDistanceKm, isWithinRadius } from '../geography';
import { getTickKind, type TickKind } from '../observations/ticks';
import type { Observation } from '../observations/types';
import { compareStrings } from '../text';
import type { FeedSnapshot, SearchArea, Sighting } from './types';

/** The feed's period, including today. */
const RECENT_DAY_COUNT = 7;

/** A sighting, with what it means to this user. */
export interface Find {
  sighting: Sighting;
  rarityClass: RarityClass;
  /** Null when the user's position is unknown. */
  distanceKm: number | null;
  /** The tick that the user would get by seeing the species today. */
  tickKind: TickKind | null;
}

export interface FindContext {
  /** Distances are measured from here. */
  origin: Coordinates | null;
  observations: readonly Observation[];
  today: CalendarDate;
  getRarityClass(speciesId: string): RarityClass;
}

export function createFind(sighting: Sighting, { origin, observations, today, getRarityClass }: FindContext): Find {
  return {
    sighting,
    rarityClass: getRarityClass(sighting.speciesId),
    distanceKm: origin && getDistanceKm(origin, sighting),
    tickKind: getTickKind(observations, sighting.speciesId, today),
  };
}

/** Orders the rarest class first, then the nearest, then the newest. */
function compareFinds(first: Find, second: Find): number {
  return (
    RARITY_CLASSES.indexOf(second.rarityClass) - RARITY_CLASSES.indexOf(first.rarityClass) ||
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
    compareStrings(second.sighting.observedOn, first.sighting.observedOn)
  );
}

function getFeedStartDate(today: CalendarDate): CalendarDate {
  return toCalendarDate(subDays(toLocalDate(today), RECENT_DAY_COUNT - 1));
}

/** Returns the last seven days' finds inside `area`, the most notable first. Cached `sightings` can be older. */
export function listFinds(sightings: readonly Sighting[], area: SearchArea, context: FindContext): Find[] {
  const startDate = getFeedStartDate(context.today);
  return sightings
    .filter((sighting) => sighting.observedOn >= startDate && isWithinRadius(sighting, area.centre, area.radiusKm))
    .map((sighting) => createFind(sighting, context))
    .sort(compareFinds);
}

/**
 * Returns the area to request for `area`. The centre is rounded to two decimals, which keeps the exact position on the
 * device and absorbs GPS jitter. Rounding moves it by less than the kilometre that is added to the radius.
 */
export function getRequestArea({ centre, radiusKm }: SearchArea): SearchArea {
  return { centre: { lat: Number(centre.lat.toFixed(2)), lng: Number(centre.lng.toFixed(2)) }, radiusKm: radiusKm + 1 };
}

/** Returns `snapshot` if it is from the last seven days and covers the centre of `area` or has a sighting inside it. */
export function getRelevantSnapshot(
  snapshot: FeedSnapshot | null,
  area: SearchArea,
  today: CalendarDate,
): FeedSnapshot | null {
  if (snapshot === null || toCalendarDate(new Date(snapshot.fetchedAt)) < getFeedStartDate(today)) return null;
  const isRelevant =
    isWithinRadius(area.centre, snapshot.area.centre, snapshot.area.radiusKm) ||
    snapshot.sightings.some((sighting) => isWithinRadius(sighting, area.centre, area.radiusKm));
  return isRelevant ? snapshot : null;
}
