import type { Language, Species } from '../catalog/types';
import { createSearchEntry, type SearchEntry } from '../search';

export type SpeciesIndex = readonly SearchEntry<Species>[];

export function createSpeciesIndex(allSpecies: readonly Species[], nameLanguage: Language): SpeciesIndex {
  return allSpecies.map((species) => {
    const { swedishName, englishName, scientificName, formerNames } = species;
    const commonNames = nameLanguage === 'sv' ? [swedishName, englishName] : [englishName, swedishName];
    const familyNames = `${species.familySwedishName} ${species.familyEnglishName} ${species.family}`;
    return createSearchEntry(species, [...commonNames, scientificName, ...formerNames], familyNames);
  });
}

function createLikelihoodComparator(likelihoods: ReadonlyMap<string, number>) {
  return (first: Species, second: Species) =>
    (likelihoods.get(second.id) ?? 0) - (likelihoods.get(first.id) ?? 0) || second.reportCount - first.reportCount;
}

/** Orders by `likelihoods` for a county and month, and then by national report count. */
export function sortSpeciesByLikelihood(
  allSpecies: readonly Species[],
  likelihoods: ReadonlyMap<string, number>,
): Species[] {
  return [...allSpecies].sort(createLikelihoodComparator(likelihoods));
}

/** Orders `index` as `sortSpeciesByLikelihood` does, which decides the order of matches within a rank. */
export function rankSpeciesIndex(index: SpeciesIndex, likelihoods: ReadonlyMap<string, number>): SpeciesIndex {
  const compareSpecies = createLikelihoodComparator(likelihoods);
  return [...index].sort((first, second) => compareSpecies(first.item, second.item));
}
