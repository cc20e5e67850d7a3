import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { RECORDING_PUBLISHERS, RECORDING_TYPES } from '../../lib/recordings/types';
import { getErrorMessage } from './errors';
import { licenseSchema } from './manifest';
import { normalizeRecordist } from './recordist';

const textSchema = z
  .string({ error: 'is missing' })
  .min(1, 'is empty')
  .regex(/^[^\t\r\n]*$/, 'contains a tab or line break; check for an unbalanced quote');

const PAGE_URL_PATTERNS = {
  'xeno-canto': /^https:\/\/(www\.)?xeno-canto\.org\/\d+$/,
  commons: /^https:\/\/commons\.wikimedia\.org\/wiki\/File(:|%3A)./,
  other: /^https:\/\//,
};

const rowSchema = z.object({
  file: textSchema.refine(
    (file) => !path.isAbsolute(file) && !file.split(/[\\/]/).includes('..'),
    'must be a relative path inside the directory',
  ),
  scientific_name: textSchema.transform((name) => name.replace(/\s+/g, ' ')),
  type: z
    .string()
    .transform((type) => type.toLowerCase() || 'unspecified')
    .pipe(z.enum(RECORDING_TYPES)),
  recordist: textSchema.transform(normalizeRecordist),
  licence: licenseSchema,
  source: z.string().toLowerCase().pipe(z.enum(RECORDING_PUBLISHERS)),
  page_url: z.url(),
});
const COLUMN_NAMES = Object.keys(rowSchema.shape);

const creditSchema = rowSchema.refine((row) => PAGE_URL_PATTERNS[row.source].test(row.page_url), {
  path: ['page_url'],
  error: 'must be the https URL of the recording’s page at its source',
});

export type CreditRow = z.infer<typeof creditSchema>;
export type CreditLine = { lineNumber: number } & ({ row: CreditRow } | { error: string });

/** Parses `credits.tsv`. An unreadable file or header throws; an invalid row is returned with its error. */
export function parseCredits(bytes: Uint8Array): CreditLine[] {
  let hasHeader = false;
  const lines = parse<CreditLine, Record<string, string>>(decodeUtf8(bytes), {
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: (header: string[]) => {
      hasHeader = true;
      return parseHeader(header);
    },
    on_record: (record, { lines: lineNumber }) => {
      const result = creditSchema.safeParse(
        Object.fromEntries(COLUMN_NAMES.map((name) => [name, record[name]?.trim() ?? ''])),
      );
      return result.success ? { lineNumber, row: result.data } : { lineNumber, error: getErrorMessage(result.error) };
    },
  });
  if (!hasHeader) throw new Error('the file is empty');
  return lines;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error('the file is not UTF-8; save it as UTF-8 text', { cause: error });
  }
}

function parseHeader(header: string[]): string[] {
  const names = header.map((name) => name.trim().toLowerCase().replace(/[ -]/g, '_').replace('license', 'licence'));
  const invalidNames = COLUMN_NAMES.filter((expected) => names.filter((name) => name === expected).length !== 1);
  if (invalidNames.length > 0) {
    throw new Error(
      `the first line must be a tab-separated header with exactly one of each: ${invalidNames.join(', ')}`,
    );
  }
  return names;
}
