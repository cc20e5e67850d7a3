import likelihood from '@/assets/catalog/likelihood.json';
import table from '@/assets/catalog/ranges.json';
import allSpecies from '@/assets/catalog/species.json';
import worldMap from '@/assets/maps/world.json';
import { decodeRings } from '@/lib/ranges/pointCodec';
import { getRangeLayers, getRangeSummary, getReportPoints, getSpeciesRange } from '@/lib/ranges/rangeMap';
import { RANGE_CLASSES, SEASONS, type MapPoint, type Season, type SurfaceRange } from '@/lib/ranges/types';

/** In the coordinates of the map of Sweden. */
const LOCATIONS = {
  Lund: [69, 758],
  Växjö: [120, 693],
  Gotland: [231, 655],
  Lysekil: [22, 612],
  Uppsala: [200, 526],
  Mora: [114, 464],
  Jokkmokk: [232, 148],
  Abisko: [205, 53],
} satisfies Record<string, MapPoint>;

const ranges = allSpecies.map(({ rangeMapKey }) => getSpeciesRange(table, rangeMapKey));

function getSurfaceRange(speciesId: string): SurfaceRange {
  const range = getSpeciesRange(table, speciesId);
  if (range.kind !== 'surface') throw new Error(`${speciesId} has a range of kind "${range.kind}"`);
  return range;
}

/** Applies the even-odd rule. */
function isInside([x, y]: MapPoint, rings: MapPoint[][]): boolean {
  const crossings = rings.flatMap((ring) =>
    ring.filter(([startX, startY], index) => {
      const [endX, endY] = ring[(index + 1) % ring.length] ?? [startX, startY];
      return startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY);
    }),
  );
  return crossings.length % 2 === 1;
}

function getClassAt(speciesId: string, season: Season, point: MapPoint): string {
  const { contours } = getSurfaceRange(speciesId).seasons[season];
  return RANGE_CLASSES.filter((_, index) => isInside(point, decodeRings(contours[index] ?? ''))).pop() ?? 'absent';
}

describe('known ranges', () => {
  it.each([
    ['perisoreus-infaustus', 'winter', 'Jokkmokk', 'frequent'],
    ['perisoreus-infaustus', 'winter', 'Uppsala', 'absent'],
    ['lagopus-lagopus', 'summer', 'Abisko', 'frequent'],
    ['lagopus-lagopus', 'summer', 'Växjö', 'absent'],
    ['luscinia-luscinia', 'summer', 'Lund', 'regular'],
    ['luscinia-luscinia', 'summer', 'Gotland', 'frequent'],
    ['luscinia-luscinia', 'summer', 'Jokkmokk', 'absent'],
    ['bombycilla-garrulus', 'winter', 'Uppsala', 'frequent'],
    ['bombycilla-garrulus', 'summer', 'Lund', 'absent'],
    ['apus-apus', 'summer', 'Uppsala', 'frequent'],
    ['somateria-mollissima', 'summer', 'Lysekil', 'frequent'],
    ['somateria-mollissima', 'summer', 'Växjö', 'absent'],
    ['somateria-mollissima', 'summer', 'Mora', 'absent'],
  ] as const)('shows %s in %s at %s as %s', (speciesId, season, locationName, expectedClass) => {
    expect(getClassAt(speciesId, season, LOCATIONS[locationName])).toBe(expectedClass);
  });

  it.each(['apus-apus', 'luscinia-luscinia'])('leaves the winter map of %s empty', (speciesId) => {
    expect(getRangeLayers(getSurfaceRange(speciesId), 'winter')).toEqual([]);
  });

  it.each([
    ['somateria-mollissima', { zone: 'coast' }],
    ['lagopus-muta', { zone: 'mountains' }],
    ['perisoreus-infaustus', { mainParts: ['southern_norrland', 'northern_norrland'] }],
    ['luscinia-luscinia', { mainParts: ['gotaland', 'svealand'] }],
    ['parus-major', { mainParts: [], zone: null }],
  ])('summarizes the summer of %s as %j', (speciesId, expectedSummary) => {
    expect(getRangeSummary(getSurfaceRange(speciesId), 'summer')).toMatchObject(expectedSummary);
  });
});

describe('the bundled ranges', () => {
  it('give the 158 taxa without counts a region of origin', () => {
    const origins = ranges.filter((range) => range.kind === 'origin');

    expect(origins.filter(({ regionIds }) => regionIds.length > 0)).toHaveLength(158);
    expect(Object.keys(worldMap.regions)).toEqual(
      expect.arrayContaining(origins.flatMap(({ regionIds }) => regionIds)),
    );
  });

  it('draw something in exactly the seasons whose summary names a part of Sweden', () => {
    for (const range of ranges.filter((candidate) => candidate.kind !== 'origin')) {
      const drawnSeasons = SEASONS.filter(
        (season) =>
          (range.kind === 'surface' ? getRangeLayers(range, season) : getReportPoints(range, season)).length > 0,
      );

      expect(drawnSeasons).not.toEqual([]);
      expect(drawnSeasons).toEqual(SEASONS.filter((season) => getRangeSummary(range, season).parts.length > 0));
    }
  });

  it('yield finite path coordinates', () => {
    const paths = ranges
      .filter((range) => range.kind === 'surface')
      .flatMap((range) => SEASONS.flatMap((season) => getRangeLayers(range, season).map(({ path }) => path)));

    expect(paths.filter((path) => !/^[MLQZ\d. ]+$/.test(path))).toEqual([]);
  });

  it('paint no surface for a rare species', () => {
    const paintedSpecies = allSpecies.filter((_, index) => ranges[index]?.kind === 'surface');

    expect(paintedSpecies.filter(({ rarityClass }) => rarityClass === 'rare')).toEqual([]);
  });

  it('stay under 2 MB together with the likelihood', () => {
    expect(JSON.stringify(table).length + JSON.stringify(likelihood).length).toBeLessThan(2_000_000);
  });
});
