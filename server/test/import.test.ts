import fc from 'fast-check';
import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { PushDispatcher } from '../src/alerts/push-dispatcher.js';
import { snapToGrid } from '../src/common/geography.js';
import { ImportService } from '../src/sightings/import/import.service.js';
import { type Occurrence, type OccurrenceLine, readOccurrences } from '../src/sightings/import/read-occurrences.js';
import { IngestionService } from '../src/sightings/ingestion.service.js';
import { catalog, getSpeciesId, HOME, TODAY } from './support/factories.js';
import { createOccurrence, formatOccurrenceFile } from './support/occurrence-file.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();
const SEED = 20_260_510;

function importStream(chunks: Iterable<string | Buffer>) {
  const { dataSource, nest, clock } = app;
  const service = new ImportService(dataSource, catalog, nest.get(IngestionService), nest.get(PushDispatcher), clock);
  return service.importOccurrences(() => Readable.from(chunks));
}

function importOccurrences(...occurrences: Partial<Occurrence>[]) {
  return importStream([formatOccurrenceFile(occurrences.map((fields) => createOccurrence(fields)))]);
}

function getScientificName(speciesId: string): string | undefined {
  return catalog.findSpecies(speciesId)?.scientificName;
}

describe('importing occurrences', () => {
  it('publishes an occurrence in the feed', async () => {
    await importOccurrences({ locality: 'Dammen "Lilla' });

    expect(await app.api.listSightings()).toMatchObject([
      { speciesId: 'parus-major', observedOn: TODAY, ...HOME, placeName: 'Dammen "Lilla', count: 2 },
    ]);
  });

  it('reads numbers as a spreadsheet rewrites them', async () => {
    await importOccurrences({ decimalLatitude: '59,3293', decimalLongitude: '18,0686', individualCount: '50.0' });

    expect(await app.api.listSightings()).toMatchObject([{ ...HOME, count: 50 }]);
  });

  it('changes nothing when the file is imported again', async () => {
    await importOccurrences({ occurrenceID: 'a' });

    expect(await importOccurrences({ occurrenceID: 'a' })).toMatchObject({ acceptedCount: 1, changedCount: 0 });
  });

  it('applies the last correction of an occurrence', async () => {
    await importOccurrences({ occurrenceID: 'a', individualCount: '9' });

    await importOccurrences({ occurrenceID: 'a', individualCount: '5' }, { occurrenceID: 'a', individualCount: '3' });

    expect(await app.api.listSightings()).toMatchObject([{ count: 3 }]);
  });

  it('withdraws a sighting whose identification has become uncertain', async () => {
    await importOccurrences({ occurrenceID: 'a' });

    await importOccurrences({ occurrenceID: 'a', identificationQualifier: '?' });

    expect(await app.api.listSightings()).toEqual([]);
  });

  it('withdraws a sighting that has been corrected to a species outside the catalogue', async () => {
    await importOccurrences({ occurrenceID: 'a' });

    await importOccurrences({ occurrenceID: 'a', scientificName: 'Spheniscus demersus' });

    expect(await app.api.listSightings()).toEqual([]);
  });

  it('alerts to a report although a report of the same bird is retracted later in the file', async () => {
    const subscriber = await app.api.createSubscriber();
    const rarity = { scientificName: getScientificName(getSpeciesId('rare')) };

    await importOccurrences(
      { ...rarity, occurrenceID: 'a' },
      { ...rarity, occurrenceID: 'b', locality: 'Skeppsholmen' },
      { ...rarity, occurrenceID: 'a', identificationQualifier: '?' },
    );

    expect(await subscriber.listAlerts()).toMatchObject([{ placeName: 'Skeppsholmen' }]);
  });

  it.each([
    ['a subspecies', { scientificName: 'Larus argentatus argentatus' }, 'larus-argentatus'],
    ['a name with its author', { scientificName: 'Parus major Linnaeus, 1758' }, 'parus-major'],
    ['a Dyntaxa id', { scientificName: '', taxonID: 'urn:lsid:dyntaxa.se:Taxon:103055' }, 'emberiza-citrinella'],
    ['a former name', { scientificName: 'Corvus cornix' }, 'corvus-corone'],
    ["a name beside another checklist's id", { taxonID: '103055' }, 'parus-major'],
  ])('maps %s to its species', async (_title, fields, speciesId) => {
    await importOccurrences(fields);

    expect(await app.api.listSightings()).toMatchObject([{ speciesId }]);
  });

  it.each([
    ['2026-05-09', '2026-05-09'],
    ['2026-05-08/2026-05-10', '2026-05-08'],
    ['2026-05-09T23:30:00', '2026-05-09'],
    ['2026-05-09T22:30:00Z', '2026-05-10'],
    ['2026-05-09T23:30:00+02:00/2026-05-10T01:00:00+02:00', '2026-05-09'],
  ])('reads eventDate %s as %s', async (eventDate, observedOn) => {
    await importOccurrences({ eventDate });

    expect(await app.api.listSightings()).toMatchObject([{ observedOn }]);
  });

  it.each([
    ['absent', { occurrenceStatus: 'Absent' }],
    ['absent', { individualCount: '0' }],
    ['uncertain', { identificationQualifier: 'cf.' }],
    ['uncertain', { identificationRemarks: 'Uncertain determination' }],
    ['uncertain', { scientificName: 'Sterna hirundo/paradisaea' }],
    ['hybrid', { scientificName: 'Larus argentatus x marinus', taxonRank: '' }],
    ['not a bird', { scientificName: 'Bufo bufo', class: 'Amphibia' }],
    ['unknown species', { scientificName: 'Struthio camelus' }],
    ['missing id', { occurrenceID: '' }],
    ['invalid date', { eventDate: '05/09/2026' }],
    ['future date', { eventDate: '2026-05-12' }],
    ['too old', { eventDate: '2026-04-10' }],
    ['invalid position', { decimalLatitude: '' }],
    ['invalid position', { decimalLatitude: '6580822' }],
    ['wrong field count', { locality: 'a\tb' }],
  ])('skips and reports as %s: %j', async (reason, fields) => {
    const report = await importOccurrences({}, fields);

    expect(report.acceptedCount).toBe(1);
    expect(report.skipped).toEqual({ [reason]: { count: 1, firstLineNumber: 3 } });
  });

  it('generalizes the position and place name of a sensitive species', async () => {
    const species = catalog.species.find(({ sensitiveGridKm }) => sensitiveGridKm === 25);

    await importOccurrences({ scientificName: species?.scientificName, occurrenceID: 'source-record' });

    const sightings = await app.api.listSightings();
    expect(sightings).toMatchObject([{ ...snapToGrid(HOME, 25), placeName: 'Stockholm' }]);
    expect(JSON.stringify(sightings)).not.toMatch(/source-record|59\.3293/);
  });

  it('alerts to a rarity at the end of a large file before the unusual birds at its start', async () => {
    const subscriber = await app.api.createSubscriber({ level: 'unusual_and_rare' });
    const unusual = Array.from({ length: 10 }, (_, index) => getSpeciesId('unusual', index));
    const speciesIds = [...unusual, ...Array<string>(2500).fill('parus-major'), getSpeciesId('rare')];

    await importOccurrences(...speciesIds.map((id) => ({ scientificName: getScientificName(id) })));

    expect((await subscriber.listAlerts()).map(({ speciesId }) => speciesId)).toContain(getSpeciesId('rare'));
  });

  it('stores nothing when the stream fails part way', async () => {
    function* generateChunks() {
      yield formatOccurrenceFile(Array.from({ length: 2500 }, () => createOccurrence()));
      throw new Error('Read failure');
    }

    await expect(importStream(generateChunks())).rejects.toThrow('Read failure');

    expect(await app.api.listSightings()).toEqual([]);
  });

  it('names the missing columns of a file in another format', async () => {
    await expect(importStream(['occurrenceID,scientificName\n'])).rejects.toThrow(/lacks occurrenceID.*tab-separated/);
  });

  it('accepts or skips a line with any text in any field', async () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\0', '1e999', 'constructor'),
    );
    const arbitrary = fc
      .tuple(fc.constantFrom(...Object.keys(createOccurrence())), textArbitrary)
      .map(([term, text]) => ({ [term]: text.replace(/[\r\n]/g, '') }));

    const report = await importOccurrences(...fc.sample(arbitrary, { seed: SEED, numRuns: 1000 }));

    const skippedCount = Object.values(report.skipped).reduce((sum, { count }) => sum + count, 0);
    expect(report.acceptedCount + skippedCount).toBe(1000);
  });
});

