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
import { LiveText } from '@/components/common/LiveText';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { MapPointSheet } from '@/components/explore/MapPointSheet';
import { PlacePickerSheet } from '@/components/places/PlacePickerSheet';
import { useAdapters } from '@/hooks/useContainer';
import { useFormatters } from '@/hooks/useFormatters';
import type { LocationStatus, PlaceSelector } from '@/hooks/usePlaceSelection';
import { useColors } from '@/hooks/useTheme';
import { hasCoordinates, isApproximateAccuracy } from '@/lib/geography';
import { SPACING } from '@/theme';

function PlaceStatus({ status }: { status: LocationStatus | 'unset' }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const colors = useColors();
  return (
    <>
      <View style={styles.status}>
        {status === 'locating' && <ActivityIndicator aria-hidden color={colors.primary} />}
        <LiveText variant="secondary">{t(`observations.placeStatus.${status}`)}</LiveText>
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

interface PlaceCardProps {
  selector: PlaceSelector;
  error?: string | null;
  onOpenPicker?(): void;
}

export function PlaceCard({ selector, error, onOpenPicker }: PlaceCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'map' | 'search' | null>(null);
  const { selection, locationStatus } = selector;
  const place = selection?.place;
  const source = locationStatus === 'locating' ? 'location' : selection?.source;
  const isSiteSelected = source === 'search' || (source === 'initial' && place?.siteId !== null);

  function openPicker(sheet: 'map' | 'search') {
    onOpenPicker?.();
    setOpenSheet(sheet);
  }

  function describeAccuracy(): string | undefined {
    const accuracyMeters = selection?.accuracyMeters ?? null;
    if (accuracyMeters === null) return undefined;
    const distance = formatDistance(accuracyMeters / 1000);
    return t(isApproximateAccuracy(accuracyMeters) ? 'observations.approximateAccuracy' : 'observations.accuracy', {
      distance,
    });
  }

  return (
    <Card style={styles.card}>
      <Text variant="secondary">{t('observations.place')}</Text>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('observations.here')}
          icon={LocateFixed}
          isSelected={source === 'location'}
          onPress={selector.selectCurrentLocation}
        />
        <Chip
          role="radio"
          label={t('observations.onMap')}
          icon={MapPin}
          isSelected={source === 'map'}
          onPress={() => openPicker('map')}
        />
        <Chip
          role="radio"
          label={t('observations.atSite')}
          icon={TowerControl}
          isSelected={isSiteSelected}
          onPress={() => openPicker('search')}
        />
      </ChipGroup>
      {(locationStatus !== null || !selection) && <PlaceStatus status={locationStatus ?? 'unset'} />}
      {selection && (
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
