import { writeJsonLines } from '../catalog/projectFiles';
import { getReferenceDirectoryArgument, readTable } from '../catalog/referenceTables';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { MANIFEST_PATH } from './paths';
import { ADDITIONAL_CANDIDATES, candidateSchema, selectRecordings } from './selection';

const candidates = readTable(
  getReferenceDirectoryArgument('recordings:select'),
  'recordings/candidates.tsv',
  candidateSchema,
);
const entries = selectRecordings([...candidates, ...ADDITIONAL_CANDIDATES], readSpeciesCatalog());
writeJsonLines(MANIFEST_PATH, entries);
console.log(
  `Selected ${entries.length} recordings of ${new Set(entries.map((entry) => entry.speciesId)).size} species.`,
);
