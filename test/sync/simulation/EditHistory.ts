import assert from 'node:assert/strict';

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

  /** `replacedLabel` is the version that the device showed when the edit was made. */
  addEdit(edit: Edit, replacedLabel: string | undefined): void {
    this.edits.push(edit);
    if (replacedLabel !== undefined) this.replacedLabels.add(replacedLabel);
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
