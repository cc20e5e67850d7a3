import { getDistanceKm } from '../common/geography.js';
import type { NearbySighting } from './dto/sightings.dto.js';
import { SAME_BIRD_DISTANCE_KM } from './sighting.entity.js';

/** Keeps the first report of each species, place and day, with the highest count reported. */
export function mergeRepeats(sightings: NearbySighting[]): NearbySighting[] {
  const mergedSightings: NearbySighting[] = [];
  const candidatesByKey = new Map<string, NearbySighting[]>();
  for (const sighting of sightings) {
    const key = `${sighting.speciesId} ${sighting.observedOn} ${sighting.placeName}`;
    const candidates = candidatesByKey.get(key) ?? [];
    // A name alone does not identify a place: distant positions can be named after the same town.
    const original = candidates.find((candidate) => getDistanceKm(candidate, sighting) <= SAME_BIRD_DISTANCE_KM);
    if (!original) {
      const copy = { ...sighting };
      mergedSightings.push(copy);
      candidatesByKey.set(key, [...candidates, copy]);
    } else if (sighting.count !== null) {
      original.count = Math.max(original.count ?? 0, sighting.count);
    }
  }
  return mergedSightings;
}
