import { strFromU8, zipSync } from 'fflate';

import { parseObservationFile } from '@/lib/import/parseObservationFile';

import { createWorkbook } from './createWorkbook';
import { parseFixture, parseText, readFixture } from './support';

describe('Artportalen workbook', () => {
  it('reads the observations below the title rows', async () => {
    const { observations } = await parseFixture('artportalen.xlsx');

    expect(observations).toMatchObject([
      { speciesId: 'parus-major', observedOn: '2024-05-03', count: 2, note: 'Sjöng\nVid bänken', isShared: false },
      { speciesId: 'corvus-corone', placeName: 'Djurgården', count: null },
    ]);
  });

  it('reports every other row with its number and reason', async () => {
    const { skippedRows } = await parseFixture('artportalen.xlsx');

    expect(skippedRows.map((row) => [row.rowNumber, row.reason])).toEqual([
      [6, 'ambiguousName'],
      [7, 'notBird'],
      [8, 'notFound'],
      [9, 'uncertain'],
      [10, 'hybrid'],
    ]);
  });

  it.each([
    ['Copenhagen', 12.57, 55.68],
    ['Oslo', 10.75, 59.91],
    ['Mariehamn', 19.94, 60.1],
    ['Bornholm', 14.9, 55.12],
  ])('skips a row from %s', async (placeName, lng, lat) => {
    const file = await parseText(
      `Artnamn,Lokalnamn,Ost,Nord,Startdatum\nTalgoxe,${placeName},${lng},${lat},2024-05-03`,
    );

    expect(file.skippedRows).toMatchObject([{ reason: 'outsideSweden' }]);
  });
});

describe('eBird', () => {
  it('reads the current layout, whose rows omit trailing fields', async () => {
    const file = await parseFixture('ebird.csv');

    expect(file.observations).toMatchObject([
      { speciesId: 'corvus-corone', count: null, observedOn: '2024-10-05', lat: 56.1968, lng: 16.3985 },
      { speciesId: 'branta-bernicla', count: 250, note: 'Heading south' },
    ]);
    expect(file.skippedRows.map((row) => row.reason)).toEqual(['unidentified', 'outsideSweden']);
  });

  it('reads the older layout with the month first', async () => {
    const { observations } = await parseFixture('ebird-legacy.csv');

    expect(observations).toMatchObject([{ speciesId: 'astur-gentilis', observedOn: '2016-09-04', note: 'Juvenile' }]);
  });

  it('reads the zip archive in which the file is downloaded', async () => {
    const archive = zipSync({ 'MyEBirdData.csv': readFixture('ebird.csv') });

    expect(await parseObservationFile(archive, 'ebird.zip')).toEqual(await parseFixture('ebird.csv'));
  });
});

describe('spreadsheet', () => {
  const cleanText = strFromU8(readFixture('spreadsheet.csv'));

  it('makes a past tick of a row without a date', async () => {
    const { observations } = await parseText(cleanText);

    expect(observations.at(-1)).toMatchObject({
      speciesId: 'aquila-chrysaetos',
      observedOn: null,
      lat: null,
      count: null,
    });
  });

  it.each<[string, (text: string) => string]>([
    ['semicolons and decimal commas', (text) => text.replace(/,(?! )/g, ';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['tabs', (text) => text.replace(/,(?! )/g, '\t')],
    ['a title', (text) => `Mina fåglar; våren, 2024\n\n${text}`],
    ['empty rows', (text) => text.replace(/\n/g, '\n\n,,,,,,\n')],
    ['upper-case names', (text) => text.replace(/^[^,]+|Datum|Antal/gm, (name) => name.toUpperCase())],
    ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['decomposed letters', (text) => text.normalize('NFD')],
    ['day-first dates', (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1')],
    ['month-first dates', (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
  ])('gives the same observations with %s', async (_, rewriteText) => {
    const [variant, clean] = [await parseText(rewriteText(cleanText)), await parseText(cleanText)];

    expect(variant.observations).toHaveLength(5);
    expect(variant.observations).toEqual(clean.observations);
  });

  it('keeps the birder’s own rows from abroad', async () => {
    const { observations } = await parseText('Art,Lat,Lng\nTalgoxe,40.4,-3.7');

    expect(observations).toMatchObject([{ lat: 40.4, lng: -3.7 }]);
  });

  it('names the columns that it does not understand', async () => {
    expect((await parseText('Art,Väder\nTalgoxe,Sol')).ignoredColumns).toEqual(['Väder']);
  });

  it('imports only the marked species of a checklist', async () => {
    const file = await parseText('Art;Kryss\nTalgoxe;x\nBlåmes;');

    expect(file.observations).toMatchObject([{ speciesId: 'parus-major' }]);
    expect(file.skippedRows).toMatchObject([{ reason: 'notTicked' }]);
  });

  it('skips a row with more cells than the header', async () => {
    expect((await parseText('Art,Lat,Lng\nTalgoxe,59,3,18,1')).skippedRows).toMatchObject([
      { reason: 'unlabelledValues' },
    ]);
  });

  it('reads every sheet that has a species column', async () => {
    const workbook = createWorkbook({
      Vår: [
        ['Art', 'Antal'],
        ['Talgoxe', 1],
      ],
      Höst: [
        ['Art', 'Antal'],
        ['Drake', 1],
      ],
      Summa: [['Totalt', 2]],
    });

    expect(await parseObservationFile(workbook, 'birds.xlsx')).toMatchObject({
      observations: [{ speciesId: 'parus-major' }],
      skippedRows: [{ sheetName: 'Höst', rowNumber: 2 }],
      ignoredSheets: ['Summa'],
    });
  });
});

describe('list of names', () => {
  it('makes a past tick of each name, in any of the three languages', async () => {
    const { observations } = await parseFixture('names.txt');

    expect(observations.map((row) => [row.speciesId, row.observedOn])).toEqual([
      ['parus-major', null],
      ['cyanistes-caeruleus', null],
      ['grus-grus', null],
      ['luscinia-svecica', null],
    ]);
  });

  it.each(['1. Talgoxe\n2. Trana', '- talgoxe\n- trana', 'talgoxe, trana', 'Talgoxe;Parus major\nTrana (Grus grus)'])(
    'reads %j as two species',
    async (text) => {
      expect((await parseText(text)).observations.map((row) => row.speciesId)).toEqual(['parus-major', 'grus-grus']);
    },
  );
});
