import { writeJson } from '../catalog/projectFiles';
import { getReferenceDirectoryArgument } from '../catalog/referenceTables';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { buildLikelihood } from './buildLikelihood';
import { buildRanges } from './buildRanges';
import { readCountTables } from './countTables';
import { buildLandGrid } from './landGrid';

const referenceDirectory = getReferenceDirectoryArgument('ranges:generate');
const tables = readCountTables(referenceDirectory);
const species = readSpeciesCatalog();

const likelihood = buildLikelihood(species, tables);
writeJson('assets/catalog/likelihood.json', likelihood);
writeJson('server/data/likelihood.json', likelihood);

const grid = buildLandGrid(referenceDirectory, tables.municipalities);
writeJson('assets/catalog/ranges.json', buildRanges(species, tables, grid));
console.log(`Wrote the likelihood of ${likelihood.speciesIds.length} species and the ranges of ${species.length}.`);
