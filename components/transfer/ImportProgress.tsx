import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useContainer';
import { useColors } from '@/hooks/useTheme';

export function ImportProgress({
  name,
  fileName,
  fraction,
}: {
  name: 'reading' | 'saving';
  fileName: string;
  fraction: number;
}) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const color = useColors().primary;
  const title = t(`transfer.progress.${name}`);
  const percent = Math.round(fraction * 100);
  useEffect(() => system.announceMessage(title), [system, title]);
  // The transaction cannot be cancelled, and leaving the screen would suggest that it was.
  usePreventRemove(name === 'saving', () => system.announceMessage(title));
  return (
    <Screen title={t('transfer.import.title')}>
      <EmptyState speciesId="hirundo-rustica" title={title} message={fileName} />
      <Card
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <View style={styles.line}>
          <Text variant="bodyStrong">{t('transfer.progress.percent', { percent })}</Text>
          <ActivityIndicator aria-hidden color={color} />
        </View>
        <ProgressBar fraction={fraction} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
