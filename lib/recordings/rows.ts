import type { Species } from '@/lib/catalog/types';

import { RECORDING_TYPES, type RecordingClip, type RecordingRow, type RecordingSources } from './types';

/**
 * Returns the player's rows for `species`: its bundled clips, then a link for each manifest recording without a clip.
 * A clip keeps its own credit, because a local import can supply a different recording for a manifest key.
 */
export function buildRecordingRows(
  species: Pick<Species, 'id' | 'soundKeys'>,
  clips: readonly RecordingClip[],
  sources: RecordingSources,
): RecordingRow[] {
  const clipRows = clips
    .filter((clip) => clip.speciesId === species.id)
    .map((clip): RecordingRow => ({ kind: 'clip', ...clip }));
  const linkRows = species.soundKeys.flatMap((key): RecordingRow[] => {
    const source = sources[key];
    const hasClip = clipRows.some((row) => row.key === key);
    return source && !hasClip ? [{ kind: 'link', key, ...source }] : [];
  });
  return [...clipRows.sort(compareByType), ...linkRows.sort(compareByType)];
}

function compareByType(first: RecordingRow, second: RecordingRow): number {
  return RECORDING_TYPES.indexOf(first.type) - RECORDING_TYPES.indexOf(second.type);
}
