import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useContainer';
import { useColors } from '@/hooks/useTheme';
import { parseCount } from '@/lib/observations/observationForm';
import { MAX_COUNT } from '@/lib/observations/validation';
import { FONTS, MIN_TOUCH_SIZE } from '@/theme';

const INPUT_WIDTH = 68;

interface CountCardProps {
  countText: string;
  error?: string | null;
  onChange(countText: string): void;
}

export function CountCard({ countText, error, onChange }: CountCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const fontScale = useAdapters().system.useFontScale();
  const count = parseCount(countText) || 0;
  const setCount = (nextCount: number) => onChange(String(Math.min(MAX_COUNT, nextCount)));
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="secondary">{t('observations.count')}</Text>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('observations.decreaseCount')}
            background="background"
            disabled={count <= 1}
            onPress={() => setCount(count - 1)}
          />
          <TextInput
            aria-label={t('observations.count')}
            inputMode="numeric"
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            selectTextOnFocus
            value={countText}
            onChangeText={onChange}
            style={[styles.input, { color: colors.text, width: INPUT_WIDTH * fontScale }]}
          />
          <IconButton
            icon={Plus}
            label={t('observations.increaseCount')}
            background="background"
            disabled={count >= MAX_COUNT}
            onPress={() => setCount(count + 1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, fontFamily: FONTS.display, fontSize: 23, textAlign: 'center' },
});
