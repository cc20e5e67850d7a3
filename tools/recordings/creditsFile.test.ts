import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseCredits, type CreditRow } from './creditsFile';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 200 };
const VALID_ROW: CreditRow = {
  file: 'talgoxe.wav',
  scientific_name: 'Parus major',
  type: 'song',
  recordist: 'Test Recordist',
  licence: 'CC BY 4.0',
  source: 'xeno-canto',
  page_url: 'https://xeno-canto.org/1',
};
const COLUMN_NAMES = Object.keys(VALID_ROW) as (keyof CreditRow)[];
const HEADER = COLUMN_NAMES.join('\t');

function formatRow(overrides: Record<string, string> = {}): string {
  return Object.values({ ...VALID_ROW, ...overrides }).join('\t');
}

function parseLines(...lines: string[]) {
  return parseCredits(Buffer.from(lines.join('\n')));
}

describe('parseCredits', () => {
  it('reads back any recordists, in any column order, quoting and line ending', () => {
    const recordistArbitrary = fc
      .string({ unit: fc.constantFrom(...'aZåÖéДΣ ,;"\'/#©🐦'), minLength: 1 })
      .map((text) => text.trim())
      .filter(Boolean);
    const fileArbitrary = fc.record({
      recordists: fc.array(recordistArbitrary, { maxLength: 5 }),
      columnNames: fc.shuffledSubarray(COLUMN_NAMES, { minLength: COLUMN_NAMES.length }),
      lineEnding: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      byteOrderMark: fc.constantFrom('', '\uFEFF'),
      isQuoted: fc.boolean(),
    });

    fc.assert(
      fc.property(fileArbitrary, ({ recordists, columnNames, lineEnding, byteOrderMark, isQuoted }) => {
        const rows = recordists.map((recordist) => ({ ...VALID_ROW, recordist }));
        const formatField = (text: string) =>
          isQuoted || text.startsWith('"') ? `"${text.replaceAll('"', '""')}"` : text;
        const records = [columnNames, ...rows.map((row) => columnNames.map((name) => row[name]))];
        const text = records.map((fields) => fields.map(formatField).join('\t')).join(lineEnding);

        expect(parseCredits(Buffer.from(byteOrderMark + text))).toMatchObject(rows.map((row) => ({ row })));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads a valid row after any line without quotes', () => {
    const lineArbitrary = fc.array(fc.string()).map((fields) => fields.join('\t').replaceAll('"', ''));

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        expect(parseLines(HEADER, line, formatRow()).at(-1)).toEqual({ lineNumber: 3, row: VALID_ROW });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads an empty type as unspecified', () => {
    expect(parseLines(HEADER, formatRow({ type: '' }))).toMatchObject([{ row: { type: 'unspecified' } }]);
  });

  it('reads a no-break space in a scientific name as a space', () => {
    expect(parseLines(HEADER, formatRow({ scientific_name: 'Parus\u00A0major' }))).toMatchObject([{ row: VALID_ROW }]);
  });

  it('accepts a header in title case with the American spelling of licence', () => {
    const header = 'File\tScientific name\tType\tRecordist\tLicense\tSource\tPage URL';

    expect(parseLines(header, formatRow())).toEqual([{ lineNumber: 2, row: VALID_ROW }]);
  });

  it.each([
    ['licence', 'CC BY-NC-ND 4.0'],
    ['licence', 'All rights reserved'],
    ['recordist', ''],
    ['type', 'whistle'],
    ['file', '../outside.wav'],
    ['page_url', 'https://example.org/1'],
  ])('reports %s "%s" with its line number', (columnName, value) => {
    expect(parseLines(HEADER, formatRow({ [columnName]: value }))).toEqual([
      { lineNumber: 2, error: expect.stringContaining(`${columnName}: `) },
    ]);
  });

  it('names a missing column', () => {
    expect(() => parseLines(HEADER.replace('recordist', 'author'))).toThrow('exactly one of each: recordist');
  });

  it('rejects an empty file', () => {
    expect(() => parseLines()).toThrow('the file is empty');
  });

  it('rejects text that is not UTF-8', () => {
    const bytes = Buffer.from(`${HEADER}\n${formatRow({ recordist: 'Å' })}`, 'latin1');

    expect(() => parseCredits(bytes)).toThrow('save it as UTF-8');
  });
});
