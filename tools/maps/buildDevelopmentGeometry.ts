import { bboxClip } from '@turf/bbox-clip';
import { geoContains, geoDistance } from 'd3-geo';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import { planarTriangleArea, presimplify, simplify } from 'topojson-simplify';
import type { MultiPolygon as TopologyMultiPolygon, Topology } from 'topojson-specification';

import { hasArea, roundRing, simplifyRing, smoothRing } from './ringOperations';
import {
  getAreaKm2,
  getBounds,
  isOverlapping,
  listPolygons,
  readDetailedCountries,
  type Bounds,
  type Rings,
} from './sourceGeometry';
import { readSwedenOutline } from './swedenProjection';

export interface MapPolygon {
  bbox: Bounds;
  rings: Rings;
}

export interface DevelopmentGeometry {
  land: MapPolygon[];
  neighborLand: MapPolygon[];
  lakes: MapPolygon[];
}

const CLIP_BOUNDS: Bounds = [-2, 50, 40, 72];
const STOCKHOLM: [number, number] = [18.07, 59.33];
const STOCKHOLM_RADIUS_RADIANS = 0.006;
const CITY_SMOOTHING_ITERATIONS = 2;
const SQUARE_DEGREE_KM2 = 6000;

/** The smallest detail that is kept around Stockholm, in the rest of Sweden and abroad. */
const DETAIL_LEVELS = {
  stockholm: { triangleKm2: 0.002, islandKm2: 0.02, lakeKm2: 0.05, lakeToleranceDegrees: 0.0008 },
  sweden: { triangleKm2: 0.04, islandKm2: 0.4, lakeKm2: 3, lakeToleranceDegrees: 0.004 },
  abroad: { triangleKm2: 5, islandKm2: 25, lakeKm2: 500, lakeToleranceDegrees: 0.02 },
};

/** Boxes that together cover Sweden. */
const SWEDEN_BOXES: Bounds[] = [
  [12.4, 55.2, 19.5, 56.2],
  [10.95, 56.2, 19.6, 61],
  [12, 61, 19.6, 63.4],
  [12, 63.4, 21.9, 65],
  [14.3, 65, 24.3, 67],
  [16, 67, 24, 68.1],
  [18, 68.1, 23.2, 69.1],
];

function getDetailLevel([lng = NaN, lat = NaN]: Position = []) {
  if (geoDistance([lng, lat], STOCKHOLM) < STOCKHOLM_RADIUS_RADIANS) return DETAIL_LEVELS.stockholm;
  const isNearSweden = SWEDEN_BOXES.some((box) => isOverlapping(box, [lng, lat, lng, lat]));
  return isNearSweden ? DETAIL_LEVELS.sweden : DETAIL_LEVELS.abroad;
}

function createMapPolygons(polygons: readonly Rings[]): MapPolygon[] {
  return polygons
    .filter(([outerRing]) => outerRing && hasArea(outerRing))
    .map((rings) => rings.filter(hasArea).map((ring) => roundRing(ring, 4)))
    .map((rings) => ({ bbox: getBounds(rings), rings }));
}

function isLargeIsland(ring: Position[] = []): boolean {
  return hasArea(ring) && getAreaKm2(ring) >= getDetailLevel(ring[0]).islandKm2;
}

/** Simplifies all layers in one topology, so that shared borders stay closed. */
function simplifyLayers(layers: readonly Rings[][]): Rings[][] {
  const objects = Object.fromEntries(
    layers.map((coordinates, index): [number, MultiPolygon] => [index, { type: 'MultiPolygon', coordinates }]),
  );
  const weighted = presimplify(
    topology(objects) as Topology<Record<string, TopologyMultiPolygon>>,
    (triangle) => (planarTriangleArea(triangle) * SQUARE_DEGREE_KM2) / getDetailLevel(triangle[1]).triangleKm2,
  );
  const simplified = simplify(weighted, 1);
  return Object.values(simplified.objects).map((object) => feature(simplified, object).geometry.coordinates);
}

/** Rounds the corners that show in a city view, and drops the added vertices elsewhere. */
function smoothNearStockholm(ring: Position[]): Position[] {
  const verticesPerEdge = 2 ** CITY_SMOOTHING_ITERATIONS;
  const smoothed = smoothRing(ring, CITY_SMOOTHING_ITERATIONS);
  const vertices = ring
    .slice(0, -1)
    .flatMap((vertex, index) =>
      getDetailLevel(vertex) === DETAIL_LEVELS.stockholm
        ? smoothed.slice(index * verticesPerEdge, (index + 1) * verticesPerEdge)
        : [vertex],
    );
  return [...vertices, ...vertices.slice(0, 1)];
}

function buildLandLayers(): Rings[][] {
  const { features } = readDetailedCountries();
  const listLand = (isSweden: boolean) =>
    features
      .filter(({ properties }) => (properties.A3 === 'SWE') === isSweden)
      .flatMap(({ geometry }) => listPolygons(geometry))
      .filter((rings) => isOverlapping(getBounds(rings), CLIP_BOUNDS))
      .map((coordinates) => (bboxClip({ type: 'Polygon', coordinates }, CLIP_BOUNDS).geometry as Polygon).coordinates)
      .filter(([outerRing]) => isLargeIsland(outerRing));
  const [land = [], neighborLand = []] = simplifyLayers([listLand(true), listLand(false)]);
  return [land.map((rings) => rings.filter(hasArea).map(smoothNearStockholm)), neighborLand];
}

function buildLakes(lakes: readonly Rings[]): Rings[] {
  const { land } = readSwedenOutline();
  return lakes.flatMap(([shore = [], ...islands]) => {
    const [lng = NaN, lat = NaN] = shore[0] ?? [];
    const areaKm2 = getAreaKm2(shore);
    const level = getDetailLevel([lng, lat]);
    if (areaKm2 < level.lakeKm2) return [];
    if (level === DETAIL_LEVELS.sweden && areaKm2 < DETAIL_LEVELS.abroad.lakeKm2 && !geoContains(land, [lng, lat]))
      return [];

    const rings = [shore, ...islands.filter(isLargeIsland)].map((ring) => {
      // Mälaren reaches Stockholm, so a ring takes the finest level of its vertices.
      const tolerance = ring.reduce((min, vertex) => Math.min(min, getDetailLevel(vertex).lakeToleranceDegrees), 1);
      const simplified = simplifyRing(ring, tolerance);
      return hasArea(simplified) ? smoothNearStockholm(smoothRing(simplified)) : simplified;
    });
    return [rings];
  });
}

export function buildDevelopmentGeometry(lakes: readonly Rings[]): DevelopmentGeometry {
  const [land = [], neighborLand = []] = buildLandLayers();
  return {
    land: createMapPolygons(land),
    neighborLand: createMapPolygons(neighborLand),
    lakes: createMapPolygons(buildLakes(lakes)),
  };
}
