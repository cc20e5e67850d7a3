import type { Species, SpeciesStatus, TopList } from '@/lib/catalog/types';

import type { SpeciesRow } from './referenceTables';

/** Added to every route count, so that coastal and wetland birds, which the routes miss, still compete. */
const ROUTE_COUNT_OFFSET = 80;
const ROUTE_COUNT_EXPONENT = 0.5;

/** Everyday birds that the route table omits, or that live in towns, on farms or on coasts with few routes. */
const PINNED_TOP_100_IDS: ReadonlySet<string> = new Set([
  'coloeus-monedula',
  'columba-livia',
  'curruca-communis',
  'curruca-curruca',
  'delichon-urbicum',
  'fulica-atra',
  'haematopus-ostralegus',
  'larus-marinus',
  'passer-domesticus',
  'phasianus-colchicus',
  'somateria-mollissima',
]);

const REGULAR_STATUSES: readonly (SpeciesStatus | null)[] = ['breeding', 'irregular_breeding', 'passage'];

/** Report counts measure enthusiasm as much as abundance; the fixed survey routes do not. */
function getEncounterScore(species: Species, row: SpeciesRow): number {
  if (PINNED_TOP_100_IDS.has(species.id)) return Number.MAX_VALUE;
  return species.reportCount * ((row.survey_route_count_2016_2025 ?? 0) + ROUTE_COUNT_OFFSET) ** ROUTE_COUNT_EXPONENT;
}

/** The municipality count demotes a single long-staying vagrant with thousands of reports. */
function getFindabilityScore(species: Species, row: SpeciesRow): number {
  if (REGULAR_STATUSES.includes(species.status)) return Number.MAX_VALUE;
  if (species.status === 'rarity') return 0;
  return species.reportCount * (row.municipality_count_2016_2025 ?? 0);
}

/** Builds the three lists, each in the taxonomic order of `allSpecies`. */
export function buildTopLists(allSpecies: readonly Species[], rows: readonly SpeciesRow[]): TopList[] {
  const wildSpecies = allSpecies.filter(({ category }) => category !== 'D' && category !== 'E');
  const rowsByName = new Map(rows.map((row) => [row.scientific_name, row]));

  const listTopIds = (speciesCount: number, getScore: typeof getEncounterScore) =>
    wildSpecies
      .map((species) => {
        const row = rowsByName.get(species.scientificName);
        return { species, score: row ? getScore(species, row) : 0 };
      })
      .sort((first, second) => second.score - first.score)
      .slice(0, speciesCount)
      .sort((first, second) => first.species.sortOrder - second.species.sortOrder)
      .map(({ species }) => species.id);

  return [
    { id: 'top100', name: '100 most common', speciesIds: listTopIds(100, getEncounterScore) },
    { id: 'list300', name: '300 list', speciesIds: listTopIds(300, getFindabilityScore) },
    { id: 'sweden', name: 'Sweden list', speciesIds: wildSpecies.map(({ id }) => id) },
  ];
}
