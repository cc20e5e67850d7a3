import { useMemo } from 'react';

import { memoizeValue } from '@/lib/memoize';
import { countSpeciesPerYear, summarizeObservations } from '@/lib/statistics/statistics';
import { computeTrend } from '@/lib/statistics/trends';
import { getAllSpecies } from '@/services/catalog';

import { useObservations } from './useRecords';
import { useToday } from './useToday';

const getRareSpeciesIds = memoizeValue(
  () => new Set(getAllSpecies().flatMap(({ id, rarityClass }) => (rarityClass === 'rare' ? id : []))),
);

/** The figures of one `year`, or with null of all years. */
export function useStatistics(year: number | null) {
  const observations = useObservations();
  const today = useToday();
  return useMemo(
    () => ({
      summary: summarizeObservations(observations, year, getRareSpeciesIds()),
      trend: computeTrend(observations, year, today),
      yearTotals: countSpeciesPerYear(observations),
    }),
    [observations, today, year],
  );
}
