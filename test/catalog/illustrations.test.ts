import { existsSync } from 'node:fs';

import { getAllSpecies, getTopLists } from '@/services/catalog';

it('gives every species a figure of its own', () => {
  const speciesWithoutFigure = getAllSpecies().filter(
    ({ id, illustrationKeys }) => !illustrationKeys[0]?.startsWith(`${id}-`),
  );

  expect(speciesWithoutFigure).toEqual([]);
});

it('has an image and a thumbnail for every figure', () => {
  const paths = getAllSpecies()
    .flatMap(({ illustrationKeys }) => illustrationKeys)
    .flatMap((key) => [`assets/illustrations/${key}.webp`, `assets/illustrations/thumbnails/${key}.webp`]);

  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

it('has at least 100 further figures for species of the 300 list', () => {
  const { speciesIds } = getTopLists().find(({ id }) => id === 'list300');

  const furtherKeys = getAllSpecies().flatMap(({ id, illustrationKeys }) =>
    speciesIds.includes(id) ? illustrationKeys.slice(1) : [],
  );

  expect(furtherKeys.length).toBeGreaterThanOrEqual(100);
});
