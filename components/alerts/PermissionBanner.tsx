import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAdapters, useAppStore } from '@/hooks/useContainer';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';

/** Explains why this phone shows no alerts, and how to change that. It renders nothing when there is no such reason. */
export function PermissionBanner({ areAlertsEnabled }: { areAlertsEnabled: boolean }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const permission = useAppStore(createAlertSettingsStore, (state) => state.permission);
  const requestPermission = useAppStore(createAlertSettingsStore, (state) => state.requestPermission);

  if (permission === 'denied') {
    const action = { label: t('common.openSettings'), onPress: () => void system.openSettings() };
    return <Banner icon={BellOff} tone="warning" message={t('alerts.permission.denied')} action={action} />;
  }
  if (permission === 'undetermined' && areAlertsEnabled) {
    const action = { label: t('alerts.permission.allow'), onPress: () => void requestPermission() };
    return <Banner icon={BellOff} tone="warning" message={t('alerts.permission.undetermined')} action={action} />;
  }
  return null;
}
