import { createRange } from '../collections';
import { type CalendarDate, getMonth, getYear } from '../dates';
import { getLifeList, getYearList, groupByYear, listYears, type Ticks } from '../observations/ticks';
import type { Observation } from '../observations/types';

const MONTH_COUNT = 12;

export interface TrendMonth {
  year: number;
  /** From 1 to 12. */
  month: number;
}

/** Each series has one value for each of `months`. */
export interface Trend {
  months: TrendMonth[];
  /** Species so far: of the year, or of all time starting from the past ticks. It ends at the current month. */
  cumulativeCounts: number[];
  /** The year before, for comparison. Null for all years, or when that year has no observation. */
  previousYearCounts: number[] | null;
  /** Species that joined the life list in the month. */
  newSpeciesCounts: number[];
}

/** Months since the start of year 0. */
function getMonthIndex(date: CalendarDate): number {
  return getYear(date) * MONTH_COUNT + getMonth(date) - 1;
}

function countTicksByMonth(ticks: Ticks, firstYear: number, monthCount: number): number[] {
  const counts = new Array<number>(monthCount).fill(0);
  for (const { observedOn } of ticks.values()) {
    const index = observedOn === null ? -1 : getMonthIndex(observedOn) - firstYear * MONTH_COUNT;
    if (index >= 0 && index < monthCount) counts[index] = (counts[index] ?? 0) + 1;
  }
  return counts;
}

function accumulateCounts(counts: readonly number[], baseline = 0): number[] {
  let total = baseline;
  return counts.map((count) => (total += count));
}

function countPastTicks(observations: readonly Observation[]): number {
  return [...getLifeList(observations).values()].filter(({ observedOn }) => observedOn === null).length;
}

/** Covers one `year`, or with null every year from the first observation to `today`. */
export function computeTrend(observations: readonly Observation[], year: number | null, today: CalendarDate): Trend {
  const years = year === null ? [...listYears(observations), getYear(today)] : [year];
  const firstYear = Math.min(...years);
  const months = createRange(firstYear, Math.max(...years)).flatMap((monthYear) =>
    createRange(1, MONTH_COUNT).map((month) => ({ year: monthYear, month })),
  );
  const newSpeciesCounts = countTicksByMonth(getLifeList(observations), firstYear, months.length);
  const tickCounts =
    year === null ? newSpeciesCounts : countTicksByMonth(getYearList(observations, year), year, MONTH_COUNT);

  // An observation from a time zone that is ahead can lie in the month after today.
  const lastTickIndex = tickCounts.reduce((lastIndex, count, index) => (count > 0 ? index : lastIndex), 0);
  const lastIndex = Math.max(getMonthIndex(today) - firstYear * MONTH_COUNT, lastTickIndex);
  const hasPreviousYear = year !== null && groupByYear(observations).has(year - 1);
  return {
    months,
    cumulativeCounts: accumulateCounts(
      tickCounts.slice(0, lastIndex + 1),
      year === null ? countPastTicks(observations) : 0,
    ),
    previousYearCounts: hasPreviousYear
      ? accumulateCounts(countTicksByMonth(getYearList(observations, year - 1), year - 1, MONTH_COUNT))
      : null,
    newSpeciesCounts,
  };
}
