import Calendar from 'lucide-react-native/icons/calendar';
import Fence from 'lucide-react-native/icons/fence';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, FactChip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { RARITY_ICONS } from '@/components/species/RarityBadge';
import { useFormatters, useLanguage } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSettings';
import type { Species } from '@/lib/catalog/types';
import { joinDetails } from '@/lib/formatting';
import { getMainSeasonSpan, type SeasonSpan } from '@/lib/ranges/seasons';
import type { SpeciesRange } from '@/lib/ranges/types';
import { getFamilyName, getSpeciesName } from '@/lib/species/speciesNames';
import { capitalizeText } from '@/lib/text';
import { SPACING } from '@/theme';

/** The centred names and the fact chips. */
export function SpeciesFacts({ species, range }: { species: Species; range: SpeciesRange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const language = useLanguage();
  const nameLanguage = useSetting('speciesNameLanguage');
  const otherName = getSpeciesName(species, nameLanguage === 'sv' ? 'en' : 'sv');
  const seasonSpan = range.kind === 'origin' ? null : getMainSeasonSpan(range);
  const { rarityClass, lengthCm, category, redListStatus, status } = species;

  function formatSeason(span: SeasonSpan): string {
    if (span.kind === 'all_year') return t('speciesDetail.allYear');
    const monthNames = [...new Set([span.firstMonth, span.lastMonth])].map((month) => formatMonth(month, 'short'));
    return capitalizeText(monthNames.join('–'));
  }

  return (
    <View style={styles.facts}>
      <View>
        <Text role="heading" variant="display" isCentered>
          {getSpeciesName(species, nameLanguage)}
        </Text>
        <Text color="textSecondary" isCentered>
          <Text color="textSecondary" isItalic>
            {species.scientificName}
          </Text>
          {` · ${otherName}`}
        </Text>
        <Text variant="secondary" isCentered>
          {joinDetails(
            getFamilyName(species, language),
            status && category !== 'E' && t(`speciesDetail.statuses.${status}`),
          )}
        </Text>
      </View>
      <ChipGroup isCentered>
        <FactChip label={t(`species.rarity.${rarityClass}`)} icon={RARITY_ICONS[rarityClass]} />
        {seasonSpan && <FactChip label={formatSeason(seasonSpan)} icon={Calendar} />}
        {lengthCm !== null && (
          <FactChip label={t('speciesDetail.length', { length: Math.round(lengthCm) })} icon={Ruler} />
        )}
        {(category === 'D' || category === 'E') && (
          <FactChip label={t(`speciesDetail.categories.${category}`)} icon={Fence} />
        )}
        {redListStatus !== null && redListStatus !== 'LC' && (
          <FactChip label={t(`speciesDetail.redList.${redListStatus}`)} icon={TriangleAlert} />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 12, paddingTop: SPACING.gap, paddingBottom: 6 },
});
