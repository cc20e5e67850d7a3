import type { ObservationFields } from '@/lib/observations/types';

export type ImportSource = 'blahake' | 'artportalen' | 'ebird' | 'darwinCore' | 'spreadsheet' | 'nameList';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  /** Index 0 is row 1. Empty rows are kept, so that row numbers match the user's spreadsheet. */
  rows: string[][];
}

export type ObservationValues = Omit<ObservationFields, 'isShared'>;

export interface ImportedObservation extends ObservationValues {
  /** The same row of the same file has the same id on every device. */
  id: string;
  isShared: false;
  /** Only the app's own export carries timestamps. */
  createdAt?: string;
  updatedAt?: string;
}

export type SkipReason =
  | 'missingSpecies'
  | 'unknownSpecies'
  | 'notInGuide'
  | 'notBird'
  | 'hybrid'
  | 'unidentified'
  | 'domestic'
  | 'ambiguousName'
  | 'uncertain'
  | 'notFound'
  | 'notTicked'
  | 'outsideSweden'
  | 'dateInvalid'
  | 'dateInFuture'
  | 'dateTooEarly'
  | 'countInvalid'
  | 'countTooLarge'
  | 'noteTooLong'
  | 'placeNameTooLong'
  | 'coordinatesInvalid'
  | 'unlabelledValues';

export interface RowProblem {
  reason: SkipReason;
  /** The offending cell, where the reason concerns one. */
  value?: string;
}

export interface SkippedRow extends RowProblem {
  rowNumber: number;
  /** Set when more than one sheet was read. */
  sheetName?: string;
  /** The species as the file names it. */
  name: string;
  /** For `ambiguousName`: the row as each species that it can mean. All candidates have the same id. */
  candidates?: ImportedObservation[];
}

export interface ParsedObservationFile {
  source: ImportSource;
  observations: ImportedObservation[];
  skippedRows: SkippedRow[];
  /** Headers in a birder's own spreadsheet that were not understood. */
  ignoredColumns: string[];
  /** Sheets without a species column. */
  ignoredSheets: string[];
}

export interface ParseOptions {
  /** The user's answer to an `ambiguousDateOrder` error. */
  dateOrder?: DateOrder;
  /** `YYYY-MM-DD`; later dates are skipped, and a two-digit year is not after it. Defaults to 2049-12-31. */
  today?: string;
  /** Called with 0 to 1 between batches of rows. It is awaited, so that the caller can let the UI render. */
  onProgress?: (fraction: number) => void | Promise<void>;
}
