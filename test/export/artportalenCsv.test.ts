import Papa from 'papaparse';

import { batchForArtportalen, formatArtportalenCsv } from '@/lib/export/artportalenCsv';
import type { Observation } from '@/lib/observations/types';
import { createSitePlace, createTownPlace } from '@/lib/places/placeNames';
import { findSpecies, getAllSites, getAllTowns } from '@/services/catalog';

import { createStoredObservation } from '../import/support';

const CATALOG = { findSpecies, sites: getAllSites(), towns: getAllTowns() };

function exportRow(fields: Partial<Observation>) {
  const text = formatArtportalenCsv(batchForArtportalen([createStoredObservation(fields)]).flat(), CATALOG, ',');
  const [header = [], cells = []] = Papa.parse<string[]>(text, { delimiter: ';' }).data;
  return Object.fromEntries(header.map((column, index) => [column, cells[index]]));
}

describe('Artportalen export', () => {
  it('fills the required columns, with the position in SWEREF 99 TM', () => {
    expect(exportRow({ lat: 59.330231, lng: 18.059196 })).toMatchObject({
      Artnamn: 'Talgoxe',
      Antal: '2',
      Lokalnamn: 'Djurgården',
      Ost: '674032',
      Nord: '6580822',
      Noggrannhet: '100 m',
      Startdatum: '2024-05-03',
      Slutdatum: '2024-05-03',
    });
  });

  it.each([
    ['site', createSitePlace(CATALOG.sites[0]), '1000 m'],
    ['town', createTownPlace(CATALOG.towns[0]), '5000 m'],
  ])('states a coarser accuracy for the centre of a %s', (_, place, expectedAccuracy) => {
    expect(exportRow(place).Noggrannhet).toBe(expectedAccuracy);
  });

  it('puts the note in the private comment, on one line', () => {
    expect(exportRow({ note: 'Bo i eken\nTre ungar' })).toMatchObject({
      'Privat kommentar': 'Bo i eken Tre ungar',
      'Publik kommentar': '',
    });
  });

  it('limits the locality to 75 characters', () => {
    expect(exportRow({ placeName: 'å'.repeat(90) }).Lokalnamn).toBe('å'.repeat(75));
  });

  it.each<[string, Partial<Observation>]>([
    ['without a date', { observedOn: null }],
    ['without a place', { lat: null, lng: null, placeName: '' }],
    ['from abroad', { lat: 40.4, lng: -3.7 }],
  ])('omits an observation %s', (_, fields) => {
    expect(batchForArtportalen([createStoredObservation(fields)])).toEqual([]);
  });

  it('splits the rows into batches of 2,000', () => {
    const observations = Array.from({ length: 4001 }, () => createStoredObservation());

    expect(batchForArtportalen(observations).map((batch) => batch.length)).toEqual([2000, 2000, 1]);
  });
});
