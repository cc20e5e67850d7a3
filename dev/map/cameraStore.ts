import { createStore } from 'zustand';

import { createCamera, getCameraOffset, getOffsetCoordinates, type MapCamera, type Point } from '@/lib/explore/camera';

/** The base layer extends this many points beyond each edge of the map. */
export const OVERSCAN = 260;
const MAX_ZOOM_DRIFT = 0.6;
const IDLE_DELAY_MS = 120;
const ANIMATION_DURATION_MS = 380;

interface CameraState {
  camera: MapCamera;
  /** The camera of the drawn base layer. While the map moves, that drawing is transformed instead of redrawn. */
  drawnCamera: MapCamera;
  /** The camera when the map last stopped. */
  idleCamera: MapCamera;
  moveTo(camera: MapCamera): void;
  animateTo(camera: MapCamera): void;
  panBy(offset: Point): void;
  /** `focus` is an offset from the centre, and its position on the screen stays fixed. */
  zoomBy(zoomDelta: number, focus: Point): void;
  stopMovement(): void;
}

function needsRedraw(camera: MapCamera, drawnCamera: MapCamera): boolean {
  const { x, y } = getCameraOffset(camera, drawnCamera);
  return Math.max(Math.abs(x), Math.abs(y)) > OVERSCAN || Math.abs(camera.zoom - drawnCamera.zoom) > MAX_ZOOM_DRIFT;
}

export function createCameraStore(initialCamera: MapCamera) {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let frameId = 0;

  return createStore<CameraState>((set, get) => ({
    camera: initialCamera,
    drawnCamera: initialCamera,
    idleCamera: initialCamera,

    stopMovement() {
      cancelAnimationFrame(frameId);
      clearTimeout(idleTimer);
    },

    moveTo(camera) {
      get().stopMovement();
      set(needsRedraw(camera, get().drawnCamera) ? { camera, drawnCamera: camera } : { camera });
      idleTimer = setTimeout(() => set({ drawnCamera: camera, idleCamera: camera }), IDLE_DELAY_MS);
    },

    animateTo(target) {
      const start = get().camera;
      const startTime = performance.now();
      function drawFrame() {
        const progress = Math.min(1, (performance.now() - startTime) / ANIMATION_DURATION_MS);
        const weight = 1 - (1 - progress) ** 3;
        const interpolate = (key: keyof MapCamera) => start[key] + (target[key] - start[key]) * weight;
        get().moveTo({ lat: interpolate('lat'), lng: interpolate('lng'), zoom: interpolate('zoom') });
        if (progress < 1) frameId = requestAnimationFrame(drawFrame);
      }
      drawFrame();
    },

    panBy({ x, y }) {
      const { camera, moveTo } = get();
      moveTo(createCamera(getOffsetCoordinates(camera, { x: -x, y: -y }), camera.zoom));
    },

    zoomBy(zoomDelta, focus) {
      const { camera, moveTo } = get();
      const focusCamera = createCamera(getOffsetCoordinates(camera, focus), camera.zoom + zoomDelta);
      moveTo(createCamera(getOffsetCoordinates(focusCamera, { x: -focus.x, y: -focus.y }), focusCamera.zoom));
    },
  }));
}
