import { Injectable } from '@nestjs/common';
import { DataSource, Like } from 'typeorm';
import { Catalog } from '../src/catalog/catalog.js';
import { Clock } from '../src/common/clock.js';
import { acquireAdvisoryLock } from '../src/database/advisory-locks.js';
import { IngestionService } from '../src/sightings/ingestion.service.js';
import { Sighting } from '../src/sightings/sighting.entity.js';
import { createSampleSightings, SAMPLE_ID_PREFIX } from './sample-sightings.js';

@Injectable()
export class SampleSightingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly catalog: Catalog,
    private readonly ingestion: IngestionService,
    private readonly clock: Clock,
  ) {}

  /** Replaces the sample sightings of an earlier start, or only removes them. They never alert. */
  async refreshSamples(isEnabled: boolean): Promise<void> {
    const sightings = isEnabled ? createSampleSightings(this.catalog, this.clock.getNow()) : [];
    await this.dataSource.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, 'bulkSightings');
      const previousSamples = await transaction.find(Sighting, {
        select: { id: true },
        where: { id: Like(`${SAMPLE_ID_PREFIX}%`) },
      });
      await this.ingestion.withdrawSightings(
        transaction,
        previousSamples.map(({ id }) => id),
      );
      await this.ingestion.storeSightings(transaction, sightings);
    });
  }
}
