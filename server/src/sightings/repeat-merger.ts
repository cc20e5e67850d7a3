import { getDistanceKm } from '../common/geography.js';
import type { NearbySighting } from './dto/sightings.dto.js';
import { SAME_BIRD_DISTANCE_KM } from './sighting.entity.js';

/** Keeps the first report of each species, place and day, with the highest count reported. */
export class RepeatMerger {
  readonly sightings: NearbySighting[] = [];
  private readonly candidatesByKey = new Map<string, NearbySighting[]>();

  /** Keeps the objects of `reports`, and changes their `count`. */
  addReports(reports: NearbySighting[]): void {
    for (const report of reports) {
      const key = `${report.speciesId} ${report.observedOn} ${report.placeName}`;
      const candidates = this.candidatesByKey.get(key) ?? [];
      // A name alone does not identify a place: distant positions can be named after the same town.
      const original = candidates.find((candidate) => getDistanceKm(candidate, report) <= SAME_BIRD_DISTANCE_KM);
      if (!original) {
        this.sightings.push(report);
        this.candidatesByKey.set(key, [...candidates, report]);
      } else if (report.count !== null) {
        original.count = Math.max(original.count ?? 0, report.count);
      }
    }
  }
}
