import type { Coordinates } from '../catalog/types';
import type { CalendarDate } from '../dates';

export interface Sighting extends Coordinates {
  sightingId: string;
  speciesId: string;
  observedOn: CalendarDate;
  placeName: string;
  /** Null when the number of birds is unknown. */
  count: number | null;
}

export interface SearchArea {
  centre: Coordinates;
  radiusKm: number;
}

/** One response of the sightings feed. */
export interface FeedSnapshot {
  area: SearchArea;
  sightings: readonly Sighting[];
  /** In milliseconds since the epoch. */
  fetchedAt: number;
}

export interface NamedPlace extends Coordinates {
  name: string;
}

export const LAYER_FILTERS = ['both', 'sightings', 'sites'] as const;
export type LayerFilter = (typeof LAYER_FILTERS)[number];

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50] as const;
