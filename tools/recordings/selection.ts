import { z } from 'zod';

import { RECORDING_TYPES, type RecordingType } from '../../lib/recordings/types';
import { licenseSchema, manifestSchema, type ManifestEntry } from './manifest';
import { normalizeRecordist } from './recordist';
import { findSpeciesId, type NamedSpecies } from './speciesNames';

export const candidateSchema = z.object({
  scientific_name: z.string(),
  source: z.enum(['xeno-canto', 'commons']),
  id_or_title: z.string(),
  type: z.string(),
  quality: z.string(),
  length_seconds: z.string(),
  recordist: z.string(),
  licence: z.string(),
  country: z.string(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** Recordings that a list keyed by the archives' species names attributes to another taxon, or lacks. */
export const ADDITIONAL_CANDIDATES: Candidate[] = [
  {
    scientific_name: 'Corvus cornix',
    source: 'commons',
    id_or_title: 'File:Corvus cornix.ogg',
    type: 'call',
    quality: '',
    length_seconds: '5',
    recordist: 'Oona Räisänen',
    licence: 'Public domain',
    country: '',
  },
];

const TAGS_BY_TYPE: Record<RecordingType, string[]> = {
  song: ['song', 'canto', 'display', 'flight song'],
  call: ['call', 'flight call', 'alarm call', 'nocturnal flight call'],
  drumming: ['drumming'],
  unspecified: ['', 'sound', 'uncertain'],
};
const ATYPICAL_SOUND_PATTERN = /begging|nestling|imitation|aberrant|subsong|plastic song|silent-song/i;
const QUALITY_SCORES: Record<string, number> = { A: 3, B: 1, C: -2 };
const NORDIC_COUNTRIES = ['Sweden', 'Norway', 'Finland', 'Denmark', 'Estonia'];
const NEARBY_COUNTRIES = ['Germany', 'Poland', 'Netherlands', 'Belgium', 'France', 'United Kingdom', 'Ireland'];
/** The archives file European Red-rumped Swallows under the name of the Asian species, from which they were split. */
const RED_RUMPED_SWALLOW_COUNTRIES = ['Portugal', 'Spain', 'Italy', 'Greece'];

/** Selects at most one recording for each species and type, in the order of `catalog`. */
export function selectRecordings(candidates: readonly Candidate[], catalog: readonly NamedSpecies[]): ManifestEntry[] {
  const usableCandidates = candidates
    .filter(({ licence, type }) => licenseSchema.safeParse(licence).success && !ATYPICAL_SOUND_PATTERN.test(type))
    .map((candidate) => ({ ...candidate, speciesId: findSpeciesId(getTaxonName(candidate), catalog) }));
  const entries = catalog.flatMap(({ id }) =>
    selectForSpecies(usableCandidates.filter(({ speciesId }) => speciesId === id)).map(({ type, candidate }) => ({
      speciesId: id,
      type,
      source: candidate.source,
      sourceId: candidate.id_or_title,
      recordist: normalizeRecordist(candidate.recordist),
      license: candidate.licence,
    })),
  );
  manifestSchema.parse(entries);
  return entries;
}

function getTaxonName({ scientific_name: name, country }: Candidate): string {
  return name === 'Cecropis daurica' && RED_RUMPED_SWALLOW_COUNTRIES.includes(country) ? 'Cecropis rufula' : name;
}

function selectForSpecies(candidates: Candidate[]): { type: RecordingType; candidate: Candidate }[] {
  const selections: { type: RecordingType; candidate: Candidate }[] = [];
  for (const type of RECORDING_TYPES) {
    if (type === 'unspecified' && selections.length > 0) break;
    const [candidate] = candidates
      .filter((other) => hasType(other, type) && !selections.some((selection) => selection.candidate === other))
      .sort((first, second) => scoreCandidate(second, type) - scoreCandidate(first, type));
    if (candidate) selections.push({ type, candidate });
  }
  return selections;
}

function hasType(candidate: Candidate, type: RecordingType): boolean {
  return candidate.type.split(',').some((tag) => TAGS_BY_TYPE[type].includes(tag.trim()));
}

/** A recording of one type outranks any mixed one, because the excerpt of a mixed recording can hold either type. */
function scoreCandidate(candidate: Candidate, type: RecordingType): number {
  const isMixed = RECORDING_TYPES.some((otherType) => otherType !== type && hasType(candidate, otherType));
  const isShort = candidate.length_seconds !== '' && Number(candidate.length_seconds) < 8;
  return (
    (isMixed ? -20 : 0) +
    (isShort ? -2 : 0) +
    (QUALITY_SCORES[candidate.quality] ?? 0) +
    (NORDIC_COUNTRIES.includes(candidate.country) ? 4 : 0) +
    (NEARBY_COUNTRIES.includes(candidate.country) ? 2 : 0) +
    (candidate.licence.includes('NC') ? 0 : 1)
  );
}
