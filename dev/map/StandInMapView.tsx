import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import {
  getCameraOffset,
  getOffsetCoordinates,
  getPointsPerKm,
  type MapCamera,
  type Point,
  type Size,
} from '@/lib/explore/camera';
import { GENERIC_BIRD_IMAGE, MARKER_ANCHOR, MARKER_SIZE, PICTURE_CIRCLE } from '@/lib/explore/markerImages';
import type { MapMarker } from '@/lib/explore/markers';
import type { MapViewProps } from '@/services/device/map';
import { MAP_PALETTES } from '@/services/device/map/palette';

import { BaseLayer } from './BaseLayer';
import { createCameraStore, OVERSCAN } from './cameraStore';

const WHEEL_DELTA_PER_ZOOM = 300;
const TAP_RADIUS = 24;

const markerImages = require.context('./markers', false, /\.webp$/);
const markerPaths = new Set(markerImages.keys());

function getMarkerSource(imageName: string): number {
  const path = `./${imageName}.webp`;
  return markerImages(markerPaths.has(path) ? path : `./${GENERIC_BIRD_IMAGE}.webp`);
}

/** Returns the pressable marker whose symbol is nearest to `offset` from the centre of `camera`. */
function findTappedMarker(markers: readonly MapMarker[], camera: MapCamera, offset: Point): MapMarker | undefined {
  return markers
    .filter((marker) => marker.target !== null)
    .map((marker) => {
      const { x, y } = getCameraOffset(camera, marker);
      const symbolY = marker.imageName.startsWith('site') ? y : y + PICTURE_CIRCLE.y - MARKER_ANCHOR.y;
      return { marker, distance: Math.hypot(x - offset.x, symbolY - offset.y) };
    })
    .filter(({ marker, distance }) => distance <= TAP_RADIUS && !marker.imageName.startsWith('count'))
    .sort((first, second) => first.distance - second.distance)[0]?.marker;
}

/** A map of Sweden that needs no map service, with the gestures and markers of the production map. */
export function StandInMapView({
  targetCamera,
  padding = { top: 0, bottom: 0 },
  markers,
  circle,
  colorScheme,
  isAnimated,
  isStatic,
  onCameraChange,
  onMarkerPress,
  onPress,
}: MapViewProps) {
  const [store] = useState(() => createCameraStore(targetCamera));
  const { camera, drawnCamera, idleCamera, moveTo, animateTo, panBy, zoomBy, stopMovement } = useStore(store);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const palette = MAP_PALETTES[colorScheme];
  const centre = { x: size.width / 2, y: (size.height + padding.top - padding.bottom) / 2 };

  const moveCamera = useEffectEvent((target: MapCamera) => (isAnimated ? animateTo(target) : moveTo(target)));
  useEffect(() => {
    moveCamera(targetCamera);
    return stopMovement;
  }, [stopMovement, targetCamera]);

  const reportCamera = useEffectEvent((stoppedCamera: MapCamera) => onCameraChange?.(stoppedCamera));
  useEffect(() => reportCamera(idleCamera), [idleCamera]);

  function getOffset(x: number, y: number): Point {
    return { x: x - centre.x, y: y - centre.y };
  }

  function handleTap(offset: Point) {
    const marker = findTappedMarker(markers, camera, offset);
    if (marker) onMarkerPress?.(marker);
    else onPress?.(getOffsetCoordinates(camera, offset));
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY })),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => zoomBy(Math.log2(scaleChange), getOffset(focalX, focalY))),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => handleTap(getOffset(x, y))),
  );

  // React Native's types lack the wheel event, which react-native-web forwards.
  const wheelProps = {
    onWheel({ nativeEvent: { deltaY, offsetX, offsetY } }: { nativeEvent: WheelEvent }) {
      zoomBy(-deltaY / WHEEL_DELTA_PER_ZOOM, getOffset(offsetX, offsetY));
    },
  };

  const drawnSize = {
    width: size.width + 2 * OVERSCAN,
    height: 2 * (Math.max(centre.y, size.height - centre.y) + OVERSCAN),
  };
  const drawnOffset = getCameraOffset(camera, drawnCamera);
  const baseTransform = [
    { translateX: centre.x + drawnOffset.x - drawnSize.width / 2 },
    { translateY: centre.y + drawnOffset.y - drawnSize.height / 2 },
    { scale: 2 ** (camera.zoom - drawnCamera.zoom) },
  ];
  const circleOffset = circle && getCameraOffset(camera, circle.centre);

  return (
    <GestureHandlerRootView style={[styles.map, { backgroundColor: palette.water }]}>
      <View style={[styles.layer, drawnSize, { transform: baseTransform }]}>
        {size.width > 0 && <BaseLayer camera={drawnCamera} palette={palette} {...drawnSize} />}
      </View>
      {circle && circleOffset && (
        <Svg {...size} style={styles.layer}>
          <Circle
            cx={centre.x + circleOffset.x}
            cy={centre.y + circleOffset.y}
            r={circle.radiusKm * getPointsPerKm({ ...circle.centre, zoom: camera.zoom })}
            fill={palette.circleFill}
            stroke={palette.circleStroke}
            strokeOpacity={0.75}
            strokeWidth={1.5}
          />
        </Svg>
      )}
      <View style={styles.layer}>
        {markers.map((marker) => {
          const { x, y } = getCameraOffset(camera, marker);
          const transform = [
            { translateX: centre.x + x - MARKER_ANCHOR.x },
            { translateY: centre.y + y - MARKER_ANCHOR.y },
          ];
          return (
            <View
              key={marker.key}
              testID={`marker-${marker.imageName}`}
              style={[styles.layer, { zIndex: marker.zIndex, transform }]}
            >
              <Image source={getMarkerSource(marker.imageName)} style={MARKER_SIZE} />
            </View>
          );
        })}
      </View>
      <View
        testID="map"
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        {!isStatic && (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} {...wheelProps} />
          </GestureDetector>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  layer: { position: 'absolute', top: 0, left: 0 },
});
