import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { BadgeGroup } from '@/components/common/BadgeGroup';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { TickBadge } from '@/components/species/TickBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { Find } from '@/lib/explore/finds';
import { joinDetails } from '@/lib/formatting';

/** One reported bird. It opens Species Detail. */
export function FindRow({ find, style }: { find: Find; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDistance, formatRelativeDate } = useFormatters();
  const { sighting, rarityClass, tickKind, distanceKm } = find;
  const { speciesId, count, placeName, observedOn } = sighting;
  return (
    <SpeciesRow
      speciesId={speciesId}
      badges={
        <BadgeGroup>
          <RarityBadge rarityClass={rarityClass} />
          <TickBadge kind={tickKind} />
        </BadgeGroup>
      }
      subtitle={joinDetails(
        count !== null && t('observations.birdCount', { count }),
        placeName,
        formatRelativeDate(observedOn),
      )}
      value={distanceKm === null ? undefined : formatDistance(distanceKm)}
      style={style}
      onPress={() => router.navigate(`/species/${speciesId}`)}
    />
  );
}
