import { decodeRings, encodePoints, encodeRings } from '@/lib/ranges/pointCodec';
import { getRangeLayers, getSpeciesRange } from '@/lib/ranges/rangeMap';
import { getInitialSeason, getMainSeasonSpan, getMonthlyValues, getSeasonOfMonth } from '@/lib/ranges/seasons';
import type { MapPoint, SurfaceRange } from '@/lib/ranges/types';

const SQUARE: MapPoint[] = [
  [0, 0],
  [10, 0],
  [10, 10],
  [0, 10],
];
const SUMMER_MONTHS = [0, 0, 0, 2, 60, 100, 80, 40, 20, 1, 0, 0];

function createSummerRange(overrides: Partial<SurfaceRange> = {}): SurfaceRange {
  const absent = { parts: [], mainParts: [], zone: null, contours: ['', '', ''] };
  return {
    kind: 'surface',
    isSedentary: false,
    months: SUMMER_MONTHS,
    seasons: {
      spring: absent,
      summer: { ...absent, parts: ['svealand'], contours: [encodeRings([SQUARE]), '', ''] },
      autumn: absent,
      winter: absent,
    },
    ...overrides,
  };
}

describe('the point codec', () => {
  it('decodes the rings that it encoded', () => {
    const rings: MapPoint[][] = [
      SQUARE,
      [
        [35, 36],
        [344, 784],
        [1295, 0],
      ],
    ];

    expect(decodeRings(encodeRings(rings))).toEqual(rings);
  });

  it.each([-1, 1296, NaN])('rejects the coordinate %d', (coordinate) => {
    expect(() => encodePoints([[coordinate, 0]])).toThrow(RangeError);
  });
});

describe('range layers', () => {
  it('rounds every corner of a ring and omits empty classes', () => {
    expect(getRangeLayers(createSummerRange(), 'summer')).toEqual([
      { rangeClass: 'occasional', path: 'M0 5Q0 0 5 0L5 0Q10 0 10 5L10 5Q10 10 5 10L5 10Q0 10 0 5Z' },
    ]);
  });

  it('names a missing key in its error', () => {
    expect(() => getSpeciesRange({}, 'parus-major')).toThrow('parus-major');
  });
});

describe('seasons', () => {
  it('puts December in winter', () => {
    expect(getSeasonOfMonth(12)).toBe('winter');
  });

  it('scales the peak month to 1', () => {
    expect(getMonthlyValues(createSummerRange()).slice(4, 7)).toEqual([0.6, 1, 0.8]);
  });

  it('opens on the peak season when the species is absent now', () => {
    expect(getInitialSeason(createSummerRange(), 1)).toBe('summer');
  });

  it.each([
    ['a summer visitor', SUMMER_MONTHS, 5, 9],
    ['a winter visitor', [100, 80, 40, 5, 0, 0, 0, 0, 0, 30, 90, 90], 10, 3],
    ['a passage migrant', [0, 0, 0, 0, 100, 3, 20, 90, 50, 0, 0, 0], 5, 9],
  ])('spans the main season of %s', (_, months, firstMonth, lastMonth) => {
    expect(getMainSeasonSpan(createSummerRange({ months }))).toEqual({ kind: 'months', firstMonth, lastMonth });
  });

  it('ignores an absence of one month', () => {
    const months = [50, 50, 50, 50, 50, 100, 50, 50, 50, 3, 50, 50];

    expect(getMainSeasonSpan(createSummerRange({ months }))).toEqual({ kind: 'all_year' });
  });

  it('spans the whole year for a sedentary species', () => {
    expect(getMainSeasonSpan(createSummerRange({ isSedentary: true }))).toEqual({ kind: 'all_year' });
  });
});
