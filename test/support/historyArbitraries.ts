import fc from 'fast-check';

import { createObservation } from './factories';

export const SPECIES_IDS = ['parus-major', 'pica-pica', 'grus-grus', 'upupa-epops', 'aethia-psittacula'];
export const SITE = { id: 'test-site', lat: 56.2, lng: 16.4 };

/** Few enough that observations often fall on the ends of a list's range, and on both sides of a new year. */
export const dateArbitrary = fc.constantFrom(
  '2023-12-31',
  '2025-01-01',
  '2025-04-30',
  '2025-05-01',
  '2025-05-07',
  '2025-05-08',
  '2025-12-31',
  '2026-01-01',
  '2026-05-15',
);

const EARTH_RADIUS_KM = 6371.0088;

/** Returns the point at `distanceKm` from `SITE` along `bearing`, in radians from north. */
function moveFromSite(distanceKm: number, bearing: number) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const siteLatitude = (SITE.lat * Math.PI) / 180;
  const latitude = Math.asin(
    Math.sin(siteLatitude) * Math.cos(angle) + Math.cos(siteLatitude) * Math.sin(angle) * Math.cos(bearing),
  );
  const longitudeOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(siteLatitude),
    Math.cos(angle) - Math.sin(siteLatitude) * Math.sin(latitude),
  );
  return { lat: (latitude * 180) / Math.PI, lng: SITE.lng + (longitudeOffset * 180) / Math.PI };
}

/** Observations, each with the distance from `SITE` at which it was placed. Two of the distances are 1 cm from 2 km. */
export const historyArbitrary = fc.array(
  fc
    .record({
      speciesId: fc.constantFrom(...SPECIES_IDS),
      observedOn: fc.option(dateArbitrary),
      distanceKm: fc.option(fc.constantFrom(0, 1, 1.99999, 2.00001, 3, 400)),
      bearingIndex: fc.nat(7),
      siteId: fc.constantFrom(null, null, 'ottenby', 'takern'),
      placeName: fc.constantFrom('', 'Gärdet', 'Ottenby'),
    })
    .map(({ distanceKm, bearingIndex, ...fields }) => {
      const position =
        distanceKm === null ? { lat: null, lng: null } : moveFromSite(distanceKm, (bearingIndex * Math.PI) / 4);
      return { ...createObservation({ ...fields, ...position }), distanceKm };
    }),
  { maxLength: 30, size: 'max' },
);
