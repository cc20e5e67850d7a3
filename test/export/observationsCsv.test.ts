import fc from 'fast-check';

import { formatObservationsCsv } from '@/lib/export/observationsCsv';
import type { Observation } from '@/lib/observations/types';
import { findSpecies, getAllSpecies } from '@/services/catalog';

import { createStoredObservation, parseText, TODAY } from '../import/support';

const SWEDISH = { language: 'sv', decimalSeparator: ',' } as const;
const ENGLISH = { language: 'en', decimalSeparator: '.' } as const;

describe('formatObservationsCsv', () => {
  it('uses semicolons and decimal commas for a Swedish locale', () => {
    expect(formatObservationsCsv([createStoredObservation({ lng: -3.7 })], findSpecies, SWEDISH)).toContain(
      '\r\ntalgoxe;Great Tit;Parus major;2024-05-03;2;Djurgården;59,3265;-3,7;',
    );
  });

  it('uses commas and decimal points for an English locale', () => {
    expect(formatObservationsCsv([createStoredObservation()], findSpecies, ENGLISH)).toContain(
      ',2,Djurgården,59.3265,18.1152,',
    );
  });

  it('starts with the byte-order mark by which Excel recognizes UTF-8', () => {
    expect(formatObservationsCsv([], findSpecies, SWEDISH)).toMatch(/^\uFEFFSvenskt namn;/);
  });

  it.each(['=1+1', '+46', '-5 grader', '@hemma'])('keeps the note %j from being evaluated', (note) => {
    expect(formatObservationsCsv([createStoredObservation({ note })], findSpecies, ENGLISH)).toContain(`,'${note},`);
  });

  it('returns the same records, unshared, when the export is imported', async () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: fc.constantFrom(...`'"=+-@;,\t\r\n å🐦a1\uFEFF`), maxLength: 12 }),
      fc.string({ unit: 'grapheme', maxLength: 12 }),
    );
    const timestampArbitrary = fc
      .date({ min: new Date('1900-01-01'), max: new Date(TODAY), noInvalidDate: true })
      .map((date) => date.toISOString());
    // Adding zero turns -0 into 0, which is how it is written.
    const createAxisArbitrary = (limit: number) =>
      fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
    const positionArbitrary = fc.option(fc.record({ lat: createAxisArbitrary(90), lng: createAxisArbitrary(180) }));
    const fieldsArbitrary = fc.record({
      id: fc.uuid({ version: 4 }),
      speciesId: fc.constantFrom(...getAllSpecies().map(({ id }) => id)),
      observedOn: fc.option(timestampArbitrary.map((timestamp) => timestamp.slice(0, 10))),
      siteId: fc.constantFrom(null, 'ottenby'),
      placeName: textArbitrary,
      count: fc.option(fc.integer({ min: 1, max: 9999 })),
      note: textArbitrary,
      isShared: fc.boolean(),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
    });
    const observationArbitrary = fc
      .tuple(fieldsArbitrary, positionArbitrary)
      .map(([fields, position]): Observation =>
        createStoredObservation({ ...fields, lat: null, lng: null, ...position }),
      );
    const observationsArbitrary = fc.uniqueArray(observationArbitrary, { selector: (row) => row.id, maxLength: 15 });

    await fc.assert(
      fc.asyncProperty(observationsArbitrary, fc.constantFrom(SWEDISH, ENGLISH), async (observations, locale) => {
        const file = await parseText(formatObservationsCsv(observations, findSpecies, locale));

        expect(file.observations.map(createStoredObservation)).toEqual(
          observations.map((row) => ({ ...row, isShared: false })),
        );
      }),
      { seed: 8, numRuns: 150 },
    );
  });
});
