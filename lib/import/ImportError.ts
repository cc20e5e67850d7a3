export type ImportErrorCode =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'emptyFile'
  | 'unsupportedFormat'
  | 'corruptFile'
  | 'wrongEncoding'
  | 'malformedQuotes'
  | 'missingHeader'
  | 'noSpeciesColumn'
  | 'ambiguousDateOrder';

export interface ImportErrorParameters {
  rowNumber?: number;
  value?: string;
}

const MESSAGES: Record<ImportErrorCode, string> = {
  fileTooLarge: 'File size, packed or unpacked, exceeds the limit of 50 MB',
  tooManyRows: 'Row count exceeds the limit of 200,000 rows',
  emptyFile: 'File is empty',
  unsupportedFormat: 'File format is not xlsx, CSV, text or a zip archive of one CSV file',
  corruptFile: 'Workbook or zip archive is corrupt',
  wrongEncoding: 'Text encoding is not UTF-8',
  malformedQuotes: 'Quoted CSV field is not closed',
  missingHeader: 'Table has no header row that names its species column',
  noSpeciesColumn: 'File has no species column and no known species name',
  ambiguousDateOrder: 'Date order is ambiguous; pass dateOrder or write dates as YYYY-MM-DD',
};

/** A reason to refuse a whole file. The UI translates `code` and `parameters`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly parameters: ImportErrorParameters = {},
    options?: ErrorOptions,
  ) {
    const details = Object.entries(parameters).map(([name, value]) => `${name}=${value}`);
    super([MESSAGES[code], ...details].join('; '), options);
    this.name = 'ImportError';
  }
}
