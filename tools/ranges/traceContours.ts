import { contours } from 'd3-contour';

import { encodeRings } from '@/lib/ranges/pointCodec';
import { RANGE_CLASSES, type MapPoint, type RangeClass } from '@/lib/ranges/types';

import { hasArea, roundRing, simplifyRing } from '../maps/ringOperations';
import { CELL_SIZE, COLUMN_COUNT, ROW_COUNT, type LandGrid } from './landGrid';

/** The lowest share of all bird reports in each class. */
export const CLASS_THRESHOLDS: Readonly<Record<RangeClass, number>> = {
  occasional: 1 / 10_000,
  regular: 1 / 1_000,
  frequent: 1 / 200,
};

/** In map units. */
const SIMPLIFY_TOLERANCE = 1.6;
/** Patches and holes with a shorter outline, in cell edges, are noise. */
const MIN_RING_VERTEX_COUNT = 12;
/** A season with fewer land cells in any class is empty. */
const MIN_PAINTED_CELL_COUNT = 10;

/** Returns the encoded rings of each range class. `shares` has one value per land cell. */
export function traceContours(grid: LandGrid, shares: readonly number[]): string[] {
  const paintedCellCount = shares.filter((share) => share >= CLASS_THRESHOLDS.occasional).length;
  if (paintedCellCount < MIN_PAINTED_CELL_COUNT) return RANGE_CLASSES.map(() => '');

  // Cells beyond the land take the nearest land value, so that the app's coastline clip defines the edge.
  const values = grid.nearestCellIndices.map((index) => Math.sqrt(shares[index] ?? 0));
  const generator = contours().size([COLUMN_COUNT, ROW_COUNT]);

  return RANGE_CLASSES.map((rangeClass) => {
    const rings = generator
      .contour(values, Math.sqrt(CLASS_THRESHOLDS[rangeClass]))
      .coordinates.flat()
      .filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT)
      .map((ring) => ring.map((position) => position.map((coordinate) => coordinate * CELL_SIZE)))
      .map((ring) => simplifyRing(roundRing(ring, 0), SIMPLIFY_TOLERANCE))
      .filter(hasArea);
    return encodeRings(rings.map((ring) => ring.slice(1) as MapPoint[]));
  });
}
