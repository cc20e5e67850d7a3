import { useState } from 'react';

import type { MapCamera } from '@/lib/explore/camera';

/**
 * Tracks the map's camera. The map moves to `homeCamera` each time that object changes, and in between to where the
 * user or `moveCamera` takes it.
 */
export function useExploreCamera(homeCamera: MapCamera) {
  const [state, setState] = useState({ homeCamera, targetCamera: homeCamera, camera: homeCamera });
  if (state.homeCamera !== homeCamera) setState({ homeCamera, targetCamera: homeCamera, camera: homeCamera });

  return {
    targetCamera: state.targetCamera,
    /** Where the map stopped last, or where it is moving to. */
    camera: state.camera,
    moveCamera: (camera: MapCamera) => setState((current) => ({ ...current, targetCamera: camera, camera })),
    returnHome: () =>
      setState((current) => ({ ...current, targetCamera: { ...current.homeCamera }, camera: current.homeCamera })),
    reportCamera: (camera: MapCamera) => setState((current) => ({ ...current, camera })),
  };
}
