import type { FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TabFrame, TabHeader } from '@/components/common/TabScreen';
import { QuickLogButton } from '@/components/quickLog/QuickLogButton';
import { useFormatters, useLanguage } from '@/hooks/useFormatters';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useLikelyAreaName } from '@/hooks/useLikelyAreaName';
import { useLifeList } from '@/hooks/useRecords';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { useAlphabeticalSpecies, useLikelihoods, useSpeciesSearch } from '@/hooks/useSpecies';
import { filterSpecies, NO_SPECIES_FILTERS } from '@/lib/species/speciesFilters';
import { buildGridLines, type GridLine } from '@/lib/species/speciesGrid';
import { getFamilyName } from '@/lib/species/speciesNames';
import { getAllSpecies } from '@/services/catalog';
import { SPACING } from '@/theme';

import { RarityBadge } from './RarityBadge';
import { SpeciesFilterBar } from './SpeciesFilterBar';
import { SpeciesRow } from './SpeciesRow';
import { SpeciesTile } from './SpeciesTile';
import { TickButton } from './TickButton';

const MIN_TILE_WIDTH = 200;

export function SpeciesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const updateSettings = useUpdateSettings();
  const listRef = useRef<FlashListRef<GridLine>>(null);
  useScrollToTop(listRef);

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_SPECIES_FILTERS);
  const lifeList = useLifeList();
  const likelihoods = useLikelihoods();
  const searchResults = useSpeciesSearch(query, likelihoods);
  const alphabeticalSpecies = useAlphabeticalSpecies();
  const isTaxonomic = useSetting('speciesOrder') === 'taxonomic';
  const orderedSpecies = searchResults ?? (isTaxonomic ? getAllSpecies() : alphabeticalSpecies);
  const visibleSpecies = useMemo(
    () => filterSpecies(orderedSpecies, filters, lifeList, likelihoods),
    [filters, lifeList, likelihoods, orderedSpecies],
  );

  const canShowGrid = !useIsStackedLayout();
  const isGrid = useSetting('speciesLayout') === 'grid' && canShowGrid;
  const gridColumnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
  const columnCount = isGrid ? gridColumnCount : 1;
  const hasFamilyHeaders = isTaxonomic && searchResults === null;
  const lines = useMemo(
    () => buildGridLines(visibleSpecies, columnCount, hasFamilyHeaders),
    [columnCount, hasFamilyHeaders, visibleSpecies],
  );

  const likelyAreaName = useLikelyAreaName(filters.isLikelyOnly);
  function getCaption() {
    const count = visibleSpecies.length;
    if (filters.isLikelyOnly) return t('species.likelyCaption', { count, area: likelyAreaName });
    if (count < getAllSpecies().length) return t('species.matchCaption', { count });
    return t('species.guideCaption', { count: lifeList.size });
  }

  function renderLine({ item: line }: { item: GridLine }) {
    const [species] = line.species;
    if (line.kind === 'family') return <SectionTitle title={getFamilyName(species, language)} />;
    if (!isGrid) {
      return (
        <SpeciesRow
          speciesId={species.id}
          badges={<RarityBadge rarityClass={species.rarityClass} />}
          action={
            <TickButton speciesId={species.id} isTicked={lifeList.has(species.id)} untickedBackground="background" />
          }
          onPress={() => router.navigate(`/species/${species.id}`)}
        />
      );
    }
    return (
      <View style={styles.gridLine}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const tileSpecies = line.species[columnIndex];
          if (!tileSpecies) return <View key={columnIndex} style={styles.emptyCell} />;
          return <SpeciesTile key={columnIndex} species={tileSpecies} isTicked={lifeList.has(tileSpecies.id)} />;
        })}
      </View>
    );
  }

  function clearSearchAndFilters() {
    setQuery('');
    setFilters(NO_SPECIES_FILTERS);
  }

  const header = (
    <View style={styles.header}>
      <TabHeader
        title={t('common.tabs.species')}
        action={<QuickLogButton />}
        figure={{ figure: formatNumber(visibleSpecies.length), caption: getCaption() }}
      />
      <View style={styles.searchLine}>
        <SearchField label={t('species.searchLabel')} value={query} onChangeText={setQuery} style={styles.search} />
        {canShowGrid && (
          <IconButton
            icon={isGrid ? Rows3 : LayoutGrid}
            label={t(isGrid ? 'species.showRows' : 'species.showGrid')}
            size={48}
            onPress={() => updateSettings({ speciesLayout: isGrid ? 'rows' : 'grid' })}
          />
        )}
      </View>
      <SpeciesFilterBar filters={filters} onChange={setFilters} />
    </View>
  );

  return (
    <TabFrame>
      <CardList
        ref={listRef}
        data={lines}
        keyExtractor={(line) => line.key}
        getItemType={(line) => `${line.kind}-${columnCount}`}
        renderItem={renderLine}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState speciesId="certhia-familiaris" message={t('species.noMatch')}>
            <Button label={t('species.showAll')} variant="secondary" onPress={clearSearchAndFilters} />
          </EmptyState>
        }
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 5 },
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 5,
  },
  search: { flex: 1 },
  gridLine: { flexDirection: 'row', gap: SPACING.gap },
  emptyCell: { flex: 1 },
});
