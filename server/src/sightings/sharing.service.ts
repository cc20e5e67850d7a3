import { Inject, Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { User } from '../account/user.entity.js';
import type { NewAlerts } from '../alerts/alert-rules.service.js';
import { Catalog } from '../catalog/catalog.js';
import { Clock } from '../common/clock.js';
import { snapToGrid } from '../common/geography.js';
import { getSwedishDate } from '../common/time.js';
import { API_CONFIG, type ApiConfig } from '../config/config.js';
import { isTombstone, type ObservationRecord, type Tombstone } from '../sync/dto/records.dto.js';
import { RECENT_DAY_COUNT } from './feed.service.js';
import { IngestionService, type SightingInput } from './ingestion.service.js';
import { createSightingId } from './sighting-id.js';
import { Sighting } from './sighting.entity.js';

const SHARED_GRID_KM = 1;

/** Keeps the public sightings in step with the observations that users share. */
@Injectable()
export class SharingService {
  constructor(
    @Inject(API_CONFIG) private readonly config: ApiConfig,
    private readonly catalog: Catalog,
    private readonly ingestion: IngestionService,
    private readonly clock: Clock,
  ) {}

  /** Publishes, corrects and withdraws sightings. The caller holds the lock on `user`. */
  async applyObservationChanges(
    transaction: EntityManager,
    user: User,
    changes: (ObservationRecord | Tombstone)[],
  ): Promise<NewAlerts[]> {
    if (changes.length === 0) return [];
    const publishedSightings = await this.getSightingsByObservationId(transaction, user.id);
    const today = getSwedishDate(this.clock.getNow());
    const firstRecentDate = getSwedishDate(this.clock.getNow(), 1 - RECENT_DAY_COUNT);
    let sharedCount = user.sharedCountDate === today ? user.sharedCount : 0;

    const sightings: SightingInput[] = [];
    const withdrawnIds: string[] = [];
    for (const change of changes) {
      const published = publishedSightings.get(change.id);
      if (!published && sharedCount >= this.config.SHARED_SIGHTINGS_PER_USER_PER_DAY) continue;
      // A published sighting can be corrected after the seven days, but cannot move to another date before them.
      const observedOn = isTombstone(change) ? null : change.observedOn;
      const hasPublicDate =
        observedOn !== null && (observedOn >= firstRecentDate || observedOn === published?.observedOn);
      const sighting = hasPublicDate ? this.createPublicSighting(user.id, change) : null;
      if (sighting) sightings.push(sighting);
      if (sighting && !published) sharedCount += 1;
      if (published && !sighting) withdrawnIds.push(published.id);
    }

    await this.ingestion.withdrawSightings(transaction, withdrawnIds);
    if (sightings.length === 0) return [];
    await transaction.update(User, { id: user.id }, { sharedCountDate: today, sharedCount });
    return (await this.ingestion.ingestSightings(transaction, [sightings])).newAlerts;
  }

  async withdrawAllSightings(transaction: EntityManager, userId: string): Promise<void> {
    const publishedSightings = await this.getSightingsByObservationId(transaction, userId);
    await this.ingestion.withdrawSightings(
      transaction,
      Array.from(publishedSightings.values(), ({ id }) => id),
    );
  }

  private async getSightingsByObservationId(transaction: EntityManager, reporterId: string) {
    const sightings = await transaction.find(Sighting, {
      select: { id: true, observationId: true, observedOn: true },
      where: { reporterId },
    });
    return new Map(sightings.map((sighting) => [sighting.observationId, sighting]));
  }

  /** Returns what others may see of an observation, or null if it must stay private. It holds no user-typed text. */
  private createPublicSighting(reporterId: string, observation: ObservationRecord | Tombstone): SightingInput | null {
    if (isTombstone(observation) || !observation.isShared || !observation.observedOn) return null;
    // A species from a newer release may be sensitive, so it is withheld too.
    const species = this.catalog.findSpecies(observation.speciesId);
    if (!species || species.sensitiveGridKm !== null) return null;
    const place = this.getPublicPlace(observation);
    if (!place) return null;
    return {
      sightingId: createSightingId('shared', `${reporterId}:${observation.id}`),
      species,
      observedOn: observation.observedOn,
      lat: place.lat,
      lng: place.lng,
      placeName: place.name,
      count: observation.count,
      reporterId,
      observationId: observation.id,
    };
  }

  private getPublicPlace({ siteId, lat, lng }: ObservationRecord) {
    const site = siteId && this.catalog.findSite(siteId);
    if (site) return site;
    if (lat === null || lng === null) return undefined;
    // The name is chosen from the grid point, so it reveals nothing more precise.
    const gridPoint = snapToGrid({ lat, lng }, SHARED_GRID_KM);
    const nearestPlace = this.catalog.findNearestPlace(gridPoint);
    return nearestPlace && { ...gridPoint, name: nearestPlace.name };
  }
}
