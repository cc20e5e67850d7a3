import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { MapPointSheet } from '@/components/explore/MapPointSheet';
import { PlacePickerSheet } from '@/components/places/PlacePickerSheet';
import { useAdapters } from '@/hooks/useContainer';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceSelection, PlaceSelector } from '@/hooks/usePlaceSelection';
import { useColors } from '@/hooks/useTheme';
import { hasCoordinates } from '@/lib/geography';
import { SPACING } from '@/theme';

/** A fix that is less accurate than this is called approximate. */
const APPROXIMATE_ACCURACY_METERS = 500;

function PlaceStatus({ status }: { status: Extract<PlaceSelection, { source: 'none' }>['status'] }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const colors = useColors();
  return (
    <>
      <View style={styles.status}>
        {status === 'locating' && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Text variant="secondary" aria-live="polite">
          {t(`observations.placeStatus.${status}`)}
        </Text>
      </View>
      {status === 'denied' && (
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          isCompact
          style={styles.settingsButton}
          onPress={() => void system.openSettings()}
        />
      )}
    </>
  );
}

export function PlaceCard({ selector, error }: { selector: PlaceSelector; error?: string | null }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'map' | 'search' | null>(null);
  const { selection, place } = selector;
  const isLocating = selection.source === 'none' && selection.status === 'locating';
  const isSiteSelected = selection.source === 'search' || (selection.source === 'initial' && place?.siteId !== null);

  function describeAccuracy(): string | undefined {
    if (selection.source !== 'location' || selection.accuracyMeters === null) return undefined;
    const distance = formatDistance(selection.accuracyMeters / 1000);
    const isApproximate = selection.accuracyMeters > APPROXIMATE_ACCURACY_METERS;
    return t(isApproximate ? 'observations.approximateAccuracy' : 'observations.accuracy', { distance });
  }

  return (
    <Card style={styles.card}>
      <Text variant="secondary">{t('observations.place')}</Text>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('observations.here')}
          icon={LocateFixed}
          isSelected={selection.source === 'location' || isLocating}
          onPress={selector.selectCurrentLocation}
        />
        <Chip
          role="radio"
          label={t('observations.onMap')}
          icon={MapPin}
          isSelected={selection.source === 'map'}
          onPress={() => setOpenSheet('map')}
        />
        <Chip
          role="radio"
          label={t('observations.atSite')}
          icon={TowerControl}
          isSelected={isSiteSelected}
          onPress={() => setOpenSheet('search')}
        />
      </ChipGroup>
      {selection.source === 'none' ? (
        <PlaceStatus status={selection.status} />
      ) : (
        <TextField
          label={t('observations.placeName')}
          hint={describeAccuracy()}
          value={selection.place.placeName}
          onChangeText={selector.renamePlace}
        />
      )}
      <FieldError message={error} />
      <MapPointSheet
        title={t('observations.dropPoint')}
        isVisible={openSheet === 'map'}
        initialPosition={place && hasCoordinates(place) ? place : null}
        onSelect={selector.selectMapPoint}
        onClose={() => setOpenSheet(null)}
      />
      <PlacePickerSheet
        title={t('observations.choosePlace')}
        isVisible={openSheet === 'search'}
        onSelect={selector.selectSearchResult}
        onClose={() => setOpenSheet(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 11 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingTop: 2 },
  settingsButton: { alignSelf: 'flex-start' },
});
