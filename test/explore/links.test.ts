import { getDirectionsUrl } from '@/lib/explore/directions';
import { getSightingHref, parseSightingParams } from '@/lib/explore/sightingLink';

import { createSighting } from './support';

describe('sighting link', () => {
  it('carries the whole sighting', () => {
    const sighting = createSighting({ count: null, placeName: 'Ås & Öl?' });

    expect(parseSightingParams(getSightingHref(sighting).params)).toEqual(sighting);
  });

  it.each([{ lat: '' }, { lat: '91' }, { lng: 'east' }, { observedOn: '2026-02-30' }, { speciesId: undefined }])(
    'is rejected with %j',
    (invalidParams) => {
      expect(parseSightingParams({ ...getSightingHref(createSighting()).params, ...invalidParams })).toBeNull();
    },
  );
});

describe('directions link', () => {
  const destination = { name: 'Tåkern (Hov)', lat: 58.35, lng: 14.9 };

  it('is a labelled geo link on Android', () => {
    expect(getDirectionsUrl(destination, 'android')).toBe('geo:58.35,14.9?q=58.35,14.9(T%C3%A5kern%20Hov)');
  });

  it('opens Apple Maps on iOS', () => {
    expect(getDirectionsUrl(destination, 'ios')).toBe('https://maps.apple.com/?daddr=58.35,14.9');
  });
});
