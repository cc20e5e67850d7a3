import type { Site, Town } from '../../lib/catalog/types';
import { describe, expect, it } from 'vitest';
import { formatSwedishMunicipality } from './descriptions';
import type { FeaturedEntry } from './featured';
import type { NameCorrection } from './names';
import type { SiteRow } from './reference';
import { buildSites } from './sites';

const TOWN: Town = {
  name: 'Lund',
  lat: 55.7,
  lng: 13.2,
  municipality: 'Lund',
  county: 'Skåne län',
  countyCode: '12',
  population: 90000,
};

const FEATURED_ENTRY: FeaturedEntry = {
  name: 'Testsjön',
  source: { name: 'Testsjön', type: 'nature_reserve', municipality: 'Lund' },
  swedishDescription: 'En sjö.',
  description: 'A lake.',
};

interface BuildOptions {
  featuredEntries?: FeaturedEntry[];
  nameCorrections?: NameCorrection[];
  releasedSites?: Site[];
}

function createRow(overrides: Partial<SiteRow> = {}): SiteRow {
  return { name: 'Testsjön', type: 'nature_reserve', lat: 55.79, lng: 13.2, municipality: 'Lund', ...overrides };
}

function buildFromRows(siteRows: SiteRow[], options: BuildOptions = {}): Site[] {
  return buildSites({
    reference: { siteRows, gazetteerRows: [] },
    landmarkTowns: [TOWN],
    featuredEntries: [],
    nameCorrections: [],
    releasedSites: [],
    ...options,
  });
}

describe('selection', () => {
  it("fills a municipality's quota with wetland reserves first", () => {
    const names = ['Testberget', 'Testsjön', 'Testviken', 'Testmaden', 'Testmossen'];

    const sites = buildFromRows(names.map((name, index) => createRow({ name, lat: 55.8 + index / 100 })));

    expect(sites.map((site) => site.name)).toEqual(['Testmaden', 'Testmossen', 'Testsjön', 'Testviken']);
  });

  it('omits a reserve with a register name', () => {
    expect(buildFromRows([createRow({ name: 'Testsjön 3:1' })])).toEqual([]);
  });

  it('merges a reserve with the Ramsar site of the same name', () => {
    const rows = [createRow({ name: 'Testsjöns naturreservat' }), createRow({ type: 'ramsar_site', lat: 55.8 })];

    expect(buildFromRows(rows).map((site) => site.name)).toEqual(['Testsjön']);
  });

  it('appends the municipality to distant sites of the same name', () => {
    const sites = buildFromRows([createRow(), createRow({ municipality: 'Kiruna', lat: 68 })]);

    expect(sites.map((site) => site.name)).toEqual(['Testsjön (Kiruna)', 'Testsjön (Lund)']);
  });

  it('rejects a name correction that matches no row', () => {
    const nameCorrections = [{ referenceName: 'Okänd', municipality: 'Lund', name: 'Känd' }];

    expect(() => buildFromRows([createRow()], { nameCorrections })).toThrow('matches no reference row');
  });
});

describe('featured sites', () => {
  it('replaces the source row and takes its coordinates', () => {
    const sites = buildFromRows([createRow()], { featuredEntries: [FEATURED_ENTRY] });

    expect(sites).toMatchObject([{ isFeatured: true, lat: 55.79, lng: 13.2, description: 'A lake.' }]);
  });

  it('rejects an ambiguous source', () => {
    const rows = [createRow(), createRow({ lat: 55.9 })];

    expect(() => buildFromRows(rows, { featuredEntries: [FEATURED_ENTRY] })).toThrow('matches 2 rows');
  });
});

describe('ids', () => {
  it('keeps the id of a renamed site', () => {
    const releasedSites = buildFromRows([createRow()]);

    expect(buildFromRows([createRow({ name: 'Nysjön' })], { releasedSites })).toMatchObject([{ id: 'testsjon' }]);
  });

  it('rejects a result that lacks a released id', () => {
    const releasedSites = buildFromRows([createRow()]);

    expect(() => buildFromRows([], { releasedSites })).toThrow('Released site ids are missing: testsjon');
  });
});

describe('descriptions', () => {
  it('states the distance and direction from the nearest town', () => {
    expect(buildFromRows([createRow({ type: 'bird_tower' })])).toMatchObject([
      {
        swedishDescription: 'Fågeltorn i Lunds kommun, cirka 10 km norr om Lund.',
        description: 'Bird tower in Lund Municipality, about 10 km north of Lund.',
      },
    ]);
  });

  it('warns of entry bans in a sanctuary', () => {
    const [site] = buildFromRows([createRow({ type: 'bird_sanctuary' })]);

    expect(site?.description).toContain('Entry may be banned');
  });

  it.each([
    ['Umeå', 'i Umeå kommun'],
    ['Kalix', 'i Kalix kommun'],
    ['Falun', 'i Falu kommun'],
    ['Gotland', 'på Gotland'],
  ])('inflects %s as "%s"', (municipality, expectedLabel) => {
    expect(formatSwedishMunicipality(municipality)).toBe(expectedLabel);
  });
});
