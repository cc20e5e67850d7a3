import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { useRefreshAlerts } from '@/hooks/useAlertDelivery';
import { useAppStore } from '@/hooks/useContainer';
import { useUserId } from '@/hooks/useRecords';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';

import { AlertSettingsEditor } from './AlertSettingsEditor';
import { AlertsGuestState } from './AlertsGuestState';
import { LoadFailure } from './LoadFailure';

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  const { settings, hasLoadFailed } = useAppStore(createAlertSettingsStore, (state) => state);
  const refreshAlerts = useRefreshAlerts();
  useEffect(() => void refreshAlerts(), [refreshAlerts]);

  if (settings) return <AlertSettingsEditor savedSettings={settings} />;

  const pendingContent = hasLoadFailed ? <LoadFailure message={t('alerts.settings.loadFailed')} /> : <SkeletonRows />;
  return <Screen title={t('alerts.settings.title')}>{isGuest ? <AlertsGuestState /> : pendingContent}</Screen>;
}
