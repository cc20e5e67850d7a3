import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useContainer';
import { useColors } from '@/hooks/useTheme';
import { findSpecies } from '@/services/catalog';
import { RADII, SPACING } from '@/theme';

import { Text } from './Text';

interface EmptyStateProps {
  /** The species whose illustration heads the state. */
  speciesId: string;
  title?: string;
  message: string;
  isCompact?: boolean;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ speciesId, title, message, isCompact, children }: EmptyStateProps) {
  const { assets } = useAdapters();
  const backgroundColor = useColors().illustrationBackground;
  const illustrationKey = findSpecies(speciesId)?.illustrationKeys[0] ?? '';
  const size = isCompact ? 104 : 184;
  return (
    <View style={[styles.state, isCompact && styles.compact]}>
      <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Image
          accessibilityLabel=""
          source={assets.getIllustration(illustrationKey)}
          contentFit="contain"
          style={styles.image}
        />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
      )}
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.titleInset, paddingVertical: 32 },
  compact: { paddingVertical: 12 },
  circle: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.gap, borderRadius: RADII.pill },
  image: { width: '90%', height: '90%' },
  message: { maxWidth: 320 },
  actions: { minWidth: 230, maxWidth: '100%', gap: 4, marginTop: 12 },
});
