import Papa from 'papaparse';

import { findHeader } from './findHeader';
import { ImportError } from './ImportError';
import { MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT } from './limits';
import type { Sheet } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 100_000;

function decodeText(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark is often valid UTF-8, with NUL characters.
  if (bytes.includes(0)) throw new ImportError('wrongEncoding');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('wrongEncoding', {}, { cause: error });
  }
}

/** The delimiter is the one that yields the most known column names. Counting separators fails on titles and decimal commas. */
function findDialect(text: string, newline: '\n' | '\r') {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(
      Papa.parse<string[]>(leadingText, { delimiter, newline, preview: MAX_HEADER_ROW_COUNT }).data,
    );
    return header ? [{ delimiter, header }] : [];
  }).sort((first, second) => second.header.knownColumnCount - first.header.knownColumnCount)[0];
}

/** Splits delimited text into cells. A file without a header is read as one cell a line. */
export function readTextSheet(bytes: Uint8Array): Sheet {
  const text = decodeText(bytes);
  // Splitting on LF also reads CRLF and mixed line endings, because cells are trimmed later.
  const newline = text.includes('\n') ? '\n' : '\r';
  const dialect = findDialect(text, newline);
  const hasOneColumn = !dialect || dialect.header.cellCount === 1;
  const rows: string[][] = [];
  let filledRowCount = 0;

  Papa.parse<string[]>(text, {
    delimiter: hasOneColumn ? '\0' : dialect.delimiter,
    newline,
    // Darwin Core text is unquoted, so a quotation mark in it is data.
    fastMode: hasOneColumn || (dialect.header.source === 'darwinCore' && dialect.delimiter === '\t') || undefined,
    step: ({ data, errors }) => {
      if (errors.length > 0) throw new ImportError('malformedQuotes', { rowNumber: rows.length + 1 });
      rows.push(data);
      if (data.some((cell) => cell.trim())) filledRowCount += 1;
      if (filledRowCount > MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT || rows.length > MAX_ROW_COUNT * 5) {
        throw new ImportError('tooManyRows');
      }
    },
  });
  return { name: null, rows };
}
