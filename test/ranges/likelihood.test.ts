import table from '@/assets/catalog/likelihood.json';
import allSpecies from '@/assets/catalog/species.json';
import { getLikelihoods, isLikely } from '@/lib/ranges/likelihood';
import serverTable from '@/server/data/likelihood.json';

const STOCKHOLM = '01';
const SKANE = '12';
const NORRBOTTEN = '25';

describe('getLikelihoods', () => {
  it('converts a row to shares and omits empty fields', () => {
    const smallTable = { speciesIds: ['first', 'second', 'third'], rowsByArea: { SE: ['2500,,10'] } };

    expect(Object.fromEntries(getLikelihoods(smallTable, null, 1))).toEqual({ first: 0.025, third: 0.0001 });
  });

  it('uses all of Sweden for an unknown county', () => {
    expect(getLikelihoods(table, '99', 5)).toEqual(getLikelihoods(table, null, 5));
  });

  it.each([0, 13, 1.5])('rejects the month %d', (month) => {
    expect(() => getLikelihoods(table, null, month)).toThrow(RangeError);
  });
});

describe('the bundled likelihood', () => {
  it.each([
    ['parus-major', STOCKHOLM, 1, true],
    ['apus-apus', STOCKHOLM, 7, true],
    ['apus-apus', STOCKHOLM, 1, false],
    ['perisoreus-infaustus', NORRBOTTEN, 3, true],
    ['perisoreus-infaustus', SKANE, 3, false],
  ])('rates %s in county %s and month %d as likely: %s', (speciesId, countyCode, month, expected) => {
    expect(isLikely(getLikelihoods(table, countyCode, month).get(speciesId))).toBe(expected);
  });

  it('rates no rare species as likely in any county or month', () => {
    const rareIds = allSpecies.filter(({ rarityClass }) => rarityClass === 'rare').map(({ id }) => id);

    const likelyIds = Object.entries(table.rowsByArea).flatMap(([areaCode, rows]) =>
      rows.flatMap((_, index) => {
        const likelihoods = getLikelihoods(table, areaCode, index + 1);
        return rareIds.filter((id) => isLikely(likelihoods.get(id)));
      }),
    );

    expect(likelyIds).toEqual([]);
  });

  it('has twelve months for each of the 21 counties and for Sweden', () => {
    expect(Object.values(table.rowsByArea).map((rows) => rows.length)).toEqual(Array(22).fill(12));
  });

  it("equals the server's copy", () => {
    expect(serverTable).toEqual(table);
  });
});
