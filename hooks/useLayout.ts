import { useWindowDimensions } from 'react-native';

import { createMotionStore } from '@/stores/motionStore';

import { useAdapters, useAppStore } from './useContainer';

/** Below this width, in points divided by the font scale, side-by-side text no longer fits. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** True when large text leaves so little width that a layout must stack its parts. */
export function useIsStackedLayout(): boolean {
  const fontScale = useAdapters().system.useFontScale();
  return useWindowDimensions().width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

export function useIsMotionReduced(): boolean {
  return useAppStore(createMotionStore, (state) => state.isMotionReduced);
}
