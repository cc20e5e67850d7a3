import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { RADII } from '@/theme';

/** `fraction` is from 0 to 1. The bar is decorative: state the same figure in text beside it. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: colors.primary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: 8, minWidth: 8, borderRadius: RADII.pill },
});
