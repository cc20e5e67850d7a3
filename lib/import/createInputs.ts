import type { Coordinates, Site, Town } from '@/lib/catalog/types';
import { hasCoordinates, isWithinRadius } from '@/lib/geography';
import type { ObservationInput } from '@/lib/observations/types';
import { createPositionPlace, roundCoordinate } from '@/lib/places/placeNames';

import type { ImportedObservation, ImportSource } from './types';

const CELLS_PER_DEGREE = 10;
/** The naming radius of `createPositionPlace`, plus half the diagonal of a cell. */
const CANDIDATE_RADIUS_KM = 48;

/** Searches the whole catalogue once for each grid cell, not once for each row. */
function createPlaceNamer(sites: readonly Site[], towns: readonly Town[]) {
  const candidatesByCell = new Map<string, { sites: Site[]; towns: Town[] }>();
  const roundToCell = (degrees: number) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return (position: Coordinates) => {
    const centre = { lat: roundToCell(position.lat), lng: roundToCell(position.lng) };
    const isCandidate = (place: Coordinates) => isWithinRadius(place, centre, CANDIDATE_RADIUS_KM);
    const key = `${centre.lat},${centre.lng}`;
    const candidates = candidatesByCell.get(key) ?? {
      sites: sites.filter(isCandidate),
      towns: towns.filter(isCandidate),
    };
    candidatesByCell.set(key, candidates);
    return createPositionPlace(position, candidates.sites, candidates.towns);
  };
}

/** Prepares imported rows for saving. A position without a name is named as in the log form, unless a backup is restored. */
export function createInputs(
  rows: readonly ImportedObservation[],
  source: ImportSource,
  catalog: { sites: readonly Site[]; towns: readonly Town[] },
): ObservationInput[] {
  const namePlace = createPlaceNamer(catalog.sites, catalog.towns);
  return rows.map(({ updatedAt, ...input }) => {
    if (!hasCoordinates(input)) return input;
    if (!input.placeName && source !== 'blahake') return { ...input, ...namePlace(input) };
    return { ...input, lat: roundCoordinate(input.lat), lng: roundCoordinate(input.lng) };
  });
}
