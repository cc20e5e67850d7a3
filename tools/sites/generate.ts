import type { Site } from '../../lib/catalog/types';
import { readFileSync } from 'node:fs';
import { resolveProjectPath, writeJsonLines } from '../catalog/projectFiles';
import { getReferenceDirectoryArgument } from '../catalog/referenceTables';
import { readFeaturedEntries } from './featured';
import nameCorrections from './name-corrections.json';
import { readReference } from './reference';
import { buildSites } from './sites';
import { buildTowns } from './towns';

const SITES_PATH = 'assets/catalog/sites.json';

function toServerSite({ id, name, type, lat, lng, municipality, countyCode, isFeatured }: Site) {
  return { id, name, type, lat, lng, municipality, countyCode, isFeatured };
}

const reference = readReference(getReferenceDirectoryArgument('sites:generate'));
const { towns, landmarkTowns } = buildTowns(reference.gazetteerRows);
const sites = buildSites({
  reference,
  featuredEntries: readFeaturedEntries(resolveProjectPath('tools/sites/featured')),
  nameCorrections,
  landmarkTowns,
  releasedSites: JSON.parse(readFileSync(resolveProjectPath(SITES_PATH), 'utf8')) as Site[],
});

writeJsonLines(SITES_PATH, sites);
writeJsonLines('server/data/sites.json', sites.map(toServerSite));
writeJsonLines('assets/catalog/places.json', towns);
writeJsonLines('server/data/places.json', towns);
console.log(
  `Wrote ${sites.length} sites (${sites.filter((site) => site.isFeatured).length} featured), ${towns.length} towns`,
);
