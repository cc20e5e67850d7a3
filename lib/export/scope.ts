import type { Site } from '@/lib/catalog/types';
import type { CalendarDate } from '@/lib/dates';
import { selectListObservations } from '@/lib/lists/listTicks';
import type { ListDefinition } from '@/lib/lists/tickLists';
import { groupByYear } from '@/lib/observations/ticks';
import type { Observation } from '@/lib/observations/types';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function selectRangeObservations(
  { startDate, endDate }: DateRange,
  observations: readonly Observation[],
): readonly Observation[] {
  return observations.filter(
    ({ observedOn }) => observedOn !== null && observedOn >= startDate && observedOn <= endDate,
  );
}

/** Returns every observation that counts for the list, and not only the first of each species. */
export function selectDefinitionObservations(
  definition: ListDefinition,
  observations: readonly Observation[],
  findSite: (siteId: string) => Site | undefined,
): readonly Observation[] {
  switch (definition.kind) {
    case 'life':
      return observations;
    case 'year':
      return groupByYear(observations).get(definition.year) ?? [];
    case 'top': {
      const speciesIds = new Set(definition.speciesIds);
      return observations.filter(({ speciesId }) => speciesIds.has(speciesId));
    }
    case 'custom': {
      const { list } = definition;
      return selectListObservations(list, observations, list.siteId === null ? undefined : findSite(list.siteId));
    }
  }
}
