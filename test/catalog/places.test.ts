import towns from '@/assets/catalog/places.json';
import type { Town } from '@/lib/catalog/types';
import serverTowns from '@/server/data/places.json';

function listNamesWhere(predicate: (town: Town) => boolean): string[] {
  return towns.filter(predicate).map((town) => town.name);
}

describe('town catalogue', () => {
  it('holds at least 1,200 towns', () => {
    expect(towns.length).toBeGreaterThanOrEqual(1200);
  });

  it('covers all 290 municipalities', () => {
    expect(new Set(towns.map((town) => town.municipality)).size).toBe(290);
  });

  it('pairs each of the 21 county codes with one county name', () => {
    expect(new Set(towns.map((town) => `${town.countyCode} ${town.county}`)).size).toBe(21);
  });

  it('has unique names within a municipality', () => {
    expect(new Set(towns.map((town) => `${town.name},${town.municipality}`)).size).toBe(towns.length);
  });

  it('has only letters, spaces and hyphens in names', () => {
    expect(listNamesWhere((town) => !/^\p{Lu}[\p{L} -]*$/u.test(town.name))).toEqual([]);
  });

  it("lies within Sweden's bounding box", () => {
    expect(listNamesWhere(({ lat, lng }) => !(lat > 55.2 && lat < 69.1 && lng > 10.8 && lng < 24.2))).toEqual([]);
  });

  it('is sorted by descending population', () => {
    const populations = towns.map((town) => town.population);

    expect(populations).toEqual([...populations].sort((first, second) => second - first));
  });

  it('uses Swedish spelling', () => {
    expect(towns).toContainEqual(
      expect.objectContaining({
        name: 'Göteborg',
        municipality: 'Göteborg',
        county: 'Västra Götalands län',
        countyCode: '14',
      }),
    );
  });

  it("omits a hamlet that the source gives its namesake's population", () => {
    expect(towns.filter((town) => town.name === 'Fjällbacka').map((town) => town.municipality)).toEqual(['Tanum']);
  });

  it("equals the server's copy", () => {
    expect(serverTowns).toEqual(towns);
  });
});
