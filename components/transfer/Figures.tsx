import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme';

/** Large numbers side by side, each with its label. They wrap under large text. */
export function Figures({ figures }: { figures: { value: number; label: string }[] }) {
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.figures}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="figure" color="primary">
            {formatNumber(value)}
          </Text>
          <Text variant="label">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.padding, paddingBottom: SPACING.gap },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
