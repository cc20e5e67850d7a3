import { createPositionPlace } from '@/lib/places/placeNames';
import { findSite, getAllSites, getAllTowns } from '@/services/catalog';

const namePosition = (position) => createPositionPlace(position, getAllSites(), getAllTowns());

it('assigns a position within 300 m to the site', () => {
  const { lat, lng } = findSite('ottenby');

  expect(namePosition({ lat: lat + 0.001, lng })).toMatchObject({ siteId: 'ottenby', placeName: 'Ottenby' });
});

it('names a position in a town after the town', () => {
  const uppsala = getAllTowns().find(({ name }) => name === 'Uppsala');

  expect(namePosition(uppsala)).toMatchObject({ siteId: null, placeName: 'Uppsala' });
});

it('names a position abroad by its coordinates', () => {
  expect(namePosition({ lat: 36.0143, lng: -5.6044 }).placeName).toBe('36.014, -5.604');
});
