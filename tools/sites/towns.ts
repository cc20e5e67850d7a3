import type { Town } from '../../lib/catalog/types';
import { type CityRecord, readSwedishCities } from './cities';
import excludedTowns from './excluded-towns.json';
import { findNearest } from './geometry';
import { getMunicipality } from './municipalities';
import type { GazetteerRow } from './reference';

const LANDMARK_MIN_POPULATION = 3000;
const CITY_DISTRICT_FEATURE_CODE = 'PPLX';
const SEAT_FEATURE_CODES = ['PPLC', 'PPLA', 'PPLA2'];

export interface TownCatalog {
  towns: Town[];
  /** Municipal seats and larger towns, which descriptions use as points of reference. */
  landmarkTowns: Town[];
}

function isLandmark({ featureCode, population }: CityRecord): boolean {
  if (featureCode === CITY_DISTRICT_FEATURE_CODE) return false;
  return SEAT_FEATURE_CODES.includes(featureCode) || population >= LANDMARK_MIN_POPULATION;
}

function createTown(record: CityRecord, gazetteerRows: GazetteerRow[]): Town {
  const coordinates = { lat: record.latitude, lng: record.longitude };
  return {
    name: record.name,
    ...coordinates,
    ...getMunicipality(record.admin2Code || findNearest(coordinates, gazetteerRows).municipality),
    population: record.population,
  };
}

/** `excludedTowns` maps GeoNames ids to names: duplicates, and hamlets that carry a namesake's population. */
export function buildTowns(gazetteerRows: GazetteerRow[]): TownCatalog {
  const records = readSwedishCities()
    .filter((record) => !(record.geonameId in excludedTowns))
    .sort((first, second) => second.population - first.population || first.geonameId - second.geonameId);
  return {
    towns: records.map((record) => createTown(record, gazetteerRows)),
    landmarkTowns: records.filter(isLandmark).map((record) => createTown(record, gazetteerRows)),
  };
}
