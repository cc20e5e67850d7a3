import { writeJson } from '../catalog/projectFiles';
import { getReferenceDirectoryArgument } from '../catalog/referenceTables';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { buildLikelihood } from './buildLikelihood';
import { readCountTables } from './countTables';

const referenceDirectory = getReferenceDirectoryArgument('ranges:generate');
const tables = readCountTables(referenceDirectory);
const species = readSpeciesCatalog();

const likelihood = buildLikelihood(species, tables);
writeJson('assets/catalog/likelihood.json', likelihood);
writeJson('server/data/likelihood.json', likelihood);
