import { randomUUID } from 'node:crypto';
import type { Occurrence } from '../../src/sightings/import/read-occurrences.js';
import { HOME, TODAY } from './factories.js';

export function createOccurrence(fields: Partial<Occurrence> = {}): Occurrence {
  return {
    occurrenceID: `urn:example:${randomUUID()}`,
    scientificName: 'Parus major',
    taxonID: '',
    taxonRank: 'Species',
    kingdom: 'Animalia',
    class: 'Aves',
    occurrenceStatus: 'Present',
    individualCount: '2',
    identificationQualifier: '',
    identificationRemarks: '',
    identificationVerificationStatus: 'Unvalidated',
    eventDate: `${TODAY} 07:00:00/${TODAY} 09:00:00`,
    decimalLatitude: String(HOME.lat),
    decimalLongitude: String(HOME.lng),
    locality: 'Kungsträdgården',
    municipality: 'Stockholm',
    ...fields,
  };
}

export function formatOccurrenceFile(occurrences: Occurrence[], lineEnding = '\n'): string {
  const lines = [Object.keys(createOccurrence()), ...occurrences.map((occurrence) => Object.values(occurrence))];
  return lines.map((fields) => fields.join('\t') + lineEnding).join('');
}
