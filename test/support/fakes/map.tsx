import { Pressable, View } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/services/device/map';

/**
 * Exposes its props on the view `map`, where a test reads them or fires `press` (with coordinates) and `cameraChange`.
 * Each marker is a view `marker-<image name>`. The map is hidden from screen readers: query with `includeHiddenElements`.
 */
function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.markers.map((marker) => (
        <Pressable
          key={marker.key}
          testID={`marker-${marker.imageName}`}
          onPress={() => props.onMarkerPress?.(marker)}
        />
      ))}
    </View>
  );
}

export function createFakeMap(): MapAdapter {
  return { MapView: FakeMapView };
}
