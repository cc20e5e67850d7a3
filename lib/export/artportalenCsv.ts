import type { Coordinates } from '@/lib/catalog/types';
import type { CalendarDate } from '@/lib/dates';
import { hasCoordinates } from '@/lib/geography';
import { isInSweden, SWEREF_99_TM } from '@/lib/import/swedishGeography';
import type { Observation } from '@/lib/observations/types';
import { capitalizeText, compareStrings } from '@/lib/text';

import { type CsvCell, type DecimalSeparator, formatCsv } from './csv';
import type { SpeciesNames } from './observationsCsv';

export const ARTPORTALEN_MAX_ROW_COUNT = 2000;
const MAX_LOCALITY_LENGTH = 75;
/** The app does not record a position's accuracy, and Artportalen requires one for a new locality. */
const ACCURACY = '100 m';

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
  return Array.from({ length: Math.ceil(reportable.length / ARTPORTALEN_MAX_ROW_COUNT) }, (_, batchIndex) =>
    reportable.slice(batchIndex * ARTPORTALEN_MAX_ROW_COUNT, (batchIndex + 1) * ARTPORTALEN_MAX_ROW_COUNT),
  );
}

/** Rows are pasted into Artportalen as tab-separated lines, so a cell can hold neither a tab nor a line break. */
function formatSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function formatPosition({ lat, lng }: Coordinates) {
  const { x, y } = SWEREF_99_TM.forward({ x: lng, y: lat });
  return { Ost: Math.round(x), Nord: Math.round(y), Noggrannhet: ACCURACY };
}

export function formatArtportalenCsv(
  batch: readonly ReportableObservation[],
  speciesById: ReadonlyMap<string, SpeciesNames>,
  decimalSeparator: DecimalSeparator,
): string {
  const rows = batch.map((observation) => {
    // Of "tamduva / klippduva", Artportalen knows the first name.
    const [speciesName = ''] = (speciesById.get(observation.speciesId)?.swedishName ?? observation.speciesId).split(
      ' / ',
    );
    const position = hasCoordinates(observation) ? formatPosition(observation) : null;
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
