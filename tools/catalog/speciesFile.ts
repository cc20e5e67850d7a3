import { readFileSync } from 'node:fs';

import type { Species } from '@/lib/catalog/types';

import { resolveProjectPath, writeJsonLines } from './projectFiles';

export const SPECIES_CATALOG_PATH = 'assets/catalog/species.json';

export function readSpeciesCatalog(): Species[] {
  return JSON.parse(readFileSync(resolveProjectPath(SPECIES_CATALOG_PATH), 'utf8')) as Species[];
}

export function writeSpeciesCatalog(species: readonly Species[]): void {
  writeJsonLines(SPECIES_CATALOG_PATH, species);
}
