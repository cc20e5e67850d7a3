import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FieldError } from '@/components/common/FieldError';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAlertSettingsForm } from '@/hooks/useAlertSettingsForm';
import { useAppStore } from '@/hooks/useContainer';
import type { AlertSettings } from '@/lib/alerts/types';
import { createConnectivityStore } from '@/stores/connectivityStore';

import { AreaCard } from './AreaCard';
import { LevelCard } from './LevelCard';
import { PermissionBanner } from './PermissionBanner';
import { RulesCard } from './RulesCard';

export function AlertSettingsEditor({ savedSettings }: { savedSettings: AlertSettings }) {
  const { t } = useTranslation();
  const isOnline = useAppStore(createConnectivityStore, (state) => state.isOnline);
  const form = useAlertSettingsForm(savedSettings);
  const { settings } = form;

  const footer = (
    <>
      <FieldError message={form.saveError && t(`alerts.settings.errors.${form.saveError}`)} />
      <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title={t('alerts.settings.title')} isForm footer={footer}>
      {!isOnline && <Banner icon={WifiOff} message={t('alerts.settings.offline')} />}
      <Card isFlush>
        <SwitchRow
          title={t('alerts.title')}
          subtitle={t('alerts.settings.switchDescription')}
          leading={<IconTile icon={settings.enabled ? BellRing : BellOff} />}
          isOn={settings.enabled}
          onChange={form.setEnabled}
        />
      </Card>
      <PermissionBanner areAlertsEnabled={settings.enabled} />
      <AreaCard form={form} />
      <LevelCard level={settings.level} onChange={(level) => form.editSettings({ level })} />
      <RulesCard />
      <DiscardGuard hasChanges={form.hasChanges} isFinished={form.isSaved} />
    </Screen>
  );
}
