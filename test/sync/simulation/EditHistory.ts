import assert from 'node:assert/strict';

/** A slow response shifts a clock sample. This is above the slowest simulated one, and below the smallest skew. */
const LATENCY_TOLERANCE_MS = 30_000;

export interface Edit {
  recordId: string;
  /** Unique to this edit. Null for a deletion. */
  label: string | null;
  /** The range of true times that sync may assign to the edit. It is one instant unless the clock was set. */
  earliestMs: number;
  latestMs: number;
}

/** What the users did, and from that, which final states are correct. It shares no code with the sync engine. */
export class EditHistory {
  private readonly edits: Edit[] = [];
  private readonly replacedLabels = new Set<string>();
  private readonly syncedTimesByLabel = new Map<string, number>();

  /** `replacedLabel` is the version that the device showed when the edit was made. */
  addEdit(edit: Edit, replacedLabel: string | undefined): void {
    this.edits.push(edit);
    if (replacedLabel !== undefined) this.replacedLabels.add(replacedLabel);
  }

  addSyncedVersion(label: string, updatedAt: string): void {
    this.syncedTimesByLabel.set(label, Date.parse(updatedAt));
  }

  /** Asserts that each synced edit has its true time, also one that a later edit has replaced. */
  assertEditTimes(): void {
    for (const edit of this.edits) {
      const syncedMs = edit.label === null ? undefined : this.syncedTimesByLabel.get(edit.label);
      if (syncedMs === undefined) continue;
      assert.ok(
        syncedMs >= edit.earliestMs - LATENCY_TOLERANCE_MS && syncedMs <= edit.latestMs + LATENCY_TOLERANCE_MS,
        `updatedAt ${syncedMs} is outside the range of the edit ${JSON.stringify(edit)}.`,
      );
    }
  }

  /** In order of creation. */
  listRecordIds(): string[] {
    return [...new Set(this.edits.map(({ recordId }) => recordId))];
  }

  /** Asserts that each record is in the state of an edit that no other edit is known to follow. */
  assertFinalState(labelsById: ReadonlyMap<string, string>): void {
    const recordIds = this.listRecordIds();
    for (const recordId of labelsById.keys()) assert.ok(recordIds.includes(recordId), `No edit created ${recordId}.`);

    for (const recordId of recordIds) {
      const edits = this.edits.filter((edit) => edit.recordId === recordId);
      const lastKnownEditMs = Math.max(...edits.map(({ earliestMs }) => earliestMs));
      const expectedLabels = edits
        .filter(({ label, latestMs }) => latestMs >= lastKnownEditMs && !(label && this.replacedLabels.has(label)))
        .map(({ label }) => label);
      const actualLabel = labelsById.get(recordId) ?? null;
      assert.ok(
        expectedLabels.includes(actualLabel),
        `Expected one of ${JSON.stringify(expectedLabels)} but found ${actualLabel}. Edits: ${JSON.stringify(edits)}`,
      );
    }
  }
}
