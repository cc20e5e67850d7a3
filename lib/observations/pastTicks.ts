import { NO_PLACE, type ObservationInput } from './types';

/** A past tick is an observation without a date, place or count. */
export function createPastTick(speciesId: string): ObservationInput {
  return { ...NO_PLACE, speciesId, observedOn: null, count: null, note: '', isShared: false };
}
