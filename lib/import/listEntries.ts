import type { Header } from './findHeader';
import { createRow, type Row } from './parseRow';
import type { SpeciesMatcher } from './speciesMatcher';
import type { Sheet } from './types';

export interface Entry {
  rowNumber: number;
  row: Row;
  /** The row holds values that no header describes, so importing it would drop or misplace them. */
  hasUnlabelledValues: boolean;
}

const NAME_LIST_HEADER = { columns: { commonName: 0 }, source: 'nameList' } as const;
const LIST_MARKER_PATTERN = /^(\d+[.):]?\s+|\d+[.)]|[-–*•✓✔]\s*)/;

export function isEmptyRow(cells: readonly string[]): boolean {
  return cells.every((cell) => !cell.trim());
}

export function listTableEntries(sheet: Sheet, header: Header): Entry[] {
  return sheet.rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || isEmptyRow(cells)) return [];
    const hasUnlabelledValues = !isEmptyRow(cells.slice(header.cellCount));
    return [{ rowNumber: rowIndex + 1, row: createRow(cells, header), hasUnlabelledValues }];
  });
}

/** Reads a sheet without a header as species names, one or more a row. */
export function listNameEntries(sheet: Sheet, firstRowIndex: number, matchSpecies: SpeciesMatcher): Entry[] {
  const findSpeciesKey = (commonName: string) => {
    const match = matchSpecies({ commonName });
    return 'speciesIds' in match ? match.speciesIds.join() : null;
  };

  return sheet.rows.flatMap((cells, rowIndex) => {
    if (rowIndex < firstRowIndex) return [];
    const createEntry = (name: string, hasUnlabelledValues = false): Entry => ({
      rowNumber: rowIndex + 1,
      row: createRow([name], NAME_LIST_HEADER),
      hasUnlabelledValues,
    });
    const names = cells
      .flatMap((cell) => cell.split(/[;\t|]|,(?! ?(?:underart|rasen|ssp))/i))
      .map((name) => name.replace(/"/g, '').trim().replace(LIST_MARKER_PATTERN, ''))
      .filter(Boolean);
    const [firstName] = names;
    if (!firstName) return [];

    const speciesKeys = names.map(findSpeciesKey);
    const speciesName = names.find((_, index) => speciesKeys[index]);
    if (!speciesName) return [createEntry(names.join(', '))];
    // A date or count beside a name belongs to a table, whose columns cannot be told without a header.
    const speciesCount = new Set(speciesKeys.filter(Boolean)).size;
    if (names.some((name) => /\d/.test(name)) || (speciesCount === 1 && speciesKeys.includes(null))) {
      return [createEntry(speciesName, true)];
    }
    return speciesCount === 1 ? [createEntry(speciesName)] : names.map((name) => createEntry(name));
  });
}
