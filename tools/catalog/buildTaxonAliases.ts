import type { Species } from '@/lib/catalog/types';

import { AMBIGUOUS_TAXON_IDS, LUMPED_SCIENTIFIC_NAMES } from './corrections';
import type { DyntaxaRow, TaxonomyTables } from './referenceTables';

export interface TaxonAliases {
  /** Species id by Dyntaxa id. */
  taxonIds: Record<string, string>;
  /** Species id by lower-case former or subspecies name. */
  scientificNames: Record<string, string>;
}

type Claim = readonly [key: string | number | null, speciesId: string | undefined];

/** A binomial or trinomial. Hybrids, slashes and morphs do not match. */
const SCIENTIFIC_NAME_PATTERN = /^[a-z]+( [a-z]{2,}){1,2}$/;
const HYBRID_OR_PAIR_PATTERN = / [x×] |\//;

/** Merges tiers of claims. An earlier tier wins; a key that two species claim in its first tier is dropped. */
function resolveClaims(tiers: readonly (readonly Claim[])[]): Map<string, string> {
  const speciesIdsByKey = new Map<string, Set<string>>();
  for (const claims of tiers) {
    const resolvedKeys = new Set(speciesIdsByKey.keys());
    for (const [key, speciesId] of claims) {
      if (key === null || speciesId === undefined || resolvedKeys.has(String(key))) continue;
      speciesIdsByKey.set(String(key), (speciesIdsByKey.get(String(key)) ?? new Set<string>()).add(speciesId));
    }
  }
  return new Map(
    [...speciesIdsByKey].flatMap(([key, [speciesId, ...otherIds]]) =>
      speciesId && otherIds.length === 0 ? [[key, speciesId] as const] : [],
    ),
  );
}

function findAncestorSpeciesId(
  taxon: DyntaxaRow | undefined,
  taxaById: ReadonlyMap<number | null, DyntaxaRow>,
  speciesIdsByTaxonId: ReadonlyMap<string, string>,
): string | undefined {
  if (!taxon || HYBRID_OR_PAIR_PATTERN.test(taxon.scientific_name)) return undefined;
  return (
    speciesIdsByTaxonId.get(String(taxon.dyntaxa_id)) ??
    findAncestorSpeciesId(taxaById.get(taxon.parent_id), taxaById, speciesIdsByTaxonId)
  );
}

export function buildTaxonAliases(allSpecies: readonly Species[], tables: TaxonomyTables): TaxonAliases {
  const idsByName = new Map(allSpecies.map(({ scientificName, id }) => [scientificName, id]));
  const currentNames = new Set(allSpecies.map(({ scientificName }) => scientificName.toLowerCase()));

  const listedNameTiers: Claim[][] = [
    allSpecies.map(({ scientificName, id }) => [scientificName.toLowerCase(), id]),
    tables.subspecies.map((row) => [row.scientific_name.toLowerCase(), idsByName.get(row.species)]),
    [
      ...tables.aliases
        .filter((row) => row.language === 'scientific' && row.is_current_name_of_other_species === '0')
        .map((row): Claim => [row.alias.toLowerCase(), idsByName.get(row.scientific_name)]),
      ...Object.entries(LUMPED_SCIENTIFIC_NAMES).map(([name, current]): Claim => [
        name.toLowerCase(),
        idsByName.get(current),
      ]),
    ],
  ];
  const listedNames = resolveClaims(listedNameTiers);

  const taxa = tables.dyntaxa.filter((taxon) => !AMBIGUOUS_TAXON_IDS.has(taxon.dyntaxa_id));
  const listedTaxonIds = resolveClaims([
    allSpecies.map(({ externalTaxonId, id }) => [externalTaxonId, id]),
    tables.species.map((row) => [row.dyntaxa_id_alternative, idsByName.get(row.scientific_name)]),
    tables.subspecies.map((row) => [row.dyntaxa_id_2022, idsByName.get(row.species)]),
    taxa.map((taxon) => [taxon.dyntaxa_id, listedNames.get(taxon.scientific_name.toLowerCase())]),
  ]);
  AMBIGUOUS_TAXON_IDS.forEach((taxonId) => listedTaxonIds.delete(String(taxonId)));

  const taxaById = new Map(taxa.map((taxon) => [taxon.dyntaxa_id, taxon]));
  const descendants = taxa.map((taxon) => ({ taxon, id: findAncestorSpeciesId(taxon, taxaById, listedTaxonIds) }));
  const taxonIds = resolveClaims([[...listedTaxonIds], descendants.map(({ taxon, id }) => [taxon.dyntaxa_id, id])]);
  const names = resolveClaims([
    ...listedNameTiers,
    descendants.map(({ taxon, id }) => [taxon.scientific_name.toLowerCase(), id]),
  ]);

  return {
    taxonIds: Object.fromEntries(taxonIds),
    scientificNames: Object.fromEntries(
      [...names].filter(([name]) => SCIENTIFIC_NAME_PATTERN.test(name) && !currentNames.has(name)).sort(),
    ),
  };
}
