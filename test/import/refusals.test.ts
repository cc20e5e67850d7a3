import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { ImportError } from '@/lib/import/ImportError';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '@/lib/import/limits';
import { parseObservationFile } from '@/lib/import/parseObservationFile';

import { createWorkbook } from './createWorkbook';
import { readFixture } from './support';

describe('refused files', () => {
  it.each<[string, string, () => Uint8Array]>([
    ['an empty file', 'emptyFile', () => strToU8('\n \n')],
    ['Windows-1252 text', 'wrongEncoding', () => Buffer.from('Art\nBlåmes', 'latin1')],
    ['UTF-16 text', 'wrongEncoding', () => Buffer.from('Art\nTalgoxe', 'utf16le')],
    ['a legacy workbook', 'unsupportedFormat', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
    ['a truncated workbook', 'corruptFile', () => readFixture('artportalen.xlsx').slice(0, 2000)],
    ['an unclosed quote', 'malformedQuotes', () => strToU8('Art,Kommentar\nTalgoxe,"Sjöng\nTrana,')],
    ['a table without a header', 'missingHeader', () => strToU8('Talgoxe;2024-05-03\nTrana;2024-04-02')],
    ['a file about something else', 'noSpeciesColumn', () => strToU8('Vara,Pris\nMjölk,18')],
    ['a file over 50 MB', 'fileTooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    [
      'an archive over 50 MB when unpacked',
      'fileTooLarge',
      () => zipSync({ 'a.csv': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 }),
    ],
    ['text of 200,001 rows', 'tooManyRows', () => strToU8(`Art,Antal\n${'Korp,1\n'.repeat(MAX_ROW_COUNT + 1)}`)],
    [
      'a workbook of 201,000 rows',
      'tooManyRows',
      () => createWorkbook({ Blad: Array.from({ length: 201_000 }, () => []) }),
    ],
  ])('refuses %s with %s', async (_, code, createBytes) => {
    await expect(parseObservationFile(createBytes(), 'birds')).rejects.toMatchObject({ code });
  });

  it('raises nothing but an ImportError for a damaged file', async () => {
    const fixtureArbitrary = fc.constantFrom('artportalen.xlsx', 'ebird.csv', 'spreadsheet.csv', 'names.txt');
    const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 127 })), { maxLength: 6 });

    await fc.assert(
      fc.asyncProperty(fixtureArbitrary, editsArbitrary, async (fileName, edits) => {
        const bytes = readFixture(fileName);
        for (const [index, byte] of edits) bytes[index % bytes.length] = byte;

        const outcome = await parseObservationFile(bytes, fileName).catch((error: unknown) => error);

        expect(outcome instanceof Error && !(outcome instanceof ImportError)).toBe(false);
      }),
      { seed: 8, numRuns: 100 },
    );
  });
});
