import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readSpeciesCatalog, writeSpeciesCatalog } from '../catalog/speciesFile';
import { getFigureKey } from './core/drawFigure';
import type { Figure } from './core/types';
import { encodeFigure, ILLUSTRATION_DIRECTORY, listFamilyNames, loadFigures } from './figures';

const THUMBNAIL_DIRECTORY = path.join(ILLUSTRATION_DIRECTORY, 'thumbnails');

async function removeStaleFiles(figures: Figure[]) {
  const expectedNames = new Set(figures.map((figure) => `${getFigureKey(figure)}.webp`));
  for (const directory of [ILLUSTRATION_DIRECTORY, THUMBNAIL_DIRECTORY]) {
    const staleNames = (await readdir(directory)).filter((name) => name.endsWith('.webp') && !expectedNames.has(name));
    await Promise.all(staleNames.map((name) => rm(path.join(directory, name))));
  }
}

const { values } = parseArgs({ options: { family: { type: 'string', multiple: true } } });
const figures = await loadFigures(values.family ?? (await listFamilyNames()));
const catalog = readSpeciesCatalog();
const speciesIds = new Set(catalog.map(({ id }) => id));
const unknownIds = figures.map(({ speciesId }) => speciesId).filter((id) => !speciesIds.has(id));
if (unknownIds.length > 0) throw new Error(`Unknown speciesId: ${unknownIds.join(', ')}`);

await mkdir(THUMBNAIL_DIRECTORY, { recursive: true });
const pendingFigures = figures.values();
let byteCount = 0;
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    for (const figure of pendingFigures) {
      const { image, thumbnail } = await encodeFigure(figure);
      await writeFile(path.join(ILLUSTRATION_DIRECTORY, `${getFigureKey(figure)}.webp`), image);
      await writeFile(path.join(THUMBNAIL_DIRECTORY, `${getFigureKey(figure)}.webp`), thumbnail);
      byteCount += image.length + thumbnail.length;
    }
  }),
);
console.log(`Rendered ${figures.length} figures, ${Math.round(byteCount / 1000)} kB`);

if (!values.family) {
  await removeStaleFiles(figures);
  const species = catalog.map((entry) => ({
    ...entry,
    illustrationKeys: figures.filter(({ speciesId }) => speciesId === entry.id).map(getFigureKey),
  }));
  writeSpeciesCatalog(species);
  console.log(
    `${species.filter(({ illustrationKeys }) => illustrationKeys.length === 0).length} species have no figure`,
  );
}
