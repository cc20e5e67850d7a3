import { useCallback, useMemo } from 'react';

import type { Language, Species } from '@/lib/catalog/types';
import { getMonth } from '@/lib/dates';
import { memoizeValue } from '@/lib/memoize';
import { getLikelihoods } from '@/lib/ranges/likelihood';
import { searchEntries } from '@/lib/search';
import { convertIdToScientificName, getSpeciesName, sortSpeciesByName } from '@/lib/species/speciesNames';
import { createSpeciesIndex, rankSpeciesIndex, sortSpeciesByLikelihood } from '@/lib/species/speciesSearch';
import { findSpecies, getAllSpecies, getLikelihoodTable } from '@/services/catalog';

import { useSetting } from './useSettings';
import { useToday } from './useToday';

function memoizeByLanguage<Value>(compute: (language: Language) => Value): Record<Language, () => Value> {
  return { sv: memoizeValue(() => compute('sv')), en: memoizeValue(() => compute('en')) };
}

const getAlphabeticalSpecies = memoizeByLanguage((language) => sortSpeciesByName(getAllSpecies(), language));
const getSpeciesIndex = memoizeByLanguage((language) => createSpeciesIndex(getAllSpecies(), language));

/** Returns a function that gives the display name for a species id, in the user's choice of bird-name language. */
export function useGetSpeciesName(): (speciesId: string) => string {
  const nameLanguage = useSetting('speciesNameLanguage');
  return useCallback(
    (speciesId) => {
      const species = findSpecies(speciesId);
      return species ? getSpeciesName(species, nameLanguage) : convertIdToScientificName(speciesId);
    },
    [nameLanguage],
  );
}

export function useAlphabeticalSpecies(): readonly Species[] {
  return getAlphabeticalSpecies[useSetting('speciesNameLanguage')]();
}

/** How likely each species is. The defaults are the user's latest county and the current month. */
export function useLikelihoods(countyCode?: string | null, month?: number): ReadonlyMap<string, number> {
  const latestCountyCode = useSetting('countyCode');
  const currentMonth = getMonth(useToday());
  return useMemo(
    () => getLikelihoods(getLikelihoodTable(), countyCode ?? latestCountyCode, month ?? currentMonth),
    [countyCode, currentMonth, latestCountyCode, month],
  );
}

export function useSpeciesByLikelihood(likelihoods: ReadonlyMap<string, number>): readonly Species[] {
  return useMemo(() => sortSpeciesByLikelihood(getAllSpecies(), likelihoods), [likelihoods]);
}

/** Returns the species that match `query`, best first, or null when `query` is blank. */
export function useSpeciesSearch(query: string, likelihoods: ReadonlyMap<string, number>): Species[] | null {
  const nameLanguage = useSetting('speciesNameLanguage');
  const getRankedIndex = useMemo(
    () => memoizeValue(() => rankSpeciesIndex(getSpeciesIndex[nameLanguage](), likelihoods)),
    [likelihoods, nameLanguage],
  );
  return useMemo(() => (query.trim() === '' ? null : searchEntries(getRankedIndex(), query)), [getRankedIndex, query]);
}
