import { readdirSync } from 'node:fs';

import { createClusterIndex } from '@/lib/explore/clusters';
import { getCountImage, getSpeciesImage } from '@/lib/explore/markerImages';
import { listMarkers, MAX_SYMBOL_COUNTS } from '@/lib/explore/markers';
import { findSite, getAllSites, getAllSpecies } from '@/services/catalog';

import { TEST_POSITION } from '../support/factories';
import { createSighting, createSightingGrid, getPositionNorth } from './support';

const SIZE = { width: 600, height: 1200 };

function listImageNames(sightings, sites, camera) {
  const indexes = { sightings: createClusterIndex(sightings), sites: createClusterIndex(sites) };
  return listMarkers(indexes, camera, SIZE).map((marker) => marker.imageName);
}

it('shows a cluster as its first sighting with a count', () => {
  const sightings = [
    createSighting({ speciesId: 'upupa-epops' }),
    createSighting(),
    createSighting(getPositionNorth(2.1)),
  ];

  expect(listImageNames(sightings, [], { ...TEST_POSITION, zoom: 9 })).toEqual([
    'species-upupa-epops',
    'count-sightings-3',
  ]);
});

it.each([4, 9, 11, 13, 18])('bounds the markers of 2,000 sightings and every site at zoom %d', (zoom) => {
  const imageNames = listImageNames(createSightingGrid(2000), getAllSites(), { ...TEST_POSITION, zoom });

  expect(imageNames.length).toBeLessThanOrEqual(2 * (MAX_SYMBOL_COUNTS.sightings + MAX_SYMBOL_COUNTS.sites));
});

it('keeps a site visible below a sighting at its position', () => {
  const site = findSite('takern-hovtornet');
  const position = { lat: site.lat, lng: site.lng };

  expect(listImageNames([createSighting(position)], [site], { ...position, zoom: 12 })).toContain('site-tower');
});

it('has an image at both densities for every species and cluster size', () => {
  const fileNames = new Set(readdirSync('assets/markers'));
  const imageNames = [
    ...getAllSpecies().map((species) => getSpeciesImage(species.id)),
    ...Array.from({ length: 2000 }, (_, index) => [
      getCountImage('sightings', index + 2),
      getCountImage('sites', index + 2),
    ]).flat(),
  ];

  const missingNames = imageNames.filter(
    (name) => !fileNames.has(`${name}@2x.webp`) || !fileNames.has(`${name}@3x.webp`),
  );

  expect(missingNames).toEqual([]);
});
