import type { Species } from '@/lib/catalog/types';
import { LIKELIHOOD_SCALE, NATIONAL_AREA_CODE, type LikelihoodTable } from '@/lib/ranges/likelihood';

import { getRecurringCount, MONTHS, sumMonths, sumValues, type CountTables, type Municipality } from './countTables';

/** Every area gets this many reports at the national share, which steadies sparse county months. */
const PRIOR_REPORT_COUNT = 200;

/** Many birders report the same individual of a rare species, so its share overstates the chance of finding one. */
const RARE_SPECIES_WEIGHT = 0.1;

export function buildLikelihood(allSpecies: readonly Species[], tables: CountTables): LikelihoodTable {
  const countedSpecies = allSpecies.filter((species) => tables.countsBySpecies.has(species.scientificName));

  const getShare = (species: Species, area: readonly Municipality[], month: number, priorShare: number) => {
    const counts = tables.countsBySpecies.get(species.scientificName);
    const reportCount = sumValues(area.map(({ code }) => getRecurringCount(counts?.get(code), [month])));
    const totalCount = sumValues(area.map(({ monthlyTotals }) => sumMonths(monthlyTotals, [month])));
    return (reportCount + PRIOR_REPORT_COUNT * priorShare) / (totalCount + PRIOR_REPORT_COUNT);
  };
  const nationalShares = MONTHS.map((month) =>
    countedSpecies.map((species) => getShare(species, tables.municipalities, month, 0)),
  );

  const createRows = (area: readonly Municipality[]) =>
    MONTHS.map((month) =>
      countedSpecies
        .map((species, index) => {
          const share = getShare(species, area, month, nationalShares[month - 1]?.[index] ?? 0);
          const weight = species.rarityClass === 'rare' ? RARE_SPECIES_WEIGHT : 1;
          return Math.round(share * weight * LIKELIHOOD_SCALE) || '';
        })
        .join(','),
    );

  const rowsByArea: LikelihoodTable['rowsByArea'] = { [NATIONAL_AREA_CODE]: createRows(tables.municipalities) };
  for (const countyCode of new Set(tables.municipalities.map((municipality) => municipality.countyCode))) {
    rowsByArea[countyCode] = createRows(tables.municipalities.filter((other) => other.countyCode === countyCode));
  }
  return { speciesIds: countedSpecies.map(({ id }) => id), rowsByArea };
}
