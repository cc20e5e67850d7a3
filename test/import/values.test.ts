import sites from '@/assets/catalog/sites.json';
import { getDistanceKm, hasCoordinates } from '@/lib/geography';
import { parseObservationFile } from '@/lib/import/parseObservationFile';
import { isInSweden } from '@/lib/import/swedishGeography';

import { parseText } from './support';

function parseColumns(header: string, cells: string) {
  return parseText(`Art;${header}\nTalgoxe;${cells}`);
}

describe('dates', () => {
  it.each([
    '2024-05-03 07:30',
    '2024/5/3',
    '20240503',
    '240503',
    '3.5.2024',
    '3/5 2024',
    '3/5-24',
    '3 maj 2024',
    'May 3, 2024',
    '03-May-24',
    '45415',
  ])('reads %j', async (text) => {
    expect((await parseColumns('Datum', text)).observations).toMatchObject([{ observedOn: '2024-05-03' }]);
  });

  it('joins year, month and day columns', async () => {
    expect((await parseColumns('År;Månad;Dag', '2024;5;3')).observations).toMatchObject([{ observedOn: '2024-05-03' }]);
  });

  it.each([
    ['2024-02-30', 'dateInvalid'],
    ['1987', 'dateInvalid'],
    ['2026-06-02', 'dateInFuture'],
    ['1899-12-31', 'dateTooEarly'],
  ])('skips %j as %s', async (value, reason) => {
    expect((await parseColumns('Datum', value)).skippedRows).toMatchObject([{ reason, value }]);
  });

  it('gives the same result whatever the clock says', async () => {
    const parseAt = (now: string) => {
      jest.useFakeTimers({ now: new Date(now) });
      return parseObservationFile(Buffer.from('Art;Datum\nTalgoxe;2024-05-03\nTrana;3 maj 24'), 'birds.csv');
    };

    const results = [await parseAt('2001-01-01'), await parseAt('2030-01-01')];
    jest.useRealTimers();

    expect(results[0]).toEqual(results[1]);
  });

  it('names the row and value when the order is ambiguous', async () => {
    await expect(parseColumns('Datum', '03/05/2024')).rejects.toMatchObject({
      code: 'ambiguousDateOrder',
      parameters: { rowNumber: 2, value: '03/05/2024' },
    });
  });

  it('applies the order that the user chose', async () => {
    const { observations } = await parseText('Art;Datum\nTalgoxe;03/05/2024', { dateOrder: 'monthFirst' });

    expect(observations).toMatchObject([{ observedOn: '2024-03-05' }]);
  });
});

describe('counts', () => {
  it.each([
    ['noterad', null],
    ['X', null],
    ['', null],
    ['1 400', 1400],
    ['3,0', 3],
    ['12 ex', 12],
    ['9999', 9999],
  ])('reads %j as %j', async (text, count) => {
    expect((await parseColumns('Antal', text)).observations).toMatchObject([{ count }]);
  });

  it.each([
    ['10000', 'countTooLarge'],
    ['2,5', 'countInvalid'],
    ['-1', 'countInvalid'],
    ['0', 'notFound'],
  ])('skips %j as %s', async (text, reason) => {
    expect((await parseColumns('Antal', text)).skippedRows).toMatchObject([{ reason }]);
  });
});

describe('notes', () => {
  it('keeps a note of 1,000 code points', async () => {
    const note = '🐦'.repeat(1000);

    expect((await parseColumns('Kommentar', note)).observations).toMatchObject([{ note }]);
  });

  it('reports a longer note instead of cutting it', async () => {
    expect((await parseColumns('Kommentar', 'a'.repeat(1001))).skippedRows).toMatchObject([{ reason: 'noteTooLong' }]);
  });
});

describe('coordinates', () => {
  const stockholm = { lat: 59.33023, lng: 18.0592 };

  it.each([
    ['SWEREF 99 TM', 'Nord;Ost', '6580822;674032'],
    ['SWEREF 99 TM with grouped digits', 'Nord;Ost', '6 580 822;674 032'],
    ['RT90', 'Nord;Ost', '6580994;1628294'],
    ['RT90 with X as the northing', 'X;Y', '6580994;1628294'],
    ['degrees with X as the longitude', 'X;Y', '18,0592;59,33023'],
    ['degrees, minutes and seconds', 'Lat;Long', '59°19′48.8″N;18°3′33.1″E'],
    ['one cell', 'Koordinater', '59.33023, 18.0592'],
  ])('reads %s to within 5 m', async (_, header, cells) => {
    const { observations } = await parseColumns(header, cells);

    expect(observations.filter(hasCoordinates).map((row) => getDistanceKm(row, stockholm) < 0.005)).toEqual([true]);
  });

  it.each(['59,3;', '120;18', 'norr;öst'])('skips %j', async (cells) => {
    expect((await parseColumns('Lat;Lng', cells)).skippedRows).toMatchObject([{ reason: 'coordinatesInvalid' }]);
  });

  it('counts every site of the catalogue as Swedish', () => {
    expect(sites.filter((site) => !isInSweden(site)).map(({ name, lat, lng }) => [name, lat, lng])).toEqual([]);
  });
});
