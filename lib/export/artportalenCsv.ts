import type { Coordinates } from '@/lib/catalog/types';
import type { CalendarDate } from '@/lib/dates';
import { hasCoordinates } from '@/lib/geography';
import { isInSweden, SWEREF_99_TM } from '@/lib/import/swedishGeography';
import type { Observation } from '@/lib/observations/types';
import { capitalizeText, compareStrings } from '@/lib/text';

import { type CsvCell, type DecimalSeparator, formatCsv } from './csv';
import type { SpeciesNames } from './observationsCsv';

const MAX_ROW_COUNT = 2000;
const MAX_LOCALITY_LENGTH = 75;
/** Artportalen requires an accuracy for a new locality. The app records none, so it follows from the position's origin. */
const ACCURACY_METERS = { point: 100, site: 1000, town: 5000 };

/** The columns of Artportalen's import template, version 4.17. */
// prettier-ignore
const COLUMNS = [
  'Artnamn', 'Antal', 'Ålder-Stadium', 'Kön', 'Aktivitet', 'Metod', 'Lokalnamn', 'Huvudlokal', 'Ost', 'Nord',
  'Noggrannhet', 'Diffusion', 'Startdatum', 'Starttid', 'Slutdatum', 'Sluttid', 'Publik kommentar',
  'Intressant kommentar', 'Privat kommentar', 'Ej återfunnen', 'Andrahand', 'Osäker artbestämning', 'Ospontan',
  'Biotop', 'Biotop-beskrivning', 'Artbestämd av', 'Artbestämd av (fritext)', 'Bestämningsår',
  'Beskrivning artbestämning', 'Bekräftad av', 'Bekräftad av (fritext)', 'Bekräftelseår', 'Länk till BOLD/GenBank',
  'Dölj fyndet t.o.m.', ...Array<'Med-observatör'>(10).fill('Med-observatör'), 'Externid', 'Ej funnen',
] as const;

export interface ArtportalenCatalog {
  findSpecies(speciesId: string): SpeciesNames | undefined;
  sites: readonly Coordinates[];
  towns: readonly Coordinates[];
}

export type ReportableObservation = Observation & { observedOn: CalendarDate };

function isReportable(observation: Observation): observation is ReportableObservation {
  const hasSwedishPlace = hasCoordinates(observation) ? isInSweden(observation) : Boolean(observation.placeName.trim());
  return observation.observedOn !== null && hasSwedishPlace;
}

/** Splits the observations that have a date and a place in Sweden into batches that Artportalen accepts, oldest first. */
export function batchForArtportalen(observations: readonly Observation[]): ReportableObservation[][] {
  const reportable = observations
    .filter(isReportable)
    .sort((first, second) => compareStrings(first.observedOn, second.observedOn));
  return Array.from({ length: Math.ceil(reportable.length / MAX_ROW_COUNT) }, (_, batchIndex) =>
    reportable.slice(batchIndex * MAX_ROW_COUNT, (batchIndex + 1) * MAX_ROW_COUNT),
  );
}

/** Rows are pasted into Artportalen as tab-separated lines, so a cell can hold neither a tab nor a line break. */
function formatSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a function that gives a position's accuracy. A chosen site or town has exactly the catalogue's coordinates. */
function createAccuracyLookup({ sites, towns }: ArtportalenCatalog): (position: Coordinates) => number {
  const createKey = ({ lat, lng }: Coordinates) => `${lat},${lng}`;
  const accuracyByKey = new Map([
    ...sites.map((site) => [createKey(site), ACCURACY_METERS.site] as const),
    ...towns.map((town) => [createKey(town), ACCURACY_METERS.town] as const),
  ]);
  return (position) => accuracyByKey.get(createKey(position)) ?? ACCURACY_METERS.point;
}

function formatPosition({ lat, lng }: Coordinates, accuracyMeters: number) {
  const { x, y } = SWEREF_99_TM.forward({ x: lng, y: lat });
  return { Ost: Math.round(x), Nord: Math.round(y), Noggrannhet: `${accuracyMeters} m` };
}

export function formatArtportalenCsv(
  batch: readonly ReportableObservation[],
  catalog: ArtportalenCatalog,
  decimalSeparator: DecimalSeparator,
): string {
  const getAccuracyMeters = createAccuracyLookup(catalog);
  const rows = batch.map((observation) => {
    const swedishName = catalog.findSpecies(observation.speciesId)?.swedishName ?? observation.speciesId;
    // Of "tamduva / klippduva", Artportalen knows the first name.
    const [speciesName = ''] = swedishName.split(' / ');
    const position = hasCoordinates(observation) ? formatPosition(observation, getAccuracyMeters(observation)) : null;
    const locality = formatSingleLine(observation.placeName) || `N ${position?.Nord} O ${position?.Ost}`;
    const cells: Partial<Record<(typeof COLUMNS)[number], CsvCell>> = {
      Artnamn: capitalizeText(speciesName),
      Antal: observation.count,
      Lokalnamn: Array.from(locality).slice(0, MAX_LOCALITY_LENGTH).join(''),
      ...position,
      Startdatum: observation.observedOn,
      Slutdatum: observation.observedOn,
      'Privat kommentar': formatSingleLine(observation.note),
    };
    return COLUMNS.map((column) => cells[column] ?? null);
  });
  return formatCsv([COLUMNS, ...rows], decimalSeparator);
}
