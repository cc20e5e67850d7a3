import type { MapPoint } from '@/lib/ranges/types';

import { getDistanceKm, type Located } from './landGrid';

/** The sparse weights of a list of samples at one cell. */
export type Kernel = readonly { index: number; weight: number }[];

const MIN_WEIGHT = 0.001;

/** Creates a Gaussian kernel around `point`. `getFactor` scales the weight of a sample. */
export function createKernel<Sample extends Located>(
  samples: readonly Sample[],
  point: MapPoint,
  bandwidthKm: number,
  getFactor: (sample: Sample) => number = () => 1,
): Kernel {
  return samples
    .map((sample, index) => ({
      index,
      weight: Math.exp(-0.5 * (getDistanceKm(sample.point, point) / bandwidthKm) ** 2) * getFactor(sample),
    }))
    .filter(({ weight }) => weight >= MIN_WEIGHT);
}

/** Returns the mean of `values` weighted by the kernel and by `sampleWeights`, or 0 for an empty kernel. */
export function getKernelMean(kernel: Kernel, values: readonly number[], sampleWeights?: readonly number[]): number {
  let weightedSum = 0;
  let weightSum = 0;
  for (const { index, weight } of kernel) {
    const totalWeight = weight * (sampleWeights?.[index] ?? 1);
    weightedSum += totalWeight * (values[index] ?? 0);
    weightSum += totalWeight;
  }
  return weightSum > 0 ? weightedSum / weightSum : 0;
}
