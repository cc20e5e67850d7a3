import fc from 'fast-check';

import { getListProgress } from '@/lib/lists/tickLists';

import { createCustomList, createObservation } from '../support/factories';
import { dateArbitrary, historyArbitrary, SITE, SPECIES_IDS } from '../support/historyArbitraries';

const CATALOG = { allSpeciesIds: SPECIES_IDS, findSite: () => SITE };
const OPTIONS = { seed: 5, numRuns: 500 };

const listArbitrary = fc
  .record({
    startDate: fc.option(dateArbitrary, { freq: 2 }),
    endDate: fc.option(dateArbitrary, { freq: 2 }),
    siteId: fc.constantFrom(null, SITE.id),
    speciesIds: fc.option(fc.subarray(SPECIES_IDS, { minLength: 1 }), { freq: 2 }),
  })
  .map(createCustomList);

/** For each species of `observations`, its earliest date, where a past tick is the empty string. */
function getExpectedTickDates(observations) {
  const getDates = (speciesId) =>
    observations.filter((observation) => observation.speciesId === speciesId).map(({ observedOn }) => observedOn ?? '');
  return Object.fromEntries(observations.map(({ speciesId }) => [speciesId, getDates(speciesId).sort()[0]]));
}

function getTickDates(definition, observations) {
  const { ticks } = getListProgress(definition, observations, CATALOG);
  return Object.fromEntries([...ticks].map(([speciesId, { observedOn }]) => [speciesId, observedOn ?? '']));
}

it('ticks a custom list from exactly the observations that match every filter', () => {
  fc.assert(
    fc.property(historyArbitrary, listArbitrary, (observations, list) => {
      const matches = observations
        .filter(({ observedOn }) => !list.startDate || (observedOn && observedOn >= list.startDate))
        .filter(({ observedOn }) => !list.endDate || (observedOn && observedOn <= list.endDate))
        .filter(({ distanceKm }) => !list.siteId || (distanceKm !== null && distanceKm <= 2))
        .filter(({ speciesId }) => !list.speciesIds || list.speciesIds.includes(speciesId));

      expect(getTickDates({ kind: 'custom', list }, observations)).toEqual(getExpectedTickDates(matches));
    }),
    OPTIONS,
  );
});

it('ticks a top list from the life list', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.subarray(SPECIES_IDS), (observations, speciesIds) => {
      const matches = observations.filter(({ speciesId }) => speciesIds.includes(speciesId));

      expect(getTickDates({ kind: 'top', topListId: 'top100', speciesIds }, observations)).toEqual(
        getExpectedTickDates(matches),
      );
    }),
    OPTIONS,
  );
});

it('ticks a year list from the observations of that year', () => {
  fc.assert(
    fc.property(historyArbitrary, (observations) => {
      const matches = observations.filter(({ observedOn }) => observedOn?.startsWith('2025'));

      expect(getTickDates({ kind: 'year', year: 2025 }, observations)).toEqual(getExpectedTickDates(matches));
    }),
    OPTIONS,
  );
});

it('keeps a species from a newer release on the life list', () => {
  const progress = getListProgress({ kind: 'life' }, [createObservation({ speciesId: 'avis-nova' })], CATALOG);

  expect(progress.speciesIds).toEqual([...SPECIES_IDS, 'avis-nova']);
});
