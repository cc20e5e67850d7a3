import { describe, expect, it } from 'vitest';

import type { LandCell, LocatedMunicipality } from './landGrid';
import { createSurfaceEstimator } from './reportSurface';

const JUNE = [6];
const CELL: LandCell = { point: [100, 100], lat: 60, coastDistanceKm: 100, part: 'svealand', zone: null };

function estimateShare({
  reportCount,
  totalCount,
  yearCount = 5,
}: {
  reportCount: number;
  totalCount: number;
  yearCount?: number;
}) {
  const municipality: LocatedMunicipality = {
    ...CELL,
    code: '2062',
    name: 'Mora',
    countyCode: '20',
    lng: 15,
    monthlyTotals: Array(12).fill(totalCount),
    isCoastal: false,
  };
  const counts = new Map([[municipality.code, { yearCount, monthlyCounts: Array(12).fill(reportCount) }]]);
  return createSurfaceEstimator({ cells: [CELL], municipalities: [municipality] })(counts, JUNE)[0];
}

describe('createSurfaceEstimator', () => {
  it('divides the reports by the observer effort', () => {
    expect(estimateShare({ reportCount: 1_000, totalCount: 10_000 })).toBeCloseTo(0.1, 3);
    expect(estimateShare({ reportCount: 1_000, totalCount: 100_000 })).toBeCloseTo(0.01, 3);
  });

  it('ignores one stray report where the effort is low', () => {
    expect(estimateShare({ reportCount: 1, totalCount: 20 })).toBe(0);
  });

  it('ignores fifty reports from a single year', () => {
    expect(estimateShare({ reportCount: 50, totalCount: 1_000, yearCount: 1 })).toBe(0);
  });
});
