import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/common/SectionTitle';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useObservations } from '@/hooks/useRecords';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { joinDetails } from '@/lib/formatting';

import { SyncStateBadge } from './SyncStateBadge';

const ROW_COUNT = 3;

/** The most recently changed observations, and whether each has reached the server. */
export function LatestChanges() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRelativeDate } = useFormatters();
  const observations = useObservations();
  const { rejectedRecords } = useSyncStatus();
  const latestObservations = useMemo(() => {
    const rejectedIds = new Set(rejectedRecords.map(({ id }) => id));
    return observations
      .filter(({ id }) => !rejectedIds.has(id))
      .sort((first, second) => Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt))
      .slice(0, ROW_COUNT);
  }, [observations, rejectedRecords]);
  if (latestObservations.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('account.latestChanges')} />
      {latestObservations.map((observation) => (
        <SpeciesRow
          key={observation.id}
          speciesId={observation.speciesId}
          badges={<SyncStateBadge record={observation} />}
          subtitle={joinDetails(observation.placeName, formatRelativeDate(observation.observedOn))}
          hasChevron
          onPress={() => router.navigate(`/observations/${observation.id}`)}
        />
      ))}
    </>
  );
}
