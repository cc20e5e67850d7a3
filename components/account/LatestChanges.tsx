import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/common/SectionTitle';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useObservations } from '@/hooks/useRecords';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { joinDetails } from '@/lib/formatting';
import type { Observation } from '@/lib/observations/types';

import { SyncStateBadge } from './SyncStateBadge';

const ROW_COUNT = 3;

/** Returns the `ROW_COUNT` observations with the latest `updatedAt`, newest first, in one pass. */
function selectLatestObservations(observations: readonly Observation[], excludedIds: ReadonlySet<string>) {
  const latestObservations: Observation[] = [];
  for (const observation of observations) {
    if (excludedIds.has(observation.id)) continue;
    const index = latestObservations.findIndex(({ updatedAt }) => updatedAt < observation.updatedAt);
    latestObservations.splice(index === -1 ? ROW_COUNT : index, 0, observation);
    if (latestObservations.length > ROW_COUNT) latestObservations.pop();
  }
  return latestObservations;
}

/** The most recently changed observations, and whether each has reached the server. */
export function LatestChanges() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRelativeDate } = useFormatters();
  const observations = useObservations();
  const { rejectedRecords } = useSyncStatus();
  const latestObservations = useMemo(() => {
    const rejectedIds = new Set(rejectedRecords.map(({ id }) => id));
    return selectLatestObservations(observations, rejectedIds);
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
