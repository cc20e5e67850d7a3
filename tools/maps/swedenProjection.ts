import { geoTransverseMercator } from 'd3-geo';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { MultiPolygon as TopologyMultiPolygon } from 'topojson-specification';

import type { MapPoint } from '@/lib/ranges/types';

import { readCountryTopology } from './sourceGeometry';

export const MAP_WIDTH = 344;
export const MAP_HEIGHT = 784;
export const KM_PER_MAP_UNIT = 2;

const EARTH_RADIUS_KM = 6371;

/** Transverse Mercator on 15° E, like the national grid, translated so that Sweden is centred. */
const projection = geoTransverseMercator()
  .rotate([-15, -62])
  .scale(EARTH_RADIUS_KM / KM_PER_MAP_UNIT)
  .translate([126, 408]);

export function projectPosition([lng = NaN, lat = NaN]: Position): MapPoint {
  const point = projection([lng, lat]);
  if (!point) throw new RangeError(`Position [${lng}, ${lat}] cannot be projected`);
  return point;
}

export interface SwedenOutline {
  land: MultiPolygon;
  coast: MultiLineString;
  norwegianBorder: MultiLineString;
}

export function readSwedenOutline(): SwedenOutline {
  const topology = readCountryTopology('10m');
  const { countries } = topology.objects;
  const [sweden, norway] = ['Sweden', 'Norway'].map((name) =>
    countries.geometries.find(({ properties }) => properties && 'name' in properties && properties.name === name),
  );
  return {
    land: merge(topology, [sweden as TopologyMultiPolygon]),
    coast: mesh(topology, countries, (first, second) => first === sweden && second === sweden),
    norwegianBorder: mesh(topology, countries, (...pair) =>
      [sweden, norway].every((country) => pair.some((side) => side === country)),
    ),
  };
}

export function unprojectPoint(point: MapPoint): [lng: number, lat: number] {
  const position = projection.invert?.(point);
  if (!position) throw new RangeError(`Point [${point.join(', ')}] cannot be unprojected`);
  return position;
}
