import { randomUUID } from 'node:crypto';

import { createListInput, createObservationInput } from '../support/scenario';
import type { TestDevice } from '../support/TestDevice';
import type { VirtualClock } from '../support/VirtualClock';
import type { Edit, EditHistory } from './EditHistory';

/** A list's id starts with this character and an observation's never does. */
const LIST_ID_PREFIX = 'f';

export function createRecordId(kind: 'observation' | 'list'): string {
  return (kind === 'list' ? LIST_ID_PREFIX : '0') + randomUUID().slice(1);
}

/** Each edit stores a unique label: in an observation's `note`, and in a list's `siteId`. */
function listLabelledRecords({ records }: TestDevice) {
  return [
    ...records.observations.map((observation) => ({ ...observation, label: observation.note })),
    ...records.lists.map((list) => ({ ...list, label: list.siteId ?? '' })),
  ];
}

export function readLabels(device: TestDevice): Map<string, string> {
  return new Map(listLabelledRecords(device).map(({ id, label }) => [id, label]));
}

/** Edits records on one device, and enters each edit in the history. */
export class SimulatedUser {
  lastDeletedId: string | null = null;
  private editsSinceSync: Edit[] = [];
  private lastSyncMs = 0;
  private clockChangeCount = 0;

  constructor(
    readonly device: TestDevice,
    private readonly clock: VirtualClock,
    private readonly history: EditHistory,
  ) {}

  selectRecordId(selector: number): string | undefined {
    const labels = readLabels(this.device);
    const visibleIds = this.history.listRecordIds().filter((id) => labels.has(id));
    return visibleIds[selector % visibleIds.length];
  }

  /** An import promises only that the record exists, so it is known to follow no other edit. */
  async saveRecord(id: string, { isImport = false } = {}): Promise<void> {
    const label = `edit-${this.clock.timeMs}`;
    this.addEdit(id, label, isImport ? 0 : this.clock.timeMs);
    if (id.startsWith(LIST_ID_PREFIX)) await this.device.records.saveLists([createListInput({ id, siteId: label })]);
    else await this.device.records.saveObservations([createObservationInput({ id, note: label })]);
  }

  async deleteRecord(id: string): Promise<void> {
    this.addEdit(id, null, this.clock.timeMs);
    this.lastDeletedId = id;
    if (id.startsWith(LIST_ID_PREFIX)) await this.device.records.deleteLists([id]);
    else await this.device.records.deleteObservations([id]);
  }

  setClock(skewMs: number): void {
    this.device.clockSkewMs = skewMs;
    this.clockChangeCount += 1;
  }

  recordSyncedVersions(): void {
    for (const { label, updatedAt, syncState } of listLabelledRecords(this.device)) {
      if (syncState === 'synced') this.history.addSyncedVersion(label, updatedAt);
    }
  }

  /**
   * After one clock change between two syncs, an edit may get any time from its true time to the second sync. After
   * several, or without a first sync, it may also get an earlier time.
   */
  recordCompletedSync(): void {
    const mayBeEarlier = this.clockChangeCount > 1 || this.lastSyncMs === 0;
    for (const edit of this.clockChangeCount > 0 ? this.editsSinceSync : []) {
      if (mayBeEarlier) edit.earliestMs = Math.min(edit.earliestMs, this.lastSyncMs);
      edit.latestMs = this.clock.timeMs;
    }
    this.editsSinceSync = [];
    this.lastSyncMs = this.clock.timeMs;
    this.clockChangeCount = 0;
  }

  private addEdit(recordId: string, label: string | null, earliestMs: number): void {
    const edit = { recordId, label, earliestMs, latestMs: this.clock.timeMs };
    this.editsSinceSync.push(edit);
    this.history.addEdit(edit, readLabels(this.device).get(recordId));
  }
}
