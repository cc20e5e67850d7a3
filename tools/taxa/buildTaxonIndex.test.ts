import { describe, expect, it } from 'vitest';

import { buildTaxonIndex, type TaxonTables } from './buildTaxonIndex';

function createSpecies(scientificName: string, externalTaxonId: number) {
  return {
    id: scientificName,
    scientificName,
    swedishName: 'namn',
    englishName: 'Name',
    formerNames: [],
    externalTaxonId,
  };
}

function createTables(
  rows: [id: number, parentId: number, rank: string, name: string, swedishName: string][],
): TaxonTables {
  const dyntaxa = rows.map(([id, parentId, rank, name, swedishName]) => ({
    dyntaxa_id: String(id),
    parent_id: String(parentId),
    rank,
    scientific_name: name,
    swedish_name: swedishName,
  }));
  return { species: [], aliases: [], subspecies: [], ebird: [], dyntaxa };
}

describe('buildTaxonIndex', () => {
  it('assigns a subspecies to its species', () => {
    const tables = createTables([[2, 1, 'subspecies', 'Corvus corone cornix', 'gråkråka']]);

    expect(buildTaxonIndex([createSpecies('Corvus corone', 1)], tables)).toEqual([
      { speciesId: 'Corvus corone', taxonIds: [2], names: ['gråkråka'] },
    ]);
  });

  it('omits a hybrid below a species', () => {
    const tables = createTables([[2, 1, 'species', 'Corvus corone corone x cornix', 'svartkråka x gråkråka']]);

    expect(buildTaxonIndex([createSpecies('Corvus corone', 1)], tables)).toEqual([]);
  });

  it('lists a split species under each of its successors', () => {
    const tables = createTables([
      [1, 0, 'species', 'Anser fabalis', 'sädgås'],
      [2, 1, 'subspecies', 'Anser fabalis rossicus', ''],
    ]);

    const entries = buildTaxonIndex(
      [createSpecies('Anser fabalis', 1), createSpecies('Anser serrirostris', 2)],
      tables,
    );

    expect(entries.map((entry) => entry.names)).toEqual([['sädgås'], ['sädgås']]);
  });
});
