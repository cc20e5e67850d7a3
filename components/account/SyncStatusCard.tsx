import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { LiveText } from '@/components/common/LiveText';
import { Text } from '@/components/common/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SYNC_PHASE_STYLES } from './syncPhaseStyles';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { phase, title, waitingText, lastSyncText, advice, isSyncing, syncNow } = useSyncStatus();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <IconTile {...SYNC_PHASE_STYLES[phase]} size={64} />
        <LiveText variant="heading" isCentered style={styles.title}>
          {title}
        </LiveText>
        {waitingText !== null && (
          <Text variant="bodyStrong" isCentered>
            {waitingText}
          </Text>
        )}
        <Text variant="secondary" isCentered>
          {advice ?? lastSyncText}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('account.sync.syncNow')}
        isBusy={isSyncing}
        onPress={syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingTop: 20 },
  status: { alignItems: 'center', gap: 2 },
  title: { marginTop: 8 },
});
