import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Set it when the children are rows that bring their own padding. */
  isFlush?: boolean;
}

export function Card({ title, isFlush, style, children, ...viewProps }: CardProps) {
  const backgroundColor = useColors().surface;
  return (
    <View {...viewProps} style={[styles.card, isFlush ? styles.flush : styles.padded, { backgroundColor }, style]}>
      {title !== undefined && (
        <Text role="heading" variant="name" style={isFlush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  padded: { padding: SPACING.padding, gap: SPACING.gap },
  flush: { paddingVertical: 4, overflow: 'hidden' },
  flushTitle: { paddingHorizontal: SPACING.padding, paddingTop: 12, paddingBottom: 4 },
});
