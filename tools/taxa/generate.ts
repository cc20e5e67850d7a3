import { z } from 'zod';

import { writeJson } from '../catalog/projectFiles';
import { getReferenceDirectoryArgument, readTable } from '../catalog/referenceTables';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { buildTaxonIndex, listHigherTaxa, type TaxonTables } from './buildTaxonIndex';

const referenceDirectory = getReferenceDirectoryArgument('taxa:generate');

function readColumns<Column extends string>(fileName: string, columns: [Column, ...Column[]]) {
  const shape = Object.fromEntries(columns.map((column) => [column, z.string()]));
  return readTable(referenceDirectory, `species/${fileName}`, z.object(shape)) as Record<Column, string>[];
}

const tables: TaxonTables = {
  species: readColumns('species.tsv', ['scientific_name', 'dyntaxa_id_alternative']),
  aliases: readColumns('species_aliases.tsv', ['scientific_name', 'alias', 'is_current_name_of_other_species']),
  subspecies: readColumns('subspecies.tsv', [
    'species',
    'scientific_name',
    'swedish_name',
    'english_name',
    'dyntaxa_id_2022',
  ]),
  dyntaxa: readColumns('dyntaxa_birds_2022.tsv', [
    'dyntaxa_id',
    'parent_id',
    'rank',
    'scientific_name',
    'swedish_name',
  ]),
  ebird: readColumns('ebird_taxa.tsv', [
    'scientific_name',
    'ebird_category',
    'ebird_scientific_name',
    'ebird_english_name',
  ]),
};
const catalog = readSpeciesCatalog();
const entries = buildTaxonIndex(catalog, tables);

writeJson('assets/catalog/taxon-index.json', { entries, higherTaxa: listHigherTaxa(catalog, tables) });
console.log(`Wrote additional ids and names for ${entries.length} species.`);
