import type { CalendarDate } from '../dates';
import type { RecordInput, RecordMetadata } from '../records';

export interface ObservationFields {
  speciesId: string;
  /** Null for a past tick. */
  observedOn: CalendarDate | null;
  lat: number | null;
  lng: number | null;
  siteId: string | null;
  /** Empty when the place is unknown. */
  placeName: string;
  /** Null when the number of birds is unknown. */
  count: number | null;
  note: string;
  isShared: boolean;
}

export type Observation = ObservationFields & RecordMetadata;

export type ObservationInput = RecordInput<ObservationFields>;

export type ObservationPlace = Pick<ObservationFields, 'lat' | 'lng' | 'siteId' | 'placeName'>;

export const NO_PLACE: ObservationPlace = { lat: null, lng: null, siteId: null, placeName: '' };
