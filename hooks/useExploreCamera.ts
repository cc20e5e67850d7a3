import { useState } from 'react';

import { getCameraOffset, type MapCamera } from '@/lib/explore/camera';

/** A smaller change, such as a short walk between two fixes, leaves the map where the user put it. */
const MIN_CHANGE = { offset: 24, zoom: 0.02 };

function isSimilarCamera(first: MapCamera, second: MapCamera): boolean {
  const { x, y } = getCameraOffset(first, second);
  return Math.hypot(x, y) < MIN_CHANGE.offset && Math.abs(first.zoom - second.zoom) < MIN_CHANGE.zoom;
}

/**
 * Tracks the map's camera. The map moves to `homeCamera` each time that changes, and in between to where the
 * user or `moveCamera` takes it.
 */
export function useExploreCamera(homeCamera: MapCamera) {
  const [state, setState] = useState({ homeCamera, targetCamera: homeCamera, camera: homeCamera });
  if (!isSimilarCamera(state.homeCamera, homeCamera))
    setState({ homeCamera, targetCamera: homeCamera, camera: homeCamera });

  return {
    targetCamera: state.targetCamera,
    /** Where the map stopped last, or where it is moving to. */
    camera: state.camera,
    moveCamera: (camera: MapCamera) => setState((current) => ({ ...current, targetCamera: camera, camera })),
    returnHome: () => setState({ homeCamera, targetCamera: { ...homeCamera }, camera: homeCamera }),
    reportCamera: (camera: MapCamera) => setState((current) => ({ ...current, camera })),
  };
}
