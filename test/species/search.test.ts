import fc from 'fast-check';

import { searchEntries } from '@/lib/search';
import { sortSpeciesByName } from '@/lib/species/speciesNames';
import { createSpeciesIndex, rankSpeciesIndex } from '@/lib/species/speciesSearch';
import { getAllSpecies } from '@/services/catalog';

const speciesIndex = createSpeciesIndex(getAllSpecies(), 'sv');
const nationalIndex = rankSpeciesIndex(speciesIndex, new Map());

const searchNames = (query, index = nationalIndex) => searchEntries(index, query).map((species) => species.swedishName);

it.each(['rodhake', 'RÖDHAKE', 'rödhake'.normalize('NFD'), 'robin', 'erith rub', ' rödhake '])(
  'puts rödhake first for "%s"',
  (query) => {
    expect(searchNames(query)[0]).toBe('rödhake');
  },
);

it('finds a species by a former name', () => {
  expect(searchNames('gråkråka')).toEqual(['kråka']);
});

it('lists the warblers for "sångare"', () => {
  expect(searchNames('sångare')).toEqual(expect.arrayContaining(['lövsångare', 'rörsångare', 'ärtsångare']));
});

it('ranks an exact name above a commoner prefix match', () => {
  const likelihoods = new Map([['anthus-trivialis', 1]]);

  expect(searchNames('trana', rankSpeciesIndex(speciesIndex, likelihoods))[0]).toBe('trana');
});

it('ranks a prefix above a word prefix, and that above a substring', () => {
  const names = searchNames('sparv');

  expect(names.indexOf('sparvuggla')).toBeLessThan(names.indexOf('spansk sparv'));
  expect(names.indexOf('spansk sparv')).toBeLessThan(names.indexOf('gulsparv'));
});

it('ranks a substring of the displayed name above one of a scientific name', () => {
  const names = searchNames('mes');

  expect(names.indexOf('lappmes')).toBeLessThan(names.indexOf('gråsparv'));
});

it('puts the locally likely species first within a rank', () => {
  const likelihoods = new Map([['poecile-montanus', 0.1]]);

  expect(searchNames('tal', rankSpeciesIndex(speciesIndex, likelihoods)).slice(0, 2)).toEqual(['talltita', 'talgoxe']);
});

it('puts every species first for its own Swedish name', () => {
  const misses = getAllSpecies().filter(({ swedishName }) => searchNames(swedishName)[0] !== swedishName);

  expect(misses).toEqual([]);
});

it('returns each species at most once for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 3 }), (query) => {
      const names = searchNames(query);
      expect(new Set(names).size).toBe(names.length);
    }),
    { seed: 1 },
  );
});

it('sorts å, ä and ö after z', () => {
  const expectedOrder = ['vaktel', 'årta', 'ägretthäger', 'ärtsångare', 'ökenstenskvätta'];

  const names = sortSpeciesByName(getAllSpecies(), 'sv').map((species) => species.swedishName);

  expect(names.filter((name) => expectedOrder.includes(name))).toEqual(expectedOrder);
});
