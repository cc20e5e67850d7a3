import speciesJson from '@/assets/catalog/species.json';
import topListsJson from '@/assets/catalog/top-lists.json';
import { RARITY_CLASSES, type Species, type TopList, type TopListId } from '@/lib/catalog/types';
import serverSpecies from '@/server/data/species.json';
import taxonAliases from '@/server/data/taxon-aliases.json';

const allSpecies = speciesJson as Species[];
const speciesById = new Map(allSpecies.map((species) => [species.id, species]));

function getTopListIds(listId: TopListId): string[] {
  return (topListsJson as TopList[]).find(({ id }) => id === listId)?.speciesIds ?? [];
}

function listIdsWhere(predicate: (species: Species) => boolean): string[] {
  return allSpecies.filter(predicate).map(({ id }) => id);
}

describe('the species catalogue', () => {
  it('holds 620 taxa numbered in taxonomic order', () => {
    expect(allSpecies.map(({ sortOrder }) => sortOrder)).toEqual(Array.from({ length: 620 }, (_, index) => index + 1));
  });

  it.each(['id', 'swedishName', 'englishName', 'scientificName'] as const)('has a unique %s per taxon', (field) => {
    expect(new Set(allSpecies.map((species) => species[field])).size).toBe(allSpecies.length);
  });

  it('gives every taxon well-formed fields', () => {
    for (const species of allSpecies) {
      expect(species).toMatchObject({
        id: expect.stringMatching(/^[a-z]+-[a-z]+$/),
        swedishName: expect.stringMatching(/^[a-zåäöé /-]+$/),
        family: expect.stringMatching(/idae$/),
        familySwedishName: expect.stringMatching(/^[a-zåäö]/),
        familyEnglishName: expect.stringMatching(/^[A-Z]/),
        order: expect.stringMatching(/iformes$/),
        category: expect.stringMatching(/^[A-E]$/),
      });
      expect(RARITY_CLASSES).toContain(species.rarityClass);
    }
  });

  it('keeps the members of each family together', () => {
    const familyStarts = allSpecies.filter(({ family }, index) => family !== allSpecies[index - 1]?.family);

    expect(familyStarts).toHaveLength(new Set(allSpecies.map(({ family }) => family)).size);
  });

  it('assigns no Dyntaxa id twice', () => {
    const taxonIds = allSpecies.flatMap(({ externalTaxonId }) => externalTaxonId ?? []);

    expect(new Set(taxonIds).size).toBe(taxonIds.length);
  });

  it('uses no current name as a former name', () => {
    const currentNames = new Set(
      allSpecies.flatMap((species) => [species.swedishName, species.englishName, species.scientificName]),
    );

    expect(allSpecies.flatMap(({ formerNames }) => formerNames).filter((name) => currentNames.has(name))).toEqual([]);
  });

  it.each([
    ['gråkråka', 'corvus-corone'],
    ['Carrion Crow', 'corvus-corone'],
    ['snösiska', 'acanthis-flammea'],
    ['brunsiska', 'acanthis-flammea'],
    ['amerikansk kricka', 'anas-crecca'],
    ['Goosander', 'mergus-merganser'],
    ['Bank Swallow', 'riparia-riparia'],
  ])('lists %s as a former name of %s', (formerName, speciesId) => {
    expect(speciesById.get(speciesId)?.formerNames).toContain(formerName);
  });

  it('marks the 38 protected species and the penduline tit as sensitive', () => {
    const sensitiveIds = listIdsWhere(({ sensitiveGridKm }) => sensitiveGridKm !== null);

    expect(sensitiveIds).toHaveLength(39);
    expect(sensitiveIds).toContain('remiz-pendulinus');
  });

  it('classes every escape as scarce', () => {
    expect(listIdsWhere(({ category, rarityClass }) => category === 'E' && rarityClass !== 'scarce')).toEqual([]);
  });
});

describe('the top lists', () => {
  it.each([
    ['top100', 100],
    ['list300', 300],
    ['sweden', 542],
  ] as const)('%s holds %d distinct species', (listId, speciesCount) => {
    expect(getTopListIds(listId)).toHaveLength(speciesCount);
    expect(new Set(getTopListIds(listId)).size).toBe(speciesCount);
  });

  it('defines the Sweden list as categories A to C', () => {
    expect(getTopListIds('sweden')).toEqual(listIdsWhere(({ category }) => ['A', 'B', 'C'].includes(category)));
  });

  it.each([
    ['list300', 'top100'],
    ['sweden', 'list300'],
  ] as const)('%s contains %s', (outerId, innerId) => {
    expect(getTopListIds(outerId)).toEqual(expect.arrayContaining(getTopListIds(innerId)));
  });

  it('has the everyday birds among the 100 most common', () => {
    const everydayIds = ['parus-major', 'pica-pica', 'coloeus-monedula', 'passer-domesticus', 'phylloscopus-trochilus'];

    expect(getTopListIds('top100')).toEqual(expect.arrayContaining(everydayIds));
  });

  it('has no national rarity on the 300 list', () => {
    expect(getTopListIds('list300').filter((id) => speciesById.get(id)?.status === 'rarity')).toEqual([]);
  });
});

describe("the server's copy", () => {
  it('equals the subset of the catalogue', () => {
    const expectedSpecies = allSpecies.map((species) => ({
      id: species.id,
      swedishName: species.swedishName,
      englishName: species.englishName,
      scientificName: species.scientificName,
      rarityClass: species.rarityClass,
      externalTaxonId: species.externalTaxonId,
      sensitiveGridKm: species.sensitiveGridKm,
    }));

    expect(serverSpecies).toEqual(expectedSpecies);
  });

  it('resolves every alias to a species of the catalogue', () => {
    const speciesIds = [...Object.values(taxonAliases.taxonIds), ...Object.values(taxonAliases.scientificNames)];

    expect(speciesIds.filter((id) => !speciesById.has(id))).toEqual([]);
  });

  it('resolves the Hooded Crow by Dyntaxa id and by name', () => {
    expect(taxonAliases.taxonIds).toHaveProperty('205976', 'corvus-corone');
    expect(taxonAliases.scientificNames).toHaveProperty('corvus cornix', 'corvus-corone');
  });

  it.each([
    ['the former bean goose', '100009'],
    ['a crow hybrid', '266910'],
  ])('does not resolve %s', (_, taxonId) => {
    expect(taxonAliases.taxonIds).not.toHaveProperty(taxonId);
  });
});
