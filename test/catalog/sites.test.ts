import siteEntries from '@/assets/catalog/sites.json';
import towns from '@/assets/catalog/places.json';
import type { Site } from '@/lib/catalog/types';
import { foldText } from '@/lib/text';
import serverSites from '@/server/data/sites.json';

const sites = siteEntries as Site[];
const featuredSites = sites.filter((site) => site.isFeatured);

function listNamesWhere(predicate: (site: Site) => boolean): string[] {
  return sites.filter(predicate).map((site) => site.name);
}

describe('site catalogue', () => {
  it('holds at least 1,800 sites', () => {
    expect(sites.length).toBeGreaterThanOrEqual(1800);
  });

  it('holds at least 160 featured sites', () => {
    expect(featuredSites.length).toBeGreaterThanOrEqual(160);
  });

  it('has featured sites in all 21 counties', () => {
    expect(new Set(featuredSites.map((site) => site.countyCode)).size).toBe(21);
  });

  it('has sites in at least the 286 municipalities with a protected area', () => {
    expect(new Set(sites.map((site) => site.municipality)).size).toBeGreaterThanOrEqual(286);
  });

  it('holds the 30 national parks', () => {
    expect(listNamesWhere((site) => site.name.endsWith(' nationalpark'))).toHaveLength(30);
  });

  it('uses exactly the three site types', () => {
    expect(new Set(sites.map((site) => site.type))).toEqual(new Set(['birding_site', 'tower', 'reserve']));
  });

  it('has unique ids', () => {
    expect(new Set(sites.map((site) => site.id)).size).toBe(sites.length);
  });

  it('uses slugs as ids', () => {
    expect(listNamesWhere((site) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(site.id))).toEqual([]);
  });

  it('has unique names, ignoring case and diacritics', () => {
    expect(new Set(sites.map((site) => foldText(site.name))).size).toBe(sites.length);
  });

  it('has unique coordinates', () => {
    expect(new Set(sites.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(sites.length);
  });

  it('has no register numbers, abbreviations or stray separators in names', () => {
    expect(listNamesWhere((site) => /\d|\p{Lu}{2}|--|[_/:]|\s{2}|^\s|\s$/u.test(site.name))).toEqual([]);
  });

  it('has no name that is only a type of site', () => {
    expect(listNamesWhere((site) => /^(fågeltorn|utsiktstorn|(fågel)?gömsle)(e?t)?( \(|$)/i.test(site.name))).toEqual(
      [],
    );
  });

  it("lies within Sweden's bounding box", () => {
    expect(listNamesWhere(({ lat, lng }) => !(lat > 55.2 && lat < 69.1 && lng > 10.8 && lng < 24.2))).toEqual([]);
  });

  it('agrees with the town catalogue on the county of each municipality', () => {
    const countyCodes = new Map(towns.map((town) => [town.municipality, town.countyCode]));

    expect(listNamesWhere((site) => countyCodes.get(site.municipality) !== site.countyCode)).toEqual([]);
  });

  it.each(['description', 'swedishDescription'] as const)('has a complete sentence as each %s', (field) => {
    expect(listNamesWhere((site) => !/^\p{Lu}.{20,}\.$/u.test(site[field]))).toEqual([]);
  });

  it.each(['description', 'swedishDescription'] as const)('gives each featured site a unique %s', (field) => {
    expect(new Set(featuredSites.map((site) => site[field])).size).toBe(featuredSites.length);
  });

  it.each([
    ['ottenby', 'Mörbylånga'],
    ['falsterbo', 'Vellinge'],
    ['hornborgasjon', 'Falköping'],
    ['takern', 'Vadstena'],
    ['getteron', 'Varberg'],
    ['kvismaren', 'Örebro'],
    ['ammarnas', 'Sorsele'],
    ['abisko-nationalpark', 'Kiruna'],
    ['hoburgen', 'Gotland'],
    ['djurgarden', 'Stockholm'],
  ])('features %s in %s', (id, municipality) => {
    expect(featuredSites.find((site) => site.id === id)).toMatchObject({ municipality });
  });

  it("equals the server's subset", () => {
    const expectedSites = sites.map(({ id, name, type, lat, lng, municipality, countyCode, isFeatured }) => ({
      id,
      name,
      type,
      lat,
      lng,
      municipality,
      countyCode,
      isFeatured,
    }));

    expect(serverSites).toEqual(expectedSites);
  });
});
