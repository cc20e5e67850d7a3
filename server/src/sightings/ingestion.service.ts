import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { AlertRulesService, type NewAlerts } from '../alerts/alert-rules.service.js';
import { RARITY_RANKS, type Species } from '../catalog/catalog.js';
import type { NearbySighting } from './dto/sightings.dto.js';
import { Sighting } from './sighting.entity.js';

export interface SightingInput extends Omit<NearbySighting, 'speciesId'> {
  species: Species;
  reporterId?: string;
  observationId?: string;
}

const UPSERT_SQL = `
  INSERT INTO sightings AS stored
    (id, species_id, rarity_rank, observed_on, lat, lng, place_name, count, reporter_id, observation_id)
  SELECT * FROM json_to_recordset($1) AS ("sightingId" text, "speciesId" text, "rarityRank" smallint,
    "observedOn" date, lat float8, lng float8, "placeName" text, count integer, "reporterId" uuid, "observationId" uuid)
  ON CONFLICT (id) DO UPDATE SET species_id = excluded.species_id, rarity_rank = excluded.rarity_rank,
    observed_on = excluded.observed_on, lat = excluded.lat, lng = excluded.lng,
    place_name = excluded.place_name, count = excluded.count
  WHERE stored IS DISTINCT FROM excluded
  RETURNING id`;

/** The one way into and out of the `sightings` table, for every source. */
@Injectable()
export class IngestionService {
  constructor(private readonly alertRules: AlertRulesService) {}

  /**
   * Stores the batches, withdraws `retractedIds`, and then runs the alert rules over all new and changed sightings
   * together. `retractedIds` is read after the last batch, so the source of the batches may still add to it.
   * The caller passes `newAlerts` to `PushDispatcher` after the transaction has committed.
   */
  async ingestSightings(
    transaction: EntityManager,
    batches: AsyncIterable<SightingInput[]> | Iterable<SightingInput[]>,
    retractedIds: ReadonlySet<string> = new Set(),
  ): Promise<{ changedCount: number; newAlerts: NewAlerts[] }> {
    const alertingSightings = new Map<string, SightingInput>();
    let changedCount = 0;
    for await (const batch of batches) {
      const changedSightings = await this.storeSightings(transaction, batch);
      changedCount += changedSightings.length;
      for (const sighting of changedSightings) {
        if (this.alertRules.canAlert(sighting)) alertingSightings.set(sighting.sightingId, sighting);
        else alertingSightings.delete(sighting.sightingId);
      }
    }
    await this.withdrawSightings(transaction, [...retractedIds]);
    for (const sightingId of retractedIds) alertingSightings.delete(sightingId);
    const newAlerts = await this.alertRules.createAlerts(transaction, [...alertingSightings.values()]);
    return { changedCount, newAlerts };
  }

  /** Inserts or updates without alerting, and returns the sightings that were new or different. */
  async storeSightings(transaction: EntityManager, sightings: SightingInput[]): Promise<SightingInput[]> {
    // One statement cannot write a row twice, so the last sighting with an id stands for all of them.
    const sightingsById = new Map(sightings.map((sighting) => [sighting.sightingId, sighting]));
    const rows = [...sightingsById.values()].map(({ species, ...fields }) => ({
      ...fields,
      speciesId: species.id,
      rarityRank: RARITY_RANKS[species.rarityClass],
    }));
    const changedRows = await transaction.query<{ id: string }[]>(UPSERT_SQL, [JSON.stringify(rows)]);
    return changedRows.flatMap(({ id }) => sightingsById.get(id) ?? []);
  }

  /** Removes the sightings together with the alerts that they caused. */
  async withdrawSightings(transaction: EntityManager, sightingIds: string[]): Promise<void> {
    if (sightingIds.length === 0) return;
    await this.alertRules.withdrawAlerts(transaction, sightingIds);
    await transaction.delete(Sighting, { id: Any(sightingIds) });
  }
}
