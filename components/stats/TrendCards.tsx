import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatting';
import type { Trend } from '@/lib/statistics/trends';
import { capitalizeText } from '@/lib/text';

import { BarChart } from './BarChart';
import type { AxisLabel } from './ChartFrame';
import { CurveChart } from './CurveChart';

const MID_YEAR_MONTH = 7;

/** One year is labelled by month, and several by year. */
function useMonthAxis({ months }: Trend) {
  const { formatMonth } = useFormatters();
  const isSingleYear = months[0]?.year === months.at(-1)?.year;
  const labels = months.flatMap(({ year, month }, index): AxisLabel[] => {
    if (isSingleYear) return [{ index, text: formatMonth(month, 'narrow') }];
    return month === MID_YEAR_MONTH ? [{ index, text: String(year) }] : [];
  });

  function getMonthName(index: number): string {
    const { year = 0, month = 1 } = months[index] ?? {};
    return `${capitalizeText(formatMonth(month, 'long'))} ${year}`;
  }

  return { isSingleYear, labels, getMonthName };
}

export function CumulativeCard({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  const { isSingleYear, labels, getMonthName } = useMonthAxis(trend);
  const { months, cumulativeCounts, previousYearCounts } = trend;
  const lastIndex = cumulativeCounts.length - 1;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = Math.min(touchedIndex ?? lastIndex, previousYearCounts ? months.length - 1 : lastIndex);
  const previousYear = (months[0]?.year ?? 0) - 1;
  const title = t('stats.cumulative');

  function describeMonth(index: number): string {
    const [count, previousCount] = [cumulativeCounts[index], previousYearCounts?.[index]];
    return `${getMonthName(index)}: ${joinDetails(
      count !== undefined && t('common.speciesCount', { count }),
      previousCount !== undefined && t('stats.previousYearCount', { count: previousCount, year: previousYear }),
    )}`;
  }

  const describedIndexes = [...cumulativeCounts.keys()].filter(
    (index) => isSingleYear || index === lastIndex || months[index]?.month === 12,
  );
  return (
    <Card title={title}>
      <Text variant="label" color="primary">
        {describeMonth(selectedIndex)}
      </Text>
      <CurveChart
        values={cumulativeCounts}
        comparisonValues={previousYearCounts}
        slotCount={months.length}
        labels={labels}
        description={[title, ...describedIndexes.map(describeMonth)].join('. ')}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
      {previousYearCounts && <Text variant="caption">{t('stats.dashedLine', { year: previousYear })}</Text>}
    </Card>
  );
}

export function NewSpeciesPerMonthCard({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  const { labels, getMonthName } = useMonthAxis(trend);
  const counts = trend.newSpeciesCounts;
  const indexesWithTicks = [...counts.keys()].filter((index) => counts[index] !== 0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = Math.min(touchedIndex ?? indexesWithTicks.at(-1) ?? 0, counts.length - 1);
  const title = t('stats.newPerMonth');
  const describeMonth = (index: number) =>
    `${getMonthName(index)}: ${t('stats.lifeTickCount', { count: counts[index] })}`;

  if (indexesWithTicks.length === 0) {
    return (
      <Card title={title}>
        <Text color="textSecondary">{t('stats.noNewSpecies')}</Text>
      </Card>
    );
  }
  return (
    <Card title={title}>
      <Text variant="label" color="primary">
        {describeMonth(selectedIndex)}
      </Text>
      <BarChart
        values={counts}
        slotCount={counts.length}
        labels={labels}
        description={[title, ...indexesWithTicks.map(describeMonth)].join('. ')}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
    </Card>
  );
}
