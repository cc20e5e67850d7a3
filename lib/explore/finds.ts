import { type Coordinates, RARITY_CLASSES, type RarityClass } from '../catalog/types';
import type { CalendarDate } from '../dates';
import { getDistanceKm, isWithinRadius } from '../geography';
import { getTickKind, type TickKind } from '../observations/ticks';
import type { Observation } from '../observations/types';
import { compareStrings } from '../text';
import type { FeedSnapshot, SearchArea, Sighting } from './types';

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

/** Returns the finds of the `sightings` inside `area`, the most notable first. */
export function listFinds(sightings: readonly Sighting[], area: SearchArea, context: FindContext): Find[] {
  return sightings
    .filter((sighting) => isWithinRadius(sighting, area.centre, area.radiusKm))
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

/** Returns `snapshot` if it can describe `area`: it covers the centre, or has a sighting inside the radius. */
export function getRelevantSnapshot(snapshot: FeedSnapshot | null, area: SearchArea): FeedSnapshot | null {
  if (snapshot === null) return null;
  const isRelevant =
    isWithinRadius(area.centre, snapshot.area.centre, snapshot.area.radiusKm) ||
    snapshot.sightings.some((sighting) => isWithinRadius(sighting, area.centre, area.radiusKm));
  return isRelevant ? snapshot : null;
}
