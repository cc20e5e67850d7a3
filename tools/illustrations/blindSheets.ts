import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { TopList } from '@/lib/catalog/types';
import { resolveProjectPath } from '../catalog/projectFiles';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { writeSheets, type SheetCell, type SheetLayout } from './contactSheet';
import { createRandom } from './core/random';
import { ILLUSTRATION_DIRECTORY } from './figures';

async function listSpecies(listId: string) {
  const catalog = readSpeciesCatalog();
  if (listId === 'all') return catalog;
  const topLists = JSON.parse(await readFile(resolveProjectPath('assets/catalog/top-lists.json'), 'utf8')) as TopList[];
  const topList = topLists.find(({ id }) => id === listId);
  if (!topList) throw new Error(`--blind must be all, ${topLists.map(({ id }) => id).join(', ')}, not "${listId}"`);
  return catalog.filter(({ id }) => topList.speciesIds.includes(id));
}

/** Writes numbered sheets of the rendered primary figures to `sheets/`, and `answer-key.tsv` beside that directory. */
export async function writeBlindSheets(listId: string, seed: string, layout: SheetLayout, outputDirectory: string) {
  const random = createRandom(seed);
  const renderedNames = new Set(await readdir(ILLUSTRATION_DIRECTORY));
  const entries = (await listSpecies(listId))
    .map((species) => ({ species, fileName: `${species.illustrationKeys[0]}.webp`, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey);
  const missingIds = entries.filter(({ fileName }) => !renderedNames.has(fileName)).map(({ species }) => species.id);
  if (missingIds.length > 0) console.warn(`Omitted ${missingIds.length} species without a rendered primary figure`);
  const drawnEntries = entries.filter(({ fileName }) => renderedNames.has(fileName));
  if (drawnEntries.length === 0)
    throw new Error('No species has illustrationKeys; run illustrations:render without --family');
  const cells = drawnEntries.map(({ fileName }, index): SheetCell => ({
    image: path.join(ILLUSTRATION_DIRECTORY, fileName),
    label: String(index + 1),
    theme: 'light',
  }));
  await writeSheets(cells, layout, path.join(outputDirectory, 'sheets'), 'blind');
  const rows = drawnEntries.map(({ species }, index) => `${index + 1}\t${species.id}\t${species.englishName}\n`);
  await writeFile(path.join(outputDirectory, 'answer-key.tsv'), rows.join(''));
}
