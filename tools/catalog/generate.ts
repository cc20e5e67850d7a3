import { existsSync } from 'node:fs';

import { buildSpecies } from './buildSpecies';
import { buildTaxonAliases } from './buildTaxonAliases';
import { buildTopLists } from './buildTopLists';
import { resolveProjectPath, writeJson, writeJsonLines } from './projectFiles';
import { getReferenceDirectoryArgument, readTaxonomyTables } from './referenceTables';
import { readSpeciesCatalog, SPECIES_CATALOG_PATH, writeSpeciesCatalog } from './speciesFile';

const tables = readTaxonomyTables(getReferenceDirectoryArgument('catalog:generate'));
const existingSpecies = existsSync(resolveProjectPath(SPECIES_CATALOG_PATH)) ? readSpeciesCatalog() : [];
const species = buildSpecies(tables, existingSpecies);

writeSpeciesCatalog(species);
writeJson('assets/catalog/top-lists.json', buildTopLists(species, tables.species));
writeJsonLines(
  'server/data/species.json',
  species.map(({ id, swedishName, englishName, scientificName, rarityClass, externalTaxonId, sensitiveGridKm }) => ({
    id,
    swedishName,
    englishName,
    scientificName,
    rarityClass,
    externalTaxonId,
    sensitiveGridKm,
  })),
);
writeJson('server/data/taxon-aliases.json', buildTaxonAliases(species, tables));
console.log(`Wrote ${species.length} species.`);
