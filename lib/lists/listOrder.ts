import type { Species } from '../catalog/types';
import { compareObservations } from '../observations/ticks';
import type { ListProgress } from './tickLists';

export const LIST_ORDERS = ['tickDate', 'name', 'taxonomy'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

/** Orders `speciesIds` as `orderedSpecies` does. Ids that it lacks come last. */
export function sortSpeciesIds(speciesIds: readonly string[], orderedSpecies: readonly Species[]): string[] {
  const remainingIds = new Set(speciesIds);
  const knownIds = orderedSpecies.map(({ id }) => id).filter((id) => remainingIds.delete(id));
  return [...knownIds, ...remainingIds];
}

/** Returns the ticked species with the latest tick first. */
export function listLatestTickedIds({ ticks }: Pick<ListProgress, 'ticks'>): string[] {
  return [...ticks.values()]
    .sort((first, second) => compareObservations(second, first))
    .map(({ speciesId }) => speciesId);
}
