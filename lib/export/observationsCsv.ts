import type { Language, Species } from '@/lib/catalog/types';
import type { Observation } from '@/lib/observations/types';

import { type DecimalSeparator, formatCsv } from './csv';

export type SpeciesNames = Pick<Species, 'swedishName' | 'englishName' | 'scientificName'>;

/** These names are part of the file format: `findHeader` recognizes both sets. */
// prettier-ignore
const HEADERS: Record<Language, string[]> = {
  sv: [
    'Svenskt namn', 'Engelskt namn', 'Vetenskapligt namn', 'Datum', 'Antal', 'Plats', 'Latitud', 'Longitud',
    'Anteckning', 'Delad', 'Lokal-id', 'Art-id', 'Id', 'Skapad', 'Ändrad',
  ],
  en: [
    'Swedish name', 'English name', 'Scientific name', 'Date', 'Count', 'Place', 'Latitude', 'Longitude',
    'Note', 'Shared', 'Site ID', 'Species ID', 'ID', 'Created at', 'Updated at',
  ],
};

export function formatObservationsCsv(
  observations: readonly Observation[],
  findSpecies: (speciesId: string) => SpeciesNames | undefined,
  { language, decimalSeparator }: { language: Language; decimalSeparator: DecimalSeparator },
): string {
  const rows = observations.map((observation) => {
    const species = findSpecies(observation.speciesId);
    return [
      species?.swedishName ?? null,
      species?.englishName ?? null,
      species?.scientificName ?? null,
      observation.observedOn,
      observation.count,
      observation.placeName,
      observation.lat,
      observation.lng,
      observation.note,
      Number(observation.isShared),
      observation.siteId,
      observation.speciesId,
      observation.id,
      observation.createdAt,
      observation.updatedAt,
    ];
  });
  return formatCsv([HEADERS[language], ...rows], decimalSeparator);
}
