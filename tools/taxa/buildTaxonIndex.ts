import type { Species } from '@/lib/catalog/types';
import type { TaxonIndexEntry } from '@/lib/import/taxonIndex';

export interface TaxonTables {
  species: { scientific_name: string; dyntaxa_id_alternative: string }[];
  aliases: { scientific_name: string; alias: string; is_current_name_of_other_species: string }[];
  subspecies: {
    species: string;
    scientific_name: string;
    swedish_name: string;
    english_name: string;
    dyntaxa_id_2022: string;
  }[];
  dyntaxa: { dyntaxa_id: string; parent_id: string; rank: string; scientific_name: string; swedish_name: string }[];
  ebird: {
    scientific_name: string;
    ebird_category: string;
    ebird_scientific_name: string;
    ebird_english_name: string;
  }[];
}

type CatalogSpecies = Pick<
  Species,
  'id' | 'swedishName' | 'englishName' | 'scientificName' | 'formerNames' | 'externalTaxonId'
>;

const SPECIES_RANKS = new Set(['species', 'subspecies', 'speciesAggregate', 'pseudotaxon', 'unranked']);

/** Maps each Dyntaxa id to the scientific names of the catalogue species that it covers. */
function mapTaxonIds(catalog: readonly CatalogSpecies[], tables: TaxonTables): Map<string, Set<string>> {
  const speciesByTaxonId = new Map<string, Set<string>>();
  const addTaxonId = (taxonId: string, scientificName: string) => {
    if (taxonId)
      speciesByTaxonId.set(taxonId, (speciesByTaxonId.get(taxonId) ?? new Set<string>()).add(scientificName));
  };
  for (const species of catalog) addTaxonId(String(species.externalTaxonId ?? ''), species.scientificName);
  for (const row of tables.species) addTaxonId(row.dyntaxa_id_alternative, row.scientific_name);
  for (const row of tables.subspecies) addTaxonId(row.dyntaxa_id_2022, row.species);

  // A former species covers every current species that was one of its subspecies.
  const speciesRankIds = new Set(tables.dyntaxa.filter((row) => row.rank === 'species').map((row) => row.dyntaxa_id));
  for (const row of tables.dyntaxa) {
    if (!speciesRankIds.has(row.parent_id) || !speciesByTaxonId.has(row.parent_id)) continue;
    speciesByTaxonId.get(row.dyntaxa_id)?.forEach((scientificName) => addTaxonId(row.parent_id, scientificName));
  }

  // Subspecies and colour morphs inherit the species of their parent. Hybrids do not.
  const inheritSpecies = (parentId: string, scientificName: string) => {
    for (const row of tables.dyntaxa) {
      if (row.parent_id !== parentId || speciesByTaxonId.has(row.dyntaxa_id) || / x /.test(row.scientific_name))
        continue;
      addTaxonId(row.dyntaxa_id, scientificName);
      inheritSpecies(row.dyntaxa_id, scientificName);
    }
  };
  for (const [taxonId, [scientificName, ...otherNames]] of [...speciesByTaxonId]) {
    const isAboveSpecies = tables.dyntaxa.some((row) => row.dyntaxa_id === taxonId && !SPECIES_RANKS.has(row.rank));
    const isAggregate = tables.dyntaxa.some((row) => row.dyntaxa_id === taxonId && /^\w+\//.test(row.scientific_name));
    if (isAboveSpecies || isAggregate) speciesByTaxonId.delete(taxonId);
    else if (scientificName && otherNames.length === 0) inheritSpecies(taxonId, scientificName);
  }
  return speciesByTaxonId;
}

function listNames(scientificName: string, taxonIds: readonly string[], tables: TaxonTables): string[] {
  return [
    ...tables.aliases
      .filter((row) => row.scientific_name === scientificName && row.is_current_name_of_other_species === '0')
      .map((row) => row.alias),
    ...tables.subspecies
      .filter((row) => row.species === scientificName)
      .flatMap((row) => [row.swedish_name, row.english_name.replace('*', ''), row.scientific_name]),
    ...tables.dyntaxa.filter((row) => taxonIds.includes(row.dyntaxa_id)).map((row) => row.swedish_name),
    ...tables.ebird
      .filter((row) => row.scientific_name === scientificName && row.ebird_category === 'species')
      .flatMap((row) => [row.ebird_english_name, row.ebird_scientific_name]),
  ];
}

/**
 * Lists, for each species, the taxon ids and names that the catalogue lacks and the importer cannot derive.
 * An id or name in more than one entry is ambiguous.
 */
export function buildTaxonIndex(catalog: readonly CatalogSpecies[], tables: TaxonTables): TaxonIndexEntry[] {
  const taxonEntries = [...mapTaxonIds(catalog, tables)];
  return catalog
    .map((species) => {
      const taxonIds = taxonEntries
        .filter(([, names]) => names.has(species.scientificName))
        .map(([taxonId]) => taxonId);
      const catalogNames = [species.swedishName, species.englishName, species.scientificName, ...species.formerNames];
      const knownNames = new Set(catalogNames.map((name) => name.toLowerCase()));
      const derivablePrefixes = [`${species.scientificName} `, `${species.swedishName},`, `${species.englishName},`];
      const names = listNames(species.scientificName, taxonIds, tables).filter(
        (name) =>
          name && !knownNames.has(name.toLowerCase()) && !derivablePrefixes.some((prefix) => name.startsWith(prefix)),
      );
      return {
        speciesId: species.id,
        taxonIds: taxonIds.map(Number).filter((taxonId) => taxonId !== species.externalTaxonId),
        names: [...new Set(names)],
      };
    })
    .filter((entry) => entry.taxonIds.length > 0 || entry.names.length > 0);
}

/** Lists the scientific names of bird genera and higher taxa, which tell birds from other organisms. */
export function listHigherTaxa(catalog: readonly CatalogSpecies[], tables: TaxonTables): string[] {
  const names = [
    ...catalog.map((species) => species.scientificName),
    ...tables.dyntaxa.map((row) => row.scientific_name),
  ];
  const firstWords = names.filter((name) => !/birds/i.test(name)).map((name) => /^[A-Z][a-z]+/.exec(name)?.[0] ?? '');
  return [...new Set(firstWords)].filter(Boolean).sort();
}
