import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/lib/explore/camera';

import { useAdapters } from './useContainer';

/** Heights in points at the default font scale. */
const SEARCH_HEIGHT = 58;
const FILTERS_HEIGHT = 51;
const FOCUS_SHEET_HEIGHT = 222;
const MINIMIZED_SHEET_HEIGHT = 70;
const COLLAPSED_SHEET_RATIO = 0.37;
const MAX_SHEET_RATIO = 0.48;
/** The height that each further line of scaled text adds to a control. */
const LINE_HEIGHT = 12;
const CIRCLE_MARGIN = 10;

/** Divides the Explore screen between the controls at the top, the map and the sheet. */
export function useExploreLayout(hasFocusedSighting: boolean) {
  const windowSize = useWindowDimensions();
  const fontScale = useAdapters().system.useFontScale();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const { width, height } = measuredSize ?? windowSize;

  const textGrowth = Math.max(0, fontScale - 1) * LINE_HEIGHT;
  const searchBottom = useSafeAreaInsets().top + SEARCH_HEIGHT + textGrowth;
  const controlsBottom = searchBottom + FILTERS_HEIGHT + textGrowth;
  const preferredHeight = hasFocusedSighting ? FOCUS_SHEET_HEIGHT : height * COLLAPSED_SHEET_RATIO;
  const collapsedHeight = Math.round(Math.min(preferredHeight * Math.max(1, fontScale), height * MAX_SHEET_RATIO));

  return {
    screenSize: { width, height },
    searchBottom,
    collapsedHeight,
    expandedHeight: height - controlsBottom - 4,
    /** The largest circle that is visible between the controls and the collapsed sheet. */
    circleDiameter: Math.min(width, height - controlsBottom - collapsedHeight) - 2 * CIRCLE_MARGIN,
    getMapPadding: (isSheetMinimized: boolean) => ({
      top: controlsBottom,
      bottom: isSheetMinimized ? MINIMIZED_SHEET_HEIGHT : collapsedHeight,
    }),
    onScreenLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A hidden tab reports an empty size.
      if (layout.height > 0) setMeasuredSize({ width: layout.width, height: layout.height });
    },
  };
}
