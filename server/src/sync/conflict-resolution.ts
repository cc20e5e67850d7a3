import { isTombstone, type VersionedRecord } from './dto/records.dto.js';

/**
 * The later `updatedAt` wins. On a tie a deletion beats a live record, and otherwise the stored record stays,
 * which makes a repeated upload a no-op. Timestamps are normalized UTC strings, so they compare as text.
 */
function isSupersededBy(stored: VersionedRecord, incoming: VersionedRecord): boolean {
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  return isTombstone(incoming) && !isTombstone(stored);
}

/** Returns the uploaded records that replace or add to `storedRecords`, at most one for each id. */
export function selectWinningUploads<Synced extends VersionedRecord>(
  storedRecords: Synced[],
  uploads: Synced[],
): Synced[] {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const winnersById = new Map<string, Synced>();
  for (const upload of uploads) {
    const current = winnersById.get(upload.id) ?? storedById.get(upload.id);
    if (!current || isSupersededBy(current, upload)) winnersById.set(upload.id, upload);
  }
  return [...winnersById.values()];
}
