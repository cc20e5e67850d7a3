import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RARITY_RANKS } from '../catalog/catalog.js';
import { Clock } from '../common/clock.js';
import { buildDistanceKmSql, type Coordinates, getBoundingBox } from '../common/geography.js';
import { getSwedishDate } from '../common/time.js';
import type { NearbySighting, SightingsQuery } from './dto/sightings.dto.js';
import { buildBoundingBoxSql } from './bounding-box-sql.js';
import { RepeatMerger } from './repeat-merger.js';

export const RECENT_DAY_COUNT = 7;
const MAX_FEED_ROW_COUNT = 1000;
const MAX_RADIUS_FACTOR = 2;

interface Ring {
  innerRadiusKm: number;
  outerRadiusKm: number;
}

// Reports from one place tie on distance, and bytewise comparison of their ids is cheaper than a locale's.
const FEED_ORDER_SQL = 'rarity_rank, distance_km, observed_on DESC, id COLLATE "C"';

// OFFSET 0 keeps the planner from computing the distance again for the filter.
const NEAREST_SIGHTINGS_SQL = `
  SELECT id AS "sightingId", species_id AS "speciesId", to_char(observed_on::timestamp, 'YYYY-MM-DD') AS "observedOn",
    lat, lng, place_name AS "placeName", count
  FROM (
    SELECT * FROM (
      SELECT rarity_rank, id, species_id, observed_on, lat, lng, place_name, count,
        ${buildDistanceKmSql('$1', '$2', 'lat', 'lng')} AS distance_km
      FROM sightings
      WHERE rarity_rank = ANY ($4::smallint[]) AND observed_on = ANY ($5::date[])
        AND ${buildBoundingBoxSql('$6', '$7', '$8', '$9')}
      OFFSET 0
    ) AS in_box
    WHERE distance_km <= $3 AND distance_km > $12
    ORDER BY ${FEED_ORDER_SQL} LIMIT $10 OFFSET $11
  ) AS nearest
  ORDER BY ${FEED_ORDER_SQL}`;

@Injectable()
export class FeedService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listNearbySightings(query: SightingsQuery): Promise<NearbySighting[]> {
    const { rare, unusual, scarce, common } = RARITY_RANKS;
    const rarerSightings = await this.listNearest(query, [rare, unusual, scarce], MAX_FEED_ROW_COUNT, query.radiusKm);
    const remainingRowCount = MAX_FEED_ROW_COUNT - rarerSightings.length;
    if (remainingRowCount === 0) return rarerSightings;
    // A city has tens of thousands of reports of common birds and only the nearest are needed, so start close.
    return [...rarerSightings, ...(await this.listNearest(query, [common], remainingRowCount, query.radiusKm / 16))];
  }

  /** Reads ring after ring until `rowCount` merged sightings are found or the radius of the query is reached. */
  private async listNearest(query: SightingsQuery, rarityRanks: number[], rowCount: number, initialRadiusKm: number) {
    const dates = this.listRecentDates(query.days ?? RECENT_DAY_COUNT);
    const merger = new RepeatMerger();
    // The inner radius is exclusive, so the first ring starts below 0.
    let ring: Ring = { innerRadiusKm: -1, outerRadiusKm: initialRadiusKm };
    let offset = 0;
    while (true) {
      // Merging shortens the list by an unknown amount, so a query reads more rows than are missing, and grows.
      const limit = Math.ceil((rowCount - merger.sightings.length) * 1.25) + 50 + offset;
      const reports = await this.readRing(query, ring, { rarityRanks, dates, limit, offset });
      merger.addReports(reports);

      const foundCount = merger.sightings.length;
      if (foundCount >= rowCount) return merger.sightings.slice(0, rowCount);
      if (reports.length === limit) {
        offset += limit;
      } else if (ring.outerRadiusKm < query.radiusKm) {
        const outerRadiusKm = Math.min(query.radiusKm, ring.outerRadiusKm * getRadiusFactor(foundCount, rowCount));
        ring = { innerRadiusKm: ring.outerRadiusKm, outerRadiusKm };
        offset = 0;
      } else {
        return merger.sightings;
      }
    }
  }

  private readRing(
    centre: Coordinates,
    ring: Ring,
    filter: { rarityRanks: number[]; dates: string[]; limit: number; offset: number },
  ): Promise<NearbySighting[]> {
    const { south, north, west, east } = getBoundingBox(centre, ring.outerRadiusKm);
    return this.dataSource.query(NEAREST_SIGHTINGS_SQL, [
      centre.lat,
      centre.lng,
      ring.outerRadiusKm,
      filter.rarityRanks,
      filter.dates,
      south,
      north,
      west,
      east,
      filter.limit,
      filter.offset,
      ring.innerRadiusKm,
    ]);
  }

  /** Includes tomorrow, which a device east of Sweden reaches first. */
  private listRecentDates(dayCount: number): string[] {
    const now = this.clock.getNow();
    return Array.from({ length: dayCount + 1 }, (_, index) => getSwedishDate(now, 1 - index));
  }
}

/** Widens the circle to hold `rowCount` rows at the density found so far. A wider one could reach a whole city. */
function getRadiusFactor(foundCount: number, rowCount: number): number {
  return Math.min(MAX_RADIUS_FACTOR, 1.1 * Math.sqrt(rowCount / foundCount));
}
