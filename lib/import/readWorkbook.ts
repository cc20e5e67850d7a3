import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from './ImportError';
import { MAX_FILE_BYTES, MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT } from './limits';
import type { Sheet } from './types';

const ROW_END_TAG = strToU8('</row>');
/** The xlsx reader allocates every cell of a sheet's bounding range, however few hold a value. */
const MAX_RANGE_CELL_COUNT = 50_000_000;

/** Inflates a zip archive after checking the unpacked size that its directory declares. */
export function unpackArchive(bytes: Uint8Array): Unzipped {
  try {
    let unpackedByteCount = 0;
    unzipSync(bytes, {
      filter: ({ size, originalSize }) => {
        unpackedByteCount += Math.max(size, originalSize);
        return false;
      },
    });
    if (unpackedByteCount <= MAX_FILE_BYTES) return unzipSync(bytes);
  } catch (error) {
    throw new ImportError('corruptFile', {}, { cause: error });
  }
  throw new ImportError('fileTooLarge');
}

function countRows(sheetXml: Uint8Array): number {
  let rowCount = 0;
  // "w" is rare in sheet XML, so the native search for it skips most of the bytes.
  const anchorByte = 'w'.charCodeAt(0);
  const anchorOffset = ROW_END_TAG.indexOf(anchorByte);
  for (let index = sheetXml.indexOf(anchorByte); index >= 0; index = sheetXml.indexOf(anchorByte, index + 1)) {
    if (ROW_END_TAG.every((byte, offset) => sheetXml[index - anchorOffset + offset] === byte)) rowCount += 1;
  }
  return rowCount;
}

function countRangeCells(sheetXml: Uint8Array): number {
  const prologue = strFromU8(sheetXml.subarray(0, 4096), true);
  const [, columnLetters = '', rowCount = '0'] = /dimension ref="\w+:([A-Z]+)(\d+)"/.exec(prologue) ?? [];
  const columnCount = [...columnLetters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
  return columnCount * Number(rowCount);
}

function assertWithinLimits(files: Unzipped): void {
  let rowCount = 0;
  for (const [path, content] of Object.entries(files)) {
    if (!/^xl\/worksheets\/[^/]+\.xml$/.test(path)) continue;
    rowCount += countRows(content);
    if (rowCount > MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT) throw new ImportError('tooManyRows');
    if (countRangeCells(content) > MAX_RANGE_CELL_COUNT) throw new ImportError('fileTooLarge');
  }
}

/** A date cell has no time zone, and the reader returns it as UTC. */
function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString();
  return cell === null ? '' : String(cell);
}

export async function readWorkbook(files: Unzipped): Promise<Sheet[]> {
  assertWithinLimits(files);
  try {
    // The reader inflates large entries in a Web Worker, which Hermes lacks. Stored entries need none.
    const sheets = await readXlsxFile(zipSync(files, { level: 0 }), { trim: false });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(formatCell)) }));
  } catch (error) {
    throw new ImportError('corruptFile', {}, { cause: error });
  }
}
