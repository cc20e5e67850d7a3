import { groupItems } from '../collections';
import { type CalendarDate, getYear } from '../dates';
import { memoizeByIdentity } from '../memoize';
import type { Observation } from './types';

/** For each ticked species id, the observation that ticked it. */
export type Ticks = ReadonlyMap<string, Observation>;

export type TickKind = 'life' | 'year';

/** Orders by date and then by creation time. A past tick, which has no date, is the earliest. */
export function compareObservations(first: Observation, second: Observation): number {
  if (first.observedOn !== second.observedOn) return (first.observedOn ?? '') < (second.observedOn ?? '') ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : Number(first.id > second.id);
}

export function collectTicks(observations: readonly Observation[]): Ticks {
  const ticks = new Map<string, Observation>();
  for (const observation of observations) {
    const tick = ticks.get(observation.speciesId);
    if (tick === undefined || compareObservations(observation, tick) < 0) ticks.set(observation.speciesId, observation);
  }
  return ticks;
}

export const getLifeList = memoizeByIdentity(collectTicks);

/** Groups the dated observations by year. */
export const groupByYear = memoizeByIdentity(
  (observations: readonly Observation[]): ReadonlyMap<number, readonly Observation[]> =>
    groupItems(observations, ({ observedOn }) => (observedOn === null ? null : getYear(observedOn))),
);

/** Returns the years that have an observation, latest first. */
export function listYears(observations: readonly Observation[]): number[] {
  return [...groupByYear(observations).keys()].sort((first, second) => second - first);
}

const NO_OBSERVATIONS: readonly Observation[] = [];

export function getYearList(observations: readonly Observation[], year: number): Ticks {
  return getLifeList(groupByYear(observations).get(year) ?? NO_OBSERVATIONS);
}

/** Returns which new tick an observation of `speciesId` on `date` would add to `observations`, if any. */
export function getTickKind(
  observations: readonly Observation[],
  speciesId: string,
  date: CalendarDate | null,
): TickKind | null {
  if (!getLifeList(observations).has(speciesId)) return 'life';
  return date !== null && !getYearList(observations, getYear(date)).has(speciesId) ? 'year' : null;
}

/** Returns which tick `observation`, one of `observations`, is, if any. */
export function getEarnedTickKind(observations: readonly Observation[], observation: Observation): TickKind | null {
  const { id, speciesId, observedOn } = observation;
  if (getLifeList(observations).get(speciesId)?.id === id) return 'life';
  return observedOn !== null && getYearList(observations, getYear(observedOn)).get(speciesId)?.id === id
    ? 'year'
    : null;
}

/** The reverse of `compareObservations`. Sorting day by day keeps the time nearly linear in a long history. */
export function sortNewestFirst(observations: readonly Observation[]): Observation[] {
  const days = groupItems(observations, ({ observedOn }) => observedOn ?? '');
  return [...days.keys()]
    .sort()
    .flatMap((date) => days.get(date)?.sort(compareObservations) ?? [])
    .reverse();
}
