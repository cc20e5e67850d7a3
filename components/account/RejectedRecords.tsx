import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useCustomLists, useObservations } from '@/hooks/useRecords';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { joinDetails } from '@/lib/formatting';
import type { RejectedRecord } from '@/services/sync/pendingChanges';
import { SPACING } from '@/theme';

const MAX_ROW_COUNT = 20;

function RejectedRecordRow({ kind, id, code }: RejectedRecord) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRelativeDate } = useFormatters();
  const observations = useObservations();
  const lists = useCustomLists();
  // A newer server can send a code that this release has no text for.
  const reason = (
    <Text variant="secondary" color="error">
      {t([`account.rejected.reasons.${code}`, 'account.rejected.reasons.invalid_record'])}
    </Text>
  );
  const rowProps = { subtitle: reason, hasChevron: true, accessibilityHint: t('account.rejected.editHint') };

  if (kind === 'list') {
    const list = lists.find((candidate) => candidate.id === id);
    if (!list) return null;
    const leading = <IconTile icon={ListChecks} tone="error" size={56} />;
    return (
      <Row
        isCard
        title={list.name}
        leading={leading}
        {...rowProps}
        onPress={() => router.navigate(`/lists/edit?listId=${id}`)}
      />
    );
  }
  const observation = observations.find((candidate) => candidate.id === id);
  if (!observation) return null;
  const details = joinDetails(
    observation.placeName,
    code !== 'invalid_date' && formatRelativeDate(observation.observedOn),
  );
  return (
    <SpeciesRow
      speciesId={observation.speciesId}
      {...rowProps}
      subtitle={
        <>
          {details && `${details}\n`}
          {reason}
        </>
      }
      onPress={() => router.navigate(`/observations/${id}`)}
    />
  );
}

/** The records that the server refused. Each opens its edit form. */
export function RejectedRecords() {
  const { t } = useTranslation();
  const { rejectedRecords } = useSyncStatus();
  if (rejectedRecords.length === 0) return null;

  const hiddenCount = rejectedRecords.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionTitle title={t('account.rejected.title')} />
      <Text variant="secondary" style={styles.note}>
        {t('account.rejected.message')}
      </Text>
      {rejectedRecords.slice(0, MAX_ROW_COUNT).map((record) => (
        <RejectedRecordRow key={`${record.kind}:${record.id}`} {...record} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary" style={styles.note}>
          {t('account.rejected.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.titleInset - SPACING.gutter },
});
