import type { Observation } from '@/lib/observations/types';

import { createNameKey } from './nameKey';
import type { ImportedObservation, ObservationValues, ParsedObservationFile, SkippedRow } from './types';

export interface SpeciesQuestion {
  key: string;
  name: string;
  speciesIds: string[];
  rowCount: number;
}

/** Maps a question's key to a species id, or to null for "skip these rows". */
export type SpeciesAnswers = Readonly<Record<string, string | null>>;

export interface ImportPlan {
  observations: ImportedObservation[];
  newSpeciesIds: string[];
  pastTickCount: number;
  /** Rows that the user already has. */
  duplicateCount: number;
  /** Rows with only a species, which is already ticked or is ticked by another row. */
  redundantTickCount: number;
  skippedRows: SkippedRow[];
  questions: SpeciesQuestion[];
}

/** Coordinates count only without a place name, because a trip through another service rounds them. */
function createContentKey({ speciesId, observedOn, lat, lng, placeName, count, note }: ObservationValues): string {
  return [speciesId, observedOn, placeName || `${lat},${lng}`, count, note.replace(/\s+/g, ' ')].join('\0');
}

/** Removes rows that match an existing record by id or by content. Each existing record absorbs one row. */
function removeDuplicates(
  rows: readonly ImportedObservation[],
  existing: readonly Observation[],
): ImportedObservation[] {
  const rowIds = new Set(rows.map((row) => row.id));
  const existingIds = new Set(existing.map((observation) => observation.id));
  const unmatchedCounts = new Map<string, number>();
  for (const observation of existing) {
    if (rowIds.has(observation.id)) continue;
    const key = createContentKey(observation);
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }
  return rows.filter((row) => {
    if (existingIds.has(row.id)) return false;
    const key = createContentKey(row);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount === 0;
  });
}

function hasOnlySpecies({ observedOn, lat, placeName, count, note }: ObservationValues): boolean {
  return observedOn === null && lat === null && placeName === '' && count === null && note === '';
}

/** Removes the rows with only a species that add no tick. As past ticks, they would precede the species' first date. */
function removeRedundantTicks(
  rows: readonly ImportedObservation[],
  existingSpeciesIds: ReadonlySet<string>,
): ImportedObservation[] {
  const tickedSpeciesIds = new Set(existingSpeciesIds);
  for (const row of rows) if (!hasOnlySpecies(row)) tickedSpeciesIds.add(row.speciesId);
  return rows.filter((row) => {
    if (!hasOnlySpecies(row)) return true;
    const isNewTick = !tickedSpeciesIds.has(row.speciesId);
    tickedSpeciesIds.add(row.speciesId);
    return isNewTick;
  });
}

/** Decides what importing `file` would add to the `existing` observations. */
export function planImport(
  file: Pick<ParsedObservationFile, 'source' | 'observations' | 'skippedRows'>,
  existing: readonly Observation[],
  answers: SpeciesAnswers = {},
): ImportPlan {
  const existingIds = new Set(existing.map((observation) => observation.id));
  const rows = [...file.observations];
  const skippedRows: SkippedRow[] = [];
  const questions = new Map<string, SpeciesQuestion>();

  for (const skippedRow of file.skippedRows) {
    const { name, candidates = [] } = skippedRow;
    // A row that an earlier import settled is not asked about again.
    let resolvedRow = candidates.find((candidate) => existingIds.has(candidate.id));
    if (!resolvedRow && candidates.length > 0) {
      const speciesIds = candidates.map((candidate) => candidate.speciesId);
      const key = [createNameKey(name), ...speciesIds].join(':');
      questions.set(key, { key, name, speciesIds, rowCount: (questions.get(key)?.rowCount ?? 0) + 1 });
      resolvedRow = candidates.find((candidate) => candidate.speciesId === answers[key]);
    }
    if (resolvedRow) rows.push(resolvedRow);
    else skippedRows.push(skippedRow);
  }

  const newRows = removeDuplicates(rows, existing);
  const tickedSpeciesIds = new Set(existing.map((observation) => observation.speciesId));
  // A backup is restored record for record.
  const observations = file.source === 'blahake' ? newRows : removeRedundantTicks(newRows, tickedSpeciesIds);
  return {
    observations,
    newSpeciesIds: [...new Set(observations.map((row) => row.speciesId))].filter((id) => !tickedSpeciesIds.has(id)),
    pastTickCount: observations.filter((row) => row.observedOn === null).length,
    duplicateCount: rows.length - newRows.length,
    redundantTickCount: newRows.length - observations.length,
    skippedRows,
    questions: [...questions.values()],
  };
}
