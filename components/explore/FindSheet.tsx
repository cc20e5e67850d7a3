import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme';

/** Reanimated skips the animation when the system reduces motion. */
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
/** A released sheet snaps to the position nearest to where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.15;

export type SheetPosition = 'minimized' | 'collapsed' | 'expanded';

interface FindSheetProps {
  title: string;
  subtitle: string | null;
  position: SheetPosition;
  collapsedHeight: number;
  expandedHeight: number;
  onPositionChange(position: SheetPosition): void;
  children: ReactNode;
}

/** A sheet that is not modal: the map beside it stays usable. It is dragged by its header. */
export function FindSheet({
  title,
  subtitle,
  position,
  collapsedHeight,
  expandedHeight,
  onPositionChange,
  children,
}: FindSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const [headerHeight, setHeaderHeight] = useState(0);
  const heights = { minimized: headerHeight, collapsed: collapsedHeight, expanded: expandedHeight };
  const targetHeight = heights[position];
  const height = useSharedValue(targetHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const isExpanded = position === 'expanded';

  useEffect(() => {
    height.set(withTiming(targetHeight, TIMING));
  }, [height, targetHeight]);

  function snapSheet(projectedHeight: number) {
    const getGap = (candidate: SheetPosition) => Math.abs(heights[candidate] - projectedHeight);
    const nearest = (['minimized', 'collapsed', 'expanded'] as const).reduce((best, candidate) =>
      getGap(candidate) < getGap(best) ? candidate : best,
    );
    height.set(withTiming(heights[nearest], TIMING));
    onPositionChange(nearest);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('find-sheet-drag')
    .activeOffsetY([-6, 6])
    .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, headerHeight, expandedHeight)))
    .onEnd(({ velocityY }) => scheduleOnRN(snapSheet, height.get() - velocityY * PROJECTION_SECONDS));

  return (
    <Animated.View style={[styles.sheet, { backgroundColor: colors.background }, heightStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          testID="find-sheet-header"
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <View style={styles.titleLine}>
            <View style={styles.titles}>
              <Text role="heading" variant={isStacked ? 'label' : 'heading'}>
                {title}
              </Text>
              {subtitle !== null && <Text variant="secondary">{subtitle}</Text>}
            </View>
            <IconButton
              icon={isExpanded ? ChevronDown : ChevronUp}
              label={t(isExpanded ? 'explore.sheet.collapse' : 'explore.sheet.expand')}
              aria-expanded={isExpanded}
              size={40}
              onPress={() => onPositionChange(isExpanded ? 'collapsed' : 'expanded')}
            />
          </View>
        </View>
      </GestureDetector>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: FLOATING_SHADOW },
  header: { paddingTop: 7, paddingBottom: 10, paddingLeft: SPACING.titleInset, paddingRight: SPACING.gutter },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginRight: SPACING.titleInset - SPACING.gutter,
    borderRadius: RADII.pill,
    opacity: 0.55,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingTop: 5 },
  titles: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
});
