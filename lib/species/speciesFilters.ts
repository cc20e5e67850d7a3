import type { RarityClass, Species } from '../catalog/types';
import { isLikely } from '../ranges/likelihood';

export interface SpeciesFilters {
  tickStatus: 'ticked' | 'unticked' | null;
  rarityClass: RarityClass | null;
  family: string | null;
  isLikelyOnly: boolean;
}

export const NO_SPECIES_FILTERS: SpeciesFilters = {
  tickStatus: null,
  rarityClass: null,
  family: null,
  isLikelyOnly: false,
};

export function filterSpecies(
  allSpecies: readonly Species[],
  { tickStatus, rarityClass, family, isLikelyOnly }: SpeciesFilters,
  lifeList: ReadonlyMap<string, unknown>,
  likelihoods: ReadonlyMap<string, number>,
): Species[] {
  return allSpecies.filter(
    (species) =>
      (tickStatus === null || lifeList.has(species.id) === (tickStatus === 'ticked')) &&
      (rarityClass === null || species.rarityClass === rarityClass) &&
      (family === null || species.family === family) &&
      (!isLikelyOnly || isLikely(likelihoods.get(species.id) ?? 0)),
  );
}
