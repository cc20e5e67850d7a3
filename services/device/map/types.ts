import type { ComponentType } from 'react';

import type { Coordinates } from '@/lib/catalog/types';
import type { MapCamera } from '@/lib/explore/camera';
import type { MapMarker } from '@/lib/explore/markers';
import type { SearchArea } from '@/lib/explore/types';
import type { ColorScheme } from '@/theme';

export interface MapViewProps {
  /** The map moves to it each time a new object is passed. In between, the user moves the camera freely. */
  targetCamera: MapCamera;
  /** Edges that other views cover. The camera's centre is the centre of the remainder. */
  padding?: { top: number; bottom: number };
  markers: readonly MapMarker[];
  circle?: SearchArea | null;
  colorScheme: ColorScheme;
  isAnimated: boolean;
  /** A static map ignores gestures. */
  isStatic?: boolean;
  /** Called when the camera has stopped moving. */
  onCameraChange?(camera: MapCamera): void;
  onMarkerPress?(marker: MapMarker): void;
  onPress?(position: Coordinates): void;
}

export interface MapAdapter {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
