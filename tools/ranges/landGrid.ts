import { geoContains } from 'd3-geo';
import type { MultiLineString } from 'geojson';
import { z } from 'zod';

import type { CountryPart, MapPoint, RangeZone } from '@/lib/ranges/types';

import { readTable } from '../catalog/referenceTables';
import {
  KM_PER_MAP_UNIT,
  MAP_HEIGHT,
  MAP_WIDTH,
  projectPosition,
  readSwedenOutline,
  unprojectPoint,
} from '../maps/swedenProjection';
import type { Municipality } from './countTables';

/** In map units. */
export const CELL_SIZE = 4;
export const COLUMN_COUNT = MAP_WIDTH / CELL_SIZE;
export const ROW_COUNT = MAP_HEIGHT / CELL_SIZE;

const COASTAL_ZONE_KM = 20;
const SHORE_PLACE_KM = 2;
const MIN_SHORE_PLACE_COUNT = 2;
const MOUNTAIN_ZONE_KM = 80;
const MOUNTAIN_MIN_LATITUDE = 61.5;

const COUNTY_CODES_BY_PART: Record<Exclude<CountryPart, 'gotaland'>, readonly string[]> = {
  svealand: ['01', '03', '04', '17', '18', '19', '20'],
  southern_norrland: ['21', '22', '23'],
  northern_norrland: ['24', '25'],
};

export interface Located {
  point: MapPoint;
}

export interface LocatedMunicipality extends Municipality, Located {
  part: CountryPart;
  isCoastal: boolean;
}

export interface LandCell extends Located {
  lat: number;
  coastDistanceKm: number;
  part: CountryPart;
  zone: RangeZone | null;
}

export interface LandGrid {
  cells: LandCell[];
  /** For every cell of the whole map, row by row, the index of the nearest entry of `cells`. */
  nearestCellIndices: number[];
  municipalities: LocatedMunicipality[];
}

export function getDistanceKm([firstX, firstY]: MapPoint, [secondX, secondY]: MapPoint): number {
  return Math.sqrt((firstX - secondX) ** 2 + (firstY - secondY) ** 2) * KM_PER_MAP_UNIT;
}

export function findNearest<Item extends Located>(items: readonly Item[], point: MapPoint): Item {
  return items.reduce((nearest, item) =>
    getDistanceKm(item.point, point) < getDistanceKm(nearest.point, point) ? item : nearest,
  );
}

function createLineDistanceGetter({ coordinates }: MultiLineString): (point: MapPoint) => number {
  const vertices = coordinates.flat().map((position) => ({ point: projectPosition(position) }));
  return (point) => getDistanceKm(findNearest(vertices, point).point, point);
}

function getCountryPart(countyCode: string): CountryPart {
  const entry = Object.entries(COUNTY_CODES_BY_PART).find(([, codes]) => codes.includes(countyCode));
  return entry ? (entry[0] as CountryPart) : 'gotaland';
}

const placeSchema = z.object({ lat: z.coerce.number(), lng: z.coerce.number(), municipality: z.string() });

export function buildLandGrid(referenceDirectory: string, sourceMunicipalities: readonly Municipality[]): LandGrid {
  const outline = readSwedenOutline();
  const getCoastDistanceKm = createLineDistanceGetter(outline.coast);
  const getBorderDistanceKm = createLineDistanceGetter(outline.norwegianBorder);

  // Centroids do not tell whether a municipality reaches the sea; its named places do.
  const shorePlaces = readTable(referenceDirectory, 'geography/gazetteer.tsv', placeSchema).filter(
    ({ lng, lat }) => getCoastDistanceKm(projectPosition([lng, lat])) < SHORE_PLACE_KM,
  );
  const municipalities = sourceMunicipalities.map((municipality) => ({
    ...municipality,
    point: projectPosition([municipality.lng, municipality.lat]),
    part: getCountryPart(municipality.countyCode),
    isCoastal: shorePlaces.filter((place) => place.municipality === municipality.name).length >= MIN_SHORE_PLACE_COUNT,
  }));

  const allPoints = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index): MapPoint => [
    ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE,
    (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE,
  ]);
  const cells = allPoints
    .filter((point) => geoContains(outline.land, unprojectPoint(point)))
    .map((point): LandCell => {
      const [, lat] = unprojectPoint(point);
      const coastDistanceKm = getCoastDistanceKm(point);
      const isMountain = lat > MOUNTAIN_MIN_LATITUDE && getBorderDistanceKm(point) < MOUNTAIN_ZONE_KM;
      const inlandZone = isMountain ? 'mountains' : null;
      const zone = coastDistanceKm < COASTAL_ZONE_KM ? 'coast' : inlandZone;
      return { point, lat, coastDistanceKm, zone, part: findNearest(municipalities, point).part };
    });

  return {
    cells,
    nearestCellIndices: allPoints.map((point) => cells.indexOf(findNearest(cells, point))),
    municipalities,
  };
}
