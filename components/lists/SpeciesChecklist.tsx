import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { SpeciesSearchList } from '@/components/species/SpeciesSearchList';
import { useSpeciesByLikelihood } from '@/hooks/useSpecies';
import type { TopListId } from '@/lib/catalog/types';
import { getTopLists } from '@/services/catalog';
import { SPACING } from '@/theme';

/** With no likelihoods, species rank by their national report counts. */
const NO_LIKELIHOODS = new Map<string, number>();

interface SpeciesChecklistProps {
  introduction?: string;
  selectedIds: readonly string[];
  /** Species that are already ticked. They are listed only in search results, and cannot be selected. */
  tickedIds?: ReadonlyMap<string, unknown>;
  onChange(selectedIds: string[]): void;
}

/** Selects many species, with the most reported first. It fills its parent. */
export function SpeciesChecklist({ introduction, selectedIds, tickedIds, onChange }: SpeciesChecklistProps) {
  const { t } = useTranslation();
  const speciesByReportCount = useSpeciesByLikelihood(NO_LIKELIHOODS);
  const selectableSpecies = useMemo(
    () => speciesByReportCount.filter(({ id }) => !tickedIds?.has(id)),
    [speciesByReportCount, tickedIds],
  );

  function selectTopList(topListId: TopListId) {
    const topListIds = getTopLists().find(({ id }) => id === topListId)?.speciesIds ?? [];
    onChange([...new Set([...selectedIds, ...topListIds.filter((id) => !tickedIds?.has(id))])]);
  }

  const header = (
    <View style={styles.header}>
      {introduction !== undefined && (
        <Text color="textSecondary" style={styles.introduction}>
          {introduction}
        </Text>
      )}
      <ChipGroup>
        <Chip label={t('lists.checklist.selectTop100')} onPress={() => selectTopList('top100')} />
        <Chip label={t('lists.checklist.selectList300')} onPress={() => selectTopList('list300')} />
        <Chip label={t('lists.checklist.clear')} disabled={selectedIds.length === 0} onPress={() => onChange([])} />
      </ChipGroup>
    </View>
  );

  return (
    <SpeciesSearchList
      defaultSpecies={selectableSpecies}
      likelihoods={NO_LIKELIHOODS}
      header={header}
      renderSpecies={({ id }) => {
        const isTicked = tickedIds?.has(id) ?? false;
        const isSelected = selectedIds.includes(id);
        return (
          <SpeciesRow
            speciesId={id}
            role="checkbox"
            aria-checked={isSelected || isTicked}
            disabled={isTicked}
            subtitle={isTicked ? t('lists.checklist.alreadyTicked') : undefined}
            trailing={<CheckMark isChecked={isSelected || isTicked} />}
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id])
            }
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SPACING.gutter, paddingTop: 2, paddingBottom: 12 },
  introduction: { paddingHorizontal: SPACING.titleInset - SPACING.gutter },
});
