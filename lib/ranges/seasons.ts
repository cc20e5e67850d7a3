import { SEASONS, type Season, type SwedishRange } from './types';

export const SEASON_MONTHS: Readonly<Record<Season, readonly number[]>> = {
  spring: [3, 4, 5],
  summer: [6, 7, 8],
  autumn: [9, 10, 11],
  winter: [12, 1, 2],
};

export type SeasonSpan = { kind: 'all_year' } | { kind: 'months'; firstMonth: number; lastMonth: number };

const MONTH_COUNT = 12;
/** A month belongs to the main season from this percentage of the peak month. */
const MAIN_SEASON_PERCENT = 7;
const MIN_ABSENCE_MONTH_COUNT = 2;

export function getSeasonOfMonth(month: number): Season {
  const season = SEASONS.find((candidate) => SEASON_MONTHS[candidate].includes(month));
  if (!season) throw new RangeError(`month must be an integer from 1 to 12, received ${month}`);
  return season;
}

/** Returns twelve bar heights from 0 to 1, January first. */
export function getMonthlyValues(range: SwedishRange): number[] {
  return range.months.map((percent) => percent / 100);
}

/** Returns the season of `month`, or the species' peak season when its map is empty in that month. */
export function getInitialSeason(range: SwedishRange, month: number): Season {
  const currentSeason = getSeasonOfMonth(month);
  if (range.seasons[currentSeason].parts.length > 0) return currentSeason;
  return getSeasonOfMonth(range.months.indexOf(Math.max(...range.months)) + 1);
}

/**
 * Returns the year without the species' longest absence; the span may cross the new year. Returns null for a point
 * range, whose few records do not define a season.
 */
export function getMainSeasonSpan(range: SwedishRange): SeasonSpan | null {
  if (range.kind === 'points') return null;
  if (range.isSedentary) return { kind: 'all_year' };

  let longestGap = { startIndex: 0, length: 0 };
  let gapLength = 0;
  // Two passes find a gap that crosses the new year.
  [...range.months, ...range.months].forEach((percent, index) => {
    gapLength = percent < MAIN_SEASON_PERCENT ? gapLength + 1 : 0;
    if (gapLength > longestGap.length) longestGap = { startIndex: index - gapLength + 1, length: gapLength };
  });

  if (longestGap.length < MIN_ABSENCE_MONTH_COUNT) return { kind: 'all_year' };
  return {
    kind: 'months',
    firstMonth: ((longestGap.startIndex + longestGap.length) % MONTH_COUNT) + 1,
    lastMonth: ((longestGap.startIndex + MONTH_COUNT - 1) % MONTH_COUNT) + 1,
  };
}
