import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsStackedLayout } from '@/hooks/useLayout';
import type { Summary } from '@/lib/statistics/statistics';

export function TotalsCard({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isStacked = useIsStackedLayout();
  const totals = [
    { label: t('stats.totals.species'), count: summary.speciesCount },
    { label: t('stats.totals.observations'), count: summary.observationCount },
    { label: t('stats.totals.rarities'), count: summary.rarities.length },
    { label: t('stats.totals.places'), count: summary.places.length },
  ];
  return (
    <Card style={styles.card}>
      {totals.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={[styles.total, isStacked && styles.halfWidth]}
        >
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 13 },
  total: { flexGrow: 1, alignItems: 'center' },
  halfWidth: { minWidth: '45%' },
});
