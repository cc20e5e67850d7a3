import { describe, expect, it } from 'vitest';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { drawFigure, getFigureKey } from './core/drawFigure';
import { getItem } from './core/geometry';
import { encodeFigure, listFamilyNames, loadFigures } from './figures';

const figures = await loadFigures(await listFamilyNames());
const sampleFigure = getItem(figures, 0);

describe('plumage data', () => {
  it('gives every figure a unique key', () => {
    const keys = figures.map(getFigureKey);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('has a figure for every species of the catalogue', () => {
    const illustratedIds = new Set(figures.map(({ speciesId }) => speciesId));
    const catalogIds = readSpeciesCatalog().map(({ id }) => id);

    expect(catalogIds.filter((id) => !illustratedIds.has(id))).toEqual([]);
  });

  it('names only species of the catalogue', () => {
    const speciesIds = new Set(readSpeciesCatalog().map(({ id }) => id));

    expect(figures.map(({ speciesId }) => speciesId).filter((id) => !speciesIds.has(id))).toEqual([]);
  });
});

describe('renderer', () => {
  it('encodes the same bytes each time', { timeout: 30_000 }, async () => {
    const first = await encodeFigure(sampleFigure);

    const second = await encodeFigure(sampleFigure);

    expect(second.image.equals(first.image)).toBe(true);
  });

  it('names the landmark that an outline lacks', () => {
    const plan = { ...sampleFigure.plan, dorsal: sampleFigure.plan.dorsal.replace('rump:', '') };

    expect(() => drawFigure({ ...sampleFigure, plan })).toThrow('"rump"');
  });

  it('rejects a malformed point', () => {
    const marks = [{ frame: 'head', polygon: '0,0 1;1 0,1', color: '#000000' } as const];

    expect(() => drawFigure({ ...sampleFigure, marks })).toThrow('Invalid point "1;1"');
  });
});
