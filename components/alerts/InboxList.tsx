import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { useRefreshAlerts } from '@/hooks/useAlertDelivery';
import { useAppStore } from '@/hooks/useContainer';
import { useOpenAlert } from '@/hooks/useOpenAlert';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRunWrite } from '@/hooks/useToast';
import type { InboxAlert } from '@/lib/alerts/types';
import { createAlertInboxStore } from '@/stores/alertInboxStore';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import { SPACING } from '@/theme';

import { AlertRow } from './AlertRow';
import { InboxHeader } from './InboxHeader';

function EmptyInbox({ areAlertsEnabled }: { areAlertsEnabled: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      speciesId="merops-apiaster"
      title={t('alerts.inbox.emptyTitle')}
      message={t(areAlertsEnabled ? 'alerts.inbox.emptyOn' : 'alerts.inbox.emptyOff')}
    >
      <Button
        label={t(areAlertsEnabled ? 'alerts.inbox.adjust' : 'alerts.inbox.setUp')}
        variant={areAlertsEnabled ? 'secondary' : 'primary'}
        onPress={() => router.navigate('/alerts/settings')}
      />
    </EmptyState>
  );
}

export function InboxList() {
  const { t } = useTranslation();
  const runWrite = useRunWrite();
  const openAlert = useOpenAlert();
  const settings = useAppStore(createAlertSettingsStore, (state) => state.settings);
  const { alerts, nextPageStatus, loadNextPage, markRead } = useAppStore(createAlertInboxStore, (state) => state);
  const [refreshAlerts, isRefreshing] = useSingleFlight(useRefreshAlerts());

  function selectAlert(alert: InboxAlert) {
    if (!alert.isRead) void runWrite(() => markRead([alert.alertId]));
    openAlert(alert);
  }

  const footer = (
    <View style={styles.footer}>
      {nextPageStatus === 'loading' && <SkeletonRows rowCount={1} />}
      {nextPageStatus === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          message={t('alerts.inbox.nextPageFailed')}
          action={{ label: t('common.retry'), onPress: loadNextPage }}
        />
      )}
    </View>
  );
  return (
    <CardList<InboxAlert>
      testID="alert-list"
      data={alerts}
      keyExtractor={(alert) => alert.alertId}
      renderItem={({ item }) => (
        <AlertRow alert={item} home={settings?.home ?? null} onPress={() => selectAlert(item)} />
      )}
      ListHeaderComponent={InboxHeader}
      ListEmptyComponent={<EmptyInbox areAlertsEnabled={settings?.enabled ?? false} />}
      ListFooterComponent={footer}
      refreshing={isRefreshing}
      onRefresh={refreshAlerts}
      onEndReached={() => nextPageStatus === 'idle' && loadNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.gutter },
});
