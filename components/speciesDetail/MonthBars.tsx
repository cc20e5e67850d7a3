import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/hooks/useTheme';
import { RADII } from '@/theme';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 2;

/** `values` are twelve heights from 0 to 1. The current month's letter is set in a filled circle. */
export function MonthBars({ values, currentMonth }: { values: number[]; currentMonth: number }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const colors = useColors();
  const monthDescriptions = values.map(
    (value, index) => `${formatMonth(index + 1, 'long')} ${Math.round(value * 100)} %`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('speciesDetail.range.monthsDescription', { months: monthDescriptions.join(', ') })}
      style={styles.bars}
    >
      {values.map((value, index) => {
        const isCurrent = index + 1 === currentMonth;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, value * MAX_BAR_HEIGHT),
          backgroundColor: value > 0 ? colors.primary : colors.border,
        };
        return (
          <View key={index} style={styles.month}>
            <View style={[styles.bar, barStyle]} />
            <View style={[styles.letter, isCurrent && { backgroundColor: colors.text }]}>
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? 'surface' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {formatMonth(index + 1, 'narrow')}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: '78%', borderRadius: 4 },
  letter: { minWidth: 20, minHeight: 20, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
