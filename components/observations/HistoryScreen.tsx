import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { QuickLogButton } from '@/components/quickLog/QuickLogButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useObservationActions } from '@/hooks/useObservationActions';
import { useObservations } from '@/hooks/useRecords';
import { useScrollResetRef } from '@/hooks/useScrollResetRef';
import { useGetSpeciesName, useLikelihoods, useSpeciesSearch } from '@/hooks/useSpecies';
import { buildHistory, type HistoryItem } from '@/lib/observations/history';
import type { Observation } from '@/lib/observations/types';
import { SPACING } from '@/theme';

import { ObservationRow } from './ObservationRow';

/** After a deletion the next row moves under the finger, where a double tap would delete it too. */
const DOUBLE_TAP_MS = 500;

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { deleteObservation } = useObservationActions();
  const getSpeciesName = useGetSpeciesName();
  const observations = useObservations();
  const lastDeletionTime = useRef(-Infinity);
  const [query, setQuery] = useState('');
  const listRef = useScrollResetRef<HistoryItem>(query);
  const matchingSpecies = useSpeciesSearch(query, useLikelihoods());
  const items = useMemo(
    () => buildHistory(observations, query, new Set(matchingSpecies?.map(({ id }) => id))),
    [matchingSpecies, observations, query],
  );

  function deleteUnlessRepeated(observation: Observation, pressTime: number) {
    if (pressTime - lastDeletionTime.current < DOUBLE_TAP_MS) return;
    lastDeletionTime.current = pressTime;
    void deleteObservation(observation);
  }

  function renderItem({ item }: { item: HistoryItem }) {
    if (item.kind === 'date')
      return <SectionTitle title={item.date === null ? t('lists.history.pastTicks') : formatRelativeDate(item.date)} />;
    const { observation } = item;
    const deleteLabel = t('lists.history.delete', { name: getSpeciesName(observation.speciesId) });
    return (
      <ObservationRow
        observation={observation}
        omit="date"
        action={
          <IconButton
            icon={Trash}
            label={deleteLabel}
            size={36}
            color="textSecondary"
            background="background"
            onPress={({ timeStamp }) => deleteUnlessRepeated(observation, timeStamp)}
          />
        }
      />
    );
  }

  if (observations.length === 0) {
    return (
      <Screen title={t('lists.history.title')}>
        <EmptyState speciesId="sitta-europaea" message={t('lists.history.empty')}>
          <QuickLogButton isCompact={false} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('lists.history.title')} hasOwnScrolling>
      <SearchField label={t('lists.history.search')} value={query} onChangeText={setQuery} style={styles.search} />
      <CardList
        ref={listRef}
        data={items}
        keyExtractor={(item) => (item.kind === 'date' ? String(item.date) : item.observation.id)}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        ListEmptyComponent={<EmptyState speciesId="certhia-familiaris" message={t('lists.history.noMatch')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: 4 },
});
