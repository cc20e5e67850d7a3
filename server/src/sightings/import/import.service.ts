import { Injectable } from '@nestjs/common';
import type { Readable } from 'node:stream';
import { DataSource } from 'typeorm';
import { PushDispatcher } from '../../alerts/push-dispatcher.js';
import { Catalog } from '../../catalog/catalog.js';
import { Clock } from '../../common/clock.js';
import { acquireAdvisoryLock } from '../../database/advisory-locks.js';
import { IngestionService, type SightingInput } from '../ingestion.service.js';
import { getImportedSightingId, OccurrenceConverter, type SkipReason } from './occurrence-converter.js';
import { readOccurrences } from './read-occurrences.js';

const BATCH_SIZE = 2000;
/** An occurrence that is skipped for one of these reasons retracts an earlier import of it. */
const RETRACTING_REASONS = new Set<SkipReason>(['absent', 'uncertain', 'hybrid', 'unknown species']);

export interface ImportReport {
  acceptedCount: number;
  /** Accepted occurrences that were new or differed from the stored sighting. */
  changedCount: number;
  alertCount: number;
  skipped: Partial<Record<SkipReason, { count: number; firstLineNumber: number }>>;
}

@Injectable()
export class ImportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly catalog: Catalog,
    private readonly ingestion: IngestionService,
    private readonly pushDispatcher: PushDispatcher,
    private readonly clock: Clock,
  ) {}

  /** Imports a Darwin Core occurrence file in one transaction, so a file that fails changes nothing. */
  async importOccurrences(openInput: () => Readable): Promise<ImportReport> {
    const report: ImportReport = { acceptedCount: 0, changedCount: 0, alertCount: 0, skipped: {} };
    const { changedCount, newAlerts } = await this.dataSource.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, 'bulkSightings');
      const retractedIds = new Set<string>();
      const batches = this.readBatches(openInput(), report, retractedIds);
      return this.ingestion.ingestSightings(transaction, batches, retractedIds);
    });
    await this.pushDispatcher.sendAlerts(newAlerts);
    return { ...report, changedCount, alertCount: newAlerts.reduce((sum, alerts) => sum + alerts.alertCount, 0) };
  }

  private async *readBatches(
    input: Readable,
    report: ImportReport,
    retractedIds: Set<string>,
  ): AsyncGenerator<SightingInput[]> {
    const converter = new OccurrenceConverter(this.catalog, this.clock.getNow());
    let batch: SightingInput[] = [];
    for await (const { lineNumber, occurrence } of readOccurrences(input)) {
      const result = occurrence ? converter.convertOccurrence(occurrence) : 'wrong field count';
      if (typeof result === 'string') {
        (report.skipped[result] ??= { count: 0, firstLineNumber: lineNumber }).count += 1;
        if (occurrence && RETRACTING_REASONS.has(result)) retractedIds.add(getImportedSightingId(occurrence));
        continue;
      }
      retractedIds.delete(result.sightingId);
      report.acceptedCount += 1;
      batch.push(result);
      if (batch.length === BATCH_SIZE) {
        yield batch;
        batch = [];
      }
    }
    yield batch;
  }
}
