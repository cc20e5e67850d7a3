import type { CalendarDate } from '../dates';
import { memoizeByIdentity } from '../memoize';
import { foldText } from '../text';
import { sortNewestFirst } from './ticks';
import type { Observation } from './types';

/** A date header, or an observation below it. A null `date` heads the past ticks. */
export type HistoryItem =
  { kind: 'date'; date: CalendarDate | null } | { kind: 'observation'; observation: Observation };

const getSortedHistory = memoizeByIdentity(sortNewestFirst);

/** The searchable text of each observation, in the order of the sorted history. */
const getSearchTexts = memoizeByIdentity((sortedHistory: readonly Observation[]) => {
  const foldedTexts = new Map<string, string>();
  function foldOnce(text: string): string {
    const foldedText = foldedTexts.get(text) ?? foldText(text);
    foldedTexts.set(text, foldedText);
    return foldedText;
  }
  return sortedHistory.map(
    ({ placeName, note, observedOn }) =>
      `${foldOnce(placeName)}|${foldOnce(note)}|${observedOn?.replace(/-/g, ' ') ?? ''}`,
  );
});

/** Returns the history, latest first. A non-blank `query` keeps `matchingSpeciesIds` and matches of place, note or date. */
export function buildHistory(
  observations: readonly Observation[],
  query: string,
  matchingSpeciesIds: ReadonlySet<string>,
): HistoryItem[] {
  const sortedHistory = getSortedHistory(observations);
  const foldedQuery = foldText(query);
  const searchTexts = foldedQuery === '' ? null : getSearchTexts(sortedHistory);
  const items: HistoryItem[] = [];
  let currentDate: CalendarDate | null | undefined;

  sortedHistory.forEach((observation, index) => {
    if (searchTexts && !matchingSpeciesIds.has(observation.speciesId) && !searchTexts[index]?.includes(foldedQuery))
      return;
    if (observation.observedOn !== currentDate) items.push({ kind: 'date', date: observation.observedOn });
    currentDate = observation.observedOn;
    items.push({ kind: 'observation', observation });
  });
  return items;
}
