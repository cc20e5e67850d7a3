import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/common/CardList';
import { Chip, ChipBar } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { MenuChip } from '@/components/common/MenuChip';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { HeaderFigure } from '@/components/common/TabScreen';
import { Text } from '@/components/common/Text';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { useCustomLists } from '@/hooks/useRecords';
import { useAlphabeticalSpecies } from '@/hooks/useSpecies';
import { useDescribeList, useListName, useListProgress } from '@/hooks/useTickLists';
import { useToday } from '@/hooks/useToday';
import { LIST_ORDERS, listLatestTickedIds, type ListOrder, sortSpeciesIds } from '@/lib/lists/listOrder';
import { findListDefinition, formatProgress, getLogPrefill, type ListDefinition } from '@/lib/lists/tickLists';
import { getAllSpecies, getTopLists } from '@/services/catalog';
import { SPACING } from '@/theme';

import { CustomListActions } from './CustomListActions';
import { ListSpeciesRow } from './ListSpeciesRow';

function ListDetail({ definition }: { definition: ListDefinition }) {
  const { t } = useTranslation();
  const describeList = useDescribeList();
  const progress = useListProgress(definition);
  const alphabeticalSpecies = useAlphabeticalSpecies();
  const [order, setOrder] = useState<ListOrder>(definition.kind === 'top' ? 'name' : 'tickDate');
  const [isMissingOnly, setIsMissingOnly] = useState(false);
  const logPrefill = getLogPrefill(definition, useToday());
  const { ticks } = progress;

  const speciesIds = useMemo(() => {
    const sortedIds = sortSpeciesIds(progress.speciesIds, order === 'taxonomy' ? getAllSpecies() : alphabeticalSpecies);
    const missingIds = sortedIds.filter((speciesId) => !progress.ticks.has(speciesId));
    if (isMissingOnly) return missingIds;
    return order === 'tickDate' ? [...listLatestTickedIds(progress), ...missingIds] : sortedIds;
  }, [alphabeticalSpecies, isMissingOnly, order, progress]);

  const header = (
    <View style={styles.header}>
      <View style={styles.summary}>
        <HeaderFigure
          figure={formatProgress(progress)}
          caption={t('lists.missingCount', { count: progress.speciesIds.length - ticks.size })}
        />
        <ProgressBar fraction={ticks.size / progress.speciesIds.length} />
        {definition.kind === 'custom' && <Text variant="secondary">{describeList(definition.list)}</Text>}
      </View>
      <ChipBar>
        <Chip
          role="checkbox"
          label={t('lists.missingOnly')}
          icon={CircleDashed}
          isSelected={isMissingOnly}
          onPress={() => setIsMissingOnly(!isMissingOnly)}
        />
        <MenuChip
          title={t('lists.order.title')}
          icon={ArrowDownUp}
          value={order}
          options={LIST_ORDERS.map((value) => ({ value, label: t(`lists.order.${value}`) }))}
          onChange={setOrder}
        />
      </ChipBar>
    </View>
  );

  return (
    <Screen
      title={useListName(definition)}
      hasOwnScrolling
      headerActions={definition.kind === 'custom' && <CustomListActions list={definition.list} />}
    >
      <CardList
        data={speciesIds}
        keyExtractor={(speciesId) => speciesId}
        renderItem={({ item }) => <ListSpeciesRow speciesId={item} tick={ticks.get(item)} logPrefill={logPrefill} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState speciesId="alcedo-atthis" message={t('lists.nothingMissing')} />}
      />
    </Screen>
  );
}

export function ListDetailScreen({ listId }: { listId: string }) {
  const customLists = useCustomLists();
  const definition = useMemo(() => findListDefinition(listId, getTopLists(), customLists), [customLists, listId]);
  // A deleted list stays on the screen while the screen closes.
  const [initialDefinition] = useState(definition);
  const shownDefinition = definition ?? initialDefinition;
  return shownDefinition ? <ListDetail definition={shownDefinition} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: 5 },
  summary: { gap: SPACING.gap, paddingHorizontal: SPACING.titleInset, paddingTop: 2, paddingBottom: 12 },
});
