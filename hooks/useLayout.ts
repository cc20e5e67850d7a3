import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { useAdapters } from './useContainer';

/** Below this width, in points divided by the font scale, side-by-side text no longer fits. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** True when large text leaves so little width that a layout must stack its parts. */
export function useIsStackedLayout(): boolean {
  const fontScale = useAdapters().system.useFontScale();
  return useWindowDimensions().width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}
