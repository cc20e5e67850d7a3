import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { RARITY_RANKS } from '../catalog/catalog.js';
import { Clock } from '../common/clock.js';
import { buildDistanceKmSql, getBoundingBox } from '../common/geography.js';
import { getSwedishDate, SWEDISH_TIME_ZONE } from '../common/time.js';
import { acquireAdvisoryLock } from '../database/advisory-locks.js';
import { buildBoundingBoxSql } from '../sightings/bounding-box-sql.js';
import type { SightingInput } from '../sightings/ingestion.service.js';
import { SAME_BIRD_DISTANCE_KM } from '../sightings/sighting.entity.js';
import { AlertEvent } from './alert-event.entity.js';
import { MAX_ALERT_RADIUS_KM } from './dto/alerts.dto.js';

const MAX_ALERTS_PER_DAY = 10;

/** The alert events that one sighting has just caused. No other event has an id in their range. */
export interface NewAlerts {
  sighting: SightingInput;
  firstAlertId: string;
  lastAlertId: string;
  alertCount: number;
}

/** Finds the reports of the same bird, the sighting itself among them. */
const SAME_BIRD_SQL = `
  SELECT array_agg(id) AS "sightingIds", array_remove(array_agg(reporter_id), NULL) AS "reporterIds" FROM sightings
  WHERE rarity_rank = $1 AND observed_on = $2 AND species_id = $3 AND ${buildBoundingBoxSql('$6', '$7', '$8', '$9')}
    AND ${buildDistanceKmSql('$4', '$5', 'lat', 'lng')} <= ${SAME_BIRD_DISTANCE_KM}`;

// The scalar subqueries are one index probe for each recipient, whatever the planner's statistics say.
const CREATE_EVENTS_SQL = `
  WITH recipients AS (
    SELECT user_id FROM alert_settings
    WHERE enabled AND ($3 OR level = 'unusual_and_rare')
      AND home_lat BETWEEN $6 AND $7 AND home_lng BETWEEN $8 AND $9
      AND ${buildDistanceKmSql('$4', '$5', 'home_lat', 'home_lng')} <= radius_km
      AND user_id <> ALL ($11::uuid[])
    EXCEPT
    SELECT user_id FROM alert_events WHERE sighting_id = ANY ($10::text[])
  ), created AS (
    INSERT INTO alert_events (user_id, sighting_id, sent_at)
    SELECT user_id, $1, $12 FROM recipients AS recipient
    WHERE ($3 OR (SELECT 1 FROM observations WHERE user_id = recipient.user_id AND species_id = $2 LIMIT 1) IS NULL)
      AND (SELECT 1 FROM withdrawn_alerts WHERE user_id = recipient.user_id AND sighting_id = $1) IS NULL
      AND (
        SELECT count(*) FROM (
          SELECT user_id, sent_at FROM alert_events UNION ALL SELECT user_id, sent_at FROM withdrawn_alerts
        ) AS sent
        WHERE user_id = recipient.user_id AND sent_at >= (SELECT date_trunc('day', $12, '${SWEDISH_TIME_ZONE}'))
      ) < ${MAX_ALERTS_PER_DAY}
    ORDER BY user_id
    RETURNING id
  )
  SELECT min(id) AS "firstAlertId", max(id) AS "lastAlertId", count(*)::integer AS "alertCount" FROM created`;

@Injectable()
export class AlertRulesService {
  constructor(private readonly clock: Clock) {}

  canAlert({ species, observedOn }: SightingInput): boolean {
    return (
      RARITY_RANKS[species.rarityClass] <= RARITY_RANKS.unusual && observedOn >= getSwedishDate(this.clock.getNow(), -1)
    );
  }

  /** Stores the alert events for stored sightings that passed `canAlert`, rare species first. */
  async createAlerts(transaction: EntityManager, sightings: SightingInput[]): Promise<NewAlerts[]> {
    if (sightings.length === 0) return [];
    // The limits read earlier events, so only one transaction at a time may write them.
    await acquireAdvisoryLock(transaction, 'alertEvents');
    const newAlerts: NewAlerts[] = [];
    for (const sighting of sightings.toSorted((first, second) => getRarityRank(first) - getRarityRank(second))) {
      const alerts = await this.createEvents(transaction, sighting);
      if (alerts.alertCount > 0) newAlerts.push(alerts);
    }
    return newAlerts;
  }

  async withdrawAlerts(transaction: EntityManager, sightingIds: string[]): Promise<void> {
    await acquireAdvisoryLock(transaction, 'alertEvents');
    await transaction.query(
      `WITH deleted AS (DELETE FROM alert_events WHERE sighting_id = ANY ($1) RETURNING user_id, sighting_id, sent_at)
       INSERT INTO withdrawn_alerts (user_id, sighting_id, sent_at) SELECT * FROM deleted`,
      [sightingIds],
    );
  }

  /** The lock is held until the caller's transaction has deleted the user, so no new event can appear. */
  async deleteUserAlerts(transaction: EntityManager, userId: string): Promise<void> {
    await acquireAdvisoryLock(transaction, 'alertEvents');
    await transaction.delete(AlertEvent, { userId });
  }

  private async createEvents(transaction: EntityManager, sighting: SightingInput): Promise<NewAlerts> {
    const { sightingId, species, lat, lng } = sighting;
    const { sightingIds, reporterIds } = await this.findReportsOfSameBird(transaction, sighting);
    const { south, north, west, east } = getBoundingBox(sighting, MAX_ALERT_RADIUS_KM);
    const [created] = await transaction.query<[Omit<NewAlerts, 'sighting'>]>(CREATE_EVENTS_SQL, [
      sightingId,
      species.id,
      species.rarityClass === 'rare',
      lat,
      lng,
      south,
      north,
      west,
      east,
      sightingIds,
      reporterIds,
      this.clock.getNow(),
    ]);
    return { sighting, ...created };
  }

  private async findReportsOfSameBird(transaction: EntityManager, sighting: SightingInput) {
    const { south, north, west, east } = getBoundingBox(sighting, SAME_BIRD_DISTANCE_KM);
    const [reports] = await transaction.query<[{ sightingIds: string[]; reporterIds: string[] }]>(SAME_BIRD_SQL, [
      getRarityRank(sighting),
      sighting.observedOn,
      sighting.species.id,
      sighting.lat,
      sighting.lng,
      south,
      north,
      west,
      east,
    ]);
    return reports;
  }
}

function getRarityRank({ species }: SightingInput): number {
  return RARITY_RANKS[species.rarityClass];
}
