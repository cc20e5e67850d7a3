import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useColors } from '@/hooks/useTheme';

/** Fills the screen after a failed start-up or an uncaught render error. It needs neither the database nor the router. */
export function ErrorScreen({ kind, onRetry }: { kind: 'startup' | 'render'; onRetry(): void }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().background;
  return (
    <ScrollView role="main" style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <EmptyState
        speciesId="jynx-torquilla"
        title={t(`common.error.${kind}.title`)}
        message={t(`common.error.${kind}.message`)}
      >
        <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: 48 },
});
