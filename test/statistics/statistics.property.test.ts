import fc from 'fast-check';

import { getAxisMaximum } from '@/lib/statistics/chartScale';
import { countSpeciesPerYear, summarizeObservations } from '@/lib/statistics/statistics';
import { computeTrend } from '@/lib/statistics/trends';

import { historyArbitrary } from '../support/historyArbitraries';

const TODAY = '2026-05-15';
const RARE_SPECIES_ID = 'aethia-psittacula';
const yearArbitrary = fc.constantFrom(null, 2023, 2025, 2026);

const countDistinct = (values) => new Set(values).size;
const countSpecies = (observations) => countDistinct(observations.map(({ speciesId }) => speciesId));
const selectYear = (observations, year) =>
  observations.filter(({ observedOn }) => year === null || observedOn?.startsWith(String(year)));
const formatMonthKey = ({ year, month }) => `${year}-${String(month).padStart(2, '0')}`;
const getMonthKey = ({ observedOn }) => observedOn?.slice(0, 7) ?? '';

function assertForAllHistories(assertion) {
  fc.assert(fc.property(historyArbitrary, yearArbitrary, assertion), { seed: 5, numRuns: 300 });
}

it('totals species, observations, rarities and places', () => {
  assertForAllHistories((allObservations, year) => {
    const observations = selectYear(allObservations, year);
    const siteIds = observations.flatMap(({ siteId }) => siteId ?? []);
    const placeNames = observations.flatMap(({ siteId, placeName }) => (siteId === null && placeName ? placeName : []));

    const summary = summarizeObservations(allObservations, year, new Set([RARE_SPECIES_ID]));

    expect([summary.speciesCount, summary.observationCount, summary.rarities.length, summary.places.length]).toEqual([
      countSpecies(observations),
      observations.length,
      observations.filter(({ speciesId }) => speciesId === RARE_SPECIES_ID).length,
      countDistinct(siteIds) + countDistinct(placeNames),
    ]);
  });
});

it('counts the species at each site', () => {
  assertForAllHistories((observations, year) => {
    const place = summarizeObservations(observations, year, new Set()).places.find(({ siteId }) => siteId === 'takern');

    expect(place?.speciesCount ?? 0).toBe(
      countSpecies(selectYear(observations, year).filter(({ siteId }) => siteId === 'takern')),
    );
  });
});

it('accumulates species up to the current month, from the past ticks in the all-years view', () => {
  assertForAllHistories((observations, year) => {
    const { months, cumulativeCounts } = computeTrend(observations, year, TODAY);

    const elapsedMonthKeys = months.map(formatMonthKey).filter((monthKey) => monthKey <= TODAY);
    expect(cumulativeCounts).toEqual(
      elapsedMonthKeys.map((monthKey) =>
        countSpecies(selectYear(observations, year).filter((observation) => getMonthKey(observation) <= monthKey)),
      ),
    );
  });
});

it('counts a species as new only in the month of its first observation ever', () => {
  assertForAllHistories((observations, year) => {
    const { months, newSpeciesCounts } = computeTrend(observations, year, TODAY);

    expect(newSpeciesCounts).toEqual(
      months
        .map(formatMonthKey)
        .map(
          (monthKey) =>
            countSpecies(observations.filter((observation) => getMonthKey(observation) <= monthKey)) -
            countSpecies(observations.filter((observation) => getMonthKey(observation) < monthKey)),
        ),
    );
  });
});

it("ends last year's curve at last year's total", () => {
  assertForAllHistories((observations) => {
    const { previousYearCounts } = computeTrend(observations, 2026, TODAY);

    expect(previousYearCounts?.at(-1) ?? 0).toBe(countSpecies(selectYear(observations, 2025)));
  });
});

it('counts the species of every year, with zero for a year without observations', () => {
  assertForAllHistories((observations) => {
    const totals = countSpeciesPerYear(observations);

    const getCount = (year) => totals.find((total) => total.year === year)?.speciesCount ?? 0;
    const years = [2023, 2024, 2025, 2026];
    expect(years.map(getCount)).toEqual(years.map((year) => countSpecies(selectYear(observations, year))));
  });
});

it('gives every chart an even axis maximum that reaches its largest value', () => {
  fc.assert(
    fc.property(fc.nat(1000), (value) => getAxisMaximum(value) >= value && getAxisMaximum(value) % 2 === 0),
    { seed: 5 },
  );
});
