import type { Coordinates, Town } from '../../lib/catalog/types';
import { getDistanceKm, isWithinRadius } from '../../lib/geography';
import { findNearest } from './geometry';
import { getNameKey, isRegisterName } from './names';
import type { GazetteerRow, SiteRow } from './reference';

const RESERVE_SHARE = 0.25;
const MIN_RESERVES_PER_MUNICIPALITY = 4;
const DUPLICATE_RADIUS_KM = 20;
const ADJACENT_AREA_RADIUS_KM = 0.25;
const WATER_RADIUS_KM = 1;
const TOWN_RADIUS_KM = 8;

const WETLAND_NAME_PATTERN =
  /(sjön?|sjöarna|viken?|fjärden|fjorden|kile|träsk(et)?|mad(en|er|erna)?|ängar(na)?|våtmark(en)?|dammar(na)?|delta(t)?|mynning(en)?|udden?|skärgård(en)?|öarna|kusten|strand(en)?|stränder|rev(et)?|alvar(et)?)s?($|[ -])/i;
const MIRE_OR_ISLAND_NAME_PATTERN =
  /(mossen?|myr(en|an|arna)?|kärr(et)?|flon|kölen|vuoma|ape|holm(en|e|arna)|skär(et|en)?|ön?|näs(et)?|hed(en)?|fjäll(et|en)?)s?($|[ -])/i;
const MERGEABLE_AREA_TYPES = ['nature_reserve', 'bird_sanctuary'];
const WATER_FEATURE_TYPES = ['lake', 'bay', 'bog', 'island', 'point', 'peninsula'];

/** Of two rows for the same area, the one whose type comes first is kept. */
const MANDATORY_TYPES: SiteRow['type'][] = [
  'national_park',
  'bird_observatory',
  'bird_tower',
  'bird_hide',
  'observation_tower',
  'ramsar_site',
  'bird_sanctuary',
];

type NamedLocation = Coordinates & { name: string; type: string; municipality: string };

function isDuplicate(first: NamedLocation, second: NamedLocation): boolean {
  if (first.lat === second.lat && first.lng === second.lng) return true;
  const isSameAreaType = first.type === second.type && MERGEABLE_AREA_TYPES.includes(first.type);
  if (isSameAreaType && isWithinRadius(first, second, ADJACENT_AREA_RADIUS_KM)) return true;
  const isNear = first.municipality === second.municipality || isWithinRadius(first, second, DUPLICATE_RADIUS_KM);
  return isNear && getNameKey(first.name) === getNameKey(second.name);
}

function removeDuplicates(rows: SiteRow[], selectedLocations: NamedLocation[]): SiteRow[] {
  const locations = [...selectedLocations];
  return rows.filter((row) => {
    if (locations.some((location) => isDuplicate(location, row))) return false;
    locations.push(row);
    return true;
  });
}

function getHabitatScore(name: string): number {
  if (WETLAND_NAME_PATTERN.test(name)) return 3;
  return MIRE_OR_ISLAND_NAME_PATTERN.test(name) ? 2 : 0;
}

function rankReserves(reserves: SiteRow[], waterFeatures: GazetteerRow[], landmarkTowns: Town[]): SiteRow[] {
  return reserves
    .map((row) => {
      const townDistanceKm = getDistanceKm(row, findNearest(row, landmarkTowns));
      const isNearWater = waterFeatures.some((feature) => isWithinRadius(feature, row, WATER_RADIUS_KM));
      const score = getHabitatScore(row.name) + Number(isNearWater) + Number(townDistanceKm < TOWN_RADIUS_KM);
      return { row, score, townDistanceKm };
    })
    .sort((first, second) => second.score - first.score || first.townDistanceKm - second.townDistanceKm)
    .map(({ row }) => row);
}

function selectReserves(reserves: SiteRow[], gazetteerRows: GazetteerRow[], landmarkTowns: Town[]): SiteRow[] {
  const municipalities = [...new Set(reserves.map((row) => row.municipality))];
  return municipalities.flatMap((municipality) => {
    const localReserves = reserves.filter((row) => row.municipality === municipality);
    const waterFeatures = gazetteerRows.filter(
      (row) => row.municipality === municipality && WATER_FEATURE_TYPES.includes(row.type),
    );
    const quota = Math.max(MIN_RESERVES_PER_MUNICIPALITY, Math.ceil(localReserves.length * RESERVE_SHARE));
    return rankReserves(localReserves, waterFeatures, landmarkTowns).slice(0, quota);
  });
}

export interface SelectionInput {
  siteRows: SiteRow[];
  gazetteerRows: GazetteerRow[];
  landmarkTowns: Town[];
  featuredLocations: NamedLocation[];
}

/** Selects the rows that complement the featured sites. The rule is documented in docs/sites.md. */
export function selectRows({ siteRows, gazetteerRows, landmarkTowns, featuredLocations }: SelectionInput): SiteRow[] {
  const mandatoryRows = MANDATORY_TYPES.flatMap((type) => siteRows.filter((row) => row.type === type));
  const reserves = siteRows.filter((row) => !MANDATORY_TYPES.includes(row.type) && !isRegisterName(row.name));
  return removeDuplicates(
    [...mandatoryRows, ...selectReserves(reserves, gazetteerRows, landmarkTowns)],
    featuredLocations,
  );
}
