import type { Site, Town } from '../catalog/types';
import { createSearchEntry, type SearchEntry } from '../search';

export type PlaceMatch = { kind: 'site'; place: Site } | { kind: 'town'; place: Town };

/** A site ranks like a town of this population. */
const SITE_WEIGHTS = { featured: 20_000, other: 400 };

function getWeight(match: PlaceMatch): number {
  if (match.kind === 'town') return match.place.population;
  return match.place.isFeatured ? SITE_WEIGHTS.featured : SITE_WEIGHTS.other;
}

export function createPlaceIndex(sites: readonly Site[], towns: readonly Town[]): SearchEntry<PlaceMatch>[] {
  const matches: PlaceMatch[] = [
    ...sites.map((place) => ({ kind: 'site' as const, place })),
    ...towns.map((place) => ({ kind: 'town' as const, place })),
  ];
  return matches
    .sort((first, second) => getWeight(second) - getWeight(first))
    .map((match) => createSearchEntry(match, [match.place.name], match.place.municipality));
}
