import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Bird from 'lucide-react-native/icons/bird';
import Diamond from 'lucide-react-native/icons/diamond';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/common/Chip';
import { MenuChip } from '@/components/common/MenuChip';
import { useAppStore } from '@/hooks/useContainer';
import { useLanguage } from '@/hooks/useFormatters';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { RARITY_CLASSES } from '@/lib/catalog/types';
import type { SpeciesFilters } from '@/lib/species/speciesFilters';
import { listFamilies } from '@/lib/species/speciesNames';
import { getAllSpecies } from '@/services/catalog';
import { createLocationStore } from '@/stores/locationStore';

import { RARITY_ICONS } from './RarityBadge';

interface SpeciesFilterBarProps {
  filters: SpeciesFilters;
  onChange(filters: SpeciesFilters): void;
}

export function SpeciesFilterBar({ filters, onChange }: SpeciesFilterBarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  const locateDevice = useAppStore(createLocationStore, (state) => state.locateDevice);
  const families = useMemo(() => listFamilies(getAllSpecies(), language), [language]);
  const allOption = { value: null, label: t('species.filters.all') };

  function toggleLikelyOnly() {
    if (!filters.isLikelyOnly) void locateDevice({ canPrompt: true });
    onChange({ ...filters, isLikelyOnly: !filters.isLikelyOnly });
  }

  return (
    <ChipBar>
      <Chip
        role="checkbox"
        label={t('species.filters.likely')}
        icon={MapPin}
        isSelected={filters.isLikelyOnly}
        onPress={toggleLikelyOnly}
      />
      <MenuChip<SpeciesFilters['tickStatus']>
        isFilter
        title={t('species.filters.tickStatus')}
        icon={ListChecks}
        value={filters.tickStatus}
        options={[
          allOption,
          { value: 'ticked', label: t('species.filters.ticked') },
          { value: 'unticked', label: t('species.filters.unticked') },
        ]}
        onChange={(tickStatus) => onChange({ ...filters, tickStatus })}
      />
      <MenuChip
        isFilter
        title={t('species.filters.rarity')}
        icon={Diamond}
        value={filters.rarityClass}
        options={[
          { ...allOption, icon: Bird },
          ...RARITY_CLASSES.map((value) => ({ value, label: t(`species.rarity.${value}`), icon: RARITY_ICONS[value] })),
        ]}
        onChange={(rarityClass) => onChange({ ...filters, rarityClass })}
      />
      <MenuChip
        isFilter
        title={t('species.filters.family')}
        icon={Bird}
        value={filters.family}
        options={[
          allOption,
          ...families.map(({ family, name }) => ({ value: family, label: name, description: family })),
        ]}
        onChange={(family) => onChange({ ...filters, family })}
      />
      <MenuChip
        title={t('species.order.title')}
        icon={ArrowDownAZ}
        value={useSetting('speciesOrder')}
        options={(['alphabetical', 'taxonomic'] as const).map((value) => ({
          value,
          label: t(`species.order.${value}`),
        }))}
        onChange={(speciesOrder) => updateSettings({ speciesOrder })}
      />
    </ChipBar>
  );
}
