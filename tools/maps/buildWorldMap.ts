import { geoEqualEarth, geoPath } from 'd3-geo';
import type { Polygon } from 'geojson';
import { feature } from 'topojson-client';
import { filter, filterWeight, presimplify, simplify } from 'topojson-simplify';

import type { WorldMap } from '@/lib/ranges/types';

import { readCountryTopology, type Bounds } from './sourceGeometry';
import { WORLD_REGIONS } from './worldRegions';

const MAP_WIDTH = 360;
/** Ends north of Antarctica. */
const MAP_HEIGHT = 166;
/** In square degrees. */
const MIN_TRIANGLE_AREA = 0.4;
const ELLIPSE_VERTEX_COUNT = 36;

// The central meridian of 11° E puts the map's edge in the Bering Strait.
const createPath = geoPath(geoEqualEarth().rotate([-11, 0]).scale(68).translate([180, 91])).digits(1);

/** Returns a clockwise ring, as d3-geo requires. */
function createEllipse([west, south, east, north]: Bounds): Polygon {
  const ring = Array.from({ length: ELLIPSE_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % ELLIPSE_VERTEX_COUNT)) / ELLIPSE_VERTEX_COUNT;
    return [
      (west + east + (east - west) * Math.sin(angle)) / 2,
      (south + north + (north - south) * Math.cos(angle)) / 2,
    ];
  });
  return { type: 'Polygon', coordinates: [ring] };
}

export function buildWorldMap(): WorldMap {
  const simplified = simplify(presimplify(readCountryTopology('110m')), MIN_TRIANGLE_AREA);
  const topology = filter(simplified, filterWeight(simplified, MIN_TRIANGLE_AREA));
  const { land } = topology.objects;
  if (!land) throw new Error('The world topology has no "land" object');

  return {
    width: MAP_WIDTH,
    height: MAP_HEIGHT,
    landPath: createPath(feature(topology, land)) ?? '',
    regions: Object.fromEntries(
      Object.entries(WORLD_REGIONS).map(([regionId, { bounds, ...names }]) => [
        regionId,
        { ...names, path: createPath(createEllipse(bounds)) ?? '' },
      ]),
    ),
  };
}
