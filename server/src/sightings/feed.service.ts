import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RARITY_RANKS } from '../catalog/catalog.js';
import { Clock } from '../common/clock.js';
import { buildDistanceKmSql, getBoundingBox } from '../common/geography.js';
import { getSwedishDate } from '../common/time.js';
import type { NearbySighting, SightingsQuery } from './dto/sightings.dto.js';
import { buildBoundingBoxSql } from './bounding-box-sql.js';
import { mergeRepeats } from './merge-repeats.js';

export const RECENT_DAY_COUNT = 7;
const MAX_FEED_ROW_COUNT = 1000;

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
    WHERE distance_km <= $3
    ORDER BY rarity_rank, distance_km, observed_on DESC, id LIMIT $10 OFFSET $11
  ) AS nearest
  ORDER BY rarity_rank, distance_km, observed_on DESC, id`;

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

  /** Doubles the radius until `rowCount` merged sightings are found or the radius of the query is reached. */
  private async listNearest(query: SightingsQuery, rarityRanks: number[], rowCount: number, initialRadiusKm: number) {
    const dates = this.listRecentDates(query.days ?? RECENT_DAY_COUNT);
    const reports: NearbySighting[] = [];
    let radiusKm = initialRadiusKm;
    // Merging shortens the list by an unknown amount, so each query reads some rows more than are missing.
    let spareRowCount = 50;
    let missingRowCount = rowCount;
    while (true) {
      const limit = missingRowCount + spareRowCount;
      const { south, north, west, east } = getBoundingBox(query, radiusKm);
      const filter = [query.lat, query.lng, radiusKm, rarityRanks, dates, south, north, west, east];
      const page = await this.dataSource.query<NearbySighting[]>(NEAREST_SIGHTINGS_SQL, [
        ...filter,
        limit,
        reports.length,
      ]);
      for (const report of page) reports.push(report);

      const sightings = mergeRepeats(reports);
      missingRowCount = rowCount - sightings.length;
      if (missingRowCount <= 0) return sightings.slice(0, rowCount);
      if (page.length === limit) spareRowCount *= 8;
      else if (radiusKm < query.radiusKm) radiusKm *= 2;
      else return sightings;
    }
  }

  /** Includes tomorrow, which a device east of Sweden reaches first. */
  private listRecentDates(dayCount: number): string[] {
    const now = this.clock.getNow();
    return Array.from({ length: dayCount + 1 }, (_, index) => getSwedishDate(now, 1 - index));
  }
}
