import type { RedListStatus, Species, SpeciesStatus } from '@/lib/catalog/types';

import {
  ADDITIONAL_SENSITIVE_GRID_KM,
  ENGLISH_NAME_CORRECTIONS,
  STATUS_CORRECTIONS,
  SWEDISH_NAME_CORRECTIONS,
} from './corrections';
import { FAMILY_ENGLISH_NAMES } from './familyNames';
import { createFormerNameLister } from './formerNames';
import { getRarityClass } from './rarityClass';
import type { SpeciesRow, TaxonomyTables } from './referenceTables';

const STATUS_BY_CODE: Record<SpeciesRow['status_code'], SpeciesStatus | null> = {
  H: 'breeding',
  h: 'irregular_breeding',
  F: 'passage',
  T: 'scarce_visitor',
  R: 'rarity',
  '': null,
};

function correctNames(row: SpeciesRow): SpeciesRow {
  return {
    ...row,
    swedish_name: SWEDISH_NAME_CORRECTIONS[row.scientific_name] ?? row.swedish_name,
    english_name: ENGLISH_NAME_CORRECTIONS[row.scientific_name] ?? row.english_name,
  };
}

function createSlug(scientificName: string): string {
  return (
    scientificName
      .toLowerCase()
      .match(/[a-z]+/g)
      ?.join('-') ?? ''
  );
}

/** The 2025 column holds red-listed species only, so a species assessed in 2020 and absent from it is LC. */
function getRedListStatus({ red_list_2025: current, red_list_2020: previous }: SpeciesRow): RedListStatus | null {
  if (current === 'NA' || current === 'NE') return null;
  if (current !== '') return current;
  return previous === '' || previous === 'NA' || previous === 'NE' ? null : 'LC';
}

/**
 * The list appends categories D and E after the wild species. Sorting by AviList sequence puts them in their
 * families. A row without a sequence stays behind the preceding row of its family, or else the preceding row.
 */
function sortTaxonomically(rows: readonly SpeciesRow[]): SpeciesRow[] {
  let previousSequence = 0;
  return rows
    .map((row) => {
      const familyRow = rows.findLast(
        (other) => other.family_scientific === row.family_scientific && other.avilist_sequence,
      );
      previousSequence = row.avilist_sequence ?? familyRow?.avilist_sequence ?? previousSequence;
      return { row, sequence: previousSequence };
    })
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ row }) => row);
}

/** Finds the released entry of `row`, also after a change of genus or of Swedish name. */
function findExistingSpecies(row: SpeciesRow, existingSpecies: readonly Species[]): Species | undefined {
  return (
    existingSpecies.find((species) => species.scientificName === row.scientific_name) ??
    existingSpecies.find((species) => row.dyntaxa_id !== null && species.externalTaxonId === row.dyntaxa_id) ??
    existingSpecies.find((species) => species.swedishName === row.swedish_name)
  );
}

/** Builds the catalogue. Ids, illustration keys and sound keys carry over from `existingSpecies`. */
export function buildSpecies(tables: TaxonomyTables, existingSpecies: readonly Species[]): Species[] {
  const rows = tables.species.map(correctNames);
  const listFormerNames = createFormerNameLister(rows, tables.aliases);

  return sortTaxonomically(rows).map((row, index) => {
    const existing = findExistingSpecies(row, existingSpecies);
    const id = existing?.id ?? createSlug(row.scientific_name);
    const status = STATUS_CORRECTIONS[row.scientific_name] ?? STATUS_BY_CODE[row.status_code];
    const reportCount = row.report_count_2016_2025 ?? 0;
    const familyEnglishName = FAMILY_ENGLISH_NAMES[row.family_scientific];
    if (!familyEnglishName) throw new Error(`FAMILY_ENGLISH_NAMES has no entry for ${row.family_scientific}`);

    return {
      id,
      swedishName: row.swedish_name,
      englishName: row.english_name,
      scientificName: row.scientific_name,
      formerNames: listFormerNames(row),
      family: row.family_scientific,
      familySwedishName: row.family_swedish,
      familyEnglishName,
      order: row.order_scientific,
      orderSwedishName: row.order_swedish,
      sortOrder: index + 1,
      category: row.category,
      status,
      rarityClass: getRarityClass({ category: row.category, status, reportCount }),
      externalTaxonId: row.dyntaxa_id,
      redListStatus: getRedListStatus(row),
      sensitiveGridKm: row.sensitive_grid_km ?? ADDITIONAL_SENSITIVE_GRID_KM[row.scientific_name] ?? null,
      lengthCm: row.body_length_cm === null ? null : Math.round(row.body_length_cm),
      reportCount,
      // A count that ended with the national review is no longer the Swedish total.
      swedishRecordCount: row.rarity_review_end_year === null ? row.rarity_record_count : null,
      illustrationKeys: existing?.illustrationKeys ?? [],
      soundKeys: existing?.soundKeys ?? [],
      rangeMapKey: id,
    };
  });
}
