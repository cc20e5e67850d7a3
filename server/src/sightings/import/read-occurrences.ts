import { parse } from 'csv-parse';
import { pipeline, type Readable } from 'node:stream';

const REQUIRED_TERMS = ['occurrenceID', 'scientificName', 'eventDate', 'decimalLatitude', 'decimalLongitude'] as const;
const OPTIONAL_TERMS = [
  'taxonID',
  'taxonRank',
  'class',
  'kingdom',
  'occurrenceStatus',
  'individualCount',
  'identificationQualifier',
  'identificationRemarks',
  'identificationVerificationStatus',
  'locality',
  'municipality',
] as const;
const MAX_LINE_LENGTH = 1_000_000;

/** The Darwin Core terms that the import reads. A term that the file lacks is an empty string. */
export type Occurrence = Record<(typeof REQUIRED_TERMS | typeof OPTIONAL_TERMS)[number], string>;

export interface OccurrenceLine {
  lineNumber: number;
  /** Null when the line's field count differs from the header's, so its values may be in the wrong columns. */
  occurrence: Occurrence | null;
}

/** Streams the occurrence file of a Darwin Core Archive: UTF-8, tab-separated, unquoted, with a header line. */
export async function* readOccurrences(input: Readable): AsyncGenerator<OccurrenceLine> {
  const parser = parse({
    bom: true,
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: false,
    relax_column_count: true,
    max_record_size: MAX_LINE_LENGTH,
  });
  // An error of either stream ends the iteration below, so the callback has nothing to do.
  const lines: AsyncIterable<string[]> = pipeline(input, parser, () => {});

  let convertFields: ReturnType<typeof createFieldConverter> | undefined;
  let lineNumber = 0;
  for await (const fields of lines) {
    lineNumber += 1;
    if (fields.every((field) => field.trim() === '')) continue;
    if (convertFields) yield { lineNumber, occurrence: convertFields(fields) };
    else convertFields = createFieldConverter(fields);
  }
  if (!convertFields) throw new Error('The file is empty.');
}

function createFieldConverter(header: string[]): (fields: string[]) => Occurrence | null {
  const columnNames = header.map((name) => name.trim().toLowerCase());
  const getIndex = (term: string) => columnNames.indexOf(term.toLowerCase());
  const missingTerms = REQUIRED_TERMS.filter((term) => getIndex(term) < 0);
  if (missingTerms.length > 0) {
    throw new Error(
      `The header line lacks ${missingTerms.join(', ')}. ` +
        'Expected the occurrence file of a Darwin Core Archive: UTF-8, tab-separated and unquoted.',
    );
  }
  const columns = [...REQUIRED_TERMS, ...OPTIONAL_TERMS].map((term) => ({ term, index: getIndex(term) }));
  return (fields) => {
    if (fields.length !== header.length) return null;
    return Object.fromEntries(columns.map(({ term, index }) => [term, fields[index]?.trim() ?? ''])) as Occurrence;
  };
}
