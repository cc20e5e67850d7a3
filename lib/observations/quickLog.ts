import type { Species } from '../catalog/types';
import type { CalendarDate } from '../dates';
import { hasCoordinates, isWithinRadius } from '../geography';
import { getPlaceKey } from '../places/placeSuggestions';
import { isLikely } from '../ranges/likelihood';
import { collectTicks } from './ticks';
import type { Observation, ObservationInput, ObservationPlace } from './types';
import { MAX_COUNT } from './validation';

/** A later fix within this distance, under the same name, continues the same outing. */
const OUTING_RADIUS_KM = 1;

export interface Outing {
  date: CalendarDate;
  place: ObservationPlace;
}

function isPartOfOuting(observation: Observation, { date, place }: Outing): boolean {
  return (
    observation.observedOn === date &&
    observation.count !== null &&
    getPlaceKey(observation) === getPlaceKey(place) &&
    hasCoordinates(observation) &&
    hasCoordinates(place) &&
    isWithinRadius(observation, place, OUTING_RADIUS_KM)
  );
}

/** Returns, by species id, the observation whose count a tap changes. It is derived, so an outing survives a restart. */
export function getOutingEntries(
  observations: readonly Observation[],
  outing: Outing,
): ReadonlyMap<string, Observation> {
  return collectTicks(observations.filter((observation) => isPartOfOuting(observation, outing)));
}

/** Returns `entry` with one more bird, or a new observation of one bird. */
export function incrementEntry(
  entry: Observation | undefined,
  speciesId: string,
  { date, place }: Outing,
): ObservationInput {
  if (entry) return { ...entry, count: Math.min(MAX_COUNT, (entry.count ?? 0) + 1) };
  return { ...place, speciesId, observedOn: date, count: 1, note: '', isShared: false };
}

/** Removing the last bird deletes the observation, which must not take a note or a shared report with it. */
export function canDecrementEntry({ count, note, isShared }: Observation): boolean {
  return count !== 1 || (note === '' && !isShared);
}

/** Returns the likely species in the order of `orderedSpecies`, after any others that the outing has logged. */
export function listOutingSpecies(
  orderedSpecies: readonly Species[],
  likelihoods: ReadonlyMap<string, number>,
  entries: ReadonlyMap<string, Observation>,
): Species[] {
  const unlikelyLoggedSpecies = orderedSpecies.filter(({ id }) => entries.has(id) && !isLikely(likelihoods.get(id)));
  return [...unlikelyLoggedSpecies, ...orderedSpecies.filter(({ id }) => isLikely(likelihoods.get(id)))];
}
