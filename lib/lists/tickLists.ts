import type { Site, TopList, TopListId } from '../catalog/types';
import type { CalendarDate } from '../dates';
import { getLifeList, getYearList, type Ticks } from '../observations/ticks';
import type { Observation } from '../observations/types';
import { getCustomListTicks } from './listTicks';
import type { CustomList } from './types';

const LIFE_LIST_ID = 'life';

export type ListDefinition =
  | { kind: 'life' }
  | { kind: 'top'; topListId: TopListId; speciesIds: readonly string[] }
  | { kind: 'year'; year: number }
  | { kind: 'custom'; list: CustomList };

export interface ListProgress {
  /** Every species that the list can hold. */
  speciesIds: readonly string[];
  ticks: Ticks;
}

export interface ListCatalog {
  allSpeciesIds: readonly string[];
  findSite(siteId: string): Site | undefined;
}

export function createTopListDefinition({ id, speciesIds }: TopList): ListDefinition {
  return { kind: 'top', topListId: id, speciesIds };
}

/** Returns the list's id in routes. `findListDefinition` is its inverse. */
export function getListId(definition: ListDefinition): string {
  if (definition.kind === 'life') return LIFE_LIST_ID;
  if (definition.kind === 'top') return definition.topListId;
  return definition.kind === 'year' ? String(definition.year) : definition.list.id;
}

export function findListDefinition(
  listId: string,
  topLists: readonly TopList[],
  customLists: readonly CustomList[],
): ListDefinition | null {
  if (listId === LIFE_LIST_ID) return { kind: 'life' };
  if (/^\d{4}$/.test(listId)) return { kind: 'year', year: Number(listId) };
  const topList = topLists.find(({ id }) => id === listId);
  if (topList) return createTopListDefinition(topList);
  const list = customLists.find(({ id }) => id === listId);
  return list ? { kind: 'custom', list } : null;
}

/** A list of all species also holds any ticked species that a newer release has added. */
function createOpenProgress(ticks: Ticks, allSpeciesIds: readonly string[]): ListProgress {
  return { ticks, speciesIds: [...new Set([...allSpeciesIds, ...ticks.keys()])] };
}

export function getListProgress(
  definition: ListDefinition,
  observations: readonly Observation[],
  { allSpeciesIds, findSite }: ListCatalog,
): ListProgress {
  switch (definition.kind) {
    case 'life':
      return createOpenProgress(getLifeList(observations), allSpeciesIds);
    case 'year':
      return createOpenProgress(getYearList(observations, definition.year), allSpeciesIds);
    case 'top': {
      const speciesIds = new Set(definition.speciesIds);
      const ticks = new Map([...getLifeList(observations)].filter(([speciesId]) => speciesIds.has(speciesId)));
      return { ticks, speciesIds: definition.speciesIds };
    }
    case 'custom': {
      const { list } = definition;
      const ticks = getCustomListTicks(list, observations, list.siteId === null ? undefined : findSite(list.siteId));
      return list.speciesIds === null
        ? createOpenProgress(ticks, allSpeciesIds)
        : { ticks, speciesIds: list.speciesIds };
    }
  }
}

export function formatProgress({ ticks, speciesIds }: ListProgress): string {
  return `${ticks.size} / ${speciesIds.length}`;
}

/** Returns the date and site that a new observation needs to tick the list, where today and here would not do. */
export function getLogPrefill(
  definition: ListDefinition,
  today: CalendarDate,
): { observedOn?: CalendarDate; siteId?: string } {
  const list = definition.kind === 'custom' ? definition.list : null;
  const endDate = definition.kind === 'year' ? `${definition.year}-12-31` : list?.endDate;
  return { ...(endDate && endDate < today && { observedOn: endDate }), ...(list?.siteId && { siteId: list.siteId }) };
}
