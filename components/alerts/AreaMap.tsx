import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/components/explore/MapCanvas';
import type { Coordinates } from '@/lib/catalog/types';
import { fitCamera } from '@/lib/explore/camera';
import { createPinMarker } from '@/lib/explore/markers';
import { RADII } from '@/theme';

const MAP_HEIGHT = 156;
const CIRCLE_DIAMETER = 132;

/** Shows what the radius covers. The card around it states the same in text. */
export function AreaMap({ home: { lat, lng }, radiusKm }: { home: Coordinates; radiusKm: number }) {
  const mapProps = useMemo(() => {
    const circle = { centre: { lat, lng }, radiusKm };
    return { circle, targetCamera: fitCamera(circle, CIRCLE_DIAMETER), markers: [createPinMarker(circle.centre)] };
  }, [lat, lng, radiusKm]);
  return (
    <View style={styles.map}>
      <MapCanvas {...mapProps} isStatic />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: RADII.thumbnail, overflow: 'hidden', pointerEvents: 'none' },
});
