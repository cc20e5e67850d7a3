import { projectPosition } from '../maps/swedenProjection';
import type { SurveyRoute } from './countTables';
import { createKernel, getKernelMean } from './kernels';
import type { LandCell } from './landGrid';

const LOCAL_BANDWIDTH_KM = 24;
const REGIONAL_BANDWIDTH_KM = 80;
/** Added to both frequencies, so that a species that the routes seldom find keeps a factor near 1. */
const FREQUENCY_OFFSET = 0.02;
const FACTOR_EXPONENT = 2;
const MAX_FACTOR = 3;
/** The routes have no effect south of the first latitude and their full effect north of the second. */
const TRANSITION_LATITUDES = [60, 62] as const;

/**
 * Creates a function that returns a factor per land cell: how much more often the nearby survey routes find a
 * species than those of the wider region. It adds the detail that the large northern municipalities lack.
 */
export function createRouteFactorEstimator(
  cells: readonly LandCell[],
  routes: readonly SurveyRoute[],
): (scientificName: string) => number[] {
  const samples = routes.map(({ lng, lat }) => ({ point: projectPosition([lng, lat]) }));
  const [southLatitude, northLatitude] = TRANSITION_LATITUDES;
  const cellKernels = cells.map(({ point, lat }) => ({
    local: createKernel(samples, point, LOCAL_BANDWIDTH_KM),
    regional: createKernel(samples, point, REGIONAL_BANDWIDTH_KM),
    strength: Math.min(1, Math.max(0, (lat - southLatitude) / (northLatitude - southLatitude))),
  }));

  return (scientificName) => {
    const frequencies = routes.map((route) => route.frequencies.get(scientificName) ?? 0);
    return cellKernels.map(({ local, regional, strength }) => {
      const ratio =
        (getKernelMean(local, frequencies) + FREQUENCY_OFFSET) /
        (getKernelMean(regional, frequencies) + FREQUENCY_OFFSET);
      return Math.min(MAX_FACTOR, ratio ** (FACTOR_EXPONENT * strength));
    });
  };
}
