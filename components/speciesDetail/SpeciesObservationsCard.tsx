import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ExpandableRows } from '@/components/common/ExpandableRows';
import { Text } from '@/components/common/Text';
import { ObservationRow } from '@/components/observations/ObservationRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useObservations } from '@/hooks/useRecords';
import { useColors } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/formatting';
import { sortNewestFirst } from '@/lib/observations/ticks';
import type { Observation } from '@/lib/observations/types';
import { RADII, SPACING } from '@/theme';

function ObservationSummary({ label, observation }: { label: string; observation: Observation }) {
  const { formatRelativeDate } = useFormatters();
  const backgroundColor = useColors().primaryContainer;
  const dateText = formatRelativeDate(observation.observedOn);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinDetails(dateText, observation.placeName)}`}
      style={[styles.summary, { backgroundColor }]}
    >
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
      <Text variant="name">{dateText}</Text>
      {observation.placeName !== '' && <Text variant="secondary">{observation.placeName}</Text>}
    </View>
  );
}

export function SpeciesObservationsCard({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation();
  const allObservations = useObservations();
  const observations = useMemo(
    () => sortNewestFirst(allObservations.filter((observation) => observation.speciesId === speciesId)),
    [allObservations, speciesId],
  );
  const [latest, first] = [observations[0], observations.at(-1)];
  const title = t('speciesDetail.observations.title');

  if (!latest || !first) {
    return (
      <Card title={title}>
        <Text color="textSecondary">{t('speciesDetail.observations.none')}</Text>
      </Card>
    );
  }
  return (
    <Card title={title} isFlush>
      <View style={styles.summaries}>
        <ObservationSummary label={t('speciesDetail.observations.first')} observation={first} />
        <ObservationSummary label={t('speciesDetail.observations.latest')} observation={latest} />
      </View>
      <ExpandableRows
        items={observations}
        initialCount={3}
        renderItem={(observation) => <ObservationRow key={observation.id} observation={observation} omit="species" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summaries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.padding,
    paddingVertical: 6,
  },
  summary: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', padding: 12, borderRadius: RADII.thumbnail },
});
