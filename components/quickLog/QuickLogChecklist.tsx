import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip, ChipBar } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { MenuChip } from '@/components/common/MenuChip';
import { Screen } from '@/components/common/Screen';
import { SpeciesSearchList } from '@/components/species/SpeciesSearchList';
import { useFormatters } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuickLog } from '@/hooks/useQuickLog';
import { useObservations } from '@/hooks/useRecords';
import { useAlphabeticalSpecies, useLikelihoods, useSpeciesByLikelihood } from '@/hooks/useSpecies';
import { getMonth } from '@/lib/dates';
import { joinDetails } from '@/lib/formatting';
import { canDecrementEntry, listOutingSpecies, type Outing } from '@/lib/observations/quickLog';
import { getEarnedTickKind, getTickKind } from '@/lib/observations/ticks';
import { getAllSpecies } from '@/services/catalog';

import { QuickLogRow } from './QuickLogRow';

const ORDERS = ['likelihood', 'name', 'taxonomy'] as const;

interface QuickLogChecklistProps {
  outing: Outing;
  countyCode: string | null;
  onEditOuting(): void;
}

export function QuickLogChecklist({ outing, countyCode, onEditOuting }: QuickLogChecklistProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatRelativeDate } = useFormatters();
  const observations = useObservations();
  const { entries, lastTappedSpeciesId, incrementCount, decrementCount } = useQuickLog(outing);
  const likelihoods = useLikelihoods(countyCode, getMonth(outing.date));
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('likelihood');
  const orderedSpecies = {
    likelihood: useSpeciesByLikelihood(likelihoods),
    name: useAlphabeticalSpecies(),
    taxonomy: getAllSpecies(),
  }[order];
  const listedSpecies = useMemo(
    () => listOutingSpecies(orderedSpecies, likelihoods, entries),
    [entries, likelihoods, orderedSpecies],
  );
  const outingLabel = joinDetails(outing.place.placeName, formatRelativeDate(outing.date));

  return (
    <Screen
      hasOwnScrolling
      title={t('common.quickLog')}
      headerActions={
        <IconButton
          icon={Undo2}
          label={t('quickLog.undo')}
          disabled={lastTappedSpeciesId === undefined}
          onPress={() => lastTappedSpeciesId && decrementCount(lastTappedSpeciesId)}
        />
      }
      footer={
        <Button
          label={entries.size === 0 ? t('common.done') : t('quickLog.done', { count: entries.size })}
          variant={entries.size === 0 ? 'secondary' : 'primary'}
          onPress={goBack}
        />
      }
    >
      <View style={styles.chips}>
        <ChipBar>
          <Chip
            label={outingLabel}
            accessibilityHint={t('quickLog.changeOuting')}
            icon={MapPin}
            hasMenu
            onPress={onEditOuting}
          />
          <MenuChip
            title={t('lists.order.title')}
            icon={ArrowDownUp}
            value={order}
            options={ORDERS.map((value) => ({ value, label: t(`lists.order.${value}`) }))}
            onChange={setOrder}
          />
        </ChipBar>
      </View>
      <SpeciesSearchList
        defaultSpecies={listedSpecies}
        likelihoods={likelihoods}
        renderSpecies={({ id }) => {
          const entry = entries.get(id);
          return (
            <QuickLogRow
              speciesId={id}
              count={entry?.count ?? 0}
              tickKind={entry ? getEarnedTickKind(observations, entry) : getTickKind(observations, id, outing.date)}
              onIncrement={() => incrementCount(id)}
              onDecrement={entry && canDecrementEntry(entry) ? () => decrementCount(id) : null}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: 3 },
});
