import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useContainer';
import { useIsMotionReduced } from '@/hooks/useLayout';
import { useColorSchemeName } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/device/map';

/** The device's map in the app's theme. It fills its parent. Screen readers skip it, so it needs a text equivalent. */
export function MapCanvas(props: Omit<MapViewProps, 'colorScheme' | 'isAnimated'>) {
  const { MapView } = useAdapters().map;
  const colorScheme = useColorSchemeName();
  const isAnimated = !useIsMotionReduced();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <MapView {...props} colorScheme={colorScheme} isAnimated={isAnimated} />
    </View>
  );
}
