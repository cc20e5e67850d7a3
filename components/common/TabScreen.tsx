import { LinearGradient } from 'expo-linear-gradient';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

import { Text } from './Text';

/** The page of a tab: the header gradient, and the space for the status bar. */
export function TabFrame({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.frame, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <LinearGradient
        colors={[colors.headerGradientStart, colors.background]}
        locations={[0, 0.72]}
        start={{ x: 0.58, y: 0 }}
        end={{ x: 0.5, y: 1 }}
        style={[styles.headerGradient, { height: insets.top + 220 }]}
      />
      {children}
    </View>
  );
}

export function HeaderFigure({ figure, caption }: { figure: string; caption: string }) {
  return (
    <View accessible style={styles.figureLine}>
      <Text variant="figure" color="primary">
        {figure}
      </Text>
      <Text>{caption}</Text>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
  /** The tab's one large figure. */
  figure?: { figure: string; caption: string };
}

export function TabHeader({ title, action, figure }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {action}
      </View>
      {figure && <HeaderFigure {...figure} />}
    </View>
  );
}

/** A tab whose header scrolls with its cards. */
export function TabScreen({ children, ...headerProps }: TabHeaderProps & { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <TabFrame>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <TabHeader {...headerProps} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  headerGradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: { gap: 10, paddingHorizontal: SPACING.titleInset, paddingTop: 18, paddingBottom: 14 },
  titleLine: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  figureLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: 24 },
});
