import type { Species } from '@/lib/catalog/types';
import { encodePoints } from '@/lib/ranges/pointCodec';
import { SEASON_MONTHS } from '@/lib/ranges/seasons';
import {
  SEASONS,
  type OriginRange,
  type PointRange,
  type RangeTable,
  type Season,
  type SpeciesRange,
  type SurfaceRange,
} from '@/lib/ranges/types';

import { getRecurringCount, MONTHS, sumMonths, sumValues, type CountTables, type SpeciesCounts } from './countTables';
import { findNearest, type LandGrid } from './landGrid';
import { ORIGIN_REGION_IDS } from './origins';
import { createSurfaceEstimator } from './reportSurface';
import { createRouteFactorEstimator } from './routeFactors';
import { summarizePoints, summarizeSurface } from './summarizeRange';
import { traceContours } from './traceContours';

/** A species with fewer reports in the five years gets points. */
const MIN_SURFACE_REPORT_COUNT = 1_000;
/** The same limit for scarce visitors, whose reports are of scattered individuals. */
const MIN_VISITOR_SURFACE_REPORT_COUNT = 5_000;

function mapSeasons<Value>(getValue: (season: Season) => Value): Record<Season, Value> {
  return Object.fromEntries(SEASONS.map((season) => [season, getValue(season)])) as Record<Season, Value>;
}

type ReportCounter = (counts: SpeciesCounts, months: readonly number[]) => number;

const countReports: ReportCounter = (counts, months) =>
  sumValues([...counts.values()].map(({ monthlyCounts }) => sumMonths(monthlyCounts, months)));

const countRecurringReports: ReportCounter = (counts, months) =>
  sumValues([...counts.values()].map((municipalityCounts) => getRecurringCount(municipalityCounts, months)));

function getMonthlyPercentages(counts: SpeciesCounts, grid: LandGrid, countMonth: ReportCounter): number[] {
  const shares = MONTHS.map(
    (month) =>
      countMonth(counts, [month]) /
      sumValues(grid.municipalities.map(({ monthlyTotals }) => sumMonths(monthlyTotals, [month]))),
  );
  return shares.map((share) => Math.round((100 * share) / Math.max(...shares)));
}

function buildOriginRange({ id }: Species): OriginRange {
  const regionIds = ORIGIN_REGION_IDS[id];
  if (!regionIds) throw new Error(`Species "${id}" has neither counts nor an entry in ORIGIN_REGION_IDS`);
  return { kind: 'origin', regionIds };
}

function buildPointRange(counts: SpeciesCounts, grid: LandGrid): PointRange {
  const seasons = mapSeasons((season) => {
    const reporting = grid.municipalities.filter(
      ({ code }) => sumMonths(counts.get(code)?.monthlyCounts ?? [], SEASON_MONTHS[season]) > 0,
    );
    // A centroid can lie at sea, so each point moves to the nearest land cell.
    const cells = new Set(reporting.map(({ point }) => findNearest(grid.cells, point)));
    return { ...summarizePoints(reporting), points: encodePoints([...cells].map(({ point }) => point)) };
  });
  return { kind: 'points', months: getMonthlyPercentages(counts, grid, countReports), seasons };
}

export function buildRanges(allSpecies: readonly Species[], tables: CountTables, grid: LandGrid): RangeTable {
  const estimateSurface = createSurfaceEstimator(grid);
  const estimateRouteFactors = createRouteFactorEstimator(grid.cells, tables.routes);

  const buildSurfaceRange = ({ scientificName }: Species, counts: SpeciesCounts): SurfaceRange => {
    const isSedentary = tables.sedentaryNames.has(scientificName);
    const routeFactors = estimateRouteFactors(scientificName);
    const seasons = mapSeasons((season) => {
      // The routes are surveyed in the breeding season, which says nothing about a migrant's other seasons.
      const factors = season === 'summer' || isSedentary ? routeFactors : [];
      const shares = estimateSurface(counts, SEASON_MONTHS[season]).map(
        (share, index) => share * (factors[index] ?? 1),
      );
      const contours = traceContours(grid, shares);
      const isEmpty = contours.every((contour) => contour === '');
      return { ...(isEmpty ? summarizePoints([]) : summarizeSurface(grid.cells, shares)), contours };
    });
    return {
      kind: 'surface',
      isSedentary,
      months: getMonthlyPercentages(counts, grid, countRecurringReports),
      seasons,
    };
  };

  const buildRange = (species: Species): SpeciesRange => {
    const counts = tables.countsBySpecies.get(species.scientificName);
    if (!counts) return buildOriginRange(species);
    const minReportCount =
      species.status === 'scarce_visitor' ? MIN_VISITOR_SURFACE_REPORT_COUNT : MIN_SURFACE_REPORT_COUNT;
    if (species.rarityClass === 'rare' || countReports(counts, MONTHS) < minReportCount) {
      return buildPointRange(counts, grid);
    }
    const range = buildSurfaceRange(species, counts);
    return SEASONS.some((season) => range.seasons[season].parts.length > 0) ? range : buildPointRange(counts, grid);
  };

  return Object.fromEntries(allSpecies.map((species) => [species.rangeMapKey, JSON.stringify(buildRange(species))]));
}
