import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '@/components/common/Chip';
import { MenuChip } from '@/components/common/MenuChip';
import { SearchField } from '@/components/common/SearchField';
import { useExploreArea } from '@/hooks/useExploreArea';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { LAYER_FILTERS, RADIUS_OPTIONS_KM } from '@/lib/explore/types';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme';

function RadiusChip() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useExploreArea();
  return (
    <MenuChip<number>
      title={t('explore.filters.radius')}
      options={RADIUS_OPTIONS_KM.map((value) => ({
        value,
        label: t('explore.filters.radiusValue', { radiusKm: value }),
      }))}
      value={preferences.radiusKm}
      onChange={(radiusKm) => updatePreferences({ radiusKm })}
    />
  );
}

function FilterBar() {
  const isStacked = useIsStackedLayout();
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useExploreArea();
  return (
    <ChipBar>
      <View role="radiogroup" aria-label={t('explore.filters.layer')} style={styles.layers}>
        {LAYER_FILTERS.map((layerFilter) => (
          <Chip
            key={layerFilter}
            role="radio"
            label={t(`explore.filters.${layerFilter}`)}
            isSelected={layerFilter === preferences.layerFilter}
            onPress={() => updatePreferences({ layerFilter })}
          />
        ))}
      </View>
      {isStacked && <RadiusChip />}
      {preferences.layerFilter !== 'sites' && (
        <Chip
          role="checkbox"
          label={t('explore.filters.missing')}
          icon={Star}
          isSelected={preferences.isMissingOnly}
          onPress={() => updatePreferences({ isMissingOnly: !preferences.isMissingOnly })}
        />
      )}
    </ChipBar>
  );
}

interface ExploreControlsProps {
  query: string;
  hasFilters: boolean;
  onQueryChange(query: string): void;
}

/** The place search and the filters. The radius stands beside the search unless large text leaves no room. */
export function ExploreControls({ query, hasFilters, onQueryChange }: ExploreControlsProps) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  return (
    <>
      <View style={styles.searchLine}>
        <SearchField
          label={t('common.places.search')}
          value={query}
          onChangeText={onQueryChange}
          style={styles.search}
        />
        {hasFilters && !isStacked && (
          <View style={styles.radius}>
            <RadiusChip />
          </View>
        )}
      </View>
      {hasFilters && <FilterBar />}
    </>
  );
}

const styles = StyleSheet.create({
  searchLine: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.gutter },
  search: { flex: 1, boxShadow: FLOATING_SHADOW },
  radius: { flexDirection: 'row', borderRadius: RADII.pill, boxShadow: FLOATING_SHADOW },
  layers: { flexDirection: 'row', gap: 6 },
});
