import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useRefreshAlerts } from '@/hooks/useAlertDelivery';
import { useAppStore } from '@/hooks/useContainer';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRunWrite } from '@/hooks/useToast';
import { useUnreadAlertCount } from '@/hooks/useUnreadAlertCount';
import { createAlertInboxStore } from '@/stores/alertInboxStore';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import { createConnectivityStore } from '@/stores/connectivityStore';
import { SPACING } from '@/theme';

import { PermissionBanner } from './PermissionBanner';

export function InboxHeader() {
  const { t } = useTranslation();
  const runWrite = useRunWrite();
  const isOnline = useAppStore(createConnectivityStore, (state) => state.isOnline);
  const areAlertsEnabled = useAppStore(createAlertSettingsStore, (state) => state.settings?.enabled);
  const { hasRefreshFailed, markAllRead } = useAppStore(createAlertInboxStore, (state) => state);
  const unreadCount = useUnreadAlertCount();
  const [retryRefresh, isRetrying] = useSingleFlight(useRefreshAlerts());

  return (
    <View style={styles.header}>
      {!isOnline && <Banner icon={WifiOff} message={t('alerts.inbox.offline')} />}
      {isOnline && hasRefreshFailed && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          message={t('alerts.inbox.refreshFailed')}
          action={{ label: t('common.retry'), onPress: retryRefresh, isBusy: isRetrying }}
        />
      )}
      {areAlertsEnabled && <PermissionBanner areAlertsEnabled />}
      {unreadCount > 0 && (
        <SectionTitle title={t('alerts.card.unread', { count: unreadCount })}>
          <Button
            label={t('alerts.inbox.markAllRead')}
            icon={CheckCheck}
            variant="plain"
            isCompact
            onPress={() => runWrite(markAllRead)}
          />
        </SectionTitle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
