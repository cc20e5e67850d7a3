import Route from 'lucide-react-native/icons/route';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, FactChip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { MapCanvas } from '@/components/explore/MapCanvas';
import { SITE_ICONS } from '@/components/places/siteIcons';
import { useExploreArea } from '@/hooks/useExploreArea';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/hooks/useTheme';
import type { Site } from '@/lib/catalog/types';
import { createCamera, FOCUS_ZOOM } from '@/lib/explore/camera';
import { createSiteMarker } from '@/lib/explore/markers';
import { getDistanceKm } from '@/lib/geography';
import { RADII, SPACING } from '@/theme';

/** Returns the distance from the device, or else from the chosen place. Null when neither is known. */
function useDistanceLabel(site: Site): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { preferences, refreshPosition } = useExploreArea();
  useEffect(() => void refreshPosition(), [refreshPosition]);

  const { devicePosition, chosenPlace } = preferences;
  const origin = devicePosition ?? chosenPlace;
  if (!origin) return null;
  const distance = formatDistance(getDistanceKm(origin, site));
  if (devicePosition) return t('explore.site.distanceFromDevice', { distance });
  return t('explore.site.distanceFromPlace', { distance, name: chosenPlace?.name });
}

export function SiteHeader({ site }: { site: Site }) {
  const { t } = useTranslation();
  const borderColor = useColors().surface;
  const distanceLabel = useDistanceLabel(site);
  const camera = useMemo(() => createCamera(site, FOCUS_ZOOM), [site]);
  return (
    <View style={styles.header}>
      <View style={[styles.mapFrame, { borderColor }]}>
        <MapCanvas isStatic targetCamera={camera} markers={[createSiteMarker(site)]} />
      </View>
      <View style={styles.name}>
        <Text role="heading" variant="title" isCentered>
          {site.name}
        </Text>
        <Text color="textSecondary" isCentered>
          {site.municipality}
        </Text>
      </View>
      <ChipGroup isCentered>
        <FactChip icon={SITE_ICONS[site.type]} label={t(`common.placeTypes.${site.type}`)} />
        {distanceLabel !== null && <FactChip icon={Route} label={distanceLabel} />}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: SPACING.gutter, paddingBottom: 4 },
  mapFrame: { height: 210, borderRadius: RADII.card, borderWidth: 3, overflow: 'hidden', pointerEvents: 'none' },
  name: { marginTop: 4, paddingHorizontal: SPACING.padding },
});
