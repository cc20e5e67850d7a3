import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '@/components/common/Chip';
import { MenuChip } from '@/components/common/MenuChip';
import { useExploreArea } from '@/hooks/useExploreArea';
import { LAYER_FILTERS, RADIUS_OPTIONS_KM } from '@/lib/explore/types';

export function ExploreFilters() {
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
      <MenuChip<number>
        title={t('explore.filters.radius')}
        options={RADIUS_OPTIONS_KM.map((value) => ({
          value,
          label: t('explore.filters.radiusValue', { radiusKm: value }),
        }))}
        value={preferences.radiusKm}
        onChange={(radiusKm) => updatePreferences({ radiusKm })}
      />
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

const styles = StyleSheet.create({
  layers: { flexDirection: 'row', gap: 6 },
});
