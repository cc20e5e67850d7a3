import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LiveText } from '@/components/common/LiveText';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { useExploreArea } from '@/hooks/useExploreArea';
import type { Coordinates } from '@/lib/catalog/types';
import { createCamera, DETAIL_ZOOM, fitCamera, SWEDEN_AREA } from '@/lib/explore/camera';
import { createPinMarker, createUserMarker } from '@/lib/explore/markers';
import { joinDetails } from '@/lib/formatting';
import { createPositionPlace } from '@/lib/places/placeNames';
import { getAllSites, getAllTowns } from '@/services/catalog';
import { RADII, SPACING } from '@/theme';

import { MapCanvas } from './MapCanvas';
import { PlaceResults } from './PlaceResults';

/** The approximate share of the window's height that the map takes. */
const MAP_HEIGHT_RATIO = 0.55;

interface MapPointSheetProps {
  isVisible: boolean;
  title: string;
  initialPosition: Coordinates | null;
  /** Called with the confirmed point, before `onClose`. */
  onSelect(position: Coordinates): void;
  onClose(): void;
}

function describePosition(position: Coordinates): string {
  const { placeName } = createPositionPlace(position, getAllSites(), getAllTowns());
  return joinDetails(placeName, `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`);
}

function PointPicker({ initialPosition, onSelect }: Pick<MapPointSheetProps, 'initialPosition' | 'onSelect'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { chosenPlace, devicePosition } = useExploreArea().preferences;
  const [query, setQuery] = useState('');
  const [position, setPosition] = useState(initialPosition);
  const [targetCamera, setTargetCamera] = useState(() => {
    const centre = initialPosition ?? devicePosition ?? chosenPlace;
    return centre ? createCamera(centre, DETAIL_ZOOM) : fitCamera(SWEDEN_AREA, height * MAP_HEIGHT_RATIO);
  });

  function selectPlace({ lat, lng }: Coordinates) {
    setQuery('');
    setPosition({ lat, lng });
    setTargetCamera(createCamera({ lat, lng }, DETAIL_ZOOM));
  }

  const markers = [
    ...(devicePosition ? [createUserMarker(devicePosition)] : []),
    ...(position ? [createPinMarker(position)] : []),
  ];
  return (
    <View style={styles.picker}>
      <SearchField label={t('common.places.search')} value={query} onChangeText={setQuery} style={styles.search} />
      <View style={styles.picker}>
        <View style={styles.map}>
          <MapCanvas targetCamera={targetCamera} markers={markers} onPress={setPosition} />
        </View>
        <PlaceResults query={query} onSelect={selectPlace} />
      </View>
      <View style={styles.footer}>
        <LiveText variant={position ? 'bodyStrong' : 'body'} isCentered>
          {position ? describePosition(position) : t('explore.point.hint')}
        </LiveText>
        <Button
          label={t('explore.point.confirm')}
          icon={Check}
          disabled={!position}
          onPress={() => position && onSelect(position)}
        />
      </View>
    </View>
  );
}

/** A sheet in which the user drops a point on the map. Its place search is the way to do so with a screen reader. */
export function MapPointSheet({ isVisible, title, initialPosition, onSelect, onClose }: MapPointSheetProps) {
  return (
    <Sheet title={title} isVisible={isVisible} isTall onClose={onClose}>
      <PointPicker
        initialPosition={initialPosition}
        onSelect={(position) => {
          onSelect(position);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: SPACING.gap },
  search: { marginHorizontal: SPACING.gutter },
  map: { flex: 1, marginHorizontal: SPACING.gutter, borderRadius: RADII.card, overflow: 'hidden' },
  footer: { gap: 12, paddingHorizontal: SPACING.padding, paddingTop: 4, paddingBottom: 12 },
});
