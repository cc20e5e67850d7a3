import { geoContains } from 'd3-geo';
import type { Position } from 'geojson';

import type { SwedenMap } from '@/lib/ranges/types';

import { hasArea, roundRing, simplifyRing, smoothRing } from './ringOperations';
import { getAreaKm2, getBounds, type Rings } from './sourceGeometry';
import { MAP_HEIGHT, MAP_WIDTH, projectPosition, readSwedenOutline } from './swedenProjection';

const MIN_ISLAND_AREA_KM2 = 25;
const MIN_LAKE_AREA_KM2 = 150;
/** In map units. */
const SIMPLIFY_TOLERANCE = 0.7;

function createPath(rings: readonly Position[][]): string {
  return rings
    .map((ring) => simplifyRing(ring.map(projectPosition), SIMPLIFY_TOLERANCE))
    .filter(hasArea)
    .map((ring) => `M${roundRing(smoothRing(ring), 1).slice(1).flat().join(' ')}Z`)
    .join('');
}

export function buildSwedenMap(lakes: readonly Rings[]): SwedenMap {
  const { land } = readSwedenOutline();
  const isBigSwedishLake = (rings: Rings) => {
    const [west, south, east, north] = getBounds(rings);
    return (
      getAreaKm2(rings[0] ?? []) >= MIN_LAKE_AREA_KM2 && geoContains(land, [(west + east) / 2, (south + north) / 2])
    );
  };
  const listLargeRings = (polygons: readonly Rings[]) =>
    polygons.flat().filter((ring) => getAreaKm2(ring) >= MIN_ISLAND_AREA_KM2);

  return {
    width: MAP_WIDTH,
    height: MAP_HEIGHT,
    landPath: createPath(listLargeRings(land.coordinates)),
    lakesPath: createPath(listLargeRings(lakes.filter(isBigSwedishLake))),
  };
}
