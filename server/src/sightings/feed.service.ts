import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RARITY_RANKS } from '../catalog/catalog.js';
import { Clock } from '../common/clock.js';
import { buildDistanceKmSql, getBoundingBox } from '../common/geography.js';
import { getSwedishDate } from '../common/time.js';
import type { NearbySighting, SightingsQuery } from './dto/sightings.dto.js';
import { mergeRepeats } from './merge-repeats.js';

export const RECENT_DAY_COUNT = 7;
const MAX_FEED_ROW_COUNT = 1000;

// Most repeats have identical coordinates and are merged here. `mergeRepeats` merges the rest.
const NEAREST_SIGHTINGS_SQL = `
  SELECT id AS "sightingId", species_id AS "speciesId", to_char(observed_on::timestamp, 'YYYY-MM-DD') AS "observedOn",
    lat, lng, place_name AS "placeName", count
  FROM (
    SELECT min(id COLLATE "C") AS id, species_id, observed_on, lat, lng, place_name, max(count) AS count,
      ${buildDistanceKmSql('$1', '$2', 'lat', 'lng')} AS distance_km
    FROM sightings
    WHERE rarity_rank = $4 AND observed_on = ANY ($5::date[]) AND lat BETWEEN $6 AND $7 AND lng BETWEEN $8 AND $9
    GROUP BY observed_on, lat, lng, species_id, place_name
    ORDER BY distance_km, observed_on DESC, id LIMIT $10 OFFSET $11
  ) AS nearest
  WHERE distance_km <= $3
  ORDER BY distance_km, observed_on DESC, id`;

@Injectable()
export class FeedService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Reads one rarity class at a time, so the many common birds are not read once rarer ones fill the feed. */
  async listNearbySightings(query: SightingsQuery): Promise<NearbySighting[]> {
    const now = this.clock.getNow();
    // The range includes tomorrow, which a device east of Sweden reaches first.
    const dates = Array.from({ length: (query.days ?? RECENT_DAY_COUNT) + 1 }, (_, index) =>
      getSwedishDate(now, 1 - index),
    );
    const feed: NearbySighting[] = [];
    for (const rarityRank of Object.values(RARITY_RANKS)) {
      if (feed.length === MAX_FEED_ROW_COUNT) break;
      feed.push(...(await this.listNearestOfRank(query, dates, rarityRank, MAX_FEED_ROW_COUNT - feed.length)));
    }
    return feed;
  }

  /** Reads outwards from the centre until `rowCount` merged sightings are found or the radius is exhausted. */
  private async listNearestOfRank(query: SightingsQuery, dates: string[], rarityRank: number, rowCount: number) {
    const reports: NearbySighting[] = [];
    // A city has tens of thousands of reports of common birds, and only the nearest are needed.
    let radiusKm = rarityRank === RARITY_RANKS.common ? query.radiusKm / 8 : query.radiusKm;
    // Merging shortens the list by an unknown amount, so each query reads some rows more than are missing.
    let spareRowCount = 50;
    let missingRowCount = rowCount;
    while (true) {
      const limit = missingRowCount + spareRowCount;
      const { south, north, west, east } = getBoundingBox(query, radiusKm);
      const filter = [query.lat, query.lng, radiusKm, rarityRank, dates, south, north, west, east];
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
}
