import fc from 'fast-check';

import { fitCamera, getCameraOffset, getOffsetCoordinates } from '@/lib/explore/camera';

import { getPositionNorth } from './support';

it('converts an offset to coordinates and back', () => {
  const offsets = fc.record({ x: fc.integer({ min: -500, max: 500 }), y: fc.integer({ min: -500, max: 500 }) });
  fc.assert(
    fc.property(offsets, fc.integer({ min: 4, max: 18 }), (offset, zoom) => {
      const camera = { lat: 59.3, lng: 18.1, zoom };

      const result = getCameraOffset(camera, getOffsetCoordinates(camera, offset));

      expect(Math.hypot(result.x - offset.x, result.y - offset.y)).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});

it.each([55.4, 68.3])('fits the radius to the given diameter at latitude %d', (lat) => {
  const centre = { lat, lng: 18 };

  const camera = fitCamera({ centre, radiusKm: 10 }, 300);

  expect(getCameraOffset(camera, getPositionNorth(10, centre)).y).toBeCloseTo(-150, 0);
});
