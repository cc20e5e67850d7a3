import type { Language, Species } from '../catalog/types';
import { capitalizeText, sortByName } from '../text';

export function getSpeciesName(species: Species, language: Language): string {
  return language === 'sv' ? capitalizeText(species.swedishName) : species.englishName;
}

export function getFamilyName(species: Species, language: Language): string {
  return capitalizeText(language === 'sv' ? species.familySwedishName : species.familyEnglishName);
}

/** Returns the scientific name that a species id is the slug of. It names a species from a newer release. */
export function convertIdToScientificName(speciesId: string): string {
  return capitalizeText(speciesId.replace(/-/g, ' '));
}

export function sortSpeciesByName(allSpecies: readonly Species[], language: Language): Species[] {
  return sortByName(allSpecies, (species) => getSpeciesName(species, language));
}

/** Returns each family once, in alphabetical order of its name in `language`. */
export function listFamilies(allSpecies: readonly Species[], language: Language): { family: string; name: string }[] {
  const namesByFamily = new Map(allSpecies.map((species) => [species.family, getFamilyName(species, language)]));
  const families = Array.from(namesByFamily, ([family, name]) => ({ family, name }));
  return sortByName(families, ({ name }) => name);
}
