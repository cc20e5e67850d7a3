import type { CalendarDate } from '@/lib/dates';

import { findHeader } from './findHeader';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';
import { type Entry, isEmptyRow, listNameEntries, listTableEntries } from './listEntries';
import { createIdentityFactory, type IdentityFactory } from './observationIdentity';
import { inferDateOrder } from './parseDate';
import { type DateContext, getDateText, parseRow } from './parseRow';
import type { SpeciesMatcher } from './speciesMatcher';
import type { ImportedObservation, ParsedObservationFile, ParseOptions, Sheet, SkippedRow } from './types';

const PROGRESS_BATCH_SIZE = 1000;

interface ConversionContext extends DateContext {
  matchSpecies: SpeciesMatcher;
  createIdentity: IdentityFactory;
}

function convertEntry(
  { row, rowNumber, hasUnlabelledValues }: Entry,
  context: ConversionContext,
): ImportedObservation | SkippedRow {
  const commonName = row.get('commonName') || row.get('englishName');
  const [scientificName, taxonId, speciesId] = [row.get('scientificName'), row.get('taxonId'), row.get('speciesId')];
  const name = commonName || scientificName || taxonId || speciesId;
  if (hasUnlabelledValues) return { rowNumber, name, reason: 'unlabelledValues' };

  const match = context.matchSpecies({ speciesId, taxonId, commonName, scientificName });
  const values = parseRow(row, context);
  // A foreign species is better explained by where it was seen than by its absence from the guide.
  if ('reason' in values && values.reason === 'outsideSweden') return { rowNumber, name, ...values };
  if ('reason' in match) return { rowNumber, name, ...match };
  if ('reason' in values) return { rowNumber, name, ...values };

  // The id does not depend on the answer to an ambiguous name, so a second answer adds no second record.
  const { id, createdAt, updatedAt } = context.createIdentity(row, [...match.speciesIds].sort().join(), values);
  const { observedOn, lat, lng, siteId, placeName, count, note } = values;
  const candidates = match.speciesIds.map((matchedId): ImportedObservation => ({
    id,
    speciesId: matchedId,
    observedOn,
    lat,
    lng,
    siteId,
    placeName,
    count,
    note,
    isShared: false,
    createdAt,
    updatedAt,
  }));
  const [observation] = candidates;
  return observation && candidates.length === 1
    ? observation
    : { rowNumber, name, reason: 'ambiguousName', candidates };
}

function chooseDateOrder(entries: readonly Entry[], today: CalendarDate, options: ParseOptions) {
  if (entries[0]?.row.source === 'ebird' && entries.every(({ row }) => /^\d{2}-\d{2}-\d{4}$/.test(row.get('date')))) {
    // eBird's older layout is MM-DD-YYYY, unless a spreadsheet has rewritten it.
    if (entries.every(({ row }) => Number(row.get('date').slice(0, 2)) <= 12)) return 'monthFirst';
  }
  const dateCells = entries.map(({ row, rowNumber }) => ({ rowNumber, value: getDateText(row) }));
  return options.dateOrder ?? inferDateOrder(dateCells, today);
}

/** Selects the sheets with a species column, or else reads every sheet as a list of names. */
function selectTables(sheets: readonly Sheet[], matchSpecies: SpeciesMatcher) {
  const filledSheets = sheets.filter((sheet) => !sheet.rows.every(isEmptyRow));
  if (filledSheets.length === 0) throw new ImportError('emptyFile');

  const tables = filledSheets.map((sheet) => ({ sheet, header: findHeader(sheet.rows) }));
  const hasHeader = tables.some(({ header }) => header);
  return {
    ignoredSheets: tables.filter(({ header }) => hasHeader && !header).map(({ sheet }) => sheet.name ?? ''),
    tables: tables
      .filter(({ header }) => header || !hasHeader)
      .map(({ sheet, header }) => {
        if (header && (header.cellCount > 1 || header.columns.taxonId !== undefined)) {
          return { sheet, header, entries: listTableEntries(sheet, header) };
        }
        return { sheet, header: null, entries: listNameEntries(sheet, header ? header.rowIndex + 1 : 0, matchSpecies) };
      }),
  };
}

function assertIsNameList({ observations, skippedRows }: ParsedObservationFile): void {
  if (observations.length > 0 || skippedRows.some((row) => row.reason === 'ambiguousName')) return;
  if (skippedRows.some((row) => row.reason === 'unlabelledValues')) throw new ImportError('missingHeader');
  throw new ImportError('noSpeciesColumn');
}

/** Turns every non-empty row below a header into an observation or a skipped row. */
export async function convertSheets(
  sheets: readonly Sheet[],
  matchSpecies: SpeciesMatcher,
  options: ParseOptions & { today: CalendarDate },
): Promise<ParsedObservationFile> {
  const { tables, ignoredSheets } = selectTables(sheets, matchSpecies);
  const entryCount = tables.reduce((total, table) => total + table.entries.length, 0);
  if (entryCount > MAX_ROW_COUNT) throw new ImportError('tooManyRows');

  const result: ParsedObservationFile = {
    source: tables[0]?.header?.source ?? 'nameList',
    observations: [],
    skippedRows: [],
    ignoredColumns: [...new Set(tables.flatMap(({ header }) => header?.ignoredColumns ?? []))],
    ignoredSheets,
  };
  const createIdentity = createIdentityFactory();
  let convertedCount = 0;
  for (const { sheet, entries } of tables) {
    const { today } = options;
    const context = { today, matchSpecies, createIdentity, dateOrder: chooseDateOrder(entries, today, options) };
    for (const entry of entries) {
      const converted = convertEntry(entry, context);
      if (!('reason' in converted)) result.observations.push(converted);
      else result.skippedRows.push(tables.length > 1 ? { ...converted, sheetName: sheet.name ?? '' } : converted);
      convertedCount += 1;
      if (convertedCount % PROGRESS_BATCH_SIZE === 0) await options.onProgress?.(convertedCount / entryCount);
    }
  }
  if (tables.every(({ header }) => !header)) assertIsNameList(result);
  return result;
}
