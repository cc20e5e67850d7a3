// Each JSON file is required on first use, so that start-up parses only what the first screen needs.
import type { Site, Species, TopList, Town } from '@/lib/catalog/types';
import { memoizeValue } from '@/lib/memoize';
import type { LikelihoodTable } from '@/lib/ranges/likelihood';

/** In taxonomic order. */
export const getAllSpecies = memoizeValue((): readonly Species[] => require('@/assets/catalog/species.json'));
export const getTopLists = memoizeValue((): readonly TopList[] => require('@/assets/catalog/top-lists.json'));
export const getAllSites = memoizeValue((): readonly Site[] => require('@/assets/catalog/sites.json'));
export const getAllTowns = memoizeValue((): readonly Town[] => require('@/assets/catalog/places.json'));
export const getLikelihoodTable = memoizeValue((): LikelihoodTable => require('@/assets/catalog/likelihood.json'));

const getSpeciesById = memoizeValue(() => new Map(getAllSpecies().map((species) => [species.id, species])));
const getSitesById = memoizeValue(() => new Map(getAllSites().map((site) => [site.id, site])));

/** Returns undefined for an id from a newer release, which sync can deliver. */
export function findSpecies(speciesId: string): Species | undefined {
  return getSpeciesById().get(speciesId);
}

export function findSite(siteId: string): Site | undefined {
  return getSitesById().get(siteId);
}
