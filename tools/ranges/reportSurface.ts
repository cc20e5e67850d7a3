import { getRecurringCount, sumMonths, sumValues, type SpeciesCounts } from './countTables';
import { createKernel, getKernelMean } from './kernels';
import { getDistanceKm, type LandCell, type LandGrid, type LocatedMunicipality } from './landGrid';

/** Subtracted from each municipality's count in a season, so that stray reports paint nothing. */
const STRAY_REPORT_COUNT = 2;
const MIN_BANDWIDTH_KM = 14;
/** The bandwidth is this fraction of the mean distance to the nearest centroids, which are sparse in the north. */
const BANDWIDTH_FRACTION = 0.6;
const NEAREST_CENTROID_COUNT = 4;
/** A cell is fully coastal up to the first distance from the sea and fully inland from the second. */
const COAST_TRANSITION_KM = [10, 32] as const;
/** Weight of a coastal municipality in an inland cell, and the reverse. It keeps sea birds on the coast. */
const CROSS_ZONE_WEIGHT = 0.02;
/** Municipalities are weighted by this power of their effort: more reports count, but a hotspot does not dominate. */
const EFFORT_EXPONENT = 0.3;

function createCellKernel(cell: LandCell, municipalities: readonly LocatedMunicipality[]) {
  const nearestDistances = municipalities
    .map(({ point }) => getDistanceKm(point, cell.point))
    .sort((first, second) => first - second)
    .slice(0, NEAREST_CENTROID_COUNT);
  const bandwidthKm = Math.max(
    MIN_BANDWIDTH_KM,
    (BANDWIDTH_FRACTION * sumValues(nearestDistances)) / NEAREST_CENTROID_COUNT,
  );
  const [coastalKm, inlandKm] = COAST_TRANSITION_KM;
  const inlandFraction = Math.min(1, Math.max(0, (cell.coastDistanceKm - coastalKm) / (inlandKm - coastalKm)));
  return createKernel(
    municipalities,
    cell.point,
    bandwidthKm,
    ({ isCoastal }) => CROSS_ZONE_WEIGHT ** (isCoastal ? inlandFraction : 1 - inlandFraction),
  );
}

/** Creates a function that returns, per land cell, a species' share of all bird reports in `months`. */
export function createSurfaceEstimator({
  cells,
  municipalities,
}: Pick<LandGrid, 'cells' | 'municipalities'>): (counts: SpeciesCounts, months: readonly number[]) => number[] {
  const kernels = cells.map((cell) => createCellKernel(cell, municipalities));

  return (counts, months) => {
    const efforts = municipalities.map(({ monthlyTotals }) => Math.max(1, sumMonths(monthlyTotals, months)));
    // Averaging square roots limits how far a colony or a migration hotspot spreads.
    const shareRoots = municipalities.map(({ code }, index) =>
      Math.sqrt(Math.max(0, getRecurringCount(counts.get(code), months) - STRAY_REPORT_COUNT) / (efforts[index] ?? 1)),
    );
    const effortWeights = efforts.map((effort) => effort ** EFFORT_EXPONENT);
    return kernels.map((kernel) => getKernelMean(kernel, shareRoots, effortWeights) ** 2);
  };
}
