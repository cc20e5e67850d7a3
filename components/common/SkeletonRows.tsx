import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

/** Grey cards in the shape of list rows, shown while the first response is awaited. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const blockStyle = { backgroundColor: colors.border };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { backgroundColor: colors.surface }]}>
          <View style={[styles.thumbnail, blockStyle]} />
          <View style={styles.lines}>
            <View style={[styles.line, blockStyle, { width: '45%' }]} />
            <View style={[styles.line, blockStyle, { width: '70%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.gap, borderRadius: RADII.card },
  thumbnail: { width: 64, height: 56, borderRadius: RADII.thumbnail },
  lines: { flex: 1, gap: 10 },
  line: { height: 11, borderRadius: RADII.pill },
});
