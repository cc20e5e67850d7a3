import { decodePoints, decodeRings } from './pointCodec';
import {
  RANGE_CLASSES,
  type MapPoint,
  type PointRange,
  type RangeClass,
  type RangeSummary,
  type RangeTable,
  type Season,
  type SpeciesRange,
  type SurfaceRange,
  type SwedishRange,
} from './types';

export interface RangeLayer {
  rangeClass: RangeClass;
  path: string;
}

/** The longest distance from a vertex, in map units, at which its rounding starts. */
const MAX_CORNER_LENGTH = 14;

/** Decodes one species' entry; the others stay strings. */
export function getSpeciesRange(table: RangeTable, rangeMapKey: string): SpeciesRange {
  const entry = table[rangeMapKey];
  if (entry === undefined) throw new Error(`The range table has no entry for rangeMapKey "${rangeMapKey}"`);
  return JSON.parse(entry) as SpeciesRange;
}

function formatCornerEnd([x, y]: MapPoint, [neighborX, neighborY]: MapPoint): string {
  const fraction = Math.min(0.5, MAX_CORNER_LENGTH / Math.hypot(neighborX - x, neighborY - y));
  const interpolate = (from: number, to: number) => Math.round((from + (to - from) * fraction) * 10) / 10;
  return `${interpolate(x, neighborX)} ${interpolate(y, neighborY)}`;
}

function createRoundedPath(ring: readonly MapPoint[]): string {
  const corners = ring.map((vertex, index) => {
    const previous = ring[(index + ring.length - 1) % ring.length] ?? vertex;
    const next = ring[(index + 1) % ring.length] ?? vertex;
    return `${formatCornerEnd(vertex, previous)}Q${vertex[0]} ${vertex[1]} ${formatCornerEnd(vertex, next)}`;
  });
  return `M${corners.join('L')}Z`;
}

/**
 * Returns the season's non-empty layers in drawing order, in the coordinates of `SwedenMap`. Each layer covers the
 * later ones. Fill them with the even-odd rule and clip them to `landPath`: they extend beyond the land.
 */
export function getRangeLayers(range: SurfaceRange, season: Season): RangeLayer[] {
  return RANGE_CLASSES.map((rangeClass, index) => ({
    rangeClass,
    path: decodeRings(range.seasons[season].contours[index] ?? '')
      .map(createRoundedPath)
      .join(''),
  })).filter(({ path }) => path !== '');
}

/** Returns one point per municipality with a report in the season, in the coordinates of `SwedenMap`. */
export function getReportPoints(range: PointRange, season: Season): MapPoint[] {
  return decodePoints(range.seasons[season].points);
}

export function getRangeSummary(range: SwedishRange, season: Season): RangeSummary {
  const { parts, mainParts, zone } = range.seasons[season];
  return { parts, mainParts, zone };
}
