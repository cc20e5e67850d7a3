import { screen } from '@testing-library/react-native';

import type { Sighting } from '@/lib/explore/types';
import { KM_PER_LATITUDE_DEGREE } from '@/lib/geography';

import { createTestId, TEST_POSITION } from '../support/factories';

export function getPositionNorth(distanceKm: number, origin = TEST_POSITION) {
  return { lat: origin.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: origin.lng };
}

export function createSighting(overrides: Partial<Sighting> = {}): Sighting {
  return {
    sightingId: createTestId(),
    speciesId: 'parus-major',
    observedOn: '2026-05-15',
    placeName: 'Gärdet',
    count: 3,
    ...getPositionNorth(2),
    ...overrides,
  };
}

/** Sightings on a grid of about 30 by 30 km around the test position. */
export function createSightingGrid(sightingCount: number): Sighting[] {
  const columnCount = Math.ceil(Math.sqrt(sightingCount));
  return Array.from({ length: sightingCount }, (_, index) =>
    createSighting({
      lat: TEST_POSITION.lat + (Math.floor(index / columnCount) / columnCount - 0.5) * 0.27,
      lng: TEST_POSITION.lng + ((index % columnCount) / columnCount - 0.5) * 0.53,
    }),
  );
}

export function getMap() {
  return screen.getByTestId('map', { includeHiddenElements: true });
}

export function queryMarkers(imageName: string | RegExp) {
  const testId = typeof imageName === 'string' ? `marker-${imageName}` : imageName;
  return screen.queryAllByTestId(testId, { includeHiddenElements: true });
}
