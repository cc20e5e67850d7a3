import { parseArgs } from 'node:util';
import { writeBlindSheets } from './blindSheets';
import { writeSheets, type SheetCell, type SheetLayout } from './contactSheet';
import { getFigureKey } from './core/drawFigure';
import { listFamilyNames, loadFigures, rasterizeFigure } from './figures';

const LAYOUTS: Record<string, SheetLayout> = {
  full: { cellWidth: 900, columnCount: 2, rowCount: 2 },
  large: { cellWidth: 500, columnCount: 4, rowCount: 4 },
  thumbnail: { cellWidth: 180, columnCount: 10, rowCount: 8 },
};

const { values } = parseArgs({
  options: {
    output: { type: 'string' },
    family: { type: 'string', multiple: true },
    species: { type: 'string', multiple: true },
    size: { type: 'string', default: 'large' },
    dark: { type: 'boolean' },
    grid: { type: 'boolean' },
    blind: { type: 'string' },
    seed: { type: 'string', default: '1' },
  },
});
const layout = LAYOUTS[values.size];
if (!values.output) throw new Error('--output <directory> is required');
if (!layout) throw new Error(`--size must be one of ${Object.keys(LAYOUTS).join(', ')}, not "${values.size}"`);

if (values.blind) {
  await writeBlindSheets(values.blind, values.seed, layout, values.output);
} else {
  const figures = await loadFigures(values.family ?? (await listFamilyNames()));
  const selectedFigures = figures.filter(({ speciesId }) => values.species?.includes(speciesId) ?? true);
  if (selectedFigures.length === 0) throw new Error('No figure matches --family and --species');
  const themes: SheetCell['theme'][] =
    values.size === 'thumbnail' ? ['light', 'dark'] : [values.dark ? 'dark' : 'light'];
  const cells = await Promise.all(
    selectedFigures.map(async (figure) => {
      const image = await rasterizeFigure(figure, values.grid);
      return themes.map((theme) => ({ image, theme, label: getFigureKey(figure) }));
    }),
  );
  await writeSheets(cells.flat(), layout, values.output, values.size);
}
