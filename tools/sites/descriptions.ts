import type { Language, Site, Town } from '../../lib/catalog/types';
import { getDistanceKm } from '../../lib/geography';
import { findNearest, getCompassOctant } from './geometry';
import type { SiteRow } from './reference';

type Translations = Record<Language, string>;

const MIN_STATED_DISTANCE_KM = 1.5;

const TYPE_LABELS: Record<SiteRow['type'], Translations> = {
  national_park: { sv: 'Nationalpark', en: 'National park' },
  nature_reserve: { sv: 'Naturreservat', en: 'Nature reserve' },
  nature_conservation_area: { sv: 'Naturvårdsområde', en: 'Nature conservation area' },
  ramsar_site: {
    sv: 'Internationellt värdefull våtmark (Ramsarområde)',
    en: 'Wetland of international importance (Ramsar site)',
  },
  bird_sanctuary: { sv: 'Fågelskyddsområde', en: 'Bird sanctuary' },
  bird_observatory: { sv: 'Fågelstation', en: 'Bird observatory' },
  bird_tower: { sv: 'Fågeltorn', en: 'Bird tower' },
  bird_hide: { sv: 'Gömsle eller observationsplats', en: 'Hide or viewing point' },
  observation_tower: { sv: 'Utsiktstorn', en: 'Lookout tower' },
};

const AREA_NOTE: Translations = {
  sv: 'Kartnålen visar en punkt i området, inte en entré eller parkering.',
  en: 'The map pin marks a point inside the area, not an entrance or car park.',
};

const TYPE_NOTES: Partial<Record<SiteRow['type'], Translations>> = {
  national_park: AREA_NOTE,
  nature_reserve: AREA_NOTE,
  nature_conservation_area: AREA_NOTE,
  ramsar_site: AREA_NOTE,
  bird_sanctuary: {
    sv: `Tillträdesförbud kan gälla delar av året, så kontrollera datumen hos länsstyrelsen och skåda på avstånd. ${AREA_NOTE.sv}`,
    en: `Entry may be banned for part of the year, so check the dates with the county administrative board and watch from a distance. ${AREA_NOTE.en}`,
  },
};

const COMPASS_DIRECTIONS: Record<Language, string[]> = {
  sv: ['norr', 'nordost', 'öster', 'sydost', 'söder', 'sydväst', 'väster', 'nordväst'],
  en: ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'],
};

/** Exceptions to the rule that a final consonant other than s or x takes a genitive s before "kommun". */
const IRREGULAR_MUNICIPALITY_LABELS: Record<string, string> = {
  Falun: 'i Falu kommun',
  Gotland: 'på Gotland',
  Kalmar: 'i Kalmar kommun',
};

export function formatSwedishMunicipality(municipality: string): string {
  const genitiveSuffix = /[aeiouyåäösx]$/.test(municipality) ? '' : 's';
  return IRREGULAR_MUNICIPALITY_LABELS[municipality] ?? `i ${municipality}${genitiveSuffix} kommun`;
}

function formatEnglishMunicipality(municipality: string): string {
  return municipality === 'Gotland' ? 'on Gotland' : `in ${municipality} Municipality`;
}

function describePosition(row: SiteRow, town: Town): Translations {
  const distanceKm = getDistanceKm(town, row);
  if (distanceKm < MIN_STATED_DISTANCE_KM) return { sv: `nära ${town.name}`, en: `close to ${town.name}` };
  const roundedKm = Math.round(distanceKm);
  const octant = getCompassOctant(town, row);
  return {
    sv: `cirka ${roundedKm} km ${COMPASS_DIRECTIONS.sv[octant]} om ${town.name}`,
    en: `about ${roundedKm} km ${COMPASS_DIRECTIONS.en[octant]} of ${town.name}`,
  };
}

export function composeDescriptions(
  row: SiteRow,
  landmarkTowns: Town[],
): Pick<Site, 'description' | 'swedishDescription'> {
  const position = describePosition(row, findNearest(row, landmarkTowns));
  const composeText = (language: Language, municipalityLabel: string) =>
    [
      `${TYPE_LABELS[row.type][language]} ${municipalityLabel}, ${position[language]}.`,
      TYPE_NOTES[row.type]?.[language],
    ]
      .filter(Boolean)
      .join(' ');
  return {
    description: composeText('en', formatEnglishMunicipality(row.municipality)),
    swedishDescription: composeText('sv', formatSwedishMunicipality(row.municipality)),
  };
}
