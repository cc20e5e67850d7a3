import { createRange, groupItems } from '../collections';
import { compareObservations, getLifeList, getYearList, groupByYear, sortNewestFirst } from '../observations/ticks';
import type { Observation } from '../observations/types';
import { getPlaceKey } from '../places/placeSuggestions';
import { compareStrings } from '../text';

export interface PlaceTotal {
  /** The place name of its latest observation. */
  placeName: string;
  siteId: string | null;
  speciesCount: number;
  observationCount: number;
}

export interface Summary {
  speciesCount: number;
  observationCount: number;
  /** The observations of rare species, latest first. */
  rarities: Observation[];
  /** Every place, with the most species first. */
  places: PlaceTotal[];
}

function listPlaceTotals(observations: readonly Observation[]): PlaceTotal[] {
  return Array.from(groupItems(observations, getPlaceKey).values(), (group): PlaceTotal => {
    const { placeName, siteId } = group.reduce((latest, other) =>
      compareObservations(other, latest) > 0 ? other : latest,
    );
    const speciesCount = new Set(group.map(({ speciesId }) => speciesId)).size;
    return { placeName, siteId, speciesCount, observationCount: group.length };
  }).sort(
    (first, second) =>
      second.speciesCount - first.speciesCount ||
      second.observationCount - first.observationCount ||
      compareStrings(first.placeName, second.placeName),
  );
}

/** Summarizes one `year`, or with null all years and the past ticks. */
export function summarizeObservations(
  allObservations: readonly Observation[],
  year: number | null,
  rareSpeciesIds: ReadonlySet<string>,
): Summary {
  const observations = year === null ? allObservations : (groupByYear(allObservations).get(year) ?? []);
  return {
    speciesCount: getLifeList(observations).size,
    observationCount: observations.length,
    rarities: sortNewestFirst(observations.filter(({ speciesId }) => rareSpeciesIds.has(speciesId))),
    places: listPlaceTotals(observations),
  };
}

/** Returns the number of species in every year from the first observation to the last, years without any included. */
export function countSpeciesPerYear(observations: readonly Observation[]): { year: number; speciesCount: number }[] {
  const years = [...groupByYear(observations).keys()];
  if (years.length === 0) return [];
  return createRange(Math.min(...years), Math.max(...years)).map((year) => ({
    year,
    speciesCount: getYearList(observations, year).size,
  }));
}