describe('reading an occurrence file', () => {
  it('returns the written values for any line ending, byte order mark and chunk size', async () => {
    const localityArbitrary = fc.string({ unit: 'grapheme' }).map((text) => text.replace(/[\t\r\n]/g, '').trim());
    const fileArbitrary = fc.record({
      localities: fc.array(fc.oneof(localityArbitrary, fc.constantFrom('"', '"a', 'a"b"'))),
      lineEnding: fc.constantFrom('\n', '\r\n'),
      byteOrderMark: fc.constantFrom('', '\ufeff'),
      chunkSize: fc.integer({ min: 1, max: 200 }),
    });

    const property = fc.asyncProperty(fileArbitrary, async ({ localities, lineEnding, byteOrderMark, chunkSize }) => {
      const occurrences = localities.map((locality) => createOccurrence({ locality }));
      const bytes = Buffer.from(byteOrderMark + formatOccurrenceFile(occurrences, lineEnding));
      const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
        bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
      );

      const lines: OccurrenceLine[] = [];
      for await (const line of readOccurrences(Readable.from(chunks))) lines.push(line);

      expect(lines).toEqual(occurrences.map((occurrence, index) => ({ lineNumber: index + 2, occurrence })));
    });

    await fc.assert(property, { seed: SEED });
  });
});
