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
export function readLabels({ records }: TestDevice): Map<string, string> {
  return new Map([
    ...records.observations.map(({ id, note }) => [id, note] as const),
    ...records.lists.map(({ id, siteId }) => [id, siteId ?? ''] as const),
  ]);
}

/** Edits records on one device, and enters each edit in the history. */
export class SimulatedUser {
  lastDeletedId: string | null = null;
  private editsSinceSync: Edit[] = [];
  private lastSyncMs = 0;
  private wasClockSet = false;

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
    this.wasClockSet = true;
  }

  /** Once the clock was set, all that can be known of an edit's time is that it lies between two syncs. */
  recordCompletedSync(): void {
    for (const edit of this.wasClockSet ? this.editsSinceSync : []) {
      edit.earliestMs = Math.min(edit.earliestMs, this.lastSyncMs);
      edit.latestMs = this.clock.timeMs;
    }
    this.editsSinceSync = [];
    this.lastSyncMs = this.clock.timeMs;
    this.wasClockSet = false;
  }

  private addEdit(recordId: string, label: string | null, earliestMs: number): void {
    const edit = { recordId, label, earliestMs, latestMs: this.clock.timeMs };
    this.editsSinceSync.push(edit);
    this.history.addEdit(edit, readLabels(this.device).get(recordId));
  }
}
