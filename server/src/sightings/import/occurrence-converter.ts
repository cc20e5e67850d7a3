import { z } from 'zod';
import type { Catalog, Species } from '../../catalog/catalog.js';
import {
  calendarDateSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PLACE_NAME_LENGTH,
} from '../../common/field-schemas.js';
import { type Coordinates, snapToGrid } from '../../common/geography.js';
import { truncateToCodePoints } from '../../common/text.js';
import { getLatestDateOnEarth, getSwedishDate } from '../../common/time.js';
import { MAX_FEED_DAY_COUNT } from '../dto/sightings.dto.js';
import type { SightingInput } from '../ingestion.service.js';
import { createSightingId } from '../sighting-id.js';
import type { Occurrence } from './read-occurrences.js';
import { TaxonResolver } from './taxon-resolver.js';

export type SkipReason =
  | 'absent'
  | 'uncertain'
  | 'hybrid'
  | 'not a bird'
  | 'unknown species'
  | 'missing id'
  | 'invalid date'
  | 'future date'
  | 'too old'
  | 'invalid position'
  | 'wrong field count';

const individualCountSchema = z.int32().positive();

export function getImportedSightingId(occurrence: Occurrence): string {
  return createSightingId('imported', occurrence.occurrenceID);
}

export class OccurrenceConverter {
  private readonly taxa: TaxonResolver;
  private readonly firstDate: string;
  private readonly lastDate: string;

  constructor(
    private readonly catalog: Catalog,
    now: Date,
  ) {
    this.taxa = new TaxonResolver(catalog);
    this.firstDate = getSwedishDate(now, 1 - MAX_FEED_DAY_COUNT);
    this.lastDate = getLatestDateOnEarth(now);
  }

  convertOccurrence(occurrence: Occurrence): SightingInput | SkipReason {
    if (isOtherThanBird(occurrence)) return 'not a bird';
    if (isAbsent(occurrence)) return 'absent';
    if (isHybrid(occurrence)) return 'hybrid';
    if (isUncertain(occurrence)) return 'uncertain';
    const species = this.taxa.findSpecies(occurrence);
    if (!species) return 'unknown species';
    if (!occurrence.occurrenceID) return 'missing id';

    const observedOn = parseEventDate(occurrence.eventDate);
    if (!observedOn) return 'invalid date';
    if (observedOn > this.lastDate) return 'future date';
    if (observedOn < this.firstDate) return 'too old';

    // A Swedish spreadsheet writes a decimal comma, which is unambiguous in degrees.
    const lat = parseNumber(occurrence.decimalLatitude.replace(',', '.'), latitudeSchema);
    const lng = parseNumber(occurrence.decimalLongitude.replace(',', '.'), longitudeSchema);
    if (lat === undefined || lng === undefined) return 'invalid position';

    return {
      sightingId: getImportedSightingId(occurrence),
      species,
      observedOn,
      count: parseNumber(occurrence.individualCount, individualCountSchema) ?? null,
      ...this.getPublicPlace(occurrence, species, { lat, lng }),
    };
  }

  private getPublicPlace(occurrence: Occurrence, species: Species, position: Coordinates) {
    if (species.sensitiveGridKm === null) {
      const name = occurrence.locality || this.catalog.findNearestPlace(position)?.name;
      return { ...position, placeName: cleanPlaceName(name ?? occurrence.municipality) };
    }
    const gridPoint = snapToGrid(position, species.sensitiveGridKm);
    const municipality = occurrence.municipality || this.catalog.findNearestPlace(gridPoint)?.municipality;
    return { ...gridPoint, placeName: cleanPlaceName(municipality ?? '') };
  }
}

function isOtherThanBird(occurrence: Occurrence): boolean {
  return !/^(aves)?$/i.test(occurrence.class) || !/^(animalia)?$/i.test(occurrence.kingdom);
}

function isAbsent({ occurrenceStatus, individualCount }: Occurrence): boolean {
  return /absent|not ?detected/i.test(occurrenceStatus) || /^0(\.0)?$/.test(individualCount);
}

function isHybrid({ taxonRank, scientificName }: Occurrence): boolean {
  return /hybrid/i.test(taxonRank) || /\sx\s|×/i.test(scientificName);
}

function isUncertain(occurrence: Occurrence): boolean {
  return (
    occurrence.identificationQualifier !== '' ||
    /[/?]|\b(sp|cf|aff)\./i.test(occurrence.scientificName) ||
    /doubtful/i.test(occurrence.occurrenceStatus) ||
    /uncertain|osäker/i.test(occurrence.identificationRemarks) ||
    /uncertain|reject|not approved|osäker|underkänd/i.test(occurrence.identificationVerificationStatus)
  );
}

function parseNumber(text: string, schema: z.ZodNumber): number | undefined {
  return /^-?\d+(\.\d+)?$/.test(text) ? schema.safeParse(Number(text)).data : undefined;
}

/** Returns the Swedish calendar date on which an ISO 8601 date, time or interval starts. */
function parseEventDate(eventDate: string): string | undefined {
  const [start = ''] = eventDate.split('/');
  const date = calendarDateSchema.safeParse(start.split(/[T ]/)[0]).data;
  if (!date || !/:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/.test(start)) return date;
  const instant = new Date(start);
  return Number.isNaN(instant.getTime()) ? undefined : getSwedishDate(instant);
}

function cleanPlaceName(name: string): string {
  return truncateToCodePoints(name.replace(/\p{Cc}/gu, ' ').normalize('NFC'), MAX_PLACE_NAME_LENGTH);
}
