import { MAX_HEADER_ROW_COUNT } from './limits';
import { createNameKey } from './nameKey';
import type { ImportSource } from './types';

/** Header names for each field, most preferred first. They are compared by `createNameKey`. */
const COLUMN_NAMES = {
  commonName:
    'artnamn, svenskt namn, svenskt artnamn, swedish name, common name, vernacular name, art, arter, fågelart, fågelarter, ' +
    'fågel, fåglar, fågelnamn, species, species name, bird, birds, bird name, svenska, taxon, namn, name',
  englishName: 'engelskt namn, english name, engelska, english',
  scientificName:
    'vetenskapligt namn, vetenskapligt artnamn, vetenskapligt, vet namn, scientific name, latinskt namn, latin name, latin',
  taxonId: 'taxon id, dyntaxa id',
  speciesId: 'art id, species id',
  recordId: 'occurrence id, submission id, id',
  date:
    'startdatum, datum, date, event date, observed on, observation date, observationsdatum, obsdatum, fynddatum, ' +
    'kryssdatum, start date, date seen, first seen, första obs, första observation, datum och tid, date time, när',
  year: 'år, year',
  month: 'månad, month',
  day: 'dag, day',
  count: 'antal, count, individual count, antal individer, antal ex, individer, quantity, number, how many',
  placeName:
    'lokalnamn, lokal, plats, platsnamn, fyndplats, location, location name, locality, place, place name, site, ' +
    'site name, huvudlokal, ort, var',
  siteId: 'lokal id, site id',
  north: 'latitud, latitude, lat, decimal latitude, breddgrad, nord, norr, nordkoordinat, northing, north, n',
  east: 'longitud, longitude, lng, lon, long, decimal longitude, längdgrad, ost, öst, ostkoordinat, östkoordinat, easting, east, e, o',
  x: 'x, x koordinat',
  y: 'y, y koordinat',
  position: 'koordinater, koordinat, coordinates, position, gps',
  note:
    'anteckning, anteckningar, kommentar, kommentarer, publik kommentar, notering, noteringar, note, notes, comment, ' +
    'comments, observation details, species comments, occurrence remarks, remarks, övrigt',
  privateNote: 'privat kommentar',
  country: 'country code, country, land',
  region: 'state province',
  notRefound: 'ej återfunnen',
  notFound: 'ej funnen',
  occurrenceStatus: 'occurrence status',
  uncertain: 'osäker artbestämning, osäker bestämning, osäker, uncertain',
  ticked: 'kryss, kryssad, sedd, seen, ticked, tick',
  createdAt: 'skapad, created at',
  updatedAt: 'ändrad, updated at',
} as const;

export type Field = keyof typeof COLUMN_NAMES;
export type Columns = Partial<Record<Field, number>>;

export interface Header {
  rowIndex: number;
  cellCount: number;
  knownColumnCount: number;
  columns: Columns;
  source: ImportSource;
  ignoredColumns: string[];
}

const FIELDS_BY_KEY = new Map(
  (Object.keys(COLUMN_NAMES) as Field[]).flatMap((field) =>
    COLUMN_NAMES[field].split(', ').map((name, rank) => [createNameKey(name), { field, rank }] as const),
  ),
);
const SPECIES_FIELDS: Field[] = ['commonName', 'englishName', 'scientificName', 'taxonId', 'speciesId'];

/** Drops a unit or remark, as in "Nord (SWEREF 99 TM)". */
function createHeaderKey(cell: string): string {
  return createNameKey(cell.replace(/\([^()]*\)|\[[^[\]]*\]|sweref ?99( ?tm)?|rt ?90|wgs ?84|[/:*]/gi, ''));
}

function detectSource(keys: readonly string[], columns: Columns): ImportSource {
  if (columns.speciesId !== undefined && columns.recordId !== undefined) return 'blahake';
  if (keys.includes('submissionid')) return 'ebird';
  if (keys.includes('eventdate') && keys.includes('occurrenceid')) return 'darwinCore';
  if (keys.includes('startdatum') && (keys.includes('lokalnamn') || keys.includes('taxonid'))) return 'artportalen';
  return 'spreadsheet';
}

function parseHeader(cells: readonly string[], rowIndex: number): Header | null {
  const keys = cells.map(createHeaderKey);
  const columns: Columns = {};
  const ranks: Partial<Record<Field, number>> = {};
  keys.forEach((key, columnIndex) => {
    const match = FIELDS_BY_KEY.get(key);
    if (!match || match.rank >= (ranks[match.field] ?? Infinity)) return;
    columns[match.field] = columnIndex;
    ranks[match.field] = match.rank;
  });
  if (SPECIES_FIELDS.every((field) => columns[field] === undefined)) return null;

  const knownColumnCount = Object.keys(columns).length;
  if (columns.date !== undefined || columns.month === undefined || columns.day === undefined) {
    delete columns.year;
    delete columns.month;
    delete columns.day;
  }
  const source = detectSource(keys, columns);
  const usedIndexes = new Set(Object.values(columns));
  const unusedCells = cells.filter((cell, index) => !usedIndexes.has(index) && cell.trim()).map((cell) => cell.trim());
  return {
    rowIndex,
    cellCount: cells.length,
    knownColumnCount,
    columns,
    source,
    ignoredColumns: source === 'spreadsheet' ? unusedCells : [],
  };
}

/** Finds the leading row that names a species column and the most other columns. */
export function findHeader(rows: readonly string[][]): Header | null {
  let bestHeader: Header | null = null;
  for (const [rowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const header = parseHeader(cells, rowIndex);
    if (header && header.knownColumnCount > (bestHeader?.knownColumnCount ?? 0)) bestHeader = header;
  }
  return bestHeader;
}
