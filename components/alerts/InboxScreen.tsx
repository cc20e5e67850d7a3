import { useRouter } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { useRefreshAlerts } from '@/hooks/useAlertDelivery';
import { useAppStore } from '@/hooks/useContainer';
import { useUserId } from '@/hooks/useRecords';
import { createAlertInboxStore } from '@/stores/alertInboxStore';

import { AlertsGuestState } from './AlertsGuestState';
import { InboxList } from './InboxList';
import { LoadFailure } from './LoadFailure';

export function InboxScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isGuest = useUserId() === null;
  const { isLoaded, hasRefreshFailed } = useAppStore(createAlertInboxStore, (state) => state);
  const refreshAlerts = useRefreshAlerts();
  useEffect(() => void refreshAlerts(), [refreshAlerts]);

  function renderContent() {
    if (isGuest) return <AlertsGuestState />;
    if (isLoaded) return <InboxList />;
    return hasRefreshFailed ? <LoadFailure message={t('alerts.inbox.loadFailed')} /> : <SkeletonRows rowCount={5} />;
  }

  const settingsButton = !isGuest && (
    <IconButton
      icon={SlidersHorizontal}
      label={t('alerts.settings.title')}
      onPress={() => router.navigate('/alerts/settings')}
    />
  );
  return (
    <Screen title={t('alerts.inbox.title')} headerActions={settingsButton} hasOwnScrolling={isLoaded}>
      {renderContent()}
    </Screen>
  );
}
