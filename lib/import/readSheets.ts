import { ImportError } from './ImportError';
import { MAX_FILE_BYTES } from './limits';
import { readTextSheet } from './readTextSheet';
import { readWorkbook, unpackArchive } from './readWorkbook';
import type { Sheet } from './types';

const UNSUPPORTED_EXTENSION_PATTERN = /\.(pdf|docx?|rtf|numbers|pages|ods|jpe?g|png|heic|gz)$/i;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Compound file: a legacy .xls or a password-protected workbook. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Reads the cells of an xlsx workbook, a text file, or a zip archive of one text file (eBird's download). */
export async function readSheets(bytes: Uint8Array, fileName: string): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');
  if (UNSUPPORTED_EXTENSION_PATTERN.test(fileName) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError('unsupportedFormat');
  }
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return [readTextSheet(bytes)];

  const files = unpackArchive(bytes);
  if ('xl/workbook.xml' in files) return readWorkbook(files);

  const [textFile, ...otherFiles] = Object.entries(files).filter(([path]) =>
    /^(?!__MACOSX).*\.(csv|tsv|txt)$/i.test(path),
  );
  if (!textFile || otherFiles.length > 0) throw new ImportError('unsupportedFormat');
  return [readTextSheet(textFile[1])];
}
