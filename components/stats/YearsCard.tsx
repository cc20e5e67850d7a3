import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

import { BarChart } from './BarChart';

interface YearsCardProps {
  totals: { year: number; speciesCount: number }[];
  /** The bar to emphasize until another is touched. */
  selectedYear: number | null;
}

export function YearsCard({ totals, selectedYear }: YearsCardProps) {
  const { t } = useTranslation();
  const [touchedYear, setTouchedYear] = useState<number | null>(null);
  const foundIndex = totals.findIndex(({ year }) => year === (touchedYear ?? selectedYear));
  const selectedIndex = foundIndex === -1 ? totals.length - 1 : foundIndex;
  const title = t('stats.perYear');
  const descriptions = totals.map(
    ({ year, speciesCount }) => `${year}: ${t('common.speciesCount', { count: speciesCount })}`,
  );
  return (
    <Card title={title}>
      <Text variant="label" color="primary">
        {descriptions[selectedIndex]}
      </Text>
      <BarChart
        values={totals.map(({ speciesCount }) => speciesCount)}
        slotCount={totals.length}
        labels={totals.map(({ year }, index) => ({ index, text: String(year) }))}
        description={[title, ...descriptions].join('. ')}
        selectedIndex={selectedIndex}
        onSelect={(index) => setTouchedYear(totals[index]?.year ?? null)}
      />
    </Card>
  );
}
