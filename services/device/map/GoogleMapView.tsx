import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Camera, Circle, type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { MARKER_IMAGES } from '@/assets/markers/images.generated';
import type { Coordinates } from '@/lib/catalog/types';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/lib/explore/camera';
import { GENERIC_BIRD_IMAGE, MARKER_ANCHOR, MARKER_SIZE } from '@/lib/explore/markerImages';

import { GOOGLE_MAP_STYLES } from './googleStyles';
import { MAP_PALETTES } from './palette';
import type { MapViewProps } from './types';

const ANIMATION_DURATION_MS = 350;
const ANCHOR = { x: MARKER_ANCHOR.x / MARKER_SIZE.width, y: MARKER_ANCHOR.y / MARKER_SIZE.height };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toNativeCamera(camera: MapCamera): Camera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** `icon` is the plain bitmap on iOS, where `image` would create a view. On Android, `image` is the plain bitmap. */
function getImageProps(imageName: string) {
  const source = MARKER_IMAGES[imageName] ?? MARKER_IMAGES[GENERIC_BIRD_IMAGE];
  return Platform.OS === 'ios' ? { icon: source } : { image: source };
}

/** Markers have no React children: Android redraws such a marker into a bitmap on every change. */
export function GoogleMapView({
  targetCamera,
  padding,
  markers,
  circle,
  colorScheme,
  isAnimated,
  isStatic = false,
  onCameraChange,
  onMarkerPress,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  // The native map accepts padding and camera commands only once it is ready.
  const [isReady, setIsReady] = useState(false);
  const palette = MAP_PALETTES[colorScheme];

  const moveCamera = useEffectEvent((camera: Camera) => {
    if (isAnimated) mapRef.current?.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    else mapRef.current?.setCamera(camera);
  });
  useEffect(() => {
    if (isReady) moveCamera(toNativeCamera(targetCamera));
  }, [isReady, targetCamera]);

  function reportCamera() {
    mapRef.current?.getCamera().then(
      ({ center, zoom = targetCamera.zoom }) => onCameraChange?.({ ...toCoordinates(center), zoom }),
      // The call rejects when the map is unmounted before it answers.
      () => undefined,
    );
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      initialCamera={toNativeCamera(targetCamera)}
      mapPadding={isReady && padding ? { left: 0, right: 0, ...padding } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.centre)}
          radius={circle.radiusKm * 1000}
          strokeWidth={1.5}
          strokeColor={palette.circleStroke}
          fillColor={palette.circleFill}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker)}
          anchor={ANCHOR}
          zIndex={marker.zIndex}
          tracksViewChanges={false}
          tappable={marker.target !== null}
          onPress={() => onMarkerPress?.(marker)}
          {...getImageProps(marker.imageName)}
        />
      ))}
    </MapView>
  );
}
